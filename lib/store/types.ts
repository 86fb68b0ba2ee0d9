import type {
  Assignment,
  Client,
  ClientHold,
  Company,
  HoldAlert,
  RequestFailure,
  RunList,
  Schemas,
  SyncOperation,
  User,
} from "@/lib/api/types";

/**
 * What screens read. Records are the confirmed state with the pending operations
 * applied, and a record or map keeps its identity until its content changes.
 */
export interface OfflineState {
  user: User;
  /** Null until the first pull brings it. */
  company: Company | null;
  users: ReadonlyMap<string, User>;
  /** Includes the former names of clients, which have `merged_into_id`. */
  clients: ReadonlyMap<string, Client>;
  /** Empty on an agent's phone. */
  clientHolds: ReadonlyMap<string, ClientHold>;
  assignments: ReadonlyMap<string, Assignment>;
  runLists: ReadonlyMap<string, RunList>;
  holdAlerts: ReadonlyMap<string, HoldAlert>;
  /** Copies from before a restore, of the records whose changes it has lost. */
  knownAssignments: ReadonlyMap<string, KnownAssignment>;
  knownUsers: ReadonlyMap<string, User>;

  /** Pending and rejected operations, in replay order. */
  queuedOperations: readonly QueuedOperation[];
  nextRetryAtMs: number | null;
  /** Stored operations that could not be parsed. Only the user discards them. */
  unreadableOperationKeys: readonly string[];
  /** Excludes the photos whose deletion is pending. */
  photoUploads: ReadonlyMap<string, PhotoUpload>;
  /** Files whose queue entry was lost. The user sends or discards each. */
  orphanedPhotos: readonly PhotoFile[];
  /** The conflicts that the user has not dismissed, by operation id. */
  conflicts: ReadonlyMap<string, OperationConflict>;
  /** The keys of the drafts that hold a form's input. */
  formDraftKeys: readonly string[];
  /** Photos that were taken or picked, and are not queued yet. */
  unstoredPhotoCount: number;

  /**
   * `online`: a pull completed within `MAX_PULL_AGE_MS`. `offline`: the last pull failed.
   * NetInfo decides neither.
   */
  connectionState: "connecting" | "online" | "offline";
  /** Why the latest pull failed, or null if it succeeded. */
  pullFailureCode: RequestFailure["code"] | null;
  hasCompletedFirstSync: boolean;
  lastSyncedAtMs: number | null;
  /** Server time minus device time. */
  serverClockOffsetMs: number;
}

export interface KnownAssignment extends Assignment {
  copied_at: string;
  /** It has been compared with the restored record, and any lost hold is queued. */
  is_checked?: true;
  /** The review no longer lists it. */
  is_reviewed?: true;
}

export interface QueuedOperation {
  operation: SyncOperation;
  /** Replay order. Device time never orders the queue. */
  sequence: number;
  enqueued_at: string;
  /** The case number or run list name, kept for when the record leaves the phone. */
  subject_label: string;
  state: "pending" | "rejected";
  attempts: number;
  last_error: RequestFailure | null;
  /** Set on a photo's record, so that one write queues both it and its upload. */
  has_photo_file?: boolean;
  /** True only if no request has carried the operation. Otherwise the server may have it. */
  is_unsent?: boolean;
}

/** An operation that the server answered with `conflict`. `id` is the operation's. */
export interface OperationConflict extends QueuedOperation {
  id: string;
}

/** A photo whose file is still only on this phone. */
export interface PhotoUpload {
  photo_id: string;
  assignment_id: string;
  subject_label: string;
  /** Relative to the document directory, which an iOS update may move. */
  local_uri: string;
  local_thumbnail_uri: string;
  upload_state: "queued" | "uploading" | "failed";
  /** From 0 to 1. */
  progress: number;
  attempts: number;
  last_error: RequestFailure | null;
  next_retry_at_ms: number | null;
  /** The server had the file before a restore. Both paths name the phone's kept copy. */
  is_resend?: true;
}

export interface PhotoFile extends Pick<
  PhotoUpload,
  "local_uri" | "local_thumbnail_uri"
> {
  /** The photo's id. */
  id: string;
  /** Null if the file's name does not hold it. */
  payload: Schemas["PhotoPayload"] | null;
}

/** Unfinished form input of one user, by a key such as `attempt:<assignment id>`. */
export interface DraftStore {
  getDraft<Values>(key: string): Values | undefined;
  saveDraft(key: string, values: unknown): Promise<void>;
  deleteDraft(key: string): Promise<void>;
}

/** An operation in an earlier format, which the generated types no longer describe. */
export interface StoredOperation {
  id: string;
  table: string;
  op: string;
  record_id: string;
  version?: number | null;
  payload?: Record<string, unknown>;
}

export interface MigrationContext {
  userId: string;
  generateId(): string;
  /** Every readable operation in the earlier format, in replay order. */
  queue: readonly {
    operation: StoredOperation;
    state: QueuedOperation["state"];
  }[];
  cachedRunLists: readonly { id: string; value: unknown }[];
}
