import { HttpStatusCode, type AxiosInstance } from "axios";

import { hasArrayFields } from "@/lib/api/jsonShape";
import type { Schemas } from "@/lib/api/types";

export type TextProblem = Schemas["TextOutageResponse"]["problems"][number];

/** Returns the reasons why the server cannot send text messages. */
export async function fetchTextProblems(
  api: AxiosInstance,
): Promise<TextProblem[]> {
  const { status, data } = await api.get<Schemas["TextOutageResponse"]>(
    "/health/texts",
    {
      validateStatus: (code) =>
        code === HttpStatusCode.Ok ||
        code === HttpStatusCode.ServiceUnavailable,
    },
  );
  if (status === HttpStatusCode.Ok) return [];
  if (!hasArrayFields(data, ["problems"]))
    throw new Error("GET /health/texts returned 503 without problems");
  return data.problems;
}
