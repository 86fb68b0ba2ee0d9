/** What a police dispatcher asks for, in the order in which they ask. */
import type { Assignment, Company } from "@/lib/api/types";
import { describeAsset, getVinSuffix } from "@/lib/assignments/labels";
import { formatPhoneNumber } from "@/lib/format/phoneNumbers";
import { joinDetails } from "@/lib/format/text";
import { describeLocation } from "@/lib/location/locationValue";
import type { Repossession } from "@/lib/police/deadline";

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

/** An asset is often taken away from its address, so the two are never confused. */
function getLocationItem(
  recordedLocation: string,
  address: string,
): ReadOutItem {
  if (!recordedLocation) {
    return {
      label: "Location",
      value: address,
      detail: "The address on the order. Correct it if you took it elsewhere.",
    };
  }
  return {
    label: "Location",
    value: recordedLocation,
    detail:
      recordedLocation === address
        ? undefined
        : `Address on the order: ${address}`,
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

/** The recovery's time and location win over the hook's: the agent has reviewed them. */
export function listReadOutItems(
  assignment: Assignment,
  repossession: Repossession,
  company: Company,
): ReadOutItem[] {
  const { recovery, colour, plate } = assignment;
  return [
    getLocationItem(
      describeLocation(recovery ?? repossession),
      assignment.address,
    ),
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
