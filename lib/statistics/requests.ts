import type { AxiosInstance } from "axios";

import { hasArrayFields } from "@/lib/api/jsonShape";
import type { Schemas } from "@/lib/api/types";
import { XLSX_MIME_TYPE } from "@/lib/assignments/archive";
import type { DocumentDownload } from "@/lib/assignments/documents";
import type { FigureName } from "@/lib/statistics/figures";
import type { StatisticsScope } from "@/lib/statistics/scope";

/** The server's time grows with the length of the range. */
const STATISTICS_TIMEOUT_MS = 120_000;

export type Statistics = Schemas["Statistics"];
export type Sample = Schemas["SampleRecord"];

export interface SampleQuery extends StatisticsScope {
  figure: FigureName;
  only_missed: boolean;
  before_time?: string;
  before_id?: string;
}

async function fetchBody<Body>(
  api: AxiosInstance,
  request: { url: string; params: StatisticsScope; signal?: AbortSignal },
  arrayField: keyof Body & string,
): Promise<Body> {
  const { data } = await api.request<Body>({
    ...request,
    timeout: STATISTICS_TIMEOUT_MS,
  });
  // A captive portal also responds with status 200.
  if (!hasArrayFields(data, [arrayField]))
    throw new Error(`${request.url} must return a ${arrayField} array`);
  return data;
}

export function fetchStatistics(
  api: AxiosInstance,
  params: StatisticsScope,
  signal?: AbortSignal,
): Promise<Statistics> {
  return fetchBody<Statistics>(
    api,
    { url: "/statistics", params, signal },
    "months",
  );
}

export function fetchSamplePage(
  api: AxiosInstance,
  params: SampleQuery,
  signal?: AbortSignal,
): Promise<Schemas["SamplePage"]> {
  return fetchBody<Schemas["SamplePage"]>(
    api,
    { url: "/statistics/samples", params, signal },
    "samples",
  );
}

export function getStatisticsDownload(
  scope: StatisticsScope,
  scopeNames: string[],
): DocumentDownload {
  return {
    request: { url: "/statistics/export", params: scope },
    name: `${["Report", ...scopeNames].join(" ")} ${scope.start_date} to ${scope.end_date}.xlsx`,
    mimeType: XLSX_MIME_TYPE,
  };
}
