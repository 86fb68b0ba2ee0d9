import { MAX_EXPORT_ROWS } from "@/constants/limits";
import type { Archive } from "@/hooks/assignmentList/useArchive";
import { useShareDocument } from "@/hooks/useShareDocument";
import { useToast } from "@/hooks/useToast";
import { FAILURE_MESSAGES } from "@/lib/api/failureMessages";
import type { Assignment } from "@/lib/api/types";
import { getExportDownload } from "@/lib/assignments/archive";
import { formatCount } from "@/lib/format/text";

export interface ListExport {
  canExport: boolean;
  /** Describes the export's content. */
  description: string;
  isExporting: boolean;
  exportList(includeInternalNotes: boolean): void;
}

/** Shares the listed rows and every match in the archive as a spreadsheet. */
export function useListExport(
  assignments: Assignment[],
  archive: Archive,
): ListExport {
  const { shareDocument, isSharing } = useShareDocument();
  const showToast = useToast();
  const rowCount = assignments.length + archive.assignments.length;
  const isListComplete =
    archive.status === "disabled" || archive.status === "complete";

  function exportList(includeInternalNotes: boolean): void {
    if (rowCount > MAX_EXPORT_ROWS) {
      showToast({
        message: FAILURE_MESSAGES.export_too_large,
        tone: "danger",
      });
      return;
    }
    shareDocument(
      getExportDownload(assignments, archive.filter, includeInternalNotes),
    );
  }

  return {
    canExport: rowCount > 0 || !isListComplete,
    description: isListComplete
      ? `${formatCount(rowCount, "assignment")} as an Excel file`
      : "Every match as an Excel file, older closed ones included",
    isExporting: isSharing,
    exportList,
  };
}
