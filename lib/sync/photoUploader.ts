import type { AxiosInstance } from "axios";
import minBy from "lodash/minBy";

import {
  getRequestFailure,
  isTransientFailure,
} from "@/lib/api/requestFailure";
import { hasPhotoFile, postPhotoFile } from "@/lib/api/syncRequests";
import type { RequestFailure } from "@/lib/api/types";
import type { PhotoFileStore, UploadFile } from "@/lib/device/adapters";
import type { LocalDatabase } from "@/lib/store/localDatabase";
import { isPhotoCreation } from "@/lib/store/operationRules";
import type { PhotoUpload } from "@/lib/store/types";
import { getRemainingDelayMs, getRetryDelayMs } from "@/lib/sync/backoff";
import { isUploadRejected } from "@/lib/sync/queueCounts";
import type { SyncEvent } from "@/lib/sync/types";

type UploadResult = { remoteId: string } | { failure: RequestFailure };

function getUploadDelayMs(upload: PhotoUpload): number {
  if (isUploadRejected(upload)) return Infinity;
  return upload.next_retry_at_ms === null
    ? 0
    : getRemainingDelayMs(upload.next_retry_at_ms, upload.attempts);
}

/** Uploads the files of photos whose records the server has accepted. */
export class PhotoUploader {
  constructor(
    private readonly database: LocalDatabase,
    private readonly api: AxiosInstance,
    private readonly signal: AbortSignal,
    private readonly emitEvent: (event: SyncEvent) => void,
    private readonly photoFiles: PhotoFileStore,
  ) {}

  /** Zero when an upload is due, and Infinity when none can start. */
  getDelayMs(): number {
    return Math.min(...this.getEligibleUploads().map(getUploadDelayMs));
  }

  endBackoff(): void {
    const { uploadQueue, publishState } = this.database;
    for (const { photo_id, next_retry_at_ms } of uploadQueue.uploads.values()) {
      if (next_retry_at_ms !== null)
        uploadQueue.updateUpload(photo_id, { next_retry_at_ms: Date.now() });
    }
    publishState();
  }

  requeueUpload(photoId: string): void {
    if (
      this.database.uploadQueue.uploads.get(photoId)?.upload_state !== "failed"
    )
      return;
    this.publishUpload(photoId, {
      upload_state: "queued",
      next_retry_at_ms: null,
    });
  }

  async uploadNextPhoto(): Promise<void> {
    const upload = minBy(
      this.getEligibleUploads().filter(
        (candidate) => getUploadDelayMs(candidate) === 0,
      ),
      ({ is_resend }) => (is_resend ? 1 : 0),
    );
    if (!upload) return;
    this.publishUpload(upload.photo_id, {
      upload_state: "uploading",
      progress: 0,
      next_retry_at_ms: null,
    });
    const result = await this.sendFile(upload);
    if ("remoteId" in result && !upload.is_resend) await this.copyFiles(upload);
    if (this.signal.aborted) {
      this.database.uploadQueue.updateUpload(upload.photo_id, upload);
      return;
    }
    if ("remoteId" in result)
      await this.completeUpload(upload, result.remoteId);
    else await this.recordFailure(upload, result.failure);
  }

  private async copyFiles(upload: PhotoUpload): Promise<void> {
    const { uploadedPhotos, uploadQueue, getServerTimeMs } = this.database;
    await uploadQueue.cacheFiles(upload.photo_id);
    await uploadedPhotos.addPhoto(upload, getServerTimeMs());
  }

  /** Offline, a photo stays queued instead of failing. */
  private getEligibleUploads(): PhotoUpload[] {
    const { queue, uploadQueue, store } = this.database;
    if (store.getState().connectionState !== "online") return [];
    const unacceptedPhotoIds = new Set(
      queue.operations
        .filter(({ operation }) => isPhotoCreation(operation))
        .map(({ operation }) => operation.record_id),
    );
    return [...uploadQueue.getActiveUploads(queue.operations).values()].filter(
      ({ photo_id }) => !unacceptedPhotoIds.has(photo_id),
    );
  }

  private async sendFile({
    photo_id,
    assignment_id,
    local_uri,
    is_resend,
  }: PhotoUpload): Promise<UploadResult> {
    // After a lost response, a pull may already have shown that the file arrived.
    const assignment =
      this.database.confirmed.assignments.records.get(assignment_id);
    const knownRemoteId = assignment?.photos.find(
      ({ id }) => id === photo_id,
    )?.remote_id;
    // A restored database can name a file that the restored media directory lacks.
    if (
      knownRemoteId &&
      (!is_resend ||
        (await hasPhotoFile(
          this.api,
          photo_id,
          this.database.epochs.cursor_epoch,
        )))
    )
      return { remoteId: knownRemoteId };

    let file: UploadFile;
    try {
      file = await this.photoFiles.getUploadFile(local_uri);
    } catch (error) {
      return {
        failure: {
          code: "invalid_image",
          message: `cannot read ${local_uri}: ${String(error)}`,
          fields: {},
        },
      };
    }
    try {
      const remoteId = await postPhotoFile(
        this.api,
        photo_id,
        file,
        (progress) => this.publishUpload(photo_id, { progress }),
      );
      return { remoteId };
    } catch (error) {
      return { failure: getRequestFailure(error) };
    }
  }

  private async completeUpload(
    { photo_id, assignment_id }: PhotoUpload,
    remoteId: string,
  ): Promise<void> {
    const { confirmed, queue, uploadQueue, publishState } = this.database;
    confirmed.markPhotoUploaded(assignment_id, photo_id, remoteId);
    const removal = Promise.all([
      // A record that is still stored would bring the upload back after a restart.
      queue.completeDeferredRemoval(photo_id),
      uploadQueue.removeUpload(photo_id),
    ]);
    // Screens switch to the server's copy before the local files disappear.
    publishState();
    await removal;
  }

  private async recordFailure(
    upload: PhotoUpload,
    failure: RequestFailure,
  ): Promise<void> {
    const { uploadQueue, store } = this.database;
    const attempts = upload.attempts + 1;
    this.publishUpload(upload.photo_id, {
      upload_state: "failed",
      progress: 0,
      attempts,
      last_error: failure,
      next_retry_at_ms: isTransientFailure(failure)
        ? Date.now() + getRetryDelayMs(attempts)
        : null,
    });
    const failedUpload = store.getState().photoUploads.get(upload.photo_id);
    if (failedUpload && isUploadRejected(failedUpload)) {
      this.emitEvent({ type: "upload_rejection", upload: failedUpload });
    }
    await uploadQueue.saveUploads([upload.photo_id]);
  }

  private publishUpload(photoId: string, changes: Partial<PhotoUpload>): void {
    this.database.uploadQueue.updateUpload(photoId, changes);
    this.database.publishState();
  }
}
