import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { formatNumber } from "@/lib/format/text";
import type { NearbyAssignment } from "@/lib/nearby/nearbyAssignments";

export interface ListControls {
  isMapHidden: boolean;
  onMapToggle(): void;
  onSelect(records: { id: string }[]): void;
}

interface NearbyListHeaderProps extends ListControls {
  title: string;
  items: NearbyAssignment[];
  hasSelection: boolean;
}

export const NearbyListHeader = memo(function NearbyListHeader({
  title,
  items,
  hasSelection,
  isMapHidden,
  onMapToggle,
  onSelect,
}: NearbyListHeaderProps): ReactNode {
  const unlocatedAssignments = items
    .filter(({ destination }) => !destination?.location)
    .map(({ assignment }) => assignment);
  return (
    <Row gap={0} style={styles.header}>
      <Row gap={0} justify="space-between" wrap fill>
        <Text variant="label" role="heading" style={styles.title}>
          {title}
        </Text>
        {hasSelection && (
          <Chip role="button" label="Show all" onPress={() => onSelect([])} />
        )}
        {!hasSelection && unlocatedAssignments.length > 0 && (
          <Chip
            role="button"
            label={`${formatNumber(unlocatedAssignments.length)} not on the map`}
            onPress={() => onSelect(unlocatedAssignments)}
          />
        )}
      </Row>
      <IconButton
        icon={isMapHidden ? "map-outline" : "list"}
        accessibilityLabel={isMapHidden ? "Show map" : "Hide map"}
        onPress={onMapToggle}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.tiny, paddingHorizontal: SPACING.screen },
  title: { paddingVertical: SPACING.tiny },
});
