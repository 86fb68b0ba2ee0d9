import type { AxiosInstance } from "axios";

import {
  CLOCK_OFFSET_TOLERANCE_MS,
  RETENTION_CHECK_INTERVAL_MS,
} from "@/constants/sync";
import { getRequestFailure } from "@/lib/api/requestFailure";
import { fetchChanges, InvalidSyncResponseError } from "@/lib/api/syncRequests";
import type { RequestFailure, Schemas } from "@/lib/api/types";
import type { LocalDatabase } from "@/lib/store/localDatabase";
import { countUnsentItems } from "@/lib/sync/queueCounts";
import type { ResponseGuard } from "@/lib/sync/responseGuard";
import type { RestoreReconciler } from "@/lib/sync/restoreReconciler";

export type PullResult = "complete" | "has_more" | "failed";

/** Brings the server's changes into the local database, one page at a time. */
export class ChangePuller {
  private lastRetentionCheckAtMs = -Infinity;
  private hasRestartedFullSync = false;
  /** The pulls that started before `pullPage` asked for them, oldest first. */
  private readonly prefetchedPulls: Promise<PullResult>[] = [];

  constructor(
    private readonly database: LocalDatabase,
    private readonly api: AxiosInstance,
    private readonly signal: AbortSignal,
    private readonly responseGuard: ResponseGuard,
    private readonly reconciler: RestoreReconciler,
  ) {}

  pullPage(): Promise<PullResult> {
    return this.prefetchedPulls.shift() ?? this.startPull();
  }

  private startPull(): Promise<PullResult> {
    const { cursor, notFoundAssignments } = this.database.confirmed;
    const requestedAtMs = Date.now();
    const priorNotFoundIds = [...notFoundAssignments.records.keys()];
    const deviceReport = {
      epoch: this.database.epochs.cursor_epoch,
      device_id: this.database.deviceId,
      unsent_count: countUnsentItems(this.database.store.getState()),
    };
    const request = this.responseGuard.sendRequest(
      () => fetchChanges(this.api, cursor, deviceReport),
      { isFullSync: cursor === 0 },
    );
    return request.then(
      (page) =>
        page.requires_full_sync
          ? this.restartFullSync(page)
          : this.storePage(page, requestedAtMs, priorNotFoundIds),
      async (error: unknown) => {
        if (error instanceof InvalidSyncResponseError)
          await this.database.storeHoldAlerts(error.holdAlerts);
        return this.reportFailure(getRequestFailure(error).code);
      },
    );
  }

  private reportFailure(pullFailureCode: RequestFailure["code"]): PullResult {
    // A busy server sheds only routine pulls, and still answers holds and confirmations.
    if (!this.signal.aborted)
      this.database.publishState({
        connectionState:
          pullFailureCode === "server_busy" ? "connecting" : "offline",
        pullFailureCode,
      });
    return "failed";
  }

  private async restartFullSync(
    page: Schemas["PullResponse"],
  ): Promise<PullResult> {
    if (page.epoch && page.epoch !== this.database.epochs.cursor_epoch)
      await this.reconciler.adoptEpoch(page);
    await this.database.confirmed
      .startFullSync()
      .catch((error: unknown) =>
        console.warn("Cannot remove the stored cursor", error),
      );
    // A server that rejects its own cursors must not be polled in a tight loop.
    if (this.hasRestartedFullSync) return this.reportFailure("internal_error");
    this.hasRestartedFullSync = true;
    return "has_more";
  }

  private async storePage(
    page: Schemas["PullResponse"],
    requestedAtMs: number,
    priorNotFoundIds: string[],
  ): Promise<PullResult> {
    const { confirmed, store, publishState } = this.database;
    const serverNowMs = Date.parse(page.server_time);
    const isComplete = !page.has_more;
    const isFirstSync = !store.getState().hasCompletedFirstSync;
    const isRetentionDue =
      serverNowMs - this.lastRetentionCheckAtMs >= RETENTION_CHECK_INTERVAL_MS;

    confirmed.applyPullPage(page);
    // The next page downloads while this one is rendered and saved.
    if (!isComplete) this.prefetchedPulls.push(this.startPull());
    if (isComplete) {
      this.hasRestartedFullSync = false;
      if (isRetentionDue) {
        this.lastRetentionCheckAtMs = serverNowMs;
        confirmed.removeExpiredRecords(serverNowMs);
      }
      // Only a pull that began after a 404 is known to include its cause.
      for (const id of priorNotFoundIds)
        confirmed.notFoundAssignments.removeRecord(id);
    }
    const hasChanges = confirmed.hasUnsavedChanges;
    publishState({
      connectionState: isComplete ? "online" : "connecting",
      pullFailureCode: null,
      serverClockOffsetMs: this.estimateClockOffsetMs(
        serverNowMs,
        requestedAtMs,
      ),
      ...(isComplete && {
        hasCompletedFirstSync: true,
        lastSyncedAtMs: Date.now(),
      }),
    });

    try {
      await confirmed.saveChanges();
      if (isComplete && (hasChanges || isFirstSync))
        await this.database.saveLastSyncTime();
      if (isComplete) await this.reconciler.reconcileRecords();
      if (isComplete && isRetentionDue)
        await this.reconciler.removeExpiredCopies(serverNowMs);
    } catch (error) {
      // The records stay marked as unsaved, and the next pull saves them.
      console.warn(
        `Cannot save the records up to cursor ${page.cursor}`,
        error,
      );
    }
    return isComplete ? "complete" : "has_more";
  }

  /** Keeps the current offset while latency can explain the difference. */
  private estimateClockOffsetMs(
    serverNowMs: number,
    requestedAtMs: number,
  ): number {
    const currentOffsetMs = this.database.store.getState().serverClockOffsetMs;
    const latencyMs = Math.round((Date.now() - requestedAtMs) / 2);
    const measuredOffsetMs = serverNowMs - (requestedAtMs + latencyMs);
    return Math.abs(measuredOffsetMs - currentOffsetMs) >
      latencyMs + CLOCK_OFFSET_TOLERANCE_MS
      ? measuredOffsetMs
      : currentOffsetMs;
  }
}
