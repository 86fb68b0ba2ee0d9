import { z } from "zod";

import { MAX_CAPTION_LENGTH } from "@/constants/limits";
import type {
  Assignment,
  OperationInput,
  Recovery,
  VoidedRecovery,
} from "@/lib/api/types";
import { createRequiredTextSchema } from "@/lib/forms/fieldSchemas";
import { findLotPlacement, findLotTowId } from "@/lib/rules/lotState";

export const VOID_REASONS = [
  "Wrong order",
  "Wrong vehicle",
  "Vehicle given back",
];

export const recoveryVoidSchema = z.object({
  was_vehicle_taken: z
    .boolean()
    .nullable()
    .pipe(z.boolean("Say whether the vehicle was taken")),
  void_reason: createRequiredTextSchema(
    MAX_CAPTION_LENGTH,
    "Say why you’re voiding it",
  ),
});

export function buildRecoveryVoid(
  { id, assignment_id }: Pick<Recovery, "id" | "assignment_id">,
  values: z.output<typeof recoveryVoidSchema>,
): OperationInput {
  return {
    table: "voided_recoveries",
    op: "create",
    record_id: id,
    payload: { assignment_id, ...values },
  };
}

/** What voiding does to the tow, for each answer to whether the vehicle was taken. */
export function describeTowEffect(
  assignment: Assignment,
  wasVehicleTaken: boolean,
): string {
  if (!wasVehicleTaken)
    return findLotPlacement(assignment)
      ? "It’s checked in to your lot. This takes it off the lot, and cancels the police call and notices."
      : "The tow ends. No police call or notice is due.";
  return findLotTowId(assignment) === null
    ? "It was taken and has left, so any notices are still due."
    : "It stays in your custody until you release it. The police call and any notices are still due.";
}

export function describeVoidedVehicle({
  was_vehicle_taken,
}: VoidedRecovery): string {
  return was_vehicle_taken
    ? "The vehicle was taken"
    : "The vehicle wasn’t taken";
}
