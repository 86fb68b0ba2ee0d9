import { z } from "zod";

import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH } from "@/constants/limits";
import { locateTow } from "@/lib/addresses/towLocality";
import type {
  Assignment,
  ConditionReport,
  CreationInput,
  Signature,
  User,
} from "@/lib/api/types";
import { getActiveTowEvent } from "@/lib/assignments/towState";
import { isSignatureDetached } from "@/lib/evidence/signatures";
import {
  createRequiredTextSchema,
  createTextSchema,
  pastTimestampSchema,
} from "@/lib/forms/fieldSchemas";
import { listRecentValues } from "@/lib/forms/options";
import {
  EMPTY_LOCATION,
  requiredLocationSchema,
} from "@/lib/location/position";
import { findCurrentTowId } from "@/lib/rules/custody";
import {
  getAgentSignatures,
  getCurrentReport,
  isValidRecoverySigner,
  type RecoveryLinks,
} from "@/lib/rules/recoveryGate";
import type { OfflineState } from "@/lib/store/types";

export const recoveryFormSchema = z.object({
  id: z.string(),
  recovered_at: pastTimestampSchema,
  location: requiredLocationSchema,
  storage_destination: createRequiredTextSchema(
    MAX_ADDRESS_LENGTH,
    "Enter where it will be stored",
  ),
  tow_reference: createTextSchema(MAX_NAME_LENGTH),
  prefilled: z.object({
    recovered_at: z.string(),
    location_text: z.string(),
    storage_destination: z.string(),
  }),
});

export type RecoveryFormValues = z.infer<typeof recoveryFormSchema>;

export interface RecoveryEvidence {
  report: ConditionReport | undefined;
  signature: Signature | undefined;
  towId: string | null;
}

/** The paperwork may be done later and elsewhere, so the tow event gives the time and location. */
export function createRecoveryFormValues(
  id: string,
  assignment: Assignment,
  storageLots: string[],
): RecoveryFormValues {
  const towEvent = getActiveTowEvent(assignment);
  const { lat, lng, location_text } = towEvent ?? EMPTY_LOCATION;
  const recovered_at = towEvent?.at ?? new Date().toISOString();
  const storage_destination =
    storageLots.length === 1 ? (storageLots[0] ?? "") : "";
  return {
    id,
    recovered_at,
    location: { lat, lng, location_text },
    storage_destination,
    tow_reference: "",
    prefilled: { recovered_at, location_text, storage_destination },
  };
}

/** Prefilled values and a GPS fix are not input. */
function pickRecoveryInput({
  recovered_at,
  location: { location_text },
  storage_destination,
  tow_reference,
  prefilled,
}: RecoveryFormValues): Partial<RecoveryFormValues> {
  const input: Partial<RecoveryFormValues> = {};
  if (recovered_at !== prefilled.recovered_at)
    input.recovered_at = recovered_at;
  if (location_text && location_text !== prefilled.location_text)
    input.location = { ...EMPTY_LOCATION, location_text };
  if (storage_destination !== prefilled.storage_destination)
    input.storage_destination = storage_destination;
  if (tow_reference) input.tow_reference = tow_reference;
  return input;
}

export function hasRecoveryInput(values: RecoveryFormValues): boolean {
  return Object.keys(pickRecoveryInput(values)).length > 0;
}

export function restoreRecoveryDraft(
  draft: RecoveryFormValues,
  assignment: Assignment,
  storageLots: string[],
): RecoveryFormValues {
  return {
    ...createRecoveryFormValues(draft.id, assignment, storageLots),
    ...pickRecoveryInput(draft),
  };
}

export function selectRecoveryEvidence(
  assignment: Assignment,
  user: User,
): RecoveryEvidence {
  return {
    report: getCurrentReport(assignment),
    signature: getAgentSignatures(assignment)
      .filter((signature) => isValidRecoverySigner(user, assignment, signature))
      .filter((signature) => !isSignatureDetached(assignment, signature))
      .at(-1),
    towId: findCurrentTowId(assignment, user.id),
  };
}

export function getRecoveryLinks({
  report,
  signature,
}: RecoveryEvidence): RecoveryLinks {
  return { report_id: report?.id, agent_signature_id: signature?.id };
}

export function buildRecoveryCreation(
  assignment: Assignment,
  values: RecoveryFormValues,
  evidence: RecoveryEvidence,
  serverClockOffsetMs: number,
): CreationInput<"recoveries"> {
  return {
    table: "recoveries",
    op: "create",
    record_id: values.id,
    payload: {
      assignment_id: assignment.id,
      recovered_at: values.recovered_at,
      clock_offset_ms: serverClockOffsetMs,
      ...values.location,
      ...locateTow(assignment, values.location),
      storage_destination: values.storage_destination,
      tow_reference: values.tow_reference,
      tow_id: evidence.towId,
      ...getRecoveryLinks(evidence),
    },
  };
}

interface RecoverySuggestions {
  storageDestinations: string[];
  towReferences: string[];
}

/** The company's storage lots, and what the user entered in their latest recoveries. */
export function getRecoverySuggestions({
  assignments,
  company,
  user,
}: Pick<
  OfflineState,
  "assignments" | "company" | "user"
>): RecoverySuggestions {
  const ownRecoveries = [...assignments.values()].flatMap(({ recovery }) =>
    recovery?.created_by === user.id ? recovery : [],
  );
  return {
    storageDestinations: company?.storage_lots.length
      ? company.storage_lots
      : listRecentValues(ownRecoveries, "storage_destination"),
    towReferences: listRecentValues(ownRecoveries, "tow_reference"),
  };
}
