import { PHOTO_MAX_EDGE_PX, THUMBNAIL_MAX_EDGE_PX } from "@/constants/sync";
import { isJsonObject } from "@/lib/api/jsonShape";
import type { Schemas } from "@/lib/api/types";
import { getPhotoCacheKey, type PhotoFileStore } from "@/lib/device/adapters";
import { getAggregateId, isPhotoDeletion } from "@/lib/store/operationRules";
import { createPhotoFile, parsePhotoFiles } from "@/lib/store/photoFileNames";
import type {
  PhotoFile,
  PhotoUpload,
  QueuedOperation,
} from "@/lib/store/types";
import type { UserStorage } from "@/lib/store/userStorage";

export type PhotoPaths = Pick<PhotoUpload, "local_uri" | "local_thumbnail_uri">;

export function isPhotoUpload(value: unknown): value is PhotoUpload {
  return (
    isJsonObject(value) &&
    typeof value.photo_id === "string" &&
    typeof value.local_uri === "string"
  );
}

export function getPhotoDirectory(userId: string): string {
  return `photos/${userId}`;
}

/** The photo files that the server does not have yet. */
export class UploadQueue {
  uploads: ReadonlyMap<string, PhotoUpload> = new Map();
  /** The files that no upload or draft refers to, after a kill or a loss of storage. */
  orphans: readonly PhotoFile[] = [];
  private readonly files = new Map<string, PhotoFile>();
  private readonly directory: string;

  constructor(
    private readonly storage: UserStorage,
    private readonly photoFiles: PhotoFileStore,
    userId: string,
  ) {
    this.directory = getPhotoDirectory(userId);
  }

  async loadUploads(): Promise<void> {
    await this.loadFiles();
    const entries = await this.storage.loadEntries("uploads");
    // The photo's id is all that an upload needs, so an unreadable entry loses nothing.
    this.uploads = new Map(
      entries.map(({ id, value }) => [
        id,
        isPhotoUpload(value)
          ? { ...value, ...(this.files.has(id) && this.getPhotoPaths(id)) }
          : this.createUpload(id, "", ""),
      ]),
    );
  }

  /** Adds in memory only: after a restart, the stored operations add them again. */
  addUploads(operations: readonly QueuedOperation[]): void {
    const addedEntries = operations
      .filter(({ has_photo_file }) => has_photo_file)
      .map(({ operation, subject_label }): [string, PhotoUpload] => [
        operation.record_id,
        this.createUpload(
          operation.record_id,
          getAggregateId(operation),
          subject_label,
        ),
      ]);
    if (addedEntries.length > 0)
      this.uploads = new Map([...this.uploads, ...addedEntries]);
    for (const [photoId] of addedEntries) this.removeOrphan(photoId);
  }

  /** Adds in memory only. */
  addResend(
    {
      photo_id,
      assignment_id,
      local_uri,
    }: Pick<PhotoUpload, "photo_id" | "assignment_id" | "local_uri">,
    subjectLabel: string,
  ): void {
    if (this.uploads.has(photo_id)) return;
    this.uploads = new Map(this.uploads).set(photo_id, {
      ...this.createUpload(photo_id, assignment_id, subjectLabel),
      local_uri,
      local_thumbnail_uri: local_uri,
      is_resend: true,
    });
  }

  /** A pending deletion only suspends an upload, since the server may reject it. */
  getActiveUploads(
    operations: readonly QueuedOperation[],
  ): ReadonlyMap<string, PhotoUpload> {
    const deletions = operations.filter(
      ({ operation, state }) =>
        state === "pending" && isPhotoDeletion(operation),
    );
    if (deletions.length === 0) return this.uploads;
    const activeUploads = new Map(this.uploads);
    for (const { operation } of deletions)
      activeUploads.delete(operation.record_id);
    return activeUploads;
  }

  /** Changes the upload in memory. Does nothing once the upload is removed. */
  updateUpload(photoId: string, changes: Partial<PhotoUpload>): void {
    const upload = this.uploads.get(photoId);
    if (upload)
      this.uploads = new Map(this.uploads).set(photoId, {
        ...upload,
        ...changes,
      });
  }

  saveUploads(photoIds: string[]): Promise<void> {
    return this.storage.saveEntries(
      "uploads",
      photoIds
        .filter((id) => this.uploads.has(id))
        .map((id) => [id, this.uploads.get(id)]),
    );
  }

