/** Voids a recovery. Implied tow events then represent its tow. */
import type {
  Assignment,
  Schemas,
  TowEvent,
  VoidedRecovery,
} from "@/lib/api/types";
import { getTowId, isSameTow, listReleases } from "@/lib/rules/custody";
import { isVoidedEvidence } from "@/lib/rules/voidedRecoveries";
import {
  applyRequestedStatus,
  resolveFlag,
} from "@/lib/store/pending/assignmentOperations";
import { getEvidenceFields } from "@/lib/store/pending/childRecords";
import { getNextTowPosition } from "@/lib/store/pending/evidenceOperations";
import type { OperationContext } from "@/lib/store/pending/types";

const HOLD_CHANGES = {
  status: "OnHold",
  status_note: "Recovery voided",
} as const;

const IMPLIED_EVENT_DEFAULTS = {
  is_implied: true,
  lat: null,
  lng: null,
  location_text: "",
  clock_offset_ms: null,
  confirmation_id: null,
  release_reason: "",
  run_list_id: null,
};

function listEvidenceIds(assignment: Assignment): string[] {
  const { photos, condition_reports, signatures } = assignment;
  return [
    ...photos.filter(({ photo_type }) => photo_type === "asset"),
    ...condition_reports.filter(({ state }) => state === "submitted"),
    ...signatures,
  ]
    .map(({ id }) => id)
    .filter((id) => !isVoidedEvidence(assignment, id));
}

function addTowEvent(assignment: Assignment, event: TowEvent): Assignment {
  return { ...assignment, tow_events: [...assignment.tow_events, event] };
}

function addImpliedHook(
  assignment: Assignment,
  recovery: VoidedRecovery,
): Assignment {
  const { id, tow_id, position, lat, lng, location_text } = recovery;
  if (assignment.tow_events.some((row) => row.id === id || row.id === tow_id))
    return assignment;
  const updated = addTowEvent(assignment, {
    ...IMPLIED_EVENT_DEFAULTS,
    id,
    assignment_id: assignment.id,
    event_type: "hooked",
    created_by: recovery.created_by,
    received_at: recovery.received_at,
    at: recovery.recovered_at,
    tow_id,
    position,
    lat,
    lng,
    location_text,
  });
  updated.tow_events.sort((first, second) => first.position - second.position);
  return updated;
}

/** The tow goes on only while the company has the vehicle. */
function endVoidedTow(
  assignment: Assignment,
  recovery: VoidedRecovery,
  context: OperationContext,
): Assignment {
  const towId = getTowId(recovery);
  const isHandedOver = assignment.custody_events.some(
    ({ event_type, tow_id }) => event_type === "release" && tow_id === towId,
  );
  if (
    (recovery.was_vehicle_taken && !isHandedOver) ||
    listReleases(assignment).some((release) => isSameTow(release, recovery))
  )
    return assignment;
  return addTowEvent(assignment, {
    ...IMPLIED_EVENT_DEFAULTS,
    ...getEvidenceFields(context.operationId, context),
    assignment_id: assignment.id,
    event_type: "released",
    at: context.timestamp,
    tow_id: towId,
    position: getNextTowPosition(assignment),
    release_reason: recovery.was_vehicle_taken
      ? "Handed over from the lot"
      : "Recovery voided; the vehicle was not taken",
  });
}

export function voidRecovery(
  assignment: Assignment,
  { record_id, payload }: Schemas["VoidRecoveryOperation"],
  context: OperationContext,
): Assignment {
  const { recovery, status, timeline_notes, voided_recoveries } = assignment;
  if (context.user.role !== "manager" || recovery?.id !== record_id)
    return assignment;
  const voidedRecovery = {
    ...recovery,
    ...payload,
    voided_at: context.timestamp,
    voided_by: context.user.id,
    evidence_ids: listEvidenceIds(assignment),
  };
  const stopped =
    status === "Closed"
      ? assignment
      : applyRequestedStatus(assignment, HOLD_CHANGES, context);
  const voided = addImpliedHook(
    {
      ...stopped,
      recovery: null,
      voided_recoveries: [...voided_recoveries, voidedRecovery],
    },
    voidedRecovery,
  );
  return timeline_notes
    .filter(({ kind }) => kind === "released_recovery")
    .reduce(
      (result, { id }) => resolveFlag(result, id, context),
      endVoidedTow(voided, voidedRecovery, context),
    );
}
