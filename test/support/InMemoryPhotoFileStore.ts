import type { PhotoFileStore } from "@/lib/device/adapters";

/** A grey 8 x 8 JPEG, so that the real server accepts the upload. */
export const JPEG_BYTES = Buffer.from(
  "/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAgGBgcGBQgHBwcJCQgKDBQNDAsLDBkSEw8UHRofHh0aHBwgJC4nICIsIxwcKDcpLDAxNDQ0Hyc5PTgyPC4zNDL/wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z",
  "base64",
);

export class InMemoryPhotoFileStore implements PhotoFileStore {
  /** By relative path. */
  files = new Map<string, { sourceUri: string; maxEdgePx: number }>();
  documentDirectory = "file:///documents";
  imageCacheKeys: string[] = [];
  clearCachesCallCount = 0;

  async saveJpeg(sourceUri: string, path: string, maxEdgePx: number) {
    this.files.set(path, { sourceUri, maxEdgePx });
  }

  async saveBytes(path: string) {
    this.files.set(path, { sourceUri: "", maxEdgePx: Infinity });
  }

  async copyFile(sourcePath: string, path: string) {
    const file = this.files.get(sourcePath);
    if (!file) throw new Error(`no file at path ${sourcePath}`);
    this.files.set(path, file);
  }

  /** Leaves out the copies of files that the server has. */
  countUnsentFiles() {
    return [...this.files.keys()].filter((path) => path.startsWith("photos/"))
      .length;
  }

  resolveUri(path: string) {
    return `${this.documentDirectory}/${path}`;
  }

  async getUploadFile(path: string) {
    if (!this.files.has(path)) throw new Error(`no file at path ${path}`);
    return new Blob([JPEG_BYTES], { type: "image/jpeg" });
  }

  async listFiles(directory: string) {
    return [...this.files.keys()].filter((path) =>
      path.startsWith(`${directory}/`),
    );
  }

  async deleteFile(path: string) {
    this.files.delete(path);
  }

  async deleteDirectory(directory: string) {
    for (const path of await this.listFiles(directory)) this.files.delete(path);
  }

  async deleteTemporaryFile() {}

  async copyToImageCache(path: string, cacheKey: string) {
    if (!this.files.has(path)) throw new Error(`no file at path ${path}`);
    this.imageCacheKeys.push(cacheKey);
  }

  async clearCaches() {
    this.clearCachesCallCount += 1;
  }
}
