import { isRunningInExpoGo } from "expo";
import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";

import { locationTask } from "@/lib/device/locationTask";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  isRunningInExpoGo: jest.fn(() => false),
}));
jest.mock("expo-location");
jest.mock("expo-task-manager", () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(async () => false),
}));

function defineTask() {
  const runTask = jest.fn(async () => {});
  locationTask.defineTask(runTask);
  const executeTask = jest.mocked(TaskManager.defineTask).mock.lastCall![1];
  return {
    runTask,
    emitEvent: (data: unknown = null) => executeTask({ data } as never),
  };
}

afterEach(() => locationTask.stopUpdates());

test("updates continue in a parked truck, under a foreground service", async () => {
  await locationTask.startUpdates();

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    "shift-location",
    expect.objectContaining({
      timeInterval: 15_000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.anything(),
    }),
  );
});

test("updates that never started are not stopped, which would reject", async () => {
  await locationTask.stopUpdates();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test.each([
  [true, { granted: true }, null],
  [false, { granted: true }, "location_off"],
  [true, { granted: false }, "location_denied"],
  [
    true,
    { granted: true, android: { accuracy: "coarse" } },
    "location_approximate",
  ],
  [
    true,
    { granted: true, ios: { accuracy: "reduced" } },
    "location_approximate",
  ],
])(
  "services on: %s and permission %j give the limitation %s",
  async (areServicesOn, permission, expected) => {
    jest
      .mocked(Location.hasServicesEnabledAsync)
      .mockResolvedValue(areServicesOn);
    jest
      .mocked(Location.getForegroundPermissionsAsync)
      .mockResolvedValue(permission as never);

    expect(await locationTask.findLimitation()).toBe(expected);
  },
);

test("Expo Go is unsupported", async () => {
  jest.mocked(isRunningInExpoGo).mockReturnValueOnce(true);

  expect(await locationTask.findLimitation()).toBe("unsupported");
});

test("the task gets the last position of an event, or null after an error", () => {
  const { runTask, emitEvent } = defineTask();
  const locations = [1, 2].map((value) => ({
    coords: { latitude: value, longitude: -value },
    timestamp: value,
  }));

  void emitEvent({ locations });
  void emitEvent(null);

  expect(runTask.mock.calls).toEqual([
    [{ lat: 2, lng: -2, locatedAtMs: 2 }],
    [null],
  ]);
});

test("one event stays open until another arrives 4 minutes later", async () => {
  const { emitEvent } = defineTask();
  const onFinish = jest.fn();
  const firstEvent = emitEvent().then(onFinish);
  await emitEvent();
  expect(onFinish).not.toHaveBeenCalled();

  jest.setSystemTime(Date.now() + 240_000);
  await Promise.all([emitEvent(), firstEvent]);

  expect(onFinish).toHaveBeenCalled();
});
