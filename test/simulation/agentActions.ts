import { isRecoverable } from "@/lib/rules/statusRules";
import {
  DETAIL_ACTION_WEIGHTS,
  reportIncident,
} from "@/test/simulation/detailActions";
import { FIELD_ACTION_WEIGHTS } from "@/test/simulation/fieldActions";
import { checkInVehicle } from "@/test/simulation/lotActions";
import { editNotes } from "@/test/simulation/managerActions";
import { INVENTORY_ACTION_WEIGHTS } from "@/test/simulation/propertyActions";
import {
  createRunList,
  deleteRunList,
  updateRunList,
} from "@/test/simulation/runListActions";
import type { UserAction } from "@/test/simulation/SimulatedUser";
import {
  acknowledgeAlerts,
  hookParkedVehicle,
  notifyPolice,
  recoverAnyVehicle,
  recoverHookedVehicle,
  releaseAnyVehicle,
  releaseWithdrawnVehicle,
} from "@/test/simulation/towActions";
import {
  answerTowRequest,
  cancelTowRequest,
  requestTow,
} from "@/test/simulation/towRequestActions";

const performFieldAction: UserAction = async (user, { assignments }) => {
  const assignment = user.random.pickItem(
    [...assignments.values()].filter(isRecoverable),
  );
  const performAction = user.random.pickWeighted(FIELD_ACTION_WEIGHTS);
  if (assignment) await performAction(user, assignment);
};

export const AGENT_ACTION_WEIGHTS: [UserAction, number][] = [
  [performFieldAction, 44],
  [editNotes, 8],
  [hookParkedVehicle, 16],
  [recoverHookedVehicle, 2],
  [recoverAnyVehicle, 1],
  [releaseWithdrawnVehicle, 14],
  [releaseAnyVehicle, 10],
  [notifyPolice, 3],
  ...DETAIL_ACTION_WEIGHTS,
  [reportIncident, 2],
  [requestTow, 24],
  [answerTowRequest, 60],
  [cancelTowRequest, 2],
  [checkInVehicle, 6],
  ...INVENTORY_ACTION_WEIGHTS,
  [createRunList, 2],
  [updateRunList, 5],
  [deleteRunList, 1],
  [acknowledgeAlerts, 5],
  [(user) => user.retryRejectedOperation(), 6],
  [(user) => user.discardRejectedOperation(), 6],
  [(user) => user.discardPendingOperation(), 6],
];
