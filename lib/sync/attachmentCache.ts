import type { AxiosInstance } from "axios";
import { createStore } from "zustand/vanilla";

import { sendWithProgressTimeout } from "@/lib/api/progressTimeout";
import type { Attachment } from "@/lib/api/types";
import type { PhotoFileStore, Unsubscribe } from "@/lib/device/adapters";
import { getCachedFileDirectory } from "@/lib/store/erasure";
import type { LocalDatabase } from "@/lib/store/localDatabase";
import { listCurrentRecords } from "@/lib/store/pending/childRecords";
import { getRemainingDelayMs, getRetryDelayMs } from "@/lib/sync/backoff";
import { createTaskLoop } from "@/lib/sync/taskLoop";

interface DownloadFailure {
  failureCount: number;
  retryAtMs: number;
}

interface AttachmentCacheState {
  /** The page files that are complete. Null until the directory has been read. */
  storedPaths: ReadonlySet<string> | null;
  failuresById: ReadonlyMap<string, DownloadFailure>;
}

/**
 * Keeps attachments' pages as files, for as long as their assignment is on the phone and not
 * Closed. An agent's phone downloads them all, and a manager's those that are opened.
 */
export class AttachmentCache {
  readonly store = createStore<AttachmentCacheState>(() => ({
    storedPaths: null,
    failuresById: new Map(),
  }));
  private readonly directory: string;
  private readonly requestRun: () => Promise<void>;
  private readonly openAttachments: Attachment[] = [];

  constructor(
    private readonly offlineStore: LocalDatabase["store"],
    private readonly api: AxiosInstance,
    private readonly files: PhotoFileStore,
    private readonly signal: AbortSignal,
  ) {
    const userId = offlineStore.getState().user.id;
    this.directory = `${getCachedFileDirectory(userId)}/attachments`;
    this.requestRun = createTaskLoop({
      signal,
      runTask: () => this.updateFiles(),
      getDelayMs: () =>
        Math.min(...this.listIncomplete().map(({ id }) => this.getDelayMs(id))),
    }).requestRun;
    const unsubscribe = offlineStore.subscribe((state, previous) => {
      if (state.connectionState !== previous.connectionState)
        this.retryDownloads();
      else if (state.assignments !== previous.assignments)
        void this.requestRun();
    });
    signal.addEventListener("abort", unsubscribe);
    void this.requestRun();
  }

  listPagePaths({ id, page_count }: Attachment): string[] {
    return Array.from(
      { length: page_count },
      (_, index) => `${this.directory}/${id}-${index + 1}.jpg`,
    );
  }

  /** Downloads `attachment` first, and keeps it until the returned function is called. */
  openAttachment(attachment: Attachment): Unsubscribe {
    this.openAttachments.push(attachment);
    this.retryDownloads();
    return () => {
      this.openAttachments.splice(this.openAttachments.indexOf(attachment), 1);
      void this.requestRun();
    };
  }

  retryDownloads(): void {
    this.store.setState({ failuresById: new Map() });
    void this.requestRun();
  }

  private listRetained(): Attachment[] {
    const attachments = [...this.openAttachments];
    for (const assignment of this.offlineStore
      .getState()
      .assignments.values()) {
      if (assignment.status !== "Closed")
        attachments.push(...assignment.assignment_attachments);
    }
    return listCurrentRecords(attachments);
  }

  /** The attachments that have pages to download. None while the phone is not online. */
  private listIncomplete(): Attachment[] {
    const { user, connectionState } = this.offlineStore.getState();
    if (connectionState !== "online") return [];
    const attachments =
      user.role === "agent" ? this.listRetained() : this.openAttachments;
    return attachments.filter(
      (attachment) =>
        !this.listPagePaths(attachment).every((path) => this.isStored(path)),
    );
  }

  private isStored(path: string): boolean {
    return this.store.getState().storedPaths?.has(path) ?? false;
  }

  private getDelayMs(attachmentId: string): number {
    const failure = this.store.getState().failuresById.get(attachmentId);
    return failure
      ? getRemainingDelayMs(failure.retryAtMs, failure.failureCount)
      : 0;
  }

  private async updateFiles(): Promise<void> {
    await this.deleteUnusedFiles();
    const attachment = this.listIncomplete().find(
      ({ id }) => this.getDelayMs(id) === 0,
    );
    if (!attachment) return;
    try {
      await this.downloadNextPage(attachment);
    } catch (error) {
      if (!this.signal.aborted) this.recordFailure(attachment.id, error);
    }
  }

  private async deleteUnusedFiles(): Promise<void> {
    const { storedPaths } = this.store.getState();
    const paths = [
      ...(storedPaths ?? (await this.files.listFiles(this.directory))),
    ];
    const usedPaths = new Set(
      this.listRetained().flatMap((attachment) =>
        this.listPagePaths(attachment),
      ),
    );
    const unusedPaths = paths.filter((path) => !usedPaths.has(path));
    if (storedPaths && unusedPaths.length === 0) return;
    this.store.setState({
      storedPaths: new Set(paths.filter((path) => usedPaths.has(path))),
    });
    for (const path of unusedPaths) await this.files.deleteFile(path);
  }

  private async downloadNextPage(attachment: Attachment): Promise<void> {
    const paths = this.listPagePaths(attachment);
    const path = paths.find((pagePath) => !this.isStored(pagePath));
    if (!path) return;
    const { data, headers } = await sendWithProgressTimeout<ArrayBuffer>(
      this.api,
      {
        url: `/attachments/${attachment.id}`,
        params: { page: paths.indexOf(path) + 1 },
        responseType: "arraybuffer",
      },
    );
    // A captive portal also responds with status 200.
    if (headers["content-type"] !== "image/jpeg")
      throw new Error(
        `page must be image/jpeg, got ${headers["content-type"]}`,
      );
    await this.files.saveBytes(path, new Uint8Array(data));
    // A sign-out may have erased the directory before this write.
    if (this.signal.aborted) return this.files.deleteFile(path);
    this.store.setState(({ storedPaths }) => ({
      storedPaths: new Set(storedPaths).add(path),
    }));
  }

  private recordFailure(attachmentId: string, error: unknown): void {
    console.info(`Cannot store attachment ${attachmentId}`, String(error));
    const { failuresById } = this.store.getState();
    const failureCount =
      (failuresById.get(attachmentId)?.failureCount ?? 0) + 1;
    this.store.setState({
      failuresById: new Map(failuresById).set(attachmentId, {
        failureCount,
        retryAtMs: Date.now() + getRetryDelayMs(failureCount),
      }),
    });
  }
}
