import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 200;

function isResponding(url: string, signal: AbortSignal): Promise<boolean> {
  return fetch(url, { signal }).then(
    (response) => response.ok,
    () => false,
  );
}

/** Resolves to true once `url` responds with a 2xx, or to false once `signal` aborts. */
export async function waitUntilResponding(
  url: string,
  signal: AbortSignal,
): Promise<boolean> {
  while (!signal.aborted) {
    if (await isResponding(url, signal)) return true;
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}
