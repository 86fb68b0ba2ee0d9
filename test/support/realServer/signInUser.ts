import { randomUUID } from "node:crypto";

import { createApiClient } from "@/lib/api/client";
import { fetchChanges, postOperations } from "@/lib/api/syncRequests";
import type { Schemas } from "@/lib/api/types";
import { fetchAssignment } from "@/lib/assignments/assignmentRequests";
import type { SyncAdapters } from "@/lib/device/adapters";
import type { OperationInput } from "@/lib/sync/types";
import {
  buildAssignmentCreation,
  buildAssignmentUpdate,
} from "@/test/support/operationInputs";

export type Connection = Pick<
  SyncAdapters,
  "apiBaseUrl" | "httpAdapter" | "subscribeToLiveUpdates"
>;
export type TestUser = Awaited<ReturnType<typeof signInUser>>;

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

  const getAssignment = (assignmentId: string) =>
    fetchAssignment(api, assignmentId);

  async function createAssignment(
    overrides: Partial<Schemas["AssignmentPayload"]> = {},
  ) {
    const creation = buildAssignmentCreation(overrides);
    await pushOperations([creation]);
    return getAssignment(creation.record_id);
  }

  async function updateAssignment(
    assignmentId: string,
    changes: Schemas["AssignmentChanges"],
  ) {
    const assignment = await getAssignment(assignmentId);
    await pushOperations([buildAssignmentUpdate(assignment, changes)]);
    return getAssignment(assignmentId);
  }

  return {
    ...login.user,
    password,
    api,
    pullChanges: (since = 0) => fetchChanges(api, since),
    pushOperations,
    getAssignment,
    createAssignment,
    updateAssignment,
  };
}
