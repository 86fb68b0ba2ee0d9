import { useIsFocused, useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ChecklistRow } from "@/components/recoveries/ChecklistRow";
import { ListCard } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { VinVerificationRow } from "@/components/vin/VinVerificationRow";
import { MIN_RECOVERY_PHOTO_COUNT } from "@/constants/limits";
import { SPACING } from "@/constants/theme";
import { useSession } from "@/context/SessionContext";
import { usePendingImportCount } from "@/hooks/photos/usePhotoImports";
import { useCurrentUser } from "@/hooks/useOfflineState";
import type { RecoveryEvidence } from "@/lib/evidence/recoveryForm";
import { findReportDraft } from "@/lib/evidence/reportDrafts";
import { formatDateTime, formatTimePhrase } from "@/lib/format/dates";
import { formatCount, joinDetails } from "@/lib/format/text";
import { getAssetPhotos } from "@/lib/rules/recoveryGate";
import { getVinMismatch } from "@/lib/towing/vinVerifications";

interface RecoveryChecklistProps extends AssignmentProps {
  evidence: RecoveryEvidence;
  missingCount: number;
}

/** The VIN row is shown for reference, and never counts as missing. */
export function RecoveryChecklist({
  assignment,
  evidence,
  missingCount,
}: RecoveryChecklistProps): ReactNode {
  const completeTitle = getVinMismatch(assignment)
    ? "Check the VIN again"
    : "Evidence complete";
  return (
    <ListCard>
      <View>
        <Text variant="title" role="heading" style={styles.heading}>
          {missingCount > 0
            ? `${formatCount(missingCount, "thing")} left to do`
            : completeTitle}
        </Text>
        <PhotosRow assignment={assignment} />
      </View>
      <ReportRow assignment={assignment} report={evidence.report} />
      <AgentSignatureRow
        assignment={assignment}
        signature={evidence.signature}
      />
      <VinVerificationRow assignment={assignment} />
    </ListCard>
  );
}

function PhotosRow({ assignment }: AssignmentProps): ReactNode {
  const router = useRouter();
  const pendingCount = usePendingImportCount(assignment.id);
  // Includes pending photo imports, so that the agent does not retake them.
  const photoCount = getAssetPhotos(assignment).length + pendingCount;
  const pendingText = pendingCount > 0 && "saving…";
  const missingCount = MIN_RECOVERY_PHOTO_COUNT - photoCount;
  if (missingCount <= 0) {
    return (
      <ChecklistRow
        title="Photos"
        subtitle={joinDetails(`${photoCount} taken`, pendingText)}
        isDone
        onPress={() => router.push(`/assignments/${assignment.id}/photos`)}
      />
    );
  }
  return (
    <ChecklistRow
      title="Photos"
      subtitle={joinDetails(
        `${photoCount} of ${MIN_RECOVERY_PHOTO_COUNT} taken`,
        pendingText,
      )}
      isDone={false}
      button={{
        label: `Add ${missingCount}`,
        accessibilityLabel: `Add ${formatCount(missingCount, "photo")}`,
      }}
      onPress={() => router.push(`/assignments/${assignment.id}/camera`)}
    />
  );
}

function ReportRow({
  assignment,
  report,
}: AssignmentProps & Pick<RecoveryEvidence, "report">): ReactNode {
  const router = useRouter();
  const session = useSession();
  // The draft store has no subscription, so the row renders again when focus returns.
  useIsFocused();

  if (!report) {
    const hasDraft = findReportDraft(session, assignment) !== null;
    const label = hasDraft ? "Finish" : "Start";
    return (
      <ChecklistRow
        title="Condition report"
        subtitle={hasDraft ? "Still a draft" : "Not started"}
        isDone={false}
        button={{ label, accessibilityLabel: `${label} the condition report` }}
        onPress={() => router.push(`/assignments/${assignment.id}/report`)}
      />
    );
  }
  return (
    <ChecklistRow
      title="Condition report"
      subtitle={`Submitted ${formatTimePhrase(report.submitted_at ?? report.received_at)}`}
      isDone
      onPress={() =>
        router.push(
          `/assignments/${assignment.id}/report?reportId=${report.id}`,
        )
      }
    />
  );
}

function AgentSignatureRow({
  assignment,
  signature,
}: AssignmentProps & Pick<RecoveryEvidence, "signature">): ReactNode {
  const router = useRouter();
  const user = useCurrentUser();
  const isOwn = !signature || signature.created_by === user.id;
  return (
    <ChecklistRow
      title={isOwn ? "Your signature" : "Agent’s signature"}
      subtitle={
        signature
          ? joinDetails(
              signature.signer_name,
              formatDateTime(signature.signed_at),
            )
          : "Not signed"
      }
      isDone={signature !== undefined}
      button={signature ? undefined : { label: "Sign" }}
      onPress={() => router.push(`/assignments/${assignment.id}/signature`)}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.card, paddingTop: SPACING.card },
});
