/** The label and value format of each field that a timeline note or an operation holds. */
import { parseISO } from "date-fns/parseISO";
import mapValues from "lodash/mapValues";

import { getTimeZoneLabel } from "@/lib/accounts/timeZones";
import { getUserName } from "@/lib/accounts/users";
import {
  ADDRESS_TYPE_LABELS,
  BAD_REASON_LABELS,
  VERIFICATION_STATUS_LABELS,
} from "@/lib/addresses/labels";
import type { Schemas, User } from "@/lib/api/types";
import { ASSIGNMENT_TYPE_LABELS } from "@/lib/assignments/assignmentTypes";
import { CONTACT_TYPE_LABELS } from "@/lib/assignments/contacts";
import {
  ASSET_TYPE_LABELS,
  CLOSE_REASON_LABELS,
  STATUS_LABELS,
} from "@/lib/assignments/labels";
import { ATTEMPT_RESULT_LABELS } from "@/lib/evidence/attempts";
import { INCIDENT_TYPE_LABELS } from "@/lib/evidence/incidents";
import {
  describeFuelLevel,
  describeOdometer,
  ODOMETER_UNITS,
  REPORT_STATUS_LABELS,
} from "@/lib/evidence/reportLabels";
import { SIGNER_ROLE_LABELS } from "@/lib/evidence/signatures";
import { formatDateTime, formatDay } from "@/lib/format/dates";
import {
  formatCoordinates,
  formatPhoneNumber,
  quoteText,
} from "@/lib/format/text";
import { getStateName } from "@/lib/location/states";
import {
  PROPERTY_CATEGORY_LABELS,
  PROPERTY_OUTCOME_LABELS,
} from "@/lib/lots/labels";
import { describeNearestTown } from "@/lib/map/towns";
import {
  ASSET_CHECK_LABELS,
  ID_DOCUMENT_LABELS,
  RECIPIENT_TYPE_LABELS,
  RELEASE_STATE_TEXTS,
} from "@/lib/releases/labels";
import { DELIVERY_METHOD_LABELS } from "@/lib/towing/noticeLabels";
import { TOW_REQUEST_ACTION_LABELS } from "@/lib/towing/towRequests";

type ValueFormatter = (
  value: string,
  users: ReadonlyMap<string, User>,
) => string;

interface FieldFormat {
  label: string;
  formatValue?: ValueFormatter;
}

export const TOW_EVENT_LABELS = {
  hooked: "On hook",
  released: "Vehicle released",
} as const;

function createEnumFormatter(labels: Record<string, string>): ValueFormatter {
  // A newer server may send a value that this build does not know.
  return (value) => labels[value] ?? "Other";
}

function createOdometerFormat(unit: keyof typeof ODOMETER_UNITS): FieldFormat {
  return {
    label: ODOMETER_UNITS[unit].meterLabel,
    formatValue: (value) => describeOdometer(Number(value), unit),
  };
}

const formatBoolean = createEnumFormatter({ true: "Yes", false: "No" });

