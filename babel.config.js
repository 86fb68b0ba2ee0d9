const TEST_OPTIONS = {
  // The syntax level that Metro selects for Hermes. Jest would get ES5.
  unstable_transformProfile: "hermes-stable",
  // Reanimated is mocked, so no worklet runs.
  reanimated: false,
  // A test file loads only the modules that it uses.
  lazyImports: () => true,
};

module.exports = (api) => ({
  presets: [["babel-preset-expo", api.env("test") ? TEST_OPTIONS : {}]],
});
