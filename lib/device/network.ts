import NetInfo from "@react-native-community/netinfo";

import type { Unsubscribe } from "@/lib/device/adapters";

// By default NetInfo polls a third-party URL. Reachability is derived from API responses instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Ignores signal strength changes, which would otherwise reset the retry backoff. */
export function subscribeToNetworkChanges(listener: () => void): Unsubscribe {
  let previousConnection: string | null = null;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const connection = `${type}:${isConnected}`;
    if (connection === previousConnection) return;
    previousConnection = connection;
    listener();
  });
}
