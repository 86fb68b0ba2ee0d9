const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// A release inlines this variable, and Metro's cache key omits the environment.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? "";

module.exports = config;
