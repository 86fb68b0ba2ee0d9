import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { STATUS_APPEARANCE } from "@/components/assignments/StatusPill";
import { CountTiles } from "@/components/ui/CountTiles";
import { STATUS_LABELS } from "@/lib/assignments/labels";
import type { Board } from "@/lib/dispatch/board";
import { WORKLOAD_STATUSES } from "@/lib/dispatch/statistics";

const COUNTED_STATUSES = [...WORKLOAD_STATUSES, "OnHold"] as const;

export function StatusCountTiles({
  board: { statusCounts, agentId },
}: {
  board: Board;
}): ReactNode {
  const router = useRouter();
  return (
    <CountTiles
      tiles={COUNTED_STATUSES.map((status) => ({
        value: status,
        label: STATUS_LABELS[status],
        count: statusCounts[status],
        ...STATUS_APPEARANCE[status],
      }))}
      onSelect={(status) =>
        router.navigate({
          pathname: "/assignments",
          params: { status, agentId },
        })
      }
    />
  );
}
