import { useState, type ReactNode } from "react";

import {
  ClientHoldCard,
  HOLD_PAGE_SIZE,
} from "@/components/holdLinks/ClientHoldCard";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import type { ClientHold } from "@/lib/api/types";
import { formatCount, summarizeNames } from "@/lib/format/text";

export function PendingHoldsRow({ holds }: { holds: ClientHold[] }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [visibleCount, setVisibleCount] = useState(HOLD_PAGE_SIZE);
  const closeSheet = (): void => setIsSheetOpen(false);
  const title = `${formatCount(holds.length, "hold")} waiting for an order`;
  return (
    <>
      <ListRow
        title={title}
        subtitle={summarizeNames(holds.map((hold) => hold.account_or_vin))}
        leading={<IconTile icon="hourglass" tone="warning" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={title} onClose={closeSheet}>
          {holds.slice(0, visibleCount).map((hold) => (
            <ClientHoldCard key={hold.id} hold={hold} onNavigate={closeSheet} />
          ))}
          {holds.length > visibleCount && (
            <Button
              label="Show more"
              variant="secondary"
              onPress={() => setVisibleCount(visibleCount + HOLD_PAGE_SIZE)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
