/** The form with which a manager ends the custody of personal property. */
import { z } from "zod";

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from "@/constants/limits";
import type {
  Assignment,
  CreationInput,
  PropertyDisposition,
  PropertyItem,
} from "@/lib/api/types";
import { signatureFormSchema, type Stroke } from "@/lib/evidence/signatures";
import {
  createRequiredTextSchema,
  createTextSchema,
} from "@/lib/forms/fieldSchemas";
import { isDisposable, listHeldItems } from "@/lib/rules/property";
import { hasRecord } from "@/lib/store/pending/childRecords";

export type PropertyOutcome = PropertyDisposition["outcome"];

/** Parses a route parameter, which a deep link can set to anything. */
export const propertyOutcomeSchema = z
  .enum(["returned", "handed_to_police", "disposed", "voided"])
  .catch("returned");

const baseSchema = z.object({
  id: z.string(),
  item_ids: z.array(z.string()).min(1, "Choose at least one item"),
  recipient_name: createTextSchema(MAX_NAME_LENGTH),
  receipt_number: createTextSchema(MAX_NAME_LENGTH),
  note: createTextSchema(MAX_NOTE_LENGTH),
  strokes: z.custom<Stroke[]>(),
  /** The photo of a police receipt. */
  photo_id: z.string().nullable(),
});

export type DispositionFormValues = z.infer<typeof baseSchema>;

export const DISPOSITION_SCHEMAS: Record<PropertyOutcome, typeof baseSchema> = {
  returned: baseSchema.extend({
    recipient_name: createRequiredTextSchema(
      MAX_NAME_LENGTH,
      "Enter who is collecting it",
    ),
    strokes: signatureFormSchema.shape.strokes,
  }),
  handed_to_police: baseSchema.extend({
    recipient_name: createRequiredTextSchema(
      MAX_NAME_LENGTH,
      "Enter the agency and officer",
    ),
    receipt_number: createRequiredTextSchema(
      MAX_NAME_LENGTH,
      "Enter the number on their receipt",
    ),
  }),
  disposed: baseSchema,
  voided: baseSchema.extend({
    note: createRequiredTextSchema(MAX_NOTE_LENGTH, "Say what the mistake was"),
  }),
};

/** The held items that may end with `outcome` now. */
export function listEligibleItems(
  assignment: Assignment,
  outcome: PropertyOutcome,
  serverNowMs: number,
): PropertyItem[] {
  return listHeldItems(assignment).filter(
    (item) =>
      outcome !== "disposed" || isDisposable(assignment, item, serverNowMs),
  );
}

/** A return or disposal usually covers every item, but a weapon must be chosen on purpose. */
export function createDispositionFormValues(
  id: string,
  { debtor_name }: Assignment,
  outcome: PropertyOutcome,
  eligibleItems: PropertyItem[],
): DispositionFormValues {
  const selectedItems =
    outcome === "returned" || outcome === "disposed"
      ? eligibleItems.filter(({ category }) => category !== "weapon")
      : [];
  return {
    id,
    item_ids: selectedItems.map((item) => item.id),
    recipient_name: outcome === "returned" ? debtor_name : "",
    receipt_number: "",
    note: "",
    strokes: [],
    photo_id: null,
  };
}

/** Null if one of its items has ended since, because the form no longer offers that item. */
export function restoreDispositionDraft(
  draft: DispositionFormValues,
  eligibleItems: PropertyItem[],
): DispositionFormValues | null {
  return draft.item_ids.every((id) => hasRecord(eligibleItems, id))
    ? draft
    : null;
}

export function buildDispositionCreation(
  assignmentId: string,
  outcome: PropertyOutcome,
  { id, strokes, ...fields }: DispositionFormValues,
): CreationInput<"property_dispositions"> {
  return {
    table: "property_dispositions",
    op: "create",
    record_id: id,
    payload: {
      ...fields,
      assignment_id: assignmentId,
      outcome,
      at: new Date().toISOString(),
    },
  };
}
