/**
 * Erases everything that a phone can download again, and keeps the user's unsent work. A new
 * collection is covered unless `isCacheKey` exempts it, and a file if it is stored in
 * `getCachedFileDirectory`.
 */
import type { SyncAdapters } from "@/lib/device/adapters";
import { getPhotoDirectory, isPhotoUpload } from "@/lib/store/uploadQueue";
import {
  getUserPrefix,
  isCacheKey,
  UserStorage,
} from "@/lib/store/userStorage";
import { WORK_FORMAT_VERSION } from "@/lib/store/workMigrations";

type ErasureAdapters = Pick<SyncAdapters, "storage" | "photoFiles">;

export function getCachedFileDirectory(userId: string): string {
  return `cached/${userId}`;
}

/** A cached file that a restored server awaits is unsent work, so it leaves the cache. */
async function copyResendFiles(
  { storage, photoFiles }: ErasureAdapters,
  userId: string,
): Promise<void> {
  const userStorage = await UserStorage.openStorage(
    storage,
    userId,
    WORK_FORMAT_VERSION,
  );
  const directory = getPhotoDirectory(userId);
  const existingPaths = await photoFiles.listFiles(directory);
  for (const { id, value } of await userStorage.loadEntries("uploads")) {
    const path = `${directory}/${id}.jpg`;
    if (
      isPhotoUpload(value) &&
      value.is_resend &&
      !existingPaths.includes(path)
    )
      await photoFiles.copyFile(value.local_uri, path);
  }
}

/** Safe to repeat after an interruption. */
export async function eraseCache(
  adapters: ErasureAdapters,
  userId: string,
): Promise<void> {
  const { storage, photoFiles } = adapters;
  const keys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(getUserPrefix(userId)) && isCacheKey(key),
  );
  if (keys.length > 0) await storage.multiRemove(keys);
  await copyResendFiles(adapters, userId).catch((error: unknown) =>
    console.warn(`Cannot copy the resend files of user ${userId}`, error),
  );
  await photoFiles.deleteDirectory(getCachedFileDirectory(userId));
  await photoFiles.clearCaches({ keepsUnstoredPhotos: true });
}
