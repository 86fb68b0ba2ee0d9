/** Matches the photo files that nothing refers to with the server's records. */
import type { StoreApi } from "zustand/vanilla";

import type { Photo } from "@/lib/api/types";
import type { OfflineState, PhotoFile } from "@/lib/store/types";

type OrphanState = Pick<OfflineState, "assignments" | "orphanedPhotos">;

function findRecords({ assignments, orphanedPhotos }: OrphanState): Photo[] {
  if (orphanedPhotos.length === 0) return [];
  const photoIds = new Set(orphanedPhotos.map(({ id }) => id));
  return [...assignments.values()].flatMap(({ photos }) =>
    photos.filter(({ id }) => photoIds.has(id)),
  );
}

/** A file whose name has no payload takes that of its record, if the server has one. */
export function listOrphanedPhotos(state: OrphanState): PhotoFile[] {
  const records = findRecords(state);
  return state.orphanedPhotos.map((file) => {
    const record = records.find(({ id }) => id === file.id);
    if (file.payload || !record) return file;
    const { assignment_id, taken_at, photo_type } = record;
    return { ...file, payload: { assignment_id, taken_at, photo_type } };
  });
}

/** Deletes each orphan once its record shows that the server has the file. */
export function deleteOrphansOnceUploaded(
  store: StoreApi<OfflineState>,
  deletePhoto: (photoId: string) => Promise<void>,
): void {
  function deleteUploadedOrphans(): void {
    for (const { id, remote_id } of findRecords(store.getState())) {
      if (!remote_id) continue;
      deletePhoto(id).catch((error: unknown) =>
        console.warn(`Cannot delete the files of photo ${id}`, error),
      );
    }
  }

  deleteUploadedOrphans();
  store.subscribe(({ assignments }, previousState) => {
    if (assignments !== previousState.assignments) deleteUploadedOrphans();
  });
}
