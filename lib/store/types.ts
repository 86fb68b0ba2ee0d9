import type {
  Assignment,
  Company,
  HoldAlert,
  RunList,
  User,
} from "@/lib/api/types";
import type { PhotoUpload, QueuedOperation } from "@/lib/sync/types";

/**
 * What screens read. Records are the confirmed state with the pending operations
 * applied, and a record or map keeps its identity until its content changes.
 */
export interface OfflineState {
  user: User;
  /** Null until the first pull brings it. */
  company: Company | null;
  users: ReadonlyMap<string, User>;
  assignments: ReadonlyMap<string, Assignment>;
  runLists: ReadonlyMap<string, RunList>;
  holdAlerts: ReadonlyMap<string, HoldAlert>;

  /** Pending and rejected operations, in replay order. */
  queuedOperations: readonly QueuedOperation[];
  nextRetryAtMs: number | null;
  /** Stored operations that could not be parsed. Only the user discards them. */
  unreadableOperationKeys: readonly string[];
  /** Excludes the photos whose deletion is pending. */
  photoUploads: ReadonlyMap<string, PhotoUpload>;

  /** Decided by whether the last pull succeeded, not by NetInfo. */
  connectionState: "connecting" | "online" | "offline";
  hasCompletedFirstSync: boolean;
  lastSyncedAtMs: number | null;
  /** Server time minus device time. */
  serverClockOffsetMs: number;
}
