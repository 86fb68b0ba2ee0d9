import { useMemo } from "react";

import { useCurrentUser, useOfflineState } from "@/hooks/useOfflineState";
import type { Assignment } from "@/lib/api/types";
import { hasRelinquished, type TowRequest } from "@/lib/rules/towRequests";
import {
  describeOwnRequest,
  isRequestStep,
  listOwnTowRequests,
  type OpenTowRequest,
  type RequestText,
} from "@/lib/towing/towRequests";

export function useOwnTowRequests(): OpenTowRequest[] {
  const user = useCurrentUser();
  const assignments = useOfflineState((state) => state.assignments);
  return useMemo(
    () => listOwnTowRequests({ user, assignments }),
    [user, assignments],
  );
}

/** Whether the server lacks this phone's last step, which may be the choice of driver. */
export function useIsRequestUnsent(request: TowRequest): boolean {
  return useOfflineState(({ queuedOperations }) =>
    queuedOperations.some(
      ({ state, operation }) =>
        state === "pending" && isRequestStep(operation, request),
    ),
  );
}

/** For the request's spotter or driver. It says so while the office lacks their last step. */
export function useOwnRequestText(
  request: TowRequest,
): RequestText & { tone: "info" | "warning" } {
  const user = useCurrentUser();
  const users = useOfflineState((state) => state.users);
  const isUnsent = useIsRequestUnsent(request);
  const text = describeOwnRequest(request, { user, users });
  if (!isUnsent) return { ...text, tone: "info" };
  return {
    tone: "warning",
    title: request.driver_id ? text.title : "Truck request not sent yet",
    message: "The office doesn’t know yet. Your phone keeps trying.",
  };
}

/** Whether the user gave up the assignment themselves, and has no alert about it. */
export function useIsRelinquished(assignment: Assignment | undefined): boolean {
  return useOfflineState(
    ({ user, holdAlerts }) =>
      assignment !== undefined &&
      hasRelinquished(assignment, user.id) &&
      ![...holdAlerts.values()].some(
        (alert) =>
          alert.assignment_id === assignment.id && !alert.superseded_at,
      ),
  );
}
