import type { ReactNode } from "react";

import { DUE_VIEWS, VIEW_APPEARANCE } from "@/components/lots/viewAppearance";
import { OpenNoticesRow } from "@/components/notices/OpenNoticesRow";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow, SelectionMark } from "@/components/ui/ListRow";
import { useIsManager } from "@/hooks/useOfflineState";
import {
  describeDueEntries,
  type LotBoard,
  type LotView,
} from "@/lib/lots/lotBoard";
import { listOpenNotices } from "@/lib/rules/notices";

interface DueCardProps {
  board: LotBoard;
  view: LotView;
  serverNowMs: number;
  onSelect(view: LotView): void;
}

/** Each row but the notices filters the list below it. */
export function DueCard({
  board,
  view,
  serverNowMs,
  onSelect,
}: DueCardProps): ReactNode {
  const dueViews = DUE_VIEWS.filter((dueView) => board[dueView].length > 0);
  const isManager = useIsManager();
  const notices = isManager
    ? board.all.flatMap(({ assignment }) => listOpenNotices(assignment))
    : [];
  if (dueViews.length + notices.length === 0) return null;
  return (
    <ListCard title="Due">
      {notices.length > 0 && (
        <OpenNoticesRow notices={notices} serverNowMs={serverNowMs} />
      )}
      {dueViews.map((dueView) => {
        const { icon, tone } = VIEW_APPEARANCE[dueView];
        return (
          <ListRow
            key={dueView}
            {...describeDueEntries(dueView, board[dueView], serverNowMs)}
            leading={<IconTile icon={icon} tone={tone} />}
            trailing={dueView === view && <SelectionMark isSelected />}
            isCurrent={dueView === view}
            onPress={() => onSelect(dueView)}
          />
        );
      })}
    </ListCard>
  );
}
