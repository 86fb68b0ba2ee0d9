import sortBy from "lodash/sortBy";

import type { Assignment, AssignmentStatus, Schemas } from "@/lib/api/types";
import {
  buildFlagResolution,
  canDeleteAssignment,
  getUnresolvedFlags,
} from "@/lib/rules/statusRules";
import { findOpenTowRequest } from "@/lib/rules/towRequests";
import type { OfflineState } from "@/lib/store/types";
import { CLIENT_NAME } from "@/test/simulation/companySetup";
import { createAssignmentAction } from "@/test/simulation/createRecordAction";
import {
  DETAIL_ACTION_WEIGHTS,
  resolveIncident,
} from "@/test/simulation/detailActions";
import {
  clearRestriction,
  placeLinkHold,
  placeRestriction,
} from "@/test/simulation/holdActions";
import {
  authorizeRelease,
  checkInVehicle,
  handOverStoredVehicle,
  moveStoredVehicle,
  revokeAuthorization,
} from "@/test/simulation/lotActions";
import {
  correctJurisdiction,
  recordNoticeEvent,
  revertNoticeEvent,
} from "@/test/simulation/noticeActions";
import {
  handPropertyToPolice,
  INVENTORY_ACTION_WEIGHTS,
} from "@/test/simulation/propertyActions";
import type {
  SimulatedUser,
  UserAction,
} from "@/test/simulation/SimulatedUser";
import {
  acknowledgeAlerts,
  hookParkedVehicle,
  recoverHookedVehicle,
  releaseAnyVehicle,
  releaseWithdrawnVehicle,
} from "@/test/simulation/towActions";
import { cancelTowRequest } from "@/test/simulation/towRequestActions";
import { voidAnyRecovery } from "@/test/simulation/voidActions";
import {
  buildAssignmentCreation,
  buildAssignmentDeletion,
  buildAssignmentUpdate,
} from "@/test/support/operationInputs";

/** Few enough that the users often change the same assignment. */
const MAX_ACTIVE_ASSIGNMENT_COUNT = 8;
const BULK_HOLD_SIZE = 3;
/** Few enough that a restriction often reaches another assignment through its VIN. */
const VIN_COUNT = 20;

function listAssignments(
  { assignments }: OfflineState,
  statuses: AssignmentStatus[],
) {
  return [...assignments.values()].filter(({ status }) =>
    statuses.includes(status),
  );
}

function pickOtherAgentId(
  user: SimulatedUser,
  { users }: OfflineState,
  agentId: string | null,
) {
  const agents = [...users.values()].filter(
    ({ id, role }) => role === "agent" && id !== agentId,
  );
  // The order of `users` depends on their random ids.
  return user.random.pickItem(sortBy(agents, "display_name"))!.id;
}

export const createAssignment: UserAction = async (user, state) => {
  if (
    listAssignments(state, ["Open", "Located", "OnHold"]).length >=
    MAX_ACTIVE_ASSIGNMENT_COUNT
  )
    return;
  await user.saveChanges(
    buildAssignmentCreation({
      case_number: user.createMarker(),
      client_name: CLIENT_NAME,
      vin: `1HGCM82633A${100_000 + user.random.drawInteger(1, VIN_COUNT)}`,
      agent_id: pickOtherAgentId(user, state, null),
    }),
  );
};

function createUpdateAction(
  statuses: AssignmentStatus[],
  buildChanges: (
    user: SimulatedUser,
    state: OfflineState,
    assignment: Assignment,
  ) => Schemas["AssignmentChanges"],
) {
  return createAssignmentAction(
    ({ status }) => statuses.includes(status),
    (assignment, { user, state }) =>
      buildAssignmentUpdate(assignment, buildChanges(user, state, assignment)),
  );
}

export const editNotes = createUpdateAction(
  ["Open", "Located", "OnHold"],
  (user) => ({
    notes: user.createMarker(),
  }),
);

function buildReassignment(
  user: SimulatedUser,
  state: OfflineState,
  { agent_id }: Assignment,
) {
  return {
    agent_id: pickOtherAgentId(user, state, agent_id),
    notes: user.createMarker(),
  };
}

