/**
 * Asks whether a manager has revoked this phone, for each user whose records it holds without
 * a session. The request needs no token, so an ended session leaves none on the phone.
 */
import type { AxiosInstance } from "axios";
import type { StoreApi } from "zustand/vanilla";

import { createApiClient } from "@/lib/api/client";
import { getRequestFailure } from "@/lib/api/requestFailure";
import type { Schemas } from "@/lib/api/types";
import type { SyncAdapters } from "@/lib/device/adapters";
import { tryStorageCall } from "@/lib/session/storedSession";
import type { SessionState } from "@/lib/session/types";
import { eraseCache } from "@/lib/store/erasure";
import {
  getKeyUserId,
  getUserPrefix,
  isCacheKey,
} from "@/lib/store/userStorage";
import { createTaskLoop } from "@/lib/sync/taskLoop";

export const DEVICE_CHECK_INTERVAL_MS = 60_000;

/** Holds the `devices_revoked_at` of the user's last sign-in, or `ERASURE_MARKER`. */
const KEY_SUFFIX = "device_revocation";
const ERASURE_MARKER = "erasing";

interface DeviceCheckOptions {
  adapters: SyncAdapters;
  /** Must erase nothing once `signal` has aborted, since the user may have signed in. */
  onRevoked(userId: string, signal: AbortSignal): Promise<void>;
}

function getStorageKey(userId: string): string {
  return getUserPrefix(userId) + KEY_SUFFIX;
}

/** A full storage must stop neither a sign-in nor an erasure. */
export async function saveRevocationState(
  { storage }: SyncAdapters,
  userId: string,
  value: string | null,
): Promise<void> {
  const key = getStorageKey(userId);
  await tryStorageCall(`save storage key ${key}`, () =>
    value ? storage.setItem(key, value) : storage.removeItem(key),
  );
}

/** The marker lets the next start finish an interrupted erasure, offline too. */
export async function eraseRevokedUser(
  adapters: SyncAdapters,
  userId: string,
): Promise<void> {
  await saveRevocationState(adapters, userId, ERASURE_MARKER);
  await eraseCache(adapters, userId);
  await saveRevocationState(adapters, userId, null);
}

/** Omits the signed-in user, whose revocation ends their session and starts a new loop. */
async function listStoredUserIds(
  { storage }: SyncAdapters,
  state: SessionState,
): Promise<Set<string>> {
  const signedInPrefix =
    state.status === "signed_in" &&
    getUserPrefix(state.session.store.getState().user.id);
  const keys = await storage.getAllKeys();
  return new Set(
    keys
      .filter((key) => !signedInPrefix || !key.startsWith(signedInPrefix))
      .filter((key) => isCacheKey(key) || key.endsWith(`:${KEY_SUFFIX}`))
      .map(getKeyUserId),
  );
}

async function isRevoked(
  { storage }: SyncAdapters,
  api: AxiosInstance,
  userId: string,
): Promise<boolean> {
  const storedValue = await storage.getItem(getStorageKey(userId));
  if (storedValue === ERASURE_MARKER) return true;
  const request: Schemas["DeviceCheckRequest"] = {
    user_id: userId,
    devices_revoked_at: storedValue,
  };
  try {
    await api.post("/auth/device-check", request);
    return false;
  } catch (error) {
    return getRequestFailure(error).code === "device_revoked";
  }
}

function startCheckLoop(
  { adapters, onRevoked }: DeviceCheckOptions,
  state: SessionState,
  signal: AbortSignal,
): void {
  const api = createApiClient(adapters, { signal });
  let userIds: Set<string> | undefined;

  async function checkUsers(): Promise<void> {
    userIds ??= await listStoredUserIds(adapters, state);
    for (const userId of userIds) {
      if (!(await isRevoked(adapters, api, userId))) continue;
      await onRevoked(userId, signal);
      userIds.delete(userId);
    }
  }

  const { requestRun } = createTaskLoop({
    signal,
    runTask: checkUsers,
    getDelayMs: () => (userIds?.size ? DEVICE_CHECK_INTERVAL_MS : Infinity),
  });
  for (const unsubscribe of [
    adapters.subscribeToNetworkChanges(requestRun),
    adapters.subscribeToAppState(requestRun),
  ])
    signal.addEventListener("abort", unsubscribe);
  void requestRun();
}

/** Checks after each change of `store`, and from then on, until `signal` aborts. */
export function watchDeviceRevocations(
  store: StoreApi<SessionState>,
  signal: AbortSignal,
  options: DeviceCheckOptions,
): void {
  let loopController = new AbortController();
  const unsubscribe = store.subscribe((state) => {
    loopController.abort();
    loopController = new AbortController();
    startCheckLoop(options, state, loopController.signal);
  });
  signal.addEventListener("abort", () => {
    unsubscribe();
    loopController.abort();
  });
}
