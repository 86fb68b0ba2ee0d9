import fc from "fast-check";

import type { Assignment } from "@/lib/api/types";
import {
  createAssignmentSorter,
  MAX_SPLICE_COUNT,
} from "@/lib/assignments/sortOrders";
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

function indexById(assignments: Assignment[]) {
  return new Map(assignments.map((assignment) => [assignment.id, assignment]));
}

test.each([
  ["newest", ["C", "B", "A", "closed"]],
  ["oldest", ["A", "B", "C", "closed"]],
  ["least_recent_attempt", ["B", "C", "A", "closed"]],
  ["most_recent_attempt", ["A", "C", "B", "closed"]],
] as const)("the order %s gives %j", (sortOrder, expectedIds) => {
  const assignments = indexById([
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
  ]);

  expect(
    createAssignmentSorter(sortOrder)(assignments).map(({ id }) => id),
  ).toEqual(expectedIds);
});

test("merging any series of changes equals sorting from the start", () => {
  const change = fc.record({
    id: fc.nat(15).map(String),
    day: fc.option(fc.nat(4)),
  });
  fc.assert(
    fc.property(fc.array(fc.array(change)), (batches) => {
      const sortAssignments = createAssignmentSorter("newest");
      let assignments = indexById([]);
      for (const batch of batches) {
        assignments = new Map(assignments);
        for (const { id, day } of batch) {
          if (day === null) assignments.delete(id);
          else
            assignments.set(
              id,
              createAssignmentFixture({ id, created_at: createTimestamp(day) }),
            );
        }
        expect(sortAssignments(assignments)).toEqual(
          createAssignmentSorter("newest")(assignments),
        );
      }
    }),
  );
});

test("a full sort gives the same order as two smaller batches", () => {
  const assignments = Array.from({ length: 2 * MAX_SPLICE_COUNT }, (_, index) =>
    createAssignmentFixture({
      created_at: createTimestamp(index % 7),
      status: index % 5 === 0 ? "Closed" : "Open",
    }),
  );
  const sortInBatches = createAssignmentSorter("newest");
  sortInBatches(indexById(assignments.slice(MAX_SPLICE_COUNT)));

  expect(createAssignmentSorter("newest")(indexById(assignments))).toEqual(
    sortInBatches(indexById(assignments)),
  );
});
