import type { AxiosInstance } from "axios";
import { z } from "zod";

import {
  MAX_EMAIL_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  RESET_CODE_PATTERN,
} from "@/constants/limits";
import type { Schemas } from "@/lib/api/types";
import { createRequiredTextSchema } from "@/lib/forms/fieldSchemas";
import type { ServerFieldError } from "@/lib/forms/serverFieldErrors";

interface PasswordRule {
  label: string;
  isSatisfied(password: string): boolean;
}

/** As on the server, length counts code points, and any script's letters and digits count. */
export const PASSWORD_RULES: PasswordRule[] = [
  {
    label: `${MIN_PASSWORD_LENGTH}+ characters`,
    isSatisfied: (password) => [...password].length >= MIN_PASSWORD_LENGTH,
  },
  { label: "A letter", isSatisfied: (password) => /\p{L}/u.test(password) },
  { label: "A digit", isSatisfied: (password) => /\p{Nd}/u.test(password) },
];

/** Unlike other text, a password is never trimmed. */
const passwordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);

export const currentPasswordSchema = passwordSchema.min(
  1,
  "Enter your password",
);

export const newPasswordSchema = passwordSchema.refine(
  (password) => PASSWORD_RULES.every((rule) => rule.isSatisfied(password)),
  `Use at least ${MIN_PASSWORD_LENGTH} characters, with a letter and a digit`,
);

export const passwordChangeSchema = z.object({
  current_password: currentPasswordSchema,
  new_password: newPasswordSchema,
});

export const PASSWORD_CHANGE_FIELD_ERRORS: ServerFieldError<"current_password">[] =
  [
    {
      code: "validation_failed",
      field: "current_password",
      message: "That isn’t your current password",
    },
  ];

export async function changePassword(
  api: AxiosInstance,
  request: Schemas["PasswordChangeRequest"],
): Promise<void> {
  await api.post("/auth/password", request);
}

export type ResetRecipient = Schemas["ResetCodeRequest"];

/** Identical for every address, which prevents account enumeration. */
export const RESET_CODE_SENT_MESSAGE = "If an account matches, a code was sent";

export const resetAddressSchema = z.object({
  address: createRequiredTextSchema(
    MAX_EMAIL_LENGTH,
    "Enter where to send the code",
  ),
});

export const passwordResetSchema = z.object({
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ""))
    .regex(RESET_CODE_PATTERN, "Enter the 6 digits from the message"),
  new_password: newPasswordSchema,
});

export const PASSWORD_RESET_FIELD_ERRORS: ServerFieldError<"code">[] = [
  {
    code: "invalid_code",
    field: "code",
    message: "That code is wrong or has expired. Check it, or send a new one.",
  },
];

export async function requestResetCode(
  api: AxiosInstance,
  recipient: ResetRecipient,
): Promise<void> {
  await api.post("/auth/reset/request", recipient);
}

/** Resolves to the account's username. */
export async function resetPassword(
  api: AxiosInstance,
  request: Schemas["PasswordResetRequest"],
): Promise<string> {
  const response = await api.post<Schemas["PasswordResetResponse"]>(
    "/auth/reset/confirm",
    request,
  );
  return response.data.username;
}
