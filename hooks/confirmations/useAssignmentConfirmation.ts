import { queryOptions, useQuery, useQueryClient } from "@tanstack/react-query";

import { useAdapters } from "@/context/AdaptersContext";
import { useSession } from "@/context/SessionContext";
import { useHasUnreviewedRestore } from "@/hooks/restores/useRestoreReview";
import { useCurrentTimeMs } from "@/hooks/useCurrentTime";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useToast } from "@/hooks/useToast";
import { getRequestFailure } from "@/lib/api/requestFailure";
import type { Assignment } from "@/lib/api/types";
import { confirmAssignment } from "@/lib/towing/confirmAssignment";
import {
  getRejectionReason,
  getConfirmationState,
  REJECTION_MESSAGES,
  type ConfirmationState,
  type RejectionReason,
} from "@/lib/towing/confirmationState";

const EXPIRY_CHECK_INTERVAL_MS = 5_000;

interface AssignmentConfirmationControls {
  state: ConfirmationState;
  /** The reason in the server's latest response, if it rejected the confirmation. */
  serverRejectionReason: RejectionReason | null;
  isRequesting: boolean;
  /** Also true while the server rejects every request, until a restore is reviewed. */
  hasRequestFailed: boolean;
  /**
   * Shows a toast on rejection. Without a response it resolves to `unconfirmed`, even if an
   * earlier confirmation is valid: a hold may have voided that on the server.
   */
  requestServerConfirmation(): Promise<ConfirmationState>;
}

export function useAssignmentConfirmation(
  assignment: Assignment,
): AssignmentConfirmationControls {
  const session = useSession();
  const { generateId } = useAdapters();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const userId = useOfflineState((state) => state.user.id);
  const serverClockOffsetMs = useOfflineState(
    (state) => state.serverClockOffsetMs,
  );
  const hasUnreviewedRestore = useHasUnreviewedRestore();
  const deviceNowMs = useCurrentTimeMs(EXPIRY_CHECK_INTERVAL_MS);

  // A disabled query, not a mutation, so that all callers share one request and response.
  const options = queryOptions({
    queryKey: ["assignment_confirmation", assignment.id],
    queryFn: () => confirmAssignment(session, assignment, generateId()),
    enabled: false,
    gcTime: Infinity,
  });
  const query = useQuery(options);

  /** Reads the store, because a hold may have arrived since the last render. */
  function getCurrentState(): ConfirmationState {
    const offlineState = session.store.getState();
    return getConfirmationState(offlineState.assignments.get(assignment.id), {
      userId,
      deviceNowMs: Date.now(),
      serverClockOffsetMs: offlineState.serverClockOffsetMs,
      response: queryClient.getQueryData(options.queryKey),
    });
  }

  async function requestServerConfirmation(): Promise<ConfirmationState> {
    const { isError } = await query.refetch({ cancelRefetch: false });
    const state = getCurrentState();
    if (state.status === "rejected") {
      showToast({
        message: `Do not recover. ${REJECTION_MESSAGES[state.reason]}`,
        tone: "danger",
      });
      return state;
    }
    return isError ? { status: "unconfirmed" } : state;
  }

  return {
    state: getConfirmationState(assignment, {
      userId,
      deviceNowMs,
      serverClockOffsetMs,
      response: query.data,
    }),
    serverRejectionReason: getRejectionReason(assignment, query.data),
    isRequesting: query.isFetching,
    hasRequestFailed:
      hasUnreviewedRestore ||
      (query.isFetchedAfterMount &&
        query.errorUpdatedAt > query.dataUpdatedAt &&
        getRequestFailure(query.error).code !== "restore_unreviewed"),
    requestServerConfirmation,
  };
}
