/** The police notification form, and the read-out items in a dispatcher's order. */
import { startOfMinute } from "date-fns/startOfMinute";
import { z } from "zod";

import { MAX_NAME_LENGTH } from "@/constants/limits";
import {
  findNearestAddress,
  getAddressDistanceMiles,
  isFarFromAddress,
  isPoBox,
} from "@/lib/addresses/addresses";
import { findTowAddress, findTowLocality } from "@/lib/addresses/towLocality";
import type {
  Assignment,
  Client,
  Company,
  OperationInput,
} from "@/lib/api/types";
import { getLegalOwner } from "@/lib/assignments/clients";
import { parsePhoneNumber } from "@/lib/assignments/contacts";
import { describeAsset, getVinSuffix } from "@/lib/assignments/labels";
import {
  getRepossessionTime,
  type Repossession,
} from "@/lib/assignments/towState";
import { formatTimePhrase } from "@/lib/format/dates";
import {
  formatCoordinates,
  formatPhoneNumber,
  joinDetails,
} from "@/lib/format/text";
import {
  createRequiredTextSchema,
  createTextSchema,
  pastTimestampSchema,
} from "@/lib/forms/fieldSchemas";
import { listRecentValues } from "@/lib/forms/options";
import { formatMiles } from "@/lib/location/distance";
import { getCoordinates, type LocationValue } from "@/lib/location/position";
import { describeNearestTown } from "@/lib/map/towns";
import { listUnreleasedRecords } from "@/lib/rules/custody";
import type { OfflineState } from "@/lib/store/types";

const policeNotificationSchema = z.object({
  id: z.string(),
  agency: createRequiredTextSchema(
    MAX_NAME_LENGTH,
    "Enter the agency you called",
  ),
  /** Absent from a draft of version 1.0.0. */
  agency_phone: z
    .string()
    .trim()
    .default("")
    .refine(
      (text) => text === "" || parsePhoneNumber(text) !== null,
      "Enter the number with its area code",
    )
    .transform(parsePhoneNumber),
  officer: createTextSchema(MAX_NAME_LENGTH),
  reference: createTextSchema(MAX_NAME_LENGTH),
  /** Null is the time of saving, since the form may be opened long before the call. */
  notified_at: pastTimestampSchema
    .nullable()
    .transform((timestamp) => timestamp ?? new Date().toISOString()),
});
type PoliceNotificationValues = z.infer<typeof policeNotificationSchema>;

/** The earliest time at which the vehicle may have been taken, by this phone's clock. */
export function getEarliestRepossessionMs(
  assignment: Assignment,
  {
    user,
    serverClockOffsetMs,
  }: Pick<OfflineState, "user" | "serverClockOffsetMs">,
): number {
  const timesMs = listUnreleasedRecords(assignment).map((record) => {
    const authorTimeMs = Date.parse(getRepossessionTime(record));
    if (record.created_by === user.id) return authorTimeMs;
    const authorOffsetMs = "event_type" in record ? record.clock_offset_ms : 0;
    const serverTimeMs = Math.min(
      authorTimeMs + (authorOffsetMs ?? 0),
      Date.parse(record.received_at),
    );
    return serverTimeMs - serverClockOffsetMs;
  });
  return Math.min(Date.now(), ...timesMs);
}

/** Rejects a call before `repossessedAtMs`, to the minute, which is the picker's precision. */
export function createPoliceNotificationSchema(
  repossessedAtMs: number,
): typeof policeNotificationSchema {
  return policeNotificationSchema.refine(
    ({ notified_at }) =>
      Date.parse(notified_at) >= startOfMinute(repossessedAtMs).getTime(),
    {
      path: ["notified_at"],
      error: `Choose a time after the vehicle was taken ${formatTimePhrase(repossessedAtMs)}`,
    },
  );
}

export function buildPoliceNotification(
  assignmentId: string,
  towId: string | null,
  { id, ...fields }: PoliceNotificationValues,
): OperationInput {
  return {
    table: "police_notifications",
    op: "create",
    record_id: id,
    payload: { assignment_id: assignmentId, tow_id: towId, ...fields },
  };
}

