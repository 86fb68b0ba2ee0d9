/** What a user does with a vehicle, where it is possible and their phone offers it. */
import type { Assignment } from "@/lib/api/types";
import {
  getActiveTowEvent,
  getUnreportedRepossession,
} from "@/lib/assignments/towState";
import {
  buildRecoveryCreation,
  createRecoveryFormValues,
  getRecoveryLinks,
  selectRecoveryEvidence,
} from "@/lib/evidence/recoveryForm";
import {
  findCurrentCustodyRecord,
  findCurrentTowId,
  isVehicleReleased,
} from "@/lib/rules/custody";
import {
  countMissingPhotos,
  getAssetPhotos,
  getMissingRecoveryRequirements,
} from "@/lib/rules/recoveryGate";
import { isFieldWorkAllowed, isRecoverable } from "@/lib/rules/statusRules";
import { attachRunList } from "@/lib/runLists/currentRunList";
import { buildPhoneConfirmation } from "@/lib/towing/confirmAssignment";
import { getConfirmationState } from "@/lib/towing/confirmationState";
import {
  buildAcknowledgement,
  listUnacknowledgedAlerts,
} from "@/lib/towing/holdAlerts";
import { buildPoliceNotification } from "@/lib/towing/policeNotification";
import { buildTowEventCreation, getHookContext } from "@/lib/towing/towEvents";
import type {
  SimulatedUser,
  UserAction,
} from "@/test/simulation/SimulatedUser";
import type { Vehicle } from "@/test/simulation/Vehicle";
import {
  buildPhotoCreation,
  buildReportCreation,
  buildSignatureCreations,
} from "@/test/support/operationInputs";

export interface TowContext {
  user: SimulatedUser;
  /** As the user's phone shows it. */
  assignment: Assignment;
  vehicle: Vehicle;
}

export function createTowAction(
  isAvailable: (context: TowContext) => boolean,
  performAction: (context: TowContext) => Promise<unknown>,
): UserAction {
  return async (user, { assignments }) => {
    const context = user.random.pickItem(
      [...assignments.values()]
        .map((assignment) => ({
          user,
          assignment,
          vehicle: user.vehicles.getVehicle(assignment.id),
        }))
        .filter(({ vehicle }) => !vehicle.isLocked && !vehicle.handover)
        .filter(isAvailable),
    );
    if (!context) return;
    context.vehicle.isLocked = true;
    await performAction(context);
    context.vehicle.isLocked = false;
  };
}

/** A manager also acts for whoever has the vehicle. */
export function controlsVehicle({ user, vehicle: { currentTow } }: TowContext) {
  return (
    currentTow !== undefined &&
    (currentTow.userId === user.id || user.isManager)
  );
}

function canHook({ assignment, vehicle }: TowContext) {
  return (
    !vehicle.currentTow &&
    isRecoverable(assignment) &&
    !getActiveTowEvent(assignment)
  );
}

/** Without the server's answer, the user confirms by phone or hooks unconfirmed. */
async function hookVehicle({ user, vehicle, assignment: { id } }: TowContext) {
  const response = await user.requestConfirmation(id);
  const state = await user.phone.getState();
  const assignment = state.assignments.get(id);
  if (!assignment || !canHook({ user, vehicle, assignment })) return;
  const confirmationState = getConfirmationState(assignment, {
    userId: user.id,
    deviceNowMs: Date.now(),
    serverClockOffsetMs: state.serverClockOffsetMs,
    response,
  });
  if (confirmationState.status === "rejected") return;

  const phoneConfirmations =
    !response && user.random.drawBoolean(0.7)
      ? [buildPhoneConfirmation(user.generateId(), id, user.createMarker())]
      : [];
  const confirmationId =
    response && confirmationState.status === "valid"
      ? confirmationState.confirmation.id
      : (phoneConfirmations[0]?.record_id ?? null);
  const hook = buildTowEventCreation(user.generateId(), {
    ...getHookContext(state, assignment),
    assignment_id: id,
    at: new Date().toISOString(),
    event_type: "hooked",
    confirmation_id: confirmationId,
  });
  await user.saveMovement(
    [...phoneConfirmations, attachRunList(hook, state)],
    (startedAtMs) =>
      vehicle.startTow({
        id: hook.record_id,
        userId: user.id,
        startedAtMs,
        hook: { confirmationId },
      }),
  );
}

