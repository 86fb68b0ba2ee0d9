import {
  createApiClient,
  interceptUnauthenticated,
  interceptUpgradeRequired,
} from "@/lib/api/client";
import type { SyncAdapters } from "@/lib/device/adapters";
import { setDisplayTimeZone } from "@/lib/format/displayTimeZone";
import type { UserSession } from "@/lib/session/types";
import type { LocalDatabase } from "@/lib/store/localDatabase";
import { AttachmentCache } from "@/lib/sync/attachmentCache";
import { QueueCommands } from "@/lib/sync/queueCommands";
import { startSyncEngine } from "@/lib/sync/syncEngine";

interface UserSessionOptions {
  adapters: SyncAdapters;
  database: LocalDatabase;
  token: string;
  /** Ends the session's requests. A form that is closing can still save locally. */
  signal: AbortSignal;
  onUnauthenticated(isDeactivated: boolean): void;
  setUpgradeRequired(isUpgradeRequired: boolean): void;
}

function applyCompanyTimeZone(
  { store }: LocalDatabase,
  signal: AbortSignal,
): void {
  setDisplayTimeZone(store.getState().company?.time_zone);
  const unsubscribe = store.subscribe(({ company }, previousState) => {
    if (company !== previousState.company)
      setDisplayTimeZone(company?.time_zone);
  });
  signal.addEventListener("abort", () => {
    unsubscribe();
    setDisplayTimeZone(undefined);
  });
}

export function startUserSession({
  adapters,
  database,
  token,
  signal,
  onUnauthenticated,
  setUpgradeRequired,
}: UserSessionOptions): UserSession {
  const api = createApiClient(adapters, { token, signal });
  interceptUnauthenticated(api, onUnauthenticated);
  interceptUpgradeRequired(api, setUpgradeRequired);
  const commands = new QueueCommands(database, () => adapters.generateId());
  const engine = startSyncEngine({ adapters, database, api, token, signal });
  const { confirmed, queue } = database;
  applyCompanyTimeZone(database, signal);

  async function pushAfter<Result>(
    localWrite: Promise<Result>,
  ): Promise<Result> {
    const result = await localWrite;
    engine.requestPush();
    return result;
  }

  /** If the save fails, the next pull repeats it. */
  async function publishAndSaveAssignment(assignmentId: string): Promise<void> {
    database.publishState();
    await confirmed
      .saveChanges()
      .catch((error: unknown) =>
        console.warn(`Cannot save assignment ${assignmentId}`, error),
      );
  }

  return {
    token,
    api,
    store: database.store,
    drafts: database.drafts,
    draftPhotos: database.draftPhotos,
    attachmentCache: new AttachmentCache(
      database.store,
      api,
      adapters.photoFiles,
      signal,
    ),

    enqueueOperations: async (inputs, formatResult) => {
      const saved = await commands.enqueueOperations(inputs);
      if (formatResult) engine.trackSave(saved, formatResult);
      engine.requestPush();
    },
    addPhoto: (sourceUri, payload, photoId = adapters.generateId()) =>
      pushAfter(commands.addPhoto(sourceUri, payload, photoId)),
    retryOperation: async (operationId) => {
      await commands.retryOperation(operationId);
      void engine.syncNow();
    },
    discardOperation: (operationId) =>
      pushAfter(commands.discardOperation(operationId)),
    discardUnreadableOperation: (storageKey) =>
      database.updateQueue(() => queue.removeUnreadableKey(storageKey)),
    retryPhotoUpload: engine.retryPhotoUpload,
    discardPhotoUpload: (photoId) =>
      pushAfter(commands.discardPhotoUpload(photoId)),
    sendOrphanedPhoto: (photoId, payload) =>
      pushAfter(commands.sendOrphanedPhoto(photoId, payload)),
    discardOrphanedPhoto: database.deleteOrphanedPhoto,
    dismissConflicts: (operationIds) => {
      for (const id of operationIds) confirmed.conflicts.removeRecord(id);
      database.publishState();
      return confirmed.saveChanges();
    },
    markKnownRecordsReviewed: () => {
      confirmed.markKnownRecordsReviewed();
      database.publishState();
      return confirmed.saveChanges();
    },

    syncNow: engine.syncNow,
    syncInBackground: engine.syncInBackground,
    storeNewerAssignment: async (assignment) => {
      // Without this check, a late response would bring back a reassigned assignment.
      const current = confirmed.assignments.records.get(assignment.id);
      if (
        signal.aborted ||
        !current ||
        current.change_sequence >= assignment.change_sequence
      )
        return;
      confirmed.assignments.upsertRecord(assignment);
      await publishAndSaveAssignment(assignment.id);
    },
    markAssignmentNotFound: async (assignmentId) => {
      confirmed.notFoundAssignments.replaceRecord({ id: assignmentId });
      await publishAndSaveAssignment(assignmentId);
      engine.requestPull();
    },
    subscribeToSyncEvents: engine.subscribeToSyncEvents,
  };
}
