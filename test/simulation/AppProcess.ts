import type { SyncAdapters } from "@/lib/device/adapters";
import { createSessionManager } from "@/lib/session/sessionManager";
import type { SessionManager } from "@/lib/session/types";
import { createPhotoBytes } from "@/test/simulation/photoBytes";
import type { VirtualClock } from "@/test/simulation/VirtualClock";
import type { InMemorySyncAdapters } from "@/test/support/createInMemorySyncAdapters";

const WRITE_DURATION_MS = 1;

/** One run of the app. It is killed before the write that exceeds `remainingWriteCount`. */
export class AppProcess {
  readonly sessionManager: SessionManager;
  remainingWriteCount = Infinity;
  isKilled = false;
  private interruptTask = () => {};

  constructor(
    device: InMemorySyncAdapters,
    private readonly clock: VirtualClock,
    private readonly clockSkewMs: number,
  ) {
    this.sessionManager = createSessionManager(this.createAdapters(device));
  }

  /** Undefined once the process is killed or the session has ended. */
  get session() {
    const state = this.sessionManager.store.getState();
    return state.status === "signed_in" && !this.isKilled
      ? state.session
      : undefined;
  }

  killProcess() {
    this.isKilled = true;
    this.sessionManager.dispose();
    this.interruptTask();
  }

  /** Resolves to null if the kill comes before `task` finishes. One task runs at a time. */
  async runTask<Result>(task: () => Promise<Result>) {
    if (this.isKilled) return null;
    return new Promise<{ result: Result } | null>((resolve, reject) => {
      this.interruptTask = () => resolve(null);
      this.clock
        .runWithSkew(this.clockSkewMs, task)
        .then((result) => resolve({ result }), reject);
    });
  }

  /** After the kill a write never settles, so no `catch` or `finally` block can run. */
  private async performWrite(write: () => Promise<void>) {
    await this.clock.waitForMs(WRITE_DURATION_MS);
    if (this.remainingWriteCount-- === 0) this.killProcess();
    return this.isKilled ? new Promise<void>(() => {}) : write();
  }

  /** Each key of a batch is a write of its own, as on iOS. */
  private createAdapters(device: InMemorySyncAdapters): SyncAdapters {
    const { storage, tokenStore, photoFiles } = device;
    const setItem = (key: string, value: string) =>
      this.performWrite(() => storage.setItem(key, value));
    const removeItem = (key: string) =>
      this.performWrite(() => storage.removeItem(key));

    return {
      ...device,
      storage: {
        getItem: (key) => storage.getItem(key),
        getAllKeys: () => storage.getAllKeys(),
        multiGet: (keys) => storage.multiGet(keys),
        setItem,
        removeItem,
        multiSet: async (pairs) => {
          for (const [key, value] of pairs) await setItem(key, value);
        },
        multiRemove: async (keys) => {
          for (const key of keys) await removeItem(key);
        },
      },
      tokenStore: {
        getToken: () => tokenStore.getToken(),
        setToken: (token) =>
          this.performWrite(() => tokenStore.setToken(token)),
        deleteToken: () => this.performWrite(() => tokenStore.deleteToken()),
      },
      photoFiles: {
        saveJpeg: (sourceUri, path, maxEdgePx) =>
          this.performWrite(() =>
            photoFiles.saveJpeg(sourceUri, path, maxEdgePx),
          ),
        copyFile: (sourcePath, path) =>
          this.performWrite(() => photoFiles.copyFile(sourcePath, path)),
        deleteFile: (path) =>
          this.performWrite(() => photoFiles.deleteFile(path)),
        deleteDirectory: (path) =>
          this.performWrite(() => photoFiles.deleteDirectory(path)),
        getUploadFile: async (path) => {
          const file = photoFiles.files.get(path);
          if (!file) throw new Error(`no file at path ${path}`);
          return new Blob([createPhotoBytes(file.sourceUri)], {
            type: "image/jpeg",
          });
        },
        listFiles: (path) => photoFiles.listFiles(path),
        resolveUri: (path) => photoFiles.resolveUri(path),
        deleteTemporaryFile: async () => {},
        copyToImageCache: async () => {},
        clearCaches: async () => {},
      },
    };
  }
}
