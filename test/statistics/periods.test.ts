import { setDisplayTimeZone } from "@/lib/format/displayTimeZone";
import { formatPeriod, getPresetPeriods } from "@/lib/statistics/periods";
import { parseScopeParams } from "@/lib/statistics/scope";

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse("2027-01-01T03:00:00Z") });
  setDisplayTimeZone("America/Chicago");
});

afterEach(() => {
  jest.useRealTimers();
  setDisplayTimeZone(undefined);
});

test.each([
  ["no dates", {}],
  ["an impossible date", { startDate: "2026-02-30", endDate: "2026-03-01" }],
  ["reversed dates", { startDate: "2026-03-02", endDate: "2026-03-01" }],
  ["over 10 years", { startDate: "2026-03-01", endDate: "2036-03-01" }],
])("a route with %s selects the company's current month", (_name, params) => {
  expect(parseScopeParams(params)).toEqual({
    start_date: "2026-12-01",
    end_date: "2026-12-31",
  });
});

test.each([
  ["2024-02-01", "2024-02-29", "February 2024"],
  ["2025-01-01", "2025-12-31", "2025"],
  ["2026-02-01", "2026-02-27", "Feb 1 – Feb 27"],
])("%s to %s is named %s", (start_date, end_date, expectedName) => {
  expect(formatPeriod({ start_date, end_date })).toBe(expectedName);
});

test("the last 7 days end today", () => {
  expect(getPresetPeriods(new Date(2027, 0, 3))["Last 7 days"]).toEqual({
    start_date: "2026-12-28",
    end_date: "2027-01-03",
  });
});
