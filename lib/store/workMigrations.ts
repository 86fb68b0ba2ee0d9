/** The format changes of the user's unsent work: operations, uploads, drafts and photo files. */
import type { PhotoFileStore } from "@/lib/device/adapters";
import { migrateRunListOperation } from "@/lib/store/runListMigration";
import type { MigrationContext, StoredOperation } from "@/lib/store/types";

/**
 * Converts one format to the next. An omitted step copies its entries unchanged, and an
 * entry for which a step throws stays stored in the earlier format. After an
 * interruption, every step runs again on the original entries.
 */
export interface WorkMigration {
  /**
   * Returns the operations that take the queue position and state of `operation`. One of
   * them must keep its `id`, since the server may have applied it already.
   */
  migrateOperation?(
    operation: StoredOperation,
    context: MigrationContext,
  ): StoredOperation[];
  migrateUpload?(upload: Record<string, unknown>): Record<string, unknown>;
  /** Returns the drafts that replace this one. */
  migrateDraft?(
    key: string,
    values: unknown,
    context: MigrationContext,
  ): [key: string, values: unknown][];
  /** Only adds files. Those in `directory` that no upload references are offered to the user. */
  copyPhotoFiles?(photoFiles: PhotoFileStore, directory: string): Promise<void>;
}

/** Append only: the entry at index 0 converts format 1 to format 2. */
export const WORK_MIGRATIONS: readonly WorkMigration[] = [
  { migrateOperation: migrateRunListOperation },
];

export const WORK_FORMAT_VERSION = WORK_MIGRATIONS.length + 1;
