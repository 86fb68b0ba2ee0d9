import { format } from "date-fns/format";

import type { Assignment, Schemas } from "@/lib/api/types";
import type { ArchiveFilter } from "@/lib/assignmentList/archive";
import type { DocumentDownload } from "@/lib/documents/downloadDocument";

const XLSX_MIME_TYPE =
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

export function getExportDownload(
  assignments: Assignment[],
  archiveFilter: ArchiveFilter | null,
): DocumentDownload {
  const data: Schemas["AssignmentExportRequest"] = {
    assignment_ids: assignments.map(({ id }) => id),
    archive_filter: archiveFilter,
  };
  return {
    request: { method: "post", url: "/exports/assignments", data },
    name: `Assignments ${format(Date.now(), "yyyy-MM-dd")}.xlsx`,
    mimeType: XLSX_MIME_TYPE,
  };
}
