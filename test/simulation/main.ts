/** `npm run simulate -- [--operations COUNT] [--seed TEXT]` */
import { parseArgs } from "node:util";

import { runSimulation } from "@/test/simulation/runSimulation";
import { startTemporaryServer } from "@/test/support/realServer/temporaryServer";

async function runCommand() {
  const { seed, operations } = parseArgs({
    options: {
      seed: { type: "string", default: "1" },
      operations: { type: "string", default: "10000" },
    },
  }).values;
  const operationCount = Number(operations);
  if (!Number.isInteger(operationCount) || operationCount < 1)
    throw new Error(
      `--operations must be a positive integer, got ${operations}`,
    );

  const server = process.env.TEST_API_URL
    ? undefined
    : await startTemporaryServer();
  if (server) process.env.TEST_API_URL = server.url;
  try {
    const startedAtMs = Date.now();
    const report = await runSimulation({
      seed,
      operationCount,
      onRoundChecked: (count, violations) =>
        console.error(`Violations after ${count} operations:`, violations),
    });
    const durationSeconds = Math.round((Date.now() - startedAtMs) / 1000);
    console.log(JSON.stringify({ seed, durationSeconds, ...report }, null, 2));
    if (report.violations.length > 0) process.exitCode = 1;
  } finally {
    await server?.stopServer();
  }
}

void runCommand();
