import { isAxiosError, type AxiosInstance } from "axios";
import { z } from "zod";

import { MAX_IDENTIFIER_LENGTH } from "@/constants/limits";
import { describeFailure } from "@/lib/api/failureMessages";
import { getRequestFailure } from "@/lib/api/requestFailure";
import type { Schemas } from "@/lib/api/types";
import { formatTime } from "@/lib/format/dates";
import { createRequiredTextSchema } from "@/lib/forms/fieldSchemas";

export const signInSchema = z.object({
  username: createRequiredTextSchema(
    MAX_IDENTIFIER_LENGTH,
    "Enter your username",
  ),
  password: z.string().min(1, "Enter your password"),
});

export async function requestSignIn(
  api: AxiosInstance,
  credentials: Schemas["LoginRequest"],
): Promise<Schemas["LoginResponse"]> {
  const response = await api.post<Schemas["LoginResponse"]>(
    "/auth/login",
    credentials,
  );
  return response.data;
}

export function describeSignInError(error: unknown): string {
  const failure = getRequestFailure(error);
  if (
    failure.code === "account_locked" &&
    isAxiosError<Schemas["AccountLockedResponse"]>(error) &&
    error.response
  ) {
    return `Too many tries. This account is locked until ${formatTime(error.response.data.locked_until)}.`;
  }
  return describeFailure(failure);
}
