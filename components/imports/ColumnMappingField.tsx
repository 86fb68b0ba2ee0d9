import { memo, useState, type ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Field } from "@/components/form/Field";
import { ListCard } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/theme";
import { useLayout } from "@/hooks/useLayout";
import { joinDetails, quoteText } from "@/lib/format/text";
import {
  createFieldOptions,
  getColumnName,
  IMPORT_FIELD_LABELS,
  setColumnField,
  type MappingValues,
} from "@/lib/imports/columnMapping";
import type { ImportField, ImportSheet } from "@/lib/imports/importRequests";

interface ColumnRowProps {
  sheet: ImportSheet;
  columnIndex: number;
  field: ImportField | null;
  onPress(columnIndex: number): void;
}

function describeSampleValues(
  { columns }: ImportSheet,
  columnIndex: number,
): string {
  return (
    joinDetails(...new Set(columns[columnIndex]?.sample_values)) ||
    "Empty column"
  );
}

const ColumnRow = memo(function ColumnRow({
  sheet,
  columnIndex,
  field,
  onPress,
}: ColumnRowProps): ReactNode {
  const { hasLargeText } = useLayout();
  const name = getColumnName(sheet, columnIndex);
  const sampleText = describeSampleValues(sheet, columnIndex);
  const fieldLabel = field ? IMPORT_FIELD_LABELS[field] : "Not imported";
  return (
    <Touchable
      accessibilityLabel={`${name}: ${fieldLabel}`}
      accessibilityHint={sampleText}
      onPress={() => onPress(columnIndex)}
      style={[styles.row, !hasLargeText && styles.inlineRow]}
    >
      <Column gap={1} fill={!hasLargeText}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {sampleText}
        </Text>
      </Column>
      <Row gap={6}>
        <Pill
          label={fieldLabel}
          tone={field ? "success" : "neutral"}
          icon={field ? "arrow-forward" : undefined}
        />
        <Icon name="chevron-down" size={16} color="secondaryText" />
      </Row>
    </Touchable>
  );
});

interface ColumnMappingFieldProps {
  control: Control<MappingValues>;
  sheet: ImportSheet;
  isRemembered: boolean;
}

export function ColumnMappingField({
  control,
  sheet,
  isRemembered,
}: ColumnMappingFieldProps): ReactNode {
  const {
    field: { ref, value: columnFields, onChange },
    fieldState,
  } = useController({ control, name: "column_fields" });
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  return (
    <Column gap={SPACING.small} style={styles.field}>
      {/* The list is a sibling of the field, so that the error renders above the rows. */}
      <Field
        label="Columns"
        hint={`${isRemembered ? "Matched as you did last time." : "Matched by their headings."} Tap one to change it.`}
        error={fieldState.error?.message}
        focusRef={ref}
      />
      <ListCard>
        {sheet.columns.map((_, columnIndex) => (
          <ColumnRow
            key={columnIndex}
            sheet={sheet}
            columnIndex={columnIndex}
            field={columnFields[columnIndex] ?? null}
            onPress={setEditedIndex}
          />
        ))}
      </ListCard>
      {editedIndex !== null && (
        <OptionSheet
          title={`What is in ${quoteText(getColumnName(sheet, editedIndex))}?`}
          subtitle={describeSampleValues(sheet, editedIndex)}
          options={createFieldOptions(sheet, columnFields, editedIndex)}
          selectedValue={columnFields[editedIndex]}
          onSelect={(field) =>
            onChange(setColumnField(columnFields, editedIndex, field))
          }
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: SPACING.tiny },
  row: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.card,
    paddingVertical: 10,
  },
  inlineRow: { flexDirection: "row", alignItems: "center" },
});