/** In display order. A field that is not listed, such as an id, is never shown. */
export const FIELD_FORMATS: Record<string, FieldFormat> = {
  case_number: { label: "Case number" },
  client_name: { label: "Client" },
  client_reference: { label: "Account number" },
  lienholder_name: { label: "Lienholder" },
  debtor_name: { label: "Debtor" },
  address: { label: "Address" },
  base_text: { label: "For" },
  address_text: { label: "Address" },
  address_type: {
    label: "Type",
    formatValue: createEnumFormatter(ADDRESS_TYPE_LABELS),
  },
  verification_status: {
    label: "Status",
    formatValue: createEnumFormatter(VERIFICATION_STATUS_LABELS),
  },
  bad_reason: {
    label: "Reason",
    formatValue: createEnumFormatter(BAD_REASON_LABELS),
  },
  assignment_type: {
    label: "Assignment type",
    formatValue: createEnumFormatter(ASSIGNMENT_TYPE_LABELS),
  },
  appointment_at: { label: "Appointment", formatValue: formatDateTime },
  asset_type: {
    label: "Type",
    formatValue: createEnumFormatter(ASSET_TYPE_LABELS),
  },
  year: { label: "Year" },
  make: { label: "Make" },
  model: { label: "Model" },
  vin: { label: "VIN" },
  serial_number: { label: "Serial number" },
  plate: { label: "Plate" },
  colour: { label: "Color" },
  agent_id: {
    label: "Agent",
    formatValue: (agentId, users) => getUserName(users, agentId),
  },
  status: { label: "Status", formatValue: createEnumFormatter(STATUS_LABELS) },
  close_reason: {
    label: "Reason",
    formatValue: createEnumFormatter(CLOSE_REASON_LABELS),
  },
  authority: {
    label: "Authority to clear the restriction",
    formatValue: quoteText,
  },
  void_reason: { label: "Reason to void the recovery", formatValue: quoteText },
  was_vehicle_taken: { label: "Vehicle taken", formatValue: formatBoolean },
  is_deleted: { label: "Change", formatValue: () => "Delete this assignment" },

  result: {
    label: "Result",
    formatValue: createEnumFormatter(ATTEMPT_RESULT_LABELS),
  },
  event_type: {
    label: "Tow",
    formatValue: createEnumFormatter(TOW_EVENT_LABELS),
  },
  action: {
    label: "Truck request",
    formatValue: createEnumFormatter(TOW_REQUEST_ACTION_LABELS),
  },
  release_reason: { label: "Reason" },
  caption: { label: "Caption" },
  reason: { label: "Reason" },
  contact_name: { label: "Confirmed by" },
  observed_vin: { label: "On the vehicle" },
  expected_vin: { label: "On the order" },
  signer_name: { label: "Signed by" },
  signer_role: {
    label: "Role",
    formatValue: createEnumFormatter(SIGNER_ROLE_LABELS),
  },
  surrender_statement: { label: "Statement", formatValue: quoteText },
  agency: { label: "Agency" },
  agency_phone: { label: "Agency phone", formatValue: formatPhoneNumber },
  officer: { label: "Officer or badge" },
  reference: { label: "Reference" },
  incident_type: {
    label: "Incident",
    formatValue: createEnumFormatter(INCIDENT_TYPE_LABELS),
  },
  was_on_hook: { label: "Vehicle on hook", formatValue: formatBoolean },
  witnesses: { label: "Witnesses" },
  photo_ids: { label: "Photos" },
  resolution_note: { label: "What was done", formatValue: quoteText },

  state: {
    label: "Report",
    formatValue: createEnumFormatter(REPORT_STATUS_LABELS),
  },
  odometer: createOdometerFormat("miles"),
  odometer_kilometers: createOdometerFormat("kilometers"),
  odometer_hours: createOdometerFormat("hours"),
  fuel_pct: {
    label: "Fuel",
    formatValue: (value) => describeFuelLevel(Number(value)),
  },
  keys_present: { label: "Keys", formatValue: formatBoolean },
  personal_property: { label: "Personal property", formatValue: formatBoolean },
  property_list: { label: "Property found" },
  damage_items: { label: "Damage items" },
  restriction_kinds: { label: "Restrictions" },

  space: { label: "Space" },
  key_count: { label: "Keys" },
  description: { label: "Description" },
  category: {
    label: "Category",
    formatValue: createEnumFormatter(PROPERTY_CATEGORY_LABELS),
  },
  quantity: { label: "Quantity" },
  bin: { label: "Bin" },
  outcome: {
    label: "Outcome",
    formatValue: createEnumFormatter(PROPERTY_OUTCOME_LABELS),
  },
  item_ids: { label: "Items" },
  release_state: {
    label: "Problem",
    formatValue: createEnumFormatter(mapValues(RELEASE_STATE_TEXTS, "title")),
  },
  recipient_type: {
    label: "Recipient",
    formatValue: createEnumFormatter(RECIPIENT_TYPE_LABELS),
  },
  recipient_name: { label: "Given to" },
  recipient_address: { label: "Mailing address" },
  delivery_method: {
    label: "Sent by",
    formatValue: createEnumFormatter(DELIVERY_METHOD_LABELS),
  },
  tracking_number: { label: "Tracking number" },
  receipt_number: { label: "Receipt" },
  id_document_type: {
    label: "Photo ID",
    formatValue: createEnumFormatter(ID_DOCUMENT_LABELS),
  },
  expires_on: {
    label: "Good through",
    formatValue: (value) => formatDay(parseISO(value)),
  },
  asset_check_method: {
    label: "Vehicle checked",
    formatValue: createEnumFormatter(ASSET_CHECK_LABELS),
  },
  observed_identifier: { label: "On the vehicle" },
  known_hold_count: { label: "Earlier stops" },
  clerk_name: { label: "Sent by" },

  at: { label: "Time", formatValue: formatDateTime },
  confirmed_at: { label: "Time", formatValue: formatDateTime },
  notified_at: { label: "Time", formatValue: formatDateTime },
  signed_at: { label: "Time", formatValue: formatDateTime },
  submitted_at: { label: "Time", formatValue: formatDateTime },
  taken_at: { label: "Taken", formatValue: formatDateTime },
  recovered_at: { label: "Recovered", formatValue: formatDateTime },
  withdrawal_started_at: { label: "Stopped", formatValue: formatDateTime },
  withdrawal_ended_at: { label: "Active again", formatValue: formatDateTime },
  location_text: { label: "Location" },
  coordinates: { label: "GPS" },
  lat: { label: "Latitude" },
  lng: { label: "Longitude" },
  state_code: { label: "State", formatValue: getStateName },
  time_zone: { label: "Time zone", formatValue: getTimeZoneLabel },
  storage_destination: { label: "Taken to" },
  tow_reference: { label: "Tow reference" },

  name: { label: "Name" },
  contact_type: {
    label: "Relationship",
    formatValue: createEnumFormatter(CONTACT_TYPE_LABELS),
  },
  phone: { label: "Phone", formatValue: formatPhoneNumber },
  date: { label: "Date", formatValue: (value) => formatDay(parseISO(value)) },
  selected_at: { label: "In use since", formatValue: formatDateTime },
  end_point: { label: "End point", formatValue: () => "Changed" },
  stops: { label: "Stops" },
  added_assignment_ids: { label: "Stops added" },
  removed_assignment_ids: { label: "Stops removed" },
  moves: { label: "Stops moved" },
  stop_addresses: { label: "Addresses chosen" },

  note: { label: "Note", formatValue: quoteText },
  notes: { label: "Notes", formatValue: quoteText },
  status_note: { label: "Note", formatValue: quoteText },
};

