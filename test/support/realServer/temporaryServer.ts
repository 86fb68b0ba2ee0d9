/** The development server on a free loopback port, with a database of its own. */
import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import { setTimeout as sleep } from "node:timers/promises";

import { listenOnLoopback } from "../listenOnLoopback";

const START_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 200;

export type TemporaryServer = Awaited<ReturnType<typeof startTemporaryServer>>;

async function findFreeUrl() {
  const server = createServer();
  const url = await listenOnLoopback(server);
  await once(server.close(), "close");
  return url;
}

function isHealthy(url: string) {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

export async function startTemporaryServer({ isSeeded = false } = {}) {
  const url = await findFreeUrl();
  const { hostname, port } = new URL(url);
  const serverProcess = spawn(
    "server/.venv/bin/python",
    ["-m", "dev.server", "--temporary", ...(isSeeded ? ["--seed"] : [])],
    { env: { ...process.env, API_HOST: hostname, API_PORT: port } },
  );
  await once(serverProcess, "spawn");
  const closed = once(serverProcess, "close");
  let output = "";
  for (const stream of [serverProcess.stdout, serverProcess.stderr]) {
    stream.on("data", (chunk) => (output += chunk));
  }

  async function stopServer() {
    serverProcess.kill("SIGTERM");
    await closed;
  }

  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (serverProcess.exitCode !== null || Date.now() > deadlineMs) {
      await stopServer();
      throw new Error(`the server did not start at ${url}:\n${output}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { url, stopServer };
}
