import { quoteText } from "@/lib/format/text";
import { createOptions, type Option } from "@/lib/forms/options";
import type {
  ColumnFields,
  ImportField,
  ImportSheet,
} from "@/lib/imports/importRequests";
import { IMPORT_FIELD_LABELS } from "@/lib/imports/labels";

const REPEATABLE_FIELD: ImportField = "notes";
const FIELD_DESCRIPTIONS: Partial<Record<ImportField, string>> = {
  address: "The whole address, or just the street",
  status: "Catches orders that are on hold, paid or closed",
  notes: "Can take several columns",
};

export function getColumnName(
  { columns }: ImportSheet,
  columnIndex: number,
): string {
  return columns[columnIndex]?.header || `Column ${columnIndex + 1}`;
}

/** Maps a column to `field`, and unmaps the column that had it. */
export function setColumnField(
  columnFields: ColumnFields,
  columnIndex: number,
  field: ImportField | null,
): ColumnFields {
  return columnFields.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field && field !== REPEATABLE_FIELD
      ? null
      : currentField;
  });
}

export function listMissingFields(columnFields: ColumnFields): ImportField[] {
  const nameField = columnFields.includes("debtor_last_name")
    ? "debtor_last_name"
    : "debtor_name";
  const requiredFields: ImportField[] = ["case_number", nameField, "address"];
  return requiredFields.filter((field) => !columnFields.includes(field));
}

/** The choices for one column, with the required fields that have no column first. */
export function createFieldOptions(
  sheet: ImportSheet,
  columnFields: ColumnFields,
  columnIndex: number,
): Option<ImportField | null>[] {
  const missingFields = listMissingFields(columnFields);

  function describeField(field: ImportField): string | undefined {
    const mappedIndex = columnFields.indexOf(field);
    return mappedIndex === -1 ||
      mappedIndex === columnIndex ||
      field === REPEATABLE_FIELD
      ? FIELD_DESCRIPTIONS[field]
      : `Instead of ${quoteText(getColumnName(sheet, mappedIndex))}`;
  }

  return [
    ...missingFields.map((value) => ({
      value,
      label: IMPORT_FIELD_LABELS[value],
      description: "Still needed",
    })),
    { value: null, label: "Don’t import" },
    ...createOptions(IMPORT_FIELD_LABELS)
      .filter(({ value }) => !missingFields.includes(value))
      .map((option) => ({
        ...option,
        description: describeField(option.value),
      })),
  ];
}
