import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ReportStatusPill } from "@/components/reports/ReportStatusPill";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { useOfflineState } from "@/hooks/useOfflineState";
import {
  describeReport,
  describeReportAuthor,
  getReportStatus,
  REPORT_STATUS_LABELS,
} from "@/lib/evidence/reportLabels";
import { joinDetails } from "@/lib/format/text";

export function ReportsCard({ assignment }: AssignmentProps): ReactNode {
  const router = useRouter();
  const users = useOfflineState((state) => state.users);
  const reports = assignment.condition_reports;
  if (reports.length === 0) return null;
  return (
    <ListCard title="Condition reports">
      {[...reports].reverse().map((report) => (
        <ListRow
          key={report.id}
          title={describeReport(report)}
          subtitle={describeReportAuthor(report, users)}
          accessibilityLabel={joinDetails(
            REPORT_STATUS_LABELS[getReportStatus(assignment, report)],
            describeReport(report),
            describeReportAuthor(report, users),
          )}
          trailing={
            <ReportStatusPill status={getReportStatus(assignment, report)} />
          }
          onPress={() =>
            router.push(
              `/assignments/${assignment.id}/report?reportId=${report.id}`,
            )
          }
        />
      ))}
    </ListCard>
  );
}
