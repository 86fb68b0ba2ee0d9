import { useState, type ReactNode } from "react";

import { AuditExportCard } from "@/components/auditExports/AuditExportCard";
import { NewAuditExportSheet } from "@/components/auditExports/NewAuditExportSheet";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { RequestErrorState } from "@/components/ui/RequestErrorState";
import { SkeletonCards } from "@/components/ui/Skeleton";
import { useAuditExports } from "@/hooks/useAuditExports";
import { describeRequestError } from "@/lib/api/failureMessages";
import type { AuditExportRequest } from "@/lib/assignments/auditExports";

export function AuditExportsScreen({
  initialRequest,
}: {
  initialRequest: AuditExportRequest;
}): ReactNode {
  const { exportsQuery, requestDeletion } = useAuditExports();
  const { data: auditExports, error, refetch } = exportsQuery;
  const [sheetRequest, setSheetRequest] = useState<AuditExportRequest | null>(
    null,
  );

  function renderContent(): ReactNode {
    if (!auditExports && error)
      return <RequestErrorState error={error} onRetry={() => void refetch()} />;
    if (auditExports?.length === 0) {
      return (
        <EmptyState
          icon="archive"
          title="No exports yet"
          message="Choose a client and dates, and get a ZIP with a case file for each order and an index sheet. It has no internal notes, and is kept for 24 hours."
        />
      );
    }
    return (
      <ScrollContent>
        {error && (
          <Banner
            tone="warning"
            title="This list may be out of date"
            message={describeRequestError(error)}
          />
        )}
        {!auditExports && <SkeletonCards count={2} />}
        {auditExports?.map((auditExport) => (
          <AuditExportCard
            key={auditExport.id}
            auditExport={auditExport}
            onDelete={() => void requestDeletion(auditExport)}
            onRetry={() => setSheetRequest(auditExport)}
          />
        ))}
      </ScrollContent>
    );
  }

  return (
    <Screen
      title="Audit exports"
      footer={
        <Button
          label="New export"
          icon="add"
          fill
          onPress={() => setSheetRequest(initialRequest)}
        />
      }
    >
      {renderContent()}
      {sheetRequest && (
        <NewAuditExportSheet
          initialRequest={sheetRequest}
          refreshExports={refetch}
          onClose={() => setSheetRequest(null)}
        />
      )}
    </Screen>
  );
}
