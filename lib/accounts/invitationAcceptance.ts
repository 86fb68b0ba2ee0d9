import type { AxiosInstance } from "axios";
import { z } from "zod";

import {
  MAX_IDENTIFIER_LENGTH,
  MIN_USERNAME_LENGTH,
  USERNAME_PATTERN,
} from "@/constants/limits";
import { newPasswordSchema } from "@/lib/accounts/passwords";
import type { Schemas } from "@/lib/api/types";
import { sendWriteRequest } from "@/lib/api/writeRequests";
import {
  createRequiredTextSchema,
  createTextSchema,
} from "@/lib/forms/fieldSchemas";
import type { ServerFieldError } from "@/lib/forms/serverFieldErrors";

export const invitationAcceptanceSchema = z.object({
  code: createRequiredTextSchema(
    MAX_IDENTIFIER_LENGTH,
    "Enter the code from your invitation",
  ),
  username: createTextSchema(MAX_IDENTIFIER_LENGTH)
    .min(MIN_USERNAME_LENGTH, `Use at least ${MIN_USERNAME_LENGTH} characters`)
    .regex(
      USERNAME_PATTERN,
      "Use only the letters A to Z, digits, dots, hyphens and underscores",
    ),
  password: newPasswordSchema,
});

export const INVITATION_ACCEPTANCE_FIELD_ERRORS: ServerFieldError<
  "code" | "username"
>[] = [
  {
    code: "invalid_code",
    field: "code",
    message:
      "That code is wrong, used or expired. If you’ve used it, sign in. Otherwise ask your manager to resend it.",
  },
  {
    code: "duplicate_value",
    field: "username",
    message: "That username is taken. Try another.",
  },
];

export function acceptInvitation(
  api: AxiosInstance,
  request: Schemas["InvitationAcceptanceRequest"],
): Promise<Schemas["LoginResponse"]> {
  return sendWriteRequest(api, {
    method: "post",
    url: "/auth/invitation/accept",
    data: request,
  });
}
