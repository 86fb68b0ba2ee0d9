import * as Location from "expo-location";

import { locationService } from "@/lib/device/location";

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const getPermission = Location.getForegroundPermissionsAsync as jest.Mock;
const requestPermission =
  Location.requestForegroundPermissionsAsync as jest.Mock;
const getCurrentPosition = Location.getCurrentPositionAsync as jest.Mock;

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
