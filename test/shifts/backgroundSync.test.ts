import { createBackgroundShift } from "@/test/shifts/shiftPhone";

test("the timer pulls within 20 seconds when no location update arrives", async () => {
  const { phone, placeHold } = await createBackgroundShift();
  placeHold();

  await jest.advanceTimersByTimeAsync(19_000);

  expect(phone.listNotificationTitles()).toEqual(["Do not recover"]);
});

test("the timer and the location updates share one pull per cycle", async () => {
  const { network, locationTask } = await createBackgroundShift();
  network.requests = [];

  for (let cycle = 0; cycle < 4; cycle++) {
    await jest.advanceTimersByTimeAsync(15_200);
    await locationTask.emitUpdate();
  }

  expect(network.getRequests("/sync")).toHaveLength(4);
  expect(network.getRequests("/shift")).toHaveLength(2);
});

test("a background pull has a timeout that needs no timer", async () => {
  const { network, runTaskAfter } = await createBackgroundShift();

  await runTaskAfter();

  expect(network.getRequests("/sync").at(-1)?.timeout).toBe(60_000);
});

test("a hanging report does not delay a hold", async () => {
  const { phone, network, placeHold } = await createBackgroundShift();
  network.delayResponses("/shift");
  await jest.advanceTimersByTimeAsync(29_000);
  placeHold();

  await jest.advanceTimersByTimeAsync(1000);

  expect(phone.listNotificationTitles()).toEqual(["Do not recover"]);
});

test("a clock that is set back does not suspend the pulls", async () => {
  const { phone, placeHold, runTaskAfter } = await createBackgroundShift();
  placeHold();

  await runTaskAfter(-3_600_000);

  expect(phone.listNotificationTitles()).toEqual(["Do not recover"]);
});

test("a headless restart resumes the shift and notifies of a hold", async () => {
  const { phone, reports, placeHold, runTaskAfter } =
    await createBackgroundShift();
  phone.restartHeadless();
  placeHold();

  await runTaskAfter();

  expect(phone.listNotificationTitles()).toEqual(["Do not recover"]);
  expect(reports.at(-1)).toMatchObject({ id: reports[0]!.id, age_ms: 15_000 });
});

test("a headless app does not pull at the foreground's rate", async () => {
  const { phone, network, runTaskAfter } = await createBackgroundShift();
  phone.restartHeadless();
  await runTaskAfter();
  network.requests = [];

  await jest.advanceTimersByTimeAsync(14_000);

  expect(network.requests).toEqual([]);
});

test("an ended shift makes no request in the background", async () => {
  const { phone, network } = await createBackgroundShift();
  await phone.runtime.shiftManager.endShift();
  await jest.advanceTimersByTimeAsync(0);
  network.requests = [];

  await jest.advanceTimersByTimeAsync(60_000);

  expect(network.requests).toEqual([]);
});
