import type { ReactNode } from "react";

import { DUE_VIEWS, VIEW_APPEARANCE } from "@/components/lots/viewAppearance";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow, SelectionMark } from "@/components/ui/ListRow";
import {
  describeDueEntries,
  type LotBoard,
  type LotView,
} from "@/lib/lots/lotBoard";

interface DueCardProps {
  board: LotBoard;
  view: LotView;
  onSelect(view: LotView): void;
}

/** Each row filters the list below it. */
export function DueCard({ board, view, onSelect }: DueCardProps): ReactNode {
  const dueViews = DUE_VIEWS.filter((dueView) => board[dueView].length > 0);
  if (dueViews.length === 0) return null;
  return (
    <ListCard title="Due">
      {dueViews.map((dueView) => {
        const { icon, tone } = VIEW_APPEARANCE[dueView];
        return (
          <ListRow
            key={dueView}
            {...describeDueEntries(dueView, board[dueView])}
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
