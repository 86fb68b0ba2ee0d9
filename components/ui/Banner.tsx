import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Column, Row } from "@/components/ui/Flex";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING, type Tone } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import { useLayout } from "@/hooks/useLayout";

export const TONE_ICONS: Record<Tone, IconName> = {
  info: "information-circle",
  warning: "warning",
  success: "checkmark-circle",
  danger: "alert-circle",
  neutral: "information-circle",
};

interface BannerProps extends PropsWithChildren {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  trailing?: ReactNode;
}

/** A tinted notice. `children` render below the text. */
export function Banner({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  trailing,
  children,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const messageText = message ? (
    <Text variant="caption" color={tone}>
      {message}
    </Text>
  ) : null;
  return (
    <Column
      gap={hasLargeText ? SPACING.small : SPACING.gap}
      role={tone === "danger" ? "alert" : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[`${tone}Surface`] }]}
    >
      <Row gap={10}>
        <Icon name={icon} size={message ? 22 : 18} color={tone} />
        <Column gap={1} fill>
          <Text variant={message ? "bodyStrong" : "captionStrong"} color={tone}>
            {title}
          </Text>
          {!hasLargeText && messageText}
        </Column>
        {trailing}
      </Row>
      {hasLargeText && messageText}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: SPACING.card,
    paddingVertical: 11,
    borderRadius: RADII.control,
  },
});
