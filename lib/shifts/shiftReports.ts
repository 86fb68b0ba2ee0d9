/** `PUT /shift`, which starts, continues and ends a shift on the server. */
import type { AxiosInstance } from "axios";
import clamp from "lodash/clamp";

import {
  getRequestFailure,
  isTransientFailure,
} from "@/lib/api/requestFailure";
import type { Schemas } from "@/lib/api/types";
import type { TimedPosition } from "@/lib/device/backgroundAdapters";
import type { StoredShift } from "@/lib/shifts/types";

const MAX_DURATION_MS = 365 * 24 * 60 * 60 * 1000;

interface PhoneStatus {
  remainingMs?: number;
  canAlert?: boolean;
  position?: TimedPosition | null;
}

/** A change of the phone's clock can put a duration outside the server's range. */
function clampDuration(durationMs: number): number {
  return clamp(Math.round(durationMs), 0, MAX_DURATION_MS);
}

export async function sendShiftReport(
  api: AxiosInstance,
  shift: StoredShift,
  { remainingMs = 0, canAlert = false, position = null }: PhoneStatus = {},
): Promise<"active" | "ended" | "failed"> {
  const report: Schemas["ShiftReport"] = {
    id: shift.id,
    age_ms: clampDuration(Date.now() - shift.started_at_ms),
    remaining_ms: clampDuration(remainingMs),
    has_ended: shift.status !== "active",
    can_alert: canAlert,
    position: position && {
      lat: position.lat,
      lng: position.lng,
      age_ms: clampDuration(Date.now() - position.locatedAtMs),
    },
  };
  try {
    const { data } = await api.put<Schemas["ShiftReportResponse"]>(
      "/shift",
      report,
    );
    // A Wi-Fi login page also answers 200, and must not end the shift.
    if (typeof data.is_active !== "boolean") return "failed";
    return data.is_active ? "active" : "ended";
  } catch (error) {
    const failure = getRequestFailure(error);
    if (!isTransientFailure(failure))
      console.warn(`PUT /shift failed: ${failure.message}`);
    return "failed";
  }
}
