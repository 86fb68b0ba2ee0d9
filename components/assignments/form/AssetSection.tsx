import { Children, memo, type PropsWithChildren, type ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { ChoiceField } from "@/components/form/ChoiceField";
import { FormSection } from "@/components/form/FormSection";
import { TextField } from "@/components/form/TextField";
import { Column, Row } from "@/components/ui/Flex";
import { VinScanButton } from "@/components/vin/VinScanButton";
import { VIN_LENGTH } from "@/constants/limits";
import type { AssignmentFormProps } from "@/hooks/assignments/useAssignmentForm";
import { useLayout } from "@/hooks/useLayout";
import { useOfflineState } from "@/hooks/useOfflineState";
import { getVinWarning } from "@/lib/assignments/formSchema";
import { ASSET_TYPE_LABELS } from "@/lib/assignments/labels";
import { isVinRestricted } from "@/lib/assignments/restrictions";
import { createOptions } from "@/lib/forms/options";
import { normalizeVin } from "@/lib/rules/vin";

const ASSET_TYPE_OPTIONS = createOptions(ASSET_TYPE_LABELS);

/** Fields of equal width on one line; stacked with large text. */
function FieldRow({ children }: PropsWithChildren): ReactNode {
  const { hasLargeText } = useLayout();
  if (hasLargeText) return children;
  return (
    <Row gap={10} align="flex-start">
      {Children.map(children, (field) => (
        <Column fill>{field}</Column>
      ))}
    </Row>
  );
}

function VinField({
  form: { control, setValue },
}: AssignmentFormProps): ReactNode {
  const vin = useWatch({ control, name: "vin", compute: normalizeVin });
  const isRestricted = useOfflineState(({ assignments }) =>
    isVinRestricted(assignments, vin),
  );
  const warning = isRestricted
    ? "This VIN has a legal restriction, so an order with it stays on hold."
    : getVinWarning(vin);
  return (
    <TextField
      control={control}
      name="vin"
      label="VIN"
      placeholder={`${VIN_LENGTH} characters`}
      isIdentifier
      warning={warning}
      trailing={
        <VinScanButton
          onScan={(scannedVin) =>
            setValue("vin", scannedVin, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      }
    />
  );
}

export const AssetSection = memo(function AssetSection({
  form,
}: AssignmentFormProps): ReactNode {
  const { control } = form;
  return (
    <FormSection title="Asset" caption="Fill in what you know">
      <ChoiceField
        control={control}
        name="asset_type"
        label="Asset type"
        options={ASSET_TYPE_OPTIONS}
        columnCount={3}
      />
      <VinField form={form} />
      <FieldRow>
        <TextField
          control={control}
          name="year"
          label="Year"
          keyboardType="number-pad"
          maxLength={4}
        />
        <TextField
          control={control}
          name="make"
          label="Make"
          autoCapitalize="words"
          autoCorrect={false}
        />
      </FieldRow>
      <TextField
        control={control}
        name="model"
        label="Model"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FieldRow>
        <TextField control={control} name="plate" label="Plate" isIdentifier />
        <TextField
          control={control}
          name="colour"
          label="Color"
          autoCapitalize="words"
        />
      </FieldRow>
      <TextField
        control={control}
        name="serial_number"
        label="Serial number"
        hint="For boats, equipment and older vehicles."
        isIdentifier
      />
    </FormSection>
  );
});
