/** A new company per test: one manager and two agents, with no data. */
import axios from "axios";

import type { Schemas } from "@/lib/api/types";
import { subscribeToLiveUpdates } from "@/lib/sync/liveUpdates";
import {
  createCompany,
  getRealServerUrl,
  type UserRequest,
} from "@/test/support/realServer/devClient";
import { type Connection, signInUser } from "@/test/support/signInUser";

const USERS: UserRequest[] = [
  { role: "manager", display_name: "Dana Price" },
  { role: "agent", display_name: "Marcus Okafor" },
  { role: "agent", display_name: "Tess Rivera" },
];

export type TestCompany = Awaited<ReturnType<typeof signInCompany>>;

export async function signInCompany(
  connection: Connection,
  accounts: Schemas["LoginRequest"][],
) {
  const [manager, agent, otherAgent] = await Promise.all(
    accounts.map((account) => signInUser(connection, account)),
  );
  return {
    id: manager!.company_id,
    connection,
    manager: manager!,
    agent: agent!,
    otherAgent: otherAgent!,
  };
}

export async function connectToRealServer(): Promise<Connection> {
  const apiBaseUrl = await getRealServerUrl();
  return {
    apiBaseUrl,
    httpAdapter: axios.getAdapter("http"),
    subscribeToLiveUpdates: (token, listener) =>
      subscribeToLiveUpdates(apiBaseUrl, token, listener),
  };
}

export async function createCompanyOnRealServer() {
  const { users } = await createCompany({ users: USERS });
  return signInCompany(await connectToRealServer(), users);
}
