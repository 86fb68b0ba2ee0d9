import { z } from "zod";

import { MAX_NAME_LENGTH } from "@/constants/limits";
import type { AssetType } from "@/lib/api/types";
import { createTextSchema } from "@/lib/forms/fieldSchemas";
import { listMissingFields } from "@/lib/imports/columnMapping";
import type {
  ColumnFields,
  ImportSheet,
  StagedFile,
} from "@/lib/imports/importRequests";
import { IMPORT_FIELD_LABELS } from "@/lib/imports/labels";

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
