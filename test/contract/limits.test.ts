import * as limits from "@/constants/limits";
import openApiDocument from "@/server/openapi.json";

test.each([
  [
    "AssignmentPayload.properties.case_number.maxLength",
    limits.MAX_IDENTIFIER_LENGTH,
  ],
  [
    "AssignmentPayload.properties.plate.anyOf.0.maxLength",
    limits.MAX_PLATE_LENGTH,
  ],
  [
    "AssignmentPayload.properties.debtor_name.maxLength",
    limits.MAX_NAME_LENGTH,
  ],
  ["AssignmentPayload.properties.address.maxLength", limits.MAX_ADDRESS_LENGTH],
  ["AssignmentPayload.properties.notes.maxLength", limits.MAX_NOTE_LENGTH],
  [
    "AssignmentPayload.properties.vin.anyOf.0.pattern",
    limits.VIN_PATTERN.source,
  ],
  [
    "AssignmentPayload.properties.vin.anyOf.0.pattern",
    expect.stringContaining(`{${limits.VIN_LENGTH}}`),
  ],
  ["AssignmentPayload.properties.year.anyOf.0.minimum", limits.MIN_YEAR],
  ["PhotoPayload.properties.caption.maxLength", limits.MAX_CAPTION_LENGTH],
  [
    "ConditionReportPayload.properties.odometer.anyOf.0.maximum",
    limits.MAX_ODOMETER,
  ],
  [
    "ConditionReportPayload.properties.fuel_pct.anyOf.0.multipleOf",
    limits.FUEL_STEP_PERCENT,
  ],
  [
    "ConditionReportPayload.properties.damage_items.maxItems",
    limits.MAX_DAMAGE_ITEMS_PER_REPORT,
  ],
  [
    "ConditionReportPayload.properties.signature_ids.maxItems",
    limits.MAX_SIGNATURES_PER_REPORT,
  ],
  ["RunListPayload.properties.stops.maxItems", limits.MAX_STOPS_PER_RUN_LIST],
  [
    "PushRequest.properties.operations.maxItems",
    limits.MAX_OPERATIONS_PER_BATCH,
  ],
  [
    "AssignmentExportRequest.properties.assignment_ids.maxItems",
    limits.MAX_EXPORT_ROWS,
  ],
])("the app's limit equals the server's %s", (schemaPath, appLimit) => {
  expect(openApiDocument.components.schemas).toHaveProperty(
    schemaPath,
    appLimit,
  );
});
