import type { AxiosInstance } from "axios";
import type { StoreApi } from "zustand";

import type { Assignment, OperationInput, Schemas } from "@/lib/api/types";
import type { Unsubscribe } from "@/lib/device/adapters";
import type { DraftPhotos } from "@/lib/store/draftPhotos";
import type { DraftStore, OfflineState } from "@/lib/store/types";
import type { AttachmentCache } from "@/lib/sync/attachmentCache";
import type {
  DiscardResult,
  ResultFormatter,
  SyncEvent,
} from "@/lib/sync/types";

/** Everything that belongs to the signed-in user. */
export interface UserSession {
  token: string;
  /** Authenticated client for the calls that need a connection. */
  api: AxiosInstance;
  store: StoreApi<OfflineState>;
  drafts: DraftStore;
  draftPhotos: DraftPhotos;
  attachmentCache: AttachmentCache;

  /**
   * Resolves once the operations are stored, and rejects if they could not be. With
   * `formatResult`, `save_result` events then report what the server made of them.
   */
  enqueueOperations(
    inputs: OperationInput[],
    formatResult?: ResultFormatter,
  ): Promise<void>;
  /**
   * Stores the resized file, queues its record and upload, and returns its id.
   * A repeat with the same `photoId` adds nothing.
   */
  addPhoto(
    sourceUri: string,
    payload: Schemas["PhotoPayload"],
    photoId?: string,
  ): Promise<string>;
  retryOperation(operationId: string): Promise<void>;
  discardOperation(operationId: string): Promise<DiscardResult>;
  discardUnreadableOperation(storageKey: string): Promise<void>;
  retryPhotoUpload(photoId: string): void;
  discardPhotoUpload(photoId: string): Promise<DiscardResult>;
  sendOrphanedPhoto(
    photoId: string,
    payload: Schemas["PhotoPayload"],
  ): Promise<void>;
  discardOrphanedPhoto(photoId: string): Promise<void>;
  dismissConflicts(operationIds: string[]): Promise<void>;
  /** Removes what this phone knew before a restore from the review. */
  markKnownRecordsReviewed(): Promise<void>;

  /** Ends any backoff, and resolves after one push and pull, successful or not. */
  syncNow(): Promise<void>;
  /** Resolves after a pull and the pushes and uploads that are due. It needs no timer. */
  syncInBackground(): Promise<void>;
  /** Stores a response's aggregate, unless the phone has a newer one or none. */
  storeNewerAssignment(assignment: Assignment): Promise<void>;
  /** Hides the assignment, across restarts too, until a later pull completes. */
  markAssignmentNotFound(assignmentId: string): Promise<void>;
  subscribeToSyncEvents(listener: (event: SyncEvent) => void): Unsubscribe;
}

/** What a deactivated user needs in order to reach their office. */
export interface Deactivation {
  officePhone: string | null;
}

export type SessionState =
  | { status: "loading" }
  /** `expiredUsername` is set when the session ended without a sign-out. */
  | {
      status: "signed_out";
      expiredUsername: string | null;
      deactivation?: Deactivation;
      /** A revocation has erased that user's cached records. */
      isErased?: boolean;
    }
  | { status: "signed_in"; session: UserSession };

export interface SessionManager {
  store: StoreApi<SessionState>;
  /** Whether the server has stopped serving the protocol version of this build. */
  upgradeStore: StoreApi<{ isUpgradeRequired: boolean }>;
  /** Client for the routes that take no token. */
  publicApi: AxiosInstance;
  /** Opens the stored session, if there is a usable one. */
  restoreSession(): Promise<void>;
  /** Takes the response of a sign-in or an accepted invitation. */
  startSession(login: Schemas["LoginResponse"]): Promise<void>;
  /** Erases the user's data on this phone, unsent items included. */
  signOut(): Promise<void>;
  /** Restarts the idle timeout. Cheap enough to call on every touch. */
  recordActivity(): void;
  /** Ends an idle session without a timer. Returns the milliseconds until the timeout. */
  checkIdleTimeout(): number;
  /** Stops timers and requests, and changes nothing that is stored. */
  dispose(): void;
}
