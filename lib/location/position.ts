/** An event's location, as GPS coordinates or typed text, and the position lookup. */
import { z } from "zod";

import { MAX_ADDRESS_LENGTH } from "@/constants/limits";
import type {
  Coordinates,
  LocationResult,
  LocationService,
} from "@/lib/device/adapters";

export interface LocationValue {
  lat: number | null;
  lng: number | null;
  location_text: string;
}

export const EMPTY_LOCATION: LocationValue = {
  lat: null,
  lng: null,
  location_text: "",
};

export function getCoordinates({
  lat,
  lng,
}: Pick<LocationValue, "lat" | "lng">): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function hasLocation(location: LocationValue): boolean {
  return location.location_text !== "" || getCoordinates(location) !== null;
}

/** The rules refine the whole object, so that their errors belong to the one field. */
export const locationSchema = z
  .object({
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    location_text: z.string().trim(),
  })
  .refine(
    ({ location_text }) => location_text.length <= MAX_ADDRESS_LENGTH,
    `Use at most ${MAX_ADDRESS_LENGTH} characters`,
  );

export const requiredLocationSchema = locationSchema.refine(
  hasLocation,
  "Enter the address or nearest cross streets",
);

export const LOCATION_TIMEOUT_MS = 5_000;

interface FindPositionOptions {
  canPrompt: boolean;
  timeoutMs?: number;
  /** Receives a result that arrives after the timeout. */
  onLateResult?(result: LocationResult): void;
}

/**
 * Resolves within `timeoutMs` and never rejects, unlike `getPosition`. Without a new fix,
 * it falls back on a recent one.
 */
export function findPosition(
  locationService: Pick<LocationService, "getPosition" | "getRecentPosition">,
  {
    canPrompt,
    timeoutMs = LOCATION_TIMEOUT_MS,
    onLateResult,
  }: FindPositionOptions,
): Promise<LocationResult> {
  return new Promise((resolve) => {
    let fallbackResult: LocationResult = { status: "unavailable" };
    const fallbackLookup = locationService.getRecentPosition().then(
      (coordinates) => {
        if (coordinates) fallbackResult = { status: "found", coordinates };
      },
      (error: unknown) => console.warn("getRecentPosition failed", error),
    );
    let hasTimedOut = false;
    const timer = setTimeout(() => {
      hasTimedOut = true;
      resolve(fallbackResult);
    }, timeoutMs);

    async function deliverResult(newResult: LocationResult): Promise<void> {
      const result =
        newResult.status === "unavailable"
          ? await fallbackLookup.then(() => fallbackResult)
          : newResult;
      clearTimeout(timer);
      if (hasTimedOut) onLateResult?.(result);
      else resolve(result);
    }

    locationService
      .getPosition({ canPrompt })
      .then(deliverResult, (error: unknown) => {
        console.warn("getPosition failed", error);
        return deliverResult({ status: "unavailable" });
      });
  });
}
