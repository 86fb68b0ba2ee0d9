import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { ReadOnlyReport } from "@/components/reports/ReadOnlyReport";
import { ReportEditor } from "@/components/reports/ReportEditor";
import { useAdapters } from "@/context/AdaptersContext";
import { useSession } from "@/context/SessionContext";
import { findReport } from "@/lib/evidence/reportContent";
import {
  findReportDraft,
  getNewReportDraftKey,
  type ReportDraftReference,
} from "@/lib/evidence/reportDrafts";
import { getCurrentReport } from "@/lib/rules/recoveryGate";

/**
 * Opens the report that the `reportId` parameter names. Without one, it opens the
 * user's draft, else the current report, else a new report.
 */
export function ReportScreen({ assignment }: AssignmentProps): ReactNode {
  const { reportId } = useLocalSearchParams<{ reportId?: string }>();
  return (
    <SelectedReport
      key={reportId}
      assignment={assignment}
      reportId={reportId}
    />
  );
}

function SelectedReport({
  assignment,
  reportId,
}: AssignmentProps & { reportId?: string }): ReactNode {
  const session = useSession();
  const { generateId } = useAdapters();
  const report = reportId
    ? findReport(assignment, reportId)
    : getCurrentReport(assignment);

  function createDraft(): ReportDraftReference {
    return {
      reportId: generateId(),
      draftKey: getNewReportDraftKey(assignment.id),
    };
  }

  // Chosen once, so that no pull replaces an open editor.
  const [draft, setDraft] = useState(
    () =>
      findReportDraft(session, assignment, reportId) ??
      (reportId || report ? null : createDraft()),
  );

  if (draft) return <ReportEditor assignment={assignment} draft={draft} />;
  if (!report) {
    return (
      <NotFoundScreen
        title="Condition Report"
        message="This report isn’t on the assignment. It may have been a draft that was deleted."
        destination={{
          label: "Back to the assignment",
          href: `/assignments/${assignment.id}`,
        }}
      />
    );
  }
  const existingDraft = findReportDraft(session, assignment);
  const newReportLabel =
    report.state === "submitted"
      ? "Correct this report"
      : "Start your own report";
  return (
    <ReadOnlyReport
      assignment={assignment}
      report={report}
      actionLabel={existingDraft ? "Continue your draft" : newReportLabel}
      onAction={() => setDraft(existingDraft ?? createDraft())}
    />
  );
}
