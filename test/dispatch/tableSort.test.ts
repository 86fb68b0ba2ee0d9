import { sortByColumn } from "@/lib/dispatch/tableSort";
import {
  createAssignmentFixture,
  createAttemptFixture,
} from "@/test/support/fixtures";

const ASSIGNMENTS = [
  createAssignmentFixture({ case_number: "closed", status: "Closed" }),
  createAssignmentFixture({
    case_number: "old",
    client_name: "acme Finance",
    year: 2015,
    make: "Toyota",
    created_at: "2026-01-01T00:00:00Z",
    attempts: [createAttemptFixture()],
  }),
  createAssignmentFixture({
    case_number: "new",
    client_name: "Zenith Bank",
    year: 2024,
    make: "Ford",
    created_at: "2026-06-01T00:00:00Z",
  }),
];

test.each([
  ["client", false, "old new closed"],
  ["client", true, "new old closed"],
  ["vehicle", false, "new old closed"],
  ["age", false, "new old closed"],
  ["lastAttempt", true, "new old closed"],
] as const)(
  "sorting by %s with isDescending %s gives %s",
  (column, isDescending, expectedOrder) => {
    const sorted = sortByColumn(
      ASSIGNMENTS,
      { column, isDescending },
      new Map(),
    );

    expect(sorted.map(({ case_number }) => case_number).join(" ")).toBe(
      expectedOrder,
    );
  },
);
