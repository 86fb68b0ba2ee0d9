import { isAxiosError, type AxiosInstance } from "axios";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";
import { z } from "zod";

import { MAX_IDENTIFIER_LENGTH } from "@/constants/limits";
import { currentPasswordSchema } from "@/lib/accounts/passwords";
import { getRequestFailure } from "@/lib/api/requestFailure";
import type { Schemas } from "@/lib/api/types";
import { createRequiredTextSchema } from "@/lib/forms/fieldSchemas";
import type { Deactivation } from "@/lib/session/types";

export const signInSchema = z.object({
  username: createRequiredTextSchema(
    MAX_IDENTIFIER_LENGTH,
    "Enter your username",
  ),
  password: currentPasswordSchema,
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

/**
 * Rounded up to the minute, so that the lockout has ended at the displayed time. Null for
 * other errors.
 */
export function getLockoutEnd(error: unknown): Date | null {
  if (
    getRequestFailure(error).code !== "account_locked" ||
    !isAxiosError<Schemas["AccountLockedResponse"]>(error) ||
    !error.response
  )
    return null;
  return roundToNearestMinutes(error.response.data.locked_until, {
    roundingMethod: "ceil",
  });
}

/** Null for other errors. */
export function getDeactivation(error: unknown): Deactivation | null {
  if (
    getRequestFailure(error).code !== "account_deactivated" ||
    !isAxiosError<Schemas["AccountDeactivatedResponse"]>(error)
  )
    return null;
  return { officePhone: error.response?.data.office_phone ?? null };
}

/** The latest incoming link. It is module state because links arrive before React mounts. */

const ASSIGNMENT_LINK_PATTERN = /\/assignments\/([0-9a-f-]{36})(?:[/?#]|$)/;

let linkedAssignmentId: string | null = null;

export function setPendingLink(url: string): void {
  linkedAssignmentId = ASSIGNMENT_LINK_PATTERN.exec(url)?.[1] ?? null;
}

export function getLinkedAssignmentId(): string | null {
  return linkedAssignmentId;
}

export function clearPendingLink(): void {
  linkedAssignmentId = null;
}
