/** A closed assignment's account is reopened as a successor, which only the server creates. */
import type { AxiosInstance } from "axios";
import { z } from "zod";

import { sendWithProgressTimeout } from "@/lib/api/progressTimeout";
import type { Assignment, Schemas } from "@/lib/api/types";
import { sendWriteRequest } from "@/lib/api/writeRequests";
import { CLOSE_REASON_LABELS } from "@/lib/assignments/labels";
import { formatTimePhrase } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { findLotPlacement, findLotTowId } from "@/lib/rules/lotState";
import { isRestricted } from "@/lib/rules/restrictions";
import type { UserSession } from "@/lib/session/types";
import { normalizeAssignment } from "@/lib/store/recordNormalization";

export const reopeningSchema = z.object({ agent_id: z.string().nullable() });

/** The unclosed successor of `closed`, or another unclosed assignment of its account. */
export function findUnclosedMatch(
  assignments: ReadonlyMap<string, Assignment>,
  closed: Assignment,
): Assignment | undefined {
  const reference = closed.client_reference.toLowerCase();
  return [...assignments.values()].find(
    ({ status, previous_assignment_id, client_name, client_reference }) =>
      status !== "Closed" &&
      (previous_assignment_id === closed.id ||
        (client_name === closed.client_name &&
          client_reference.toLowerCase() === reference)),
  );
}

export function describeOutcome({
  closed_at,
  close_reason,
  recovery,
}: Assignment): string {
  return joinDetails(
    closed_at && `Closed ${formatTimePhrase(closed_at)}`,
    close_reason && CLOSE_REASON_LABELS[close_reason],
    recovery && "Recovered",
  );
}

/** What a manager should know before reopening the account of `closed`. */
export function listReopeningWarnings(
  closed: Assignment,
): { title: string; message: string }[] {
  if (findLotPlacement(closed))
    return [
      {
        title: "The vehicle is still in your lot",
        message: "Hand it over first. Then you can reopen the account.",
      },
    ];
  return [
    isRestricted(closed) && {
      title: "The new order starts on hold",
      message: "This order’s legal restriction stays until you clear it.",
    },
    findLotTowId(closed) !== null && {
      title: "Nothing shows that the vehicle was given back",
      message: "Check with the client that the debtor has it again.",
    },
  ].flatMap((warning) => warning || []);
}

/** Resolves to the successor, or to the unclosed assignment that the account already has. */
export async function reopenAssignment(
  session: UserSession,
  assignmentId: string,
  data: Schemas["ReopeningRequest"],
): Promise<Assignment> {
  const assignment = await sendWriteRequest<Assignment>(session.api, {
    method: "post",
    url: `/assignments/${encodeURIComponent(assignmentId)}/successor`,
    data,
  });
  await session.syncNow();
  return assignment;
}

export async function fetchPredecessor(
  api: AxiosInstance,
  assignmentId: string,
  depth: number,
): Promise<Assignment> {
  const response = await sendWithProgressTimeout<Assignment>(api, {
    url: `/assignments/${encodeURIComponent(assignmentId)}/predecessor`,
    params: { depth },
  });
  return normalizeAssignment(response.data);
}
