import { useState, type ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { ActionSheet, type SheetAction } from "@/components/ui/ActionSheet";
import { Avatar } from "@/components/ui/Avatar";
import { Column, Row } from "@/components/ui/Flex";
import { Icon, type IconName } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SIZES, SPACING, type Tone } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import { useLayout } from "@/hooks/useLayout";

export interface TeamRowStatus {
  icon: IconName;
  text: string;
  tone: Tone;
}

interface TeamRowProps {
  name: string;
  details: string;
  statuses: TeamRowStatus[];
  isMuted: boolean;
  isLoading: boolean;
  menuSubtitle: string;
  menuActions: SheetAction[];
  /** Defaults to opening the menu. */
  onPress?(): void;
}

/** A member or an invitation, with the button that opens its menu. */
export function TeamRow({
  name,
  details,
  statuses,
  isMuted,
  isLoading,
  menuSubtitle,
  menuActions,
  onPress,
}: TeamRowProps): ReactNode {
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <Row gap={0} style={styles.row}>
      <Touchable
        accessibilityLabel={[
          name,
          details,
          ...statuses.map(({ text }) => text),
        ].join(", ")}
        disabled={isLoading}
        onPress={onPress ?? (() => setIsMenuOpen(true))}
        style={styles.summary}
      >
        {!hasLargeText && <Avatar name={name} isMuted={isMuted} />}
        <Column gap={1} fill>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption">{details}</Text>
          {statuses.map(({ icon, text, tone }) => (
            <Row key={icon} gap={5}>
              <Icon name={icon} size={14} color={tone} />
              <Text variant="caption" color={tone}>
                {text}
              </Text>
            </Row>
          ))}
        </Column>
      </Touchable>
      {isLoading ? (
        <ActivityIndicator
          aria-label={`Updating ${name}`}
          color={colors.text}
          style={styles.spinner}
        />
      ) : (
        <IconButton
          icon="ellipsis-horizontal"
          variant="secondary"
          accessibilityLabel={`Actions for ${name}`}
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      {isMenuOpen && (
        <ActionSheet
          title={name}
          subtitle={menuSubtitle}
          actions={menuActions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: 10 },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    paddingLeft: SPACING.card,
    paddingVertical: SPACING.gap,
  },
  spinner: { width: SIZES.touchTarget },
});
