import {
  buildAcknowledgement,
  listUnacknowledgedAlerts,
} from "@/lib/towing/holdAlerts";
import {
  createAgentPhone,
  createBackgroundShift,
} from "@/test/shifts/shiftPhone";

async function createNotifiedPhone() {
  const context = await createBackgroundShift();
  context.placeHold();
  await context.runTaskAfter();
  const state = context.phone.session.store.getState();
  return { ...context, alert: listUnacknowledgedAlerts(state)[0]! };
}

test("a hold raises an alarm that names no debtor or vehicle", async () => {
  const { notifications } = await createNotifiedPhone();

  expect([...notifications.visible.values()]).toEqual([
    {
      id: "hold-alerts",
      kind: "alarm",
      title: "Do not recover",
      body: "One of your orders was stopped. Open Hookline to see which.",
    },
  ]);
});

test("many holds share one notification and one sound", async () => {
  const { server, agent, notifications, runTaskAfter } =
    await createBackgroundShift();
  for (let index = 0; index < 40; index++) server.addHoldAlert(agent);

  await runTaskAfter();

  expect(notifications.soundedIds).toEqual(["hold-alerts"]);
  expect(notifications.visible.get("hold-alerts")?.body).toContain("40 alerts");
});

test("an unacknowledged hold sounds in every cycle, also offline", async () => {
  const { network, notifications, runTaskAfter } = await createNotifiedPhone();
  network.isOffline = true;

  await runTaskAfter();
  await runTaskAfter();

  expect(notifications.soundedIds).toHaveLength(3);
});

test("opening the app removes the notification", async () => {
  const { notifications, emitAppState } = await createNotifiedPhone();

  emitAppState(true);

  expect(notifications.visible.size).toBe(0);
});

test("leaving the app without an acknowledgement restores the notification", async () => {
  const { notifications, emitAppState } = await createNotifiedPhone();
  emitAppState(true);

  emitAppState(false);

  expect(notifications.visible.size).toBe(1);
});

test("an acknowledged hold raises no notification", async () => {
  const { phone, alert, emitAppState } = await createNotifiedPhone();
  emitAppState(true);

  await phone.session.enqueueOperations([buildAcknowledgement(alert)]);
  emitAppState(false);

  expect(phone.listNotificationTitles()).toEqual([]);
});

test("a muted hold raises no notification", async () => {
  const { phone, alert, emitAppState } = await createNotifiedPhone();
  emitAppState(true);

  phone.runtime.shiftManager.muteRecords([alert.id]);
  emitAppState(false);

  expect(phone.listNotificationTitles()).toEqual([]);
});

test("a superseded alert removes its notification", async () => {
  const { server, agent, phone, alert, runTaskAfter } =
    await createNotifiedPhone();
  server.addHoldAlert(agent, { ...alert, superseded_at: alert.created_at });

  await runTaskAfter();

  expect(phone.listNotificationTitles()).toEqual([]);
});

test("a hold that arrives in the background notifies off shift too", async () => {
  const { phone, placeHold, emitAppState } = await createAgentPhone();
  emitAppState(false);
  placeHold();

  await phone.session.syncNow();

  expect(phone.listNotificationTitles()).toEqual(["Do not recover"]);
});
