/** The location task against the real server, with no React tree. No timer ever fires. */
import { once } from "node:events";

import { SHIFT_CYCLE_INTERVAL_MS } from "@/constants/shifts";
import { subscribeToLiveUpdates } from "@/lib/device/liveUpdates";
import { fetchAgentShifts } from "@/lib/shifts/agentShifts";
import {
  type ContractCompany,
  createContractCompany,
} from "@/test/contract/contractClient";
import { SHIFT_COORDINATES } from "@/test/support/createFakeBackgroundAdapters";
import type { ServerConnection } from "@/test/support/createInMemorySyncAdapters";
import { FakeNetwork } from "@/test/support/FakeNetwork";
import { HeadlessPhone } from "@/test/support/HeadlessPhone";
import { getRealServerUrl } from "@/test/support/realServer/devClient";

const phones: HeadlessPhone[] = [];

beforeEach(() =>
  jest.useFakeTimers({
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  }),
);
afterEach(() => phones.splice(0).forEach((phone) => phone.killApp()));

async function startShiftPhone(
  company: ContractCompany,
  connection: ServerConnection = company.connection,
) {
  const phone = new HeadlessPhone(connection);
  phones.push(phone);
  await phone.signIn((await company.addDevice(company.agent.user)).login);
  await phone.runtime.shiftManager.startShift();
  await phone.adapters.locationTask.emitUpdate();
  return phone;
}

async function leaveApp({ adapters }: HeadlessPhone) {
  adapters.emitAppState(false);
  await adapters.locationTask.emitUpdate();
}

function runNextTask({ adapters }: HeadlessPhone) {
  jest.setSystemTime(Date.now() + SHIFT_CYCLE_INTERVAL_MS);
  return adapters.locationTask.emitUpdate();
}

test("a hold raises the notification through the socket", async () => {
  const company = await createContractCompany();
  const apiBaseUrl = await getRealServerUrl();
  const phone = await startShiftPhone(company, {
    ...company.connection,
    subscribeToLiveUpdates: (token, listener) =>
      subscribeToLiveUpdates(apiBaseUrl, token, listener),
  });
  await leaveApp(phone);
  const notification = once(phone.adapters.notifications, "hold-alerts");

  await company.manager.updateAssignment(company.id, { status: "OnHold" });
  await notification;

  expect(phone.listNotificationTitles()).toEqual(["Do not recover"]);
});

test("without a socket, the next task raises the notification", async () => {
  const company = await createContractCompany();
  const phone = await startShiftPhone(company);
  await leaveApp(phone);

  await company.manager.updateAssignment(company.id, { status: "OnHold" });
  await runNextTask(phone);

  expect(phone.listNotificationTitles()).toEqual(["Do not recover"]);
});

test("a release removes the notification", async () => {
  const company = await createContractCompany();
  const phone = await startShiftPhone(company);
  await leaveApp(phone);
  await company.manager.updateAssignment(company.id, { status: "OnHold" });
  await runNextTask(phone);

  await company.manager.updateAssignment(company.id, { status: "Open" });
  await runNextTask(phone);

  expect(phone.listNotificationTitles()).toEqual([]);
});

test.each([false, true])(
  "photos taken before leaving the app upload in one task (killed: %s)",
  async (isKilled) => {
    const company = await createContractCompany();
    const network = new FakeNetwork(company.connection);
    const phone = await startShiftPhone(company, network);
    network.isOffline = true;
    for (let index = 0; index < 4; index++) {
      await phone.session.addPhoto("file:///cache/shot.jpg", {
        assignment_id: company.id,
        taken_at: new Date().toISOString(),
      });
    }
    await leaveApp(phone);
    if (isKilled) phone.restartHeadless();

    network.isOffline = false;
    await runNextTask(phone);

    const { photos } = await company.manager.getAssignment(company.id);
    expect(photos.map(({ upload_state }) => upload_state)).toEqual(
      Array(4).fill("done"),
    );
  },
);

test("a manager gets the position of an agent on shift", async () => {
  const company = await createContractCompany();

  await startShiftPhone(company);

  const shifts = await fetchAgentShifts(company.manager.api);
  expect([...shifts.values()]).toMatchObject([
    {
      agent_id: company.agent.user.id,
      is_reachable: true,
      position: SHIFT_COORDINATES,
    },
  ]);
});

test("a shift on a second phone ends that of the first", async () => {
  const company = await createContractCompany();
  const firstPhone = await startShiftPhone(company);
  await leaveApp(firstPhone);

  await startShiftPhone(company);
  await runNextTask(firstPhone);
  await runNextTask(firstPhone);

  expect(firstPhone.listNotificationTitles()).toEqual(["Your shift has ended"]);
  expect((await fetchAgentShifts(company.manager.api)).size).toBe(1);
});
