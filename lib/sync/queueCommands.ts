/** The changes that a user makes to the queue. None of them needs a connection. */
import { INITIAL_EPOCH } from "@/constants/sync";
import type { OperationInput, Schemas } from "@/lib/api/types";
import { canDeletePhoto } from "@/lib/rules/statusRules";
import type { LocalDatabase } from "@/lib/store/localDatabase";
import {
  canDiscardOperation,
  isEvidenceDeleted,
  getAggregateId,
  isPhotoCreation,
  isPossiblyApplied,
  isRepeatedCreation,
  isSuperseded,
} from "@/lib/store/operationRules";
import type { QueuedOperation } from "@/lib/store/types";
import { removeDanglingReferences } from "@/lib/sync/danglingReferences";
import { isUploadRejected } from "@/lib/sync/queueCounts";
import type { DiscardResult } from "@/lib/sync/types";

export class QueueCommands {
  constructor(
    private readonly database: LocalDatabase,
    private readonly generateId: () => string,
  ) {}

  enqueueOperations(inputs: OperationInput[]): Promise<QueuedOperation[]> {
    // The copy is what storage will hold, and the caller can no longer mutate it.
    const copiedInputs: OperationInput[] = JSON.parse(JSON.stringify(inputs));
    return this.database.updateQueue(() => this.appendOperations(copiedInputs));
  }

  async addPhoto(
    sourceUri: string,
    payload: Schemas["PhotoPayload"],
    photoId: string,
  ): Promise<string> {
    const { uploadQueue, updateQueue } = this.database;
    if (uploadQueue.uploads.has(photoId)) return photoId;
    if (uploadQueue.isOrphan(photoId)) {
      await this.sendOrphanedPhoto(photoId, payload);
      return photoId;
    }
    try {
      await uploadQueue.saveFiles(photoId, sourceUri, payload);
      await updateQueue(() => this.appendPhotoCreation(photoId, payload));
    } catch (error) {
      await uploadQueue.deleteFiles(photoId);
      throw error;
    }
    return photoId;
  }

  sendOrphanedPhoto(
    photoId: string,
    payload: Schemas["PhotoPayload"],
  ): Promise<void> {
    const { uploadQueue, updateQueue } = this.database;
    return updateQueue(async () => {
      if (uploadQueue.isOrphan(photoId))
        await this.appendPhotoCreation(photoId, payload);
    });
  }

  /** Makes every rejected operation of the same aggregate pending again. */
  retryOperation(operationId: string): Promise<void> {
    const { queue, store, updateQueue } = this.database;
    return updateQueue(async () => {
      const target = queue.findOperation(operationId);
      if (target?.state !== "rejected") return;
      const aggregateId = getAggregateId(target.operation);
      const related = queue.operations.filter(
        ({ operation }) => getAggregateId(operation) === aggregateId,
      );
      const rejected = related.filter(({ state }) => state === "rejected");
      const superseded = rejected.filter((queued) =>
        isSuperseded(queued, related),
      );
      const retried = rejected.filter((queued) => !superseded.includes(queued));
      // Without the assignment, the phone cannot tell which references are dangling.
      const assignment = store.getState().assignments.get(aggregateId);

      await queue.removeOperations(superseded);
      await queue.replaceOperations(
        retried.map((queued) => ({
          ...queued,
          operation: {
            ...(assignment
              ? removeDanglingReferences(queued.operation, assignment, retried)
              : queued.operation),
            id: this.getRetryId(queued),
          },
          state: "pending",
          attempts: 0,
          last_error: null,
        })),
      );
    });
  }

  /** The queue mutex keeps a push from taking the operation meanwhile. */
  discardOperation(operationId: string): Promise<DiscardResult> {
    const { queue, updateQueue } = this.database;
    return updateQueue(async () => {
      const target = queue.findOperation(operationId);
      if (!target || !canDiscardOperation(target)) return "not_discarded";
      const { operation } = target;
      if (isPhotoCreation(operation))
        await this.discardPhoto(operation.record_id, getAggregateId(operation));
      // Arriving after its own deletion, the operation would bring the record back.
      else if (
        isPossiblyApplied(target) &&
        isEvidenceDeleted(target, queue.getPendingOperations())
      )
        return "not_discarded";
      else await queue.removeOperations([target]);
      return isPossiblyApplied(target) ? "possibly_applied" : "discarded";
    });
  }

