import { countPendingItems, countRejectedItems } from "@/lib/sync/queueCounts";
import { buildAttemptCreation } from "@/test/support/operationInputs";
import { createSyncedPhone } from "@/test/support/TestPhone";

const UPGRADE_ERROR = {
  code: "upgrade_required",
  message: "protocol version 1 is not served",
  fields: {},
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("every request names the protocol version", async () => {
  const { phone, assignment, agent } = await createSyncedPhone();
  const { username, password } = agent;

  await phone.sessionManager.publicApi.post("/auth/login", {
    username,
    password,
  });
  await phone.addPhoto(assignment.id);
  await jest.advanceTimersByTimeAsync(0);

  const entries = phone.network.requests.map(({ url, headers }) => [
    url,
    headers.get("Hookline-Protocol-Version"),
  ]);
  expect(Object.fromEntries(entries)).toEqual({
    "/auth/login": "1",
    "/photos": "1",
    "/sync": "1",
    "/sync/ops": "1",
  });
});

test.each([
  ["/sync/ops", UPGRADE_ERROR],
  ["/sync/ops", ""],
  ["/photos", UPGRADE_ERROR],
])(
  "status 426 from %s with body %j keeps the photo pending",
  async (url, body) => {
    const { phone, assignment } = await createSyncedPhone();
    phone.network.stubResponses(url, 426, body);

    await phone.addPhoto(assignment.id);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(phone.network.getRequests(url).length).toBeGreaterThan(1);
    expect(countPendingItems(phone.state)).toBe(1);
    expect(countRejectedItems(phone.state)).toBe(0);
  },
);

test("the queue is sent once the server serves the version again", async () => {
  const { phone, assignment, server } = await createSyncedPhone();
  const { upgradeStore } = phone.sessionManager;
  const stubs = ["/sync", "/sync/ops"].map((url) =>
    phone.network.stubResponses(url, 426, UPGRADE_ERROR),
  );
  await phone.session.enqueueOperations([buildAttemptCreation(assignment.id)]);
  await phone.session.syncNow();
  expect(upgradeStore.getState().isUpgradeRequired).toBe(true);

  stubs.forEach((removeStub) => removeStub());
  await phone.session.syncNow();

  expect(upgradeStore.getState().isUpgradeRequired).toBe(false);
  expect(server.getAssignment(assignment.id).attempts).toHaveLength(1);
});
