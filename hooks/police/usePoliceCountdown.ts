import { millisecondsInMinute } from "date-fns/constants";

import { useCurrentTimeMs } from "@/hooks/useCurrentTime";
import { useOfflineState } from "@/hooks/useOfflineState";
import type { Assignment } from "@/lib/api/types";
import {
  getPoliceCallPeriodMs,
  getPoliceDeadlineMs,
  getUnreportedRepossession,
} from "@/lib/assignments/towState";

const REFRESH_INTERVAL_MS = 5_000;
const URGENT_REMAINING_MS = 20 * millisecondsInMinute;

interface PoliceCountdown {
  deadlineMs: number;
  /** Negative once the deadline has passed. */
  remainingMs: number;
  /** From 1 at the repossession to 0 at the deadline. */
  remainingFraction: number;
  tone: "warning" | "danger";
}

/** Null when no notification is due. */
export function usePoliceCountdown(
  assignment: Assignment,
): PoliceCountdown | null {
  const userId = useOfflineState((state) => state.user.id);
  const company = useOfflineState((state) => state.company);
  const serverClockOffsetMs = useOfflineState(
    (state) => state.serverClockOffsetMs,
  );
  const deviceNowMs = useCurrentTimeMs(REFRESH_INTERVAL_MS);
  const repossession = getUnreportedRepossession(assignment);
  const serverDeadlineMs = getPoliceDeadlineMs(assignment, company);
  if (!company || !repossession || serverDeadlineMs === null) return null;

  // For the event's author, the countdown uses the device clock that stamped it.
  const isOwnEvent = repossession.created_by === userId;
  const durationMs = getPoliceCallPeriodMs(assignment, repossession, company);
  const deadlineMs = isOwnEvent
    ? Date.parse(repossession.at) + durationMs
    : serverDeadlineMs;
  const nowMs = isOwnEvent ? deviceNowMs : deviceNowMs + serverClockOffsetMs;
  const remainingMs = Math.min(deadlineMs - nowMs, durationMs);
  return {
    deadlineMs,
    remainingMs,
    remainingFraction: Math.max(remainingMs, 0) / durationMs,
    tone: remainingMs <= URGENT_REMAINING_MS ? "danger" : "warning",
  };
}
