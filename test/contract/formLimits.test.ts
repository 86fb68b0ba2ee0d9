import { z } from "zod";

import { companySettingsSchema } from "@/lib/accounts/companySettings";
import { invitationAcceptanceSchema } from "@/lib/accounts/invitationAcceptance";
import {
  passwordChangeSchema,
  passwordResetSchema,
  resetAddressSchema,
} from "@/lib/accounts/passwords";
import { signInSchema } from "@/lib/accounts/signIn";
import { contactDetailsSchema } from "@/lib/accounts/users";
import { holdSchema } from "@/lib/assignments/bulkUpdates";
import { clientSchema } from "@/lib/assignments/clientForm";
import { assignmentFieldSchemas } from "@/lib/assignments/fieldSchemas";
import { clearanceSchema } from "@/lib/assignments/restrictions";
import { notesSchema } from "@/lib/assignments/updates";
import { attemptFormSchema } from "@/lib/evidence/attempts";
import { damageFormSchema } from "@/lib/evidence/damage";
import { captionFormSchema } from "@/lib/evidence/photoCaptions";
import { recoveryFormSchema } from "@/lib/evidence/recoveryForm";
import { signatureFormSchema } from "@/lib/evidence/signatures";
import { mappingSchema } from "@/lib/imports/columnMapping";
import { runListFormSchema } from "@/lib/runLists/runListOperations";
import { phoneConfirmationSchema } from "@/lib/towing/confirmAssignment";
import { createPoliceNotificationSchema } from "@/lib/towing/policeNotification";
import openApiDocument from "@/server/openapi.json";

const OVERLONG_TEXT = "a".repeat(10_000);
const serverSchemas = openApiDocument.components.schemas;
const lengthSchema = z.object({ maxLength: z.number().optional() });
const objectSchema = z.object({
  properties: z.record(
    z.string(),
    lengthSchema.extend({ anyOf: z.array(lengthSchema).optional() }),
  ),
});

/** A form's schema, the server's schema, and the text fields that they share. */
const FORMS: [z.ZodType, keyof typeof serverSchemas, string[]][] = [
  [
    z.object(assignmentFieldSchemas),
    "AssignmentPayload",
    [
      "case_number",
      "client_name",
      "client_reference",
      "lienholder_name",
      "debtor_name",
      "address",
      "make",
      "model",
      "plate",
      "colour",
      "serial_number",
      "notes",
    ],
  ],
  [notesSchema, "AssignmentChanges", ["notes"]],
  [holdSchema, "AssignmentChanges", ["status_note"]],
  [clearanceSchema, "ClearancePayload", ["authority"]],
  [clientSchema, "ClientChanges", ["name", "address", "phone", "email"]],
  [attemptFormSchema, "AttemptPayload", ["note"]],
  [captionFormSchema, "PhotoCaptionPayload", ["caption"]],
  [damageFormSchema, "DamageItemPayload", ["area", "note"]],
  [
    signatureFormSchema.pick({ signer_name: true }),
    "SignaturePayload",
    ["signer_name"],
  ],
  [
    recoveryFormSchema,
    "RecoveryPayload",
    ["storage_destination", "tow_reference"],
  ],
  [phoneConfirmationSchema, "PhoneConfirmationPayload", ["contact_name"]],
  [
    createPoliceNotificationSchema(0),
    "PoliceNotificationPayload",
    ["agency", "officer", "reference"],
  ],
  [runListFormSchema, "RunListPayload", ["name"]],
  [mappingSchema, "ImportPreviewRequest", ["client_name"]],
  [signInSchema, "LoginRequest", ["username", "password"]],
  [resetAddressSchema, "ResetCodeRequest", ["address"]],
  [passwordResetSchema, "PasswordResetRequest", ["new_password"]],
  [
    passwordChangeSchema,
    "PasswordChangeRequest",
    ["current_password", "new_password"],
  ],
  [
    invitationAcceptanceSchema,
    "InvitationAcceptanceRequest",
    ["code", "username", "password"],
  ],
  [contactDetailsSchema, "ContactDetails", ["display_name", "email", "phone"]],
  [
    companySettingsSchema,
    "CompanyUpdateRequest",
    ["name", "office_phone", "address", "licence_number", "report_footer_text"],
  ],
];

test.each(
  FORMS.flatMap(([formSchema, schemaName, fields]) =>
    fields.map((field) => ({ formSchema, schemaName, field })),
  ),
)(
  "the form has the server's limit for $schemaName $field",
  ({ formSchema, schemaName, field }) => {
    const { maxLength, anyOf } = objectSchema.parse(serverSchemas[schemaName])
      .properties[field]!;

    const { error } = formSchema.safeParse({ [field]: OVERLONG_TEXT });

    expect(error?.issues).toContainEqual(
      expect.objectContaining({
        path: [field],
        maximum: maxLength ?? anyOf?.[0]?.maxLength,
        code: "too_big",
      }),
    );
  },
);
