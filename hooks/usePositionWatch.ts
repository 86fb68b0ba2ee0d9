import { useEffect, useEffectEvent, useState } from "react";

import { useAdapters } from "@/context/AdaptersContext";
import { useForegroundListener } from "@/hooks/useForegroundListener";
import type { Coordinates, LocationAccess } from "@/lib/device/adapters";

/**
 * Keeps the GPS receiver on while mounted, because a cold fix takes longer than a hook
 * waits. Returns the app's access, which is null until it has been read.
 */
export function usePositionWatch({
  canPrompt,
  onPosition,
}: {
  canPrompt: boolean;
  onPosition?(coordinates: Coordinates): void;
}): LocationAccess | null {
  const { location } = useAdapters();
  const [access, setAccess] = useState<LocationAccess | null>(null);
  // The user may have changed the permission or location services in Settings.
  const [foregroundCount, setForegroundCount] = useState(0);
  useForegroundListener(() => setForegroundCount((count) => count + 1));
  const reportPosition = useEffectEvent((coordinates: Coordinates) =>
    onPosition?.(coordinates),
  );

  useEffect(
    () =>
      location.watchPosition({
        canPrompt: canPrompt && foregroundCount === 0,
        onAccess: setAccess,
        onPosition: reportPosition,
      }),
    [canPrompt, foregroundCount, location],
  );

  return access;
}
