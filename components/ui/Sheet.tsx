import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import {
  KeyboardAvoidingView,
  useKeyboardState,
} from "react-native-keyboard-controller";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ToastSlot, ToastView } from "@/components/root/ToastView";
import { Column, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { Overlay } from "@/components/ui/Overlay";
import { SheetContent } from "@/components/ui/SheetContent";
import { MaxFontScaleContext, Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MAX_BAR_FONT_SCALE, RADII, SIZES, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useLayout } from "@/hooks/useLayout";

const ENTRANCE_DURATION_MS = 180;
const ENTRANCE_DISTANCE = 80;
const MAX_TITLE_FONT_SCALE = 1.7;

export interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** A row of buttons that stays above the keyboard. */
  footer?: ReactNode;
}

/** A bottom sheet with scrolling content, open while mounted. */
export function Sheet(props: SheetProps): ReactNode {
  return (
    <Overlay onRequestClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({
  title,
  subtitle,
  onClose,
  footer,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasCompactHeight } = useLayout();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const areBarsPinned = !(hasCompactHeight && isKeyboardVisible);
  const bottomPadding = Math.max(insets.bottom, SPACING.screen);
  const offset = useSharedValue(ENTRANCE_DISTANCE);
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  useEffect(
    () => offset.set(withTiming(0, { duration: ENTRANCE_DURATION_MS })),
    [offset],
  );

  const headerRow = (
    <Row style={styles.header}>
      <Column gap={2} fill>
        <Text
          variant="title"
          role="heading"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <IconButton
        icon="close"
        variant="secondary"
        accessibilityLabel="Dismiss"
        onPress={onClose}
      />
    </Row>
  );
  const footerRow = footer ? (
    <Row gap={10} wrap style={styles.footer}>
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        {footer}
      </MaxFontScaleContext>
    </Row>
  ) : null;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={SPACING.gap - bottomPadding}
      style={[styles.backdrop, { paddingTop: insets.top + SPACING.large }]}
    >
      <Touchable
        role="none"
        accessibilityLabel="Backdrop"
        aria-hidden
        accessible={false}
        focusable={false}
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
        pressedStyle={null}
      />
      <ToastSlot>
        <ToastView variant="card" />
      </ToastSlot>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.panel, { paddingBottom: bottomPadding }, entranceStyle]}
      >
        {areBarsPinned && headerRow}
        <SheetContent>
          {!areBarsPinned && headerRow}
          <Column style={styles.content}>{children}</Column>
          {!areBarsPinned && footerRow}
        </SheetContent>
        {areBarsPinned && footerRow}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    overflow: "hidden",
    backgroundColor: colors.backdrop,
  },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: SIZES.maxContentWidth,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    padding: SPACING.gap,
    paddingLeft: SPACING.screen,
    paddingBottom: SPACING.tiny,
  },
  title: { fontSize: 20, lineHeight: 25 },
  content: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.small,
  },
  footer: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.gap },
}));
