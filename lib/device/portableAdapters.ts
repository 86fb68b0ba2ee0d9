import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import type { Adapters } from "@/lib/device/adapters";
import { subscribeToAppState } from "@/lib/device/appState";
import type { BackgroundAdapters } from "@/lib/device/backgroundAdapters";
import { subscribeToLiveUpdates } from "@/lib/device/liveUpdates";
import { locationService } from "@/lib/device/location";
import { subscribeToNetworkChanges } from "@/lib/device/network";

type PortableAdapters = Omit<
  Adapters,
  | keyof BackgroundAdapters
  | "tokenStore"
  | "photoFiles"
  | "documents"
  | "DateTimePicker"
  | "setColorScheme"
>;

/** The adapters that need no keychain, file system, native dialog or background mode. */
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
