import { randomUUID } from "node:crypto";

import { createApiClient } from "@/lib/api/client";
import { fetchChanges, postOperations } from "@/lib/api/syncRequests";
import type { OperationInput, Schemas } from "@/lib/api/types";
import { fetchAssignment } from "@/lib/assignments/updates";
import {
  createInMemorySyncAdapters,
  type ServerConnection,
} from "@/test/support/createInMemorySyncAdapters";
import { buildAssignmentUpdate } from "@/test/support/operationInputs";

/** A device that talks to the fake or the real server through HTTP calls alone. */
export async function signInDevice(
  connection: ServerConnection,
  { username, password }: Schemas["LoginRequest"],
) {
  const adapters = createInMemorySyncAdapters(connection);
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
    user: { ...login.user, password },
    login,
    deviceId: device_id,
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
