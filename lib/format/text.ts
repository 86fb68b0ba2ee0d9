import type { Coordinates } from "@/lib/device/adapters";

const COORDINATE_DECIMAL_COUNT = 5;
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

/** "33.39871, -111.78402" */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(COORDINATE_DECIMAL_COUNT)}, ${lng.toFixed(COORDINATE_DECIMAL_COUNT)}`;
}

export function quoteText(text: string): string {
  return `“${text}”`;
}
