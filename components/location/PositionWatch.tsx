import type { ReactNode } from "react";

import { ActionBanner } from "@/components/ui/ActionBanner";
import { useIsManager } from "@/hooks/useOfflineState";
import { usePositionWatch } from "@/hooks/usePositionWatch";
import { openAppSettings } from "@/lib/device/externalLinks";

/** Prepares a position for field work. A manager, usually at a desk, is never prompted. */
export function PositionWatch(): ReactNode {
  const isManager = useIsManager();
  const access = usePositionWatch({ canPrompt: !isManager });
  if (isManager || access !== "approximate") return null;
  return (
    <ActionBanner
      tone="warning"
      icon="locate"
      title="Precise location is off"
      message="Hooks and photos are saved without a position."
      action={{
        label: "Settings",
        accessibilityLabel: "Open settings",
        variant: "surface",
        onPress: openAppSettings,
      }}
    />
  );
}
