import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { DocumentsCard } from "@/components/assignments/detail/DocumentsCard";
import { AttemptsCard } from "@/components/attempts/AttemptsCard";
import { PhotosCard } from "@/components/photos/PhotosCard";
import { RecoveryCard } from "@/components/recoveries/RecoveryCard";
import { VoidedRecoveryCards } from "@/components/recoveries/VoidedRecoveryCards";
import { VoidRecoveryButton } from "@/components/recoveries/VoidRecoveryButton";
import { ReportsCard } from "@/components/reports/ReportsCard";
import { SignaturesCard } from "@/components/signatures/SignaturesCard";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";

interface EvidenceSectionProps extends AssignmentProps {
  /** Shown below the heading. */
  actions: ReactNode;
}

export function EvidenceSection({
  assignment,
  actions,
}: EvidenceSectionProps): ReactNode {
  const { attempts, photos, condition_reports } = assignment;
  const hasEvidence = [attempts, photos, condition_reports].some(
    (records) => records.length > 0,
  );
  return (
    <>
      {(hasEvidence || Boolean(actions)) && (
        <Text variant="title" role="heading" style={styles.heading}>
          From the field
        </Text>
      )}
      {actions}
      <RecoveryCard assignment={assignment} />
      <VoidRecoveryButton
        assignment={assignment}
        variant="destructiveSecondary"
      />
      <VoidedRecoveryCards assignment={assignment} />
      <PhotosCard assignment={assignment} />
      <ReportsCard assignment={assignment} />
      <SignaturesCard assignment={assignment} />
      <AttemptsCard assignment={assignment} />
      <DocumentsCard assignment={assignment} />
    </>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACING.small } });
