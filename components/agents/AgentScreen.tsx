import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { AgentContactCard } from "@/components/agents/AgentContactCard";
import { AgentRunLists } from "@/components/agents/AgentRunLists";
import { ActionRequiredCard } from "@/components/dispatch/ActionRequiredCard";
import { BoardLayout } from "@/components/dispatch/BoardLayout";
import { RecentActivityCard } from "@/components/dispatch/RecentActivityCard";
import { RecoveryChart } from "@/components/dispatch/RecoveryChart";
import { StatusCountTiles } from "@/components/dispatch/StatusCountTiles";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { AgentShiftCard } from "@/components/shifts/AgentShiftStatus";
import { Button } from "@/components/ui/Button";
import { SkeletonCards } from "@/components/ui/Skeleton";
import { useBoard } from "@/hooks/dispatch/useBoard";
import { useLayout } from "@/hooks/useLayout";
import { useOfflineState } from "@/hooks/useOfflineState";
import { usePhoneCall } from "@/hooks/usePhoneCall";
import type { User } from "@/lib/api/types";

function AgentContent({ agent }: { agent: User }): ReactNode {
  const board = useBoard(agent.id);
  if (!board) return null;
  return (
    <BoardLayout
      header={
        <>
          <AgentContactCard agent={agent} serverNowMs={board.serverNowMs} />
          <StatusCountTiles board={board} />
        </>
      }
      firstColumn={
        <>
          <ActionRequiredCard board={board} />
          <AgentShiftCard agentId={agent.id} />
          <AgentRunLists agentId={agent.id} />
        </>
      }
      secondColumn={
        <>
          <RecoveryChart days={board.dailyRecoveries} />
          <RecentActivityCard items={board.recentActivity} />
        </>
      }
    />
  );
}

export function AgentScreen({ agentId }: { agentId: string }): ReactNode {
  const router = useRouter();
  const { hasLargeText } = useLayout();
  const callNumber = usePhoneCall();
  const agent = useOfflineState((state) => state.users.get(agentId));
  const hasCompletedFirstSync = useOfflineState(
    (state) => state.hasCompletedFirstSync,
  );

  if (!agent && !hasCompletedFirstSync) {
    return (
      <Screen title="Agent">
        <ScrollContent>
          <SkeletonCards />
        </ScrollContent>
      </Screen>
    );
  }
  if (!agent)
    return (
      <NotFoundScreen
        title="Agent"
        message="This agent isn’t on your team."
        destination={{ label: "Go to Team", href: "/team" }}
      />
    );
  return (
    <Screen
      title="Agent"
      contentLayout="twoColumns"
      footer={
        <>
          <Button
            label="Call"
            accessibilityLabel={`Call ${agent.display_name}`}
            icon="call"
            variant="secondary"
            fill={hasLargeText}
            onPress={() => callNumber(agent.phone)}
          />
          <Button
            label="View assignments"
            fill
            onPress={() =>
              router.navigate({ pathname: "/assignments", params: { agentId } })
            }
          />
        </>
      }
    >
      <AgentContent agent={agent} />
    </Screen>
  );
}
