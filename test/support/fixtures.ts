/** Fictional records in the shapes that the server sends. */
import { randomUUID } from "node:crypto";

import type {
  Assignment,
  AssignmentConfirmation,
  Attempt,
  Client,
  Company,
  ConditionReport,
  HoldAlert,
  Photo,
  PoliceNotification,
  Recovery,
  Restriction,
  RunList,
  Schemas,
  Signature,
  TowEvent,
  User,
  VinVerification,
} from "@/lib/api/types";
import { ensurePrimaryAddress } from "@/lib/store/pending/addressOperations";
import { createAssignment } from "@/lib/store/pending/applyAssignmentOperation";

let fixtureCount = 0;

function createEvidenceFields() {
  return {
    id: randomUUID(),
    assignment_id: randomUUID(),
    created_by: randomUUID(),
    received_at: new Date().toISOString(),
  };
}

/** Tow records are ordered as their fixtures are created. */
function createTowRecordFields() {
  return { ...createEvidenceFields(), position: ++fixtureCount, tow_id: null };
}

export function createCompanyFixture(
  overrides: Partial<Company> = {},
): Company {
  return {
    id: randomUUID(),
    name: "Example Recovery",
    created_at: new Date().toISOString(),
    office_phone: null,
    address: "",
    licence_number: "",
    time_zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    storage_lots: [],
    lots: [],
    jurisdiction_rules: [],
    police_agencies: [],
    police_deadline_minutes: 60,
    report_footer_text: "",
    surrender_form_text: "",
    ...overrides,
  };
}

export function createUserFixture(overrides: Partial<User> = {}): User {
  const role = overrides.role ?? "agent";
  const username = `${role}-${++fixtureCount}`;
  return {
    id: randomUUID(),
    company_id: randomUUID(),
    username,
    display_name: `${role === "agent" ? "Agent" : "Manager"} ${fixtureCount}`,
    email: `${username}@example.com`,
    phone: `+1555${2_000_000 + fixtureCount}`,
    role,
    active: true,
    ...overrides,
  };
}

export function createClientFixture(overrides: Partial<Client> = {}): Client {
  return {
    id: randomUUID(),
    name: "Example Auto Finance",
    address: "",
    phone: null,
    email: null,
    active: true,
    update_interval_days: null,
    gets_hook_emails: false,
    gets_report_emails: false,
    merged_into_id: null,
    change_sequence: 0,
    ...overrides,
  };
}

export function createAssignmentPayloadFixture(
  overrides: Partial<Schemas["AssignmentPayload"]> = {},
): Schemas["AssignmentPayload"] {
  return {
    case_number: `HL-${10_000 + ++fixtureCount}`,
    client_name: "Example Auto Finance",
    debtor_name: "Dana Whitfield",
    address: "100 Example Street, Columbus, OH 43215",
    asset_type: "car",
    make: "Honda",
    model: "Accord",
    year: 2003,
    vin: "1HGCM82633A004352",
    ...overrides,
  };
}

export function createAssignmentFixture(
  overrides: Partial<Assignment> = {},
): Assignment {
  const context = {
    user: createUserFixture({ role: "manager" }),
    operationId: randomUUID(),
    timestamp: new Date().toISOString(),
  };
  return ensurePrimaryAddress({
    ...createAssignment(
      randomUUID(),
      createAssignmentPayloadFixture(),
      context,
    ),
    ...(overrides.case_number && { client_reference: overrides.case_number }),
    assignment_addresses: [],
    ...overrides,
  });
}

export function createRestrictionFixture(
  overrides: Partial<Restriction> = {},
): Restriction {
  return {
    ...createEvidenceFields(),
    kind: "bankruptcy",
    vin: "1HGCM82633A004352",
    is_inherited: false,
    note: "",
    cleared_at: null,
    cleared_by: null,
    authority: "",
    ...overrides,
  };
}

export function createAttemptFixture(
  overrides: Partial<Attempt> = {},
): Attempt {
  const { created_by, ...fields } = createEvidenceFields();
  return {
    ...fields,
    agent_id: created_by,
    result: "no_contact",
    note: "",
    at: fields.received_at,
    lat: null,
    lng: null,
    location_text: "",
    address_id: null,
    photo_id: null,
    run_list_id: null,
    ...overrides,
  };
}

