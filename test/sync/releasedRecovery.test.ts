import {
  buildRecoveryCreation,
  buildReleaseCreation,
} from "@/test/support/operationInputs";
import { createSyncedPhone } from "@/test/support/TestPhone";

beforeEach(() => jest.useFakeTimers());

test.each([
  ["later release ends", [buildRecoveryCreation, buildReleaseCreation], 0],
  ["earlier release keeps", [buildReleaseCreation, buildRecoveryCreation], 1],
])("the %s a rejected recovery", async (_, builders, expectedCount) => {
  const { server, phone, assignment } = await createSyncedPhone();
  server.rejectOperations({ table: "recoveries" }, "assignment_on_hold");

  for (const buildOperation of builders) {
    await phone.session.enqueueOperations([buildOperation(assignment.id)]);
    await phone.session.syncNow();
  }

  expect(phone.state.queuedOperations).toHaveLength(expectedCount);
});
