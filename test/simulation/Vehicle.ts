/** What happened to each physical vehicle. Nothing here is read from the server. */
import type { Assignment } from "@/lib/api/types";

/** From when a user takes the vehicle until it is given back. Times are true times. */
export interface Tow {
  /** The id of the hook, or of the first recovery if the user recorded no hook. */
  id: string;
  userId: string;
  startedAtMs: number;
  hook?: { confirmationId: string | null };
  recoveryIds: string[];
  /** Set while the vehicle is checked in to a lot, and kept when it leaves. */
  checkInId?: string;
  release?: { id: string; atMs: number };
}

export class Vehicle {
  readonly tows: Tow[] = [];
  readonly voidedRecoveryIds = new Set<string>();
  /** The assignment as the authorizing manager's phone showed it. */
  readonly viewsByAuthorizationId = new Map<string, Assignment>();
  /** Once it is set, no user can reach the vehicle. */
  handover?: { id: string; authorizationId: string; atMs: number };
  /** Set during a user's action, so that two users never move it at once. */
  isLocked = false;

  constructor(readonly assignmentId: string) {}

  get currentTow() {
    return this.tows.find(({ release }) => !release);
  }

  get state() {
    if (!this.currentTow) return this.tows.length > 0 ? "returned" : "parked";
    return this.currentTow.recoveryIds.length > 0 ? "stored" : "on_hook";
  }

  startTow(tow: Omit<Tow, "recoveryIds">) {
    if (this.currentTow)
      throw new Error(`vehicle ${this.assignmentId} is already ${this.state}`);
    this.tows.push({ ...tow, recoveryIds: [] });
  }

  addRecovery(id: string, userId: string, atMs: number) {
    if (!this.currentTow) this.startTow({ id, userId, startedAtMs: atMs });
    this.currentTow!.recoveryIds.push(id);
  }

  endTow(releaseId: string, atMs: number) {
    this.currentTow!.release = { id: releaseId, atMs };
  }
}

export class VehicleRegistry {
  private readonly vehiclesByAssignmentId = new Map<string, Vehicle>();

  getVehicle(assignmentId: string) {
    const vehicle =
      this.vehiclesByAssignmentId.get(assignmentId) ??
      new Vehicle(assignmentId);
    this.vehiclesByAssignmentId.set(assignmentId, vehicle);
    return vehicle;
  }

  listVehicles() {
    return [...this.vehiclesByAssignmentId.values()];
  }
}
