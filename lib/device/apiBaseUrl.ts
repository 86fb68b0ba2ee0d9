/** Validates the value of EXPO_PUBLIC_API_URL. Only development may use plain HTTP. */
export function parseApiBaseUrl(
  value: string | undefined,
  { isRelease }: { isRelease: boolean },
): string {
  const pattern = isRelease
    ? /^https:\/\/[^\s/]\S*$/
    : /^https?:\/\/[^\s/]\S*$/;
  if (!value || !pattern.test(value)) {
    const expectedScheme = isRelease ? "https://" : "http:// or https://";
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an ${expectedScheme} URL, got ${JSON.stringify(value)}`,
    );
  }
  return value.replace(/\/+$/, "");
}
