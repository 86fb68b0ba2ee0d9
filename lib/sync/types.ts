import type { PhotoUpload, QueuedOperation } from "@/lib/store/types";

export type SyncEvent =
  | { type: "conflict"; queuedOperation: QueuedOperation }
  | { type: "rejection"; queuedOperation: QueuedOperation }
  | { type: "upload_rejection"; upload: PhotoUpload };
