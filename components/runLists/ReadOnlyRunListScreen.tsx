import { useMemo, type ReactNode } from "react";
import { View } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { listStyles } from "@/components/runLists/listStyles";
import { RouteCard } from "@/components/runLists/RouteCard";
import type { RunListProps } from "@/components/runLists/RunListRoute";
import { StopRow } from "@/components/runLists/StopRow";
import { FlashList } from "@/components/ui/FlashList";
import { IconCaption } from "@/components/ui/IconCaption";
import { ThemedRefreshControl } from "@/components/ui/ThemedRefreshControl";
import { useRunListProgress } from "@/hooks/runLists/useRunListProgress";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useSyncRefresh } from "@/hooks/useSyncRefresh";
import { joinDetails } from "@/lib/format/text";
import {
  describeLeg,
  measureRemainingRoute,
} from "@/lib/routing/remainingRoute";
import { formatRunListDate } from "@/lib/runLists/labels";

/** An agent's list as a manager sees it. */
export function ReadOnlyRunListScreen({ runList }: RunListProps): ReactNode {
  const refresh = useSyncRefresh();
  const { stops } = useRunListProgress(runList);
  const endPoint = runList.end_point;
  const route = useMemo(
    () => measureRemainingRoute(stops, null, { endPoint }),
    [endPoint, stops],
  );
  const agentName = useOfflineState(
    ({ users }) => users.get(runList.agent_id)?.display_name,
  );
  return (
    <Screen title={runList.name}>
      <View style={listStyles.container}>
        <FlashList
          data={stops}
          keyExtractor={(stop) => stop.assignmentId}
          renderItem={({ item }) => (
            <StopRow {...item} legText={describeLeg(item, route)} />
          )}
          ListHeaderComponent={
            <RouteCard
              title={joinDetails(agentName, formatRunListDate(runList))}
              stops={stops}
              route={route}
              origin={null}
              endPoint={endPoint}
            >
              {endPoint && (
                <IconCaption icon="flag" text={`Ends at ${endPoint.name}`} />
              )}
            </RouteCard>
          }
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={<ThemedRefreshControl {...refresh} />}
          contentContainerStyle={listStyles.content}
        />
      </View>
    </Screen>
  );
}
