/** The form, requests and labels of an audit export: a ZIP of one client's case files. */
import type { AxiosInstance } from "axios";
import { startOfMonth } from "date-fns/startOfMonth";
import { subMonths } from "date-fns/subMonths";
import { z } from "zod";

import type { Schemas } from "@/lib/api/types";
import { sendWriteRequest } from "@/lib/api/writeRequests";
import type { DocumentDownload } from "@/lib/assignments/documents";
import {
  dateRangeSchema,
  getMonthRange,
  getPreviousQuarterRange,
  toDateRange,
  type DateRange,
} from "@/lib/format/dateRanges";
import { toDisplayDate } from "@/lib/format/displayTimeZone";
import { formatNumber } from "@/lib/format/text";
import type { ServerFieldError } from "@/lib/forms/serverFieldErrors";

export type AuditExport = Schemas["AuditExportRecord"];
export type AuditExportRequest = Schemas["AuditExportRequest"];

const BYTES_PER_MEGABYTE = 1_000_000;

export const auditExportSchema = dateRangeSchema.safeExtend({
  client_id: z.string().min(1, "Choose a client"),
});

export const AUDIT_EXPORT_FIELD_ERRORS: ServerFieldError<
  keyof AuditExportRequest
>[] = [
  {
    code: "nothing_to_report",
    field: "end_date",
    message: "This client had no orders in these dates",
  },
  {
    code: "export_too_large",
    field: "end_date",
    message: "Too many orders for one export. Choose a shorter range.",
  },
  {
    code: "limit_exceeded",
    field: "client_id",
    message: "Your list of exports is full. Delete one first.",
  },
];

export function getPresetRanges(
  today = toDisplayDate(new Date()),
): Record<"This month" | "Last month" | "Last quarter", DateRange> {
  return {
    "This month": toDateRange(startOfMonth(today), today),
    "Last month": getMonthRange(subMonths(today, 1)),
    "Last quarter": getPreviousQuarterRange(today),
  };
}

/** Route parameters can come from a link, so an invalid date gets its default. */
export function getInitialRequest(
  parameters: Partial<Record<"clientId" | "startDate" | "endDate", string>>,
): AuditExportRequest {
  const defaults = getPresetRanges()["This month"];
  return {
    client_id: parameters.clientId ?? "",
    start_date: z.iso
      .date()
      .catch(defaults.start_date)
      .parse(parameters.startDate),
    end_date: z.iso.date().catch(defaults.end_date).parse(parameters.endDate),
  };
}

export function isRunning({ state }: AuditExport): boolean {
  return state === "rendering" || state === "packaging";
}

export function formatFileSize(byteCount: number): string {
  return byteCount < BYTES_PER_MEGABYTE
    ? "Under 1 MB"
    : `${formatNumber(Math.round(byteCount / BYTES_PER_MEGABYTE))} MB`;
}

export async function fetchAuditExports(
  api: AxiosInstance,
): Promise<AuditExport[]> {
  const { data } =
    await api.get<Schemas["AuditExportsResponse"]>("/audit-exports");
  return data.audit_exports;
}

export function startAuditExport(
  api: AxiosInstance,
  { client_id, start_date, end_date }: AuditExportRequest,
): Promise<AuditExport> {
  return sendWriteRequest(api, {
    method: "POST",
    url: "/audit-exports",
    data: { client_id, start_date, end_date },
  });
}

export function deleteAuditExport(
  api: AxiosInstance,
  exportId: string,
): Promise<void> {
  return sendWriteRequest(api, {
    method: "DELETE",
    url: `/audit-exports/${exportId}`,
  });
}

export function getAuditExportDownload(
  { id, start_date, end_date, byte_count }: AuditExport,
  clientName: string,
): DocumentDownload {
  return {
    request: { url: `/audit-exports/${id}/file` },
    name: `Audit ${clientName} ${start_date} to ${end_date}.zip`,
    mimeType: "application/zip",
    byteCount: byte_count ?? undefined,
  };
}
