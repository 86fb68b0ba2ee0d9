import type { AxiosInstance } from "axios";
import chunk from "lodash/chunk";

import { MAX_ALERTS_PER_RECEIPT } from "@/constants/limits";
import type { HoldAlert, Schemas } from "@/lib/api/types";
import type { LocalDatabase } from "@/lib/store/localDatabase";

/**
 * Reports the hold alerts that the phone has stored. A receipt is not queued: an alert
 * without `stored_at` is reported again after each pull.
 */
export class AlertReceiptSender {
  /** Covers the time between a receipt and the pull that brings its `stored_at`. */
  private readonly reportedAlerts = new WeakSet<HoldAlert>();

  constructor(
    private readonly database: LocalDatabase,
    private readonly api: AxiosInstance,
  ) {}

  async sendReceipts(): Promise<void> {
    const unreportedAlerts = this.listUnreportedAlerts();
    for (const alerts of chunk(unreportedAlerts, MAX_ALERTS_PER_RECEIPT)) {
      if (!(await this.postReceipt(alerts))) return;
      for (const alert of alerts) this.reportedAlerts.add(alert);
    }
  }

  private listUnreportedAlerts(): HoldAlert[] {
    const { user, connectionState } = this.database.store.getState();
    const { records, hasUnsavedChanges } = this.database.confirmed.hold_alerts;
    if (connectionState === "offline" || hasUnsavedChanges) return [];
    return [...records.values()].filter(
      (alert) =>
        alert.agent_id === user.id &&
        alert.stored_at === null &&
        alert.acknowledged_at === null &&
        alert.superseded_at === null &&
        !this.reportedAlerts.has(alert),
    );
  }

  /** Returns whether the server accepted the receipt. */
  private postReceipt(alerts: HoldAlert[]): Promise<boolean> {
    const request: Schemas["AlertReceiptRequest"] = {
      alert_ids: alerts.map(({ id }) => id),
    };
    return this.api.post("/hold-alerts/receipts", request).then(
      () => true,
      () => false,
    );
  }
}
