/** Downloads of the files that the server generates. */
import type {
  AxiosInstance,
  AxiosRequestConfig,
  AxiosResponseHeaders,
} from "axios";

import { sendWithProgressTimeout } from "@/lib/api/progressTimeout";
import type { Assignment, User } from "@/lib/api/types";
import type { SharedDocument } from "@/lib/device/adapters";

/** The server waits up to 10 seconds for a process, and renders for up to 120. */
const GENERATION_TIMEOUT_MS = 150_000;

export interface DocumentDownload extends Omit<SharedDocument, "bytes"> {
  request: AxiosRequestConfig;
}

/** An error's JSON body arrives as bytes too, and `getRequestFailure` needs it parsed. */
function parseErrorBody(
  body: ArrayBuffer,
  headers: AxiosResponseHeaders,
): unknown {
  return headers["content-type"] === "application/json"
    ? JSON.parse(new TextDecoder().decode(body))
    : body;
}

export async function downloadDocument(
  api: AxiosInstance,
  { request, name, mimeType }: DocumentDownload,
  options: Pick<AxiosRequestConfig, "signal" | "onDownloadProgress"> = {},
): Promise<SharedDocument> {
  const { data, headers } = await sendWithProgressTimeout<ArrayBuffer>(api, {
    ...request,
    ...options,
    initialTimeout: GENERATION_TIMEOUT_MS,
    responseType: "arraybuffer",
    transformResponse: parseErrorBody,
  });
  // A captive portal also responds with status 200.
  if (headers["content-type"] !== mimeType) {
    throw new Error(
      `${request.url} must return ${mimeType}, got ${headers["content-type"]}`,
    );
  }
  return { name, mimeType, bytes: new Uint8Array(data) };
}

export const PDF_MIME_TYPE = "application/pdf";

/** Whether the recovery report has internal text, and the user may choose to print it. */
export function canIncludeInternalNotes(
  user: User,
  { notes, attempts, tow_events }: Assignment,
): boolean {
  const texts = [
    notes,
    ...attempts.map(({ note }) => note),
    ...tow_events.map(({ release_reason }) => release_reason),
  ];
  return user.role === "manager" && texts.some(Boolean);
}

export function getRecoveryReportDownload(
  { id, case_number }: Assignment,
  includeInternalNotes = false,
): DocumentDownload {
  return {
    request: {
      url: `/assignments/${id}/recovery-report`,
      params: { include_internal_notes: includeInternalNotes },
    },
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

export function getSurrenderFormDownload({
  id,
  case_number,
}: Assignment): DocumentDownload {
  return {
    request: { url: `/assignments/${id}/surrender-form` },
    name: `Surrender form ${case_number}.pdf`,
    mimeType: PDF_MIME_TYPE,
  };
}

export function getHandoverReceiptDownload(
  { id, case_number }: Assignment,
  handoverId: string,
): DocumentDownload {
  return {
    request: {
      url: `/assignments/${id}/handover-receipt`,
      params: { handover_id: handoverId },
    },
    name: `Release receipt ${case_number}.pdf`,
    mimeType: PDF_MIME_TYPE,
  };
}
