/** The server's check of custody and authorization, just before a handover. */
import { isJsonObject } from "@/lib/api/jsonShape";
import type { ReleaseAuthorization, Schemas } from "@/lib/api/types";
import { RELEASE_STATE_TEXTS } from "@/lib/releases/labels";
import { getReleaseState, type ReleaseState } from "@/lib/rules/releaseState";
import type { UserSession } from "@/lib/session/types";
import { listPendingOperations } from "@/lib/store/operationRules";
import { CONFIRMATION_TIMEOUT_MS } from "@/lib/towing/confirmAssignment";

type ReleaseCheck = Omit<Schemas["ReleaseCheckResponse"], "assignment">;

/** Reads the store, because a hold may have arrived since the last render. */
export function getStoredReleaseState(
  { store }: UserSession,
  { id, assignment_id }: ReleaseAuthorization,
): ReleaseState {
  const { assignments, serverClockOffsetMs } = store.getState();
  const assignment = assignments.get(assignment_id);
  return assignment
    ? getReleaseState(assignment, id, Date.now() + serverClockOffsetMs)
    : "not_stored";
}

function hasPendingOperations(
  { store }: UserSession,
  assignmentId: string,
): boolean {
  const { queuedOperations } = store.getState();
  return listPendingOperations(queuedOperations, assignmentId).length > 0;
}

function syncWithTimeout(session: UserSession): Promise<void> {
  return Promise.race([
    session.syncNow(),
    new Promise<void>((resolve) =>
      setTimeout(resolve, CONFIRMATION_TIMEOUT_MS),
    ),
  ]);
}

async function postReleaseCheck(
  { api }: UserSession,
  { id, assignment_id }: ReleaseAuthorization,
): Promise<Schemas["ReleaseCheckResponse"] | null> {
  const url = `/assignments/${assignment_id}/release-checks`;
  try {
    const { data } = await api.post<Schemas["ReleaseCheckResponse"]>(
      url,
      { authorization_id: id },
      { timeout: CONFIRMATION_TIMEOUT_MS },
    );
    // A captive portal also responds with status 200.
    return isJsonObject(data) && isJsonObject(data.assignment) ? data : null;
  } catch (error) {
    // The error object holds the request's bearer token.
    console.warn(`POST ${url} failed: ${String(error)}`);
    return null;
  }
}

/** Resolves to null without an answer, as during an unreviewed restore. */
export async function checkRelease(
  session: UserSession,
  authorization: ReleaseAuthorization,
): Promise<ReleaseCheck | null> {
  const assignmentId = authorization.assignment_id;
  if (hasPendingOperations(session, assignmentId))
    await syncWithTimeout(session);
  const hasUnsentWork = hasPendingOperations(session, assignmentId);
  const response = await postReleaseCheck(session, authorization);
  if (!response) return null;
  const { state, checked_at, assignment } = response;
  await session.storeNewerAssignment(assignment);
  // The server cannot judge a check-in or authorization that is still queued.
  if (hasUnsentWork && (state === "missing" || state === "not_stored"))
    return null;
  return { state: state in RELEASE_STATE_TEXTS ? state : "held", checked_at };
}
