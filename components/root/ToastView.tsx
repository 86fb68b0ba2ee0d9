import {
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { TONE_ICONS } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { MaxFontScaleContext, Text } from "@/components/ui/Text";
import { MAX_BAR_FONT_SCALE, RADII, SIZES, SPACING } from "@/constants/theme";
import {
  IsTopLayerContext,
  useOverlayStore,
  type Toast,
} from "@/context/OverlayContext";
import { ColorSchemeContext } from "@/context/ThemeContext";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useLayout } from "@/hooks/useLayout";

const SUCCESS_DURATION_MS = 2_500;
const NOTICE_DURATION_MS = 8_000;
const HEADER_CLEARANCE = 66;

function isNotice({ tone = "success", action }: Toast): boolean {
  return tone !== "success" || action !== undefined;
}

/** A toast is deferred while an urgent overlay is open. */
function useVisibleToast(): Toast | null {
  return useStore(useOverlayStore(), (state) =>
    state.overlays.some(({ isUrgent }) => isUrgent) ? null : state.toast,
  );
}

/**
 * Renders `children` while a toast is visible and no overlay covers the slot. The toast
 * thus takes its own space in the layout of a screen or sheet, and covers nothing.
 */
export function ToastSlot({ children }: PropsWithChildren): ReactNode {
  const id = useId();
  const store = useOverlayStore();
  const isTopLayer = useContext(IsTopLayerContext);
  const hasToast = useStore(
    store,
    (state) => state.toast !== null && state.toastSlotId === id,
  );

  useLayoutEffect(() => {
    if (!isTopLayer) return;
    store.setState({ toastSlotId: id });
    return () => {
      if (store.getState().toastSlotId === id)
        store.setState({ toastSlotId: null });
    };
  }, [id, isTopLayer, store]);

  return hasToast ? children : null;
}

/** Expires the toast, and floats it over a view that has no `ToastSlot`, such as Sign In. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const store = useOverlayStore();
  const toast = useVisibleToast();
  const hasSlot = useStore(store, (state) => state.toastSlotId !== null);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => store.setState({ toast: null }),
      isNotice(toast) ? NOTICE_DURATION_MS : SUCCESS_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [store, toast]);

  if (!toast || hasSlot) return null;
  return (
    <View
      style={[
        styles.floating,
        {
          top: insets.top + HEADER_CLEARANCE,
          pointerEvents: isNotice(toast) ? "box-none" : "none",
        },
      ]}
    >
      <ToastView variant="card" />
    </View>
  );
}

interface ToastViewProps {
  /** A `bar` spans its screen from edge to edge. */
  variant: "bar" | "card";
  /** Aligns the text with the screen's content. */
  maxWidth?: number;
}

export function ToastView(props: ToastViewProps): ReactNode {
  const store = useOverlayStore();
  const toast = useVisibleToast();
  if (!toast) return null;
  return (
    <ColorSchemeContext value="dark">
      <ToastFrame {...props}>
        {isNotice(toast) ? (
          <NoticeToast
            {...toast}
            onDismiss={() => store.setState({ toast: null })}
          />
        ) : (
          <SuccessToast message={toast.message} />
        )}
      </ToastFrame>
    </ColorSchemeContext>
  );
}

function ToastFrame({
  variant,
  maxWidth,
  children,
}: PropsWithChildren<ToastViewProps>): ReactNode {
  const styles = useStyles();
  return (
    <View role="status" style={[styles.frame, styles[variant]]}>
      <View style={[styles.content, { maxWidth }]}>
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
          {children}
        </MaxFontScaleContext>
      </View>
    </View>
  );
}

function SuccessToast({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={10} style={styles.success}>
      <Icon name={TONE_ICONS.success} size={22} color="success" />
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
    <Row gap={0} style={styles.notice}>
      <Icon name={TONE_ICONS[tone]} size={22} color={tone} />
      <Row
        gap={SPACING.small}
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
            variant="surface"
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
  floating: { position: "absolute", left: 0, right: 0 },
  frame: {
    alignItems: "center",
    borderColor: colors.neutralFill,
    backgroundColor: colors.inset,
  },
  bar: { borderTopWidth: 1 },
  card: {
    alignSelf: "center",
    width: "94%",
    maxWidth: SIZES.maxContentWidth,
    marginBottom: SPACING.small,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  content: { width: "100%" },
  success: {
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.small,
    paddingHorizontal: SPACING.screen,
  },
  notice: { padding: SPACING.tiny, paddingLeft: SPACING.screen },
  noticeContent: { marginLeft: 10 },
  stackedContent: { paddingBottom: SPACING.small },
  message: { flexBasis: "55%", flexGrow: 1, paddingVertical: SPACING.small },
  fullWidthMessage: { flexBasis: "100%" },
}));
