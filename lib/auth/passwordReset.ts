import type { AxiosInstance } from "axios";
import { z } from "zod";

import { MAX_EMAIL_LENGTH, RESET_CODE_PATTERN } from "@/constants/limits";
import type { Schemas } from "@/lib/api/types";
import { newPasswordSchema } from "@/lib/auth/passwords";
import { createRequiredTextSchema } from "@/lib/forms/fieldSchemas";
import type { ServerFieldError } from "@/lib/forms/serverFieldErrors";

export type ResetRecipient = Schemas["ResetCodeRequest"];

/** The same for every address, so that it reveals no account. */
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
