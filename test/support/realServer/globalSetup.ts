/**
 * Jest's workers share one real server. The first request to this launcher starts it, so
 * a run that does not use it needs no database, and a failed start fails only its users.
 */
import { createServer } from "node:http";

import { listenOnLoopback } from "../listenOnLoopback";
import { startTemporaryServer, type TemporaryServer } from "./temporaryServer";

declare global {
  var stopServerLauncher: (() => Promise<void>) | undefined;
}

export default async function startServerLauncher() {
  let serverPromise: Promise<TemporaryServer> | undefined;
  const launcher = createServer(async (_request, response) => {
    // A busy worker can reuse a kept-alive socket just as its idle timeout closes it.
    response.setHeader("Connection", "close");
    serverPromise ??= startTemporaryServer();
    try {
      response.end(JSON.stringify({ url: (await serverPromise).url }));
    } catch (error) {
      response.end(JSON.stringify({ error: String(error) }));
    }
  });
  process.env.TEST_SERVER_LAUNCHER_URL = await listenOnLoopback(launcher);

  globalThis.stopServerLauncher = async () => {
    launcher.close();
    const [result] = await Promise.allSettled([serverPromise]);
    if (result.status === "fulfilled") await result.value?.stopServer();
  };
}
