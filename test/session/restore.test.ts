import { buildAttemptCreation } from "@/test/support/operationInputs";
import { captureWarnings, createSyncedPhone } from "@/test/support/TestPhone";

beforeEach(() => jest.useFakeTimers());

test("the app opens offline with its stored records", async () => {
  const { phone } = await createSyncedPhone();
  const stateBeforeRestart = phone.state;
  phone.network.isOffline = true;

  await phone.restartApp();
  await phone.session.syncNow();

  expect(phone.state).toEqual({
    ...stateBeforeRestart,
    connectionState: "offline",
    pullFailureCode: "network_error",
  });
});

test("a secure store that throws after a restore opens Sign In and keeps the queue", async () => {
  const { server, phone, agent, assignment } = await createSyncedPhone();
  captureWarnings();
  phone.network.isOffline = true;
  await phone.session.enqueueOperations([buildAttemptCreation(assignment.id)]);
  jest
    .spyOn(phone.adapters.tokenStore, "getToken")
    .mockRejectedValue(new Error("cannot decrypt the token"));

  await phone.restartApp();
  expect(phone.sessionState.status).toBe("signed_out");

  await phone.signIn(server.createLogin(agent));
  expect(phone.state.queuedOperations).toHaveLength(1);
});

test("a token that outlives a reinstall opens Sign In and is deleted", async () => {
  const { phone } = await createSyncedPhone();
  phone.adapters.storage.values.clear();

  await phone.restartApp();

  expect(phone.sessionState).toEqual({
    status: "signed_out",
    expiredUsername: null,
  });
  expect(phone.adapters.tokenStore.token).toBeNull();
});

test("dispose clears every timer", async () => {
  const { phone } = await createSyncedPhone();

  phone.sessionManager.dispose();

  expect(jest.getTimerCount()).toBe(0);
});

test("a disposed session manager can restore its session again", async () => {
  const { phone } = await createSyncedPhone();
  phone.sessionManager.dispose();

  await phone.sessionManager.restoreSession();
  await phone.session.syncNow();

  expect(phone.state.connectionState).toBe("online");
});
