import { useEffect, useState } from "react";

import { useAdapters } from "@/context/AdaptersContext";
import { useForegroundListener } from "@/hooks/useForegroundListener";
import type { LocationAccess } from "@/lib/device/adapters";

/**
 * Keeps the GPS receiver on while mounted, because a cold fix takes longer than a hook
 * waits. Returns the app's access, which is null until it has been read.
 */
export function usePositionWatch({
  canPrompt,
}: {
  canPrompt: boolean;
}): LocationAccess | null {
  const { location } = useAdapters();
  const [access, setAccess] = useState<LocationAccess | null>(null);
  // The user may have changed the permission or location services in Settings.
  const [foregroundCount, setForegroundCount] = useState(0);
  useForegroundListener(() => setForegroundCount((count) => count + 1));

  useEffect(
    () =>
      location.watchPosition({
        canPrompt: canPrompt && foregroundCount === 0,
        onAccess: setAccess,
      }),
    [canPrompt, foregroundCount, location],
  );

  return access;
}
