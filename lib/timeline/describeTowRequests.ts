import type { Assignment, TimelineNote } from "@/lib/api/types";
import type { TowRequest } from "@/lib/rules/towRequests";
import { quoteText } from "@/lib/format/text";
import type { RecordDescription } from "@/lib/timeline/types";
import { TOW_REQUEST_ACTION_LABELS } from "@/lib/towing/towRequests";

/** The final states that have no entry of their own. */
const OUTCOME_LABELS: Partial<Record<TowRequest["state"], string>> = {
  superseded: "No longer applies",
  expired: "Expired without a tow",
};

export function describeTowRequests({
  tow_requests,
}: Assignment): RecordDescription[] {
  return tow_requests.map((request) => ({
    id: request.id,
    kind: "tow_request",
    title: "Truck requested",
    details: [
      request.note && quoteText(request.note),
      OUTCOME_LABELS[request.state],
    ],
    authorId: request.created_by,
    deviceTime: request.at,
    serverTime: request.received_at,
  }));
}

export function getRequestNoteTitle({ entries }: TimelineNote): string {
  const labels: Record<string, string> = TOW_REQUEST_ACTION_LABELS;
  return labels[String(entries[0]?.value)] ?? "Truck request updated";
}
