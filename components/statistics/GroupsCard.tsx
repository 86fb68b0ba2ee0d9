import { useState, type ReactNode } from "react";

import { ValueRow } from "@/components/statistics/FigureCards";
import { ListCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import type { Schemas } from "@/lib/api/types";
import { formatFigure, summarizeFigures } from "@/lib/statistics/figures";

const INITIAL_ROW_COUNT = 6;
const ROWS_PER_EXPANSION = 50;

interface GroupsCardProps {
  title: string;
  groups: Schemas["StatisticsGroup"][];
  onSelect(groupId: string): void;
}

/** Clients or agents, each with a bar for its number of recoveries. */
export function GroupsCard({
  title,
  groups,
  onSelect,
}: GroupsCardProps): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextRowCount = Math.min(groups.length - rowCount, ROWS_PER_EXPANSION);
  const maxCount = Math.max(
    1,
    ...groups.map(({ figures }) => figures.recovered.sample_count),
  );
  return (
    <ListCard title={title} accessory={<Text variant="label">Recovered</Text>}>
      {groups.slice(0, rowCount).map(({ id, name, figures }) => (
        <ValueRow
          key={id}
          title={name}
          valueText={formatFigure(figures, "recovered")}
          progress={figures.recovered.sample_count / maxCount}
          description={summarizeFigures(figures)}
          onPress={() => onSelect(id)}
        />
      ))}
      {nextRowCount > 0 && (
        <ListRow
          title={`Show ${nextRowCount} more`}
          trailing={
            <Icon name="chevron-down" size={16} color="secondaryText" />
          }
          onPress={() => setRowCount(rowCount + nextRowCount)}
        />
      )}
    </ListCard>
  );
}
