import { useMemo, useState, type ReactNode } from "react";
import DraggableFlatList from "react-native-draggable-flatlist";

import { EndPointPicker } from "@/components/runLists/EndPointPicker";
import { listStyles } from "@/components/runLists/listStyles";
import { RouteCard } from "@/components/runLists/RouteCard";
import { StopAddressSheet } from "@/components/runLists/StopAddressSheet";
import { StopMenu } from "@/components/runLists/StopMenu";
import { StopRow, type StopCommands } from "@/components/runLists/StopRow";
import { ThemedGestureRefreshControl } from "@/components/ui/ThemedRefreshControl";
import { useRouteOptimization } from "@/hooks/runLists/useRouteOptimization";
import { useRouteOrigin } from "@/hooks/runLists/useRouteOrigin";
import { useRunListUpdate } from "@/hooks/runLists/useRunListUpdate";
import { useStopDrag } from "@/hooks/runLists/useStopDrag";
import { useStopRemoval } from "@/hooks/runLists/useStopRemoval";
import { useCurrentTimeMs } from "@/hooks/useCurrentTime";
import { useSyncRefresh } from "@/hooks/useSyncRefresh";
import {
  describeLeg,
  measureRemainingRoute,
} from "@/lib/routing/remainingRoute";
import { formatRunListDate } from "@/lib/runLists/labels";
import type { ResolvedStop, RunListProgress } from "@/lib/runLists/progress";

/** Reanimated 4 ignores the list's rest thresholds, and a drop is reported only once its spring ends. */
const DRAG_SPRING_CONFIG = { stiffness: 500 };
/** What a phone shows below the route card. */
const ROWS_PER_BATCH = 5;
/** In screen heights, before and after the first scroll. */
const INITIAL_WINDOW_SIZE = 2;
const WINDOW_SIZE = 7;

export function EditableStopList({
  progress,
}: {
  progress: RunListProgress;
}): ReactNode {
  const { id: runListId, end_point: endPoint } = progress.runList;
  const nowMs = useCurrentTimeMs();
  const { origin, updateOrigin } = useRouteOrigin();
  const optimization = useRouteOptimization(runListId, updateOrigin);
  const updateRunList = useRunListUpdate();
  const requestRemoval = useStopRemoval(runListId);
  const refresh = useSyncRefresh();
  const { displayedStops: stops, listProps } = useStopDrag(progress);
  const stopCount = stops.length;
  const route = useMemo(
    () => measureRemainingRoute(stops, origin, { endPoint, nowMs }),
    [endPoint, nowMs, origin, stops],
  );
  const [hasScrolled, setHasScrolled] = useState(false);
  const [menuAssignmentId, setMenuAssignmentId] = useState<string | null>(null);
  const menuStop = stops.find((stop) => stop.assignmentId === menuAssignmentId);
  const [addressSheetStop, setAddressSheetStop] = useState<ResolvedStop | null>(
    null,
  );

  const commands = useMemo<StopCommands>(
    () => ({
      openMenu: setMenuAssignmentId,
      moveToPosition(assignmentId, position) {
        if (position < 1 || position > stopCount) return;
        void updateRunList(
          runListId,
          { moves: [{ assignment_id: assignmentId, position }] },
          `Now stop ${position} of ${stopCount}`,
        );
      },
    }),
    [runListId, stopCount, updateRunList],
  );

  return (
    <>
      <DraggableFlatList
        {...listProps}
        renderItem={({ item: { stop }, drag, isActive }) => (
          <StopRow
            {...stop}
            legText={describeLeg(stop, route)}
            commands={commands}
            isDragged={isActive}
            onDragStart={drag}
          />
        )}
        ListHeaderComponent={
          <RouteCard
            title={formatRunListDate(progress.runList)}
            stops={stops}
            route={route}
            origin={origin}
            endPoint={endPoint}
            optimization={optimization}
          >
            <EndPointPicker
              runList={progress.runList}
              updateOrigin={updateOrigin}
              onOptimize={optimization.startOptimization}
            />
          </RouteCard>
        }
        refreshControl={<ThemedGestureRefreshControl {...refresh} />}
        animationConfig={DRAG_SPRING_CONFIG}
        initialNumToRender={ROWS_PER_BATCH}
        maxToRenderPerBatch={ROWS_PER_BATCH}
        windowSize={hasScrolled ? WINDOW_SIZE : INITIAL_WINDOW_SIZE}
        onScrollOffsetChange={(offset) => {
          if (offset > 0) setHasScrolled(true);
        }}
        containerStyle={listStyles.container}
        contentContainerStyle={listStyles.content}
      />
      {menuStop && (
        <StopMenu
          stop={menuStop}
          stops={stops}
          onMove={(position) =>
            commands.moveToPosition(menuStop.assignmentId, position)
          }
          onChangeAddress={() => setAddressSheetStop(menuStop)}
          onRemove={() => requestRemoval(menuStop)}
          onClose={() => setMenuAssignmentId(null)}
        />
      )}
      {addressSheetStop && (
        <StopAddressSheet
          runListId={runListId}
          stop={addressSheetStop}
          onClose={() => setAddressSheetStop(null)}
        />
      )}
    </>
  );
}
