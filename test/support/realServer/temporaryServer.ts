/** The development server on a free loopback port, with a database of its own. */
import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";

import { waitUntilResponding } from "../../../dev/waitUntilResponding";
import { listenOnLoopback } from "../listenOnLoopback";

const START_TIMEOUT_MS = 180_000;

export type TemporaryServer = Awaited<ReturnType<typeof startTemporaryServer>>;

async function findFreeUrl() {
  const server = createServer();
  const url = await listenOnLoopback(server);
  await once(server.close(), "close");
  return url;
}

export function startTemporaryServer({ isSeeded = false } = {}) {
  const seedOptions = isSeeded ? ["--seed"] : [];
  return startServerModule("dev.server", ["--temporary", ...seedOptions]);
}

/** Without background jobs, which would write real times among the virtual ones. */
export function startSimulationServer() {
  return startServerModule("dev.server", ["--temporary", "--no-jobs"]);
}

export async function startServerModule(
  moduleName: string,
  options: string[] = [],
) {
  const url = await findFreeUrl();
  const { hostname, port } = new URL(url);
  const serverProcess = spawn(
    "server/.venv/bin/python",
    ["-m", moduleName, ...options],
    {
      env: {
        ...process.env,
        PYTHONPATH: "server",
        API_HOST: hostname,
        API_PORT: port,
      },
    },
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

  const startController = new AbortController();
  serverProcess.once("close", () => startController.abort());
  setTimeout(() => startController.abort(), START_TIMEOUT_MS).unref();
  if (!(await waitUntilResponding(`${url}/health`, startController.signal))) {
    await stopServer();
    throw new Error(`the server did not start at ${url}:\n${output}`);
  }
  return { url, stopServer };
}
