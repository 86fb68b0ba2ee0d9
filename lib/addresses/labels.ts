/** Display text for addresses, their attempts and destinations. */
import truncate from "lodash/truncate";

import { getUserName } from "@/lib/accounts/users";
import {
  isPoBox,
  isRoutable,
  type AddressLocation,
} from "@/lib/addresses/addresses";
import { getDestination, type Destination } from "@/lib/addresses/destination";
import { SAME_SITE_MILES } from "@/lib/addresses/locationLabels";
import type {
  AddressType,
  Assignment,
  AssignmentAddress,
  Attempt,
  BadAddressReason,
  User,
} from "@/lib/api/types";
import { splitAddress } from "@/lib/assignments/labels";
import { getEventTimeMs } from "@/lib/assignments/timestamps";
import type { Coordinates } from "@/lib/device/adapters";
import { formatTimeAgo, formatTimePhrase } from "@/lib/format/dates";
import { toDisplayDate } from "@/lib/format/displayTimeZone";
import { formatCount, joinDetails } from "@/lib/format/text";
import { formatMiles, getDistanceMiles } from "@/lib/location/distance";
import { getCoordinates } from "@/lib/location/position";
import { isRecoverable } from "@/lib/rules/statusRules";

const DAY_START_HOUR = 6;
const NIGHT_START_HOUR = 18;
const MAX_HEADING_LENGTH = 48;

export const ADDRESS_TYPE_LABELS: Record<AddressType, string> = {
  home: "Home",
  work: "Work",
  relative: "Relative",
  other: "Other",
};

export const ADDRESS_TYPE_ICONS = {
  home: "home",
  work: "briefcase",
  relative: "people",
  other: "location",
} as const satisfies Record<AddressType, string>;

export const VERIFICATION_STATUS_LABELS: Record<
  AssignmentAddress["verification_status"],
  string
> = { unverified: "Unverified", verified: "Verified", bad: "Bad address" };

export const BAD_REASON_LABELS: Record<BadAddressReason, string> = {
  vacant: "Vacant",
  moved: "Moved away",
  debtor_unknown: "Debtor not known there",
  no_such_address: "No such address",
  other: "Other reason",
};

export const PRECISION_LABELS: Record<AddressLocation["precision"], string> = {
  pin: "Pin set on site",
  given: "Coordinates on the order",
  zip_code: "Center of its ZIP code",
  city: "Center of its city",
};

export const UNLOCATED_LABEL = "Not on the map";
export const NO_DESTINATION_TEXT = "No address to drive to";

/** A sheet's heading does not scroll. */
export function truncateHeading(text: string): string {
  return truncate(text, {
    length: MAX_HEADING_LENGTH,
    omission: "…",
    separator: " ",
  });
}

export function isNightAttempt(attempt: Attempt): boolean {
  const hour = toDisplayDate(getEventTimeMs(attempt)).getHours();
  return hour < DAY_START_HOUR || hour >= NIGHT_START_HOUR;
}

/** "2 tries, both by day" or "4 tries, 1 by day, 3 at night" */
function describeAttemptCounts(attempts: Attempt[]): string {
  if (attempts.length === 0) return "not tried yet";
  const total = formatCount(attempts.length, "try", "tries");
  const nightCount = attempts.filter(isNightAttempt).length;
  const dayCount = attempts.length - nightCount;
  if (dayCount > 0 && nightCount > 0)
    return `${total}, ${dayCount} by day, ${nightCount} at night`;
  const period = dayCount > 0 ? "by day" : "at night";
  if (attempts.length === 1) return `${total}, ${period}`;
  return `${total}, ${attempts.length === 2 ? "both" : "all"} ${period}`;
}

function getLatestTimeMs(attempts: Attempt[]): number {
  return Math.max(...attempts.map(getEventTimeMs));
}

/** "Once, at 2:10 PM" or "2 tries, last on Jan 6 at 11:40 PM" */
export function describeAttempts(attempts: Attempt[]): string {
  if (attempts.length === 0) return "Not tried";
  const timePhrase = formatTimePhrase(getLatestTimeMs(attempts));
  return attempts.length === 1
    ? `Once, ${timePhrase}`
    : `${attempts.length} tries, last ${timePhrase}`;
}

/** "Work · 2 tries, both by day" or "Bad address · vacant" */
export function describeAddress(
  address: AssignmentAddress,
  attempts: Attempt[],
): string {
  const { address_type, verification_status, bad_reason } = address;
  if (verification_status === "bad")
    return joinDetails(
      VERIFICATION_STATUS_LABELS.bad,
      bad_reason && BAD_REASON_LABELS[bad_reason].toLowerCase(),
    );
  return joinDetails(
    ADDRESS_TYPE_LABELS[address_type],
    verification_status === "verified" && "verified",
    isPoBox(address) ? "PO box, mail only" : describeAttemptCounts(attempts),
    isRoutable(address) && !address.coordinate_precision && "not on the map",
  );
}

function describeLastAttempt(attempts: Attempt[], nowMs: number): string {
  if (attempts.length === 0) return "not tried yet";
  if (!attempts.some(isNightAttempt)) return "never tried at night";
  return `tried ${formatTimeAgo(getLatestTimeMs(attempts), nowMs)}`;
}

/** "Seen 14 min ago", "Work · never tried at night" or "Home · tried 2 days ago" */
export function describeDestination(
  { sighting, address, attempts }: Destination,
  nowMs: number,
): string {
  if (sighting) return `Seen ${formatTimeAgo(getEventTimeMs(sighting), nowMs)}`;
  return joinDetails(
    address && ADDRESS_TYPE_LABELS[address.address_type],
    describeLastAttempt(attempts, nowMs),
  );
}

/** What a list card says below its one address: "Not on the map · 2 more addresses". */
export function describeOtherAddresses(assignment: Assignment): string {
  if (!isRecoverable(assignment)) return "";
  const destination = getDestination(assignment);
  if (!destination) return NO_DESTINATION_TEXT;
  const otherCount = assignment.assignment_addresses.length - 1;
  return joinDetails(
    !destination.location && UNLOCATED_LABEL,
    otherCount > 0 && formatCount(otherCount, "more address", "more addresses"),
  );
}

export function describeDistance(
  location: AddressLocation | null,
  origin: Coordinates | null,
): string | null {
  return (
    location &&
    origin &&
    formatMiles(getDistanceMiles(origin, location), location.isApproximate)
  );
}

/** "By Jon Lindqvist, 0.2 mi from 2210 S Kiln Rd". A centroid gives no such distance. */
export function describeSighting(
  sighting: Attempt,
  address: AssignmentAddress | null,
  users: ReadonlyMap<string, User>,
): string {
  const author = `By ${getUserName(users, sighting.agent_id)}`;
  if (!address) return author;
  const [from, to] = [sighting, address].map(getCoordinates);
  const miles = from && to ? getDistanceMiles(from, to) : 0;
  const relation =
    miles > SAME_SITE_MILES ? `${formatMiles(miles)} from` : "near";
  return `${author}, ${relation} ${splitAddress(address.address_text).street}`;
}

export function getDestinationIcon({
  sighting,
  address,
}: Destination): "locate" | (typeof ADDRESS_TYPE_ICONS)[AddressType] {
  return sighting || !address
    ? "locate"
    : ADDRESS_TYPE_ICONS[address.address_type];
}
