import { z } from "zod";

import { MAX_CAPTION_LENGTH } from "@/constants/limits";
import type { Photo } from "@/lib/api/types";
import { createTextSchema } from "@/lib/forms/fieldSchemas";
import type { OperationInput } from "@/lib/sync/types";

export const captionFormSchema = z.object({
  caption: createTextSchema(MAX_CAPTION_LENGTH),
});

export function buildCaptionUpdate(
  { id, assignment_id }: Photo,
  caption: string,
): OperationInput {
  return {
    table: "photos",
    op: "update",
    record_id: id,
    payload: { assignment_id, caption },
  };
}
