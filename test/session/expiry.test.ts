import { SESSION_IDLE_TIMEOUT_MS } from "@/constants/sync";
import { buildAttemptCreation } from "@/test/support/operationInputs";
import { createSyncedPhone, type TestPhone } from "@/test/support/TestPhone";

beforeEach(() => jest.useFakeTimers());

/** Moves the clock without running timers, as while the app is suspended. */
function advanceClock(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}

test("a 401 opens Sign In, and the queue is sent after the next sign-in", async () => {
  const { server, phone, agent, assignment } = await createSyncedPhone();
  server.accounts.revokeSessions(agent.id);
  await phone.addPhoto(assignment.id);
  await jest.advanceTimersByTimeAsync(0);
  await phone.restartApp();
  expect(phone.sessionState).toEqual({
    status: "signed_out",
    expiredUsername: agent.username,
  });

  await phone.signIn(server.createLogin(agent));
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getAssignment(assignment.id).photos).toMatchObject([
    { upload_state: "done" },
  ]);
});

test("a form that saves while the session expires loses nothing", async () => {
  const { server, phone, agent, assignment } = await createSyncedPhone();
  const expiredSession = phone.session;
  server.accounts.revokeSessions(agent.id);
  await expiredSession.syncNow();
  await phone.signIn(server.createLogin(agent));

  await expiredSession.enqueueOperations([buildAttemptCreation(assignment.id)]);
  await phone.session.syncNow();

  expect(server.getAssignment(assignment.id).attempts).toHaveLength(1);
});

test("12 hours without a touch end the session, offline too, and keep the queue", async () => {
  const { phone, assignment } = await createSyncedPhone();
  phone.network.isOffline = true;
  phone.adapters.emitAppState(false);
  await phone.session.enqueueOperations([buildAttemptCreation(assignment.id)]);
  await jest.advanceTimersByTimeAsync(SESSION_IDLE_TIMEOUT_MS - 1);
  expect(phone.sessionState.status).toBe("signed_in");

  await jest.advanceTimersByTimeAsync(1);

  expect(phone.sessionState.status).toBe("signed_out");
  expect(phone.adapters.storage.findKeys(":operations:")).toHaveLength(1);
});

test.each([
  ["a restart", (phone: TestPhone) => phone.restartApp()],
  [
    "a return to the foreground",
    (phone: TestPhone) => phone.adapters.emitAppState(true),
  ],
  ["a touch", (phone: TestPhone) => phone.sessionManager.recordActivity()],
])("after 12 hours suspended, %s opens Sign In", async (_, resumeApp) => {
  const { phone, agent } = await createSyncedPhone();
  advanceClock(SESSION_IDLE_TIMEOUT_MS);

  await resumeApp(phone);

  expect(phone.sessionState).toEqual({
    status: "signed_out",
    expiredUsername: agent.username,
  });
});

test("a touch restarts the idle timeout across a restart", async () => {
  const { phone } = await createSyncedPhone();
  advanceClock(SESSION_IDLE_TIMEOUT_MS - 1);
  phone.sessionManager.recordActivity();
  await jest.advanceTimersByTimeAsync(0);

  advanceClock(SESSION_IDLE_TIMEOUT_MS - 1);
  await phone.restartApp();

  expect(phone.sessionState.status).toBe("signed_in");
});
