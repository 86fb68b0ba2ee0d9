import type { AxiosInstance } from "axios";

import type { Assignment } from "@/lib/api/types";

export async function fetchAssignment(
  api: AxiosInstance,
  assignmentId: string,
): Promise<Assignment> {
  const response = await api.get<Assignment>(
    `/assignments/${encodeURIComponent(assignmentId)}`,
  );
  return response.data;
}
