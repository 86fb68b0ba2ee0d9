import * as Location from "expo-location";

import type {
  Coordinates,
  LocationAccess,
  LocationResult,
  LocationService,
} from "@/lib/device/adapters";

/** A cell tower fix is too inaccurate to record. */
const MAX_UNCERTAINTY_METERS = 200;
const MAX_WATCHED_FIX_AGE_MS = 5_000;
const MAX_RECENT_FIX_AGE_MS = 30_000;

let watchedFix: Location.LocationObject | null = null;

function getAccess({
  granted,
  ios,
  android,
}: Location.LocationPermissionResponse): LocationAccess {
  if (!granted) return "denied";
  return ios?.accuracy === "reduced" || android?.accuracy === "coarse"
    ? "approximate"
    : "precise";
}

async function obtainAccess(
  shouldPrompt: (permission: Location.LocationPermissionResponse) => boolean,
): Promise<LocationAccess> {
  const permission = await Location.getForegroundPermissionsAsync();
  return getAccess(
    !permission.granted && shouldPrompt(permission)
      ? await Location.requestForegroundPermissionsAsync()
      : permission,
  );
}

function getAccurateCoordinates(
  fix: Location.LocationObject | null,
): Coordinates | null {
  if (!fix || (fix.coords.accuracy ?? 0) > MAX_UNCERTAINTY_METERS) return null;
  return { lat: fix.coords.latitude, lng: fix.coords.longitude };
}

function getWatchedCoordinates(): Coordinates | null {
  const ageMs = Math.abs(Date.now() - (watchedFix?.timestamp ?? 0));
  return ageMs <= MAX_WATCHED_FIX_AGE_MS
    ? getAccurateCoordinates(watchedFix)
    : null;
}

export const locationService: LocationService = {
  async getPosition({ canPrompt }): Promise<LocationResult> {
    const access = await obtainAccess(
      ({ canAskAgain }) => canPrompt && canAskAgain,
    );
    if (access !== "precise") return { status: access };
    try {
      const coordinates =
        getWatchedCoordinates() ??
        getAccurateCoordinates(
          await Location.getCurrentPositionAsync({
            accuracy: Location.Accuracy.High,
            mayShowUserSettingsDialog: canPrompt,
          }),
        );
      if (coordinates) return { status: "found", coordinates };
    } catch (error) {
      // Both platforms reject when location services are off or there is no fix.
      console.info("getCurrentPositionAsync returned no position", error);
    }
    return { status: "unavailable" };
  },

  async getRecentPosition() {
    const permission = await Location.getForegroundPermissionsAsync();
    if (getAccess(permission) !== "precise") return null;
    return getAccurateCoordinates(
      await Location.getLastKnownPositionAsync({
        maxAge: MAX_RECENT_FIX_AGE_MS,
      }),
    );
  },

  watchPosition({ canPrompt, onAccess, onPosition }) {
    async function startWatch(): Promise<Location.LocationSubscription | null> {
      // A user who has declined is not asked again at each assignment.
      const access = await obtainAccess(
        ({ status }) =>
          canPrompt && status === Location.PermissionStatus.UNDETERMINED,
      );
      onAccess(access);
      if (access !== "precise") return null;
      return Location.watchPositionAsync(
        {
          accuracy: Location.Accuracy.High,
          // Android's default of 50 m would report nothing from a parked truck.
          distanceInterval: 0,
          mayShowUserSettingsDialog: false,
        },
        (fix) => {
          watchedFix = fix;
          const coordinates = getAccurateCoordinates(fix);
          if (coordinates) onPosition?.(coordinates);
        },
      );
    }

    const pendingSubscription = startWatch().catch((error: unknown) =>
      console.info("watchPositionAsync did not start", error),
    );
    return () =>
      void pendingSubscription.then((subscription) => subscription?.remove());
  },
};
