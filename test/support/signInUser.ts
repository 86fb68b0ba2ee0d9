import { randomUUID } from "node:crypto";

import { createApiClient } from "@/lib/api/client";
import { fetchChanges, postOperations } from "@/lib/api/syncRequests";
import type { Assignment, Schemas } from "@/lib/api/types";
import type { SyncAdapters } from "@/lib/device/adapters";
import type { OperationInput } from "@/lib/sync/types";

export type Connection = Pick<
  SyncAdapters,
  "apiBaseUrl" | "httpAdapter" | "subscribeToLiveUpdates"
>;
export type TestUser = Awaited<ReturnType<typeof signInUser>>;

let assignmentCount = 0;

/** Signs in through the API, to arrange and inspect data as from the user's other phone. */
export async function signInUser(
  connection: Connection,
  { username, password }: Schemas["LoginRequest"],
) {
  const { data: login } = await createApiClient(connection).post<
    Schemas["LoginResponse"]
  >("/auth/login", { username, password });
  const api = createApiClient(connection, { token: login.token });
  const deviceId = randomUUID();

  /** Throws unless the server applies every operation. */
  async function pushOperations(inputs: OperationInput[]) {
    const operations = inputs.map((input) => ({ ...input, id: randomUUID() }));
    const response = await postOperations(api, {
      device_id: deviceId,
      operations,
    });
    const failures = response.results.filter(({ result }) => result !== "ok");
    if (failures.length > 0) {
      throw new Error(
        `operations were not applied: ${JSON.stringify(failures)}`,
      );
    }
    return response;
  }

  async function getAssignment(assignmentId: string) {
    return (await api.get<Assignment>(`/assignments/${assignmentId}`)).data;
  }

  async function createAssignment(
    fields: Partial<Schemas["AssignmentPayload"]> = {},
  ) {
    assignmentCount += 1;
    const payload = {
      case_number: `27-0${1000 + assignmentCount}`,
      client_name: "Copper State Auto Credit",
      debtor_name: "Ana Delgado",
      address: "418 Alder Court, Mesa, AZ 85204",
      asset_type: "truck" as const,
      make: "Ford",
      model: "F-150",
      year: 2019,
      ...fields,
    };
    const record_id = randomUUID();
    await pushOperations([
      { table: "assignments", op: "create", record_id, payload },
    ]);
    return getAssignment(record_id);
  }

  async function updateAssignment(
    record_id: string,
    payload: Schemas["AssignmentChanges"],
  ) {
    const { version } = await getAssignment(record_id);
    await pushOperations([
      { table: "assignments", op: "update", record_id, version, payload },
    ]);
    return getAssignment(record_id);
  }

  return {
    ...login.user,
    password,
    connection,
    api,
    pullChanges: (since = 0) => fetchChanges(api, since),
    pushOperations,
    getAssignment,
    createAssignment,
    updateAssignment,
  };
}
