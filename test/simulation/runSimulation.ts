/** Alternates random work under faults with a check of every phone against the server. */
import { AGENT_ACTION_WEIGHTS } from "@/test/simulation/agentActions";
import { ChangeLog } from "@/test/simulation/ChangeLog";
import { EventCounter } from "@/test/simulation/EventCounter";
import {
  createAssignment,
  MANAGER_ACTION_WEIGHTS,
} from "@/test/simulation/managerActions";
import { checkChanges } from "@/test/simulation/oracle/checkChanges";
import {
  checkConvergence,
  checkVisibility,
} from "@/test/simulation/oracle/checkConvergence";
import { checkHistory } from "@/test/simulation/oracle/checkHistory";
import { checkRunStops } from "@/test/simulation/oracle/checkRunStops";
import {
  checkOrphanedFiles,
  PhotoFileChecker,
} from "@/test/simulation/oracle/PhotoFileChecker";
import type { UserSnapshot, Violation } from "@/test/simulation/oracle/types";
import { SeededRandom } from "@/test/simulation/SeededRandom";
import { ServerReader } from "@/test/simulation/ServerReader";
import { SimulatedPhone } from "@/test/simulation/SimulatedPhone";
import { SimulatedUser } from "@/test/simulation/SimulatedUser";
import {
  FAULT_WEIGHTS,
  type SimulationEnvironment,
} from "@/test/simulation/UnreliableNetwork";
import { VirtualClock } from "@/test/simulation/VirtualClock";
import {
  createCompany,
  getRealServerUrl,
} from "@/test/support/realServer/devClient";

/** A later change can repair a diverged record, so one check at the end is not enough. */
const OPERATIONS_PER_ROUND = 200;
const INITIAL_ASSIGNMENT_COUNT = 8;
const MAX_ACTIONS_PER_STEP = 5;

export interface SimulationOptions {
  seed: number;
  operationCount: number;
}

export type SimulationReport = Awaited<ReturnType<typeof runRounds>>;

interface Participant {
  user: SimulatedUser;
  phone: SimulatedPhone;
  reader: ServerReader;
}

/** The manager is first. */
async function createParticipants(
  seed: number,
  changeLog: ChangeLog,
  environment: SimulationEnvironment,
) {
  const { users: accounts } = await environment.clock.runIoTask(() =>
    createCompany({
      users: [
        { role: "manager", display_name: "Manager" },
        { role: "agent", display_name: "Agent A" },
        { role: "agent", display_name: "Agent B" },
      ],
    }),
  );
  return Promise.all(
    accounts.map(async (account): Promise<Participant> => {
      const random = new SeededRandom(`${seed}/${account.display_name}`);
      const phone = new SimulatedPhone(account, random, environment);
      return {
        phone,
        user: new SimulatedUser(
          phone,
          random.createStream("actions"),
          changeLog,
        ),
        reader: await ServerReader.signIn(environment, account),
      };
    }),
  );
}

async function createInitialAssignments(participants: Participant[]) {
  const { user, phone } = participants[0]!;
  await phone.syncNow();
  for (let index = 0; index < INITIAL_ASSIGNMENT_COUNT; index++)
    await createAssignment(user, await phone.getState());
  for (const participant of participants) await participant.phone.drainQueue();
}

/** The sync loop also runs by itself, during and between steps. */
async function runStep({ user, phone }: Participant) {
  const weights =
    phone.account.role === "manager"
      ? MANAGER_ACTION_WEIGHTS
      : AGENT_ACTION_WEIGHTS;
  phone.advanceFaults();
  const actionCount = user.random.drawInteger(1, MAX_ACTIONS_PER_STEP);
  for (let index = 0; index < actionCount; index++)
    await user.random.pickWeighted(weights)(user, await phone.getState());
  // Pull to refresh ends the backoff, which would otherwise outlast the round.
  if (user.random.drawBoolean(0.7)) await phone.syncNow();
}

