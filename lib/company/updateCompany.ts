import type { AxiosInstance } from "axios";

import type { Company, Schemas } from "@/lib/api/types";

export async function updateCompany(
  api: AxiosInstance,
  request: Schemas["CompanyUpdateRequest"],
): Promise<Company> {
  const response = await api.put<Company>("/company", request);
  return response.data;
}
