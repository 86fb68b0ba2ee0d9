import { z } from "zod";

import {
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PHONE_LENGTH,
} from "@/constants/limits";
import type { User } from "@/lib/api/types";
import { createRequiredTextSchema } from "@/lib/forms/fieldSchemas";
import type { ServerFieldError } from "@/lib/forms/serverFieldErrors";

export const ROLE_LABELS: Record<User["role"], string> = {
  agent: "Agent",
  manager: "Manager",
};

/** Whether `user` can be given assignments. */
export function isActiveAgent(user: User | undefined): boolean {
  return user?.role === "agent" && user.active;
}

/** Why a user who has assignments can be given no more. */
export function describeFormerAgent({ active }: User): string {
  return active ? "Now a manager" : "Deactivated";
}

export function getUserName(
  users: ReadonlyMap<string, User>,
  userId: string,
): string {
  return users.get(userId)?.display_name ?? "A teammate";
}

export function getInitials(displayName: string): string {
  const initials = displayName
    .trim()
    .split(/\s+/)
    .map(([initial = ""]) => initial);
  const [first = "", ...others] = initials;
  return `${first}${others.at(-1) ?? ""}`.toUpperCase();
}

export function compareUserNames(first: User, second: User): number {
  return first.display_name.toLowerCase() < second.display_name.toLowerCase()
    ? -1
    : 1;
}

export const INVALID_EMAIL_MESSAGE =
  "Enter an e-mail address like name@example.com";
export const INVALID_PHONE_MESSAGE =
  "Enter the full number, with its area code and no extension";

/** Only the server validates the e-mail and phone formats, and it returns a field error. */
export const contactDetailsSchema = z.object({
  display_name: createRequiredTextSchema(MAX_NAME_LENGTH, "Enter a name"),
  email: createRequiredTextSchema(MAX_EMAIL_LENGTH, "Enter an e-mail address"),
  phone: createRequiredTextSchema(MAX_PHONE_LENGTH, "Enter a mobile number"),
});

export const CONTACT_FIELD_ERRORS: ServerFieldError<"email" | "phone">[] = [
  { code: "validation_failed", field: "email", message: INVALID_EMAIL_MESSAGE },
  { code: "validation_failed", field: "phone", message: INVALID_PHONE_MESSAGE },
  {
    code: "duplicate_value",
    field: "email",
    message: "A teammate or an invitation already has this address",
  },
  {
    code: "duplicate_value",
    field: "phone",
    message: "A teammate or an invitation already has this number",
  },
];
