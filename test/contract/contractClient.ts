/** Signed-in devices on the real or the fake server, which use HTTP calls alone. */
import { createApiClient } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { FakeServer } from "@/test/fake-server/FakeServer";
import { createInMemorySyncAdapters } from "@/test/support/createInMemorySyncAdapters";
import { buildAssignmentCreation } from "@/test/support/operationInputs";
import {
  type Account,
  createCompany,
  getRealServerUrl,
} from "@/test/support/realServer/devClient";
import { signInDevice } from "@/test/support/signInDevice";

async function createFakeCompany() {
  const server = new FakeServer();
  return { connection: server, ...server.createCompany() };
}

async function createRealCompany() {
  const connection = {
    apiBaseUrl: await getRealServerUrl(),
    httpAdapter: "http",
  };
  const { users } = await createCompany({
    users: [{ role: "manager" }, { role: "agent" }, { role: "agent" }],
  });
  return {
    connection,
    manager: users[0]!,
    agent: users[1]!,
    otherAgent: users[2]!,
  };
}

/** For the behaviour that the fake server implements itself. */
export const SERVER_KINDS = ["fake", "real"] as const;

/** A new company, in which `agent` has one Open assignment at version 1. */
export async function createContractCompany(
  serverKind: (typeof SERVER_KINDS)[number] = "real",
) {
  const { connection, ...users } = await (serverKind === "fake"
    ? createFakeCompany()
    : createRealCompany());
  const [manager, agent, otherAgent] = await Promise.all([
    signInDevice(connection, users.manager),
    signInDevice(connection, users.agent),
    signInDevice(connection, users.otherAgent),
  ]);

  async function addAssignment(
    overrides: Partial<Schemas["AssignmentPayload"]> = {},
  ) {
    const creation = buildAssignmentCreation({
      agent_id: agent.user.id,
      ...overrides,
    });
    expect(await manager.pushOperation(creation)).toBe("ok");
    return creation.record_id;
  }

  return {
    connection,
    publicApi: createApiClient(createInMemorySyncAdapters(connection)),
    manager,
    agent,
    otherAgent,
    addAssignment,
    addDevice: (user: Account) => signInDevice(connection, user),
    getServerTimeMs: async () =>
      Date.parse((await manager.pullChanges()).server_time),
    id: await addAssignment(),
  };
}

export type ContractDevice = Awaited<ReturnType<typeof signInDevice>>;
export type ContractCompany = Awaited<ReturnType<typeof createContractCompany>>;
