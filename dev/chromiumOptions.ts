import type { LaunchOptions } from "@playwright/test";
import which from "which";

const BROWSER_NAMES = ["chromium", "chromium-browser", "google-chrome"];
const LAUNCH_ARGUMENTS = [
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-gpu",
  "--disable-quic",
  "--disable-sync",
  "--no-proxy-server",
  "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
  "--use-fake-device-for-media-stream",
];

function findChromium(executableNames: string[]): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    executableNames
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath) {
    throw new Error(
      "chromium is not on PATH: install it, or set CHROMIUM_PATH",
    );
  }
  return executablePath;
}

/** The system's Chromium, with a fake camera and no access to other hosts. */
export function getChromiumOptions(): LaunchOptions {
  return {
    executablePath: findChromium(BROWSER_NAMES),
    args: LAUNCH_ARGUMENTS,
  };
}

/**
 * Prefers the headless shell, which takes less CPU time because it has no browser UI.
 * It also has no permission for the camera, so a flag grants it to every page.
 */
export function getHeadlessShellOptions(): LaunchOptions {
  return {
    executablePath: findChromium(["chromium-headless-shell", ...BROWSER_NAMES]),
    args: [...LAUNCH_ARGUMENTS, "--use-fake-ui-for-media-stream"],
  };
}
