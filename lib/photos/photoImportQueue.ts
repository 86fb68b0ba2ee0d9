import { createStore } from "zustand/vanilla";

import type { Schemas } from "@/lib/api/types";
import type { PhotoFileStore } from "@/lib/device/adapters";
import type { UserSession } from "@/lib/session/types";
import { createSerialExecutor } from "@/lib/store/serialExecutor";

export interface PhotoImportRequest {
  /** A temporary file from the camera or the gallery. */
  sourceUri: string;
  payload: Schemas["PhotoPayload"];
  onStored?(photoId: string): void;
  onFailed?(): void;
}

export interface PhotoImport {
  request: PhotoImportRequest;
  state: "pending" | "stored" | "failed";
}

/**
 * Resizes and stores photos one at a time, since each decoded photo holds about 50 MB.
 * It lives as long as the session, so leaving a screen cancels nothing.
 */
export class PhotoImportQueue {
  /** Stored imports stay listed while any is pending, to measure progress. */
  readonly store = createStore<{ imports: PhotoImport[] }>(() => ({
    imports: [],
  }));
  private readonly runSerially = createSerialExecutor();

  constructor(
    private readonly session: Pick<UserSession, "addPhoto">,
    private readonly photoFiles: Pick<PhotoFileStore, "deleteTemporaryFile">,
  ) {}

  enqueueImport(request: PhotoImportRequest): void {
    this.store.setState(({ imports }) => ({
      imports: [...imports, { request, state: "pending" }],
    }));
    void this.runSerially(() => this.processImport(request));
  }

  retryImport(request: PhotoImportRequest): void {
    if (this.removeFailedImport(request)) this.enqueueImport(request);
  }

  /** Returns whether `request` was listed as failed. */
  removeFailedImport(request: PhotoImportRequest): boolean {
    const { imports } = this.store.getState();
    const remainingImports = imports.filter(
      (entry) => entry.request !== request || entry.state !== "failed",
    );
    this.store.setState({ imports: remainingImports });
    return remainingImports.length < imports.length;
  }

  countUnstoredPhotos(): number {
    return this.store
      .getState()
      .imports.filter(({ state }) => state !== "stored").length;
  }

  private async processImport(request: PhotoImportRequest): Promise<void> {
    let photoId: string;
    try {
      photoId = await this.session.addPhoto(request.sourceUri, request.payload);
    } catch (error) {
      console.warn(
        `addPhoto failed for assignment ${request.payload.assignment_id}`,
        error,
      );
      this.setImportState(request, "failed");
      request.onFailed?.();
      return;
    }
    this.setImportState(request, "stored");
    request.onStored?.(photoId);
    await this.photoFiles
      .deleteTemporaryFile(request.sourceUri)
      .catch((error: unknown) =>
        console.warn(`Cannot delete the source of photo ${photoId}`, error),
      );
  }

  private setImportState(
    request: PhotoImportRequest,
    state: PhotoImport["state"],
  ): void {
    const imports = this.store
      .getState()
      .imports.map((entry) =>
        entry.request === request ? { request, state } : entry,
      );
    const hasPendingImport = imports.some((entry) => entry.state === "pending");
    this.store.setState({
      imports: hasPendingImport
        ? imports
        : imports.filter((entry) => entry.state === "failed"),
    });
  }
}

export function getImportRequests(
  imports: PhotoImport[],
  state: PhotoImport["state"],
): PhotoImportRequest[] {
  return imports
    .filter((entry) => entry.state === state)
    .map(({ request }) => request);
}
