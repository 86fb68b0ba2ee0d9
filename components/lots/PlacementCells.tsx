import type { ReactNode } from "react";

import { ValueCells } from "@/components/ui/ValueCells";
import { formatCount } from "@/lib/format/text";
import { countStoredDays } from "@/lib/lots/lotEntries";
import type { LotPlacement } from "@/lib/rules/lotState";

export function PlacementCells({
  placement,
  serverNowMs,
}: {
  placement: LotPlacement;
  serverNowMs: number;
}): ReactNode {
  const { space, key_count } = placement.event;
  const dayCount = countStoredDays(placement, serverNowMs);
  return (
    <ValueCells
      cells={[
        { label: "Space", value: space, isIdentifier: true },
        { label: "Keys", value: key_count > 0 ? String(key_count) : "None" },
        { label: "Stored", value: formatCount(dayCount, "day") },
      ]}
    />
  );
}