export function listRecentAgencies(
  assignments: Iterable<Assignment>,
): string[] {
  return listRecentValues(
    [...assignments].flatMap(
      ({ police_notifications }) => police_notifications,
    ),
    "agency",
  );
}

export function getPoliceDraftKey(assignmentId: string): string {
  return `police_notification:${assignmentId}`;
}

export interface ReadOutItem {
  label: string;
  value: string;
  detail?: string;
  isIdentifier?: boolean;
}

/** "Fri, Jan 8, 2027, 11:42 PM MST" */
function formatZonedDateTime(timestamp: string, timeZone: string): string {
  return new Date(timestamp).toLocaleString("en-US", {
    timeZone,
    weekday: "short",
    year: "numeric",
    month: "short",
    day: "numeric",
    hour: "numeric",
    minute: "2-digit",
    timeZoneName: "short",
  });
}

/** Beyond this distance, an address no longer tells the police where the vehicle was. */
const MAX_LANDMARK_MILES = 5;

/** Leads with an address, and says so when the vehicle was taken away from it. */
function describeRepossessionLocation(
  location: LocationValue,
  assignment: Assignment,
): Omit<ReadOutItem, "label"> {
  const position = getCoordinates(location);
  const gpsText = position && `GPS ${formatCoordinates(position)}`;
  if (location.location_text)
    return { value: location.location_text, detail: joinDetails(gpsText) };
  const address = position
    ? findNearestAddress(
        assignment.assignment_addresses.filter((row) => !isPoBox(row)),
        position,
      )
    : findTowAddress(assignment, "");
  if (!position || !address?.coordinate_precision) {
    return {
      value: address?.address_text ?? assignment.address,
      detail:
        `The address on the order. Say so if you took it elsewhere.\n${gpsText ?? ""}`.trim(),
    };
  }
  if (!isFarFromAddress(address, position))
    return {
      value: `Near ${address.address_text}`,
      detail: `Say so if you took it elsewhere.\n${gpsText}`,
    };
  const miles = getAddressDistanceMiles(address, position);
  const townText = miles > MAX_LANDMARK_MILES && describeNearestTown(position);
  return {
    value:
      townText || `About ${formatMiles(miles)} from ${address.address_text}`,
    detail: `Give the nearest cross streets.\n${gpsText}`,
  };
}

function getIdentifierItem({ vin, serial_number }: Assignment): ReadOutItem {
  if (vin)
    return {
      label: "Last six of the VIN",
      value: getVinSuffix(vin),
      detail: vin,
      isIdentifier: true,
    };
  if (serial_number)
    return { label: "Serial number", value: serial_number, isIdentifier: true };
  return { label: "Last six of the VIN", value: "No VIN on the order" };
}

/** The recovery's time and location override the tow event's, since the agent reviewed them. */
export function listReadOutItems(
  assignment: Assignment,
  repossession: Repossession,
  company: Company,
  clients: ReadonlyMap<string, Client>,
): ReadOutItem[] {
  const { recovery, colour, plate, lienholder_name, client_name } = assignment;
  const owner = getLegalOwner(clients, assignment);
  return [
    {
      label: "Location",
      ...describeRepossessionLocation(recovery ?? repossession, assignment),
    },
    {
      label: "Date and time",
      value: formatZonedDateTime(
        recovery?.recovered_at ?? repossession.at,
        (findTowLocality(assignment, repossession) ?? company).time_zone,
      ),
    },
    {
      label: "Year, make and model",
      value: describeAsset(assignment),
      detail: joinDetails(colour, plate && `Plate ${plate}`),
    },
    getIdentifierItem(assignment),
    { label: "Debtor", value: assignment.debtor_name },
    {
      label: "Legal owner",
      value: owner.name,
      detail: joinDetails(
        owner.address,
        owner.phone && formatPhoneNumber(owner.phone),
        lienholder_name && `Ordered by ${client_name}`,
      ),
    },
    {
      label: "Company name and phone",
      value: company.office_phone
        ? `${company.name}\n${formatPhoneNumber(company.office_phone)}`
        : company.name,
    },
  ];
}
