/** The form with which a manager hands a stored vehicle over. */
import { z } from "zod";

import { MAX_HANDOVER_PHOTOS, MAX_NAME_LENGTH } from "@/constants/limits";
import type {
  Assignment,
  CreationInput,
  CustodyEvent,
  Handover,
  ReleaseAuthorization,
} from "@/lib/api/types";
import { signatureFormSchema } from "@/lib/evidence/signatures";
import { createRequiredTextSchema } from "@/lib/forms/fieldSchemas";
import { isIdentifierMatch, type AssetCheck } from "@/lib/releases/assetCheck";
import {
  ID_NUMBER_MESSAGE,
  isFreeOfIdNumber,
} from "@/lib/releases/authorizationForm";

export const idCheckSchema = z.object({
  id_document_type: z
    .custom<Handover["id_document_type"] | null>()
    .pipe(
      z.custom<Handover["id_document_type"]>(
        Boolean,
        "Choose the ID that you saw",
      ),
    ),
  recipient_name: createRequiredTextSchema(
    MAX_NAME_LENGTH,
    "Enter the name on the ID",
  ).refine(isFreeOfIdNumber, ID_NUMBER_MESSAGE),
});

export type IdCheck = z.output<typeof idCheckSchema>;

export const handoverFormSchema = z.object({
  id: z.string(),
  authorization_id: z.string(),
  asset_check: z
    .custom<AssetCheck | null>()
    .pipe(z.custom<AssetCheck>(Boolean)),
  id_check: z.custom<IdCheck | null>().pipe(z.custom<IdCheck>(Boolean)),
  strokes: signatureFormSchema.shape.strokes,
  photo_ids: z.array(z.string().nullable()),
});

export type HandoverFormInput = z.input<typeof handoverFormSchema>;
export type HandoverFormValues = z.output<typeof handoverFormSchema>;

export function createHandoverFormValues(
  id: string,
  authorizationId: string,
): HandoverFormInput {
  return {
    id,
    authorization_id: authorizationId,
    asset_check: null,
    id_check: null,
    strokes: [],
    photo_ids: Array<null>(MAX_HANDOVER_PHOTOS).fill(null),
  };
}

/** Another authorization may name another person, whose ID and signature are needed. */
export function restoreHandoverDraft(
  draft: HandoverFormInput,
  authorizationId: string,
): HandoverFormInput {
  return draft.authorization_id === authorizationId
    ? draft
    : {
        ...draft,
        authorization_id: authorizationId,
        id_check: null,
        strokes: [],
      };
}

export type HandoverStep = "asset_check" | "id_check" | "signature" | "photos";

/** The reading is compared again, because a manager may have edited the VIN since. */
export function listMissingSteps(
  assignment: Assignment,
  { asset_check, id_check, strokes }: HandoverFormInput,
): HandoverStep[] {
  const steps: HandoverStep[] = [];
  if (
    !asset_check ||
    !isIdentifierMatch(assignment, asset_check.observed_identifier)
  )
    steps.push("asset_check");
  if (!id_check) steps.push("id_check");
  if (!handoverFormSchema.shape.strokes.safeParse(strokes).success)
    steps.push("signature");
  return steps;
}

export interface HandoverTarget {
  authorization: ReleaseAuthorization;
  /** The custody event that names the vehicle's lot and keys. */
  placementEvent: CustodyEvent;
}

export function buildHandoverCreation(
  { authorization, placementEvent }: HandoverTarget,
  { id, asset_check, id_check, photo_ids }: HandoverFormValues,
  fields: Pick<Handover, "signature_photo_id" | "confirmed_at">,
): CreationInput<"handovers"> {
  const { assignment_id, tow_id, storage_lot_id, key_count } = placementEvent;
  return {
    table: "handovers",
    op: "create",
    record_id: id,
    payload: {
      ...fields,
      ...id_check,
      assignment_id,
      tow_id,
      storage_lot_id,
      key_count,
      at: new Date().toISOString(),
      authorization_id: authorization.id,
      recipient_type: authorization.recipient_type,
      asset_check_method: asset_check.method,
      observed_identifier: asset_check.observed_identifier,
      photo_ids: photo_ids.filter((photoId) => photoId !== null),
    },
  };
}
