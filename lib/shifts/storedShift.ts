/** Persists the latest shift, so that it continues after the system kills the app. */
import { isJsonObject } from "@/lib/api/jsonShape";
import type { KeyValueStorage } from "@/lib/device/adapters";
import { tryStorageCall } from "@/lib/session/storedSession";
import type { StoredShift } from "@/lib/shifts/types";

const SHIFT_KEY = "shift:v1";

function isStoredShift(value: unknown): value is StoredShift {
  return (
    isJsonObject(value) &&
    typeof value.id === "string" &&
    typeof value.started_at_ms === "number"
  );
}

export function loadShift(
  storage: KeyValueStorage,
): Promise<StoredShift | null> {
  return tryStorageCall("read the stored shift", async () => {
    const value: unknown = JSON.parse(
      (await storage.getItem(SHIFT_KEY)) ?? "null",
    );
    return isStoredShift(value) ? value : null;
  });
}

export async function saveShift(
  storage: KeyValueStorage,
  shift: StoredShift,
): Promise<void> {
  await tryStorageCall(`save shift ${shift.id}`, () =>
    storage.setItem(SHIFT_KEY, JSON.stringify(shift)),
  );
}
