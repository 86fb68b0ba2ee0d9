/** Replaces the native modules that screens import. Adapters come from renderApp. */
import "react-native-gesture-handler/jestSetup";

import { configure } from "@testing-library/react-native";
import { Platform } from "react-native";

import { fakeCamera } from "@/test/support/mocks/camera";
import { fakeGallery } from "@/test/support/mocks/imagePicker";
import { fakeLinking } from "@/test/support/mocks/linking";

jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/lib/module/mock"),
);
jest.mock("react-native-reanimated", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
// FlashList's own jestSetup.js refers to an export that the package lacks.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual(
    "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
  ),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
jest.mock("expo-camera", () =>
  jest.requireActual("@/test/support/mocks/camera"),
);
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  ...jest.requireActual("@/test/support/mocks/imagePicker"),
}));
jest.mock("react-native-view-shot", () =>
  jest.requireActual("@/test/support/mocks/viewShot"),
);
jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  isLoaded: () => true,
}));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

// The drawer and the draggable list trigger this warning in every test file.
const printWarning = console.warn;
console.warn = (...args) => {
  if (!String(args[0]).startsWith("InteractionManager has been deprecated")) {
    printWarning(...args);
  }
};

// Babel inlines this variable, but jest.config.js exempts expo-router from Babel.
Object.assign(process.env, { EXPO_OS: Platform.OS });

configure({ asyncUtilTimeout: 10_000 });

// React captures a stack trace for each element, at a cost that grows with this limit.
// Jest raises it to 100.
Error.stackTraceLimit = 10;

beforeEach(() => {
  // Resets the clock and discards the timers of the previous test.
  jest.useFakeTimers();
  fakeCamera.resetState();
  fakeGallery.resetState();
  fakeLinking.resetState();
});
