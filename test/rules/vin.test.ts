import { extractVin, hasValidCheckDigit } from "@/lib/rules/vin";

const VIN = "1HGCM82633A004352";
const OTHER_VIN = "1M8GDM9AXKP042788";
const VIN_WITHOUT_CHECK_DIGIT = "WVWZZZ1JZ3W386752";

test.each([
  [VIN, true],
  [OTHER_VIN, true],
  ["1HGCM82633A004353", false],
  [VIN_WITHOUT_CHECK_DIGIT, false],
  ["004352", false],
])("hasValidCheckDigit(%s) is %s", (vin, expectedResult) => {
  expect(hasValidCheckDigit(vin)).toBe(expectedResult);
});

test.each([
  ["alone", VIN],
  ["after a leading I", `I${VIN}`],
  ["between Code 39 start and stop characters", `*I${VIN}*`],
  ["before a Code 39 check character", `${VIN}K`],
  ["after a label", `VIN${VIN}`],
  ["among delimited fields", `HONDA,${VIN},2003,NH623M`],
  [
    "in lower case in a URL",
    `https://example.com/v?vin=${VIN.toLowerCase()}&s=1`,
  ],
  ["between control characters", `[)>\u001e06\u001dI${VIN}\u001d\u0004`],
  ["inside undelimited text", `0612KX${VIN}NH623M`],
  ["beside another 17-character field", `AB345678901234567 ${VIN}`],
])("a VIN is extracted %s", (_, barcodeText) => {
  expect(extractVin(barcodeText)).toBe(VIN);
});

test("a delimited VIN needs no check digit", () => {
  expect(extractVin(VIN_WITHOUT_CHECK_DIGIT)).toBe(VIN_WITHOUT_CHECK_DIGIT);
});

test.each([
  ["empty text", ""],
  ["a part number", "42762-SDA-A00"],
  ["a truncated VIN", VIN.slice(1)],
  ["17 digits", "11111111111111111"],
  ["a hexadecimal digest", "AB11111111111111111CDEF012345678"],
  ["two different VINs", `${VIN},${OTHER_VIN}`],
])("no VIN is extracted from %s", (_, barcodeText) => {
  expect(extractVin(barcodeText)).toBeNull();
});
