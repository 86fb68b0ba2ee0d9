import type { LocationResult, LocationService } from "@/lib/device/adapters";

export const LOCATION_TIMEOUT_MS = 5_000;

interface FindPositionOptions {
  canPrompt: boolean;
  timeoutMs?: number;
  /** Receives a result that arrives after the timeout. */
  onLateResult?(result: LocationResult): void;
}

/** Resolves within `timeoutMs` and never rejects, unlike `getPosition`. */
export function findPosition(
  locationService: LocationService,
  {
    canPrompt,
    timeoutMs = LOCATION_TIMEOUT_MS,
    onLateResult,
  }: FindPositionOptions,
): Promise<LocationResult> {
  return new Promise((resolve) => {
    let hasTimedOut = false;
    const timer = setTimeout(() => {
      hasTimedOut = true;
      resolve({ status: "unavailable" });
    }, timeoutMs);

    function deliverResult(result: LocationResult): void {
      clearTimeout(timer);
      if (hasTimedOut) onLateResult?.(result);
      else resolve(result);
    }

    locationService
      .getPosition({ canPrompt })
      .then(deliverResult, (error: unknown) => {
        console.warn("getPosition failed", error);
        deliverResult({ status: "unavailable" });
      });
  });
}
