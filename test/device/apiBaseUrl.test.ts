import { parseApiBaseUrl } from "@/lib/device/apiBaseUrl";

test.each([
  undefined,
  "",
  "api.example.com",
  "https://",
  "http://api.example.com",
])("a release rejects the address %p", (value) => {
  expect(() => parseApiBaseUrl(value, { isRelease: true })).toThrow(
    "EXPO_PUBLIC_API_URL must be an https:// URL",
  );
});

test("development accepts plain HTTP", () => {
  const url = "http://127.0.0.1:8000";

  expect(parseApiBaseUrl(url, { isRelease: false })).toBe(url);
});

test("a trailing slash is removed", () => {
  expect(parseApiBaseUrl("https://example.com/api/", { isRelease: true })).toBe(
    "https://example.com/api",
  );
});
