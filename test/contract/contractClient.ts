/** Runs the same cases on the fake and the real server, through HTTP calls alone. */
import { randomUUID } from "node:crypto";

import { createApiClient } from "@/lib/api/client";
import { fetchChanges, postOperations } from "@/lib/api/syncRequests";
import type { Schemas } from "@/lib/api/types";
import { fetchAssignment } from "@/lib/assignments/assignmentRequests";
import type { OperationInput } from "@/lib/sync/types";
import { FakeServer } from "@/test/fake-server/FakeServer";
import {
  createInMemorySyncAdapters,
  type ServerConnection,
} from "@/test/support/createInMemorySyncAdapters";
import {
  buildAssignmentCreation,
  buildAssignmentUpdate,
} from "@/test/support/operationInputs";
import {
  type Account,
  createCompany,
  getRealServerUrl,
} from "@/test/support/realServer/devClient";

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

async function signInDevice(connection: ServerConnection, user: Account) {
  const adapters = createInMemorySyncAdapters(connection);
  const { username, password } = user;
  const { data: login } = await createApiClient(adapters).post<
    Schemas["LoginResponse"]
  >("/auth/login", { username, password });
  const api = createApiClient(adapters, { token: login.token });
  const device_id = randomUUID();

  async function pushOperations(
    inputs: readonly (OperationInput & { id?: string })[],
  ) {
    const operations = inputs.map((input) => ({ id: randomUUID(), ...input }));
    return (await postOperations(api, { device_id, operations })).results;
  }

  /** Returns "ok", "conflict", or the error's code followed by its field names. */
  async function pushOperation(input: OperationInput & { id?: string }) {
    const { result, error } = (await pushOperations([input]))[0]!;
    return error
      ? [error.code, ...Object.keys(error.fields)].join(" ")
      : result;
  }

  return {
    user,
    login,
    api,
    pushOperations,
    pushOperation,
    pullChanges: (since = 0) => fetchChanges(api, since),
    getAssignment: (id: string) => fetchAssignment(api, id),
    /** Sends the assignment's current version. */
    updateAssignment: async (
      id: string,
      changes: Schemas["AssignmentChanges"],
    ) =>
      pushOperation(
        buildAssignmentUpdate(await fetchAssignment(api, id), changes),
      ),
  };
}

export const SERVER_KINDS = ["fake", "real"] as const;

/** A new company, in which `agent` has one Open assignment at version 1. */
export async function createContractCompany(
  serverKind: (typeof SERVER_KINDS)[number],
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
    id: await addAssignment(),
  };
}

export type ContractCompany = Awaited<ReturnType<typeof createContractCompany>>;
