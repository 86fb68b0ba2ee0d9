import { del, entries, get, set } from "idb-keyval";

import type { PhotoFileStore } from "@/lib/device/adapters";
import { encodeJpeg } from "@/lib/device/encodeJpeg";

/** Keeps photo files in IndexedDB, so that they survive a page reload. */
export async function loadBrowserPhotoFiles(): Promise<PhotoFileStore> {
  const storedFiles = await entries<string, Blob>();
  const objectUrls = new Map(
    storedFiles.map(([path, blob]) => [path, URL.createObjectURL(blob)]),
  );

  async function saveBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob);
    objectUrls.set(path, URL.createObjectURL(blob));
  }

  async function loadBlob(path: string): Promise<Blob> {
    const blob = await get<Blob>(path);
    if (!blob) throw new Error(`photo file does not exist: ${path}`);
    return blob;
  }

  async function listFiles(directoryPath: string): Promise<string[]> {
    return [...objectUrls.keys()].filter((path) =>
      path.startsWith(`${directoryPath}/`),
    );
  }

  async function deleteFile(path: string): Promise<void> {
    await del(path);
    const objectUrl = objectUrls.get(path);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrls.delete(path);
  }

  return {
    async saveJpeg(sourceUri, path, maxEdgePx) {
      const response = await fetch(await encodeJpeg(sourceUri, maxEdgePx));
      await saveBlob(path, await response.blob());
    },
    saveBytes: (path, bytes) => saveBlob(path, new Blob([bytes.slice()])),
    resolveUri: (path) => objectUrls.get(path) ?? "",
    copyFile: async (sourcePath, path) =>
      saveBlob(path, await loadBlob(sourcePath)),
    getUploadFile: loadBlob,
    listFiles,
    deleteFile,
    async deleteDirectory(directoryPath) {
      const paths = await listFiles(directoryPath);
      await Promise.all(paths.map(deleteFile));
    },
    // The browser owns its image cache, and the preview writes no temporary files.
    deleteTemporaryFile: async () => {},
    copyToImageCache: async () => {},
    clearCaches: async () => {},
  };
}