export function createPhotoFixture(overrides: Partial<Photo> = {}): Photo {
  return {
    ...createEvidenceFields(),
    report_id: null,
    caption: "",
    photo_type: "asset",
    capture_source: "camera",
    taken_at: new Date().toISOString(),
    lat: null,
    lng: null,
    upload_state: "done",
    remote_id: randomUUID(),
    withdrawn_at: null,
    withdrawn_by: null,
    withdrawal_reason: "",
    ...overrides,
  };
}

export function createConditionReportFixture(
  overrides: Partial<ConditionReport> = {},
): ConditionReport {
  return {
    ...createEvidenceFields(),
    odometer: 84_200,
    odometer_unit: "miles",
    is_odometer_unreadable: false,
    fuel_pct: 50,
    is_fuel_unreadable: false,
    keys_present: false,
    personal_property: false,
    property_list: "",
    notes: "",
    state: "submitted",
    submitted_at: overrides.state === "draft" ? null : new Date().toISOString(),
    signature_ids: [],
    damage_items: [],
    ...overrides,
  };
}

export function createSignatureFixture(
  overrides: Partial<Signature> = {},
): Signature {
  return {
    ...createEvidenceFields(),
    signer_name: "Alex Agent",
    signer_role: "agent",
    image_photo_id: randomUUID(),
    signed_at: new Date().toISOString(),
    is_for_report: false,
    surrender_statement: "",
    ...overrides,
  };
}

export function createRecoveryFixture(
  overrides: Partial<Recovery> = {},
): Recovery {
  return {
    ...createTowRecordFields(),
    recovered_at: new Date().toISOString(),
    location_text: "100 Example Street",
    lat: null,
    lng: null,
    storage_destination: "Main lot",
    tow_reference: "",
    run_list_id: null,
    report_id: randomUUID(),
    agent_signature_id: randomUUID(),
    ...overrides,
  };
}

/** `assignmentIds` become the stops, in that order. */
export function createRunListFixture(
  overrides: Partial<RunList> = {},
  assignmentIds: string[] = [],
): RunList {
  const id = overrides.id ?? randomUUID();
  const createdAt = new Date().toISOString();
  return {
    id,
    agent_id: randomUUID(),
    name: "Night run",
    date: createdAt.slice(0, 10),
    selected_at: null,
    end_point: null,
    created_at: createdAt,
    change_sequence: 0,
    stops: assignmentIds.map((assignment_id, index) => ({
      id: randomUUID(),
      run_list_id: id,
      assignment_id,
      address_id: null,
      position: index + 1,
      done: false,
    })),
    ...overrides,
  };
}

export function createHoldAlertFixture(
  overrides: Partial<HoldAlert> = {},
): HoldAlert {
  return {
    id: randomUUID(),
    agent_id: randomUUID(),
    assignment_id: randomUUID(),
    reason: "on_hold",
    case_number: "HL-10000",
    asset_summary: "2003 Honda Accord",
    plate: null,
    note: "",
    created_at: new Date().toISOString(),
    stored_at: null,
    acknowledged_at: null,
    acknowledgement_received_at: null,
    superseded_at: null,
    sms_sent_at: null,
    sms_failed_at: null,
    manager_sms_sent_at: null,
    change_sequence: 0,
    ...overrides,
  };
}

export function createConfirmationFixture(
  overrides: Partial<AssignmentConfirmation> = {},
): AssignmentConfirmation {
  return {
    ...createEvidenceFields(),
    method: "server",
    result: "active",
    confirmed_at: new Date().toISOString(),
    contact_name: "",
    voided_at: null,
    ...overrides,
  };
}

export function createTowEventFixture(
  overrides: Partial<TowEvent> = {},
): TowEvent {
  return {
    ...createTowRecordFields(),
    event_type: "hooked",
    at: new Date().toISOString(),
    lat: null,
    lng: null,
    location_text: "",
    confirmation_id: null,
    release_reason: "",
    run_list_id: null,
    clock_offset_ms: null,
    is_implied: false,
    ...overrides,
  };
}

export function createVinVerificationFixture(
  overrides: Partial<VinVerification> = {},
): VinVerification {
  return {
    ...createEvidenceFields(),
    method: "typed",
    observed_vin: "004352",
    expected_vin: "1HGCM82633A004352",
    is_match: true,
    at: new Date().toISOString(),
    ...overrides,
  };
}

export function createPoliceNotificationFixture(
  overrides: Partial<PoliceNotification> = {},
): PoliceNotification {
  return {
    ...createTowRecordFields(),
    agency: "Example Police Department",
    officer: "",
    reference: "",
    notified_at: new Date().toISOString(),
    ...overrides,
  };
}
