import { listRecentValues } from "@/lib/forms/options";

/** Each record is received one second after the previous one. */
function createRecords(agencies: string[]) {
  return agencies.map((agency, index) => ({
    agency,
    received_at: new Date(index * 1000).toISOString(),
  }));
}

test.each([
  ["newest first", ["Mesa", "Tempe"], ["Tempe", "Mesa"]],
  ["once each", ["Mesa", "Tempe", "Mesa"], ["Mesa", "Tempe"]],
  ["without empty ones", ["Mesa", ""], ["Mesa"]],
  ["three at most", ["A", "B", "C", "D"], ["D", "C", "B"]],
])("recent values are listed %s", (_, agencies, expectedValues) => {
  expect(listRecentValues(createRecords(agencies), "agency")).toEqual(
    expectedValues,
  );
});
