/** The icon, title and details of a queued operation. */
import type { OperationInput, Schemas, User } from "@/lib/api/types";
import { RESTRICTION_KIND_LABELS } from "@/lib/assignments/labels";
import { ATTEMPT_RESULT_LABELS } from "@/lib/evidence/attempts";
import { DAMAGE_SEVERITY_LABELS } from "@/lib/evidence/reportLabels";
import { joinDetails } from "@/lib/format/text";
import { CUSTODY_EVENT_LABELS, getDispositionTitle } from "@/lib/lots/labels";
import {
  describeFields,
  TOW_EVENT_LABELS,
} from "@/lib/timeline/describeFields";
import { NOTICE_EVENT_LABELS } from "@/lib/towing/noticeLabels";
import { TOW_REQUEST_ACTION_LABELS } from "@/lib/towing/towRequests";

export const TABLE_ICONS = {
  assignments: "car-sport",
  assignment_addresses: "location",
  assignment_confirmations: "shield-checkmark",
  assignment_contacts: "person",
  assignment_restrictions: "lock-closed",
  attempts: "create",
  condition_reports: "clipboard",
  custody_events: "business",
  handovers: "key",
  hold_alerts: "hand-left",
  incidents: "warning",
  notice_events: "mail",
  photo_withdrawals: "eye-off",
  photos: "camera",
  police_notifications: "call",
  property_dispositions: "cube",
  property_inventories: "cube",
  property_items: "cube",
  recoveries: "checkmark-circle",
  reinstated_holds: "hand-left",
  release_authorizations: "shield-checkmark",
  run_lists: "list",
  signatures: "pencil",
  timeline_notes: "flag",
  tow_events: "link",
  tow_jurisdictions: "map",
  tow_requests: "megaphone",
  vin_verifications: "barcode-outline",
  voided_recoveries: "arrow-undo",
} as const satisfies Record<OperationInput["table"], string>;

const DELETION_TITLES = {
  assignments: "Assignment deletion",
  assignment_addresses: "Address removal",
  assignment_contacts: "Contact removal",
  attempts: "Attempt deletion",
  condition_reports: "Draft report deletion",
  photos: "Photo deletion",
  run_lists: "Run list deletion",
} as const;

const FIELDS_IN_TITLE = ["action", "event_type", "outcome", "result", "state"];

function getUpdateTitle(changes: Schemas["AssignmentChanges"]): string {
  if (changes.status === "OnHold") return "Hold";
  if (changes.status === "Closed") return "Closing";
  if (changes.status) return "Hold release";
  const hasOneField = Object.keys(changes).length === 1;
  if (hasOneField && "notes" in changes) return "Notes edit";
  if (hasOneField && "agent_id" in changes) return "Change of agent";
  return "Assignment edit";
}

export function getOperationTitle(operation: OperationInput): string {
  if (operation.op === "delete") return DELETION_TITLES[operation.table];
  switch (operation.table) {
    case "assignments":
      return operation.op === "create"
        ? "New assignment"
        : getUpdateTitle(operation.payload);
    case "assignment_addresses":
      return operation.op === "create" ? "New address" : "Address update";
    case "assignment_confirmations":
      return "Phone confirmation";
    case "assignment_contacts":
      return operation.op === "create" ? "New contact" : "Contact edit";
    case "assignment_restrictions":
      return operation.op === "create"
        ? `Restriction (${RESTRICTION_KIND_LABELS[operation.payload.kind].toLowerCase()})`
        : "Clearing a restriction";
    case "attempts":
      return `Attempt (${ATTEMPT_RESULT_LABELS[operation.payload.result].toLowerCase()})`;
    case "condition_reports":
      return operation.payload.state === "submitted"
        ? "Condition report"
        : "Draft condition report";
    case "custody_events":
      return CUSTODY_EVENT_LABELS[operation.payload.event_type];
    case "handovers":
      return CUSTODY_EVENT_LABELS.release;
    case "release_authorizations":
      return operation.op === "create"
        ? "Release authorization"
        : "Revoked authorization";
    case "hold_alerts":
      return "Reply to a hold alert";
    case "incidents":
      return operation.op === "create" ? "Incident" : "Resolved incident";
    case "notice_events":
      return `Notice ${NOTICE_EVENT_LABELS[operation.payload.event_type]}`;
    case "photo_withdrawals":
      return "Photo withdrawal";
    case "photos":
      if (operation.op === "update") return "Photo caption";
      return operation.payload.photo_type === "signature"
        ? "Signature image"
        : "Photo";
    case "police_notifications":
      return "Police notification";
    case "property_dispositions":
      return getDispositionTitle(operation.payload);
    case "property_inventories":
      return "Property inventory";
    case "property_items":
      return operation.op === "create" ? "Property item" : "Property item edit";
    case "recoveries":
      return "Recovery";
    case "reinstated_holds":
      return "Hold from before the restore";
    case "run_lists":
      return operation.op === "create" ? "New run list" : "Run list change";
    case "signatures":
      return operation.payload.surrender_statement
        ? "Surrender form"
        : "Signature";
    case "timeline_notes":
      return "Resolved flag";
    case "tow_events":
      return TOW_EVENT_LABELS[operation.payload.event_type];
    case "tow_requests":
      return operation.op === "create"
        ? "Truck request"
        : TOW_REQUEST_ACTION_LABELS[operation.payload.action];
    case "tow_jurisdictions":
      return "State of the tow";
    case "vin_verifications":
      return "VIN check";
    case "voided_recoveries":
      return "Voiding a recovery";
  }
}

/** What the user entered, a line per field. It needs no record, which may have left the phone. */
export function describeOperationInput(
  operation: OperationInput,
  users: ReadonlyMap<string, User>,
): string[] {
  if (operation.op === "delete") return [];
  // In an assignment's update, an empty value is a change: it clears the field.
  const hasOnlyChanges = "version" in operation;
  const entries = Object.entries(operation.payload)
    .filter(([field]) => !FIELDS_IN_TITLE.includes(field))
    .filter(([, value]) => hasOnlyChanges || (value !== null && value !== ""))
    .map(([field, value]) => ({
      field,
      value: Array.isArray(value) ? value.length : value,
      previous_value: null,
    }));
  const damageItems =
    operation.table === "condition_reports"
      ? (operation.payload.damage_items ?? [])
      : [];
  return [
    ...describeFields(entries, users),
    ...damageItems.map(
      ({ area, severity, note }) =>
        `${area}: ${joinDetails(`${DAMAGE_SEVERITY_LABELS[severity]} damage`, note)}`,
    ),
  ];
}
