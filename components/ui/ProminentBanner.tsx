import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Column } from "@/components/ui/Flex";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";

const TONE_COLORS = {
  danger: { backgroundColor: "alert", color: "onAlert" },
  success: { backgroundColor: "success", color: "onPrimary" },
} as const;

interface ProminentBannerProps extends PropsWithChildren {
  tone: keyof typeof TONE_COLORS;
  icon: IconName;
  title: string;
  message: string;
}

/** A solid-colour banner for a result that permits or forbids a recovery. */
export function ProminentBanner({
  tone,
  icon,
  title,
  message,
  children,
}: ProminentBannerProps): ReactNode {
  const { colors } = useTheme();
  const { backgroundColor, color } = TONE_COLORS[tone];
  return (
    <Column
      gap={SPACING.screen}
      style={[styles.banner, { backgroundColor: colors[backgroundColor] }]}
    >
      <Column
        gap={SPACING.small}
        align="center"
        role="alert"
        aria-live="assertive"
      >
        <Icon name={icon} size={56} color={color} />
        <Text variant="display" color={color} align="center" role="heading">
          {title}
        </Text>
        <Text color={color} align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.large,
    borderRadius: RADII.pill,
  },
});
