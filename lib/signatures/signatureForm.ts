import { z } from "zod";

import { MAX_NAME_LENGTH } from "@/constants/limits";
import type { Assignment, User } from "@/lib/api/types";
import { createRequiredTextSchema } from "@/lib/forms/fieldSchemas";
import type { SignerRole } from "@/lib/signatures/labels";
import { isSignatureDrawn, type Stroke } from "@/lib/signatures/strokes";

const signerRoleSchema = z.enum([
  "agent",
  "debtor",
  "tow_driver",
  "storage_lot",
]);

/** The route's parameters, which a link can set to anything. */
export const signatureParametersSchema = z.object({
  /** The id that a report has reserved for this signature. */
  signatureId: z.uuid().optional().catch(undefined),
  role: signerRoleSchema.catch("agent"),
});

export const signatureFormSchema = z.object({
  id: z.string(),
  signer_role: signerRoleSchema,
  signer_name: createRequiredTextSchema(
    MAX_NAME_LENGTH,
    "Enter the signer’s name",
  ),
  strokes: z
    .custom<Stroke[]>()
    .refine(isSignatureDrawn, "Sign in the box first"),
  /** The stored image of `strokes`, which a second try after a failed save reuses. */
  image_photo_id: z.string().nullable(),
});

export type SignatureFormValues = z.infer<typeof signatureFormSchema>;

export function getDefaultSignerName(
  role: SignerRole,
  assignment: Assignment,
  user: User,
): string {
  if (role === "agent") return user.display_name;
  return role === "debtor" ? assignment.debtor_name : "";
}
