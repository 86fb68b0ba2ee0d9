/** Every stop reaches the order, and alerts whoever may take its vehicle. */
import type { Assignment, HoldAlert, StatusEvent } from "@/lib/api/types";
import type { Expectation } from "@/test/simulation/oracle/types";
import type { LinkHold } from "@/test/simulation/SimulatedClient";
import { IO_DURATION_MS } from "@/test/simulation/VirtualClock";

function isSameRequest(first: string, second: string) {
  return Math.abs(Date.parse(first) - Date.parse(second)) < IO_DURATION_MS;
}

function findAgentId({ timeline_notes, agent_id }: Assignment, atMs: number) {
  const nextReassignment = timeline_notes.find(
    ({ kind, at }) => kind === "reassignment" && Date.parse(at) > atMs,
  );
  return nextReassignment
    ? nextReassignment.entries[0]!.previous_value
    : agent_id;
}

/** A stop supersedes the open request. One that was stored as superseded has no driver. */
function listSpotterIds({ tow_requests }: Assignment, stop: StatusEvent) {
  return tow_requests
    .filter(
      ({ state, driver_id, updated_at }) =>
        state === "superseded" &&
        driver_id &&
        isSameRequest(updated_at, stop.at),
    )
    .map(({ created_by }) => created_by);
}

/** No phone had an order that is created on hold. */
function listStopsOfActiveOrder({ status_events, created_at }: Assignment) {
  return status_events.filter(
    ({ from_status, to_status, at }) =>
      ["Open", "Located"].includes(from_status) &&
      ["OnHold", "Closed"].includes(to_status) &&
      !isSameRequest(created_at, at),
  );
}

/** The alert of a deletion also covers the hold with which the order comes back. */
function isAlertOfStop(alert: HoldAlert, stop: StatusEvent) {
  if (alert.reason === "deleted")
    return (
      !alert.superseded_at ||
      Date.parse(alert.superseded_at) > Date.parse(stop.at)
    );
  const expectedReason = stop.to_status === "OnHold" ? "on_hold" : "closed";
  return (
    alert.reason === expectedReason && isSameRequest(alert.created_at, stop.at)
  );
}

export function listAlertExpectations(
  assignment: Assignment,
  alerts: HoldAlert[],
): Expectation[] {
  return listStopsOfActiveOrder(assignment).flatMap((stop) =>
    [
      findAgentId(assignment, Date.parse(stop.at)),
      ...listSpotterIds(assignment, stop),
    ]
      .filter(Boolean)
      .map((userId) => ({
        kind: "missing_alert",
        message: `user ${userId} could take the vehicle before ${stop.to_status} at ${stop.at}`,
        isMet: alerts.some(
          (alert) => alert.agent_id === userId && isAlertOfStop(alert, stop),
        ),
      })),
  );
}

/** A hold that precedes its order on the server applies when the order arrives. */
export function listLinkHoldExpectations(
  { id, closed_at, status_events }: Assignment,
  holds: LinkHold[],
): Expectation[] {
  return holds
    .filter(
      ({ assignmentId, atMs }) =>
        assignmentId === id && (!closed_at || Date.parse(closed_at) > atMs),
    )
    .map(({ reason }) => ({
      kind: "lost_link_hold",
      message: `no status event has reason ${reason}`,
      isMet: status_events.some(
        ({ to_status, note }) => to_status === "OnHold" && note === reason,
      ),
    }));
}
