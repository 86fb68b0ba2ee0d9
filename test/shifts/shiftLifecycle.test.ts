import { SESSION_IDLE_TIMEOUT_MS } from "@/constants/sync";
import {
  createAgentPhone,
  createBackgroundShift,
} from "@/test/shifts/shiftPhone";
import { SHIFT_COORDINATES } from "@/test/support/createFakeBackgroundAdapters";
import { captureWarnings } from "@/test/support/TestPhone";

const MINUTE_MS = 60_000;

test("a shift reports its position and the time until the idle timeout", async () => {
  const { reports, runTaskAfter } = await createBackgroundShift();

  await runTaskAfter(MINUTE_MS);

  expect(reports.at(-1)).toMatchObject({
    age_ms: MINUTE_MS,
    remaining_ms: SESSION_IDLE_TIMEOUT_MS - MINUTE_MS,
    can_alert: true,
    position: { ...SHIFT_COORDINATES, age_ms: 0 },
  });
});

test("off shift, a leftover location task is stopped and reports nothing", async () => {
  const { locationTask, reports, runTaskAfter } = await createAgentPhone();
  locationTask.isRunning = true;

  await runTaskAfter();

  expect([locationTask.isRunning, reports]).toEqual([false, []]);
});

test("a shift that starts offline is reported with its real start", async () => {
  const { phone, network, reports } = await createAgentPhone();
  network.isOffline = true;
  await phone.runtime.shiftManager.startShift();
  await jest.advanceTimersByTimeAsync(50_000);

  network.isOffline = false;
  await jest.advanceTimersByTimeAsync(10_000);

  expect(reports).toMatchObject([{ age_ms: MINUTE_MS, has_ended: false }]);
});

test("a shift that ends offline is reported once, after a restart too", async () => {
  const { phone, network, reports, emitAppState } =
    await createBackgroundShift();
  network.isOffline = true;
  await phone.runtime.shiftManager.endShift();
  await jest.advanceTimersByTimeAsync(0);
  phone.restartHeadless();
  reports.length = 0;

  network.isOffline = false;
  emitAppState(true);
  await phone.runtime.sessionManager.restoreSession();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(reports).toMatchObject([{ has_ended: true, position: null }]);
});

test.each(["endShift", "signOut"] as const)(
  "%s stops the location updates and leaves no notification",
  async (methodName) => {
    const { phone, locationTask, notifications } =
      await createBackgroundShift();
    const { shiftManager, sessionManager } = phone.runtime;

    await { ...shiftManager, ...sessionManager }[methodName]();
    await jest.advanceTimersByTimeAsync(0);

    expect(locationTask.isRunning).toBe(false);
    expect(notifications.soundedIds).toEqual([]);
    expect(notifications.dueTimesMs.size).toBe(0);
  },
);

test("the agent is notified 15 minutes before the idle timeout, once", async () => {
  const { notifications, runTaskAfter } = await createBackgroundShift();
  await runTaskAfter(SESSION_IDLE_TIMEOUT_MS - 16 * MINUTE_MS);
  expect(notifications.soundedIds).toEqual([]);

  await runTaskAfter(MINUTE_MS);
  await runTaskAfter(MINUTE_MS);

  expect(notifications.soundedIds).toEqual(["shift-expiry"]);
});

test("a touch removes the expiry notification", async () => {
  const { phone, runTaskAfter } = await createBackgroundShift();
  await runTaskAfter(SESSION_IDLE_TIMEOUT_MS - MINUTE_MS);

  phone.runtime.sessionManager.recordActivity();
  await runTaskAfter(2 * MINUTE_MS);

  expect(phone.listNotificationTitles()).toEqual([]);
});

test("background traffic does not extend the session or its shift", async () => {
  const { phone, locationTask, runTaskAfter } = await createBackgroundShift();

  for (let hour = 0; hour < 12; hour++) await runTaskAfter(60 * MINUTE_MS);

  expect(phone.runtime.sessionManager.store.getState().status).toBe(
    "signed_out",
  );
  expect(locationTask.isRunning).toBe(false);
  expect(phone.listNotificationTitles()).toEqual(["Your shift has ended"]);
});

test("a session that expired while the app was killed ends its shift", async () => {
  const { phone, locationTask, runTaskAfter } = await createBackgroundShift();
  phone.restartHeadless();

  await runTaskAfter(SESSION_IDLE_TIMEOUT_MS);

  expect(locationTask.isRunning).toBe(false);
  expect(phone.listNotificationTitles()).toEqual(["Your shift has ended"]);
});

test("an unreadable token ends the shift, and keeps the session for the next launch", async () => {
  const { phone, tokenStore, runTaskAfter } = await createBackgroundShift();
  captureWarnings();
  jest.spyOn(tokenStore, "getToken").mockRejectedValueOnce(new Error("locked"));
  phone.restartHeadless();

  await runTaskAfter();
  await phone.runtime.sessionManager.restoreSession();

  expect(phone.listNotificationTitles()).toEqual(["Your shift has ended"]);
  expect(phone.session.token).toBe(tokenStore.token);
});

test("a revoked session ends the shift with a notification", async () => {
  const { server, phone, runTaskAfter } = await createBackgroundShift();
  server.accounts.revokeToken(phone.session.token);

  await runTaskAfter();

  expect(phone.listNotificationTitles()).toEqual(["Your shift has ended"]);
});

test("a shift that the server has replaced ends with a notification", async () => {
  const { server, phone, runTaskAfter } = await createBackgroundShift();
  server.addRoute("PUT /shift", () => ({ is_active: false }));

  await runTaskAfter(MINUTE_MS);

  expect(phone.shiftState).toMatchObject({
    activeShift: null,
    wasInterrupted: true,
  });
  expect(phone.listNotificationTitles()).toEqual(["Your shift has ended"]);
});

test("a 200 that is not the API's does not end the shift", async () => {
  const { network, phone, runTaskAfter } = await createBackgroundShift();
  network.stubResponses("/shift", 200, "Sign in to Wi-Fi");

  await runTaskAfter(MINUTE_MS);

  expect(phone.shiftState.activeShift).not.toBeNull();
});

test("only a complete pull postpones the watchdog notification", async () => {
  const { network, notifications, runTaskAfter } =
    await createBackgroundShift();
  await runTaskAfter();
  const expectedDueAtMs = Date.now() + 3 * MINUTE_MS;

  network.isOffline = true;
  await runTaskAfter();

  expect(notifications.dueTimesMs.get("shift-watchdog")).toBe(expectedDueAtMs);
});

test("two simultaneous starts make one shift", async () => {
  const { phone, reports } = await createAgentPhone();
  const { startShift } = phone.runtime.shiftManager;

  await Promise.all([startShift(), startShift()]);
  await jest.advanceTimersByTimeAsync(0);

  expect(reports).toHaveLength(1);
});

test("the next user of the phone has no previous shift", async () => {
  const { server, phone, otherAgent } = await createBackgroundShift();
  await phone.runtime.sessionManager.signOut();

  await phone.signIn(server.createLogin(otherAgent));

  expect(phone.shiftState).toMatchObject({
    activeShift: null,
    hasPreviousShift: false,
  });
});

test("a shift is offered once in 12 hours", async () => {
  const { phone } = await createAgentPhone();
  const { consumeShiftOffer } = phone.runtime.shiftManager;

  const results = [0, 11, 1].map((hourCount) => {
    jest.setSystemTime(Date.now() + hourCount * 60 * MINUTE_MS);
    return consumeShiftOffer();
  });

  expect(results).toEqual([true, false, true]);
});
