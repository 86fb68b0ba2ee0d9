import { getEventListeners } from "node:events";

import { PULL_INTERVAL_MS } from "@/constants/sync";
import { createSyncedPhone } from "@/test/support/TestPhone";

beforeEach(() => jest.useFakeTimers());

test("finished requests leave no listener on the session's signal", async () => {
  const { server, phone, agent, assignment } = await createSyncedPhone();
  const signal = phone.session.api.defaults.signal as AbortSignal;
  const initialListeners = getEventListeners(signal, "abort");

  server.addHoldAlert(agent);
  await phone.addPhoto(assignment.id);
  await jest.advanceTimersByTimeAsync(20 * PULL_INTERVAL_MS);

  expect(getEventListeners(signal, "abort")).toEqual(initialListeners);
});
