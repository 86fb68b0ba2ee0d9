import { MAX_EXPORT_ROWS } from "@/constants/limits";
import type { Archive } from "@/hooks/assignmentList/useArchive";
import type { ListResults } from "@/hooks/assignmentList/useListResults";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useShareDocument } from "@/hooks/useShareDocument";
import { useToast } from "@/hooks/useToast";
import { FAILURE_MESSAGES } from "@/lib/api/failureMessages";
import { getExportDownload } from "@/lib/assignments/archive";
import { formatCount, formatNumber } from "@/lib/format/text";

export interface ListExport {
  canExport: boolean;
  /** Describes the export's content. */
  description: string;
  exportList(includeInternalNotes: boolean): void;
}

/** Shares the exact matches on the phone and in the archive as a spreadsheet. */
export function useListExport(
  { exactAssignments, similarAssignments }: ListResults,
  archive: Archive,
): ListExport {
  const shareDocument = useShareDocument();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const isStoreComplete = useOfflineState(
    (state) => state.hasCompletedFirstSync,
  );
  const rowCount = exactAssignments.length + archive.assignments.length;
  const isListComplete = ["disabled", "complete", "empty"].includes(
    archive.status,
  );
  const contentText = isListComplete
    ? `${formatCount(rowCount, "assignment")} as an Excel file`
    : "Every match as an Excel file, older closed ones included";

  function findExportError(): string | null {
    if (!isStoreComplete)
      return "Assignments are still downloading. Export when they’re all here.";
    return exactAssignments.length > MAX_EXPORT_ROWS
      ? FAILURE_MESSAGES.export_too_large
      : null;
  }

  async function offerExportWithoutArchive(
    includeInternalNotes: boolean,
  ): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Too many to export",
      message: `An export holds at most ${formatNumber(MAX_EXPORT_ROWS)} assignments. Leave out those closed over 30 days ago?`,
      confirmLabel: `Export ${formatCount(exactAssignments.length, "assignment")}`,
    });
    if (isConfirmed)
      shareDocument(
        getExportDownload(exactAssignments, null, includeInternalNotes),
      );
  }

  function exportList(includeInternalNotes: boolean): void {
    const message = findExportError();
    if (message) {
      showToast({ message, tone: "danger" });
      return;
    }
    shareDocument(
      getExportDownload(exactAssignments, archive.filter, includeInternalNotes),
      exactAssignments.length > 0
        ? {
            export_too_large: () =>
              offerExportWithoutArchive(includeInternalNotes),
          }
        : {},
    );
  }

  return {
    canExport: rowCount > 0 || !isListComplete,
    description:
      similarAssignments.length > 0
        ? `${contentText}, without the similar names`
        : contentText,
    exportList,
  };
}
