const { getAndroidPreset, getIOSPreset } = require("jest-expo/config");

const ALIASES = {
  "^@/(.*)$": "<rootDir>/$1",
  // Only axios's Node build has the `http` adapter that reaches a real server.
  "^axios$": require.resolve("axios"),
  // The package exports only an ES module, which Jest cannot load.
  "^supercluster$": "<rootDir>/node_modules/supercluster/dist/supercluster.js",
};

function createSwcTransform({ isLazy }) {
  return [
    "@swc/jest",
    {
      jsc: { target: "es2022", transform: { react: { runtime: "automatic" } } },
      module: { lazy: isLazy },
    },
  ];
}

// SWC is many times faster than Babel, which remains for React Native's Flow sources.
const PROJECT_TRANSFORMS = {
  // Modules in test/ load eagerly, because they register Jest hooks.
  "^(?!.*/node_modules/).*/test/.*\\.tsx?$": createSwcTransform({
    isLazy: false,
  }),
  // A test file loads only the product modules that it uses.
  "^(?!.*/node_modules/).*\\.tsx?$": createSwcTransform({ isLazy: true }),
};

const SHARED_OPTIONS = {
  modulePathIgnorePatterns: ["<rootDir>/server/.venv", "<rootDir>/dist"],
  setupFilesAfterEnv: ["<rootDir>/test/support/raiseListenerLimit.ts"],
};

// Published as plain CommonJS. Babel need not transform them.
const PRECOMPILED_MODULE_PATTERNS = [
  "/node_modules/expo-router/build/.*\\.js$",
  "/node_modules/react-native-[^/]+/lib/commonjs/.*\\.js$",
  "/node_modules/react-native/Libraries/Renderer/implementations/",
];

function createPhoneProject(displayName, preset, testDirectories) {
  // Jest accepts `watchPlugins` only outside a project.
  const { watchPlugins, ...projectOptions } = preset;
  return {
    ...projectOptions,
    ...SHARED_OPTIONS,
    displayName,
    testMatch: testDirectories.map(
      (directory) => `<rootDir>/test/${directory}/**/*.test.tsx`,
    ),
    moduleNameMapper: { ...preset.moduleNameMapper, ...ALIASES },
    transform: { ...PROJECT_TRANSFORMS, ...preset.transform },
    transformIgnorePatterns: [
      ...preset.transformIgnorePatterns,
      ...PRECOMPILED_MODULE_PATTERNS,
    ],
    setupFilesAfterEnv: [
      ...SHARED_OPTIONS.setupFilesAfterEnv,
      "<rootDir>/test/support/setUpPhoneTests.ts",
    ],
    clearMocks: true,
    // Rendering reads these constantly, and a global lookup in the sandbox is slow.
    sandboxInjectedGlobals: ["Array", "Error", "Math", "Object"],
    fakeTimers: {
      enableGlobally: true,
      now: new Date("2027-01-08T21:30").getTime(),
      // React's scheduler stalls if a callback of these is dropped with the fake timers.
      doNotFake: [
        "nextTick",
        "queueMicrotask",
        "setImmediate",
        "clearImmediate",
      ],
    },
  };
}

module.exports = {
  globalSetup: "<rootDir>/test/support/realServer/globalSetup.ts",
  globalTeardown: "<rootDir>/test/support/realServer/globalTeardown.ts",
  testSequencer: "<rootDir>/test/support/Sequencer.js",
  // On a cold cache, the first test of a file also transforms the modules that it uses.
  testTimeout: 300_000,
  // The default leaves a core to the main process, which is idle.
  maxWorkers: "100%",
  // A worker keeps the modules of every file that it ran, so it is restarted in time.
  workerIdleMemoryLimit: "1GB",
  projects: [
    {
      ...SHARED_OPTIONS,
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/test/**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/test/e2e/"],
      moduleNameMapper: ALIASES,
      transform: PROJECT_TRANSFORMS,
      fakeTimers: { now: new Date("2027-01-08T12:00").getTime() },
    },
    createPhoneProject("ios", getIOSPreset(), ["acceptance", "device"]),
    // Screen tests run on Android, the platform with a back button.
    createPhoneProject("android", getAndroidPreset(), [
      "acceptance",
      "device",
      "screens",
    ]),
  ],
};
