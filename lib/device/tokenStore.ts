import * as SecureStore from "expo-secure-store";

import type { TokenStore } from "@/lib/device/adapters";

const TOKEN_KEY = "session_token";

export const secureTokenStore: TokenStore = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  setToken: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, {
      // Readable when iOS launches the app on a locked phone; never restored to another.
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
