import {
  buildCarryOver,
  getCarryOverFields,
  runListFormSchema,
} from "@/lib/runLists/runListOperations";
import {
  createAttemptAt,
  createProgress,
  LIST_DATE,
  SHIFT_TIME,
} from "@/test/runLists/runListFixtures";

const [creation, update] = buildCarryOver(
  createProgress({
    recovered: { status: "Recovered" },
    attempted: { attempts: [createAttemptAt(SHIFT_TIME)] },
    pending: {},
    held: { status: "OnHold" },
  }),
  "new-list",
  { name: "Second pass", date: "2027-01-09" },
  Date.parse(SHIFT_TIME),
);

test("the new list gets the attempted and unvisited stops", () => {
  expect(creation).toMatchObject({
    payload: {
      stops: [
        { assignment_id: "attempted", position: 1 },
        { assignment_id: "pending", position: 2 },
      ],
    },
  });
});

test("the old list loses only its unvisited stops", () => {
  expect(update).toHaveProperty("payload", {
    removed_assignment_ids: ["pending"],
  });
});

test.each([
  [SHIFT_TIME, "2027-01-09"],
  ["2027-01-09T04:00", "2027-01-09"],
  ["2027-01-15T20:00", "2027-01-15"],
])(
  "at %s, a list of January 8 is carried to %s by default",
  (localTime, expectedDate) => {
    expect(
      getCarryOverFields(
        { name: "East side", date: LIST_DATE },
        Date.parse(localTime),
      ),
    ).toEqual({ name: "East side", date: expectedDate });
  },
);

test("a default name follows the new date", () => {
  const fields = getCarryOverFields(
    { name: "Friday run", date: LIST_DATE },
    Date.parse(SHIFT_TIME),
  );

  expect(runListFormSchema.parse(fields).name).toBe("Saturday run");
});
