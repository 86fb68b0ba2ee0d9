import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ReportStatePill } from "@/components/reports/ReportStatePill";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { useOfflineState } from "@/hooks/useOfflineState";
import type { ConditionReport } from "@/lib/api/types";
import { formatDateTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { describeReport } from "@/lib/reports/labels";
import { getUserName } from "@/lib/users/labels";

export function ReportsCard({ assignment }: AssignmentProps): ReactNode {
  const reports = assignment.condition_reports;
  if (reports.length === 0) return null;
  return (
    <ListCard title="Condition reports">
      {[...reports].reverse().map((report) => (
        <ReportRow key={report.id} report={report} />
      ))}
    </ListCard>
  );
}

function ReportRow({ report }: { report: ConditionReport }): ReactNode {
  const router = useRouter();
  const authorName = useOfflineState(({ users }) =>
    getUserName(users, report.created_by),
  );
  return (
    <ListRow
      title={describeReport(report)}
      subtitle={joinDetails(
        authorName,
        formatDateTime(report.submitted_at ?? report.received_at),
      )}
      trailing={<ReportStatePill state={report.state} />}
      onPress={() =>
        router.push(
          `/assignments/${report.assignment_id}/report?reportId=${report.id}`,
        )
      }
    />
  );
}
