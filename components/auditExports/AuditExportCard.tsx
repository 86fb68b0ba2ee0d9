import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Pill, type PillProps } from "@/components/ui/Pill";
import { ProgressBar } from "@/components/ui/Progress";
import { Text } from "@/components/ui/Text";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useShareDocument } from "@/hooks/useShareDocument";
import { useToast } from "@/hooks/useToast";
import {
  formatFileSize,
  getAuditExportDownload,
  isRunning,
  type AuditExport,
} from "@/lib/assignments/auditExports";
import { findClient } from "@/lib/assignments/clients";
import { formatDateRange } from "@/lib/format/dateRanges";
import { formatTimePhrase } from "@/lib/format/dates";
import { formatCount, formatNumber, joinDetails } from "@/lib/format/text";

const PILLS_BY_STATE: Record<AuditExport["state"], PillProps> = {
  rendering: { label: "Exporting", tone: "warning", icon: "time" },
  packaging: { label: "Finishing", tone: "warning", icon: "time" },
  ready: { label: "Ready", tone: "success", icon: "checkmark-circle" },
  failed: { label: "Failed", tone: "danger", icon: "alert-circle" },
};

function describeState(auditExport: AuditExport): string {
  const { state, completed_count, total_count, byte_count, expires_at } =
    auditExport;
  if (state === "failed")
    return "The server couldn’t finish it. If it fails again, tell whoever runs your server.";
  if (byte_count === null)
    return `${formatNumber(completed_count)} of ${formatNumber(total_count)} done. It keeps going if you leave this screen.`;
  return joinDetails(
    formatFileSize(byte_count),
    `Expires ${formatTimePhrase(expires_at)}`,
  );
}

interface AuditExportCardProps {
  auditExport: AuditExport;
  onDelete(): void;
  onRetry(): void;
}

export function AuditExportCard({
  auditExport,
  onDelete,
  onRetry,
}: AuditExportCardProps): ReactNode {
  const shareDocument = useShareDocument();
  const showToast = useToast();
  const { state, client_id, completed_count, total_count } = auditExport;
  const clientName = useOfflineState(
    ({ clients }) => findClient(clients, client_id)?.name ?? "Client",
  );

  function shareZip(): void {
    shareDocument(getAuditExportDownload(auditExport, clientName), {
      not_found: () =>
        showToast({
          message: "This export has expired or was deleted. Start a new one.",
          tone: "danger",
        }),
    });
  }

  return (
    <Card>
      <Column gap={2}>
        <Row wrap justify="space-between">
          <Text variant="bodyStrong" role="heading">
            {clientName}
          </Text>
          <Pill {...PILLS_BY_STATE[state]} />
        </Row>
        <Text variant="caption">
          {joinDetails(
            formatDateRange(auditExport),
            formatCount(total_count, "case file"),
          )}
        </Text>
      </Column>
      {isRunning(auditExport) && (
        <ProgressBar
          progress={completed_count / total_count}
          accessibilityLabel={`Export for ${clientName}`}
        />
      )}
      <Text variant="caption">{describeState(auditExport)}</Text>
      <Row wrap>
        <Button
          label={isRunning(auditExport) ? "Cancel" : "Delete"}
          variant="secondary"
          size="small"
          onPress={onDelete}
        />
        {state === "ready" && (
          <Button
            label="Share ZIP"
            icon="share-outline"
            size="small"
            fill
            onPress={shareZip}
          />
        )}
        {state === "failed" && (
          <Button
            label="Try again"
            icon="refresh"
            size="small"
            fill
            onPress={onRetry}
          />
        )}
      </Row>
    </Card>
  );
}
