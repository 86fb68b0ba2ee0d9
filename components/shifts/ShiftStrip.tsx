import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Row } from "@/components/ui/Flex";
import { Icon, type IconName } from "@/components/ui/Icon";
import { MaxFontScaleContext, Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADII, SIZES, SPACING, type Tone } from "@/constants/theme";
import { useOverlayStore } from "@/context/OverlayContext";
import { useRuntime } from "@/context/RuntimeContext";
import { useTheme } from "@/context/ThemeContext";
import { useShiftState } from "@/hooks/shifts/useShiftState";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useOfflineState } from "@/hooks/useOfflineState";
import type { ActiveShift } from "@/lib/shifts/types";
import type { OfflineState } from "@/lib/store/types";

const MAX_STRIP_FONT_SCALE = 1.3;

interface Appearance {
  tone: Tone;
  icon: IconName;
  text: string;
}

const APPEARANCES = {
  off: {
    tone: "neutral",
    icon: "moon",
    text: "Off shift · no alerts in other apps",
  },
  interrupted: {
    tone: "warning",
    icon: "warning",
    text: "Your shift has ended",
  },
  active: {
    tone: "success",
    icon: "radio",
    text: "On shift · holds reach you in any app",
  },
  connecting: { tone: "neutral", icon: "sync", text: "On shift · connecting" },
  offline: {
    tone: "warning",
    icon: "cloud-offline",
    text: "On shift · offline, holds can’t reach you",
  },
  limited: {
    tone: "warning",
    icon: "warning",
    text: "Keep Hookline open to get holds",
  },
  expiring: { tone: "warning", icon: "time", text: "Your shift ends soon" },
} satisfies Record<string, Appearance>;

function getStripState(
  { isChecking, isExpiring, limitation }: ActiveShift,
  connectionState: OfflineState["connectionState"],
): keyof typeof APPEARANCES {
  if (isExpiring) return "expiring";
  if (connectionState === "offline") return "offline";
  if (limitation) return "limited";
  return isChecking || connectionState !== "online" ? "connecting" : "active";
}

function Strip({
  tone,
  icon,
  text,
  children,
}: PropsWithChildren<Appearance>): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Row
      gap={0}
      style={{
        backgroundColor: colors[`${tone}Surface`],
        paddingLeft: insets.left + SPACING.screen,
        paddingRight: insets.right + SPACING.small,
      }}
    >
      <MaxFontScaleContext value={MAX_STRIP_FONT_SCALE}>
        <Icon name={icon} size={16} color={tone} />
        <Text
          variant="captionStrong"
          color={tone}
          aria-live="polite"
          style={styles.text}
        >
          {text}
        </Text>
        {children}
      </MaxFontScaleContext>
    </Row>
  );
}

function StripLink({
  label,
  accessibilityLabel,
  tone,
  onPress,
}: {
  label: string;
  accessibilityLabel: string;
  tone: Tone;
  onPress(): void;
}): ReactNode {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={styles.target}
    >
      <Text variant="caption" color={tone} style={styles.link}>
        {label}
      </Text>
    </Touchable>
  );
}

function ActiveShiftStrip({ shift }: { shift: ActiveShift }): ReactNode {
  const { sessionManager, shiftManager } = useRuntime();
  const overlayStore = useOverlayStore();
  const requestConfirmation = useConfirmation();
  const stripState = useOfflineState(({ connectionState }) =>
    getStripState(shift, connectionState),
  );
  const appearance = APPEARANCES[stripState];

  async function endShift(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "End your shift?",
      message:
        "Holds will show only while Hookline is open, and this phone stops sharing your position.",
      confirmLabel: "End shift",
      cancelLabel: "Stay on shift",
    });
    if (isConfirmed) await shiftManager.endShift();
  }

  // A screen reader's activation is no touch, so the activity is recorded here too.
  function extendShift(): void {
    sessionManager.recordActivity();
    shiftManager.refreshShift();
  }

  return (
    <Strip {...appearance}>
      {stripState === "limited" && (
        <StripLink
          label="Why?"
          accessibilityLabel="Why keep Hookline open?"
          tone={appearance.tone}
          onPress={() => overlayStore.setState({ shiftPrompt: {} })}
        />
      )}
      {stripState === "expiring" && (
        <StripLink
          label="Stay on"
          accessibilityLabel="Stay on shift"
          tone={appearance.tone}
          onPress={extendShift}
        />
      )}
      <StripLink
        label="End"
        accessibilityLabel="End shift"
        tone={appearance.tone}
        onPress={endShift}
      />
    </Strip>
  );
}

/** Says whether holds can reach the phone. Off shift, it renders nothing. */
export function ShiftStrip({
  isWarningOnly,
}: {
  /** Shows the strip only when the agent must act to keep getting holds. */
  isWarningOnly: boolean;
}): ReactNode {
  const shift = useShiftState((state) => state.activeShift);
  if (!shift || (isWarningOnly && !shift.limitation)) return null;
  return <ActiveShiftStrip shift={shift} />;
}

/** Takes the place of `ShiftStrip` on Home, so starting a shift moves no control. */
export function StartShiftStrip(): ReactNode {
  const { colors } = useTheme();
  const { shiftManager } = useRuntime();
  const overlayStore = useOverlayStore();
  const isOnShift = useShiftState((state) => state.activeShift !== null);
  const wasInterrupted = useShiftState((state) => state.wasInterrupted);
  if (isOnShift) return null;

  function startShift(): void {
    if (shiftManager.store.getState().hasPreviousShift)
      void shiftManager.startShift();
    else overlayStore.setState({ shiftPrompt: {} });
  }

  return (
    <Strip {...APPEARANCES[wasInterrupted ? "interrupted" : "off"]}>
      <Touchable
        accessibilityLabel="Start shift"
        onPress={startShift}
        style={styles.target}
      >
        <Row style={[styles.startButton, { backgroundColor: colors.primary }]}>
          <Text variant="captionStrong" color="onPrimary">
            Start shift
          </Text>
        </Row>
      </Touchable>
    </Strip>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, marginLeft: SPACING.small, marginVertical: SPACING.tiny },
  target: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.small,
  },
  link: { textDecorationLine: "underline" },
  startButton: {
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.small,
    borderRadius: RADII.pill,
  },
});
