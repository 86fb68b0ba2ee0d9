import { createStroke, isSignatureDrawn } from "@/lib/evidence/signatures";

test("a stroke curves from its first point to its last", () => {
  expect(
    createStroke([
      { x: 0, y: 0 },
      { x: 30, y: 40 },
      { x: 60, y: 0 },
    ]),
  ).toEqual({
    path: "M0.0 0.0Q0.0 0.0 15.0 20.0Q30.0 40.0 45.0 20.0L60.0 0.0",
    length: 100,
  });
});

test.each([
  ["an empty pad", [], false],
  ["a stray touch", [0, 6], false],
  ["initials", [40, 30, 45], true],
])("isSignatureDrawn judges %s", (_name, lengths, expected) => {
  expect(
    isSignatureDrawn(lengths.map((length) => ({ path: "", length }))),
  ).toBe(expected);
});