function canRecover(context: TowContext) {
  const { assignment, vehicle } = context;
  return (
    (!vehicle.currentTow || controlsVehicle(context)) &&
    isRecoverable(assignment) &&
    !isVehicleReleased(assignment)
  );
}

async function addMissingEvidence({ user, assignment }: TowContext) {
  const { id } = assignment;
  const { report, signature } = selectRecoveryEvidence(
    assignment,
    user.phone.account,
  );
  const photoCount = getAssetPhotos(assignment).length;
  const inputs = [
    ...Array.from({ length: countMissingPhotos(assignment, photoCount) }, () =>
      buildPhotoCreation(id),
    ),
    ...(report ? [] : [buildReportCreation(id)]),
    ...(signature ? [] : buildSignatureCreations(id)),
  ];
  for (const input of inputs) {
    const isSaved = await (input.table === "photos"
      ? user.savePhoto(input)
      : user.saveChanges(input));
    if (!isSaved) return;
  }
}

async function recoverVehicle(context: TowContext) {
  const { user, vehicle } = context;
  await addMissingEvidence(context);
  const state = await user.phone.getState();
  const assignment = state.assignments.get(vehicle.assignmentId);
  if (!assignment || !canRecover({ ...context, assignment })) return;
  const evidence = selectRecoveryEvidence(assignment, state.user);
  const links = getRecoveryLinks(evidence);
  if (getMissingRecoveryRequirements(assignment, links).length > 0) return;

  const values = {
    ...createRecoveryFormValues(user.generateId(), assignment, ["Main lot"]),
    location: { lat: null, lng: null, location_text: user.createMarker() },
  };
  const recovery = buildRecoveryCreation(
    assignment,
    values,
    evidence,
    state.serverClockOffsetMs,
  );
  await user.saveMovement([attachRunList(recovery, state)], (atMs) =>
    vehicle.addRecovery(recovery.record_id, user.id, atMs),
  );
}

function canRelease(context: TowContext) {
  const { user, assignment } = context;
  const record = findCurrentCustodyRecord(assignment, user.id);
  return (
    controlsVehicle(context) &&
    record !== undefined &&
    (assignment.status !== "Recovered" || record.created_by === user.id)
  );
}

async function releaseVehicle({ user, assignment, vehicle }: TowContext) {
  const { serverClockOffsetMs } = await user.phone.getState();
  const release = buildTowEventCreation(user.generateId(), {
    assignment_id: assignment.id,
    at: new Date().toISOString(),
    tow_id: findCurrentTowId(assignment, user.id),
    clock_offset_ms: serverClockOffsetMs,
    event_type: "released",
    release_reason: user.createMarker(),
  });
  await user.saveMovement([release], (atMs) =>
    vehicle.endTow(release.record_id, atMs),
  );
}

export const hookParkedVehicle = createTowAction(canHook, hookVehicle);

export const recoverHookedVehicle = createTowAction(
  (context) => controlsVehicle(context) && canRecover(context),
  recoverVehicle,
);

export const recoverAnyVehicle = createTowAction(canRecover, recoverVehicle);

export const releaseWithdrawnVehicle = createTowAction(
  (context) => !isFieldWorkAllowed(context.assignment) && canRelease(context),
  releaseVehicle,
);

export const releaseAnyVehicle = createTowAction(canRelease, releaseVehicle);

export const notifyPolice = createTowAction(
  (context) =>
    controlsVehicle(context) &&
    getUnreportedRepossession(context.assignment) !== null,
  ({ user, assignment }) =>
    user.saveChanges(
      buildPoliceNotification(
        assignment.id,
        findCurrentTowId(assignment, user.id),
        {
          id: user.generateId(),
          agency: user.createMarker(),
          officer: "",
          reference: "",
          notified_at: new Date().toISOString(),
        },
      ),
    ),
);

export const acknowledgeAlerts: UserAction = async (user, state) => {
  const alerts = listUnacknowledgedAlerts(state);
  if (alerts.length > 0)
    await user.saveChanges(...alerts.map(buildAcknowledgement));
};
