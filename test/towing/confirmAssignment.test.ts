import { randomUUID } from "node:crypto";

import { PULL_INTERVAL_MS } from "@/constants/sync";
import { confirmAssignment } from "@/lib/towing/confirmAssignment";
import { getConfirmationState } from "@/lib/towing/confirmationState";
import { createSyncedPhone } from "@/test/support/TestPhone";

beforeEach(() => jest.useFakeTimers());

async function createConfirmedAssignment() {
  const context = await createSyncedPhone();
  const { server, phone, manager, agent, assignment } = context;
  const requestConfirmation = () =>
    confirmAssignment(phone.session, assignment, randomUUID());
  await requestConfirmation();
  return {
    ...context,
    requestConfirmation,
    assignAgent: (agent_id: string | null) =>
      server.updateAssignment(manager, assignment.id, { agent_id }),
    getStatus: () =>
      getConfirmationState(phone.state.assignments.get(assignment.id), {
        userId: agent.id,
        deviceNowMs: Date.now(),
        serverClockOffsetMs: 0,
      }).status,
  };
}

test("a 404 voids an earlier confirmation across a restart with no pull", async () => {
  const { phone, assignAgent, requestConfirmation, getStatus } =
    await createConfirmedAssignment();
  phone.network.stubResponses("/sync", 503);
  assignAgent(null);
  expect(getStatus()).toBe("valid");

  await requestConfirmation();
  await phone.restartApp();

  expect(getStatus()).toBe("rejected");
});

test("a pull that the server handled before the reassignment does not undo a 404", async () => {
  const {
    server,
    phone,
    manager,
    assignment,
    assignAgent,
    requestConfirmation,
    getStatus,
  } = await createConfirmedAssignment();
  server.updateAssignment(manager, assignment.id, { notes: "Earlier change" });
  const deliverPull = phone.network.delayResponses("/sync");
  await jest.advanceTimersByTimeAsync(PULL_INTERVAL_MS);
  assignAgent(null);
  await requestConfirmation();

  phone.network.isOffline = true;
  deliverPull();
  await jest.advanceTimersByTimeAsync(0);

  expect(getStatus()).toBe("rejected");
});

test("an assignment that was reassigned back before a slow 404 arrived returns unconfirmed", async () => {
  const {
    phone,
    agent,
    assignment,
    assignAgent,
    requestConfirmation,
    getStatus,
  } = await createConfirmedAssignment();
  const deliverResponse = phone.network.delayResponses(
    `/assignments/${assignment.id}/confirmations`,
  );
  assignAgent(null);
  const response = requestConfirmation();
  await jest.advanceTimersByTimeAsync(0);
  assignAgent(agent.id);
  await phone.session.syncNow();
  deliverResponse();
  expect((await response).result).toBe("reassigned");

  await phone.session.syncNow();
  phone.network.isOffline = true;
  await phone.restartApp();

  expect(getStatus()).toBe("unconfirmed");
});