  /** Deletes the files last, so that every stored upload has its files. */
  async removeUpload(photoId: string): Promise<void> {
    if (!this.uploads.has(photoId)) return;
    const remainingUploads = new Map(this.uploads);
    remainingUploads.delete(photoId);
    this.uploads = remainingUploads;
    try {
      await this.storage.removeEntries("uploads", [photoId]);
      await this.deleteFiles(photoId);
    } catch (error) {
      // The upload or deletion itself succeeded, and must not be reported as failed.
      console.warn(`Cannot remove the local copy of photo ${photoId}`, error);
    }
  }

  async saveFiles(
    photoId: string,
    sourceUri: string,
    payload: Schemas["PhotoPayload"],
  ): Promise<PhotoPaths> {
    this.files.set(photoId, createPhotoFile(this.directory, photoId, payload));
    const { local_uri, local_thumbnail_uri } = this.getPhotoPaths(photoId);
    await this.photoFiles.saveJpeg(sourceUri, local_uri, PHOTO_MAX_EDGE_PX);
    await this.photoFiles.saveJpeg(
      this.photoFiles.resolveUri(local_uri),
      local_thumbnail_uri,
      THUMBNAIL_MAX_EDGE_PX,
    );
    this.removeOrphan(photoId);
    return { local_uri, local_thumbnail_uri };
  }

  /** Lets screens switch to the server's copy without a download or a blank frame. */
  async cacheFiles(photoId: string): Promise<void> {
    const { local_uri, local_thumbnail_uri } = this.getPhotoPaths(photoId);
    try {
      await this.photoFiles.copyToImageCache(
        local_thumbnail_uri,
        getPhotoCacheKey(photoId, "thumbnail"),
      );
      await this.photoFiles.copyToImageCache(
        local_uri,
        getPhotoCacheKey(photoId, "full"),
      );
    } catch (error) {
      // The photo is then downloaded like any other.
      console.warn(`Cannot cache photo ${photoId}`, error);
    }
  }

  /** The thumbnail goes first, since `parsePhotoFiles` would not find it alone. */
  async deleteFiles(photoId: string): Promise<void> {
    const file = this.files.get(photoId);
    if (!file) return;
    await this.photoFiles.deleteFile(file.local_thumbnail_uri);
    await this.photoFiles.deleteFile(file.local_uri);
    this.files.delete(photoId);
    this.removeOrphan(photoId);
  }

  /** Call once, after the uploads and drafts have been loaded. */
  collectOrphans(draftPhotoIds: string[]): void {
    this.orphans = [...this.files.values()].filter(
      ({ id }) => !this.uploads.has(id) && !draftPhotoIds.includes(id),
    );
  }

  isOrphan(photoId: string): boolean {
    return this.orphans.some(({ id }) => id === photoId);
  }

  deleteAllFiles(): Promise<void> {
    return this.photoFiles.deleteDirectory(this.directory);
  }

  private async loadFiles(): Promise<void> {
    try {
      const paths = await this.photoFiles.listFiles(this.directory);
      for (const file of parsePhotoFiles(this.directory, paths))
        this.files.set(file.id, file);
    } catch (error) {
      // The app must still open and receive holds. The next start tries again.
      console.warn(`Cannot list the files in ${this.directory}`, error);
    }
  }

  private removeOrphan(photoId: string): void {
    if (this.isOrphan(photoId))
      this.orphans = this.orphans.filter(({ id }) => id !== photoId);
  }

  /** A photo without a file gets a path that does not exist, so its upload fails visibly. */
  private getPhotoPaths(photoId: string): PhotoPaths {
    const file = this.files.get(photoId);
    const missingPath = `${this.directory}/${photoId}.jpg`;
    return {
      local_uri: file?.local_uri ?? missingPath,
      local_thumbnail_uri: file?.local_thumbnail_uri ?? missingPath,
    };
  }

  private createUpload(
    photoId: string,
    assignmentId: string,
    subjectLabel: string,
  ): PhotoUpload {
    return {
      photo_id: photoId,
      assignment_id: assignmentId,
      subject_label: subjectLabel,
      ...this.getPhotoPaths(photoId),
      upload_state: "queued",
      progress: 0,
      attempts: 0,
      last_error: null,
      next_retry_at_ms: null,
    };
  }
}
