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

const NETWORK_MODE_WEIGHTS = [
  ["unreliable", 13],
  ["offline", 6],
  ["failing_pushes", 1],
] as const;
const MAX_STEPS_PER_MODE = 10;
const MAX_WRITES_PER_PROCESS = 120;
const MAX_DRAIN_CYCLE_COUNT = 500;

/** A device whose storage outlives its app processes. */
export class SimulatedPhone {
  readonly network: UnreliableNetwork;
  readonly device;
  process: AppProcess;
  private remainingModeStepCount = 0;
  private hasFaults = false;
  private readonly modeRandom: SeededRandom;
  private readonly killRandom: SeededRandom;

  constructor(
    readonly account: Account,
    random: SeededRandom,
    private readonly environment: SimulationEnvironment,
  ) {
    this.modeRandom = random.createStream("modes");
    this.killRandom = random.createStream("kills");
    this.network = new UnreliableNetwork(
      random.createStream("requests"),
      environment,
    );
    this.device = createInMemorySyncAdapters({
      apiBaseUrl: environment.apiBaseUrl,
      httpAdapter: (config) => this.network.sendRequest(config),
    });
    this.process = new AppProcess(this.device, environment.clock);
  }

  /** Restarts the app and signs in, as often as kills and 401s require. */
  async openSession() {
    const { apiBaseUrl, clock, faultCounter } = this.environment;
    while (!this.process.session) {
      if (this.process.isKilled) {
        faultCounter.incrementCount("process_kill");
        await this.restartApp();
      } else {
        const login = await clock.runIoTask(() =>
          requestLogin(apiBaseUrl, this.account),
        );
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

  async syncNow() {
    const session = await this.openSession();
    await this.process.runTask(session.syncNow);
  }

  /** Called once per step. A network mode lasts several steps. */
  advanceFaults() {
    if (!this.hasFaults) {
      this.hasFaults = true;
      this.scheduleKill();
    }
    if (this.remainingModeStepCount-- > 0) return;
    this.network.mode = this.modeRandom.pickWeighted(NETWORK_MODE_WEIGHTS);
    this.remainingModeStepCount = this.modeRandom.drawInteger(
      1,
      MAX_STEPS_PER_MODE,
    );
    this.device.emitNetworkChange();
  }

  /** Ends the faults, and syncs until the badge counts nothing as pending. */
  async drainQueue() {
    this.hasFaults = false;
    this.scheduleKill();
    this.network.mode = "reliable";
    this.remainingModeStepCount = 0;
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
    this.process = new AppProcess(this.device, this.environment.clock);
    this.scheduleKill();
    await this.process.runTask(this.process.sessionManager.restoreSession);
  }

  private scheduleKill() {
    this.process.remainingWriteCount = this.hasFaults
      ? this.killRandom.drawInteger(0, MAX_WRITES_PER_PROCESS)
      : Infinity;
  }
}
