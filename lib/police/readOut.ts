/** What a police dispatcher asks for, in the order in which they ask. */
import type { Assignment, Company } from "@/lib/api/types";
import { describeAsset, getVinSuffix } from "@/lib/assignments/labels";
import { formatPhoneNumber } from "@/lib/format/phoneNumbers";
import { joinDetails } from "@/lib/format/text";
import {
  describeLocation,
  getCoordinates,
  type LocationValue,
} from "@/lib/location/locationValue";
import type { Repossession } from "@/lib/police/deadline";
import { getDistanceMiles } from "@/lib/routing/distance";

const MAX_ADDRESS_DISTANCE_MILES = 0.05;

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

/** An asset is often taken away from its address, so that is given only when it applies. */
function describeRepossessionLocation(
  location: LocationValue,
  assignment: Assignment,
): Omit<ReadOutItem, "label"> {
  const { address } = assignment;
  const recordedText = describeLocation(location);
  if (recordedText === address) return { value: address };
  if (!recordedText) {
    return {
      value: address,
      detail: "The address on the order. Correct it if you took it elsewhere.",
    };
  }
  const [position, addressPosition] = [location, assignment].map(
    getCoordinates,
  );
  const isNearAddress =
    position &&
    addressPosition &&
    getDistanceMiles(position, addressPosition) <= MAX_ADDRESS_DISTANCE_MILES;
  return isNearAddress && !location.location_text
    ? { value: `Near ${address}`, detail: `GPS ${recordedText}` }
    : { value: recordedText, detail: `Address on the order: ${address}` };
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
): ReadOutItem[] {
  const { recovery, colour, plate } = assignment;
  return [
    {
      label: "Location",
      ...describeRepossessionLocation(recovery ?? repossession, assignment),
    },
    {
      label: "Date and time",
      value: formatZonedDateTime(
        recovery?.recovered_at ?? repossession.at,
        company.time_zone,
      ),
    },
    {
      label: "Year, make and model",
      value: describeAsset(assignment),
      detail: joinDetails(colour, plate && `Plate ${plate}`),
    },
    getIdentifierItem(assignment),
    { label: "Debtor", value: assignment.debtor_name },
    { label: "Client", value: assignment.client_name },
    {
      label: "Company name and phone",
      value: company.office_phone
        ? `${company.name}\n${formatPhoneNumber(company.office_phone)}`
        : company.name,
    },
  ];
}
