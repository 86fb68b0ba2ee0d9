import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { RecoveryReportSharing } from "@/components/assignments/detail/RecoveryReportSharing";
import { ListCard } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useIsManager } from "@/hooks/useOfflineState";
import { useShareDocument } from "@/hooks/useShareDocument";
import {
  getCaseFileDownload,
  getPropertyInventoryDownload,
} from "@/lib/assignments/documents";

export function DocumentsCard({ assignment }: AssignmentProps): ReactNode {
  const shareDocument = useShareDocument();
  const isManager = useIsManager();
  const hasReport = assignment.condition_reports.some(
    ({ state }) => state === "submitted",
  );
  if (!hasReport && !isManager) return null;
  return (
    <ListCard title="Share as PDF">
      {assignment.recovery && (
        <RecoveryReportSharing
          assignment={assignment}
          renderControl={(startSharing) => (
            <DocumentRow
              icon="document-text"
              title="Recovery report"
              subtitle="For the client"
              onPress={startSharing}
            />
          )}
        />
      )}
      {isManager && (
        <DocumentRow
          icon="shield-checkmark"
          title="Case file"
          subtitle="Proof and history, for the client"
          onPress={() => shareDocument(getCaseFileDownload(assignment))}
        />
      )}
      {hasReport && (
        <DocumentRow
          icon="briefcase"
          title="Property inventory"
          subtitle="For the debtor only"
          onPress={() =>
            shareDocument(getPropertyInventoryDownload(assignment))
          }
        />
      )}
    </ListCard>
  );
}

interface DocumentRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress(): void;
}

function DocumentRow({
  icon,
  title,
  subtitle,
  onPress,
}: DocumentRowProps): ReactNode {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} />}
      trailing={<Icon name="share-outline" />}
      onPress={onPress}
    />
  );
}
