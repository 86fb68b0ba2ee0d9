/** Alternates random work under faults with a check of every phone against the server. */
import { setMaxListeners } from "node:events";

import { millisecondsInMinute } from "date-fns/constants";

import { AGENT_ACTION_WEIGHTS } from "@/test/simulation/agentActions";
import { ChangeLog } from "@/test/simulation/ChangeLog";
import { setUpCompany } from "@/test/simulation/companySetup";
import { EventCounter } from "@/test/simulation/EventCounter";
import {
  createAssignment,
  MANAGER_ACTION_WEIGHTS,
} from "@/test/simulation/managerActions";
import {
  assertOperationsHaveActions,
  listUserOperations,
} from "@/test/simulation/operationCoverage";
import {
  checkAssignments,
  checkRestoredAssignments,
  checkTowsHaveAssignments,
} from "@/test/simulation/oracle/checkAssignments";
import { checkChanges } from "@/test/simulation/oracle/checkChanges";
import {
  checkConvergence,
  checkVisibility,
} from "@/test/simulation/oracle/checkConvergence";
import { checkHistory } from "@/test/simulation/oracle/checkHistory";
import {
  checkRestore,
  checkRestoredAuthorizations,
  type Restore,
} from "@/test/simulation/oracle/checkRestores";
import { checkRunStops } from "@/test/simulation/oracle/checkRunStops";
import {
  checkOrphanedFiles,
  PhotoFileChecker,
} from "@/test/simulation/oracle/PhotoFileChecker";
import type { UserSnapshot, Violation } from "@/test/simulation/oracle/types";
import { RestoreSchedule } from "@/test/simulation/RestoreSchedule";
import { SeededRandom } from "@/test/simulation/SeededRandom";
import { ServerReader } from "@/test/simulation/ServerReader";
import { SimulatedClient } from "@/test/simulation/SimulatedClient";
import { SimulatedPhone } from "@/test/simulation/SimulatedPhone";
import { SimulatedUser } from "@/test/simulation/SimulatedUser";
import {
  FAULT_WEIGHTS,
  type SimulationEnvironment,
} from "@/test/simulation/UnreliableNetwork";
import { VehicleRegistry } from "@/test/simulation/Vehicle";
import { VirtualClock } from "@/test/simulation/VirtualClock";
import {
  createCompany,
  getRealServerUrl,
} from "@/test/support/realServer/devClient";

/**
 * A later change can repair a diverged record, so one check at the end is not enough.
 * Short steps interleave the users more, and long ones need fewer requests.
 */
const SHORT_STEPS = { maxActionsPerStep: 24, operationsPerRound: 250 };
const LONG_STEPS = { maxActionsPerStep: 72, operationsPerRound: 500 };
const INITIAL_ASSIGNMENT_COUNT = 6;
const STEP_INTERVAL_MS = 3 * millisecondsInMinute;

export interface SimulationOptions {
  seed: number;
  operationCount: number;
  /** Restores a backup once or twice in every round. */
  hasRestores?: boolean;
}

export type SimulationReport = Awaited<ReturnType<typeof runRounds>>;

export interface Participant {
  user: SimulatedUser;
  phone: SimulatedPhone;
  reader: ServerReader;
}

