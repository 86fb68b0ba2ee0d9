import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { RecoveryReportSharing } from "@/components/assignments/detail/RecoveryReportSharing";
import { ListCard } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useTheme } from "@/context/ThemeContext";
import { useShareDocument } from "@/hooks/useShareDocument";
import { getPropertyInventoryDownload } from "@/lib/assignments/documents";

/** Both documents need a submitted condition report. */
export function DocumentsCard({ assignment }: AssignmentProps): ReactNode {
  const { shareDocument, isSharing } = useShareDocument();
  if (!assignment.condition_reports.some(({ state }) => state === "submitted"))
    return null;
  return (
    <ListCard title="Share as PDF">
      {assignment.recovery && (
        <RecoveryReportSharing
          assignment={assignment}
          renderControl={(startSharing, isSharingReport) => (
            <DocumentRow
              icon="document-text"
              title="Recovery report"
              subtitle="For the client"
              isSharing={isSharingReport}
              onPress={startSharing}
            />
          )}
        />
      )}
      <DocumentRow
        icon="briefcase"
        title="Property inventory"
        subtitle="For the debtor only"
        isSharing={isSharing}
        onPress={() => shareDocument(getPropertyInventoryDownload(assignment))}
      />
    </ListCard>
  );
}

interface DocumentRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  isSharing: boolean;
  onPress(): void;
}

function DocumentRow({
  icon,
  title,
  subtitle,
  isSharing,
  onPress,
}: DocumentRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      subtitle={isSharing ? "Preparing the PDF…" : subtitle}
      leading={<IconTile icon={icon} />}
      trailing={
        isSharing ? (
          <ActivityIndicator color={colors.text} />
        ) : (
          <Icon name="share-outline" />
        )
      }
      onPress={isSharing ? undefined : onPress}
    />
  );
}
