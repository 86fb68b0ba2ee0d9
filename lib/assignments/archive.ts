/** Assignments closed over 30 days ago, which only the server keeps. */
import type { AxiosInstance } from "axios";
import { format } from "date-fns/format";

import { hasArrayFields } from "@/lib/api/jsonShape";
import { sendWithProgressTimeout } from "@/lib/api/progressTimeout";
import type { paths } from "@/lib/api/schema";
import type { Assignment, Schemas } from "@/lib/api/types";
import type { DocumentDownload } from "@/lib/assignments/documents";
import { normalizeAssignment } from "@/lib/store/recordNormalization";

export type ArchiveFilter = Schemas["ArchiveFilter"];
export type ArchiveQuery = NonNullable<
  paths["/archive/assignments"]["get"]["parameters"]["query"]
>;
type ArchivePage = Schemas["ArchivePage"];

export async function fetchArchivePage(
  api: AxiosInstance,
  params: ArchiveQuery,
  signal: AbortSignal,
): Promise<ArchivePage> {
  const response = await sendWithProgressTimeout<ArchivePage>(api, {
    url: "/archive/assignments",
    params,
    signal,
  });
  // A captive portal also responds with status 200.
  if (!hasArrayFields(response.data, ["assignments"])) {
    throw new Error("/archive/assignments must return an assignments array");
  }
  return {
    ...response.data,
    assignments: response.data.assignments.map(normalizeAssignment),
  };
}

export const XLSX_MIME_TYPE =
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

export function getExportDownload(
  assignments: Assignment[],
  archiveFilter: ArchiveFilter | null,
  includeInternalNotes: boolean,
): DocumentDownload {
  const data: Schemas["AssignmentExportRequest"] = {
    assignment_ids: assignments.map(({ id }) => id),
    archive_filter: archiveFilter,
    include_internal_notes: includeInternalNotes,
  };
  return {
    request: { method: "post", url: "/exports/assignments", data },
    name: `Assignments ${format(Date.now(), "yyyy-MM-dd")}.xlsx`,
    mimeType: XLSX_MIME_TYPE,
  };
}
