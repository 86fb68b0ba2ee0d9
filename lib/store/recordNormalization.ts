/**
 * Makes a record from an older cache or a newer server satisfy this build's types. An
 * absent field gets its default. An unknown enum value is replaced by a safe one, and a
 * child record that has no meaning without it is omitted.
 */
import { getJsonObjects, isJsonObject } from "@/lib/api/jsonShape";
import type {
  Assignment,
  AssignmentAddress,
  AssignmentConfirmation,
  Client,
  Company,
  ConditionReport,
  Handover,
  HoldAlert,
  Photo,
  PoliceNotification,
  Recovery,
  RunList,
  TowEvent,
  User,
} from "@/lib/api/types";
import { ENUMS, isKnown, replaceUnknown } from "@/lib/store/knownEnums";
import { ensurePrimaryAddress } from "@/lib/store/pending/addressOperations";
import { createEmptyChildRecords } from "@/lib/store/pending/childOperations";

/**
 * A cache in another format is normalized, and then replaced by a full sync, since it may
 * lack what its build ignored. Raise `version` for a new table, default or fallback.
 */
export const CACHE_FORMAT = {
  version: 4,
  enums: ENUMS,
  child_records: createEmptyChildRecords(),
};

/** Requires a default for each nullable field of `Row`. */
type FieldDefaults<Row> = Partial<Row> & {
  [Name in keyof Row as null extends Row[Name] ? Name : never]: Row[Name];
};

function applyDefaults<Row>(
  record: Row,
  defaults: FieldDefaults<NoInfer<Row>>,
): Row {
  return { ...defaults, ...record };
}

const ASSIGNMENT_DEFAULTS: FieldDefaults<Assignment> = {
  recovery: null,
  agent_id: null,
  appointment_at: null,
  client_id: "",
  client_confirmed_active_at: null,
  close_reason: null,
  closed_at: null,
  colour: null,
  lat: null,
  lienholder_name: null,
  lng: null,
  plate: null,
  previous_assignment_id: null,
  previous_author_version: 0,
  serial_number: null,
  updated_by_device_id: null,
  vin: null,
  year: null,
  zip_lat: null,
  zip_lng: null,
};

const CHILD_LIST_NAMES = Object.entries(CACHE_FORMAT.child_records)
  .filter(([, emptyValue]) => Array.isArray(emptyValue))
  .map(([name]) => name);

function applyAssignmentDefaults(record: Assignment): void {
  for (const name of CHILD_LIST_NAMES) {
    const list: unknown = Reflect.get(record, name);
    if (!Array.isArray(list)) Reflect.set(record, name, []);
    else if (list.length > 0 && !list.every(isJsonObject))
      Reflect.set(record, name, getJsonObjects(list));
  }
  record.client_reference ??= record.case_number;
  for (const name in ASSIGNMENT_DEFAULTS) {
    if (!(name in record))
      Reflect.set(record, name, Reflect.get(ASSIGNMENT_DEFAULTS, name));
  }
}

function normalizeAddress(address: AssignmentAddress): void {
  const { address_type, bad_reason, coordinate_precision } = address;
  address.address_type = replaceUnknown(
    address_type,
    ENUMS.addressType,
    "other",
  );
  address.bad_reason =
    bad_reason && replaceUnknown(bad_reason, ENUMS.badAddressReason, "other");
  address.coordinate_precision =
    coordinate_precision &&
    replaceUnknown(coordinate_precision, ENUMS.coordinatePrecision, "given");
  address.verification_status = replaceUnknown(
    address.verification_status,
    ENUMS.verificationStatus,
    "unverified",
  );
}

function normalizePhoto(photo: Photo): void {
  photo.withdrawn_at ??= null;
  photo.withdrawn_by ??= null;
  photo.withdrawal_reason ??= "";
  photo.capture_source = replaceUnknown(
    photo.capture_source,
    ENUMS.captureSource,
    "gallery",
  );
  photo.upload_state = replaceUnknown(
    photo.upload_state,
    ENUMS.uploadState,
    photo.remote_id ? "done" : "queued",
  );
}

