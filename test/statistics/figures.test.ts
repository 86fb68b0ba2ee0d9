import { FIGURE_FORMATS, type FigureName } from "@/lib/statistics/figures";

test.each<[FigureName, number, string]>([
  ["received", 1_204, "1,204"],
  ["recovery_rate", 0.384, "38%"],
  ["recovery_rate", 0.001, "<1%"],
  ["recovery_rate", 0, "0%"],
  ["tows_confirmed", 0.998, ">99%"],
  ["tows_confirmed", 1, "100%"],
  ["time_to_recover", 388_800, "4.5 d"],
  ["time_to_acknowledge", 45, "45 s"],
  ["time_to_acknowledge", 370, "6 min"],
  ["time_to_first_attempt", 45_000, "12.5 h"],
  ["time_to_first_attempt", 216_000, "2.5 d"],
])("%s shows %d as %s", (name, value, expectedText) => {
  expect(FIGURE_FORMATS[name].formatValue(value)).toBe(expectedText);
});
