/** The import routes. docs/import.md describes their order. */
import { toFormData, type AxiosInstance } from "axios";

import { sendWithProgressTimeout } from "@/lib/api/progressTimeout";
import type { Schemas } from "@/lib/api/types";
import type { UploadFile } from "@/lib/device/adapters";

/** The server may take 30 seconds to read a file, before it stores the rows. */
const PROCESSING_TIMEOUT_MS = 60_000;

export type StagedFile = Schemas["ImportFileResponse"];
export type ImportSheet = Schemas["ImportSheet"];
export type CodePage = Schemas["CodePageAlternative"]["code_page"];
export type PreviewRequest = Schemas["ImportPreviewRequest"];
export type ColumnFields = PreviewRequest["column_fields"];
export type ImportField = NonNullable<ColumnFields[number]>;
export type ImportCounts = Schemas["ImportCounts"];
export type ImportPreview = Schemas["ImportPreviewResponse"];
export type ImportStatus = Schemas["ImportStatus"];
export type StatusAnswer = Schemas["ImportStatusAnswer"]["answer"];
export type ImportRow = Schemas["ImportRow"];
export type ImportChange = Schemas["ImportChangeRecord"];
export type ChangeSelection = Required<Schemas["ImportSelection"]>;
export type PreviewTab =
  "changed" | "new" | "imported" | "missing" | "same" | "invalid" | "skipped";
export type PreviewPage = Schemas["ImportRowsResponse"] &
  Schemas["ImportChangesResponse"];

export async function uploadSpreadsheet(
  api: AxiosInstance,
  form: { file: UploadFile; code_page: CodePage | undefined },
  onProgress: (fraction: number) => void,
): Promise<StagedFile> {
  const { data } = await sendWithProgressTimeout<StagedFile>(api, {
    method: "post",
    url: "/imports",
    headers: { "Content-Type": "multipart/form-data" },
    data: toFormData(form, new FormData()),
    timeout: PROCESSING_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
  return data;
}

/** The file's suggestions follow the mapping remembered for `clientName`. */
export async function fetchStagedFile(
  api: AxiosInstance,
  importId: string,
  clientName: string,
): Promise<StagedFile> {
  const { data } = await api.get<StagedFile>(`/imports/${importId}`, {
    params: { client_name: clientName },
  });
  return data;
}

export async function createPreview(
  api: AxiosInstance,
  importId: string,
  request: PreviewRequest,
): Promise<ImportPreview> {
  const { data } = await api.put<ImportPreview>(
    `/imports/${importId}/preview`,
    request,
    { timeout: PROCESSING_TIMEOUT_MS },
  );
  return data;
}

/** `afterNumber` is that of the previous page's last row or change. */
export async function fetchPreviewPage(
  api: AxiosInstance,
  importId: string,
  tab: PreviewTab,
  afterNumber: number,
): Promise<PreviewPage> {
  if (tab === "changed" || tab === "missing") {
    const { data } = await api.get<Schemas["ImportChangesResponse"]>(
      `/imports/${importId}/changes`,
      { params: { group: tab, after_number: afterNumber } },
    );
    return { ...data, rows: [] };
  }
  const filter =
    tab === "same"
      ? { outcome: "duplicate", exclude_changed: true }
      : { outcome: tab };
  const { data } = await api.get<Schemas["ImportRowsResponse"]>(
    `/imports/${importId}/rows`,
    { params: { ...filter, after_row_number: afterNumber } },
  );
  return { ...data, changes: [] };
}

export async function fetchZoneCounts(
  api: AxiosInstance,
  importId: string,
): Promise<Schemas["ImportZoneCounts"]> {
  const url = `/imports/${importId}/zones`;
  return (await api.get<Schemas["ImportZoneCounts"]>(url)).data;
}

export function hasPendingWork(counts: ImportCounts): boolean {
  return counts.new_count + counts.pending_change_count > 0;
}

interface ImportRunOptions {
  agentId: string | null;
  assignsByZone: boolean;
  selection: ChangeSelection;
  /** Checked between batches. */
  signal: AbortSignal;
  onProgress(counts: ImportCounts): void;
}

/** Confirms the preview and applies what remains of it. After a failure, call it again. */
export async function importRemainingRows(
  api: AxiosInstance,
  importId: string,
  { agentId, assignsByZone, selection, signal, onProgress }: ImportRunOptions,
): Promise<void> {
  let response = await api.put<ImportCounts>(
    `/imports/${importId}/confirmation`,
    { agent_id: agentId, assign_by_zone: assignsByZone, selection },
  );
  onProgress(response.data);
  while (hasPendingWork(response.data) && !signal.aborted) {
    response = await api.post<ImportCounts>(`/imports/${importId}/batches`);
    onProgress(response.data);
  }
}

export async function deleteStagedFile(
  api: AxiosInstance,
  importId: string,
): Promise<void> {
  await api.delete(`/imports/${importId}`);
}
