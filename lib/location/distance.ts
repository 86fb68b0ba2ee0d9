import type { Coordinates } from "@/lib/device/adapters";
import { formatNumber } from "@/lib/format/text";

const EARTH_DIAMETER_MILES = 7917.5;
const MIN_FRACTIONAL_MILES = 0.1;
const MAX_FRACTIONAL_MILES = 9.95;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The great-circle distance, by the haversine formula. */
export function getDistanceMiles(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return EARTH_DIAMETER_MILES * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Rounds to the precision of `formatMiles`. */
export function roundMiles(miles: number): number {
  return Number(miles.toFixed(miles < MAX_FRACTIONAL_MILES ? 1 : 0));
}

/** "1.4 mi", "23 mi", or "about 23 mi" when approximate. */
export function formatMiles(miles: number, isApproximate = false): string {
  const amount =
    miles < MAX_FRACTIONAL_MILES
      ? Math.max(miles, MIN_FRACTIONAL_MILES).toFixed(1)
      : formatNumber(Math.round(miles));
  return `${isApproximate ? "about " : ""}${amount} mi`;
}
