/** Finds the US state and the time zone of a position, without a network. */
import { decode } from "@googlemaps/polyline-codec";
import memoize from "lodash/memoize";

import STATES from "@/assets/states.json";
import type { Coordinates } from "@/lib/device/adapters";

const POLYLINE_PRECISION = 4;

export interface Locality {
  state_code: string;
  time_zone: string;
}

export const STATE_OPTIONS = STATES.map(({ code, name }) => ({
  value: code,
  label: name,
}));

export function getStateName(stateCode: string): string {
  return STATES.find(({ code }) => code === stateCode)?.name ?? stateCode;
}

const decodeRing = memoize((ring: string) => decode(ring, POLYLINE_PRECISION));

/** The even-odd rule, under which a ring inside another is a hole. */
function containsPosition(rings: string[], { lat, lng }: Coordinates): boolean {
  let isInside = false;
  for (const points of rings.map((ring) => decodeRing(ring))) {
    points.forEach(([endLat, endLng], index) => {
      const [startLat, startLng] = points[index - 1] ?? [endLat, endLng];
      if (startLat > lat === endLat > lat) return;
      const fraction = (lat - startLat) / (endLat - startLat);
      if (lng < startLng + fraction * (endLng - startLng)) isInside = !isInside;
    });
  }
  return isInside;
}

/** Null outside the United States. */
export function findLocality(position: Coordinates): Locality | null {
  const { lat, lng } = position;
  const state = STATES.find(
    ({ bounds: { west, south, east, north }, rings }) =>
      lng >= west &&
      lng <= east &&
      lat >= south &&
      lat <= north &&
      containsPosition(rings, position),
  );
  if (!state) return null;
  const zone = state.otherZones.find(({ rings }) =>
    containsPosition(rings, position),
  );
  return { state_code: state.code, time_zone: (zone ?? state).timeZone };
}

/** Has `preferredTimeZone` if the state uses it, and otherwise the state's main zone. */
export function findStateLocality(
  stateCode: string,
  preferredTimeZone: string | undefined,
): Locality | null {
  const state = STATES.find(({ code }) => code === stateCode);
  if (!state) return null;
  const zone = state.otherZones.find(
    ({ timeZone }) => timeZone === preferredTimeZone,
  );
  return { state_code: stateCode, time_zone: (zone ?? state).timeZone };
}
