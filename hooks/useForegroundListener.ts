import { useEffect, useEffectEvent } from "react";

import { useAdapters } from "@/context/AdaptersContext";

/** Calls `listener` each time the app returns from the background. */
export function useForegroundListener(listener: () => void): void {
  const { subscribeToAppState } = useAdapters();
  const notifyListener = useEffectEvent(listener);

  useEffect(() => {
    let wasForeground = true;
    return subscribeToAppState((isForeground) => {
      if (isForeground && !wasForeground) notifyListener();
      wasForeground = isForeground;
    });
  }, [subscribeToAppState]);
}
