import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { ToastSlot, ToastView } from "@/components/root/ToastView";
import { Column, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { Overlay } from "@/components/ui/Overlay";
import { Text } from "@/components/ui/Text";
import { COLORS, SPACING } from "@/constants/theme";
import { ColorSchemeContext } from "@/context/ThemeContext";

/** Caps the font scale of overlay text, so that the image keeps its space. */
export const MAX_OVERLAY_FONT_SCALE = 1.3;

interface DarkOverlayProps extends PropsWithChildren {
  accessibilityLabel: string;
  onClose(): void;
}

/** Covers the whole window, a tablet's drawer included, and is dark in both themes. */
export function DarkOverlay({
  accessibilityLabel,
  onClose,
  children,
}: DarkOverlayProps): ReactNode {
  return (
    <Overlay onRequestClose={onClose}>
      <ColorSchemeContext value="dark">
        <StatusBar style="light" />
        <SafeAreaView
          role="dialog"
          aria-label={accessibilityLabel}
          onAccessibilityEscape={onClose}
          style={styles.window}
        >
          {children}
        </SafeAreaView>
      </ColorSchemeContext>
    </Overlay>
  );
}

interface DarkOverlayHeaderProps extends PropsWithChildren {
  title: string;
  closeLabel: string;
  onClose(): void;
}

/** `children` render opposite the title. A toast goes below it, so that no control moves. */
export function DarkOverlayHeader({
  title,
  closeLabel,
  onClose,
  children,
}: DarkOverlayHeaderProps): ReactNode {
  return (
    <>
      <Row gap={SPACING.small} style={styles.header}>
        <IconButton
          icon="close"
          variant="secondary"
          accessibilityLabel={closeLabel}
          onPress={onClose}
        />
        <Column fill>
          <Text
            variant="title"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
          >
            {title}
          </Text>
        </Column>
        {children}
      </Row>
      <ToastSlot>
        <ToastView variant="card" />
      </ToastSlot>
    </>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: COLORS.dark.background },
  header: { paddingHorizontal: SPACING.gap, paddingVertical: 6 },
});
