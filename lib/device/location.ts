import * as Location from "expo-location";

import type { LocationResult, LocationService } from "@/lib/device/adapters";

/** An approximate-location permission or a cell tower fix is too inaccurate to record. */
const MAX_UNCERTAINTY_METERS = 200;

async function obtainPermission(canPrompt: boolean): Promise<boolean> {
  const permission = await Location.getForegroundPermissionsAsync();
  if (permission.granted || !canPrompt || !permission.canAskAgain) {
    return permission.granted;
  }
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

export const locationService: LocationService = {
  async getPosition({ canPrompt }): Promise<LocationResult> {
    if (!(await obtainPermission(canPrompt))) return { status: "denied" };
    try {
      const { coords } = await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        mayShowUserSettingsDialog: canPrompt,
      });
      if ((coords.accuracy ?? 0) > MAX_UNCERTAINTY_METERS) {
        return { status: "unavailable" };
      }
      const coordinates = { lat: coords.latitude, lng: coords.longitude };
      return { status: "found", coordinates };
    } catch (error) {
      // Both platforms reject when location services are off or there is no fix.
      console.info("getCurrentPositionAsync returned no position", error);
      return { status: "unavailable" };
    }
  },
};
