/** `npm run simulate -- [--operations COUNT] [--seed NUMBER] [--workers COUNT] [--restores]` */
import { fork } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";
import { parseArgs } from "node:util";

import sumBy from "lodash/sumBy";
import { z } from "zod";

import { EventCounter } from "@/test/simulation/EventCounter";
import { listUserOperations } from "@/test/simulation/operationCoverage";
import type {
  SimulationOptions,
  SimulationReport,
} from "@/test/simulation/runSimulation";
import { startSimulationServer } from "@/test/support/realServer/temporaryServer";

/** Each check reads the whole company, so one company would take quadratic time. */
const OPERATIONS_PER_COMPANY = 1000;
/** A run of this length fails unless the server has applied every type of operation. */
const FULL_COVERAGE_OPERATION_COUNT = 10_000;

const countSchema = z.coerce.number().int().positive();
const argumentsSchema = z.object({
  seed: countSchema.default(1),
  operations: countSchema.default(10_000),
  workers: countSchema.default(availableParallelism()),
  restores: z.boolean().default(false),
});

function parseArguments() {
  const { values } = parseArgs({
    options: {
      seed: { type: "string" },
      operations: { type: "string" },
      workers: { type: "string" },
      restores: { type: "boolean" },
    },
  });
  return argumentsSchema.parse(values);
}

/** Company number n uses `seed + n`, so each can be replayed alone. */
function listCompanyRuns(
  seed: number,
  operationCount: number,
  hasRestores: boolean,
): SimulationOptions[] {
  const length = Math.ceil(operationCount / OPERATIONS_PER_COMPANY);
  return Array.from({ length }, (_, index) => ({
    seed: seed + index,
    hasRestores,
    operationCount: Math.min(
      OPERATIONS_PER_COMPANY,
      operationCount - index * OPERATIONS_PER_COMPANY,
    ),
  }));
}

/** Takes runs from `pendingRuns` until it is empty, in one process with one server. */
async function runWorker(
  pendingRuns: SimulationOptions[],
  onReport: (report: SimulationReport) => void,
) {
  const server = process.env.TEST_API_URL
    ? undefined
    : await startSimulationServer();
  const worker = fork(require.resolve("./worker"), {
    env: { TEST_API_URL: server?.url, ...process.env },
  });
  const exitController = new AbortController();
  worker.once("exit", (code) =>
    exitController.abort(`worker exited with code ${code}`),
  );
  try {
    for (let run = pendingRuns.shift(); run; run = pendingRuns.shift()) {
      worker.send(run);
      const [report] = await once(worker, "message", {
        signal: exitController.signal,
      });
      onReport(report);
    }
  } finally {
    worker.kill();
    await server?.stopServer();
  }
}

function sumCounts(countsList: Record<string, number>[]) {
  const counter = new EventCounter();
  for (const [name, count] of countsList.flatMap(Object.entries))
    counter.incrementCount(name, count);
  return counter.counts;
}

function summarizeReports(reports: SimulationReport[]) {
  return {
    durationSeconds: Math.round(process.uptime()),
    operationCount: sumBy(reports, "operationCount"),
    appliedCounts: sumCounts(reports.map((report) => report.appliedCounts)),
    verifiedPhotoCount: sumBy(reports, "verifiedPhotoCount"),
    faultCounts: sumCounts(reports.map((report) => report.faultCounts)),
    outcomeCounts: sumCounts(reports.map((report) => report.outcomeCounts)),
    checkCounts: sumCounts(reports.map((report) => report.checkCounts)),
    violations: reports.flatMap(({ seed, violations }) =>
      violations.map((violation) => ({ seed, ...violation })),
    ),
  };
}

function printProgress(
  { seed, violations }: SimulationReport,
  reports: SimulationReport[],
) {
  for (const { kind, message } of violations)
    console.error(`Seed ${seed}: ${kind}: ${message}`);
  const totals = summarizeReports(reports);
  console.error(
    `Seed ${seed} finished. Totals: ${totals.operationCount} operations, ${totals.violations.length} violations, ${totals.durationSeconds} s`,
  );
}

async function runCommand() {
  const { seed, operations, workers, restores } = parseArguments();
  const pendingRuns = listCompanyRuns(seed, operations, restores);
  const length = Math.min(workers, pendingRuns.length);
  const reports: SimulationReport[] = [];
  await Promise.all(
    Array.from({ length }, () =>
      runWorker(pendingRuns, (report) => {
        reports.push(report);
        printProgress(report, reports);
      }),
    ),
  );

  const summary = summarizeReports(reports);
  console.log(JSON.stringify({ seed, ...summary }, null, 2));
  if (summary.violations.length > 0) process.exitCode = 1;
  const unappliedNames = listUserOperations().filter(
    (name) => !summary.appliedCounts[name],
  );
  if (
    summary.operationCount >= FULL_COVERAGE_OPERATION_COUNT &&
    unappliedNames.length > 0
  )
    throw new Error(`the server never applied ${unappliedNames.join(", ")}`);
}

// Catching lets the other workers stop their servers before the process exits.
runCommand().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
