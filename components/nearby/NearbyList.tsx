import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { NearbyRow } from "@/components/nearby/NearbyRow";
import { ActionBanner } from "@/components/ui/ActionBanner";
import { Banner } from "@/components/ui/Banner";
import { FlashList } from "@/components/ui/FlashList";
import { SPACING } from "@/constants/theme";
import { useCurrentTimeMs } from "@/hooks/useCurrentTime";
import type { LocationAccess } from "@/lib/device/adapters";
import { openAppSettings } from "@/lib/device/externalLinks";
import { formatMiles } from "@/lib/location/distance";
import type { RankedAssignment } from "@/lib/nearby/nearbyAssignments";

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

interface NearbyListProps {
  items: RankedAssignment[];
  hasPosition: boolean;
  access: LocationAccess | null;
}

export function NearbyList({
  items,
  hasPosition,
  access,
}: NearbyListProps): ReactNode {
  const nowMs = useCurrentTimeMs();
  return (
    <FlashList
      data={items}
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
        hasPosition ? null : (
          <View style={styles.banner}>
            <NoPositionBanner access={access} />
          </View>
        )
      }
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.screen },
});
