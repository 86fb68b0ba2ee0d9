/** Valid operations, for `enqueueOperations` or a direct push. */
import { randomUUID } from "node:crypto";

import { MIN_RECOVERY_PHOTO_COUNT } from "@/constants/limits";
import type { Schemas } from "@/lib/api/types";
import { createAssignmentPayloadFixture } from "@/test/support/fixtures";

export function buildCreation<const Table extends string, Payload>(
  table: Table,
  payload: Payload,
) {
  return {
    table,
    op: "create" as const,
    record_id: String(randomUUID()),
    payload,
  };
}

export function buildAssignmentCreation(
  overrides: Partial<Schemas["AssignmentPayload"]> = {},
) {
  return buildCreation(
    "assignments",
    createAssignmentPayloadFixture(overrides),
  );
}

export function buildAssignmentUpdate(
  { id, version }: { id: string; version: number },
  payload: Schemas["AssignmentChanges"],
) {
  return {
    table: "assignments",
    op: "update",
    record_id: id,
    version,
    payload,
  } as const;
}

export function buildAssignmentDeletion(assignmentId: string, version = 1) {
  return {
    table: "assignments",
    op: "delete",
    record_id: assignmentId,
    version,
  } as const;
}

/** Deletes the record that `creation` made. */
export function buildEvidenceDeletion(creation: {
  table: "attempts" | "photos" | "condition_reports";
  record_id: string;
  payload: { assignment_id: string };
}) {
  const { table, record_id, payload } = creation;
  return {
    table,
    op: "delete",
    record_id,
    payload: { assignment_id: payload.assignment_id },
  } as const;
}

export function buildAttemptCreation(
  assignment_id: string,
  overrides: Partial<Schemas["AttemptPayload"]> = {},
) {
  return buildCreation("attempts", {
    assignment_id,
    result: "no_contact" as const,
    at: new Date().toISOString(),
    ...overrides,
  });
}

export function buildPhotoCreation(
  assignment_id: string,
  overrides: Partial<Schemas["PhotoPayload"]> = {},
) {
  return buildCreation("photos", {
    assignment_id,
    taken_at: new Date().toISOString(),
    ...overrides,
  });
}

export function buildReportCreation(
  assignment_id: string,
  overrides: Partial<Schemas["ConditionReportPayload"]> = {},
) {
  return buildCreation("condition_reports", {
    assignment_id,
    keys_present: false,
    personal_property: false,
    state: "submitted" as const,
    ...overrides,
  });
}

/** The signature's image, then the signature. */
export function buildSignatureCreations(
  assignment_id: string,
  overrides: Partial<Schemas["SignaturePayload"]> = {},
) {
  const image = buildPhotoCreation(assignment_id, { photo_type: "signature" });
  const signature = buildCreation("signatures", {
    assignment_id,
    signer_name: "Alex Agent",
    signer_role: "agent" as const,
    image_photo_id: image.record_id,
    signed_at: new Date().toISOString(),
    ...overrides,
  });
  return [image, signature] as const;
}

export function buildHookCreation(
  assignment_id: string,
  overrides: Partial<Schemas["TowEventPayload"]> = {},
) {
  return buildCreation("tow_events", {
    assignment_id,
    event_type: "hooked" as const,
    at: new Date().toISOString(),
    ...overrides,
  });
}

export function buildReleaseCreation(
  assignmentId: string,
  tow_id: string | null = null,
) {
  return buildHookCreation(assignmentId, {
    event_type: "released",
    release_reason: "Debtor paid",
    tow_id,
  });
}

export function buildRecoveryCreation(
  assignment_id: string,
  overrides: Partial<Schemas["RecoveryPayload"]> = {},
) {
  return buildCreation("recoveries", {
    assignment_id,
    recovered_at: new Date().toISOString(),
    location_text: "100 Example Street",
    storage_destination: "Main lot",
    ...overrides,
  });
}

/** Photos, a submitted report and the agent's signature, and a recovery that uses them. */
export function buildRecoveryWithEvidence(
  assignmentId: string,
  photoCount = MIN_RECOVERY_PHOTO_COUNT,
) {
  const photos = Array.from({ length: photoCount }, () =>
    buildPhotoCreation(assignmentId),
  );
  const report = buildReportCreation(assignmentId);
  const [image, signature] = buildSignatureCreations(assignmentId);
  return {
    evidence: [...photos, report, image, signature],
    recovery: buildRecoveryCreation(assignmentId, {
      report_id: report.record_id,
      agent_signature_id: signature.record_id,
    }),
  };
}

export function buildRunListCreation(
  assignmentIds: string[],
  overrides: Partial<Schemas["RunListPayload"]> = {},
) {
  return buildCreation("run_lists", {
    name: "Night run",
    date: new Date().toISOString().slice(0, 10),
    stops: assignmentIds.map((assignment_id, index) => ({
      id: String(randomUUID()),
      assignment_id,
      position: index + 1,
    })),
    ...overrides,
  });
}
