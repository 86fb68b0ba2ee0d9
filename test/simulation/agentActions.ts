import { isRecoverable } from "@/lib/rules/statusRules";
import {
  buildAcknowledgement,
  listUnacknowledgedAlerts,
} from "@/lib/towing/holdAlerts";
import { FIELD_ACTION_WEIGHTS } from "@/test/simulation/fieldActions";
import { editNotes } from "@/test/simulation/managerActions";
import type { UserAction } from "@/test/simulation/SimulatedUser";
import { buildRunListCreation } from "@/test/support/operationInputs";

const performFieldAction: UserAction = async (user, { assignments }) => {
  const assignment = user.random.pickItem(
    [...assignments.values()].filter(isRecoverable),
  );
  const performAction = user.random.pickWeighted(FIELD_ACTION_WEIGHTS);
  if (assignment) await performAction(user, assignment);
};

const saveRunList: UserAction = async (user, { assignments, runLists }) => {
  const stopAssignmentIds = [...assignments.values()]
    .filter(
      (assignment) => isRecoverable(assignment) && user.random.drawBoolean(0.7),
    )
    .map(({ id }) => id);
  const creation = buildRunListCreation(stopAssignmentIds, {
    name: user.createMarker(),
  });
  const runList = user.random.pickItem([...runLists.values(), undefined]);
  await user.saveChanges(
    runList ? { ...creation, op: "update", record_id: runList.id } : creation,
  );
};

const deleteRunList: UserAction = async (user, { runLists }) => {
  const record_id = user.random.pickItem([...runLists.keys()]);
  if (record_id)
    await user.saveChanges({ table: "run_lists", op: "delete", record_id });
};

const acknowledgeAlerts: UserAction = async (user, state) => {
  await user.saveChanges(
    ...listUnacknowledgedAlerts(state).map(buildAcknowledgement),
  );
};

export const AGENT_ACTION_WEIGHTS: [UserAction, number][] = [
  [performFieldAction, 45],
  [editNotes, 10],
  [saveRunList, 6],
  [deleteRunList, 2],
  [acknowledgeAlerts, 5],
  [(user) => user.retryRejectedOperation(), 10],
  [(user) => user.discardRejectedOperation(), 6],
];
