import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { ReportStatusPill } from "@/components/reports/ReportStatusPill";
import { ReportSummary } from "@/components/reports/ReportSummary";
import { SignaturesCard } from "@/components/signatures/SignaturesCard";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useOfflineState } from "@/hooks/useOfflineState";
import type { ConditionReport } from "@/lib/api/types";
import { describeAsset } from "@/lib/assignments/labels";
import {
  describeReportAuthor,
  getReportStatus,
} from "@/lib/evidence/reportLabels";
import { getCurrentReport } from "@/lib/rules/recoveryGate";
import { isFieldWorkAllowed } from "@/lib/rules/statusRules";

interface ReadOnlyReportProps extends AssignmentProps {
  report: ConditionReport;
  actionLabel: string;
  onAction(): void;
}

/** A submitted report, or another user's draft. */
export function ReadOnlyReport({
  assignment,
  report,
  actionLabel,
  onAction,
}: ReadOnlyReportProps): ReactNode {
  const users = useOfflineState((state) => state.users);
  const router = useRouter();
  const status = getReportStatus(assignment, report);
  const correction = status === "replaced" && getCurrentReport(assignment);
  return (
    <Screen
      title="Condition Report"
      footer={
        correction ? (
          <Button
            label="Open the current report"
            fill
            onPress={() => router.setParams({ reportId: correction.id })}
          />
        ) : (
          isFieldWorkAllowed(assignment) && (
            <Button
              label={actionLabel}
              variant="secondary"
              fill
              onPress={onAction}
            />
          )
        )
      }
    >
      <ScrollContent>
        {correction && (
          <Banner
            tone="warning"
            title="Replaced by a correction"
            message={describeReportAuthor(correction, users)}
          />
        )}
        <Column gap={2}>
          <Row gap={SPACING.tiny} justify="space-between" wrap>
            <Text variant="heading" role="heading">
              {describeAsset(assignment)}
            </Text>
            <ReportStatusPill status={status} />
          </Row>
          <Text variant="caption">{describeReportAuthor(report, users)}</Text>
        </Column>
        <ReportSummary
          assignment={assignment}
          content={report}
          isComplete={report.state === "submitted"}
        />
        <SignaturesCard
          assignment={assignment}
          signatureIds={report.signature_ids}
        />
      </ScrollContent>
    </Screen>
  );
}
