/** Whether a stored vehicle may be handed over, by the server's rules. */
import { formatISO } from "date-fns/formatISO";

import type {
  Assignment,
  ReleaseAuthorization,
  Schemas,
} from "@/lib/api/types";
import { toDisplayDate } from "@/lib/format/displayTimeZone";
import { findLotPlacement, findLotTowId } from "@/lib/rules/lotState";

export type ReleaseState = Schemas["ReleaseCheckResponse"]["state"];

/** Each hold, restriction, revocation and undone check-in, including those that have ended. */
export function countHolds(assignment: Assignment): number {
  return [
    ...assignment.status_events.filter(
      ({ to_status }) => to_status === "OnHold",
    ),
    ...assignment.assignment_restrictions,
    ...assignment.timeline_notes.filter(
      ({ kind }) => kind === "hold_after_close",
    ),
    ...assignment.release_authorizations.filter(({ revoked_at }) => revoked_at),
    ...assignment.custody_events.filter(
      ({ event_type }) => event_type === "reversal",
    ),
  ].length;
}

/** "2027-01-18", in the company's time zone. */
export function getCompanyDate(serverNowMs: number): string {
  return formatISO(toDisplayDate(serverNowMs), { representation: "date" });
}

/** The latest of the current tow. One that predates a hold replaces none that follows it. */
export function findCurrentAuthorization(
  assignment: Assignment,
): ReleaseAuthorization | undefined {
  if (assignment.release_authorizations.length === 0) return undefined;
  const towId = findLotTowId(assignment);
  const holdCount = countHolds(assignment);
  const authorizations = assignment.release_authorizations.filter(
    ({ tow_id }) => tow_id === towId,
  );
  return (
    authorizations.findLast((row) => row.known_hold_count >= holdCount) ??
    authorizations.at(-1)
  );
}

/** The state of `authorization` itself, wherever the vehicle is. */
export function getAuthorizationState(
  assignment: Assignment,
  authorization: ReleaseAuthorization,
  serverNowMs: number,
): ReleaseState {
  if (authorization.revoked_at) return "revoked";
  if (authorization.known_hold_count < countHolds(assignment)) return "held";
  if (authorization.id !== findCurrentAuthorization(assignment)?.id)
    return "replaced";
  if (authorization.expires_on < getCompanyDate(serverNowMs)) return "expired";
  return authorization.is_from_other_epoch ? "other_epoch" : "valid";
}

export function getReleaseState(
  assignment: Assignment,
  authorizationId: string | undefined,
  serverNowMs: number,
): ReleaseState {
  const placement = findLotPlacement(assignment);
  if (!placement && assignment.handovers.length > 0) return "handed_over";
  if (placement?.status !== "stored") return "not_stored";
  const authorization = assignment.release_authorizations.find(
    ({ id }) => id === authorizationId,
  );
  if (authorization?.tow_id !== placement.event.tow_id) return "missing";
  return getAuthorizationState(assignment, authorization, serverNowMs);
}

export function isReleasable(
  assignment: Assignment,
  serverNowMs: number,
): boolean {
  const authorization = findCurrentAuthorization(assignment);
  return (
    authorization !== undefined &&
    getReleaseState(assignment, authorization.id, serverNowMs) === "valid"
  );
}
