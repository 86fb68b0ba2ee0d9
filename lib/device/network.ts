import NetInfo from "@react-native-community/netinfo";

import type { Unsubscribe } from "@/lib/device/adapters";

// By default NetInfo polls a third-party URL. Only the API's answers decide reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Ignores changes of signal strength, which would cut the retry backoff short. */
export function subscribeToNetworkChanges(listener: () => void): Unsubscribe {
  let previousConnection: string | null = null;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const connection = `${type}:${isConnected}`;
    if (connection === previousConnection) return;
    previousConnection = connection;
    listener();
  });
}
