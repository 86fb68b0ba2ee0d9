import { buildRecoveryVoid } from "@/lib/evidence/recoveryVoid";
import { createTowAction, type TowContext } from "@/test/simulation/towActions";

/** Managers void a recovery once, and only one that the server has accepted. */
function canVoid({ assignment: { recovery }, vehicle }: TowContext) {
  return recovery !== null && !vehicle.voidedRecoveryIds.has(recovery.id);
}

/** A vehicle that was not taken is modeled as a tow that ends with the void. */
async function voidRecovery({ user, assignment, vehicle }: TowContext) {
  const recovery = assignment.recovery!;
  const { queuedOperations } = await user.phone.getState();
  if (queuedOperations.some((row) => row.operation.record_id === recovery.id))
    return;
  const endsTow =
    vehicle.currentTow?.id === (recovery.tow_id ?? recovery.id) &&
    user.random.drawBoolean(0.5);
  const void_reason = user.createMarker();
  const { trueTimeMs } = user.phone.environment.clock;
  const isSaved = await user.saveChanges(
    buildRecoveryVoid(recovery, { void_reason, was_vehicle_taken: !endsTow }),
  );
  // The recovery's id is stored in any case, so the marker shows an interrupted save.
  if (!isSaved && !user.phone.hasStoredRecord(JSON.stringify(void_reason)))
    return;
  vehicle.voidedRecoveryIds.add(recovery.id);
  if (endsTow) vehicle.endTow(recovery.id, trueTimeMs);
}

export const voidAnyRecovery = createTowAction(canVoid, voidRecovery);