  discardPhotoUpload(photoId: string): Promise<DiscardResult> {
    const { store, updateQueue } = this.database;
    return updateQueue(async () => {
      const upload = store.getState().photoUploads.get(photoId);
      if (!upload) return "not_discarded";
      await this.discardPhoto(photoId, upload.assignment_id);
      return isUploadRejected(upload) ? "discarded" : "possibly_applied";
    });
  }

  /**
   * The server answers a known id with its stored result, so a rejected operation needs a
   * new one. A 500 may follow the commit, and then only the old id prevents a repeat.
   */
  private getRetryId({ operation, last_error }: QueuedOperation): string {
    return last_error?.code === "internal_error"
      ? operation.id
      : this.generateId();
  }

  /** A record that the server may have is deleted there, or it would await its file. */
  private async discardPhoto(
    photoId: string,
    assignmentId: string,
  ): Promise<void> {
    const { queue, uploadQueue, store } = this.database;
    const { user, assignments } = store.getState();
    const assignment = assignments.get(assignmentId);
    const photo = assignment?.photos.find(({ id }) => id === photoId);
    if (assignment && photo && canDeletePhoto(user, assignment, photo)) {
      await this.appendOperations([
        {
          table: "photos",
          op: "delete",
          record_id: photoId,
          payload: { assignment_id: assignmentId },
        },
      ]);
      return;
    }
    await queue.removeOperations(
      queue.operations.filter(
        ({ operation }) => operation.record_id === photoId,
      ),
    );
    await uploadQueue.removeUpload(photoId);
  }

  private async appendPhotoCreation(
    photoId: string,
    payload: Schemas["PhotoPayload"],
  ): Promise<void> {
    const input: OperationInput = {
      table: "photos",
      op: "create",
      record_id: photoId,
      payload: { ...payload },
    };
    await this.appendOperations([input], { has_photo_file: true });
  }

  private async appendOperations(
    inputs: OperationInput[],
    attributes: Pick<QueuedOperation, "has_photo_file"> = {},
  ): Promise<QueuedOperation[]> {
    const { queue, uploadQueue } = this.database;
    const lastPendingByRecordId = new Map(
      queue
        .getPendingOperations()
        .map(({ operation }) => [operation.record_id, operation]),
    );
    const epoch = this.database.epochs.records_epoch;
    const enqueuedAt = new Date().toISOString();
    const appended = await queue.appendOperations(
      inputs
        .filter(
          (input) =>
            !isRepeatedCreation(
              input,
              lastPendingByRecordId.get(input.record_id),
            ),
        )
        .map((input) => ({
          operation: {
            ...input,
            id: this.generateId(),
            ...(epoch !== INITIAL_EPOCH && { epoch }),
          },
          enqueued_at: enqueuedAt,
          subject_label: this.getSubjectLabel(input),
          state: "pending",
          attempts: 0,
          last_error: null,
          ...(this.isDraftPhotoCreation(input) && { has_photo_file: true }),
          ...attributes,
        })),
    );
    uploadQueue.addUploads(appended);
    return appended;
  }

  private isDraftPhotoCreation(input: OperationInput): boolean {
    const photoIds = this.database.draftPhotos.listPhotoIds();
    return isPhotoCreation(input) && photoIds.includes(input.record_id);
  }

  private getSubjectLabel(input: OperationInput): string {
    if (input.table === "assignments" && input.op === "create")
      return input.payload.case_number;
    if (input.table === "run_lists" && input.op === "create")
      return input.payload.name;

    const { assignments, runLists, holdAlerts } =
      this.database.store.getState();
    const aggregateId = getAggregateId(input);
    return (
      assignments.get(aggregateId)?.case_number ??
      runLists.get(aggregateId)?.name ??
      holdAlerts.get(aggregateId)?.case_number ??
      // A form may be saved after its assignment has left the phone.
      [...holdAlerts.values()].find(
        ({ assignment_id }) => assignment_id === aggregateId,
      )?.case_number ??
      ""
    );
  }
}
