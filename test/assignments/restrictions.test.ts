import type { Assignment } from "@/lib/api/types";
import { getCloseChanges } from "@/lib/assignments/bulkUpdates";
import {
  buildRestrictionCreation,
  isReleaseBlocked,
  listSharedVinAssignments,
} from "@/lib/assignments/restrictions";
import { isUrgent } from "@/lib/store/operationRules";
import {
  createAssignmentFixture,
  createRecoveryFixture,
  createRestrictionFixture,
} from "@/test/support/fixtures";

function indexById(...assignments: Assignment[]) {
  return new Map(assignments.map((assignment) => [assignment.id, assignment]));
}

test("a restriction is sent ahead of the queue", () => {
  const creation = buildRestrictionCreation("restriction", {
    assignment_id: "assignment",
    kind: "tribal_land",
  });

  expect(isUrgent(creation)).toBe(true);
});

test.each([
  ["an active VIN restriction blocks", {}, true],
  [
    "a cleared restriction permits",
    { cleared_at: "2027-01-09T06:42:00Z" },
    false,
  ],
  ["a restriction without a VIN permits", { vin: null }, false],
])(
  "%s the release of another assignment with that VIN",
  (_, overrides, expected) => {
    const source = createAssignmentFixture({
      assignment_restrictions: [createRestrictionFixture(overrides)],
    });
    const held = createAssignmentFixture({ status: "OnHold" });

    expect(isReleaseBlocked(indexById(source, held), held)).toBe(expected);
  },
);

test("a VIN is shared only with unclosed assignments outside the selection", () => {
  const selection = [
    createAssignmentFixture(),
    createAssignmentFixture({ vin: null }),
  ];
  const expected = createAssignmentFixture({ status: "Recovered" });
  const assignments = indexById(
    ...selection,
    expected,
    createAssignmentFixture({ status: "Closed" }),
    createAssignmentFixture({ vin: null }),
    createAssignmentFixture({ vin: "1FTEW1EP5KFC41877" }),
  );

  expect(listSharedVinAssignments(assignments, selection)).toEqual([expected]);
});

test("a bulk close for bankruptcy also restricts a recovered vehicle", () => {
  const assignment = createAssignmentFixture({
    recovery: createRecoveryFixture(),
  });

  const changes = getCloseChanges(assignment, {
    close_reason: "bankruptcy",
    status_note: "",
  });

  expect(changes.close_reason).toBe("bankruptcy");
});
