import { findUnclosedMatch } from "@/lib/assignments/reopening";
import {
  describeWarning,
  listIncidentWarnings,
} from "@/lib/evidence/incidents";
import { canDeleteAssignment } from "@/lib/rules/statusRules";
import { createAssignmentFixture } from "@/test/support/fixtures";

const closed = createAssignmentFixture({
  status: "Closed",
  client_reference: "A-1",
});
const successor = createAssignmentFixture({
  previous_assignment_id: closed.id,
  inherited_warnings: [
    {
      id: "warning",
      assignment_id: "successor",
      incident_type: "threat",
      description: "",
      at: "2026-05-04T18:00:00Z",
      location_text: "418 Alder Court, Mesa, AZ 85204",
      created_by: "agent",
    },
  ],
});

test.each([
  [{ previous_assignment_id: closed.id }, true],
  [{ client_reference: "a-1" }, true],
  [{ client_reference: "A-1", client_name: "Other Bank" }, false],
  [{ previous_assignment_id: closed.id, status: "Closed" }, false],
] as const)("an account's unclosed match, case %#", (fields, isExpected) => {
  const candidate = createAssignmentFixture(fields);

  const match = findUnclosedMatch(new Map([[candidate.id, candidate]]), closed);

  expect(match === candidate).toBe(isExpected);
});

test("an inherited threat warns with its address", () => {
  const [warning] = listIncidentWarnings(successor);

  expect(describeWarning(successor, warning!, new Map())).toMatch(
    /418 Alder Court.*earlier order/,
  );
});

test("an inherited warning does not prevent deletion", () => {
  const manager = { id: "manager", role: "manager" } as const;

  expect(canDeleteAssignment(manager, successor)).toBe(true);
});
