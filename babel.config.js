const TEST_OPTIONS = {
  // The syntax level that Metro selects for Hermes. Jest would get ES5.
  unstable_transformProfile: "hermes-stable",
  // Reanimated is mocked, so no worklet runs.
  reanimated: false,
};

const TEST_CONFIG = {
  presets: [["babel-preset-expo", TEST_OPTIONS]],
  overrides: [
    {
      // A test file loads only the modules that it uses. Modules in test/ load
      // eagerly, because they register Jest hooks.
      exclude: "./test",
      presets: [
        ["babel-preset-expo", { ...TEST_OPTIONS, lazyImports: () => true }],
      ],
    },
  ],
};

module.exports = (api) =>
  api.env("test") ? TEST_CONFIG : { presets: ["babel-preset-expo"] };
