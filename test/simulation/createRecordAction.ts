import type { Assignment, OperationInput } from "@/lib/api/types";
import type { OfflineState } from "@/lib/store/types";
import type {
  SimulatedUser,
  UserAction,
} from "@/test/simulation/SimulatedUser";

interface RecordContext {
  user: SimulatedUser;
  state: OfflineState;
  assignment: Assignment;
}

/** Saves one operation on a random target, if any assignment on the phone has one. */
export function createRecordAction<Target>(
  listTargets: (assignment: Assignment, user: SimulatedUser) => Target[],
  buildInput: (target: Target, context: RecordContext) => OperationInput,
): UserAction {
  return async (user, state) => {
    const option = user.random.pickItem(
      [...state.assignments.values()].flatMap((assignment) =>
        listTargets(assignment, user).map((target) => ({ target, assignment })),
      ),
    );
    if (!option) return;
    const { target, assignment } = option;
    await user.saveChanges(buildInput(target, { user, state, assignment }));
  };
}

export function createAssignmentAction(
  isAvailable: (assignment: Assignment, user: SimulatedUser) => boolean,
  buildInput: (
    assignment: Assignment,
    context: RecordContext,
  ) => OperationInput,
) {
  return createRecordAction(
    (assignment, user) => (isAvailable(assignment, user) ? [assignment] : []),
    buildInput,
  );
}
