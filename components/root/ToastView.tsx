import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { TONE_ICONS } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useOverlayStore, type Toast } from "@/context/OverlayContext";
import { ColorSchemeContext } from "@/context/ThemeContext";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useLayout } from "@/hooks/useLayout";

const SUCCESS_DURATION_MS = 2_500;
const NOTICE_DURATION_MS = 8_000;
const HEADER_CLEARANCE = 66;

function isNotice({ tone = "success", action }: Toast): boolean {
  return tone !== "success" || action !== undefined;
}

/**
 * Renders the toast of `useToast` below the header, clear of the keyboard. It is deferred
 * while an urgent overlay is open.
 */
export function ToastView(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const store = useOverlayStore();
  const toast = useStore(store, (state) =>
    state.overlays.some(({ isUrgent }) => isUrgent) ? null : state.toast,
  );

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => store.setState({ toast: null }),
      isNotice(toast) ? NOTICE_DURATION_MS : SUCCESS_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [store, toast]);

  if (!toast) return null;
  return (
    <View style={[styles.container, { top: insets.top + HEADER_CLEARANCE }]}>
      <ColorSchemeContext value="dark">
        {isNotice(toast) ? (
          <NoticeToast
            {...toast}
            onDismiss={() => store.setState({ toast: null })}
          />
        ) : (
          <SuccessToast message={toast.message} />
        )}
      </ColorSchemeContext>
    </View>
  );
}

/** Touches pass through it, so that it never delays the next action. */
function SuccessToast({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  return (
    <Row
      gap={SPACING.small}
      role="status"
      style={[styles.card, styles.success]}
    >
      <Icon name={TONE_ICONS.success} color="success" />
      <Text variant="bodyStrong">{message}</Text>
    </Row>
  );
}

function NoticeToast({
  title,
  message,
  tone = "success",
  action,
  onDismiss,
}: Toast & { onDismiss(): void }): ReactNode {
  const styles = useStyles();
  const { hasLargeText } = useLayout();

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Row gap={0} role="status" style={[styles.card, styles.notice]}>
      <Icon name={TONE_ICONS[tone]} size={22} color={tone} />
      <Row
        gap={SPACING.tiny}
        fill
        wrap
        style={[
          styles.noticeContent,
          hasLargeText && action && styles.stackedContent,
        ]}
      >
        <Column
          gap={2}
          style={[styles.message, hasLargeText && styles.fullWidthMessage]}
        >
          {title ? <Text variant="bodyStrong">{title}</Text> : null}
          <Text variant={title ? "caption" : "bodyStrong"} color="text">
            {message}
          </Text>
        </Column>
        {action && (
          <Button
            label={action.label}
            variant="secondary"
            size="small"
            onPress={runAction}
          />
        )}
      </Row>
      <IconButton
        icon="close"
        color="secondaryText"
        accessibilityLabel="Dismiss message"
        onPress={onDismiss}
      />
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: "absolute",
    left: SPACING.gap,
    right: SPACING.gap,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  card: {
    borderWidth: 1,
    borderColor: colors.neutralFill,
    backgroundColor: colors.background,
    boxShadow: "0 6px 20px rgba(0, 0, 0, 0.3)",
  },
  success: {
    maxWidth: "100%",
    paddingVertical: 10,
    paddingLeft: SPACING.gap,
    paddingRight: SPACING.screen,
    borderRadius: RADII.sheet,
    pointerEvents: "none",
  },
  notice: {
    width: "100%",
    maxWidth: SIZES.maxContentWidth,
    padding: SPACING.tiny,
    paddingLeft: SPACING.card,
    borderRadius: RADII.card,
  },
  noticeContent: { marginLeft: 10 },
  stackedContent: { paddingBottom: SPACING.small },
  message: { flexBasis: "55%", flexGrow: 1, paddingVertical: SPACING.small },
  fullWidthMessage: { flexBasis: "100%" },
}));
