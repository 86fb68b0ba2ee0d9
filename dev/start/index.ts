/** `npm run dev`: the API server, Metro for phones and the browser preview. */
import { existsSync } from "node:fs";
import { networkInterfaces } from "node:os";

import concurrently from "concurrently";
import { version as expoVersion } from "expo/package.json";
import { renderUnicodeCompact } from "uqr";
import which from "which";

import { findLanAddress } from "@/dev/start/findLanAddress";
import { waitUntilResponding } from "@/dev/waitUntilResponding";

const LOOPBACK_ADDRESS = "127.0.0.1";

if (existsSync(".env")) process.loadEnvFile();

const API_HOST = process.env.API_HOST || "0.0.0.0";
const API_PORT = process.env.API_PORT || "8000";
const METRO_PORT = process.env.METRO_PORT || "8081";
const PREVIEW_PORT = process.env.PREVIEW_PORT || "8082";
const LAN_ADDRESS =
  process.env.LAN_ADDRESS ||
  findLanAddress(networkInterfaces()) ||
  LOOPBACK_ADDRESS;

const localApiUrl = `http://${LOOPBACK_ADDRESS}:${API_PORT}`;
const lanApiUrl = `http://${LAN_ADDRESS}:${API_PORT}`;
const previewUrl = `http://${LOOPBACK_ADDRESS}:${PREVIEW_PORT}`;

/** With these defaults, Expo needs no internet connection. */
const EXPO_ENVIRONMENT = {
  // Offline mode omits the Expo account, which Expo Go requires on a physical iOS device.
  EXPO_OFFLINE: process.env.EXPO_OFFLINE || "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

const COMMANDS = [
  {
    name: "server",
    command: "npm run --silent dev:server",
    env: { API_HOST, API_PORT },
  },
  {
    name: "phone",
    command: `expo start --go --port ${METRO_PORT}`,
    env: {
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: lanApiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: LAN_ADDRESS,
    },
  },
  {
    name: "preview",
    command: `expo start dev/preview --localhost --port ${PREVIEW_PORT}`,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: localApiUrl },
  },
];

/** Waits for the start-up output to end, so that the QR code stays on screen. */
async function printAddressesWhenReady(signal: AbortSignal): Promise<void> {
  const statusUrls = [
    `${localApiUrl}/health`,
    `http://${LOOPBACK_ADDRESS}:${METRO_PORT}/status`,
    `${previewUrl}/status`,
  ];
  for (const url of statusUrls) {
    if (!(await waitUntilResponding(url, signal))) return;
  }
  const phoneUrl = `exp://${LAN_ADDRESS}:${METRO_PORT}`;
  console.log(`
${renderUnicodeCompact(phoneUrl, { border: 2 })}

  Phone    ${phoneUrl} (scan on the same network)
           Needs Expo Go for SDK ${parseInt(expoVersion, 10)}, and on iOS an Expo account: see docs/devices.md
  Preview  ${previewUrl}
  API      ${lanApiUrl}
  Logins   dev/accounts.json

Ctrl-C stops everything.
`);
}

if (!which.sync("poetry", { nothrow: true })) {
  console.error(
    "poetry is not on PATH. Run: pipx install poetry && poetry -C server install",
  );
  process.exit(1);
}

const exitController = new AbortController();
concurrently(COMMANDS, {
  killOthersOn: ["success", "failure"],
  prefixColors: ["auto"],
})
  // concurrently has already printed the failed command's output and exit code.
  .result.catch(() => (process.exitCode = 1))
  .finally(() => exitController.abort());
void printAddressesWhenReady(exitController.signal);
