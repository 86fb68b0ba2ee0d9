import { SAVE_RESULT_TIMEOUT_MS } from "@/constants/sync";
import type { LocalDatabase } from "@/lib/store/localDatabase";
import type { QueuedOperation } from "@/lib/store/types";
import type { OperationResult } from "@/lib/sync/operationResults";
import type { ResultFormatter, SyncEvent } from "@/lib/sync/types";

interface TrackedSave {
  operationIds: Set<string>;
  acceptedIds: Set<string>;
  formatResult: ResultFormatter;
  timer?: ReturnType<typeof setTimeout>;
  hasTimedOut: boolean;
}

/**
 * Emits `save_result` when all operations of a save have their results. If none arrives
 * for SAVE_RESULT_TIMEOUT_MS, or the phone is offline, it first emits what is known.
 */
export class SaveTracker {
  private readonly saves = new Set<TrackedSave>();

  constructor(
    private readonly database: LocalDatabase,
    signal: AbortSignal,
    private readonly emitEvent: (event: SyncEvent) => void,
  ) {
    signal.addEventListener("abort", () =>
      this.saves.forEach(({ timer }) => clearTimeout(timer)),
    );
  }

  trackSave(saved: QueuedOperation[], formatResult: ResultFormatter): void {
    const isOffline =
      this.database.store.getState().connectionState === "offline";
    const save: TrackedSave = {
      operationIds: new Set(saved.map(({ operation }) => operation.id)),
      acceptedIds: new Set(),
      formatResult,
      hasTimedOut: false,
    };
    this.restartTimer(save, isOffline ? 0 : SAVE_RESULT_TIMEOUT_MS);
    this.saves.add(save);
  }

  /** Call after the queue has stored `results`. */
  recordResults(results: OperationResult[]): void {
    for (const save of this.saves) {
      for (const { id, result } of results) {
        if (result === "ok" && save.operationIds.has(id))
          save.acceptedIds.add(id);
      }
      const hasProgress = results.some(({ id }) => save.operationIds.has(id));
      if (hasProgress && !save.hasTimedOut)
        this.restartTimer(save, SAVE_RESULT_TIMEOUT_MS);
      if (this.listUnanswered(save).length > 0) continue;
      clearTimeout(save.timer);
      this.saves.delete(save);
      this.reportSave(save);
    }
  }

  private restartTimer(save: TrackedSave, timeoutMs: number): void {
    clearTimeout(save.timer);
    save.timer = setTimeout(() => {
      save.hasTimedOut = true;
      this.reportSave(save);
    }, timeoutMs);
  }

  private listUnanswered({ operationIds }: TrackedSave): QueuedOperation[] {
    return this.database.queue
      .getPendingOperations()
      .filter(({ operation }) => operationIds.has(operation.id));
  }

  private reportSave(save: TrackedSave): void {
    const acceptedCount = save.acceptedIds.size;
    this.emitEvent({
      type: "save_result",
      acceptedMessage:
        acceptedCount > 0 ? save.formatResult(acceptedCount) : null,
      unanswered: this.listUnanswered(save),
    });
  }
}
