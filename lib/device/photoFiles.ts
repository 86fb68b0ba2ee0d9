import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";

import type { PhotoFileStore } from "@/lib/device/adapters";
import { SHARED_DOCUMENTS_DIRECTORY_NAME } from "@/lib/device/documents";
import { encodeJpeg } from "@/lib/device/encodeJpeg";

const DOCUMENT_DIRECTORY_NAMES = [
  "DocumentPicker",
  SHARED_DOCUMENTS_DIRECTORY_NAME,
];
/** The cache directory also holds loaded fonts, so only these parts are deleted. */
const TEMPORARY_DIRECTORY_NAMES = [
  ...DOCUMENT_DIRECTORY_NAMES,
  "Camera",
  "ImageManipulator",
  "ImagePicker",
];

function resolveFile(path: string): File {
  return new File(Paths.document, path);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const photoFileStore: PhotoFileStore = {
  async saveJpeg(sourceUri, path, maxEdgePx) {
    const encodedFile = new File(await encodeJpeg(sourceUri, maxEdgePx));
    const destination = resolveFile(path);
    destination.parentDirectory.create({
      intermediates: true,
      idempotent: true,
    });
    await encodedFile.move(destination, { overwrite: true });
  },

  async saveBytes(path, bytes) {
    const temporaryFile = resolveFile(`${path}.tmp`);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(bytes);
    await temporaryFile.move(resolveFile(path), { overwrite: true });
  },

  async copyFile(sourcePath, path) {
    const destination = resolveFile(path);
    destination.parentDirectory.create({
      intermediates: true,
      idempotent: true,
    });
    await resolveFile(sourcePath).copy(destination, { overwrite: true });
  },

  resolveUri: (path) => resolveFile(path).uri,

  async getUploadFile(path) {
    const file = resolveFile(path);
    // React Native would report a missing file as a network error.
    if (!file.exists) throw new Error(`photo file does not exist: ${path}`);
    return { uri: file.uri, name: file.name, type: "image/jpeg" };
  },

  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return [];
    return directory.list().map(({ name }) => `${directoryPath}/${name}`);
  },

  deleteFile: async (path) => deleteIfPresent(resolveFile(path)),

  deleteDirectory: async (path) =>
    deleteIfPresent(new Directory(Paths.document, path)),

  async deleteTemporaryFile(uri) {
    // For a file of unknown type, Android's picker returns the original's content: URI.
    if (uri.startsWith("file:")) deleteIfPresent(new File(uri));
  },

  copyToImageCache: (path, cacheKey) =>
    Image.writeToCacheAsync(resolveFile(path).uri, cacheKey),

  async clearCaches(options) {
    const directoryNames = options?.keepsUnstoredPhotos
      ? DOCUMENT_DIRECTORY_NAMES
      : TEMPORARY_DIRECTORY_NAMES;
    for (const name of directoryNames) {
      deleteIfPresent(new Directory(Paths.cache, name));
    }
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
