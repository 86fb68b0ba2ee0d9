/** What to do about work that a hold or reassignment rejected, by the assignment's current state. */
import { FAILURE_MESSAGES } from "@/lib/api/failureMessages";
import type { Assignment, User } from "@/lib/api/types";
import { hasVehicle, isRecoveryReleased } from "@/lib/rules/custody";
import { isRemoved } from "@/lib/rules/statusRules";
import { getAggregateTable } from "@/lib/store/operationRules";
import type { OfflineState } from "@/lib/store/types";
import { describeItemFailure } from "@/lib/syncQueue/itemActions";
import type { QueueItem } from "@/lib/syncQueue/queueItems";

const NEXT_STEP_MESSAGES = {
  retry: "This assignment is back in your list. Retry to send your work.",
  retry_recovery:
    "This order is active again. If you still have the vehicle, retry to record the recovery. If you put it back, record its release.",
  await_reassignment:
    "This assignment isn’t yours now. Ask the office to give it back, then retry.",
  await_release:
    "This assignment is on hold. Do not recover. If the office releases the hold, you can retry.",
  discard_released:
    "The vehicle was released, so this recovery can only be discarded.",
  already_recovered: FAILURE_MESSAGES.already_recovered,
  closed: FAILURE_MESSAGES.assignment_closed,
};

type NextStep = keyof typeof NEXT_STEP_MESSAGES;

type StepContext = Pick<OfflineState, "assignments" | "user">;

/** Null when the rejection's own message still applies. */
function getItemNextStep(
  { source, state, failure, aggregateId }: QueueItem,
  { assignments, user }: StepContext,
): NextStep | null {
  if (state !== "rejected" || !aggregateId) return null;
  if (failure?.code === "vehicle_released") return "discard_released";
  if (failure?.code !== "not_found" && failure?.code !== "assignment_on_hold")
    return null;

  const assignment = assignments.get(aggregateId);
  if (!assignment || isRemoved(assignment))
    return user.role === "agent" && isAssignmentWork(source)
      ? "await_reassignment"
      : null;
  if (source.type !== "operation") return "retry";

  const { operation } = source.queued;
  if (operation.table !== "recoveries")
    // For an update or deletion of evidence, `not_found` may name that evidence.
    return operation.op === "create" || operation.table === "assignments"
      ? "retry"
      : null;
  if (isRecoveryReleased(assignment, operation)) return "discard_released";
  if (assignment.recovery) return "already_recovered";
  if (assignment.status === "Closed") return "closed";
  return assignment.status === "OnHold" ? "await_release" : "retry_recovery";
}

function isAssignmentWork(source: QueueItem["source"]): boolean {
  return (
    source.type !== "operation" ||
    getAggregateTable(source.queued.operation) === "assignments"
  );
}

/** Of one aggregate's items, the one whose rejection matters most. */
function getMainItem(items: QueueItem[]): QueueItem | undefined {
  const operationItems = items.filter(
    ({ source }) => source.type === "operation",
  );
  return (
    items
      .filter(
        ({ source }) =>
          source.type === "operation" &&
          source.queued.operation.table === "recoveries",
      )
      .at(-1) ??
    operationItems[0] ??
    items[0]
  );
}

/** `items` belong to one aggregate. */
export function getNextStep(
  items: QueueItem[],
  context: StepContext,
): NextStep | null {
  const item = getMainItem(items);
  return item ? getItemNextStep(item, context) : null;
}

export function isRetryDue(nextStep: NextStep | null): boolean {
  return nextStep === "retry" || nextStep === "retry_recovery";
}

/** The message of `nextStep`, or else of the failure of `items`. */
export function describeNextStep(
  items: QueueItem[],
  nextStep: NextStep | null,
): string | null {
  if (nextStep) return NEXT_STEP_MESSAGES[nextStep];
  const item = getMainItem(items);
  return item ? describeItemFailure(item) : null;
}

/** The author of a rejected recovery who still has the vehicle, while a retry can succeed. */
export function findRejectedRecoveryAuthorId(
  assignment: Assignment,
): string | undefined {
  if (assignment.recovery || assignment.status === "Closed") return undefined;
  return assignment.timeline_notes.find(
    ({ is_flagged, source_table, by }) =>
      is_flagged && source_table === "recoveries" && hasVehicle(assignment, by),
  )?.by;
}

export function describeManagerNextStep(
  assignment: Assignment,
  author: User,
): string {
  const name = author.display_name;
  const steps = [
    author.role === "agent" &&
      assignment.agent_id !== author.id &&
      `assign this back to ${name}`,
    assignment.status === "OnHold" && "release the hold",
  ].filter(Boolean);
  return steps.length > 0
    ? `To accept it, ${steps.join(" and ")}, then ask ${name} to retry. Otherwise have them release the vehicle.`
    : `Ask ${name} to retry it from their sync queue.`;
}
