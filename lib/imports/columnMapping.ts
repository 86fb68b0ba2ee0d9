import { z } from "zod";

import { MAX_NAME_LENGTH } from "@/constants/limits";
import type { AssetType } from "@/lib/api/types";
import { quoteText } from "@/lib/format/text";
import { createTextSchema } from "@/lib/forms/fieldSchemas";
import { createOptions, type Option } from "@/lib/forms/options";
import type {
  CodePage,
  ColumnFields,
  ImportField,
  ImportSheet,
  StagedFile,
} from "@/lib/imports/importRequests";

export const IMPORT_FIELD_LABELS: Record<ImportField, string> = {
  case_number: "Case number",
  client_name: "Client name",
  lienholder_name: "Lienholder",
  debtor_name: "Debtor name",
  debtor_first_name: "First name",
  debtor_middle_name: "Middle name",
  debtor_last_name: "Last name",
  address: "Address",
  address_line_2: "Address line 2",
  city: "City",
  state: "State",
  zip_code: "ZIP code",
  address_type: "Address type",
  work_address: "Work address",
  other_address: "Other address",
  year_make_model: "Year, make, model",
  year: "Year",
  make: "Make",
  model: "Model",
  vin: "VIN",
  plate: "Plate",
  colour: "Color",
  asset_type: "Asset type",
  serial_number: "Serial number",
  assignment_type: "Assignment type",
  appointment_at: "Appointment",
  appointment_time: "Appointment time",
  status: "Status",
  notes: "Notes",
  lat: "Latitude",
  lng: "Longitude",
};

export const CODE_PAGE_LABELS: Record<CodePage, string> = {
  cp1252: "Saved on Windows",
  mac_roman: "Saved on a Mac",
  cp850: "Saved as MS-DOS",
  cp1250: "Central European",
  cp1251: "Cyrillic",
  cp1253: "Greek",
  cp1254: "Turkish",
};

const REPEATABLE_FIELDS: ColumnFields = [
  "notes",
  "status",
  "work_address",
  "other_address",
];
const FIELD_DESCRIPTIONS: Partial<Record<ImportField, string>> = {
  address: "The whole address, or just the street",
  address_type: "Home, work or a relative’s",
  work_address: "Can take several columns, from street to ZIP code",
  other_address: "Can take several columns, from street to ZIP code",
  status: "You say next what each of its values means",
  lienholder_name: "The legal owner, if that isn’t the client",
  assignment_type: "Involuntary, voluntary or impound",
  appointment_at: "Its date, or its date and time",
  appointment_time: "If the date is in another column",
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
    return currentField === field && !REPEATABLE_FIELDS.includes(field)
      ? null
      : currentField;
  });
}

export function listMissingFields(columnFields: ColumnFields): ImportField[] {
  const nameField = columnFields.includes("debtor_last_name")
    ? "debtor_last_name"
    : "debtor_name";
  // A list of case numbers and statuses can still update existing assignments.
  const requiredFields: ImportField[] = columnFields.includes("status")
    ? ["case_number"]
    : ["case_number", nameField, "address"];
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
      REPEATABLE_FIELDS.includes(field)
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

const DEFAULT_ASSET_TYPE: AssetType = "car";

export const mappingSchema = z
  .object({
    sheet_index: z.number(),
    client_name: createTextSchema(MAX_NAME_LENGTH),
    default_asset_type: z.custom<AssetType>(),
    column_fields: z.custom<ColumnFields>(),
  })
  .superRefine(({ client_name, column_fields }, context) => {
    if (!client_name && !column_fields.includes("client_name")) {
      context.addIssue({
        code: "custom",
        path: ["client_name"],
        message: "Enter the client who sent this list",
      });
    }
    const missingLabels = listMissingFields(column_fields).map((field) =>
      IMPORT_FIELD_LABELS[field].toLowerCase(),
    );
    if (missingLabels.length > 0) {
      context.addIssue({
        code: "custom",
        path: ["column_fields"],
        message: `Choose a column for the ${missingLabels.join(" and the ")}`,
      });
    }
  });
export type MappingValues = z.output<typeof mappingSchema>;

export function getSheet(
  { sheets }: StagedFile,
  sheetIndex: number,
): ImportSheet {
  const sheet = sheets[sheetIndex];
  if (!sheet)
    throw new RangeError(
      `sheetIndex must be less than ${sheets.length}, got ${sheetIndex}`,
    );
  return sheet;
}

export function getSuggestedMapping(
  file: StagedFile,
  sheetIndex = file.suggested_sheet_index,
): MappingValues {
  const { client_name, default_asset_type, column_fields } = getSheet(
    file,
    sheetIndex,
  ).suggestion;
  return {
    sheet_index: sheetIndex,
    client_name: client_name ?? "",
    default_asset_type: default_asset_type ?? DEFAULT_ASSET_TYPE,
    column_fields,
  };
}
