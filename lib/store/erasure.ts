/**
 * Erases everything that a phone can download again, and keeps the user's unsent work. A new
 * collection is covered unless `isCacheKey` exempts it, and a file if it is stored in
 * `getCachedFileDirectory`.
 */
import type { SyncAdapters } from "@/lib/device/adapters";
import { getUserPrefix, isCacheKey } from "@/lib/store/userStorage";

export function getCachedFileDirectory(userId: string): string {
  return `cached/${userId}`;
}

/** Safe to repeat after an interruption. */
export async function eraseCache(
  { storage, photoFiles }: Pick<SyncAdapters, "storage" | "photoFiles">,
  userId: string,
): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(getUserPrefix(userId)) && isCacheKey(key),
  );
  if (keys.length > 0) await storage.multiRemove(keys);
  await photoFiles.deleteDirectory(getCachedFileDirectory(userId));
  await photoFiles.clearCaches({ keepsUnstoredPhotos: true });
}
