import { getNextGuidedCaption } from "@/lib/evidence/photoCaptions";

test.each([
  ["car", "Front"],
  ["boat", "Bow"],
] as const)("a %s starts with %s", (assetType, expectedCaption) => {
  expect(getNextGuidedCaption(assetType, new Set())).toBe(expectedCaption);
});

test("captions that have a photo are not offered", () => {
  expect(
    getNextGuidedCaption("car", new Set(["Rear", "Left side"]), "Front"),
  ).toBe("Right side");
});

test("skipped captions are not offered again after the last one", () => {
  expect(getNextGuidedCaption("car", new Set(), "Interior")).toBeNull();
});
