import xor from "lodash/xor";
import { useRef, useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import type { View } from "react-native";

import { Field } from "@/components/form/Field";
import { TextField } from "@/components/form/TextField";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { LotHeading } from "@/components/lots/LotHeading";
import { PhotoField } from "@/components/photos/PhotoField";
import { OUTCOME_APPEARANCE } from "@/components/property/propertyAppearance";
import { SignatureField } from "@/components/signatures/SignatureField";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card, ListCard } from "@/components/ui/Card";
import { SelectableRow } from "@/components/ui/ListRow";
import {
  useDispositionForm,
  type DispositionTarget,
} from "@/hooks/lots/useDispositionForm";
import { usePendingImportCount } from "@/hooks/photos/usePhotoImports";
import { formatCount } from "@/lib/format/text";
import { AUDIENCE_HINTS } from "@/lib/forms/audienceHints";
import { describeItemDetails } from "@/lib/lots/entryLabels";
import { describeItem } from "@/lib/lots/labels";
import { findDisposition, getPropertyPhotos } from "@/lib/rules/property";

export function DispositionForm(target: DispositionTarget): ReactNode {
  const { assignment, outcome, items } = target;
  const { actionLabel, submitLabel } = OUTCOME_APPEARANCE[outcome];
  const canvasRef = useRef<View>(null);
  const [isDrawing, setIsDrawing] = useState(false);
  const isStoringPhoto = usePendingImportCount(assignment.id) > 0;
  const { form, draftKey, submitForm } = useDispositionForm(target, canvasRef);
  const { control, formState } = form;
  const {
    field: { ref: itemsRef, value: itemIds, onChange: setItemIds },
    fieldState: itemsState,
  } = useController({ control, name: "item_ids" });
  const endedItems = items.filter(({ id }) => {
    const disposition = findDisposition(assignment, id);
    return disposition && disposition.id !== form.getValues("id");
  });

  function clearSignature(): void {
    form.setValue("strokes", []);
  }

  /** A signature stands only for the items that were chosen when it was drawn. */
  function toggleItem(itemId: string): void {
    setItemIds(xor(itemIds, [itemId]));
    clearSignature();
  }

  return (
    <Screen
      title={actionLabel}
      navigationButton="close"
      footer={
        <Button
          label={submitLabel}
          fill
          isLoading={formState.isSubmitting || isStoringPhoto}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent scrollEnabled={!isDrawing}>
        {endedItems.length > 0 && (
          <Banner
            tone="warning"
            title="Someone else has just recorded these as gone"
            message={endedItems.map(describeItem).join("; ")}
          />
        )}
        <LotHeading assignment={assignment} />
        <Field
          label="Items"
          error={itemsState.error?.message}
          focusRef={itemsRef}
        >
          <ListCard>
            {items.map((item) => (
              <SelectableRow
                key={item.id}
                role="checkbox"
                title={describeItem(item)}
                subtitle={describeItemDetails(item)}
                isSelected={itemIds.includes(item.id)}
                onPress={() => toggleItem(item.id)}
              />
            ))}
          </ListCard>
        </Field>
        {outcome === "handed_to_police" && (
          <>
            <TextField
              control={control}
              name="recipient_name"
              label="Agency and officer"
              wrapsText
              autoCapitalize="words"
            />
            <TextField
              control={control}
              name="receipt_number"
              label="Receipt number"
              autoCapitalize="characters"
              autoCorrect={false}
              returnKeyType="done"
            />
            <PhotoField
              control={control}
              name="photo_id"
              label="Photo of the receipt (optional)"
              assignment={assignment}
              photos={getPropertyPhotos(assignment)}
              caption="Police receipt"
              photoType="property"
              draftKey={draftKey}
            />
          </>
        )}
        {outcome === "returned" ? (
          <>
            <TextField
              control={control}
              name="recipient_name"
              label="Collected by"
              icon="person"
              autoCapitalize="words"
              autoCorrect={false}
              returnKeyType="done"
            />
            <Card>
              <SignatureField
                control={control}
                name="strokes"
                label="Signature"
                hint={`I have received the ${formatCount(itemIds.length, "item")} checked above.`}
                canvasRef={canvasRef}
                onDrawingChange={setIsDrawing}
              />
              <Button
                label="Clear signature"
                icon="refresh"
                variant="plain"
                size="small"
                onPress={clearSignature}
              />
            </Card>
          </>
        ) : (
          <TextField
            control={control}
            name="note"
            label={
              outcome === "voided" ? "What was the mistake?" : "Note (optional)"
            }
            hint={AUDIENCE_HINTS.history}
            multiline
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
