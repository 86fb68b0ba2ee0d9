const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? "";
config.watchFolders = [
  "app",
  "assets",
  "components",
  "constants",
  "context",
  "hooks",
  "lib",
  "node_modules",
].map((name) => path.resolve(__dirname, "../..", name));

module.exports = config;
