/** Which drafts are listed and can be sent, and what an approval tells the manager. */
import type { Client } from "@/lib/api/types";
import { findClient } from "@/lib/assignments/clients";
import { normalizeSearchText } from "@/lib/assignments/search";
import type { ApprovalResult, UpdateDraft } from "@/lib/clientUpdates/requests";
import { formatCount, formatNumber } from "@/lib/format/text";

export interface DraftItem extends UpdateDraft {
  client: Client;
}

/** Omits a draft whose client this phone has not pulled yet. */
export function buildDraftItems(
  drafts: UpdateDraft[],
  clients: ReadonlyMap<string, Client>,
): DraftItem[] {
  return drafts.flatMap((draft) => {
    const client = findClient(clients, draft.client_id);
    return client ? [{ ...draft, client }] : [];
  });
}

export function filterDrafts(
  drafts: DraftItem[],
  clientId: string | null,
  searchText: string,
): DraftItem[] {
  const query = normalizeSearchText(searchText);
  return drafts.filter(
    ({ client, case_number, debtor_name, asset_description }) =>
      (clientId === null || client.id === clientId) &&
      (query === "" ||
        [case_number, debtor_name, asset_description].some((text) =>
          normalizeSearchText(text).includes(query),
        )),
  );
}

export function isSendable({ client, is_edit_outdated }: DraftItem): boolean {
  return client.email !== null && !is_edit_outdated;
}

export function describeApproval(
  { approved_count, email_count }: ApprovalResult,
  requestedCount: number,
): string {
  if (approved_count === 0) {
    return "Nothing new was sent. That was already approved, or has changed since you read it.";
  }
  const message = `Sending ${formatCount(approved_count, "update")} in ${formatCount(email_count, "e-mail")}`;
  const skippedCount = requestedCount - approved_count;
  return skippedCount === 0
    ? message
    : `${message}. ${formatNumber(skippedCount)} left out: changed, or already approved.`;
}

export function describeDueDay(dueInDays: number): string {
  if (dueInDays < 0) return `${formatCount(-dueInDays, "day")} late`;
  if (dueInDays > 1) return `Due in ${dueInDays} days`;
  return dueInDays === 0 ? "Due today" : "Due tomorrow";
}
