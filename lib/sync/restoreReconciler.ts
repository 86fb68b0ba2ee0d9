import type { Assignment, Schemas } from "@/lib/api/types";
import {
  buildReinstatedHold,
  createAssignmentLookup,
  findLostUserChange,
  isReassignmentLost,
  isRecoveryLost,
  isStopLost,
} from "@/lib/store/knownRecords";
import type { LocalDatabase } from "@/lib/store/localDatabase";
import {
  getAggregateId,
  getAggregateTable,
  isAwaitingRecord,
} from "@/lib/store/operationRules";
import type { QueuedOperation } from "@/lib/store/types";
import { QueueCommands } from "@/lib/sync/queueCommands";

function hasLostChange(
  known: Assignment,
  current: Assignment | undefined,
): boolean {
  return (
    !current ||
    isStopLost(known, current) ||
    isRecoveryLost(known, current) ||
    isReassignmentLost(known, current)
  );
}

/** Gives a restored server what this phone had sent to it, and the stops that it knew of. */
export class RestoreReconciler {
  private readonly commands: QueueCommands;
  private reconciledCursor: number | null = null;
  /** The aggregate's `change_sequence` at an operation's last automatic retry. */
  private readonly retriedSequences = new Map<string, number | undefined>();

  constructor(
    private readonly database: LocalDatabase,
    generateId: () => string,
    private readonly requestPush: () => void,
  ) {
    this.commands = new QueueCommands(database, generateId);
  }

  /**
   * The server rejects pushes under the old epoch, and the new one is stored last. A kill
   * therefore only repeats these steps, before any record has been replaced.
   */
  async adoptEpoch({
    epoch,
    server_time,
  }: Schemas["PullResponse"]): Promise<void> {
    const { acknowledged, confirmed, epochs, queue, uploadQueue } =
      this.database;
    await this.database.updateQueue(async () => {
      const resends = queue.prependOperations(
        await acknowledged.loadOperations(),
      );
      confirmed.copyKnownRecords(server_time);
      epochs.cursor_epoch = epoch;
      try {
        await Promise.all([
          confirmed.startFullSync(),
          this.requeueUploadedPhotos(),
        ]);
        await confirmed.saveChanges();
        await queue.replaceOperations(resends);
        await uploadQueue.saveUploads([...uploadQueue.uploads.keys()]);
        await acknowledged.removeAllOperations();
        await this.database.saveEpoch("cursor_epoch");
      } catch (error) {
        // A full phone resends from memory, and again after a restart.
        console.warn(`Cannot store the change to epoch ${epoch}`, error);
      }
    });
    this.reconciledCursor = null;
    this.retriedSequences.clear();
    this.requestPush();
  }

  /** Call only after a complete pull, which proves that no restore needs these. */
  async removeExpiredCopies(serverNowMs: number): Promise<void> {
    const { acknowledged, uploadedPhotos, uploadQueue } = this.database;
    await acknowledged.removeExpiredOperations(serverNowMs);
    await uploadedPhotos.deleteExpiredPhotos(serverNowMs, uploadQueue.uploads);
  }

  /** Call once a complete pull has been saved. A lost order can come back in any pull. */
  async reconcileRecords(): Promise<void> {
    const { confirmed, epochs } = this.database;
    const { cursor } = confirmed;
    if (cursor === this.reconciledCursor) return;
    if (epochs.records_epoch !== epochs.cursor_epoch) {
      epochs.records_epoch = epochs.cursor_epoch;
      await this.database.saveEpoch("records_epoch");
    }
    await this.retryAwaitingOperations();
    await this.reinstateHolds();
    this.reconciledCursor = cursor;
  }

  private async requeueUploadedPhotos(): Promise<void> {
    const { confirmed, uploadedPhotos, uploadQueue } = this.database;
    // A kill can truncate a copy, which is then made again.
    for (const photo of (await uploadedPhotos.listPhotos()).reverse()) {
      const assignment = confirmed.assignments.records.get(photo.assignment_id);
      uploadQueue.addResend(photo, assignment?.case_number ?? "");
    }
  }

  private getAggregateSequence({
    operation,
  }: QueuedOperation): number | undefined {
    const table = this.database.confirmed[getAggregateTable(operation)];
    return table.records.get(getAggregateId(operation))?.change_sequence;
  }

  private listRetryableOperations(): QueuedOperation[] {
    return this.database.queue.operations.filter(
      (queued) =>
        isAwaitingRecord(queued) &&
        this.getAggregateSequence(queued) !==
          this.retriedSequences.get(queued.operation.id),
    );
  }

  private async retryAwaitingOperations(): Promise<void> {
    if (this.listRetryableOperations().length === 0) return;
    await this.database.updateQueue(async () => {
      const retried = this.listRetryableOperations();
      await this.database.queue.replaceOperations(
        retried.map((queued) => ({
          ...queued,
          state: "pending",
          last_error: null,
        })),
      );
      for (const queued of retried)
        this.retriedSequences.set(
          queued.operation.id,
          this.getAggregateSequence(queued),
        );
    });
    this.requestPush();
  }

  /** Checks each known order once, and keeps only the copies that the review lists. */
  private async reinstateHolds(): Promise<void> {
    const { confirmed, store, publishState } = this.database;
    const { assignments, users, knownAssignments, knownUsers } = confirmed;
    const { user, company } = store.getState();
    const knownCount = knownAssignments.records.size + knownUsers.records.size;
    if (knownCount === 0 || !company?.restored_at) return;

    const findCurrent = createAssignmentLookup(
      assignments.records,
      company.restored_at,
    );
    const unchecked = [...knownAssignments.records.values()].filter(
      (known) => !known.is_checked && findCurrent(known),
    );
    const holds = unchecked.flatMap((known) =>
      buildReinstatedHold(known, findCurrent(known), user),
    );
    if (holds.length > 0) {
      await this.commands.enqueueOperations(holds);
      this.requestPush();
    }

    for (const known of unchecked)
      knownAssignments.replaceRecord({ ...known, is_checked: true });
    knownAssignments.removeMatchingRecords(
      (known) => !hasLostChange(known, findCurrent(known)),
    );
    knownUsers.removeMatchingRecords(
      (known) => !findLostUserChange(known, users.records.get(known.id)),
    );
    publishState();
    await confirmed.saveChanges();
  }
}