const reassignAssignment = createUpdateAction(
  ["Open", "Located"],
  buildReassignment,
);

const chooseDriver = createAssignmentAction(
  (assignment) => findOpenTowRequest(assignment)?.state === "requested",
  (assignment, { user, state }) =>
    buildAssignmentUpdate(
      assignment,
      buildReassignment(user, state, assignment),
    ),
);

const holdAssignment = createUpdateAction(
  ["Open", "Located", "Recovered", "OnHold"],
  (user) => ({
    status: "OnHold",
    status_note: user.createMarker(),
  }),
);

const releaseHold = createUpdateAction(["OnHold"], (user) => ({
  status: "Open",
  status_note: user.createMarker(),
}));

const closeAssignment = createUpdateAction(
  ["Located", "Recovered", "OnHold"],
  (user) => ({
    status: "Closed",
    close_reason: "paid",
    status_note: user.createMarker(),
  }),
);

const holdSeveralAssignments: UserAction = async (user, state) => {
  const holds = listAssignments(state, ["Open", "Located"])
    .slice(0, BULK_HOLD_SIZE)
    .map((assignment) =>
      buildAssignmentUpdate(assignment, {
        status: "OnHold",
        status_note: user.createMarker(),
      }),
    );
  await user.saveChanges(...holds);
};

export const deleteAssignment: UserAction = async (user, state) => {
  const assignment = user.random.pickItem(
    listAssignments(state, ["Open"]).filter((candidate) =>
      canDeleteAssignment(state.user, candidate),
    ),
  );
  if (assignment)
    await user.saveChanges(
      buildAssignmentDeletion(assignment.id, assignment.version),
    );
};

export const resolveFlag: UserAction = async (user, { assignments }) => {
  const note = user.random.pickItem(
    [...assignments.values()].flatMap(getUnresolvedFlags),
  );
  if (note) await user.saveChanges(buildFlagResolution(note));
};

/** Each assignment has its own `Vehicle`, so only one that the company no longer has. */
const reopenAccount: UserAction = async (user, state) => {
  const assignment = user.random.pickItem(
    listAssignments(state, ["Closed"]).filter(({ id }) => {
      const { currentTow, handover } = user.vehicles.getVehicle(id);
      return !currentTow || handover;
    }),
  );
  if (assignment)
    await user.reopenAccount(
      assignment.id,
      pickOtherAgentId(user, state, null),
    );
};

export const MANAGER_ACTION_WEIGHTS: [UserAction, number][] = [
  [createAssignment, 20],
  [editNotes, 16],
  [reassignAssignment, 12],
  [holdAssignment, 18],
  [holdSeveralAssignments, 1],
  [releaseHold, 50],
  [closeAssignment, 8],
  [deleteAssignment, 4],
  [resolveFlag, 30],
  [hookParkedVehicle, 5],
  [recoverHookedVehicle, 1],
  [releaseWithdrawnVehicle, 4],
  [releaseAnyVehicle, 4],
  [voidAnyRecovery, 6],
  [reopenAccount, 8],
  [placeRestriction, 1],
  [clearRestriction, 10],
  [placeLinkHold, 2],
  ...DETAIL_ACTION_WEIGHTS,
  [resolveIncident, 3],
  [chooseDriver, 60],
  [cancelTowRequest, 1],
  [recordNoticeEvent, 4],
  [revertNoticeEvent, 1],
  [correctJurisdiction, 1],
  [checkInVehicle, 8],
  [moveStoredVehicle, 3],
  ...INVENTORY_ACTION_WEIGHTS,
  [handPropertyToPolice, 3],
  [authorizeRelease, 16],
  [revokeAuthorization, 3],
  [handOverStoredVehicle, 45],
  [acknowledgeAlerts, 4],
  [(user) => user.retryRejectedOperation(), 6],
  [(user) => user.discardRejectedOperation(), 8],
  [(user) => user.discardPendingOperation(), 6],
];
