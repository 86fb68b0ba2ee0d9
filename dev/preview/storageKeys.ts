/** A localStorage key that overrides EXPO_PUBLIC_API_URL, so one bundle can use any server. */
export const API_URL_STORAGE_KEY = "preview:api_url";
export const TOKEN_STORAGE_KEY = "preview:token";
/** A localStorage key whose value is the `ShiftLimitation` to simulate. */
export const SHIFT_LIMITATION_STORAGE_KEY = "preview:shift_limitation";
