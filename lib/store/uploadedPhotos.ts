import sortBy from "lodash/sortBy";

import {
  MAX_UPLOADED_PHOTO_COUNT,
  RESEND_RETENTION_MS,
} from "@/constants/sync";
import type { PhotoFileStore } from "@/lib/device/adapters";
import { getCachedFileDirectory } from "@/lib/store/erasure";
import type { PhotoUpload } from "@/lib/store/types";

export interface UploadedPhoto extends Pick<
  PhotoUpload,
  "photo_id" | "assignment_id" | "local_uri"
> {
  serverTimeMs: number;
}

/** Copies of the photo files that the server has, and may lose in a restore. */
export class UploadedPhotos {
  private readonly directory: string;

  constructor(
    private readonly photoFiles: PhotoFileStore,
    userId: string,
  ) {
    this.directory = `${getCachedFileDirectory(userId)}/uploaded`;
  }

  async addPhoto(
    { photo_id, assignment_id, local_uri }: PhotoUpload,
    serverTimeMs: number,
  ): Promise<void> {
    const path = `${this.directory}/${serverTimeMs}_${photo_id}_${assignment_id}.jpg`;
    try {
      await this.photoFiles.copyFile(local_uri, path);
    } catch (error) {
      // The upload itself succeeded, and must not be reported as failed.
      console.warn(`Cannot keep a copy of photo ${photo_id}`, error);
    }
  }

  /** Oldest first. */
  async listPhotos(): Promise<UploadedPhoto[]> {
    const paths = await this.photoFiles.listFiles(this.directory);
    const photos = paths.map((local_uri) => {
      const [time, photo_id = "", assignment_id = ""] = local_uri
        .slice(this.directory.length + 1)
        .split(/[_.]/);
      return { photo_id, assignment_id, local_uri, serverTimeMs: Number(time) };
    });
    return sortBy(photos, "serverTimeMs");
  }

  /** A file that is being uploaded again stays, since it may be the only copy. */
  async deleteExpiredPhotos(
    serverNowMs: number,
    uploads: ReadonlyMap<string, PhotoUpload>,
  ): Promise<void> {
    const photos = await this.listPhotos();
    for (const [index, photo] of photos.entries()) {
      const isExpired =
        photo.serverTimeMs < serverNowMs - RESEND_RETENTION_MS ||
        index < photos.length - MAX_UPLOADED_PHOTO_COUNT;
      if (isExpired && !uploads.has(photo.photo_id))
        await this.photoFiles.deleteFile(photo.local_uri);
    }
  }
}
