import * as Location from "expo-location";

import { locationService } from "@/lib/device/location";

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const getPermission = Location.getForegroundPermissionsAsync as jest.Mock;
const requestPermission =
  Location.requestForegroundPermissionsAsync as jest.Mock;
const getCurrentPosition = Location.getCurrentPositionAsync as jest.Mock;
const getLastKnownPosition = Location.getLastKnownPositionAsync as jest.Mock;
const watchPosition = Location.watchPositionAsync as jest.Mock;

beforeEach(() => {
  getPermission.mockResolvedValue({ granted: false, canAskAgain: true });
  requestPermission.mockResolvedValue({ granted: true });
  getCurrentPosition.mockResolvedValue({
    coords: { latitude: 33.4, longitude: -111.8, accuracy: 12 },
  });
});

test("a granted prompt yields the coordinates", async () => {
  expect(await locationService.getPosition({ canPrompt: true })).toEqual({
    status: "found",
    coordinates: { lat: 33.4, lng: -111.8 },
  });
});

test("a rejected prompt yields denied", async () => {
  requestPermission.mockResolvedValue({ granted: false });

  expect(await locationService.getPosition({ canPrompt: true })).toEqual({
    status: "denied",
  });
});

test("no permission prompt is shown when canPrompt is false", async () => {
  const result = await locationService.getPosition({ canPrompt: false });

  expect(result).toEqual({ status: "denied" });
  expect(requestPermission).not.toHaveBeenCalled();
});

test("no settings dialog is shown when canPrompt is false", async () => {
  getPermission.mockResolvedValue({ granted: true });

  await locationService.getPosition({ canPrompt: false });

  expect(getCurrentPosition).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

test("an approximate fix yields unavailable", async () => {
  getCurrentPosition.mockResolvedValue({
    coords: { latitude: 33.4, longitude: -111.8, accuracy: 2000 },
  });

  expect(await locationService.getPosition({ canPrompt: true })).toEqual({
    status: "unavailable",
  });
});

test("disabled location services yield unavailable", async () => {
  jest.spyOn(console, "info").mockImplementation();
  getCurrentPosition.mockRejectedValue(new Error("services are disabled"));

  expect(await locationService.getPosition({ canPrompt: true })).toEqual({
    status: "unavailable",
  });
});

test.each([
  { ios: { accuracy: "reduced" } },
  { android: { accuracy: "coarse" } },
])("the permission %j yields approximate", async (details) => {
  getPermission.mockResolvedValue({ granted: true, ...details });

  expect(await locationService.getPosition({ canPrompt: true })).toEqual({
    status: "approximate",
  });
});

test.each([
  [12, { lat: 33.5, lng: -111.9 }],
  [2000, null],
])(
  "a last known fix within %i m yields %j",
  async (accuracy, expectedPosition) => {
    getPermission.mockResolvedValue({ granted: true });
    getLastKnownPosition.mockResolvedValue({
      coords: { latitude: 33.5, longitude: -111.9, accuracy },
    });

    expect(await locationService.getRecentPosition()).toEqual(expectedPosition);
    expect(getLastKnownPosition).toHaveBeenCalledWith({ maxAge: 30_000 });
  },
);

describe("a watch", () => {
  const remove = jest.fn();

  function startWatch(onPosition = () => {}) {
    watchPosition.mockResolvedValue({ remove });
    return locationService.watchPosition({
      canPrompt: true,
      onAccess: () => {},
      onPosition,
    });
  }

  test.each([
    [5_000, { lat: 33.5, lng: -111.9 }],
    [5_001, { lat: 33.4, lng: -111.8 }],
  ])("whose fix is %i ms old yields %j", async (ageMs, coordinates) => {
    getPermission.mockResolvedValue({ granted: true });
    startWatch();
    await jest.advanceTimersByTimeAsync(0);

    watchPosition.mock.lastCall[1]({
      timestamp: Date.now() - ageMs,
      coords: { latitude: 33.5, longitude: -111.9, accuracy: 12 },
    });

    expect(await locationService.getPosition({ canPrompt: true })).toEqual({
      status: "found",
      coordinates,
    });
  });

  test("reports only accurate fixes", async () => {
    getPermission.mockResolvedValue({ granted: true });
    const onPosition = jest.fn();
    startWatch(onPosition);
    await jest.advanceTimersByTimeAsync(0);

    for (const accuracy of [12, 900]) {
      watchPosition.mock.lastCall[1]({
        coords: { latitude: 33.5, longitude: -111.9, accuracy },
      });
    }

    expect(onPosition.mock.calls).toEqual([[{ lat: 33.5, lng: -111.9 }]]);
  });

  test("that is stopped before it has started is removed", async () => {
    getPermission.mockResolvedValue({ granted: true });
    const stopWatch = startWatch();

    stopWatch();
    await jest.advanceTimersByTimeAsync(0);

    expect(remove).toHaveBeenCalledTimes(1);
  });

  test.each([
    ["undetermined", 1],
    ["denied", 0],
  ])("with the permission %s prompts %i times", async (status, promptCount) => {
    getPermission.mockResolvedValue({ status, canAskAgain: true });

    startWatch();
    await jest.advanceTimersByTimeAsync(0);

    expect(requestPermission).toHaveBeenCalledTimes(promptCount);
  });
});