function normalizeReport(report: ConditionReport): void {
  report.odometer_unit = replaceUnknown(
    report.odometer_unit,
    ENUMS.odometerUnit,
    "miles",
  );
  report.is_odometer_unreadable ??= false;
  report.is_fuel_unreadable ??= false;
  report.damage_items = getJsonObjects(report.damage_items);
  for (const item of report.damage_items)
    item.severity = replaceUnknown(item.severity, ENUMS.severity, "moderate");
}

/** An unknown recipient is treated as a transporter, who may collect no property. */
function normalizeRecipient(record: Pick<Handover, "recipient_type">): void {
  record.recipient_type = replaceUnknown(
    record.recipient_type,
    ENUMS.recipientType,
    "transporter",
  );
}

function normalizeHandover(handover: Handover): void {
  normalizeRecipient(handover);
  handover.asset_check_method = replaceUnknown(
    handover.asset_check_method,
    ENUMS.assetCheckMethod,
    "description",
  );
  handover.id_document_type = replaceUnknown(
    handover.id_document_type,
    ENUMS.idDocumentType,
    "other",
  );
}

/** The time of receipt orders the records that were cached without `position`. */
function normalizeTowRecord(
  record: TowEvent | Recovery | PoliceNotification,
): void {
  record.position ??= Date.parse(record.received_at);
  record.tow_id ??= null;
}

function normalizeTowVisit(record: TowEvent | Recovery): void {
  normalizeTowRecord(record);
  record.run_list_id ??= null;
}

function removeUnknownChildRecords(record: Assignment): void {
  record.assignment_attachments = record.assignment_attachments.filter(
    ({ file_format }) => isKnown(file_format, ENUMS.attachmentFormat),
  );
  record.assignment_confirmations = record.assignment_confirmations.filter(
    ({ method, result }) =>
      isKnown(method, ENUMS.confirmationMethod) &&
      isKnown(result, ENUMS.confirmationResult),
  );
  record.condition_reports = record.condition_reports.filter(({ state }) =>
    isKnown(state, ENUMS.reportState),
  );
  record.custody_events = record.custody_events.filter(({ event_type }) =>
    isKnown(event_type, ENUMS.custodyEventType),
  );
  record.notice_events = record.notice_events.filter(({ event_type }) =>
    isKnown(event_type, ENUMS.noticeEventType),
  );
  record.notices = record.notices.filter(({ notice_type }) =>
    isKnown(notice_type, ENUMS.noticeType),
  );
  record.photos = record.photos.filter(({ photo_type }) =>
    isKnown(photo_type, ENUMS.photoType),
  );
  record.property_dispositions = record.property_dispositions.filter(
    ({ outcome }) => isKnown(outcome, ENUMS.propertyOutcome),
  );
  record.signatures = record.signatures.filter(({ signer_role }) =>
    isKnown(signer_role, ENUMS.signerRole),
  );
  record.status_events = record.status_events.filter(({ to_status }) =>
    isKnown(to_status, ENUMS.status),
  );
  record.timeline_notes = record.timeline_notes.filter(({ kind }) =>
    isKnown(kind, ENUMS.noteKind),
  );
  record.tow_events = record.tow_events.filter(({ event_type }) =>
    isKnown(event_type, ENUMS.towEventType),
  );
  record.tow_requests = record.tow_requests.filter(({ state }) =>
    isKnown(state, ENUMS.towRequestState),
  );
}

