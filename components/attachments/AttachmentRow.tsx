import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import {
  useAttachmentPages,
  type DownloadState,
} from "@/hooks/attachments/useAttachmentPages";
import { useIsManager } from "@/hooks/useOfflineState";
import type { Attachment } from "@/lib/api/types";
import { formatCount, joinDetails } from "@/lib/format/text";

const DOWNLOAD_STATE_LABELS: Record<DownloadState, string> = {
  stored: "Saved on this phone",
  pending: "Downloading to this phone…",
  offline: "Not on this phone yet",
  failed: "Download didn’t finish",
};

export function AttachmentRow({
  assignment,
  attachment,
}: AssignmentProps & { attachment: Attachment }): ReactNode {
  const router = useRouter();
  const { downloadState } = useAttachmentPages(attachment);
  const isDownloadedOnDemand = useIsManager() || assignment.status === "Closed";
  const isMissing = downloadState === "offline" || downloadState === "failed";
  return (
    <ListRow
      title="Show the client’s order"
      subtitle={joinDetails(
        formatCount(attachment.page_count, "page"),
        !(isDownloadedOnDemand && downloadState === "pending") &&
          DOWNLOAD_STATE_LABELS[downloadState],
      )}
      leading={
        <IconTile
          icon="document-text"
          tone={isMissing ? "warning" : undefined}
        />
      }
      onPress={() => router.push(`/assignments/${assignment.id}/order`)}
    />
  );
}
