import { PULL_INTERVAL_MS } from "@/constants/sync";
import { countUnsentItems } from "@/lib/sync/queueCounts";
import { captureWarnings, createSyncedPhone } from "@/test/support/TestPhone";

beforeEach(() => jest.useFakeTimers());

test("the first user's late response is discarded after a second user signs in", async () => {
  const { server, phone, agent, otherAgent } = await createSyncedPhone();
  server.addAssignment(agent);
  const deliverResponses = phone.network.delayResponses("/sync");
  await jest.advanceTimersByTimeAsync(PULL_INTERVAL_MS);
  await phone.sessionManager.signOut();
  await phone.sessionManager.startSession(server.createLogin(otherAgent));

  deliverResponses();
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.state.assignments.size).toBe(0);
  expect(phone.adapters.storage.findKeys(":assignments:")).toEqual([]);
});

test("a late response is stored for neither user when the first did not sign out", async () => {
  const { server, phone, agent, otherAgent } = await createSyncedPhone();
  const { id } = server.addAssignment(agent);
  const deliverResponses = phone.network.delayResponses("/sync");
  await jest.advanceTimersByTimeAsync(PULL_INTERVAL_MS);
  await phone.sessionManager.startSession(server.createLogin(otherAgent));

  deliverResponses();
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.adapters.storage.findKeys(id)).toEqual([]);
});

test("a second user neither sees, sends nor erases the first user's queue", async () => {
  const { server, phone, agent, otherAgent, assignment } =
    await createSyncedPhone();
  server.accounts.revokeSessions(agent.id);
  await phone.addPhoto(assignment.id);
  await jest.advanceTimersByTimeAsync(0);
  phone.network.requests = [];

  await phone.signIn(server.createLogin(otherAgent));
  expect(countUnsentItems(phone.state)).toBe(0);
  expect(phone.getBatchSizes()).toEqual([]);

  await phone.sessionManager.signOut();
  await phone.signIn(server.createLogin(agent));
  await jest.advanceTimersByTimeAsync(0);
  expect(server.getAssignment(assignment.id).photos).toMatchObject([
    { created_by: agent.id, upload_state: "done" },
  ]);
});

test("a token that cannot be replaced never opens the second user's data", async () => {
  const { server, phone, otherAgent } = await createSyncedPhone();
  captureWarnings();
  jest
    .spyOn(phone.adapters.tokenStore, "setToken")
    .mockRejectedValue(new Error("keychain is unavailable"));
  await phone.signIn(server.createLogin(otherAgent));
  await jest.advanceTimersByTimeAsync(60_000);
  phone.sessionManager.recordActivity();
  await jest.advanceTimersByTimeAsync(0);

  await phone.restartApp();

  expect(phone.sessionState.status).toBe("signed_out");
});
