import {
  createAgentPhone,
  createBackgroundShift,
} from "@/test/shifts/shiftPhone";
import { SHIFT_COORDINATES } from "@/test/support/createFakeBackgroundAdapters";
import { captureWarnings } from "@/test/support/TestPhone";

async function createLimitedShift(
  limitation: "unsupported" | "location_denied",
) {
  const context = await createAgentPhone();
  context.locationTask.limitation = limitation;
  await context.phone.runtime.shiftManager.startShift();
  await jest.advanceTimersByTimeAsync(0);
  return context;
}

test("without background running, the open app reports its position", async () => {
  const { phone, reports } = await createLimitedShift("unsupported");

  expect(phone.shiftState.activeShift?.limitation).toBe("unsupported");
  expect(reports.at(-1)).toMatchObject({
    can_alert: true,
    position: SHIFT_COORDINATES,
  });
});

test("without background running, leaving the app reports that it cannot alert", async () => {
  const { reports, emitAppState } = await createLimitedShift("unsupported");

  emitAppState(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(reports.at(-1)?.can_alert).toBe(false);
});

test("a permission granted in Settings starts the updates on return", async () => {
  const { phone, locationTask, emitAppState } =
    await createLimitedShift("location_denied");
  emitAppState(false);

  locationTask.limitation = null;
  emitAppState(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(locationTask.isRunning).toBe(true);
  expect(phone.shiftState.activeShift?.limitation).toBeNull();
});

test("notifications that are turned off during a shift are reported", async () => {
  const { phone, notifications, reports, runTaskAfter } =
    await createBackgroundShift();
  notifications.isAllowed = false;

  await runTaskAfter();

  expect(phone.shiftState.activeShift?.limitation).toBe("notifications_off");
  expect(reports.at(-1)?.can_alert).toBe(false);
});

test("two minutes without a location update are a limitation until the next one", async () => {
  const { phone, locationTask } = await createBackgroundShift();

  await jest.advanceTimersByTimeAsync(120_000);
  expect(phone.shiftState.activeShift?.limitation).toBe("no_location_updates");

  await locationTask.emitUpdate();
  expect(phone.shiftState.activeShift?.limitation).toBeNull();
});

test("updates that fail to start are a limitation until the next cycle starts them", async () => {
  const { phone, locationTask } = await createAgentPhone();
  captureWarnings();
  jest
    .spyOn(locationTask, "startUpdates")
    .mockRejectedValueOnce(new Error("ForegroundServiceStartNotAllowed"));

  await phone.runtime.shiftManager.startShift();
  expect(phone.shiftState.activeShift?.limitation).toBe("no_location_updates");

  await jest.advanceTimersByTimeAsync(15_000);
  expect(phone.shiftState.activeShift?.limitation).toBeNull();
});
