/** The forms that record and revoke the client's authorization to release a vehicle. */
import { z } from "zod";

import {
  MAX_IDENTIFIER_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from "@/constants/limits";
import type {
  Assignment,
  CreationInput,
  OperationInput,
  ReleaseAuthorization,
  RestrictionKind,
} from "@/lib/api/types";
import { createRequiredTextSchema } from "@/lib/forms/fieldSchemas";
import { countHolds } from "@/lib/rules/releaseState";

export const ID_NUMBER_MESSAGE =
  "Enter only the person’s name, and no ID number";

export function isFreeOfIdNumber(name: string): boolean {
  return !/\d{3}/.test(name);
}

const fieldsSchema = z.object({
  id: z.string(),
  /** Detects a hold that is pulled while the form is open, or a draft. */
  initial_hold_count: z.number(),
  recipient_type: z
    .enum(["debtor", "transporter"])
    .nullable()
    .pipe(z.enum(["debtor", "transporter"], "Choose who may collect it")),
  recipient_name: createRequiredTextSchema(
    MAX_NAME_LENGTH,
    "Enter the name that the client gave",
  ),
  reference: createRequiredTextSchema(
    MAX_IDENTIFIER_LENGTH,
    "Enter the client’s release number, or who approved it",
  ),
  expires_on: z
    .string()
    .nullable()
    .pipe(z.string("Choose the last day it may leave")),
});

export type AuthorizationFormInput = z.input<typeof fieldsSchema>;
export type AuthorizationFormValues = z.output<typeof fieldsSchema>;

export function createAuthorizationSchema(
  companyDate: string,
): typeof fieldsSchema {
  return fieldsSchema
    .refine(({ expires_on }) => expires_on >= companyDate, {
      path: ["expires_on"],
      message: "Choose today or a later day",
    })
    .refine(
      ({ recipient_type, recipient_name }) =>
        recipient_type === "transporter" || isFreeOfIdNumber(recipient_name),
      { path: ["recipient_name"], message: ID_NUMBER_MESSAGE },
    );
}

export function createAuthorizationFormValues(
  id: string,
  assignment: Assignment,
): AuthorizationFormInput {
  return {
    id,
    initial_hold_count: countHolds(assignment),
    recipient_type: null,
    recipient_name: "",
    reference: "",
    expires_on: null,
  };
}

export function buildAuthorizationCreation(
  assignment: Assignment,
  towId: string,
  { id, initial_hold_count, ...fields }: AuthorizationFormValues,
): CreationInput<"release_authorizations"> {
  return {
    table: "release_authorizations",
    op: "create",
    record_id: id,
    version: assignment.version,
    payload: {
      ...fields,
      assignment_id: assignment.id,
      tow_id: towId,
      known_hold_count: countHolds(assignment),
    },
  };
}

export const revocationSchema = z.object({
  reason: createRequiredTextSchema(
    MAX_NOTE_LENGTH,
    "Say why it must not leave",
  ),
  restriction_kind: z.custom<RestrictionKind | null>(),
});

/** For a vehicle without an authorization, whose release only a restriction can stop. */
export const releaseRestrictionSchema = revocationSchema.refine(
  ({ restriction_kind }) => restriction_kind !== null,
  { path: ["restriction_kind"], message: "Choose a restriction" },
);

export function buildRevocation(
  { id, assignment_id }: ReleaseAuthorization,
  reason: string,
): OperationInput {
  return {
    table: "release_authorizations",
    op: "update",
    record_id: id,
    payload: { assignment_id, reason },
  };
}
