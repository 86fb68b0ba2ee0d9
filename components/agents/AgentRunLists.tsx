import { useMemo, useState, type ReactNode } from "react";

import { RunListCard } from "@/components/runLists/RunListCard";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useOfflineState } from "@/hooks/useOfflineState";
import { formatCount } from "@/lib/format/text";
import { compareShifts } from "@/lib/runLists/shifts";

const INITIAL_LIST_COUNT = 3;

/** An agent's run lists, latest date first. */
export function AgentRunLists({ agentId }: { agentId: string }): ReactNode {
  const runListsById = useOfflineState((state) => state.runLists);
  const [isExpanded, setIsExpanded] = useState(false);
  const runLists = useMemo(
    () =>
      [...runListsById.values()]
        .filter(({ agent_id }) => agent_id === agentId)
        .sort(compareShifts)
        .reverse(),
    [agentId, runListsById],
  );
  const visibleLists = isExpanded
    ? runLists
    : runLists.slice(0, INITIAL_LIST_COUNT);
  const hiddenCount = runLists.length - visibleLists.length;

  if (runLists.length === 0) {
    return (
      <Card title="Run lists">
        <Text variant="caption">
          None yet. Agents plan their own, and you can follow their progress
          here.
        </Text>
      </Card>
    );
  }
  return (
    <Column gap={SPACING.small}>
      <Text variant="label" role="heading" style={{ marginTop: SPACING.tiny }}>
        Run lists
      </Text>
      {visibleLists.map((runList) => (
        <RunListCard key={runList.id} runList={runList} />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${formatCount(hiddenCount, "earlier list")}`}
          variant="secondary"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}