type FieldEntry = Schemas["TimelineNoteEntry"];

const ORDERED_FORMATS = Object.entries(FIELD_FORMATS);

function mergeCoordinates(entriesByField: Map<string, FieldEntry>): void {
  const lat = entriesByField.get("lat")?.value;
  const lng = entriesByField.get("lng")?.value;
  if (typeof lat !== "number" || typeof lng !== "number") return;
  entriesByField.delete("lat");
  entriesByField.delete("lng");
  const townText = describeNearestTown({ lat, lng });
  const coordinateText = formatCoordinates({ lat, lng });
  entriesByField.set("coordinates", {
    field: "coordinates",
    value: townText ? `${townText} (${coordinateText})` : coordinateText,
    previous_value: null,
  });
}

/** A reading that was stored without a unit is in miles. */
function mergeOdometerUnit(entriesByField: Map<string, FieldEntry>): void {
  const reading = entriesByField.get("odometer");
  const unit = entriesByField.get("odometer_unit")?.value ?? "miles";
  if (!reading || unit === "miles") return;
  entriesByField.delete("odometer");
  entriesByField.set(`odometer_${unit}`, reading);
}

function describeEntry(
  entry: FieldEntry,
  { label, formatValue = String }: FieldFormat,
  users: ReadonlyMap<string, User>,
): string {
  const [text, previousText] = [entry.value, entry.previous_value].map(
    (value) =>
      value === null || value === "" ? null : formatValue(String(value), users),
  );
  const description = `${label}: ${text ?? "none"}`;
  return previousText ? `${description} (was ${previousText})` : description;
}

/** One line per field, such as "Color: White (was Silver)". */
export function describeFields(
  entries: FieldEntry[],
  users: ReadonlyMap<string, User>,
): string[] {
  const entriesByField = new Map(entries.map((entry) => [entry.field, entry]));
  mergeCoordinates(entriesByField);
  mergeOdometerUnit(entriesByField);
  return ORDERED_FORMATS.flatMap(([field, format]) => {
    const entry = entriesByField.get(field);
    return entry ? describeEntry(entry, format, users) : [];
  });
}
