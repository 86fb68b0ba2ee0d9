import { Stack } from "expo-router";
import { useCallback, useState, type ReactNode } from "react";
import { View } from "react-native";

import { EmptyListContent } from "@/components/assignments/list/EmptyListContent";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { MAP_SCREEN_OPTIONS } from "@/components/map/OfflineMap";
import { NearbyList } from "@/components/nearby/NearbyList";
import { NearbyMap } from "@/components/nearby/NearbyMap";
import { NearestStopsButton } from "@/components/nearby/NearestStopsButton";
import { FirstSyncGuard } from "@/components/sync/FirstSyncGuard";
import { EmptyState } from "@/components/ui/EmptyState";
import { SkeletonBlock } from "@/components/ui/Skeleton";
import { SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import {
  useNearbyArea,
  type NearbyArea,
} from "@/hooks/nearby/useNearbyAssignments";
import { useLayout } from "@/hooks/useLayout";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useSyncRefresh } from "@/hooks/useSyncRefresh";

function EmptyContent(): ReactNode {
  const refresh = useSyncRefresh();
  const hasAssignments = useOfflineState((state) => state.assignments.size > 0);
  if (!hasAssignments) return <EmptyListContent />;
  return (
    <ScrollContent refresh={refresh}>
      <FirstSyncGuard>
        <EmptyState
          icon="map"
          title="Nothing left to find"
          message="New assignments show up here as the office sends them."
        />
      </FirstSyncGuard>
    </ScrollContent>
  );
}

function NearbyContent({ area }: { area: NearbyArea }): ReactNode {
  const styles = useStyles();
  const { isLandscape } = useLayout();
  const [isMapHidden, setIsMapHidden] = useState(false);
  const [selectedIds, setSelectedIds] = useState(new Set<string>());
  const selectRecords = useCallback(
    (records: { id: string }[]) =>
      setSelectedIds(new Set(records.map(({ id }) => id))),
    [],
  );

  if (area.isLoading) {
    return (
      <View style={styles.skeleton}>
        <SkeletonBlock height={320} />
      </View>
    );
  }
  if (area.items.length === 0) return <EmptyContent />;
  return (
    <View style={[styles.content, isLandscape && styles.sideBySide]}>
      <NearbyMap
        area={area}
        selectedIds={selectedIds}
        isHidden={isMapHidden}
        onSelect={selectRecords}
      />
      <View style={styles.panel}>
        <NearbyList
          area={area}
          selectedIds={selectedIds}
          isMapHidden={isMapHidden}
          onMapToggle={() => setIsMapHidden(!isMapHidden)}
          onSelect={selectRecords}
        />
      </View>
    </View>
  );
}

export function NearbyScreen(): ReactNode {
  const area = useNearbyArea();
  return (
    <Screen
      title="Nearby"
      navigationButton="menu"
      contentLayout="fullWidth"
      footer={area.rings && <NearestStopsButton area={area} />}
    >
      <Stack.Screen options={MAP_SCREEN_OPTIONS} />
      <NearbyContent area={area} />
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  skeleton: { padding: SPACING.screen },
  content: { flex: 1, gap: 1, backgroundColor: colors.border },
  sideBySide: { flexDirection: "row" },
  panel: { flex: 1, backgroundColor: colors.surface },
}));
