/** The holds that clients have placed through their links. Only managers have them. */
import type { ClientHold } from "@/lib/api/types";
import { findClient } from "@/lib/assignments/clients";
import { formatNumber, joinDetails, summarizeNames } from "@/lib/format/text";
import type { OfflineState } from "@/lib/store/types";

function sortOldestFirst(holds: ClientHold[]): ClientHold[] {
  return holds.sort(
    (first, second) =>
      Date.parse(first.created_at) - Date.parse(second.created_at),
  );
}

export function listUnseenHolds(
  clientHolds: OfflineState["clientHolds"],
): ClientHold[] {
  return sortOldestFirst(
    [...clientHolds.values()].filter(({ seen_at }) => !seen_at),
  );
}

export function listPendingHolds(
  { clientHolds, clients }: Pick<OfflineState, "clientHolds" | "clients">,
  clientId: string,
): ClientHold[] {
  return sortOldestFirst(
    [...clientHolds.values()].filter(
      ({ is_pending, client_id }) =>
        is_pending && findClient(clients, client_id)?.id === clientId,
    ),
  );
}

export function getHoldClientName(
  { client_id }: ClientHold,
  clients: OfflineState["clients"],
): string {
  return findClient(clients, client_id)?.name ?? "A client";
}

/** "1 with no open order · Mesa Credit Union" */
export function summarizeHolds(
  holds: ClientHold[],
  clients: OfflineState["clients"],
): string {
  const pendingCount = holds.filter(({ is_pending }) => is_pending).length;
  const names = new Set(holds.map((hold) => getHoldClientName(hold, clients)));
  return joinDetails(
    pendingCount > 0 && `${formatNumber(pendingCount)} with no open order`,
    summarizeNames([...names]),
  );
}
