import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

import { subscribeToAppState } from "@/lib/device/appState";
import { subscribeToNetworkChanges } from "@/lib/device/network";

function getRegisteredHandler(addEventListener: unknown) {
  return (addEventListener as jest.Mock).mock.lastCall.at(-1);
}

test.each([
  ["active", true],
  ["inactive", true],
  ["background", false],
])("the app state %s reports isForeground %s", (state, expected) => {
  const listener = jest.fn();
  subscribeToAppState(listener);

  getRegisteredHandler(AppState.addEventListener)(state);

  expect(listener).toHaveBeenCalledWith(expected);
});

test.each([
  [{ type: "cellular" }, 1],
  [{ isConnected: false }, 1],
  [{ details: { strength: 40 } }, 0],
])("the network change %j is reported %d times", (change, expectedCount) => {
  const wifiState = { type: "wifi", isConnected: true };
  const listener = jest.fn();
  subscribeToNetworkChanges(listener);
  const emitState = getRegisteredHandler(NetInfo.addEventListener);
  emitState(wifiState);
  listener.mockClear();

  emitState({ ...wifiState, ...change });

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
