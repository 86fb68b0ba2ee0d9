import type { OperationInput, Schemas } from "@/lib/api/types";
import type { ServerConnection } from "@/test/support/createInMemorySyncAdapters";
import {
  buildAssignmentCreation,
  buildAssignmentUpdate,
} from "@/test/support/operationInputs";
import { signInDevice } from "@/test/support/signInDevice";

export type TestUser = Awaited<ReturnType<typeof signInUser>>;

/** A user who arranges a test's data. Every write throws unless the server applies it. */
export async function signInUser(
  connection: ServerConnection,
  credentials: Schemas["LoginRequest"],
) {
  const device = await signInDevice(connection, credentials);
  const { user, api, pullChanges, getAssignment } = device;

  async function pushOperations(inputs: readonly OperationInput[]) {
    const results = await device.pushOperations(inputs);
    const failures = results.filter(({ result }) => result !== "ok");
    if (failures.length > 0) {
      throw new Error(
        `operations were not applied: ${JSON.stringify(failures)}`,
      );
    }
  }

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
    ...user,
    api,
    pullChanges,
    pushOperations,
    getAssignment,
    createAssignment,
    updateAssignment,
  };
}
