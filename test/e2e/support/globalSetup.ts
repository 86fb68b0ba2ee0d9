/** Provides PREVIEW_URL and TEST_API_URL, unless the environment already does. */
import { execFile } from "node:child_process";
import { createServer } from "node:http";
import { promisify } from "node:util";

import type { FullConfig } from "@playwright/test";
import sirv from "sirv";

import { listenOnLoopback } from "@/test/support/listenOnLoopback";
import { startTemporaryServer } from "@/test/support/realServer/temporaryServer";

async function serveStaticPreview() {
  await promisify(execFile)("npx", [
    "expo",
    "export",
    "--no-minify",
    // Each worker would warm up Babel again, while the other suites use every core.
    "--max-workers=1",
    "--platform=web",
    "--output-dir=dist",
    "dev/preview",
  ]);
  const handleRequest = sirv("dev/preview/dist", { single: true });
  return listenOnLoopback(createServer(handleRequest).unref());
}

export default async function startServers({ metadata }: FullConfig) {
  process.env.PREVIEW_URL ??= await serveStaticPreview();
  if (process.env.TEST_API_URL) return;
  const { url, stopServer } = await startTemporaryServer({
    isSeeded: metadata.isSeeded,
  });
  process.env.TEST_API_URL = url;
  return stopServer;
}
