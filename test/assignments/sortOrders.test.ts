import { sortAssignments } from "@/lib/assignments/sortOrders";
import {
  createAssignmentFixture,
  createAttemptFixture,
} from "@/test/support/fixtures";

function createTimestamp(day: number) {
  return new Date(Date.UTC(2027, 0, day)).toISOString();
}

function createAttempts(...days: number[]) {
  return days.map((day) =>
    createAttemptFixture({
      at: createTimestamp(day),
      received_at: createTimestamp(20),
    }),
  );
}

test.each([
  ["newest", ["C", "B", "A", "closed"]],
  ["oldest", ["A", "B", "C", "closed"]],
  ["least_recent_attempt", ["B", "C", "A", "closed"]],
  ["most_recent_attempt", ["A", "C", "B", "closed"]],
] as const)("the order %s gives %j", (sortOrder, expectedIds) => {
  const assignments = [
    createAssignmentFixture({
      id: "closed",
      created_at: createTimestamp(2),
      status: "Closed",
    }),
    createAssignmentFixture({ id: "B", created_at: createTimestamp(3) }),
    createAssignmentFixture({
      id: "A",
      created_at: createTimestamp(1),
      attempts: createAttempts(9, 5),
    }),
    createAssignmentFixture({
      id: "C",
      created_at: createTimestamp(4),
      attempts: createAttempts(6),
    }),
  ];

  expect(sortAssignments(assignments, sortOrder).map(({ id }) => id)).toEqual(
    expectedIds,
  );
});

test("assignments with the same timestamp are ordered by case number", () => {
  const assignments = ["27-2", "27-3", "27-1"].map((case_number) =>
    createAssignmentFixture({ case_number, created_at: createTimestamp(1) }),
  );

  expect(
    sortAssignments(assignments, "newest").map(
      ({ case_number }) => case_number,
    ),
  ).toEqual(["27-1", "27-2", "27-3"]);
});
