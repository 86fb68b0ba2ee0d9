import { useMemo, useState, type ComponentProps, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";

import { EndPointPicker } from "@/components/runLists/EndPointPicker";
import { listStyles } from "@/components/runLists/listStyles";
import {
  MeasuredRouteProvider,
  useMeasuredRoute,
} from "@/components/runLists/MeasuredRoute";
import { RouteCard } from "@/components/runLists/RouteCard";
import type { RunListProps } from "@/components/runLists/RunListRoute";
import { StopAddressSheet } from "@/components/runLists/StopAddressSheet";
import { StopMenu } from "@/components/runLists/StopMenu";
import { StopRow, type StopCommands } from "@/components/runLists/StopRow";
import { ThemedGestureRefreshControl } from "@/components/ui/ThemedRefreshControl";
import { useRouteOptimization } from "@/hooks/runLists/useRouteOptimization";
import { useRunListUpdate } from "@/hooks/runLists/useRunListUpdate";
import { useStopDrag } from "@/hooks/runLists/useStopDrag";
import { useStopRemoval } from "@/hooks/runLists/useStopRemoval";
import { useSyncRefresh } from "@/hooks/useSyncRefresh";
import { describeLeg } from "@/lib/routing/remainingRoute";
import { formatRunListDate } from "@/lib/runLists/labels";
import type { ResolvedStop, RunListProgress } from "@/lib/runLists/progress";

/** Reanimated 4 ignores the list's rest thresholds, and a drop is reported only once its spring ends. */
const DRAG_SPRING_CONFIG = { stiffness: 500 };
/** The smallest usual heights of a row, and of the bars and the route card around the rows. */
const ROW_HEIGHT = 72;
const NON_ROW_HEIGHT = 520;
const ROWS_PER_BATCH = 5;
/** In screen heights, before and after the first scroll. */
const INITIAL_WINDOW_SIZE = 2;
const WINDOW_SIZE = 7;

function EditableRouteCard({
  runList,
  stops,
}: RunListProps & { stops: ResolvedStop[] }): ReactNode {
  const { route, origin, updateOrigin } = useMeasuredRoute();
  const optimization = useRouteOptimization(runList.id, updateOrigin);
  return (
    <RouteCard
      title={formatRunListDate(runList)}
      stops={stops}
      route={route}
      origin={origin}
      endPoint={runList.end_point}
      optimization={optimization}
    >
      <EndPointPicker
        runList={runList}
        updateOrigin={updateOrigin}
        onOptimize={optimization.startOptimization}
      />
    </RouteCard>
  );
}

function MeasuredStopRow(
  props: Omit<ComponentProps<typeof StopRow>, "legText">,
): ReactNode {
  const { route } = useMeasuredRoute();
  return <StopRow {...props} legText={describeLeg(props, route)} />;
}

export function EditableStopList({
  progress,
}: {
  progress: RunListProgress;
}): ReactNode {
  const { id: runListId, end_point: endPoint } = progress.runList;
  const { height } = useWindowDimensions();
  const visibleRowCount = Math.ceil((height - NON_ROW_HEIGHT) / ROW_HEIGHT);
  const updateRunList = useRunListUpdate();
  const requestRemoval = useStopRemoval(runListId);
  const refresh = useSyncRefresh();
  const { displayedStops: stops, listProps } = useStopDrag(progress);
  const stopCount = stops.length;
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
    <MeasuredRouteProvider stops={stops} endPoint={endPoint}>
      <DraggableFlatList
        {...listProps}
        renderItem={({ item: { stop }, drag, isActive }) => (
          <MeasuredStopRow
            {...stop}
            commands={commands}
            isDragged={isActive}
            onDragStart={drag}
          />
        )}
        ListHeaderComponent={
          <EditableRouteCard runList={progress.runList} stops={stops} />
        }
        refreshControl={<ThemedGestureRefreshControl {...refresh} />}
        animationConfig={DRAG_SPRING_CONFIG}
        // Without the extra row, the list would render its next batch before the map.
        initialNumToRender={Math.max(visibleRowCount, 0) + 1}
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
    </MeasuredRouteProvider>
  );
}
