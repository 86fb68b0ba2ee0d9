/** Only the server extends these operations to the other assignments with the VIN. */
import type { Assignment, Schemas } from "@/lib/api/types";
import { getClearanceScope, isSameRestriction } from "@/lib/rules/restrictions";
import {
  addRestriction,
  applyRequestedStatus,
} from "@/lib/store/pending/assignmentOperations";
import { findRecord, hasRecord } from "@/lib/store/pending/childRecords";
import { getLastForeignVersion } from "@/lib/store/pending/conflicts";
import type {
  DeviceOperationContext,
  OperationContext,
} from "@/lib/store/pending/types";

export function createRestriction(
  assignment: Assignment,
  { record_id, payload }: Schemas["CreateRestrictionOperation"],
  context: OperationContext,
): Assignment {
  if (
    context.user.role !== "manager" ||
    hasRecord(assignment.assignment_restrictions, record_id)
  )
    return assignment;
  const { kind, note = "" } = payload;
  const restricted = addRestriction(
    assignment,
    { id: record_id, kind, note },
    context,
  );
  return assignment.status === "Closed"
    ? restricted
    : applyRequestedStatus(
        restricted,
        { status: "OnHold", status_note: note },
        context,
      );
}

export function clearRestriction(
  assignment: Assignment,
  { record_id, version, payload }: Schemas["ClearRestrictionOperation"],
  context: DeviceOperationContext,
): Assignment {
  const target = findRecord(assignment.assignment_restrictions, record_id);
  if (
    context.user.role !== "manager" ||
    !target ||
    target.cleared_at ||
    version < getLastForeignVersion(assignment, context) ||
    payload.scope !== getClearanceScope(target, assignment)
  )
    return assignment;
  return {
    ...assignment,
    assignment_restrictions: assignment.assignment_restrictions.map(
      (restriction) =>
        !restriction.cleared_at && isSameRestriction(restriction, target)
          ? {
              ...restriction,
              cleared_at: context.timestamp,
              cleared_by: context.user.id,
              authority: payload.authority,
            }
          : restriction,
    ),
  };
}
