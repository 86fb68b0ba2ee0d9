import type { ErrorResponse, SyncOperation } from "@/lib/api/types";

type WithoutId<Operation> = Operation extends unknown
  ? Omit<Operation, "id">
  : never;

/** A change as a screen describes it; the queue gives it its id. */
export type OperationInput = WithoutId<SyncOperation>;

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
}

/** The server's error, or `network_error` when no valid answer arrived. */
export type RequestFailure = Omit<ErrorResponse, "code"> & {
  code: ErrorResponse["code"] | "network_error";
};

export type SyncEvent =
  | { type: "conflict"; queuedOperation: QueuedOperation }
  | { type: "rejection"; queuedOperation: QueuedOperation }
  | { type: "upload_rejection"; upload: PhotoUpload };
