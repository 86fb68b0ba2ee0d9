/** Persists the session token and the record of its user across restarts. */
import { isJsonObject } from "@/lib/api/jsonShape";
import type { User } from "@/lib/api/types";
import type { SyncAdapters } from "@/lib/device/adapters";

const SESSION_KEY = "session:v1";

type SessionAdapters = Pick<SyncAdapters, "storage" | "tokenStore">;

export interface SessionRecord {
  user: User;
  last_activity_at_ms: number;
}

function isSessionRecord(value: unknown): value is SessionRecord {
  return (
    isJsonObject(value) &&
    typeof value.last_activity_at_ms === "number" &&
    isJsonObject(value.user) &&
    typeof value.user.id === "string"
  );
}

/** Resolves to null on failure: at worst the user starts again, and loses no work. */
export async function tryStorageCall<Result>(
  description: string,
  call: () => Promise<Result>,
): Promise<Result | null> {
  try {
    return await call();
  } catch (error) {
    console.warn(`Cannot ${description}`, error);
    return null;
  }
}

export function loadSessionRecord({
  storage,
}: SessionAdapters): Promise<SessionRecord | null> {
  return tryStorageCall("read the session record", async () => {
    const value: unknown = JSON.parse(
      (await storage.getItem(SESSION_KEY)) ?? "null",
    );
    return isSessionRecord(value) ? value : null;
  });
}

export async function saveSessionRecord(
  { storage }: SessionAdapters,
  record: SessionRecord,
): Promise<void> {
  await tryStorageCall("save the session record", () =>
    storage.setItem(SESSION_KEY, JSON.stringify(record)),
  );
}

export function deleteSessionRecord({
  storage,
}: SessionAdapters): Promise<void> {
  return storage.removeItem(SESSION_KEY);
}

export function loadToken({
  tokenStore,
}: SessionAdapters): Promise<string | null> {
  return tryStorageCall("read the session token", () => tokenStore.getToken());
}

/** Resolves to whether the token was stored. */
export async function saveToken(
  { tokenStore }: SessionAdapters,
  token: string,
): Promise<boolean> {
  const isSaved = await tryStorageCall("save the session token", async () => {
    await tokenStore.setToken(token);
    return true;
  });
  return isSaved ?? false;
}

export async function deleteToken({
  tokenStore,
}: SessionAdapters): Promise<void> {
  await tryStorageCall("delete the session token", () =>
    tokenStore.deleteToken(),
  );
}
