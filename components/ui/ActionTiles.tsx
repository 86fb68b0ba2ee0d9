import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { TouchableCard } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useLayout } from "@/hooks/useLayout";

export interface TileAction {
  icon: IconName;
  /** May contain a line break, to give a row of tiles the same number of lines. */
  label: string;
  onPress(): void;
}

/** A row of equal shortcut tiles; two to a line with large text. */
export function ActionTiles({ actions }: { actions: TileAction[] }): ReactNode {
  const { hasLargeText } = useLayout();
  return (
    <Row gap={SPACING.small} align="stretch" wrap>
      {actions.map(({ icon, label, onPress }) => (
        <TouchableCard
          key={label}
          accessibilityLabel={label.replace("\n", " ")}
          onPress={() => onPress()}
          style={[styles.tile, hasLargeText && styles.wideTile]}
        >
          <Icon name={icon} size={22} />
          <Text variant="captionStrong" align="center" style={styles.label}>
            {label}
          </Text>
        </TouchableCard>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: 0,
    flexGrow: 1,
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACING.tiny,
    paddingVertical: SPACING.gap,
  },
  wideTile: { flexBasis: "45%" },
  label: { fontSize: 13, lineHeight: 16 },
});
