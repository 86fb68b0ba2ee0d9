import { z } from "zod";

import { MAX_CAPTION_LENGTH } from "@/constants/limits";
import type { Assignment, OperationInput, Photo, User } from "@/lib/api/types";
import { createRequiredTextSchema } from "@/lib/forms/fieldSchemas";

export const WITHDRAWAL_REASONS = [
  "Wrong vehicle",
  "Personal photo",
  "Duplicate",
  "Too blurry",
];

export const withdrawalFormSchema = z.object({
  reason: createRequiredTextSchema(
    MAX_CAPTION_LENGTH,
    "Say why you’re withdrawing it",
  ),
});

export function buildPhotoWithdrawal(
  { id, assignment_id }: Photo,
  reason: string,
): OperationInput {
  return {
    table: "photo_withdrawals",
    op: "create",
    record_id: id,
    payload: { assignment_id, reason },
  };
}

/** Empty for an agent: only managers can open a withdrawn photo. */
export function getWithdrawnPhotos(
  user: User,
  { photos }: Assignment,
): Photo[] {
  return user.role === "manager"
    ? photos.filter(({ withdrawn_at }) => withdrawn_at)
    : [];
}
