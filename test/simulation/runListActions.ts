import sortBy from "lodash/sortBy";

import type { Assignment, RunList } from "@/lib/api/types";
import { isRecoverable } from "@/lib/rules/statusRules";
import {
  buildRunListUpdate,
  listAssignmentIds,
  listMoves,
} from "@/lib/runLists/runListOperations";
import type {
  SimulatedUser,
  UserAction,
} from "@/test/simulation/SimulatedUser";
import { buildRunListCreation } from "@/test/support/operationInputs";

function sampleIds(user: SimulatedUser, ids: string[], probability: number) {
  return ids.filter(() => user.random.drawBoolean(probability));
}

function listRecoverableIds(assignments: ReadonlyMap<string, Assignment>) {
  return [...assignments.values()].filter(isRecoverable).map(({ id }) => id);
}

/** Sorted, because the order in which the server changes lists depends on their ids. */
function pickRunList(
  user: SimulatedUser,
  runLists: ReadonlyMap<string, RunList>,
) {
  return user.random.pickItem(sortBy([...runLists.values()], "name"));
}

export const createRunList: UserAction = async (user, { assignments }) => {
  const assignmentIds = sampleIds(user, listRecoverableIds(assignments), 0.7);
  await user.saveChanges(
    buildRunListCreation(assignmentIds, { name: user.createMarker() }),
  );
};

export const updateRunList: UserAction = async (user, state) => {
  const runList = pickRunList(user, state.runLists);
  if (!runList) return;
  const listedIds = listAssignmentIds(runList);
  const unlistedIds = listRecoverableIds(state.assignments).filter(
    (id) => !listedIds.includes(id),
  );
  await user.saveChanges(
    buildRunListUpdate(runList.id, {
      name: user.createMarker(),
      removed_assignment_ids: sampleIds(user, listedIds, 0.2),
      added_assignment_ids: sampleIds(user, unlistedIds, 0.5),
      moves: listMoves(sampleIds(user, listedIds, 0.3)),
    }),
  );
};

export const deleteRunList: UserAction = async (user, { runLists }) => {
  const record_id = pickRunList(user, runLists)?.id;
  if (record_id)
    await user.saveChanges({ table: "run_lists", op: "delete", record_id });
};
