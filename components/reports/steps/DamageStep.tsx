import { useState, type ReactNode } from "react";
import { useController, type Control } from "react-hook-form";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { DamageAreaPicker } from "@/components/reports/damage/DamageAreaPicker";
import { DamageList } from "@/components/reports/damage/DamageList";
import { DamageSheet } from "@/components/reports/damage/DamageSheet";
import { Button } from "@/components/ui/Button";
import { MAX_DAMAGE_ITEMS_PER_REPORT } from "@/constants/limits";
import { useAdapters } from "@/context/AdaptersContext";
import { useSession } from "@/context/SessionContext";
import { useToast } from "@/hooks/useToast";
import {
  createDamageFormValues,
  getDamageDraftKey,
  type DamageEntry,
  type DamageFormValues,
} from "@/lib/evidence/damage";
import type { ReportFormValues } from "@/lib/evidence/reportForm";
import { getAssetPhotos } from "@/lib/rules/recoveryGate";

interface DamageStepProps extends AssignmentProps {
  reportId: string;
  control: Control<ReportFormValues>;
}

export function DamageStep({
  assignment,
  reportId,
  control,
}: DamageStepProps): ReactNode {
  const { drafts } = useSession();
  const { generateId } = useAdapters();
  const showToast = useToast();
  const {
    field: { value: items, onChange },
  } = useController({ control, name: "damage_items" });
  const draftKey = getDamageDraftKey(reportId);
  // Reopens the sheet that was open when the process ended.
  const [sheetValues, setSheetValues] = useState(
    () => drafts.getDraft<DamageFormValues>(draftKey) ?? null,
  );
  const editedItem = items.find(({ id }) => id === sheetValues?.id);

  function addItem(area: string): void {
    if (items.length >= MAX_DAMAGE_ITEMS_PER_REPORT) {
      showToast({
        message: `A report holds up to ${MAX_DAMAGE_ITEMS_PER_REPORT} damage items. Put the rest in the notes.`,
        tone: "warning",
      });
      return;
    }
    setSheetValues(createDamageFormValues(generateId(), area));
  }

  function selectArea(area: string): void {
    const existingItem = items.find((item) => item.area === area);
    if (existingItem) setSheetValues(existingItem);
    else addItem(area);
  }

  function saveItem(savedItem: DamageEntry): void {
    onChange(
      editedItem
        ? items.map((item) => (item === editedItem ? savedItem : item))
        : [...items, savedItem],
    );
  }

  return (
    <>
      <DamageAreaPicker
        assetType={assignment.asset_type}
        items={items}
        onSelectArea={selectArea}
      />
      <DamageList
        photos={getAssetPhotos(assignment)}
        items={items}
        onSelectItem={setSheetValues}
      />
      <Button
        label="Add other damage"
        icon="add"
        variant="dashed"
        onPress={() => addItem("")}
      />
      {sheetValues && (
        <DamageSheet
          key={sheetValues.id}
          assignment={assignment}
          draftKey={draftKey}
          initialValues={sheetValues}
          onSave={saveItem}
          onRemove={
            editedItem &&
            (() => onChange(items.filter((item) => item !== editedItem)))
          }
          onClose={() => setSheetValues(null)}
        />
      )}
    </>
  );
}
