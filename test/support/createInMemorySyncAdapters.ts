import { randomUUID } from "node:crypto";

import type { SyncAdapters, TokenStore } from "@/lib/device/adapters";
import { InMemoryPhotoFileStore } from "@/test/support/InMemoryPhotoFileStore";
import { InMemoryStorage } from "@/test/support/InMemoryStorage";

class InMemoryTokenStore implements TokenStore {
  token: string | null = null;

  async getToken() {
    return this.token;
  }

  async setToken(token: string) {
    this.token = token;
  }

  async deleteToken() {
    this.token = null;
  }
}

function createEventSource<Arguments extends unknown[]>() {
  const listeners = new Set<(...args: Arguments) => void>();
  return {
    addListener: (listener: (...args: Arguments) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitEvent: (...args: Arguments) =>
      listeners.forEach((listener) => listener(...args)),
  };
}

export type ServerConnection = Pick<SyncAdapters, "httpAdapter"> &
  Partial<Pick<SyncAdapters, "apiBaseUrl" | "subscribeToLiveUpdates">>;

/** One phone. A second session manager on the same adapters is an app restart. */
export function createInMemorySyncAdapters({
  httpAdapter,
  apiBaseUrl = "https://api.hookline.test",
  subscribeToLiveUpdates = () => () => {},
}: ServerConnection) {
  const networkChanges = createEventSource<[]>();
  const appStateChanges = createEventSource<[isForeground: boolean]>();
  const adapters = {
    apiBaseUrl,
    httpAdapter,
    storage: new InMemoryStorage(),
    tokenStore: new InMemoryTokenStore(),
    photoFiles: new InMemoryPhotoFileStore(),
    generateId: (): string => randomUUID(),
    subscribeToNetworkChanges: networkChanges.addListener,
    subscribeToAppState: appStateChanges.addListener,
    subscribeToLiveUpdates,
  } satisfies SyncAdapters;
  return {
    ...adapters,
    emitNetworkChange: networkChanges.emitEvent,
    emitAppState: appStateChanges.emitEvent,
  };
}

export type InMemorySyncAdapters = ReturnType<
  typeof createInMemorySyncAdapters
>;
