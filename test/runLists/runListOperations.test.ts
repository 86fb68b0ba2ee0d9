import {
  buildRunListCreation,
  getFieldChanges,
} from "@/lib/runLists/runListOperations";
import {
  formatTimestamp,
  LIST_DATE,
  LIST_ID,
  SHIFT_TIME,
} from "@/test/runLists/runListFixtures";

const FIELDS = { name: "East side", date: LIST_DATE };
const NOW_MS = Date.parse(SHIFT_TIME);

test.each([
  [LIST_DATE, formatTimestamp(SHIFT_TIME)],
  ["2027-01-09", null],
])("on January 8, a new list for %s has selected_at %s", (date, expected) => {
  const content = { ...FIELDS, date, assignmentIds: [] };

  expect(buildRunListCreation(LIST_ID, content, NOW_MS)).toHaveProperty(
    "payload.selected_at",
    expected,
  );
});

test("a rename changes only the name", () => {
  expect(getFieldChanges(FIELDS, { ...FIELDS, name: "West" }, NOW_MS)).toEqual({
    name: "West",
  });
});

test("a postponed list is no longer selected", () => {
  const date = "2027-01-15";

  expect(getFieldChanges(FIELDS, { ...FIELDS, date }, NOW_MS)).toEqual({
    date,
    selected_at: null,
  });
});
