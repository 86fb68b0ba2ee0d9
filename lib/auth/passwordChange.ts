import type { AxiosInstance } from "axios";
import { z } from "zod";

import type { Schemas } from "@/lib/api/types";
import { currentPasswordSchema, newPasswordSchema } from "@/lib/auth/passwords";
import type { ServerFieldError } from "@/lib/forms/serverFieldErrors";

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
