import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { TONE_ICONS } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useOverlayStore, type Toast } from "@/context/OverlayContext";
import { ColorSchemeContext } from "@/context/ThemeContext";
import { createStylesHook } from "@/hooks/createStylesHook";

const CONFIRMATION_DURATION_MS = 2_500;
const NOTICE_DURATION_MS = 8_000;
const HEADER_CLEARANCE = 66;

/** Shows the toast of `useToast` below the header, where no keyboard covers it. */
export function ToastView(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const store = useOverlayStore();
  const toast = useStore(store, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const durationMs =
      toast.tone || toast.action
        ? NOTICE_DURATION_MS
        : CONFIRMATION_DURATION_MS;
    const timer = setTimeout(() => store.setState({ toast: null }), durationMs);
    return () => clearTimeout(timer);
  }, [store, toast]);

  if (!toast) return null;
  return (
    <View style={[styles.container, { top: insets.top + HEADER_CLEARANCE }]}>
      <ColorSchemeContext value="dark">
        <ToastCard
          {...toast}
          onDismiss={() => store.setState({ toast: null })}
        />
      </ColorSchemeContext>
    </View>
  );
}

function ToastCard({
  message,
  tone = "success",
  action,
  onDismiss,
}: Toast & { onDismiss(): void }): ReactNode {
  const styles = useStyles();

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Row gap={10} role="status" style={styles.card}>
      <Icon name={TONE_ICONS[tone]} size={22} color={tone} />
      <Text variant="bodyStrong" style={styles.message}>
        {message}
      </Text>
      {action ? (
        <Button
          label={action.label}
          variant="secondary"
          size="small"
          onPress={runAction}
        />
      ) : (
        <IconButton
          icon="close"
          color="secondaryText"
          accessibilityLabel="Dismiss message"
          onPress={onDismiss}
        />
      )}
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
    width: "100%",
    maxWidth: SIZES.maxContentWidth,
    padding: SPACING.tiny,
    paddingLeft: SPACING.card,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.neutralFill,
    backgroundColor: colors.background,
    boxShadow: "0 6px 20px rgba(0, 0, 0, 0.3)",
  },
  message: { flex: 1, paddingVertical: SPACING.small },
}));
