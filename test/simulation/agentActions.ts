import { isRecoverable } from "@/lib/rules/statusRules";
import {
  buildAcknowledgement,
  listUnacknowledgedAlerts,
} from "@/lib/towing/holdAlerts";
import { FIELD_ACTION_WEIGHTS } from "@/test/simulation/fieldActions";
import { editNotes } from "@/test/simulation/managerActions";
import {
  createRunList,
  deleteRunList,
  updateRunList,
} from "@/test/simulation/runListActions";
import type { UserAction } from "@/test/simulation/SimulatedUser";

const performFieldAction: UserAction = async (user, { assignments }) => {
  const assignment = user.random.pickItem(
    [...assignments.values()].filter(isRecoverable),
  );
  const performAction = user.random.pickWeighted(FIELD_ACTION_WEIGHTS);
  if (assignment) await performAction(user, assignment);
};

const acknowledgeAlerts: UserAction = async (user, state) => {
  await user.saveChanges(
    ...listUnacknowledgedAlerts(state).map(buildAcknowledgement),
  );
};

export const AGENT_ACTION_WEIGHTS: [UserAction, number][] = [
  [performFieldAction, 45],
  [editNotes, 10],
  [createRunList, 2],
  [updateRunList, 5],
  [deleteRunList, 1],
  [acknowledgeAlerts, 5],
  [(user) => user.retryRejectedOperation(), 10],
  [(user) => user.discardRejectedOperation(), 6],
];
