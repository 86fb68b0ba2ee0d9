/** Assignments closed over 30 days ago, which only the server keeps. */
import type { AxiosInstance } from "axios";

import { hasArrayFields } from "@/lib/api/jsonShape";
import type { paths } from "@/lib/api/schema";
import type { Schemas } from "@/lib/api/types";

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
  const response = await api.get<ArchivePage>("/archive/assignments", {
    params,
    signal,
  });
  // A Wi-Fi login page also answers 200.
  if (!hasArrayFields(response.data, ["assignments"])) {
    throw new Error("/archive/assignments must return an assignments array");
  }
  return response.data;
}
