import { describeFailure } from "@/lib/api/failureMessages";
import { getRequestFailure } from "@/lib/api/requestFailure";
import { formatTimeAgo } from "@/lib/format/dates";
import type { TeamMember } from "@/lib/team/teamRequests";

/** "Synced 42 min ago". The time comes from a session, so sign-out clears it. */
export function describeLastSync(
  { last_sync_at }: Pick<TeamMember, "last_sync_at">,
  serverNowMs: number,
): string {
  return last_sync_at
    ? `Synced ${formatTimeAgo(last_sync_at, serverNowMs)}`
    : "Not signed in";
}

export function describeInvitationError(error: unknown): string {
  const failure = getRequestFailure(error);
  return failure.code === "not_found"
    ? "This invitation was already accepted or revoked."
    : describeFailure(failure);
}
