import type { Assignment } from "@/lib/api/types";
import {
  canRecordLotWork,
  findInventoryTowId,
  findLotTowId,
  isInventoryTaken,
} from "@/lib/rules/lotState";
import { listHeldItems } from "@/lib/rules/property";
import {
  createAssignmentAction,
  createRecordAction,
} from "@/test/simulation/createRecordAction";
import type {
  SimulatedUser,
  UserAction,
} from "@/test/simulation/SimulatedUser";
import { buildCreation } from "@/test/support/operationInputs";

function canSearchVehicle(assignment: Assignment, user: SimulatedUser) {
  return (
    canRecordLotWork(user.phone.account, assignment) &&
    findLotTowId(assignment) !== null
  );
}

export const takeInventory = createAssignmentAction(
  (assignment, user) =>
    canSearchVehicle(assignment, user) && !isInventoryTaken(assignment),
  (assignment) =>
    buildCreation("property_inventories", {
      assignment_id: assignment.id,
      tow_id: findInventoryTowId(assignment)!,
      taken_at: new Date().toISOString(),
    }),
);

export const addPropertyItem = createAssignmentAction(
  canSearchVehicle,
  ({ id }, { user }) =>
    buildCreation("property_items", {
      assignment_id: id,
      description: user.createMarker(),
    }),
);

export const editPropertyItem = createRecordAction(
  (assignment, user) =>
    canRecordLotWork(user.phone.account, assignment)
      ? listHeldItems(assignment)
      : [],
  ({ id, assignment_id }, { user }) => ({
    table: "property_items",
    op: "update",
    record_id: id,
    payload: { assignment_id, bin: user.createMarker() },
  }),
);

export const handPropertyToPolice = createRecordAction(
  listHeldItems,
  ({ id, assignment_id }, { user }) =>
    buildCreation("property_dispositions", {
      assignment_id,
      outcome: "handed_to_police" as const,
      item_ids: [id],
      at: new Date().toISOString(),
      recipient_name: "Officer",
      receipt_number: user.createMarker(),
    }),
);

export const INVENTORY_ACTION_WEIGHTS: [UserAction, number][] = [
  [takeInventory, 1],
  [addPropertyItem, 2],
  [editPropertyItem, 1],
];
