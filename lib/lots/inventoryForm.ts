/** The form with which personal property is listed, and later added to or corrected. */
import { z } from "zod";

import {
  MAX_CAPTION_LENGTH,
  MAX_PROPERTY_ITEMS,
  MAX_PROPERTY_QUANTITY,
} from "@/constants/limits";
import type { Assignment, OperationInput, PropertyItem } from "@/lib/api/types";
import { pickChangedValues } from "@/lib/forms/changedValues";
import { createRequiredTextSchema } from "@/lib/forms/fieldSchemas";
import { createOptions } from "@/lib/forms/options";
import { slotLabelSchema } from "@/lib/lots/custodyEventForm";
import { PROPERTY_CATEGORY_LABELS } from "@/lib/lots/labels";
import { findInventoryTowId, isInventoryTaken } from "@/lib/rules/lotState";
import { listHeldItems } from "@/lib/rules/property";
import { getLastSubmittedReport } from "@/lib/rules/recoveryGate";
import { hasRecord } from "@/lib/store/pending/childRecords";

export const PROPERTY_CATEGORY_OPTIONS = createOptions(
  PROPERTY_CATEGORY_LABELS,
);

const QUANTITY_MESSAGE = `Enter a whole number between 1 and ${MAX_PROPERTY_QUANTITY}`;

export const itemSchema = z.object({
  id: z.string(),
  description: createRequiredTextSchema(
    MAX_CAPTION_LENGTH,
    "Describe the item",
  ),
  category: z.enum(PROPERTY_CATEGORY_OPTIONS.map(({ value }) => value)),
  quantity: z
    .string()
    .transform(Number)
    .pipe(
      z
        .int(QUANTITY_MESSAGE)
        .min(1, QUANTITY_MESSAGE)
        .max(MAX_PROPERTY_QUANTITY, QUANTITY_MESSAGE),
    ),
  bin: slotLabelSchema,
  photo_id: z.string().nullable(),
  /** The item when the form opened, or null for a new one. */
  savedItem: z.custom<PropertyItem | null>(),
});

export const inventoryFormSchema = z.object({
  id: z.string(),
  /** Applies to each new item without a bin of its own. */
  defaultBin: slotLabelSchema,
  items: z.array(itemSchema),
});

type InventoryFormInput = z.input<typeof inventoryFormSchema>;
type InventoryFormOutput = z.output<typeof inventoryFormSchema>;
export type ItemInput = z.input<typeof itemSchema>;

export function createItemValues(id: string, description = ""): ItemInput {
  return {
    id,
    description,
    category: "other",
    quantity: "1",
    bin: "",
    photo_id: null,
    savedItem: null,
  };
}

function convertSavedItem(savedItem: PropertyItem): ItemInput {
  const { id, description, category, quantity, bin, photo_id } = savedItem;
  const fields = { id, description, category, bin, photo_id };
  return { ...fields, quantity: String(quantity), savedItem };
}

/** The lines of the condition report's property list that no item has yet. */
export function listReportedProperty(assignment: Assignment): string[] {
  const report = getLastSubmittedReport(assignment);
  if (!report?.personal_property || isInventoryTaken(assignment)) return [];
  const heldItems = listHeldItems(assignment);
  return report.property_list
    .split("\n")
    .map((line) => line.trim())
    .filter(
      (line) => line && heldItems.every((item) => item.description !== line),
    );
}

export function createInventoryFormValues(
  assignment: Assignment,
  generateId: () => string,
): InventoryFormInput {
  const heldItems = listHeldItems(assignment);
  return {
    id: generateId(),
    defaultBin: heldItems.at(-1)?.bin ?? "",
    items: [
      ...heldItems.map(convertSavedItem),
      ...listReportedProperty(assignment).map((line) =>
        createItemValues(generateId(), line),
      ),
    ],
  };
}

/** How many more items the form may add. Negative when it is past the server's limit. */
export function countRemainingItems(
  { property_items }: Assignment,
  items: Pick<ItemInput, "id">[],
): number {
  const newItems = items.filter(({ id }) => !hasRecord(property_items, id));
  return MAX_PROPERTY_ITEMS - property_items.length - newItems.length;
}

/** An edit sends only what changed, so that another user's changes stay. */
function buildItemOperations(
  assignment_id: string,
  { id, savedItem, ...fields }: z.output<typeof itemSchema>,
  defaultBin: string,
): OperationInput[] {
  const target = { table: "property_items", record_id: id } as const;
  if (!savedItem) {
    const payload = { ...fields, assignment_id, bin: fields.bin || defaultBin };
    return [{ ...target, op: "create", payload }];
  }
  const changes = pickChangedValues(fields, savedItem);
  return Object.keys(changes).length > 0
    ? [{ ...target, op: "update", payload: { ...changes, assignment_id } }]
    : [];
}

/** The items' operations and, the first time, the record that the inventory was taken. */
export function buildInventoryOperations(
  assignment: Assignment,
  { id, items, defaultBin }: InventoryFormOutput,
): OperationInput[] {
  const operations = items.flatMap((item) =>
    buildItemOperations(assignment.id, item, defaultBin),
  );
  const tow_id = findInventoryTowId(assignment);
  if (tow_id && !isInventoryTaken(assignment)) {
    const taken_at = new Date().toISOString();
    operations.push({
      table: "property_inventories",
      op: "create",
      record_id: id,
      payload: { assignment_id: assignment.id, tow_id, taken_at },
    });
  }
  return operations;
}
