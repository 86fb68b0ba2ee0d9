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
 * A cache in another format may lack what its build ignored, so a full sync replaces it.
 * Raise `version` for a new table, or a new field whose default is not its real value.
 */
export const CACHE_FORMAT = {
  version: 3,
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
  client_reference: "",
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

function isJsonObjectList(value: unknown): boolean {
  return Array.isArray(value) && value.every(isJsonObject);
}

/** A complete record is not copied, because the app's start normalizes thousands. */
function applyAssignmentDefaults(record: Assignment): Assignment {
  const isComplete =
    CHILD_LIST_NAMES.every((name) =>
      isJsonObjectList(Reflect.get(record, name)),
    ) && Object.keys(ASSIGNMENT_DEFAULTS).every((name) => name in record);
  if (isComplete) return record;
  const childLists = CHILD_LIST_NAMES.map((name) => [
    name,
    getJsonObjects(Reflect.get(record, name)),
  ]);
  return applyDefaults<Assignment>(
    { ...record, ...Object.fromEntries(childLists) },
    { ...ASSIGNMENT_DEFAULTS, client_reference: record.case_number },
  );
}

function normalizeVisit<Visit extends { run_list_id: string | null }>(
  visit: Visit,
): Visit {
  return { ...visit, run_list_id: visit.run_list_id ?? null };
}

function normalizeAddress(address: AssignmentAddress): AssignmentAddress {
  const { address_type, bad_reason, coordinate_precision } = address;
  return {
    ...address,
    address_type: replaceUnknown(address_type, ENUMS.addressType, "other"),
    bad_reason:
      bad_reason && replaceUnknown(bad_reason, ENUMS.badAddressReason, "other"),
    coordinate_precision:
      coordinate_precision &&
      replaceUnknown(coordinate_precision, ENUMS.coordinatePrecision, "given"),
    verification_status: replaceUnknown(
      address.verification_status,
      ENUMS.verificationStatus,
      "unverified",
    ),
  };
}

function normalizePhoto(photo: Photo): Photo {
  return {
    ...photo,
    withdrawn_at: photo.withdrawn_at ?? null,
    withdrawn_by: photo.withdrawn_by ?? null,
    withdrawal_reason: photo.withdrawal_reason ?? "",
    capture_source: replaceUnknown(
      photo.capture_source,
      ENUMS.captureSource,
      "gallery",
    ),
    upload_state: replaceUnknown(
      photo.upload_state,
      ENUMS.uploadState,
      photo.remote_id ? "done" : "queued",
    ),
  };
}

function normalizeReport(report: ConditionReport): ConditionReport {
  return {
    ...report,
    odometer_unit: replaceUnknown(
      report.odometer_unit,
      ENUMS.odometerUnit,
      "miles",
    ),
    is_odometer_unreadable: report.is_odometer_unreadable ?? false,
    is_fuel_unreadable: report.is_fuel_unreadable ?? false,
    damage_items: getJsonObjects(report.damage_items).map((item) => ({
      ...item,
      severity: replaceUnknown(item.severity, ENUMS.severity, "moderate"),
    })),
  };
}

/** An unknown recipient is treated as a transporter, who may collect no property. */
function normalizeRecipient<Row extends Pick<Handover, "recipient_type">>(
  record: Row,
): Row {
  return {
    ...record,
    recipient_type: replaceUnknown(
      record.recipient_type,
      ENUMS.recipientType,
      "transporter",
    ),
  };
}

function normalizeHandover(handover: Handover): Handover {
  return {
    ...normalizeRecipient(handover),
    asset_check_method: replaceUnknown(
      handover.asset_check_method,
      ENUMS.assetCheckMethod,
      "description",
    ),
    id_document_type: replaceUnknown(
      handover.id_document_type,
      ENUMS.idDocumentType,
      "other",
    ),
  };
}

/** The time of receipt orders the records that were cached without `position`. */
function normalizeTowRecord<
  Row extends TowEvent | Recovery | PoliceNotification,
>(record: Row): Row {
  return {
    ...record,
    position: record.position ?? Date.parse(record.received_at),
    tow_id: record.tow_id ?? null,
  };
}

/** An unknown status becomes OnHold, so that no screen offers to recover the asset. */
export function normalizeAssignment(record: Assignment): Assignment {
  const assignment = ensurePrimaryAddress(applyAssignmentDefaults(record));
  const { status, asset_type, close_reason } = assignment;
  return {
    ...assignment,
    status: replaceUnknown(status, ENUMS.status, "OnHold"),
    assignment_type: replaceUnknown(
      assignment.assignment_type,
      ENUMS.assignmentType,
      "involuntary",
    ),
    asset_type: replaceUnknown(asset_type, ENUMS.assetType, "other"),
    close_reason:
      close_reason && replaceUnknown(close_reason, ENUMS.closeReason, "other"),
    assignment_addresses: assignment.assignment_addresses.map(normalizeAddress),
    assignment_confirmations: assignment.assignment_confirmations.filter(
      ({ method, result }) =>
        isKnown(method, ENUMS.confirmationMethod) &&
        isKnown(result, ENUMS.confirmationResult),
    ),
    assignment_attachments: assignment.assignment_attachments.filter(
      ({ file_format }) => isKnown(file_format, ENUMS.attachmentFormat),
    ),
    assignment_contacts: assignment.assignment_contacts.map((contact) => ({
      ...contact,
      contact_type: replaceUnknown(
        contact.contact_type,
        ENUMS.contactType,
        "reference",
      ),
    })),
    assignment_restrictions: assignment.assignment_restrictions.map(
      (restriction) => ({
        ...restriction,
        kind: replaceUnknown(
          restriction.kind,
          ENUMS.restrictionKind,
          "other_legal",
        ),
      }),
    ),
    attempts: assignment.attempts.map((attempt) => ({
      ...normalizeVisit(attempt),
      address_id:
        attempt.address_id === undefined ? record.id : attempt.address_id,
      result: replaceUnknown(attempt.result, ENUMS.attemptResult, "other"),
    })),
    condition_reports: assignment.condition_reports
      .filter(({ state }) => isKnown(state, ENUMS.reportState))
      .map(normalizeReport),
    custody_events: assignment.custody_events.filter(({ event_type }) =>
      isKnown(event_type, ENUMS.custodyEventType),
    ),
    incidents: assignment.incidents.map((incident) => ({
      ...incident,
      incident_type: replaceUnknown(
        incident.incident_type,
        ENUMS.incidentType,
        "complaint",
      ),
    })),
    handovers: assignment.handovers.map(normalizeHandover),
    notices: assignment.notices.filter(({ notice_type }) =>
      isKnown(notice_type, ENUMS.noticeType),
    ),
    notice_events: assignment.notice_events
      .filter(({ event_type }) => isKnown(event_type, ENUMS.noticeEventType))
      .map((event) => ({
        ...event,
        delivery_method:
          event.delivery_method &&
          replaceUnknown(event.delivery_method, ENUMS.deliveryMethod, "other"),
      })),
    photos: assignment.photos
      .filter(({ photo_type }) => isKnown(photo_type, ENUMS.photoType))
      .map(normalizePhoto),
    police_notifications:
      assignment.police_notifications.map(normalizeTowRecord),
    property_dispositions: assignment.property_dispositions.filter(
      ({ outcome }) => isKnown(outcome, ENUMS.propertyOutcome),
    ),
    property_items: assignment.property_items.map((item) => ({
      ...item,
      category: replaceUnknown(item.category, ENUMS.propertyCategory, "other"),
    })),
    recovery:
      assignment.recovery &&
      normalizeTowRecord(normalizeVisit(assignment.recovery)),
    release_authorizations:
      assignment.release_authorizations.map(normalizeRecipient),
    signatures: assignment.signatures
      .filter(({ signer_role }) => isKnown(signer_role, ENUMS.signerRole))
      .map((signature) => ({
        ...signature,
        is_for_report: signature.is_for_report ?? false,
        surrender_statement: signature.surrender_statement ?? "",
      })),
    status_events: assignment.status_events
      .filter(({ to_status }) => isKnown(to_status, ENUMS.status))
      .map((event) => ({
        ...event,
        attempt_id: event.attempt_id ?? null,
        from_status: replaceUnknown(event.from_status, ENUMS.status, "Open"),
      })),
    timeline_notes: assignment.timeline_notes.filter(({ kind }) =>
      isKnown(kind, ENUMS.noteKind),
    ),
    tow_events: assignment.tow_events
      .filter(({ event_type }) => isKnown(event_type, ENUMS.towEventType))
      .map(normalizeVisit)
      .map(normalizeTowRecord),
    tow_requests: assignment.tow_requests.filter(({ state }) =>
      isKnown(state, ENUMS.towRequestState),
    ),
    vin_verifications: assignment.vin_verifications.map((verification) => ({
      ...verification,
      method: replaceUnknown(verification.method, ENUMS.vinMethod, "typed"),
    })),
  };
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
