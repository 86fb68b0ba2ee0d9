/** Downloads of the files that the server generates. */
import type {
  AxiosInstance,
  AxiosRequestConfig,
  AxiosResponseHeaders,
} from "axios";

import { sendWithProgressTimeout } from "@/lib/api/progressTimeout";
import type { Assignment, User } from "@/lib/api/types";
import type {
  DocumentService,
  FileDownload,
  SharedDocument,
  StoredDocument,
} from "@/lib/device/adapters";

/** The server waits up to 10 seconds for a process, and renders for up to 120. */
const GENERATION_TIMEOUT_MS = 150_000;

export interface DocumentDownload extends Omit<SharedDocument, "bytes"> {
  request: AxiosRequestConfig;
  /** Set for a stored file that may not fit in memory. */
  byteCount?: number;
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

/** Streams the response to a file, outside the JavaScript heap. */
export async function downloadLargeDocument(
  api: AxiosInstance,
  documents: Pick<DocumentService, "downloadToFile">,
  { request, name, mimeType, byteCount }: DocumentDownload,
  options: Pick<FileDownload, "headers" | "signal" | "onProgress">,
): Promise<StoredDocument> {
  // A native download hides the body of an error, so the first byte is requested here.
  await downloadDocument(
    api,
    {
      name,
      mimeType,
      request: { ...request, headers: { Range: "bytes=0-0" } },
    },
    { signal: options.signal },
  );
  const url = api.getUri(request);
  const document = await documents.downloadToFile({
    ...options,
    name,
    mimeType,
    url,
  });
  if (document.byteCount !== byteCount) {
    throw new Error(
      `${request.url} must return ${byteCount} bytes, got ${document.byteCount}`,
    );
  }
  return document;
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

/** A client's file is not named by `case_number`, whose suffix reveals another order. */
export function getCaseFileDownload({
  id,
  client_reference,
}: Assignment): DocumentDownload {
  return {
    request: { url: `/assignments/${id}/case-file` },
    name: `Case file ${client_reference}.pdf`,
    mimeType: PDF_MIME_TYPE,
  };
}

export function getRecoveryReportDownload(
  { id, client_reference }: Assignment,
  includeInternalNotes = false,
): DocumentDownload {
  return {
    request: {
      url: `/assignments/${id}/recovery-report`,
      params: { include_internal_notes: includeInternalNotes },
    },
    name: `Recovery report ${client_reference}.pdf`,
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
