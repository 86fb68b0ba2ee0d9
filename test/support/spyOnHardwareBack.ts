import { act } from "@testing-library/react-native";
import { BackHandler } from "react-native";

type Listener = Parameters<typeof BackHandler.addEventListener>[1];

/**
 * Call it before rendering. Returns `pressHardwareBack`, which calls the listeners as
 * Android does, latest first, and resolves to whether one consumed the press.
 */
export function spyOnHardwareBack() {
  const listeners = new Set<Listener>();
  jest
    .spyOn(BackHandler, "addEventListener")
    .mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    });

  return async function pressHardwareBack() {
    const event = { type: "hardwareBackPress", timeStamp: 0 };
    return act(async () =>
      [...listeners].reverse().some((listener) => listener(event)),
    );
  };
}
