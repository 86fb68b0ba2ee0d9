/** A localStorage key that overrides EXPO_PUBLIC_API_URL, so one bundle can use any server. */
export const API_URL_STORAGE_KEY = "preview:api_url";
export const TOKEN_STORAGE_KEY = "preview:token";
