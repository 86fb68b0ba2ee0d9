import { MAX_EXPORT_ROWS } from "@/constants/limits";
import type { Archive } from "@/hooks/assignmentList/useArchive";
import { useShareDocument } from "@/hooks/useShareDocument";
import { useToast } from "@/hooks/useToast";
import type { Assignment } from "@/lib/api/types";
import { getExportDownload } from "@/lib/assignmentList/exportDownload";
import { formatCount, formatNumber } from "@/lib/format/text";

export interface ListExport {
  rowCount: number;
  /** Says what the file will hold. */
  description: string;
  isExporting: boolean;
  exportList(): void;
}

/** Shares the listed rows, the loaded part of the archive included, as a spreadsheet. */
export function useListExport(
  assignments: Assignment[],
  archive: Archive,
): ListExport {
  const { shareDocument, isSharing } = useShareDocument();
  const showToast = useToast();
  const rowCount = assignments.length + archive.assignments.length;
  const isListComplete =
    archive.status === "disabled" || archive.status === "complete";
  const contents = `${formatCount(rowCount, "assignment")} as an Excel file`;

  function exportList(): void {
    if (rowCount > MAX_EXPORT_ROWS) {
      showToast({
        message: `An export holds at most ${formatNumber(MAX_EXPORT_ROWS)} assignments. Filter the list first.`,
        tone: "danger",
      });
      return;
    }
    shareDocument(getExportDownload([...assignments, ...archive.assignments]));
  }

  return {
    rowCount,
    description: isListComplete
      ? contents
      : `${contents}, without the older closed ones that haven’t loaded`,
    isExporting: isSharing,
    exportList,
  };
}
