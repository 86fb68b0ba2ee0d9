import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { useForm } from "react-hook-form";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { SelectField } from "@/components/form/SelectField";
import { TextField } from "@/components/form/TextField";
import { PhotoField } from "@/components/photos/PhotoField";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import { Sheet } from "@/components/ui/Sheet";
import {
  PROPERTY_CATEGORY_OPTIONS,
  itemSchema,
  type ItemInput,
} from "@/lib/lots/inventoryForm";
import { getPropertyPhotos } from "@/lib/rules/property";

interface PropertyItemSheetProps extends AssignmentProps {
  item: ItemInput;
  defaultBin: string;
  /** Holds the item's new photo. */
  draftKey: string;
  /** Called on each keystroke, so that the input is part of the inventory's draft. */
  onChange(item: ItemInput): void;
  onRemove(): void;
  onClose(): void;
}

export function PropertyItemSheet({
  assignment,
  item,
  defaultBin,
  draftKey,
  onChange,
  onRemove,
  onClose,
}: PropertyItemSheetProps): ReactNode {
  const { control, getValues, subscribe, trigger } = useForm({
    resolver: zodResolver(itemSchema),
    defaultValues: item,
    mode: "onChange",
  });
  const reportChange = useEffectEvent(onChange);
  const isNew = !item.savedItem;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => reportChange({ ...values }),
      }),
    [subscribe],
  );
  // A line of the condition report may be too long for a description.
  useEffect(() => {
    if (item.description) void trigger();
  }, [item, trigger]);

  async function finishEditing(): Promise<void> {
    const { description, photo_id } = getValues();
    if (isNew && !description.trim() && !photo_id) onRemove();
    else if (await trigger(undefined, { shouldFocus: true })) onClose();
  }

  return (
    <Sheet
      title="Property item"
      onClose={finishEditing}
      footer={
        <>
          {isNew && (
            <Button
              label="Remove"
              variant="destructiveSecondary"
              onPress={onRemove}
            />
          )}
          <Button label="Done" fill onPress={finishEditing} />
        </>
      }
    >
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder="Blue gym bag with clothes"
        returnKeyType="done"
      />
      <SelectField
        control={control}
        name="category"
        label="Category"
        options={PROPERTY_CATEGORY_OPTIONS}
      />
      <Row align="flex-start">
        <Column fill>
          <TextField
            control={control}
            name="quantity"
            label="Quantity"
            inputMode="numeric"
            selectTextOnFocus
          />
        </Column>
        <Column fill>
          <TextField
            control={control}
            name="bin"
            label="Bin"
            placeholder={isNew ? defaultBin : ""}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
          />
        </Column>
      </Row>
      <PhotoField
        control={control}
        name="photo_id"
        label="Photo (optional)"
        assignment={assignment}
        photos={getPropertyPhotos(assignment)}
        caption="Personal property"
        photoType="property"
        draftKey={draftKey}
      />
    </Sheet>
  );
}
