import { useState, type ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { TextField } from "@/components/form/TextField";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { LotHeading } from "@/components/lots/LotHeading";
import { InventoryNotices } from "@/components/property/InventoryNotices";
import { CATEGORY_ICONS } from "@/components/property/propertyAppearance";
import { PropertyItemSheet } from "@/components/property/PropertyItemSheet";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { useAdapters } from "@/context/AdaptersContext";
import { useSession } from "@/context/SessionContext";
import { usePendingImportCount } from "@/hooks/photos/usePhotoImports";
import { useFormScreen } from "@/hooks/useFormScreen";
import { joinDetails } from "@/lib/format/text";
import { AUDIENCE_HINTS } from "@/lib/forms/audienceHints";
import { describeItemDetails } from "@/lib/lots/entryLabels";
import {
  buildInventoryOperations,
  countRemainingItems,
  createInventoryFormValues,
  createItemValues,
  inventoryFormSchema,
  itemSchema,
  type ItemInput,
} from "@/lib/lots/inventoryForm";
import { describeItem } from "@/lib/lots/labels";
import { getNestedDraftKey } from "@/lib/store/draftPhotos";
import {
  appendIfAbsent,
  excludeRecord,
} from "@/lib/store/pending/childRecords";

export function InventoryForm({ assignment }: AssignmentProps): ReactNode {
  const session = useSession();
  const { generateId } = useAdapters();
  const isStoringPhoto = usePendingImportCount(assignment.id) > 0;
  const draftKey = `inventory:${assignment.id}`;
  const { form, submitForm } = useFormScreen({
    draftKey,
    schema: inventoryFormSchema,
    getDefaultValues: () => createInventoryFormValues(assignment, generateId),
    saveValues: (values) =>
      session.enqueueOperations([
        ...values.items.flatMap(({ photo_id }) =>
          session.draftPhotos.buildCreations(photo_id),
        ),
        ...buildInventoryOperations(assignment, values),
      ]),
    successMessage: "Inventory saved",
  });
  const { control } = form;
  const {
    field: { value: items, onChange: setItems },
  } = useController({ control, name: "items" });
  const defaultBin = useWatch({ control, name: "defaultBin" });
  const [editedItem, setEditedItem] = useState<ItemInput>();
  const remainingCount = countRemainingItems(assignment, items);

  function saveItem(item: ItemInput): void {
    const currentItems = form.getValues("items");
    setItems(
      appendIfAbsent(currentItems, item).map((other) =>
        other.id === item.id ? item : other,
      ),
    );
  }

  function removeItem({ id }: ItemInput): void {
    setItems(excludeRecord(form.getValues("items"), id));
    setEditedItem(undefined);
  }

  /** An item's fields, and so their errors, show only in its sheet. */
  async function saveInventory(): Promise<void> {
    const invalidItem = items.find(
      (item) => !itemSchema.safeParse(item).success,
    );
    if (invalidItem) setEditedItem(invalidItem);
    else await submitForm();
  }

  return (
    <Screen
      title="Inventory"
      navigationButton="close"
      footer={
        <Button
          label={
            items.length + assignment.property_items.length > 0
              ? "Save inventory"
              : "Save as nothing found"
          }
          fill
          disabled={remainingCount < 0}
          isLoading={isStoringPhoto}
          onPress={saveInventory}
        />
      }
    >
      <ScrollContent>
        <InventoryNotices assignment={assignment} items={items} />
        <LotHeading assignment={assignment} />
        <ListCard title="Personal property">
          {items.map((item) => (
            <ListRow
              key={item.id}
              title={
                describeItem({
                  ...item,
                  quantity: Number(item.quantity) || 1,
                }) || "New item"
              }
              subtitle={joinDetails(
                describeItemDetails({
                  category: item.category,
                  bin: item.savedItem ? item.bin : item.bin || defaultBin,
                }),
                item.photo_id && "Photo",
              )}
              leading={<IconTile icon={CATEGORY_ICONS[item.category]} />}
              onPress={() => setEditedItem(item)}
            />
          ))}
          {items.length === 0 && (
            <ListRow
              title="Nothing listed"
              subtitle="Check the glove box, console, trunk and under the seats."
            />
          )}
        </ListCard>
        <Button
          label="Add an item"
          icon="add"
          variant="dashed"
          disabled={remainingCount <= 0}
          onPress={() => setEditedItem(createItemValues(generateId()))}
        />
        {items.some(({ savedItem }) => !savedItem) && (
          <TextField
            control={control}
            name="defaultBin"
            label="Bin for new items (optional)"
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
          />
        )}
        <Text variant="caption">{AUDIENCE_HINTS.debtor}</Text>
      </ScrollContent>
      {editedItem && (
        <PropertyItemSheet
          assignment={assignment}
          item={editedItem}
          defaultBin={defaultBin}
          draftKey={getNestedDraftKey(draftKey, editedItem.id)}
          onChange={saveItem}
          onRemove={() => removeItem(editedItem)}
          onClose={() => setEditedItem(undefined)}
        />
      )}
    </Screen>
  );
}
