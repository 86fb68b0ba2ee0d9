import { EventEmitter, once } from "node:events";

import { subscribeToLiveUpdates } from "@/lib/device/liveUpdates";
import { createContractCompany } from "@/test/contract/contractClient";
import { getRealServerUrl } from "@/test/support/realServer/devClient";

const EVENT_TIMEOUT_MS = 20_000;

test("the real server's socket requests a pull on connection and after a hold", async () => {
  const { manager, agent, id } = await createContractCompany();
  const emitter = new EventEmitter();
  const waitForNotification = () =>
    once(emitter, "notification", {
      signal: AbortSignal.timeout(EVENT_TIMEOUT_MS),
    });
  const unsubscribe = subscribeToLiveUpdates(
    await getRealServerUrl(),
    agent.login.token,
    () => emitter.emit("notification"),
  );

  try {
    await waitForNotification();
    const notifiedPull = waitForNotification().then(() => agent.pullChanges());
    await manager.updateAssignment(id, { status: "OnHold" });

    expect((await notifiedPull).assignments).toMatchObject([
      { status: "OnHold" },
    ]);
  } finally {
    unsubscribe();
  }
});
