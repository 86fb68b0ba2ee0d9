import { assertOperationsHaveActions } from "@/test/simulation/operationCoverage";
import { runSimulation } from "@/test/simulation/runSimulation";
import { FAULT_WEIGHTS } from "@/test/simulation/UnreliableNetwork";
import {
  startSimulationServer,
  type TemporaryServer,
} from "@/test/support/realServer/temporaryServer";

/** Two rounds, whose requests cover several cycles of FAULT_WEIGHTS. */
const OPERATION_COUNT = 400;
const TIMEOUT_MS = 300_000;

let server: TemporaryServer;

beforeAll(async () => {
  server = await startSimulationServer();
  process.env.TEST_API_URL = server.url;
});

afterAll(() => server.stopServer());

test(
  "four phones lose nothing and record every tow under network faults and process kills",
  async () => {
    const report = await runSimulation({
      seed: 1,
      operationCount: OPERATION_COUNT,
    });

    expect(report.violations).toEqual([]);
    expect(report.outcomeCounts.applied).toBeGreaterThan(OPERATION_COUNT / 3);
    expect(report.checkCounts).toMatchObject({
      unstored_hook: expect.any(Number),
      unflagged_late_tow: expect.any(Number),
      missing_alert: expect.any(Number),
    });
    expect(Object.keys(report.faultCounts)).toEqual(
      expect.arrayContaining([
        ...FAULT_WEIGHTS.map(([name]) => name),
        "process_kill",
      ]),
    );
  },
  TIMEOUT_MS,
);

test(
  "restores lose no operation and reactivate no stopped order",
  async () => {
    const report = await runSimulation({
      seed: 1,
      operationCount: 200,
      hasRestores: true,
    });

    expect(report.violations).toEqual([]);
    expect(report.checkCounts.reactivated_assignment).toBeGreaterThan(0);
  },
  TIMEOUT_MS,
);

test("an operation without an action fails the simulation", () => {
  expect(() =>
    assertOperationsHaveActions(["photos.create", "invoices.create"]),
  ).toThrow("no weighted action for invoices.create");
});
