import { randomUUID } from "node:crypto";

import type { Zone } from "@/lib/api/types";

export const MESA = { lat: 33.4, lng: -111.8 };
export const GLENDALE = { lat: 33.53, lng: -112.18 };
export const EL_PASO = { lat: 31.76, lng: -106.48 };

export function createZoneFixture(overrides: Partial<Zone> = {}): Zone {
  return {
    id: randomUUID(),
    name: "East Valley",
    ...MESA,
    radius_miles: 8,
    agent_id: null,
    ...overrides,
  };
}
