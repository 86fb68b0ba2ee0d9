import type { OperationInput, ReleaseAuthorization } from "@/lib/api/types";
import { reopenAssignment } from "@/lib/assignments/reopening";
import { checkRelease } from "@/lib/releases/checkRelease";
import type { OfflineState, QueuedOperation } from "@/lib/store/types";
import { confirmAssignment } from "@/lib/towing/confirmAssignment";
import type { ChangeLog } from "@/test/simulation/ChangeLog";
import type { SeededRandom } from "@/test/simulation/SeededRandom";
import type { SimulatedClient } from "@/test/simulation/SimulatedClient";
import type { SimulatedPhone } from "@/test/simulation/SimulatedPhone";
import type { VehicleRegistry } from "@/test/simulation/Vehicle";
import type { buildPhotoCreation } from "@/test/support/operationInputs";

/** `state` is what the phone shows, which may be out of date. */
export type UserAction = (
  user: SimulatedUser,
  state: OfflineState,
) => Promise<void>;

type OperationFilter = (queued: QueuedOperation) => boolean;

const isRejected: OperationFilter = ({ state }) => state === "rejected";

const MOVEMENT_TABLES = [
  "tow_events",
  "recoveries",
  "custody_events",
  "handovers",
];

function isMovement(input: OperationInput) {
  return input.table === "voided_recoveries"
    ? !input.payload.was_vehicle_taken
    : MOVEMENT_TABLES.includes(input.table);
}

/** No server can learn of a vehicle's movement that its user erases unsent. */
const isPendingWithoutMovement: OperationFilter = ({ state, operation }) =>
  state === "pending" && !isMovement(operation);

/** Calls the session as the screens do, and logs what the app reported as saved. */
export class SimulatedUser {
  constructor(
    readonly phone: SimulatedPhone,
    readonly random: SeededRandom,
    readonly vehicles: VehicleRegistry,
    readonly client: SimulatedClient,
    private readonly changeLog: ChangeLog,
  ) {}

  get id() {
    return this.phone.account.id;
  }

  get isManager() {
    return this.phone.account.role === "manager";
  }

  generateId() {
    return this.phone.device.generateId();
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

  /**
   * Calls `moveVehicle` with the true time if the last of `inputs` was stored, which it
   * may be although a kill came before the app reported the save.
   */
  async saveMovement(
    inputs: OperationInput[],
    moveVehicle: (atMs: number) => void,
  ) {
    const { trueTimeMs } = this.phone.environment.clock;
    const isSaved = await this.saveChanges(...inputs);
    if (isSaved || this.phone.hasStoredRecord(inputs.at(-1)!.record_id))
      moveVehicle(trueTimeMs);
  }

  /** Its response races with the sync loop's. Without one, the user sees "Not confirmed". */
  async requestConfirmation(assignmentId: string) {
    const session = await this.phone.openSession();
    const assignment = session.store.getState().assignments.get(assignmentId);
    if (!assignment) return undefined;
    const task = await this.phone.process.runTask(() =>
      Promise.allSettled([
        confirmAssignment(session, assignment, this.generateId()),
      ]),
    );
    const [request] = task?.result ?? [];
    return request?.status === "fulfilled" ? request.value : undefined;
  }

  async requestReleaseCheck(authorization: ReleaseAuthorization) {
    const session = await this.phone.openSession();
    const task = await this.phone.process.runTask(() =>
      checkRelease(session, authorization),
    );
    return task?.result;
  }

  /** The server may create the successor although its response is lost. */
  async reopenAccount(assignmentId: string, agent_id: string) {
    const session = await this.phone.openSession();
    const id = this.generateId();
    this.changeLog.agentIdsBySuccessorId.set(id, agent_id);
    await this.phone.process.runTask(() =>
      Promise.allSettled([
        reopenAssignment(session, assignmentId, { id, agent_id }),
      ]),
    );
  }

  async retryRejectedOperation() {
    const session = await this.phone.openSession();
    const operation = this.pickOperation(session.store.getState(), isRejected);
    if (operation)
      await this.phone.process.runTask(() =>
        session.retryOperation(operation.id),
      );
  }

  discardRejectedOperation() {
    return this.discardOperation(isRejected);
  }

  discardPendingOperation() {
    return this.discardOperation(isPendingWithoutMovement);
  }

  private async discardOperation(isEligible: OperationFilter) {
    const session = await this.phone.openSession();
    const operation = this.pickOperation(session.store.getState(), isEligible);
    if (!operation) return;
    const discardedChanges =
      operation.table === "photos" && operation.op === "create"
        ? this.changeLog.listRecordChanges(operation.record_id)
        : [this.changeLog.findChange(operation)];
    const task = await this.phone.process.runTask(() =>
      session.discardOperation(operation.id),
    );
    if (task?.result === "not_discarded") return;
    if (operation.table === "voided_recoveries" && !isMovement(operation))
      this.vehicles
        .getVehicle(operation.payload.assignment_id)
        .voidedRecoveryIds.delete(operation.record_id);
    for (const change of discardedChanges) {
      if (change) change.state = task?.result ?? "interrupted";
    }
  }

  private pickOperation(
    { queuedOperations }: OfflineState,
    isEligible: OperationFilter,
  ) {
    for (const { operation } of queuedOperations.filter(isRejected)) {
      const change = this.changeLog.findChange(operation);
      if (change) change.wasShownRejected = true;
    }
    return this.random.pickItem(queuedOperations.filter(isEligible))?.operation;
  }

  /** Resolves to whether the app reported the save. */
  private async logSave(
    inputs: OperationInput[],
    save: () => Promise<unknown>,
  ) {
    const changes = inputs.map((input) =>
      this.changeLog.addChange(this.id, input),
    );
    const isSaved = (await this.phone.process.runTask(save)) !== null;
    if (isSaved) {
      for (const change of changes) change.state = "saved";
    }
    return isSaved;
  }
}
