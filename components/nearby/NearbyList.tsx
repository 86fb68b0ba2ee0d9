import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import {
  NearbyListHeader,
  type ListControls,
} from "@/components/nearby/NearbyListHeader";
import { NearbyRow } from "@/components/nearby/NearbyRow";
import { ActionBanner } from "@/components/ui/ActionBanner";
import { Banner } from "@/components/ui/Banner";
import { FlashList } from "@/components/ui/FlashList";
import { SPACING } from "@/constants/theme";
import {
  useRankedAssignments,
  type NearbyArea,
} from "@/hooks/nearby/useNearbyAssignments";
import { useCurrentTimeMs } from "@/hooks/useCurrentTime";
import type { LocationAccess } from "@/lib/device/adapters";
import { openAppSettings } from "@/lib/device/externalLinks";
import { formatCount, formatNumber } from "@/lib/format/text";
import { formatMiles } from "@/lib/location/distance";

/** Otherwise the list would scroll with its first row when a nearer one precedes it. */
const FIXED_SCROLL_POSITION = { disabled: true };

function NoPositionBanner({
  access,
}: {
  access: LocationAccess | null;
}): ReactNode {
  if (access === null || access === "precise") {
    return (
      <Banner
        tone="neutral"
        icon="locate"
        title="Looking for GPS"
        message="If it takes long, check that your phone’s location is on."
      />
    );
  }
  return (
    <ActionBanner
      tone="warning"
      icon="locate"
      title={
        access === "denied" ? "Location is off" : "Precise location is off"
      }
      message="Turn it on to see what’s nearest."
      action={{
        label: "Settings",
        accessibilityLabel: "Open settings",
        variant: "surface",
        onPress: openAppSettings,
      }}
    />
  );
}

interface NearbyListProps extends ListControls {
  area: NearbyArea;
  selectedIds: ReadonlySet<string>;
}

export function NearbyList({
  area,
  selectedIds,
  ...controls
}: NearbyListProps): ReactNode {
  const nowMs = useCurrentTimeMs();
  const { rankedItems, itemsInRange } = useRankedAssignments(area);
  const selectedItems = rankedItems.filter(({ assignment }) =>
    selectedIds.has(assignment.id),
  );
  const hasSelection = selectedItems.length > 0;

  function getTitle(): string {
    const totalText = formatCount(rankedItems.length, "assignment");
    if (hasSelection)
      return `${formatNumber(selectedItems.length)} of ${totalText}`;
    return area.rings
      ? `${formatNumber(itemsInRange.length)} within ${area.rings.outerMiles} miles`
      : totalText;
  }

  return (
    <>
      <NearbyListHeader
        {...controls}
        title={getTitle()}
        items={area.items}
        hasSelection={hasSelection}
      />
      <FlashList
        // A new selection starts at the top.
        key={selectedIds.values().next().value}
        data={hasSelection ? selectedItems : rankedItems}
        keyExtractor={({ assignment }) => assignment.id}
        renderItem={({ item: { miles, ...item }, index }) => (
          <NearbyRow
            {...item}
            distanceText={
              Number.isFinite(miles)
                ? formatMiles(miles, item.destination?.location?.isApproximate)
                : null
            }
            isFirst={index === 0}
            nowMs={nowMs}
          />
        )}
        ListHeaderComponent={
          area.mapCentre && area.access === "precise" ? null : (
            <View style={styles.banner}>
              <NoPositionBanner access={area.access} />
            </View>
          )
        }
        maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.screen },
});
