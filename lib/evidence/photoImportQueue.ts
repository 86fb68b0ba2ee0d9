import { Mutex } from "async-mutex";
import partition from "lodash/partition";
import { createStore } from "zustand/vanilla";

import type { Schemas } from "@/lib/api/types";
import type { PhotoFileStore } from "@/lib/device/adapters";
import type { UserSession } from "@/lib/session/types";
import { isKeyOfForm } from "@/lib/store/draftPhotos";
import { PHOTO_IMPORTS_DRAFT_KEY } from "@/lib/store/draftStore";

export interface PhotoImportRequest {
  /** A temporary file from the camera or the gallery. */
  sourceUri: string;
  payload: Schemas["PhotoPayload"];
  /** Set for a form's photo, which stays with that draft until the form is saved. */
  draftKey?: string;
  onStored?(photoId: string): void;
  onFailed?(): void;
}

export interface PhotoImport {
  /** Chosen in advance, so that an import repeated after a kill adds no second photo. */
  photoId: string;
  request: PhotoImportRequest;
  state: "pending" | "stored" | "failed";
}

interface ImportSession extends Pick<UserSession, "addPhoto" | "drafts"> {
  draftPhotos: Pick<
    UserSession["draftPhotos"],
    "savePhoto" | "deleteFormPhotos"
  >;
}

/**
 * Resizes and stores photos serially, since each decoded photo uses about 50 MB. The queue
 * is scoped to the session, so navigation cancels nothing, and is persisted as a draft, so
 * the next session resumes it after a process kill.
 */
export class PhotoImportQueue {
  /** Stored imports stay listed while any is pending, to measure progress. */
  readonly store = createStore<{ imports: PhotoImport[] }>(() => ({
    imports: [],
  }));
  private readonly importMutex = new Mutex();
  private isSuspended = false;

  constructor(
    private readonly session: ImportSession,
    private readonly photoFiles: Pick<PhotoFileStore, "deleteTemporaryFile">,
    private readonly generateId: () => string,
  ) {}

  /** Continues with the imports that an earlier session left unstored. */
  resumeImports(): void {
    this.isSuspended = false;
    if (this.store.getState().imports.length > 0) return;
    const imports = this.session.drafts.getDraft<PhotoImport[]>(
      PHOTO_IMPORTS_DRAFT_KEY,
    );
    if (imports) this.startImports(imports);
  }

  /** Leaves the remaining imports to the next session's queue. */
  suspendImports(): void {
    this.isSuspended = true;
  }

  enqueueImport(request: PhotoImportRequest): void {
    this.startImports([{ photoId: this.generateId(), request }]);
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
    void this.setImports(remainingImports);
    return remainingImports.length < imports.length;
  }

  /** Drops the imports of a form that has been closed. */
  cancelImports(formDraftKey: string): void {
    const [canceledImports, remainingImports] = partition(
      this.store.getState().imports,
      ({ request }) => isKeyOfForm(request.draftKey ?? "", formDraftKey),
    );
    if (canceledImports.length === 0) return;
    void this.setImports(remainingImports);
    // A scheduled import cannot be interrupted, so its result is deleted after it.
    this.importMutex
      .runExclusive(() =>
        this.session.draftPhotos.deleteFormPhotos(formDraftKey),
      )
      .catch((error: unknown) =>
        console.warn(
          `Cannot delete the photos of draft ${formDraftKey}`,
          error,
        ),
      );
  }

  private startImports(entries: Omit<PhotoImport, "state">[]): void {
    void this.setImports([
      ...this.store.getState().imports,
      ...entries.map((entry): PhotoImport => ({ ...entry, state: "pending" })),
    ]);
    for (const { photoId, request } of entries)
      void this.importMutex.runExclusive(() =>
        this.processImport(photoId, request),
      );
  }

  private async processImport(
    photoId: string,
    request: PhotoImportRequest,
  ): Promise<void> {
    if (this.isSuspended) return;
    const { sourceUri, payload, draftKey } = request;
    try {
      if (draftKey)
        await this.session.draftPhotos.savePhoto(sourceUri, {
          id: photoId,
          draftKey,
          payload,
        });
      else await this.session.addPhoto(sourceUri, payload, photoId);
    } catch (error) {
      console.warn(
        `Cannot store a photo of assignment ${payload.assignment_id}`,
        error,
      );
      void this.setImportState(request, "failed");
      request.onFailed?.();
      return;
    }
    const draftWrite = this.setImportState(request, "stored");
    request.onStored?.(photoId);
    // The source file is deleted last, so that every persisted import still has one.
    await draftWrite;
    await this.photoFiles
      .deleteTemporaryFile(sourceUri)
      .catch((error: unknown) =>
        console.warn(`Cannot delete the source of photo ${photoId}`, error),
      );
  }

  private setImportState(
    request: PhotoImportRequest,
    state: PhotoImport["state"],
  ): Promise<void> {
    const imports = this.store
      .getState()
      .imports.map((entry) =>
        entry.request === request ? { ...entry, state } : entry,
      );
    const hasPendingImport = imports.some((entry) => entry.state === "pending");
    return this.setImports(
      hasPendingImport
        ? imports
        : imports.filter((entry) => entry.state === "failed"),
    );
  }

  private async setImports(imports: PhotoImport[]): Promise<void> {
    this.store.setState({ imports });
    const { drafts } = this.session;
    const unstoredImports = imports
      .filter(({ state }) => state !== "stored")
      .map(
        ({
          request: { sourceUri, payload, draftKey },
          ...entry
        }): PhotoImport => ({
          ...entry,
          request: { sourceUri, payload, draftKey },
        }),
      );
    try {
      if (unstoredImports.length === 0)
        await drafts.deleteDraft(PHOTO_IMPORTS_DRAFT_KEY);
      else await drafts.saveDraft(PHOTO_IMPORTS_DRAFT_KEY, unstoredImports);
    } catch (error) {
      // The imports continue, and each reports its own failure.
      console.warn(`Cannot save draft ${PHOTO_IMPORTS_DRAFT_KEY}`, error);
    }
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
