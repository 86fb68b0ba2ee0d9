import { EventEmitter, once } from "node:events";

import { subscribeToLiveUpdates } from "@/lib/device/liveUpdates";
import { createContractCompany } from "@/test/contract/contractClient";
import { getRealServerUrl } from "@/test/support/realServer/devClient";

const EVENT_TIMEOUT_MS = 20_000;

test("the real server's socket requests a pull on connection and after a hold's alert", async () => {
  const { manager, agent, id } = await createContractCompany();
  const emitter = new EventEmitter();
  const waitForNotification = () =>
    once(emitter, "notification", {
      signal: AbortSignal.timeout(EVENT_TIMEOUT_MS),
    });
  const unsubscribe = subscribeToLiveUpdates(
    await getRealServerUrl(),
    agent.login.token,
    (alerts) => emitter.emit(alerts ? "alerts" : "notification", alerts),
  );

  try {
    await waitForNotification();
    const notifiedPull = waitForNotification().then(() => agent.pullChanges());
    const alertEvent = once(emitter, "alerts");
    await manager.updateAssignment(id, { status: "OnHold" });

    expect((await notifiedPull).assignments).toMatchObject([
      { status: "OnHold" },
    ]);
    expect(await alertEvent).toMatchObject([[{ assignment_id: id }]]);
  } finally {
    unsubscribe();
  }
});
