import type { Client, Schemas } from "@/lib/api/types";
import type { ServerReader } from "@/test/simulation/ServerReader";

export const CLIENT_NAME = "Example Auto Finance";
/** The state of every simulated address, and the only one with a rule. */
export const RULE_STATE_CODE = "OH";

/** Adds two lots, a state's rule and a client, and resolves to the client's link token. */
export async function setUpCompany(manager: ServerReader) {
  for (const name of ["Main lot", "North lot"])
    await manager.sendRequest("post", "/storage-lots", { name });
  await manager.sendRequest("patch", `/jurisdiction-rules/${RULE_STATE_CODE}`, {
    police_notice_business_days: 3,
    seizure_notice_hours: 48,
  });
  const client = await manager.sendRequest<Client>("post", "/clients", {
    name: CLIENT_NAME,
  });
  const link = await manager.sendRequest<Schemas["HoldLinkCreationResponse"]>(
    "post",
    `/clients/${client.id}/hold-links`,
  );
  return link.token;
}
