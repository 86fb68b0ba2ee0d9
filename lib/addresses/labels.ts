/** Display text for addresses, their attempts and destinations. */
import {
  getAttemptTimeMs,
  isPoBox,
  isRoutable,
} from "@/lib/addresses/addresses";
import type { Destination } from "@/lib/addresses/destination";
import type {
  AddressType,
  AssignmentAddress,
  Attempt,
  BadAddressReason,
} from "@/lib/api/types";
import { formatTimeAgo } from "@/lib/format/dates";
import { toDisplayDate } from "@/lib/format/displayTimeZone";
import { formatCount, joinDetails } from "@/lib/format/text";

const DAY_START_HOUR = 6;
const NIGHT_START_HOUR = 18;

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

export const NO_DESTINATION_TEXT = "No address to drive to";

export function isNightAttempt(attempt: Attempt): boolean {
  const hour = toDisplayDate(getAttemptTimeMs(attempt)).getHours();
  return hour < DAY_START_HOUR || hour >= NIGHT_START_HOUR;
}

/** "2 tries, both by day" or "4 tries, 1 by day, 3 at night" */
export function describeAttemptCounts(attempts: Attempt[]): string {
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
  const latestTimeMs = Math.max(...attempts.map(getAttemptTimeMs));
  return `tried ${formatTimeAgo(latestTimeMs, nowMs)}`;
}

/** "Seen 14 min ago", "Work · never tried at night" or "Home · tried 2 days ago" */
export function describeDestination(
  { sighting, address, attempts }: Destination,
  nowMs: number,
): string {
  if (sighting)
    return `Seen ${formatTimeAgo(getAttemptTimeMs(sighting), nowMs)}`;
  return joinDetails(
    address && ADDRESS_TYPE_LABELS[address.address_type],
    describeLastAttempt(attempts, nowMs),
  );
}

export function getDestinationIcon({
  sighting,
  address,
}: Destination): "locate" | (typeof ADDRESS_TYPE_ICONS)[AddressType] {
  return sighting || !address
    ? "locate"
    : ADDRESS_TYPE_ICONS[address.address_type];
}