async function takeSnapshot({
  phone,
  reader,
}: Participant): Promise<UserSnapshot> {
  const server = await reader.fetchView();
  await phone.syncNow();
  return {
    server,
    runningState: await phone.getState(),
    restartedState: await phone.getStateAfterOfflineRestart(),
    files: new Map(phone.device.photoFiles.files),
  };
}

/** Starts again if the server changed meanwhile, as when it texts an old hold alert. */
async function takeSnapshots(
  participants: Participant[],
): Promise<UserSnapshot[]> {
  const [manager, ...agents] = participants;
  const managerSnapshot = await takeSnapshot(manager!);
  const agentSnapshots = await Promise.all(agents.map(takeSnapshot));
  return (await manager!.reader.hasChangedSince(managerSnapshot.server))
    ? takeSnapshots(participants)
    : [managerSnapshot, ...agentSnapshots];
}

async function checkRound(
  participants: Participant[],
  changeLog: ChangeLog,
  photoChecker: PhotoFileChecker,
) {
  await Promise.all(participants.map(({ phone }) => phone.drainQueue()));
  const snapshots = await takeSnapshots(participants);
  const company = snapshots[0]!.server;
  const { violations, outcomeCounts } = checkChanges(
    changeLog,
    snapshots,
    company,
  );
  violations.push(
    ...checkRunStops(changeLog, snapshots, company),
    ...snapshots.flatMap(checkConvergence),
    ...snapshots.flatMap((snapshot) => checkVisibility(snapshot, company)),
    ...[...company.assignments.values()].flatMap((assignment) =>
      checkHistory(assignment, changeLog),
    ),
    ...(await photoChecker.checkFiles(snapshots, company)),
    ...snapshots.flatMap(checkOrphanedFiles),
    ...participants
      .flatMap(({ phone }) => phone.network.serverErrors)
      .map((message): Violation => ({ kind: "server_error", message })),
  );
  return { violations, outcomeCounts };
}

async function runRounds(
  { seed, operationCount }: SimulationOptions,
  environment: SimulationEnvironment,
) {
  const changeLog = new ChangeLog();
  const participants = await createParticipants(seed, changeLog, environment);
  const photoChecker = new PhotoFileChecker(participants[0]!.reader, changeLog);

  try {
    await createInitialAssignments(participants);
    const violationsByMessage = new Map<string, Violation>();
    let outcomeCounts: Record<string, number> = {};
    do {
      const targetCount = Math.min(
        changeLog.changeCount + OPERATIONS_PER_ROUND,
        operationCount,
      );
      while (changeLog.changeCount < targetCount)
        await Promise.all(participants.map(runStep));
      const round = await checkRound(participants, changeLog, photoChecker);
      for (const violation of round.violations)
        violationsByMessage.set(violation.message, violation);
      outcomeCounts = round.outcomeCounts;
    } while (changeLog.changeCount < operationCount);

    return {
      seed,
      operationCount: changeLog.changeCount,
      verifiedPhotoCount: photoChecker.verifiedPhotoIds.size,
      faultCounts: environment.faultCounter.counts,
      outcomeCounts,
      violations: [...violationsByMessage.values()],
    };
  } finally {
    for (const { phone } of participants) phone.process.killProcess();
    await Promise.all(
      participants.map(({ phone }) => phone.network.waitForOpenRequests()),
    );
  }
}

/** Simulates one new company. The same `options` give the same sequence of events. */
export async function runSimulation(options: SimulationOptions) {
  const environment: SimulationEnvironment = {
    apiBaseUrl: await getRealServerUrl(),
    clock: new VirtualClock(),
    faults: new SeededRandom(`${options.seed}/faults`).cycleWeighted(
      FAULT_WEIGHTS,
    ),
    faultCounter: new EventCounter(),
  };
  return environment.clock.runTask(() => runRounds(options, environment));
}