/** A manager is first. */
async function createParticipants(
  seed: number,
  vehicles: VehicleRegistry,
  changeLog: ChangeLog,
  environment: SimulationEnvironment,
) {
  const { users: accounts } = await environment.clock.runIoTask(() =>
    createCompany({
      users: [
        { role: "manager", display_name: "Manager A" },
        { role: "manager", display_name: "Manager B" },
        { role: "agent", display_name: "Agent A" },
        { role: "agent", display_name: "Agent B" },
      ],
    }),
  );
  const linkToken = await setUpCompany(
    await ServerReader.signIn(environment, accounts[0]!),
  );
  const client = new SimulatedClient(linkToken, environment);
  return Promise.all(
    accounts.map(async (account): Promise<Participant> => {
      const random = new SeededRandom(`${seed}/${account.display_name}`);
      const phone = new SimulatedPhone(account, random, environment);
      return {
        phone,
        user: new SimulatedUser(
          phone,
          random.createStream("actions"),
          vehicles,
          client,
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
async function runStep({ user, phone }: Participant, maxActionCount: number) {
  const weights =
    phone.account.role === "manager"
      ? MANAGER_ACTION_WEIGHTS
      : AGENT_ACTION_WEIGHTS;
  phone.startStep();
  const actionCount = user.random.drawInteger(1, maxActionCount);
  for (let index = 0; index < actionCount; index++)
    await user.random.pickWeighted(weights)(user, await phone.getState());
  await phone.finishStep();
}

async function runSteps(
  participants: Participant[],
  clock: VirtualClock,
  maxActionCount: number,
) {
  clock.skipTime(STEP_INTERVAL_MS);
  await Promise.all(
    participants.map((participant) =>
      clock.runWithSkew(participant.phone.clockSkewMs, () =>
        runStep(participant, maxActionCount),
      ),
    ),
  );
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

/** Starts again if the server changed meanwhile, as when a phone reports its unsent count. */
async function takeSnapshots(
  participants: Participant[],
): Promise<UserSnapshot[]> {
  const [manager, ...others] = participants;
  const managerSnapshot = await takeSnapshot(manager!);
  const otherSnapshots = await Promise.all(others.map(takeSnapshot));
  return (await manager!.reader.hasChangedSince(managerSnapshot.server))
    ? takeSnapshots(participants)
    : [managerSnapshot, ...otherSnapshots];
}

function listServerErrors(participants: Participant[]) {
  return participants
    .flatMap(({ phone }) => phone.network.serverErrors)
    .map((message): Violation => ({ kind: "server_error", message }));
}

async function checkRound(
  participants: Participant[],
  vehicles: VehicleRegistry,
  changeLog: ChangeLog,
  photoChecker: PhotoFileChecker,
) {
  await Promise.all(participants.map(({ phone }) => phone.drainQueue()));
  const snapshots = await takeSnapshots(participants);
  const company = snapshots[0]!.server;
  const { violations, ...counts } = checkChanges(changeLog, snapshots, company);
  const linkHolds = participants[0]!.user.client.holds;
  const assignmentCheck = checkAssignments(vehicles, linkHolds, company);
  violations.push(
    ...assignmentCheck.violations,
    ...checkTowsHaveAssignments(vehicles, company),
    ...checkRunStops(changeLog, snapshots, company),
    ...snapshots.flatMap(checkConvergence),
    ...snapshots.flatMap((snapshot) => checkVisibility(snapshot, company)),
    ...[...company.assignments.values()].flatMap((assignment) =>
      checkHistory(assignment, changeLog, company),
    ),
    ...(await photoChecker.checkFiles(snapshots, company)),
    ...snapshots.flatMap(checkOrphanedFiles),
    ...listServerErrors(participants),
  );
  return {
    violations,
    ...counts,
    checkCounts: assignmentCheck.checkCounts,
  };
}

/** One phone's resent work can let another's apply. */
async function drainUntilUnchanged(participants: Participant[]) {
  const { reader } = participants[0]!;
  const view = await reader.fetchView();
  await Promise.all(participants.map(({ phone }) => phone.drainQueue()));
  if (await reader.hasChangedSince(view))
    await drainUntilUnchanged(participants);
}

async function checkRestoredRound(
  participants: Participant[],
  vehicles: VehicleRegistry,
  changeLog: ChangeLog,
  photoChecker: PhotoFileChecker,
  restores: Restore[],
) {
  await drainUntilUnchanged(participants);
  const snapshots = await takeSnapshots(participants);
  const company = snapshots[0]!.server;
  const { violations, ...counts } = checkChanges(
    changeLog,
    snapshots,
    company,
    { hasRestores: true },
  );
  const assignmentCheck = checkRestoredAssignments(vehicles, company);
  violations.push(
    ...assignmentCheck.violations,
    ...(await checkRestoredAuthorizations(
      restores,
      company,
      participants[0]!.reader,
    )),
    ...restores.flatMap((restore) => checkRestore(restore, company)),
    ...snapshots.flatMap(checkConvergence),
    ...snapshots.flatMap((snapshot) => checkVisibility(snapshot, company)),
    ...(await photoChecker.checkFiles(snapshots, company)),
    ...listServerErrors(participants),
  );
  const checkCounts: Record<string, number> = {
    ...assignmentCheck.checkCounts,
    revived_authorization: restores.flatMap(
      ({ endedAuthorizations }) => endedAuthorizations,
    ).length,
    reactivated_assignment: restores.flatMap(({ stoppedIds }) => stoppedIds)
      .length,
  };
  return { violations, ...counts, checkCounts };
}

async function runRounds(
  { seed, operationCount, hasRestores }: SimulationOptions,
  environment: SimulationEnvironment,
) {
  const { maxActionsPerStep, operationsPerRound } =
    seed % 4 === 1 ? SHORT_STEPS : LONG_STEPS;
  const changeLog = new ChangeLog();
  const vehicles = new VehicleRegistry();
  const participants = await createParticipants(
    seed,
    vehicles,
    changeLog,
    environment,
  );
  const createPhotoChecker = () =>
    new PhotoFileChecker(participants[0]!.reader, changeLog);
  let photoChecker = createPhotoChecker();
  const schedule = new RestoreSchedule(
    participants,
    changeLog,
    new SeededRandom(`${seed}/restores`),
    environment,
  );
  const runNextSteps = () =>
    runSteps(participants, environment.clock, maxActionsPerStep);

  try {
    await createInitialAssignments(participants);
    let round;
    do {
      const targetCount = Math.min(
        changeLog.changeCount + operationsPerRound,
        operationCount,
      );
      if (hasRestores) {
        await schedule.runCycle(runNextSteps);
        photoChecker = createPhotoChecker();
        round = await checkRestoredRound(
          participants,
          vehicles,
          changeLog,
          photoChecker,
          schedule.restores,
        );
      } else {
        while (changeLog.changeCount < targetCount) await runNextSteps();
        round = await checkRound(
          participants,
          vehicles,
          changeLog,
          photoChecker,
        );
      }
    } while (
      changeLog.changeCount < operationCount &&
      round.violations.length === 0
    );

    return {
      seed,
      operationCount: changeLog.changeCount,
      verifiedPhotoCount: photoChecker.verifiedPhotoIds.size,
      faultCounts: environment.faultCounter.counts,
      ...round,
    };
  } finally {
    for (const { phone } of participants) phone.process.killProcess();
    await Promise.all(
      participants.map(({ phone }) => phone.network.waitForOpenRequests()),
    );
  }
}

/**
 * Simulates one new company, up to the first check that finds a violation.
 * The same `options` give the same sequence of events.
 */
export async function runSimulation(options: SimulationOptions) {
  assertOperationsHaveActions(listUserOperations());
  // Each open request listens to its session's AbortSignal, and Node warns at 11.
  setMaxListeners(100);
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
