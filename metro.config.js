const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// A release inlines this variable, and Metro's cache key omits the environment.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? "";
// A module is evaluated on first use, so neither the start nor a screen waits for the rest.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
