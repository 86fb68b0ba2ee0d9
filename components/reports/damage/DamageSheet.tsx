import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ChoiceField } from "@/components/form/ChoiceField";
import { SuggestionField } from "@/components/form/SuggestionField";
import { TextField } from "@/components/form/TextField";
import { PhotoField } from "@/components/photos/PhotoField";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { MAX_NAME_LENGTH } from "@/constants/limits";
import { useSession } from "@/context/SessionContext";
import { usePendingImportCount } from "@/hooks/photos/usePhotoImports";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useDraftForm } from "@/hooks/useDraftForm";
import { useLayout } from "@/hooks/useLayout";
import { useSaveOperations } from "@/hooks/useSave";
import { useSheetDismissal } from "@/hooks/useSheetDismissal";
import {
  AREAS_BY_ASSET_TYPE,
  damageFormSchema,
  hasDamageDiagram,
  normalizeArea,
  OTHER_VEHICLE_AREAS,
  type DamageEntry,
  type DamageFormValues,
} from "@/lib/evidence/damage";
import { DAMAGE_SEVERITY_LABELS } from "@/lib/evidence/reportLabels";
import { joinDetails } from "@/lib/format/text";
import { AUDIENCE_HINTS } from "@/lib/forms/audienceHints";
import { createOptions } from "@/lib/forms/options";

const SEVERITY_OPTIONS = createOptions(DAMAGE_SEVERITY_LABELS);

const REMOVE_PROMPT = {
  title: "Remove this damage?",
  message: "It comes off the report. Any photo of it stays on the assignment.",
  confirmLabel: "Remove damage",
  isDestructive: true,
};

interface DamageSheetProps extends AssignmentProps {
  draftKey: string;
  initialValues: DamageFormValues;
  onSave(item: DamageEntry): void;
  /** Undefined for an item that is not on the report yet. */
  onRemove?(): void;
  onClose(): void;
}

export function DamageSheet({
  assignment,
  draftKey,
  initialValues,
  onSave,
  onRemove,
  onClose,
}: DamageSheetProps): ReactNode {
  const { drafts, draftPhotos } = useSession();
  const saveOperations = useSaveOperations();
  const { hasLargeText } = useLayout();
  const requestConfirmation = useConfirmation();
  const [isRestoredDraft] = useState(
    () => drafts.getDraft(draftKey) !== undefined,
  );
  const {
    form: {
      control,
      handleSubmit,
      formState: { isDirty },
    },
    deleteDraft,
  } = useDraftForm({
    draftKey,
    schema: damageFormSchema,
    getDefaultValues: () => initialValues,
  });
  const dismissSheet = useSheetDismissal(
    isDirty || isRestoredDraft,
    closeSheet,
  );
  const isStoringPhoto = usePendingImportCount(assignment.id) > 0;
  const area = useWatch({ control, name: "area" });
  const assetType = assignment.asset_type;
  const isListedArea = AREAS_BY_ASSET_TYPE[assetType].includes(
    initialValues.area,
  );

  async function closeSheet(): Promise<void> {
    onClose();
    await deleteDraft();
  }

  async function saveItem(item: DamageEntry): Promise<void> {
    const photoCreations = draftPhotos.buildCreations(item.photo_id);
    if (photoCreations.length > 0 && !(await saveOperations(photoCreations)))
      return;
    onSave({ ...item, area: normalizeArea(item.area, assetType) });
    await closeSheet();
  }

  async function removeItem(): Promise<void> {
    if (!(await requestConfirmation(REMOVE_PROMPT))) return;
    onRemove?.();
    await closeSheet();
  }

  return (
    <Sheet
      title={isListedArea ? initialValues.area : "Other damage"}
      onClose={dismissSheet}
      footer={
        <>
          {onRemove && (
            <Button
              label="Remove"
              variant="destructiveSecondary"
              fill={hasLargeText}
              onPress={removeItem}
            />
          )}
          <Button
            label="Save damage"
            fill
            isLoading={isStoringPhoto}
            onPress={handleSubmit(saveItem)}
          />
        </>
      }
    >
      {!isListedArea && (
        <SuggestionField
          control={control}
          name="area"
          label="Area"
          placeholder="Where is it?"
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
          suggestions={hasDamageDiagram(assetType) ? OTHER_VEHICLE_AREAS : []}
        />
      )}
      <ChoiceField
        control={control}
        name="severity"
        label="Severity"
        options={SEVERITY_OPTIONS}
        columnCount={3}
      />
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="Dent, scratch, crack… (optional)"
        hint={AUDIENCE_HINTS.client}
        multiline
      />
      <PhotoField
        control={control}
        name="photo_id"
        label="Photo (optional)"
        assignment={assignment}
        caption={joinDetails("Damage", area.trim())}
        draftKey={draftKey}
      />
    </Sheet>
  );
}