function normalizeChildRecords(record: Assignment): void {
  record.assignment_addresses.forEach(normalizeAddress);
  for (const contact of record.assignment_contacts)
    contact.contact_type = replaceUnknown(
      contact.contact_type,
      ENUMS.contactType,
      "reference",
    );
  for (const restriction of record.assignment_restrictions)
    restriction.kind = replaceUnknown(
      restriction.kind,
      ENUMS.restrictionKind,
      "other_legal",
    );
  for (const attempt of record.attempts) {
    if (attempt.address_id === undefined) attempt.address_id = record.id;
    attempt.result = replaceUnknown(
      attempt.result,
      ENUMS.attemptResult,
      "other",
    );
    attempt.run_list_id ??= null;
  }
  record.condition_reports.forEach(normalizeReport);
  record.handovers.forEach(normalizeHandover);
  for (const incident of record.incidents)
    incident.incident_type = replaceUnknown(
      incident.incident_type,
      ENUMS.incidentType,
      "complaint",
    );
  for (const event of record.notice_events)
    event.delivery_method &&= replaceUnknown(
      event.delivery_method,
      ENUMS.deliveryMethod,
      "other",
    );
  record.photos.forEach(normalizePhoto);
  record.police_notifications.forEach(normalizeTowRecord);
  for (const item of record.property_items)
    item.category = replaceUnknown(
      item.category,
      ENUMS.propertyCategory,
      "other",
    );
  if (record.recovery) normalizeTowVisit(record.recovery);
  record.release_authorizations.forEach(normalizeRecipient);
  for (const signature of record.signatures) {
    signature.is_for_report ??= false;
    signature.surrender_statement ??= "";
  }
  for (const event of record.status_events) {
    event.attempt_id ??= null;
    event.from_status = replaceUnknown(event.from_status, ENUMS.status, "Open");
  }
  record.tow_events.forEach(normalizeTowVisit);
  for (const verification of record.vin_verifications)
    verification.method = replaceUnknown(
      verification.method,
      ENUMS.vinMethod,
      "typed",
    );
}

/**
 * Modifies `record`, which must be newly parsed: a copy of each assignment and child record
 * would cost as much as the parsing.
 */
export function normalizeAssignment(record: Assignment): Assignment {
  applyAssignmentDefaults(record);
  // An unknown status becomes OnHold, so that no screen offers to recover the asset.
  record.status = replaceUnknown(record.status, ENUMS.status, "OnHold");
  record.assignment_type = replaceUnknown(
    record.assignment_type,
    ENUMS.assignmentType,
    "involuntary",
  );
  record.asset_type = replaceUnknown(
    record.asset_type,
    ENUMS.assetType,
    "other",
  );
  record.close_reason &&= replaceUnknown(
    record.close_reason,
    ENUMS.closeReason,
    "other",
  );
  removeUnknownChildRecords(record);
  normalizeChildRecords(record);
  return ensurePrimaryAddress(record);
}

export function normalizeConfirmationResult(
  result: AssignmentConfirmation["result"],
): AssignmentConfirmation["result"] {
  return replaceUnknown(result, ENUMS.confirmationResult, "on_hold");
}

export function normalizeHoldAlert(alert: HoldAlert): HoldAlert {
  return {
    ...applyDefaults(alert, {
      acknowledged_at: null,
      acknowledgement_received_at: null,
      manager_sms_sent_at: null,
      plate: null,
      sms_failed_at: null,
      sms_sent_at: null,
      stored_at: null,
      superseded_at: null,
    }),
    reason: replaceUnknown(alert.reason, ENUMS.alertReason, "on_hold"),
  };
}

export function normalizeRunList(runList: RunList): RunList {
  return {
    ...applyDefaults(runList, { end_point: null, selected_at: null }),
    stops: getJsonObjects(runList.stops).map((stop) =>
      applyDefaults(stop, { address_id: null }),
    ),
  };
}

export function normalizeUser(user: User): User {
  return { ...user, role: replaceUnknown(user.role, ENUMS.userRole, "agent") };
}

export function normalizeClient(client: Client): Client {
  return applyDefaults(client, {
    email: null,
    gets_hook_emails: false,
    gets_report_emails: false,
    merged_into_id: null,
    phone: null,
    update_interval_days: null,
  });
}

export function normalizeCompany(company: Company): Company {
  return applyDefaults(company, {
    office_phone: null,
    storage_lots: [],
    surrender_form_text: "",
    lots: [],
    jurisdiction_rules: [],
    police_agencies: [],
  });
}
