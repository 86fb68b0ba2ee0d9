import type { Schemas } from "@/lib/api/types";
import { subscribeToLiveUpdates } from "@/lib/device/liveUpdates";
import type { ServerConnection } from "@/test/support/createInMemorySyncAdapters";
import {
  createCompany,
  getRealServerUrl,
} from "@/test/support/realServer/devClient";
import { signInUser } from "@/test/support/realServer/signInUser";

export type TestCompany = Awaited<ReturnType<typeof signInCompany>>;

/** `accounts` are a manager and two agents, in that order. */
export async function signInCompany(accounts: Schemas["LoginRequest"][]) {
  const apiBaseUrl = await getRealServerUrl();
  const server: ServerConnection = {
    apiBaseUrl,
    httpAdapter: "http",
    subscribeToLiveUpdates: (token, listener) =>
      subscribeToLiveUpdates(apiBaseUrl, token, listener),
  };
  const [manager, agent, otherAgent] = await Promise.all(
    accounts.map((account) => signInUser(server, account)),
  );
  return { server, manager: manager!, agent: agent!, otherAgent: otherAgent! };
}

/** A new company with one manager, two agents and no data. */
export async function createCompanyOnRealServer() {
  const { users } = await createCompany({
    users: [
      { role: "manager", display_name: "Dana Price" },
      { role: "agent", display_name: "Marcus Okafor" },
      { role: "agent", display_name: "Tess Rivera" },
    ],
  });
  return signInCompany(users);
}
