import type { OperationInput, Schemas } from "@/lib/api/types";
import type { OfflineState } from "@/lib/store/types";
import { confirmAssignment } from "@/lib/towing/confirmAssignment";
import type { ChangeLog } from "@/test/simulation/ChangeLog";
import type { SeededRandom } from "@/test/simulation/SeededRandom";
import type { SimulatedPhone } from "@/test/simulation/SimulatedPhone";
import type { buildPhotoCreation } from "@/test/support/operationInputs";

/** `state` is what the phone shows, which may be out of date. */
export type UserAction = (
  user: SimulatedUser,
  state: OfflineState,
) => Promise<void>;

/** Calls the session as the screens do, and logs what the app reported as saved. */
export class SimulatedUser {
  constructor(
    readonly phone: SimulatedPhone,
    readonly random: SeededRandom,
    private readonly changeLog: ChangeLog,
  ) {}

  get id() {
    return this.phone.account.id;
  }

  createMarker() {
    return this.changeLog.createMarker();
  }

  /** Skips a repeated deletion, whose effect could not be told from the first one's. */
  async saveChanges(...inputs: OperationInput[]) {
    const session = await this.phone.openSession();
    const newInputs = inputs.filter(
      (input) => !this.changeLog.findChange(input),
    );
    return this.logSave(newInputs, () => session.enqueueOperations(newInputs));
  }

  /** The photo's id is also its source URI, from which its bytes are derived. */
  async savePhoto(input: ReturnType<typeof buildPhotoCreation>) {
    const session = await this.phone.openSession();
    const { record_id, payload } = input;
    return this.logSave([input], () =>
      session.addPhoto(record_id, payload, record_id),
    );
  }

  /** Its response races with the sync loop's. Without one, the user sees "Not confirmed". */
  async requestConfirmation(assignment: Schemas["AssignmentAggregate"]) {
    const session = await this.phone.openSession();
    const confirmationId = this.phone.device.generateId();
    await this.phone.process.runTask(() =>
      Promise.allSettled([
        confirmAssignment(session, assignment, confirmationId),
      ]),
    );
  }

  async retryRejectedOperation() {
    const session = await this.phone.openSession();
    const operation = this.pickRejectedOperation(session.store.getState());
    if (operation)
      await this.phone.process.runTask(() =>
        session.retryOperation(operation.id),
      );
  }

  async discardRejectedOperation() {
    const session = await this.phone.openSession();
    const operation = this.pickRejectedOperation(session.store.getState());
    if (!operation) return;
    const discardedChanges =
      operation.table === "photos" && operation.op === "create"
        ? this.changeLog.listRecordChanges(operation.record_id)
        : [this.changeLog.findChange(operation)];
    for (const change of discardedChanges) {
      if (change) change.state = "discarded";
    }
    await this.phone.process.runTask(() =>
      session.discardOperation(operation.id),
    );
  }

  private pickRejectedOperation({ queuedOperations }: OfflineState) {
    const rejected = queuedOperations.filter(
      ({ state }) => state === "rejected",
    );
    for (const { operation } of rejected) {
      const change = this.changeLog.findChange(operation);
      if (change) change.wasShownRejected = true;
    }
    return this.random.pickItem(rejected)?.operation;
  }

  /** Resolves to whether the app reported the save. */
  private async logSave(
    inputs: OperationInput[],
    save: () => Promise<unknown>,
  ) {
    const changes = inputs.map((input) =>
      this.changeLog.addChange(this.id, input),
    );
    const isSaved = await this.phone.process.runTask(save);
    if (isSaved) {
      for (const change of changes) change.state = "saved";
    }
    return isSaved;
  }
}
