import * as SecureStore from "expo-secure-store";

import { secureTokenStore } from "@/lib/device/tokenStore";

jest.mock("expo-secure-store", () => {
  const items = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

beforeEach(() => secureTokenStore.setToken("token-1"));

test("a stored token is read back", async () => {
  expect(await secureTokenStore.getToken()).toBe("token-1");
});

test("a deleted token reads as null", async () => {
  await secureTokenStore.deleteToken();

  expect(await secureTokenStore.getToken()).toBeNull();
});

test("the token is bound to this device", () => {
  expect(jest.mocked(SecureStore.setItemAsync).mock.lastCall?.[2]).toEqual({
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
