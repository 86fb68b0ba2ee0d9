import type { Coordinates } from "@/lib/device/adapters";

const COORDINATE_DECIMAL_COUNT = 5;
const MAX_LISTED_NAME_COUNT = 2;
const numberFormat = new Intl.NumberFormat("en-US");

/** "84,210" */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "1 photo" or "3 photos" */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "27-01142 · Delgado", without the empty parts. */
export function joinDetails(
  ...details: (string | false | null | undefined)[]
): string {
  return details.filter(Boolean).join(" · ");
}

/** "27-01101, 27-01102 and 3 more" */
export function summarizeNames(names: string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(", ");
  const unlistedCount = names.length - MAX_LISTED_NAME_COUNT;
  return unlistedCount > 0
    ? `${listedNames} and ${formatNumber(unlistedCount)} more`
    : listedNames;
}

/** "33.39871, -111.78402" */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(COORDINATE_DECIMAL_COUNT)}, ${lng.toFixed(COORDINATE_DECIMAL_COUNT)}`;
}

export function quoteText(text: string): string {
  return `“${text}”`;
}

const NORTH_AMERICAN_NUMBER_PATTERN = /^\+1(\d{3})(\d{3})(\d{4})$/;

/** "(480) 555-0100" for a North American number in E.164; any other stays as it is. */
export function formatPhoneNumber(phoneNumber: string): string {
  return phoneNumber.replace(NORTH_AMERICAN_NUMBER_PATTERN, "($1) $2-$3");
}
