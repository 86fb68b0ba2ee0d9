import type { Assignment, HoldAlert } from "@/lib/api/types";
import {
  hasFlag,
  listRecoveries,
  REJECTION_FLAG_KINDS,
} from "@/test/simulation/oracle/recordExpectations";
import type { Expectation } from "@/test/simulation/oracle/types";
import type { Tow, Vehicle } from "@/test/simulation/Vehicle";

/** A period in which the assignment was OnHold or Closed on the server. */
interface Withdrawal {
  reason: HoldAlert["reason"];
  managerId: string | null;
  startedAtMs: number;
  endedAtMs: number;
}

function parseEndTime(timestamp: string | null | undefined) {
  return timestamp ? Date.parse(timestamp) : Infinity;
}

function listWithdrawals({ status_events }: Assignment) {
  const events = status_events.filter(
    ({ from_status, to_status }) => from_status !== to_status,
  );
  return events.flatMap((event, index): Withdrawal | [] =>
    event.to_status === "OnHold" || event.to_status === "Closed"
      ? {
          reason: event.to_status === "OnHold" ? "on_hold" : "closed",
          managerId: event.is_automatic ? null : event.by,
          startedAtMs: Date.parse(event.at),
          endedAtMs: parseEndTime(events[index + 1]?.at),
        }
      : [],
  );
}

/** When the server first learned of the tow. A rejected recovery leaves only its flag. */
function getReportTimeMs(tow: Tow, assignment: Assignment) {
  const { tow_events, recovery, timeline_notes } = assignment;
  const timestamps = [
    ...[...tow_events, recovery].map((record) =>
      record?.id === tow.id ? record.received_at : null,
    ),
    timeline_notes.find((note) => note.source_record_id === tow.id)?.at,
  ];
  return Math.min(...timestamps.map(parseEndTime));
}

function expectLateTowFlag(
  { id, hook, startedAtMs }: Tow,
  withdrawal: Withdrawal,
  assignment: Assignment,
): Expectation[] {
  if (startedAtMs < withdrawal.startedAtMs) return [];
  const kinds = [
    "late_tow_event",
    ...(hook ? [] : REJECTION_FLAG_KINDS),
  ] as const;
  // A phone that missed another user's release records the recovery under its old hook.
  const recordedHookId = listRecoveries(assignment).find(
    (row) => row.id === id,
  )?.tow_id;
  const isMet = hasFlag(
    assignment,
    kinds,
    [id, recordedHookId ?? id],
    startedAtMs,
  );
  const message = `tow ${id} began while ${withdrawal.reason}`;
  return [{ kind: "unflagged_late_tow", isMet, message }];
}

/** No alert is due for the user's own withdrawal, or for the close of their recovery. */
function expectAlert(
  tow: Tow,
  { reason, managerId, startedAtMs, endedAtMs }: Withdrawal,
  assignment: Assignment,
  alerts: HoldAlert[],
): Expectation[] {
  const reportedAtMs = getReportTimeMs(tow, assignment);
  const isCompletion =
    reason === "closed" &&
    listRecoveries(assignment).some(
      (row) =>
        tow.recoveryIds.includes(row.id) &&
        (!("voided_at" in row) ||
          Date.parse(String(row.voided_at)) >= startedAtMs),
    );
  if (managerId === tow.userId || isCompletion || reportedAtMs > endedAtMs)
    return [];

  // A user who reports a tow late may have missed an alert with another reason.
  const isReportedLate = reportedAtMs > startedAtMs;
  const isMet = alerts.some(
    (alert) =>
      alert.agent_id === tow.userId &&
      (alert.reason === reason || isReportedLate) &&
      Date.parse(alert.created_at) < endedAtMs &&
      parseEndTime(alert.superseded_at) >= endedAtMs,
  );
  const message = `tow ${tow.id} was ${reason} at ${new Date(startedAtMs).toISOString()}`;
  return [{ kind: "missing_alert", isMet, message }];
}

/** A tow that a hold or close overlaps is alerted, and flagged if it began during it. */
export function listWithdrawalExpectations(
  { tows }: Vehicle,
  assignment: Assignment,
  alerts: HoldAlert[],
) {
  return listWithdrawals(assignment).flatMap((withdrawal) =>
    tows
      .filter(
        ({ startedAtMs, release }) =>
          startedAtMs < withdrawal.endedAtMs &&
          (release?.atMs ?? Infinity) > withdrawal.startedAtMs,
      )
      .flatMap((tow) => [
        ...expectLateTowFlag(tow, withdrawal, assignment),
        ...expectAlert(tow, withdrawal, assignment, alerts),
      ]),
  );
}
