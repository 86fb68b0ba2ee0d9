import { useState, type ReactNode } from "react";

import {
  ClientHoldCard,
  HOLD_PAGE_SIZE,
} from "@/components/holdLinks/ClientHoldCard";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useSession } from "@/context/SessionContext";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useWriteRequest } from "@/hooks/useWriteRequest";
import type { ClientHold } from "@/lib/api/types";
import { formatCount } from "@/lib/format/text";
import { summarizeHolds } from "@/lib/holdLinks/clientHolds";
import { markHoldsSeen } from "@/lib/holdLinks/requests";

export function UnseenHoldsRow({ holds }: { holds: ClientHold[] }): ReactNode {
  const session = useSession();
  const clients = useOfflineState((state) => state.clients);
  const { runRequest, isPending } = useWriteRequest(() => session.syncNow());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const visibleHolds = holds.slice(0, HOLD_PAGE_SIZE);
  const title = formatCount(
    holds.length,
    "hold from a client",
    "holds from clients",
  );

  function markVisibleHoldsSeen(): void {
    const holdIds = visibleHolds.map(({ id }) => id);
    runRequest({
      sendRequest: (api) => markHoldsSeen(api, holdIds),
      successMessage: "Marked as seen",
      errorTitle: "Not marked as seen",
      unknownOutcomeMessage:
        "The server didn’t confirm. If the holds are still listed, try again.",
    });
  }

  return (
    <>
      <ListRow
        title={title}
        subtitle={summarizeHolds(holds, clients)}
        leading={<IconTile icon="link" tone="danger" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={title}
          subtitle="If the reason is legal, such as bankruptcy, add a restriction to the order."
          onClose={closeSheet}
          footer={
            <Button
              label={
                holds.length > HOLD_PAGE_SIZE
                  ? `Mark these ${HOLD_PAGE_SIZE} as seen`
                  : "Mark as seen"
              }
              fill
              isLoading={isPending}
              onPress={markVisibleHoldsSeen}
            />
          }
        >
          {visibleHolds.map((hold) => (
            <ClientHoldCard key={hold.id} hold={hold} onNavigate={closeSheet} />
          ))}
        </Sheet>
      )}
    </>
  );
}
