/** The PDFs that the server makes of an assignment. */
import type { Assignment } from "@/lib/api/types";
import type { DocumentDownload } from "@/lib/documents/downloadDocument";

const PDF_MIME_TYPE = "application/pdf";

export function getRecoveryReportDownload({
  id,
  case_number,
}: Assignment): DocumentDownload {
  return {
    request: { url: `/assignments/${id}/recovery-report` },
    name: `Recovery report ${case_number}.pdf`,
    mimeType: PDF_MIME_TYPE,
  };
}

export function getPropertyInventoryDownload({
  id,
  case_number,
}: Assignment): DocumentDownload {
  return {
    request: { url: `/assignments/${id}/property-inventory` },
    name: `Property inventory ${case_number}.pdf`,
    mimeType: PDF_MIME_TYPE,
  };
}
