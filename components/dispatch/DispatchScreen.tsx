import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { EmptyListContent } from "@/components/assignments/list/EmptyListContent";
import { ActionRequiredCard } from "@/components/dispatch/ActionRequiredCard";
import { AgentsCard } from "@/components/dispatch/AgentsCard";
import { BoardLayout } from "@/components/dispatch/BoardLayout";
import { FirstRunContent } from "@/components/dispatch/FirstRunContent";
import { RecentActivityCard } from "@/components/dispatch/RecentActivityCard";
import { RecoveryChart } from "@/components/dispatch/RecoveryChart";
import { SetupChecklist } from "@/components/dispatch/SetupChecklist";
import { StatusCountTiles } from "@/components/dispatch/StatusCountTiles";
import { DeferredContent } from "@/components/layout/DeferredContent";
import { Screen } from "@/components/layout/Screen";
import { RestoreBanner } from "@/components/restores/RestoreBanner";
import { Button } from "@/components/ui/Button";
import { useBoard } from "@/hooks/dispatch/useBoard";
import { useLayout } from "@/hooks/useLayout";
import { useOfflineState } from "@/hooks/useOfflineState";
import type { Board } from "@/lib/dispatch/board";

/** Below this width, icons would wrap the footer onto two lines. */
const MIN_FOOTER_ICON_WIDTH = 340;

interface DispatchContentProps {
  board: Board;
  isEmpty: boolean;
}

function DispatchContent({ board, isEmpty }: DispatchContentProps): ReactNode {
  const hasCompletedFirstSync = useOfflineState(
    (state) => state.hasCompletedFirstSync,
  );
  if (isEmpty) {
    return hasCompletedFirstSync ? (
      <FirstRunContent agentCount={board.agentWorkloads.length} />
    ) : (
      <EmptyListContent />
    );
  }
  return (
    <BoardLayout
      header={<StatusCountTiles board={board} />}
      firstColumn={
        <>
          <ActionRequiredCard board={board} />
          <SetupChecklist agentCount={board.agentWorkloads.length} />
          <RecoveryChart days={board.dailyRecoveries} />
        </>
      }
      secondColumn={
        <>
          <AgentsCard board={board} />
          <DeferredContent>
            <RecentActivityCard items={board.recentActivity} />
          </DeferredContent>
        </>
      }
    />
  );
}

export function DispatchScreen(): ReactNode {
  const router = useRouter();
  const board = useBoard();
  const hasAssignments = useOfflineState((state) => state.assignments.size > 0);
  const isEmpty =
    !hasAssignments &&
    !board?.orphanedAlerts.length &&
    !board?.unseenClientHolds.length;
  const { contentWidth, hasLargeText } = useLayout();
  const hasIcons = contentWidth >= MIN_FOOTER_ICON_WIDTH && !hasLargeText;
  return (
    <Screen
      title="Dispatch"
      navigationButton="menu"
      contentLayout={isEmpty ? "column" : "twoColumns"}
      footer={
        <>
          <Button
            label="Import"
            icon={hasIcons ? "document-attach" : undefined}
            variant="secondary"
            onPress={() => router.navigate("/import")}
          />
          <Button
            label={hasLargeText ? "New" : "New assignment"}
            accessibilityLabel="New assignment"
            icon={hasIcons ? "add" : undefined}
            fill
            onPress={() => router.navigate("/assignments/new")}
          />
        </>
      }
    >
      <RestoreBanner />
      {board && <DispatchContent board={board} isEmpty={isEmpty} />}
    </Screen>
  );
}
