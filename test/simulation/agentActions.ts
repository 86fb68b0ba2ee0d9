import { isRecoverable } from "@/lib/rules/statusRules";
import { FIELD_ACTION_WEIGHTS } from "@/test/simulation/fieldActions";
import { editNotes } from "@/test/simulation/managerActions";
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
  [createRunList, 2],
  [updateRunList, 5],
  [deleteRunList, 1],
  [acknowledgeAlerts, 5],
  [(user) => user.retryRejectedOperation(), 6],
  [(user) => user.discardRejectedOperation(), 6],
  [(user) => user.discardPendingOperation(), 6],
];
