/** Restores the server in the middle of a round, and records what that must not undo. */
import type { Assignment } from "@/lib/api/types";
import type { Change, ChangeLog } from "@/test/simulation/ChangeLog";
import {
  isStopped,
  type Restore,
} from "@/test/simulation/oracle/checkRestores";
import { listEndedAuthorizations } from "@/test/simulation/oracle/lotExpectations";
import type { Participant } from "@/test/simulation/runSimulation";
import type { SeededRandom } from "@/test/simulation/SeededRandom";
import { ServerReader, type ServerView } from "@/test/simulation/ServerReader";
import type { SimulationEnvironment } from "@/test/simulation/UnreliableNetwork";
import {
  type Backup,
  createBackup,
  restoreBackup,
} from "@/test/support/realServer/devClient";

export class RestoreSchedule {
  readonly restores: Restore[] = [];

  constructor(
    private readonly participants: Participant[],
    private readonly changeLog: ChangeLog,
    private readonly random: SeededRandom,
    private readonly environment: SimulationEnvironment,
  ) {}

  private get manager() {
    return this.participants[0]!;
  }

  /** A second restore comes while the phones are still resending after the first. */
  async runCycle(runSteps: () => Promise<void>) {
    const { clock } = this.environment;
    await runSteps();
    const backup = await clock.runIoTask(() =>
      createBackup(this.manager.phone.account.company_id),
    );
    const backedUp = await this.manager.reader.fetchView();
    await runSteps();
    await runSteps();
    await this.placeClientHold();
    await this.random.pickItem(this.participants)!.phone.drainQueue();
    for (let count = this.random.drawInteger(1, 2); count > 0; count--) {
      await this.restoreServer(backup, backedUp);
      // A new hold would hide a lost one, so some restores are checked without new work.
      if (this.random.drawInteger(0, 2) > 0) await runSteps();
    }
  }

  /** A client's hold is in no phone's queue. */
  private async placeClientHold() {
    const { reader, user } = this.manager;
    const { assignments } = await reader.fetchView();
    const assignment = this.random.pickItem(
      [...assignments.values()].filter((candidate) => !isStopped(candidate)),
    );
    if (assignment)
      await user.client.placeHold(assignment, user.createMarker());
  }

  private async restoreServer(backup: Backup, backedUp: ServerView) {
    const { clock, faultCounter } = this.environment;
    const phones = this.participants.map(({ phone }) => phone);
    for (const { network } of phones) network.mode = "offline";
    await Promise.all(
      phones.map(({ network }) => network.waitForOpenRequests()),
    );
    const current = await this.manager.reader.fetchView();
    const stoppedIds = await this.listStoppedIds(current, backedUp);
    const isMediaLost = this.random.drawInteger(0, 3) === 0;

    await clock.runIoTask(() =>
      restoreBackup(backup, { isMediaLost, headers: clock.requestHeaders }),
    );

    faultCounter.incrementCount(
      isMediaLost ? "restore_without_media" : "restore",
    );
    this.restores.push({
      atMs: clock.trueTimeMs,
      stoppedIds,
      endedAuthorizations: [...current.assignments.values()].flatMap(
        listEndedAuthorizations,
      ),
      statusNotes: this.listStatusNotes(this.changeLog.listChanges()),
    });
    for (const participant of this.participants)
      participant.reader = await ServerReader.signIn(
        this.environment,
        participant.phone.account,
      );
  }

  private listStatusNotes(changes: Change[]) {
    return changes.flatMap(({ input }) =>
      input.table === "assignments" && input.op === "update"
        ? (input.payload.status_note ?? [])
        : [],
    );
  }

  /** Leaves out a client's hold that neither a manager nor the backup's agent has pulled. */
  private async listStoppedIds(
    { assignments }: ServerView,
    backedUp: ServerView,
  ) {
    const states = await Promise.all(
      this.participants.map(({ phone }) => phone.getState()),
    );
    const savedNotes = this.listStatusNotes(
      this.changeLog.listChanges().filter(({ state }) => state === "saved"),
    );
    function isStopOnPhone({ id, status_events }: Assignment) {
      const event = status_events.at(-1)!;
      return (
        savedNotes.includes(event.note) ||
        states.some(
          (state) =>
            (state.user.role === "manager" ||
              backedUp.assignments.get(id)?.agent_id === state.user.id) &&
            state.assignments
              .get(id)
              ?.status_events.some((known) => known.id === event.id),
        )
      );
    }
    return [
      ...[...backedUp.assignments.keys()].filter((id) => !assignments.has(id)),
      ...[...assignments.values()]
        .filter(isStopped)
        .filter(isStopOnPhone)
        .map(({ id }) => id),
    ];
  }
}
