import { millisecondsInHour } from "date-fns/constants";

import { countPendingItems } from "@/lib/sync/queueCounts";
import { AppProcess } from "@/test/simulation/AppProcess";
import type { SeededRandom } from "@/test/simulation/SeededRandom";
import { requestLogin } from "@/test/simulation/ServerReader";
import {
  type SimulationEnvironment,
  UnreliableNetwork,
} from "@/test/simulation/UnreliableNetwork";
import { createInMemorySyncAdapters } from "@/test/support/createInMemorySyncAdapters";
import type { Account } from "@/test/support/realServer/devClient";

/** The network during a step's actions, and during the sync that follows them. */
const SIGNAL_WEIGHTS = [
  [{ actionMode: "unreliable", syncMode: "unreliable" }, 4],
  [{ actionMode: "offline", syncMode: "unreliable" }, 16],
  [{ actionMode: "offline", syncMode: "failing_pushes" }, 1],
  [{ actionMode: "offline", syncMode: "offline" }, 19],
] as const;
const MAX_STEPS_PER_SIGNAL = 2;
const MAX_CLOCK_SKEW_MS = 24 * millisecondsInHour;
const MAX_WRITES_PER_PROCESS = 300;
const MAX_DRAIN_CYCLE_COUNT = 500;

type Signal = (typeof SIGNAL_WEIGHTS)[number][0];

/** A device whose storage outlives its app processes. */
export class SimulatedPhone {
  readonly network: UnreliableNetwork;
  readonly device;
  readonly clockSkewMs: number;
  process: AppProcess;
  private signal: Signal = SIGNAL_WEIGHTS[0][0];
  private remainingSignalStepCount = 0;
  private hasFaults = false;
  private readonly signalRandom: SeededRandom;
  private readonly killRandom: SeededRandom;

  constructor(
    readonly account: Account,
    random: SeededRandom,
    readonly environment: SimulationEnvironment,
  ) {
    this.clockSkewMs = random
      .createStream("clock")
      .drawInteger(-MAX_CLOCK_SKEW_MS, MAX_CLOCK_SKEW_MS);
    this.signalRandom = random.createStream("signals");
    this.killRandom = random.createStream("kills");
    this.network = new UnreliableNetwork(
      random.createStream("requests"),
      environment,
    );
    this.device = createInMemorySyncAdapters({
      apiBaseUrl: environment.apiBaseUrl,
      httpAdapter: (config) => this.network.sendRequest(config),
    });
    this.process = new AppProcess(
      this.device,
      environment.clock,
      this.clockSkewMs,
    );
  }

  /** Restarts the app and signs in, as often as kills and 401s require. */
  async openSession() {
    while (!this.process.session) {
      if (this.process.isKilled) {
        this.environment.faultCounter.incrementCount("process_kill");
        await this.restartApp();
      } else {
        const login = await requestLogin(this.environment, this.account);
        await this.process.runTask(() =>
          this.process.sessionManager.startSession(login),
        );
      }
    }
    return this.process.session;
  }

  async getState() {
    return (await this.openSession()).store.getState();
  }

  /** Whether a write that names `recordId` has reached storage. */
  hasStoredRecord(recordId: string) {
    return [...this.device.storage.values.values()].some((value) =>
      value.includes(recordId),
    );
  }

  async syncNow() {
    const session = await this.openSession();
    await this.process.runTask(session.syncNow);
  }

  /** A signal lasts one or more steps. */
  startStep() {
    if (!this.hasFaults) {
      this.hasFaults = true;
      this.scheduleKill();
    }
    if (--this.remainingSignalStepCount <= 0) {
      this.signal = this.signalRandom.pickWeighted<Signal>(SIGNAL_WEIGHTS);
      this.remainingSignalStepCount = this.signalRandom.drawInteger(
        1,
        MAX_STEPS_PER_SIGNAL,
      );
    }
    this.network.mode = this.signal.actionMode;
    this.device.emitNetworkChange();
  }

  /** Pull to refresh ends the backoff, which would otherwise outlast the round. */
  async finishStep() {
    this.network.mode = this.signal.syncMode;
    await this.syncNow();
  }

  /** Ends the faults, and syncs until the badge counts nothing as pending. */
  async drainQueue() {
    this.hasFaults = false;
    this.scheduleKill();
    this.network.mode = "reliable";
    this.remainingSignalStepCount = 0;
    for (let cycle = 0; cycle < MAX_DRAIN_CYCLE_COUNT; cycle++) {
      await this.syncNow();
      await this.network.waitForOpenRequests();
      if (countPendingItems(await this.getState()) === 0) return;
    }
    throw new Error(
      `${this.account.display_name} has pending items after ${MAX_DRAIN_CYCLE_COUNT} sync cycles`,
    );
  }

  /** Returns what the app shows from storage alone. */
  async getStateAfterOfflineRestart() {
    this.network.mode = "offline";
    await this.restartApp();
    const state = await this.getState();
    this.network.mode = "reliable";
    return state;
  }

  private async restartApp() {
    this.process.killProcess();
    this.process = new AppProcess(
      this.device,
      this.environment.clock,
      this.clockSkewMs,
    );
    this.scheduleKill();
    await this.process.runTask(this.process.sessionManager.restoreSession);
  }

  private scheduleKill() {
    this.process.remainingWriteCount = this.hasFaults
      ? this.killRandom.drawInteger(0, MAX_WRITES_PER_PROCESS)
      : Infinity;
  }
}
