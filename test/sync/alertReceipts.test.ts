import { MAX_ALERTS_PER_RECEIPT } from "@/constants/limits";
import { PULL_INTERVAL_MS } from "@/constants/sync";
import { countUnsentItems } from "@/lib/sync/queueCounts";
import { createBackgroundShift } from "@/test/shifts/shiftPhone";
import { captureWarnings, createSyncedPhone } from "@/test/support/TestPhone";

const RECEIPT_URL = "/hold-alerts/receipts";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test("the background task sends the receipt without a timer", async () => {
  const { server, network, agent, runTaskAfter } =
    await createBackgroundShift();
  const { id } = server.addHoldAlert(agent);

  await runTaskAfter();

  const alert = server.getDatabase(agent).tables.hold_alerts.get(id);
  expect(alert?.stored_at).toBe(new Date().toISOString());
  expect(network.getRequests(RECEIPT_URL)).toHaveLength(1);
});

test("a failed receipt is no pending work", async () => {
  const { server, phone, agent } = await createSyncedPhone();
  phone.network.stubResponses(RECEIPT_URL, 503);
  server.addHoldAlert(agent);

  await jest.advanceTimersByTimeAsync(PULL_INTERVAL_MS);

  expect(countUnsentItems(phone.state)).toBe(0);
  expect(phone.state.connectionState).toBe("online");
});

test("a failed receipt is sent again after a restart", async () => {
  const { server, phone, agent } = await createSyncedPhone();
  const endOutage = phone.network.stubResponses(RECEIPT_URL, 503);
  const { id } = server.addHoldAlert(agent);
  await jest.advanceTimersByTimeAsync(PULL_INTERVAL_MS);
  endOutage();

  await phone.restartApp();
  await jest.advanceTimersByTimeAsync(PULL_INTERVAL_MS);

  expect(phone.state.holdAlerts.get(id)?.stored_at).toEqual(expect.any(String));
});

test("a hanging receipt does not delay the next alert", async () => {
  const { server, phone, agent } = await createSyncedPhone();
  phone.network.delayResponses(RECEIPT_URL);
  server.addHoldAlert(agent);
  await jest.advanceTimersByTimeAsync(PULL_INTERVAL_MS);

  server.addHoldAlert(agent);
  await jest.advanceTimersByTimeAsync(PULL_INTERVAL_MS);

  expect(phone.state.holdAlerts.size).toBe(2);
});

test("an alert that could not be stored gets no receipt", async () => {
  const { server, phone, agent } = await createSyncedPhone();
  captureWarnings();
  phone.adapters.storage.isFull = true;
  server.addHoldAlert(agent);

  await jest.advanceTimersByTimeAsync(PULL_INTERVAL_MS);

  expect(phone.network.getRequests(RECEIPT_URL)).toEqual([]);
});

test("a manager's phone sends no receipt for an agent's alert", async () => {
  const { server, phone, agent } = await createSyncedPhone("manager");
  server.addHoldAlert(agent);

  await jest.advanceTimersByTimeAsync(PULL_INTERVAL_MS);

  expect(phone.network.getRequests(RECEIPT_URL)).toEqual([]);
});

test("a bulk hold's receipts stay within the server's limit", async () => {
  const { server, phone, agent } = await createSyncedPhone();
  for (let index = 0; index <= MAX_ALERTS_PER_RECEIPT; index++)
    server.addHoldAlert(agent);

  await jest.advanceTimersByTimeAsync(PULL_INTERVAL_MS);

  expect(
    phone.network
      .getRequests(RECEIPT_URL)
      .map(({ data }) => JSON.parse(data).alert_ids.length),
  ).toEqual([MAX_ALERTS_PER_RECEIPT, 1]);
});
