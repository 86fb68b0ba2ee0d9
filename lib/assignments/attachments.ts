/** Requests for the client's order that is attached to an assignment. */
import { toFormData, type AxiosInstance } from "axios";

import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_PAGES } from "@/constants/limits";
import { describeFailure } from "@/lib/api/failureMessages";
import { sendWithProgressTimeout } from "@/lib/api/progressTimeout";
import { getRequestFailure } from "@/lib/api/requestFailure";
import type { Assignment, Attachment } from "@/lib/api/types";
import { sendWriteRequest } from "@/lib/api/writeRequests";
import type { DocumentDownload } from "@/lib/assignments/documents";
import type { UploadFile } from "@/lib/device/adapters";
import { listCurrentRecords } from "@/lib/store/pending/childRecords";

const MIME_TYPES = { pdf: "application/pdf", jpg: "image/jpeg" };

export const FILE_TOO_LARGE_MESSAGE = `This file is over ${MAX_ATTACHMENT_BYTES / 2 ** 20} MB. Ask the client for a smaller one, or take a photo of it.`;

const MESSAGES_BY_CAUSE: Record<string, string> = {
  damaged_file: "This PDF is damaged. Download it again.",
  password_protected: "This PDF has a password. Save a copy without it.",
  too_many_pages: `This PDF has over ${MAX_ATTACHMENT_PAGES} pages. Save just the order’s pages.`,
  unsupported_format: "This isn’t a PDF. Choose a PDF or a photo.",
};

export function findAttachment({
  assignment_attachments,
}: Assignment): Attachment | undefined {
  return listCurrentRecords(assignment_attachments)[0];
}

export function uploadAttachment(
  api: AxiosInstance,
  assignmentId: string,
  file: UploadFile,
  onProgress: (fraction: number) => void,
): Promise<void> {
  return sendWriteRequest(
    api,
    {
      method: "put",
      url: `/assignments/${assignmentId}/attachment`,
      headers: { "Content-Type": "multipart/form-data" },
      data: toFormData({ file }, new FormData()),
      onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    },
    (config) => sendWithProgressTimeout(api, config),
  );
}

export function removeAttachment(
  api: AxiosInstance,
  { id }: Attachment,
): Promise<void> {
  return sendWriteRequest(api, { method: "delete", url: `/attachments/${id}` });
}

export function describeAttachmentError(error: unknown): string {
  const failure = getRequestFailure(error);
  if (failure.code === "request_too_large") return FILE_TOO_LARGE_MESSAGE;
  return (
    MESSAGES_BY_CAUSE[failure.fields.file ?? ""] ?? describeFailure(failure)
  );
}

export function getAttachmentDownload(
  { case_number }: Assignment,
  { id, file_format }: Attachment,
): DocumentDownload {
  return {
    request: { url: `/attachments/${id}` },
    name: `Order ${case_number}.${file_format}`,
    mimeType: MIME_TYPES[file_format],
  };
}
