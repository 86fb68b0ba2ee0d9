/** A vehicle's way into a lot, and out of it under the client's authorization. */
import {
  buildAuthorizationCreation,
  buildRevocation,
} from "@/lib/releases/authorizationForm";
import { buildHandoverCreation } from "@/lib/releases/handoverForm";
import {
  canRecordLotWork,
  findLotPlacement,
  findLotTowId,
} from "@/lib/rules/lotState";
import {
  findCurrentAuthorization,
  isReleasable,
} from "@/lib/rules/releaseState";
import type { Schemas } from "@/lib/api/types";
import { createAssignmentAction } from "@/test/simulation/createRecordAction";
import {
  controlsVehicle,
  createTowAction,
  type TowContext,
} from "@/test/simulation/towActions";
import {
  buildCreation,
  buildPhotoCreation,
} from "@/test/support/operationInputs";

/** Without `lotId`, the event names a random lot. */
async function buildCustodyEvent(
  { user, assignment }: TowContext,
  event_type: Schemas["CustodyEventPayload"]["event_type"],
  lotId?: string,
) {
  const { company } = await user.phone.getState();
  return buildCreation("custody_events", {
    assignment_id: assignment.id,
    event_type,
    at: new Date().toISOString(),
    tow_id: findLotTowId(assignment)!,
    storage_lot_id: lotId ?? user.random.pickItem(company!.lots)!.id,
    key_count: 1,
    note: user.createMarker(),
  });
}

function canCheckIn(context: TowContext) {
  const { user, assignment } = context;
  return (
    controlsVehicle(context) &&
    canRecordLotWork(user.phone.account, assignment) &&
    findLotTowId(assignment) !== null &&
    findLotPlacement(assignment)?.status !== "stored"
  );
}

export const checkInVehicle = createTowAction(canCheckIn, async (context) => {
  const { user, assignment, vehicle } = context;
  const destinationId = findLotPlacement(assignment)?.event.storage_lot_id;
  const checkIn = await buildCustodyEvent(context, "check_in", destinationId);
  await user.saveMovement([checkIn], () => {
    vehicle.currentTow!.checkInId = checkIn.record_id;
  });
});

function isInLot({ assignment, vehicle }: TowContext) {
  return (
    vehicle.currentTow?.checkInId !== undefined &&
    findLotPlacement(assignment)?.status === "stored"
  );
}

export const moveStoredVehicle = createTowAction(isInLot, async (context) => {
  const { user, assignment, vehicle } = context;
  const eventType = user.random.pickItem([
    "move",
    "transfer",
    "reversal",
  ] as const)!;
  const lotId = findLotPlacement(assignment)!.event.storage_lot_id;
  const event = await buildCustodyEvent(
    context,
    eventType,
    eventType === "transfer" ? undefined : lotId,
  );
  await user.saveMovement([event], () => {
    if (eventType === "reversal") vehicle.currentTow!.checkInId = undefined;
  });
});

export const authorizeRelease = createAssignmentAction(
  (assignment) =>
    findLotPlacement(assignment)?.status === "stored" &&
    !isReleasable(assignment, Date.now()),
  (assignment, { user }) => {
    const id = user.generateId();
    user.vehicles
      .getVehicle(assignment.id)
      .viewsByAuthorizationId.set(id, assignment);
    return buildAuthorizationCreation(assignment, findLotTowId(assignment)!, {
      id,
      initial_hold_count: 0,
      recipient_type: "debtor",
      recipient_name: "Debtor",
      reference: user.createMarker(),
      expires_on: "2999-01-01",
    });
  },
);

export const revokeAuthorization = createAssignmentAction(
  (assignment) => isReleasable(assignment, Date.now()),
  (assignment, { user }) =>
    buildRevocation(findCurrentAuthorization(assignment)!, user.createMarker()),
);

function canHandOver(context: TowContext) {
  return isInLot(context) && isReleasable(context.assignment, Date.now());
}

/** Without the server's answer, the manager waits or hands it over unconfirmed. */
async function handOverVehicle({
  user,
  vehicle,
  assignment: shown,
}: TowContext) {
  const authorization = findCurrentAuthorization(shown)!;
  const check = await user.requestReleaseCheck(authorization);
  if (check ? check.state !== "valid" : user.random.drawBoolean(0.85)) return;
  const assignment = (await user.phone.getState()).assignments.get(shown.id);
  if (
    !assignment ||
    !canHandOver({ user, vehicle, assignment }) ||
    findCurrentAuthorization(assignment)?.id !== authorization.id
  )
    return;

  const signature = buildPhotoCreation(shown.id, { photo_type: "signature" });
  if (!(await user.savePhoto(signature))) return;
  const handover = buildHandoverCreation(
    { authorization, placementEvent: findLotPlacement(assignment)!.event },
    {
      id: user.generateId(),
      authorization_id: authorization.id,
      asset_check: {
        method: "vin_scanned",
        observed_identifier: shown.vin!,
        at: new Date().toISOString(),
      },
      id_check: {
        id_document_type: "drivers_license",
        recipient_name: "Debtor",
      },
      strokes: [],
      photo_ids: [],
    },
    {
      signature_photo_id: signature.record_id,
      confirmed_at: check?.checked_at ?? null,
    },
  );
  await user.saveMovement([handover], (atMs) => {
    vehicle.handover = {
      id: handover.record_id,
      authorizationId: authorization.id,
      atMs,
    };
  });
}

export const handOverStoredVehicle = createTowAction(
  canHandOver,
  handOverVehicle,
);
