/** A surrender form is a signature that carries the statement which its signer was shown. */
import { z } from "zod";

import type { Assignment, Company, Signature } from "@/lib/api/types";
import { describeAsset } from "@/lib/assignments/labels";
import { signatureFormSchema } from "@/lib/evidence/signatures";
import { isFieldWorkAllowed } from "@/lib/rules/statusRules";

export const KEY_COUNT_LABELS = {
  none: "None",
  one: "1",
  two: "2",
  more: "3+",
};

export const PROPERTY_STATE_LABELS = {
  removed: "All taken out",
  remaining: "Some left inside",
};

export const surrenderFormSchema = signatureFormSchema
  .omit({ signer_role: true })
  .extend({
    /** The statement that was shown while `strokes` were drawn. */
    signed_statement: z.string(),
    key_count: z
      .custom<keyof typeof KEY_COUNT_LABELS | null>()
      .refine(Boolean, "Choose how many keys you were given"),
    property_state: z
      .custom<keyof typeof PROPERTY_STATE_LABELS | null>()
      .refine(Boolean, "Ask whether they have their belongings"),
  });

export type SurrenderFormValues = z.input<typeof surrenderFormSchema>;

export function getSurrenderDraftKey(assignmentId: string): string {
  return `surrender_form:${assignmentId}`;
}

/** The latest, which replaces any earlier one. */
export function findSurrenderSignature({
  signatures,
}: Assignment): Signature | undefined {
  return signatures
    .filter(({ surrender_statement }) => surrender_statement)
    .at(-1);
}

export function canSignSurrenderForm(assignment: Assignment): boolean {
  return (
    assignment.assignment_type === "voluntary" && isFieldWorkAllowed(assignment)
  );
}

/** It states only facts. Any legal terms are the company's `surrender_form_text`. */
export function buildSurrenderStatement(
  assignment: Assignment,
  company: Pick<Company, "name" | "surrender_form_text">,
  {
    key_count,
    property_state,
  }: Pick<SurrenderFormValues, "key_count" | "property_state">,
): string {
  const details = Object.entries({
    VIN: assignment.vin,
    "Serial number": assignment.serial_number,
    Plate: assignment.plate,
    "Name on the account": assignment.debtor_name,
    "Account number": assignment.client_reference,
    "Keys handed over": key_count && KEY_COUNT_LABELS[key_count],
    "Personal property":
      property_state && PROPERTY_STATE_LABELS[property_state],
  }).flatMap(([label, value]) => (value ? `${label}: ${value}` : []));
  const ownerName = assignment.lienholder_name || assignment.client_name;
  return [
    `I am voluntarily handing over this ${describeAsset(assignment)} to ${company.name}, which is collecting it for ${ownerName}.`,
    details.join("\n"),
    company.surrender_form_text,
  ]
    .join("\n\n")
    .trim();
}
