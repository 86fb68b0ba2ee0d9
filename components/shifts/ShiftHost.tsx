import { type ReactNode, useEffect, useState } from "react";
import { useStore } from "zustand";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useAdapters } from "@/context/AdaptersContext";
import { type ShiftPrompt, useOverlayStore } from "@/context/OverlayContext";
import { useRuntime } from "@/context/RuntimeContext";
import { useShiftState } from "@/hooks/shifts/useShiftState";
import { openAppSettings } from "@/lib/device/externalLinks";
import type { ShiftLimitation } from "@/lib/shifts/types";

const SHIFT_FACTS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: "notifications",
    title: "Holds reach you in any app",
    text: "Your phone sounds even when it’s locked, and your photos keep uploading.",
  },
  {
    icon: "location",
    title: "Your office sees where you are",
    text: "Only your latest position, and only while you’re on shift. No trail is kept.",
  },
  {
    icon: "time",
    title: "End it whenever you like",
    text: "It also ends when you sign out, or after 12 hours without touching Hookline.",
  },
];

const LIMITATION_DETAILS: Record<
  ShiftLimitation,
  { title: string; message: string; isInAppSettings?: true }
> = {
  unsupported: {
    title: "This version can’t run in the background",
    message: "Ask your office for the installed Hookline app.",
  },
  location_denied: {
    title: "Hookline can’t use your location",
    message: "It needs that to run in the background. Allow it in Settings.",
    isInAppSettings: true,
  },
  location_approximate: {
    title: "Precise location is off",
    message:
      "Hookline needs it to run in the background. Turn it on in Settings.",
    isInAppSettings: true,
  },
  location_off: {
    title: "This phone’s location is off",
    message: "Turn it on, so that Hookline can run in the background.",
  },
  notifications_off: {
    title: "Hookline’s notifications are off or silent",
    message: "Allow them in Settings, with sound.",
    isInAppSettings: true,
  },
  no_location_updates: {
    title: "Hookline isn’t getting your location",
    message: "Move into the open, and turn off battery saving for Hookline.",
  },
};

function ShiftFacts(): ReactNode {
  return SHIFT_FACTS.map(({ icon, title, text }) => (
    <Row key={title} align="flex-start">
      <IconTile icon={icon} />
      <Column gap={1} fill>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption">{text}</Text>
      </Column>
    </Row>
  ));
}

/** Offers a shift. Once one runs, it explains its limitation. */
function ShiftSheet({ openMap }: ShiftPrompt): ReactNode {
  const { shiftManager } = useRuntime();
  const overlayStore = useOverlayStore();
  const activeShift = useShiftState((state) => state.activeShift);
  const [isStarting, setIsStarting] = useState(false);

  function closeSheet(): void {
    overlayStore.setState({ shiftPrompt: null });
  }

  function continueToMap(): void {
    closeSheet();
    openMap?.();
  }

  async function startShift(): Promise<void> {
    setIsStarting(true);
    await shiftManager.startShift();
    setIsStarting(false);
    if (!shiftManager.store.getState().activeShift?.limitation) continueToMap();
  }

  if (!activeShift || isStarting) {
    return (
      <Sheet
        title={openMap ? "Start your shift first?" : "Start your shift?"}
        onClose={closeSheet}
        footer={
          <>
            <Button
              label="Not now"
              variant="secondary"
              fill
              disabled={isStarting}
              onPress={continueToMap}
            />
            <Button
              label="Start shift"
              fill
              isLoading={isStarting}
              onPress={startShift}
            />
          </>
        }
      >
        <ShiftFacts />
      </Sheet>
    );
  }

  const details =
    activeShift.limitation && LIMITATION_DETAILS[activeShift.limitation];
  return (
    <Sheet
      title={details ? "Keep Hookline open" : "You’re on shift"}
      onClose={closeSheet}
      footer={
        <>
          <Button
            label={openMap ? "Open map" : "OK"}
            variant={details?.isInAppSettings ? "secondary" : "primary"}
            fill
            onPress={continueToMap}
          />
          {details?.isInAppSettings && (
            <Button label="Open settings" fill onPress={openAppSettings} />
          )}
        </>
      }
    >
      {details ? (
        <>
          <Banner
            tone="warning"
            title={details.title}
            message={details.message}
          />
          <Text color="secondaryText">
            A hold may not reach you in another app or with the phone locked, so
            the screen stays on during your shift.
          </Text>
        </>
      ) : (
        <Banner tone="success" title="Hookline can now alert you in any app." />
      )}
    </Sheet>
  );
}

/** Shows the prompted shift sheet, and keeps the screen on while a shift has a limitation. */
export function ShiftHost(): ReactNode {
  const { keepScreenAwake } = useAdapters();
  const prompt = useStore(useOverlayStore(), (state) => state.shiftPrompt);
  const needsScreen = useShiftState(
    ({ activeShift, isForeground }) =>
      isForeground && Boolean(activeShift?.limitation),
  );
  useEffect(
    () => (needsScreen ? keepScreenAwake() : undefined),
    [needsScreen, keepScreenAwake],
  );
  return prompt && <ShiftSheet {...prompt} />;
}
