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
  [
    "AlertReceiptRequest.properties.alert_ids.maxItems",
    limits.MAX_ALERTS_PER_RECEIPT,
  ],
  [
    "CustodyEventPayload.properties.space.maxLength",
    limits.MAX_SLOT_LABEL_LENGTH,
  ],
  [
    "JurisdictionRuleChanges.properties.police_notice_business_days.anyOf.0.maximum",
    limits.MAX_NOTICE_BUSINESS_DAYS,
  ],
  [
    "JurisdictionRuleChanges.properties.seizure_notice_hours.anyOf.0.maximum",
    limits.MAX_NOTICE_HOURS,
  ],
  [
    "JurisdictionRuleChanges.properties.property_retention_days.maximum",
    limits.MAX_PROPERTY_RETENTION_DAYS,
  ],
  [
    "NoticePrintRequest.properties.notices.maxItems",
    limits.MAX_NOTICES_PER_PRINT,
  ],
  ["CustodyEventPayload.properties.key_count.maximum", limits.MAX_KEY_COUNT],
  ["HandoverPayload.properties.photo_ids.maxItems", limits.MAX_HANDOVER_PHOTOS],
  [
    "PropertyItemPayload.properties.quantity.maximum",
    limits.MAX_PROPERTY_QUANTITY,
  ],
  [
    "PropertyDispositionPayload.properties.item_ids.maxItems",
    limits.MAX_PROPERTY_ITEMS,
  ],
  [
    "IncidentPayload.properties.photo_ids.maxItems",
    limits.MAX_PHOTOS_PER_INCIDENT,
  ],
  ["RunListPayload.properties.stops.maxItems", limits.MAX_STOPS_PER_RUN_LIST],
  [
    "PushRequest.properties.operations.maxItems",
    limits.MAX_OPERATIONS_PER_BATCH,
  ],
  ["ImportUploadForm.properties.file.maxLength", limits.MAX_IMPORT_FILE_BYTES],
  [
    "AssignmentExportRequest.properties.assignment_ids.maxItems",
    limits.MAX_EXPORT_ROWS,
  ],
  [
    "InvitationAcceptanceRequest.properties.username.minLength",
    limits.MIN_USERNAME_LENGTH,
  ],
  [
    "InvitationAcceptanceRequest.properties.username.maxLength",
    limits.MAX_IDENTIFIER_LENGTH,
  ],
  [
    "InvitationAcceptanceRequest.properties.username.pattern",
    limits.USERNAME_PATTERN.source,
  ],
  [
    "PasswordChangeRequest.properties.new_password.minLength",
    limits.MIN_PASSWORD_LENGTH,
  ],
  [
    "PasswordChangeRequest.properties.new_password.maxLength",
    limits.MAX_PASSWORD_LENGTH,
  ],
  [
    "PasswordResetRequest.properties.code.pattern",
    limits.RESET_CODE_PATTERN.source,
  ],
  ["ContactDetails.properties.display_name.maxLength", limits.MAX_NAME_LENGTH],
  ["ContactDetails.properties.email.maxLength", limits.MAX_EMAIL_LENGTH],
  ["ContactDetails.properties.phone.maxLength", limits.MAX_PHONE_LENGTH],
  ["CompanyUpdateRequest.properties.name.maxLength", limits.MAX_NAME_LENGTH],
  [
    "CompanyUpdateRequest.properties.address.maxLength",
    limits.MAX_ADDRESS_LENGTH,
  ],
  [
    "CompanyUpdateRequest.properties.licence_number.maxLength",
    limits.MAX_IDENTIFIER_LENGTH,
  ],
  [
    "CompanyUpdateRequest.properties.storage_lots.maxItems",
    limits.MAX_STORAGE_LOT_COUNT,
  ],
  [
    "CompanyUpdateRequest.properties.storage_lots.items.maxLength",
    limits.MAX_ADDRESS_LENGTH,
  ],
  [
    "CompanyUpdateRequest.properties.police_deadline_minutes.maximum",
    limits.MAX_POLICE_DEADLINE_MINUTES,
  ],
  [
    "CompanyUpdateRequest.properties.report_footer_text.maxLength",
    limits.MAX_REPORT_FOOTER_LENGTH,
  ],
  [
    "CompanyChanges.properties.surrender_form_text.maxLength",
    limits.MAX_SURRENDER_FORM_TEXT_LENGTH,
  ],
  [
    "ContactPayload.properties.phone.pattern",
    limits.CONTACT_PHONE_PATTERN.source,
  ],
  [
    "ZoneCreationRequest.properties.radius_miles.maximum",
    limits.MAX_ZONE_RADIUS_MILES,
  ],
])("the app's limit equals the server's %s", (schemaPath, appLimit) => {
  expect(openApiDocument.components.schemas).toHaveProperty(
    schemaPath,
    appLimit,
  );
});
