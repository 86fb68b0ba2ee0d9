import type { PhotoUpload, QueuedOperation } from "@/lib/store/types";

export interface SaveResultEvent {
  type: "save_result";
  /** Null while the server has accepted none of the save's operations. */
  acceptedMessage: string | null;
  /** The save's operations that are still pending. */
  unanswered: QueuedOperation[];
}

export type SyncEvent =
  | { type: "conflict"; queuedOperation: QueuedOperation }
  | { type: "rejection"; queuedOperation: QueuedOperation }
  | { type: "upload_rejection"; upload: PhotoUpload }
  | SaveResultEvent;

/** Returns a save's confirmation, such as "1 of 2 assignments closed". */
export type ResultFormatter = (acceptedCount: number) => string;

/**
 * With `possibly_applied`, the item has left the queue but the server may have it. With
 * `not_discarded`, the server has answered it, or it stays queued until the server does.
 */
export type DiscardResult = "discarded" | "possibly_applied" | "not_discarded";
