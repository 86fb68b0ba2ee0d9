import type { ChangeLog } from "@/test/simulation/ChangeLog";
import type { UserSnapshot, Violation } from "@/test/simulation/oracle/types";
import { createPhotoBytes } from "@/test/simulation/photoBytes";
import type { ServerReader, ServerView } from "@/test/simulation/ServerReader";

function listQueuedRecordIds({ restartedState }: UserSnapshot) {
  return restartedState.queuedOperations.map(
    ({ operation }) => operation.record_id,
  );
}

function isKeptForRetry(photoId: string, snapshot: UserSnapshot) {
  return (
    listQueuedRecordIds(snapshot).includes(photoId) &&
    [...snapshot.files.values()].some(({ sourceUri }) => sourceUri === photoId)
  );
}

/** With nothing pending, a file belongs to a rejected record or upload, or is offered to its user. */
export function checkOrphanedFiles(snapshot: UserSnapshot): Violation[] {
  const queuedRecordIds = [
    ...listQueuedRecordIds(snapshot),
    ...snapshot.restartedState.photoUploads.keys(),
    ...snapshot.restartedState.orphanedPhotos.map(({ id }) => id),
  ];
  return [...snapshot.files.keys()]
    .filter((path) => path.startsWith("photos/"))
    .filter((path) => !queuedRecordIds.some((id) => path.includes(id)))
    .map((path) => ({
      kind: "orphaned_photo_file",
      message: `no operation or upload refers to ${path}`,
    }));
}

/** Each saved photo's bytes are on the server, or on the phone beside its rejected record. */
export class PhotoFileChecker {
  readonly verifiedPhotoIds = new Set<string>();

  constructor(
    private readonly managerReader: ServerReader,
    private readonly changeLog: ChangeLog,
  ) {}

  async checkFiles(
    snapshots: UserSnapshot[],
    company: ServerView,
  ): Promise<Violation[]> {
    await this.verifyUploadedFiles(company);
    return this.changeLog
      .listChanges()
      .filter(
        ({ input, state }) =>
          input.table === "photos" &&
          input.op === "create" &&
          state === "saved",
      )
      .map(({ input }) => input.record_id)
      .filter(
        (photoId) =>
          !this.verifiedPhotoIds.has(photoId) &&
          !this.changeLog.hasDeletion(photoId) &&
          !snapshots.some((snapshot) => isKeptForRetry(photoId, snapshot)),
      )
      .map((photoId) => ({
        kind: "lost_photo_file",
        message: `neither the server nor a phone has the bytes of photo ${photoId}`,
      }));
  }

  private async verifyUploadedFiles({ assignments }: ServerView) {
    for (const { id, remote_id } of [...assignments.values()].flatMap(
      ({ photos }) => photos,
    )) {
      if (!remote_id || this.verifiedPhotoIds.has(id)) continue;
      const bytes = await this.managerReader.fetchPhotoFile(id);
      if (createPhotoBytes(id).equals(bytes)) this.verifiedPhotoIds.add(id);
    }
  }
}
