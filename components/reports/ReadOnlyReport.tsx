import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { ReportStatePill } from "@/components/reports/ReportStatePill";
import { ReportSummary } from "@/components/reports/ReportSummary";
import { SignaturesCard } from "@/components/signatures/SignaturesCard";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useOfflineState } from "@/hooks/useOfflineState";
import type { ConditionReport } from "@/lib/api/types";
import { describeAsset } from "@/lib/assignments/labels";
import { describeReportAuthor } from "@/lib/evidence/reportLabels";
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
  return (
    <Screen
      title="Condition Report"
      footer={
        isFieldWorkAllowed(assignment) && (
          <Button
            label={actionLabel}
            variant="secondary"
            fill
            onPress={onAction}
          />
        )
      }
    >
      <ScrollContent>
        <Column gap={2}>
          <Row gap={SPACING.tiny} justify="space-between" wrap>
            <Text variant="heading" role="heading">
              {describeAsset(assignment)}
            </Text>
            <ReportStatePill state={report.state} />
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
