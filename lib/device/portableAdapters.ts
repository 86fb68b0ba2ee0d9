import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import type { Adapters } from "@/lib/device/adapters";
import { subscribeToAppState } from "@/lib/device/appState";
import { subscribeToLiveUpdates } from "@/lib/device/liveUpdates";
import { locationService } from "@/lib/device/location";
import { subscribeToNetworkChanges } from "@/lib/device/network";

type PortableAdapters = Omit<
  Adapters,
  | "tokenStore"
  | "photoFiles"
  | "documents"
  | "DateTimePicker"
  | "setColorScheme"
>;

/** The adapters that need no keychain, file system or native dialog. */
export function createPortableAdapters(apiBaseUrl: string): PortableAdapters {
  return {
    apiBaseUrl,
    // Only XMLHttpRequest streams a `{ uri }` form part and reports upload progress.
    httpAdapter: "xhr",
    storage: AsyncStorage,
    location: locationService,
    generateId: randomUUID,
    subscribeToNetworkChanges,
    subscribeToAppState,
    subscribeToLiveUpdates: (token, listener) =>
      subscribeToLiveUpdates(apiBaseUrl, token, listener),
  };
}
