import {
  auditExportSchema,
  getInitialRequest,
  getPresetRanges,
} from "@/lib/assignments/auditExports";

test("the presets on March 31 cover whole earlier periods", () => {
  expect(getPresetRanges(new Date(2027, 2, 31))).toEqual({
    "This month": { start_date: "2027-03-01", end_date: "2027-03-31" },
    "Last month": { start_date: "2027-02-01", end_date: "2027-02-28" },
    "Last quarter": { start_date: "2026-10-01", end_date: "2026-12-31" },
  });
});

test("an invalid date in a link is replaced, and a valid one kept", () => {
  expect(
    getInitialRequest({ startDate: "2027-02-30", endDate: "2027-03-05" }),
  ).toEqual({
    client_id: "",
    start_date: expect.stringMatching(/-01$/),
    end_date: "2027-03-05",
  });
});

test.each([
  ["2027-01-08", true],
  ["2027-01-07", false],
])("a range from 2027-01-08 to %s is valid: %s", (end_date, isValid) => {
  const values = { client_id: "1", start_date: "2027-01-08", end_date };

  expect(auditExportSchema.safeParse(values).success).toBe(isValid);
});
