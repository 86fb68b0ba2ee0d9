/** The assignment form's schema, and its non-blocking warnings. */
import { z } from "zod";

import { VIN_PATTERN } from "@/constants/limits";
import { isActiveAgent } from "@/lib/accounts/users";
import type { Schemas } from "@/lib/api/types";
import { findClientByName, getClientKey } from "@/lib/assignments/clients";
import { assignmentFieldSchemas } from "@/lib/assignments/fieldSchemas";
import { describeAsset } from "@/lib/assignments/labels";
import { joinDetails } from "@/lib/format/text";
import { hasValidCheckDigit, normalizeVin } from "@/lib/rules/vin";
import type { OfflineState } from "@/lib/store/types";

export type AssignmentFields = Required<
  Omit<Schemas["AssignmentPayload"], "previous_assignment_id">
>;

const formSchema = z.object({
  ...assignmentFieldSchemas,
  id: z.string(),
  /** The assignment as the user saw it when editing began. Null for a new one. */
  baseline: z.custom<{ version: number; fields: AssignmentFields } | null>(),
});

export type AssignmentFormInput = z.input<typeof formSchema>;
export type AssignmentFormOutput = z.output<typeof formSchema>;

function getCaseNumberKey(caseNumber: string): string {
  return caseNumber.trim().toLowerCase();
}

/**
 * Adds the rules that depend on the local records at save time. `rejectedCaseNumber` exists
 * on the server, possibly only in its archive.
 */
export function createAssignmentFormSchema(
  getState: () => Pick<OfflineState, "assignments" | "users">,
  rejectedCaseNumber?: string,
): typeof formSchema {
  function describeDuplicate({
    id,
    case_number,
  }: AssignmentFormOutput): string | null {
    const key = getCaseNumberKey(case_number);
    for (const assignment of getState().assignments.values()) {
      if (
        getCaseNumberKey(assignment.case_number) === key &&
        assignment.id !== id
      ) {
        return `Already used for ${joinDetails(describeAsset(assignment), assignment.debtor_name)}`;
      }
    }
    return rejectedCaseNumber && getCaseNumberKey(rejectedCaseNumber) === key
      ? "Already used for another assignment, perhaps a closed one"
      : null;
  }

  return formSchema.superRefine(
    (values, context) => {
      const message = describeDuplicate(values);
      if (message)
        context.addIssue({ code: "custom", path: ["case_number"], message });

      const { agent_id, baseline } = values;
      if (
        agent_id &&
        agent_id !== baseline?.fields.agent_id &&
        !isActiveAgent(getState().users.get(agent_id))
      ) {
        context.addIssue({
          code: "custom",
          path: ["agent_id"],
          message: "They’re no longer an active agent. Choose another.",
        });
      }
    },
    // Runs although another field is invalid, so that all errors show together.
    { when: () => true },
  );
}

export function getVinWarning(text: string): string | undefined {
  const vin = normalizeVin(text);
  return VIN_PATTERN.test(vin) && !hasValidCheckDigit(vin)
    ? "The check digit doesn’t add up. Look for a typo, or save it as it is."
    : undefined;
}

export function getClientWarning(
  clients: OfflineState["clients"],
  name: string,
): string | undefined {
  const client = findClientByName(clients, name);
  if (!client) return undefined;
  if (!client.active) return `${client.name} is marked inactive.`;
  return getClientKey(client.name) === getClientKey(name)
    ? undefined
    : `This client is now called ${client.name}.`;
}

export function getReferenceWarning({
  case_number,
  client_reference,
  baseline,
}: AssignmentFormInput): string | undefined {
  const previousCaseNumber = baseline?.fields.case_number;
  return client_reference === previousCaseNumber &&
    case_number.trim() !== previousCaseNumber
    ? "This is still the old case number. If that was a typo, correct it here too."
    : undefined;
}

export function getCoordinatesWarning({
  address,
  coordinates,
  baseline,
}: AssignmentFormInput): string | undefined {
  if (!baseline) return undefined;
  const { fields } = baseline;
  return address.trim() !== fields.address &&
    coordinates === `${fields.lat}, ${fields.lng}`
    ? "These are for the old address. Change or clear them if the location moved."
    : undefined;
}
