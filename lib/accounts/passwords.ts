import type { AxiosInstance } from "axios";
import { z } from "zod";

import {
  MAX_EMAIL_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  RESET_CODE_PATTERN,
} from "@/constants/limits";
import {
  INVALID_EMAIL_MESSAGE,
  INVALID_PHONE_MESSAGE,
} from "@/lib/accounts/users";
import { getRequestFailure } from "@/lib/api/requestFailure";
import type { Schemas } from "@/lib/api/types";
import { sendWriteRequest } from "@/lib/api/writeRequests";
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
  await sendWriteRequest(api, {
    method: "post",
    url: "/auth/password",
    data: request,
  });
}

/** If the first request was applied, `new_password` is already the current one. */
export async function repeatPasswordChange(
  api: AxiosInstance,
  request: Schemas["PasswordChangeRequest"],
): Promise<void> {
  try {
    await changePassword(api, request);
  } catch (error) {
    if (!("current_password" in getRequestFailure(error).fields)) throw error;
    await changePassword(api, {
      ...request,
      current_password: request.new_password,
    });
  }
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

export const INVALID_ADDRESS_MESSAGES = {
  email: INVALID_EMAIL_MESSAGE,
  mobile: INVALID_PHONE_MESSAGE,
};

/** Looser than the server's check, which an existing code reaches only in the next step. */
function isPlausibleAddress({ channel, address }: ResetRecipient): boolean {
  return channel === "email"
    ? /.@.+\../.test(address)
    : /^(\+\d{7,}|\d{10,})$/.test(address.replace(/[^\p{L}\d+]/gu, ""));
}

export function createResetAddressSchema(
  channel: ResetRecipient["channel"],
): typeof resetAddressSchema {
  return resetAddressSchema.refine(
    ({ address }) => isPlausibleAddress({ channel, address }),
    { path: ["address"], message: INVALID_ADDRESS_MESSAGES[channel] },
  );
}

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
    message:
      "That code is wrong, used or expired. Check it, or send a new one.",
  },
];

export async function requestResetCode(
  api: AxiosInstance,
  recipient: ResetRecipient,
): Promise<void> {
  await sendWriteRequest(api, {
    method: "post",
    url: "/auth/reset/request",
    data: recipient,
  });
}

/** Resolves to the account's username. */
export async function resetPassword(
  api: AxiosInstance,
  request: Schemas["PasswordResetRequest"],
): Promise<string> {
  const { username } = await sendWriteRequest<Schemas["PasswordResetResponse"]>(
    api,
    { method: "post", url: "/auth/reset/confirm", data: request },
  );
  return username;
}
