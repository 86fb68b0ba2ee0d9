/** The reducers of release authorizations and handovers. */
import type { Assignment, Schemas, SyncOperation } from "@/lib/api/types";
import { canRecordLotWork } from "@/lib/rules/lotState";
import {
  appendIfAbsent,
  getEvidenceFields,
} from "@/lib/store/pending/childRecords";
import type { OperationContext } from "@/lib/store/pending/types";

function createAuthorization(
  assignment: Assignment,
  { record_id, payload }: Schemas["CreateReleaseAuthorizationOperation"],
  context: OperationContext,
): Assignment {
  return {
    ...assignment,
    release_authorizations: appendIfAbsent(assignment.release_authorizations, {
      ...payload,
      ...getEvidenceFields(record_id, context),
      is_from_other_epoch: false,
      revoked_at: null,
      revoked_by: null,
      revocation_reason: "",
    }),
  };
}

function revokeAuthorization(
  assignment: Assignment,
  { record_id, payload }: Schemas["RevokeReleaseAuthorizationOperation"],
  { user, timestamp }: OperationContext,
): Assignment {
  return {
    ...assignment,
    release_authorizations: assignment.release_authorizations.map((row) =>
      row.id === record_id && !row.revoked_at
        ? {
            ...row,
            revoked_at: timestamp,
            revoked_by: user.id,
            revocation_reason: payload.reason,
          }
        : row,
    ),
  };
}

function createHandover(
  assignment: Assignment,
  { record_id, payload }: Schemas["CreateHandoverOperation"],
  context: OperationContext,
): Assignment {
  const { at, tow_id, storage_lot_id, key_count, ...fields } = payload;
  const evidenceFields = getEvidenceFields(record_id, context);
  return {
    ...assignment,
    custody_events: appendIfAbsent(assignment.custody_events, {
      ...evidenceFields,
      assignment_id: assignment.id,
      event_type: "release",
      at,
      tow_id,
      storage_lot_id,
      key_count,
      space: "",
      note: "",
    }),
    handovers: appendIfAbsent(assignment.handovers, {
      ...fields,
      ...evidenceFields,
    }),
  };
}

export function applyReleaseOperation(
  assignment: Assignment,
  operation: Extract<
    SyncOperation,
    { table: "release_authorizations" | "handovers" }
  >,
  context: OperationContext,
): Assignment {
  const { user } = context;
  if (user.role !== "manager" || !canRecordLotWork(user, assignment))
    return assignment;
  if (operation.table === "handovers")
    return createHandover(assignment, operation, context);
  return operation.op === "create"
    ? createAuthorization(assignment, operation, context)
    : revokeAuthorization(assignment, operation, context);
}
