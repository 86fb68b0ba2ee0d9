import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { ProgressBar } from "@/components/ui/Progress";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { usePhotoImportQueue } from "@/context/PhotoImportContext";
import { usePhotoImports } from "@/hooks/photos/usePhotoImports";
import { useConfirmation } from "@/hooks/useConfirmation";
import {
  getImportRequests,
  type PhotoImportRequest,
} from "@/lib/evidence/photoImportQueue";
import { formatCount } from "@/lib/format/text";

/** Shows the assignment's pending and failed photo imports. */
export function PhotoImportStatus({
  assignmentId,
}: {
  assignmentId: string;
}): ReactNode {
  const imports = usePhotoImports(assignmentId);
  const pendingCount = getImportRequests(imports, "pending").length;
  const failedRequests = getImportRequests(imports, "failed");
  const finishedCount = imports.length - pendingCount;
  const progressLabel =
    imports.length === 1
      ? "Saving photo…"
      : `Saving photo ${finishedCount + 1} of ${imports.length}…`;
  return (
    <>
      {pendingCount > 0 && (
        <Card>
          <Text variant="captionStrong">{progressLabel}</Text>
          {imports.length > 1 && (
            <ProgressBar
              progress={finishedCount / imports.length}
              accessibilityLabel="Saving photos"
            />
          )}
        </Card>
      )}
      {failedRequests.length > 0 && (
        <ImportFailureBanner requests={failedRequests} />
      )}
    </>
  );
}

function ImportFailureBanner({
  requests,
}: {
  requests: PhotoImportRequest[];
}): ReactNode {
  const queue = usePhotoImportQueue();
  const requestConfirmation = useConfirmation();
  const countText = formatCount(requests.length, "photo");

  function retryImports(): void {
    for (const request of requests) queue.retryImport(request);
  }

  async function discardImports(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Discard ${countText}?`,
      message: "Anything you took with the camera will have to be taken again.",
      confirmLabel: "Discard",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    for (const request of requests) queue.removeFailedImport(request);
  }

  return (
    <Banner
      tone="danger"
      title={`${countText} not saved`}
      message="Your phone may be out of space, or the file may be damaged. Free some space and retry."
    >
      <Row gap={SPACING.small} wrap>
        <Button
          label="Discard"
          accessibilityLabel="Discard unsaved photos"
          variant="surface"
          size="small"
          fill
          onPress={discardImports}
        />
        <Button
          label="Retry"
          accessibilityLabel="Retry saving"
          icon="refresh"
          size="small"
          fill
          onPress={retryImports}
        />
      </Row>
    </Banner>
  );
}
