/** Predicts which part of an update or deletion conflicts with another device's changes. */
import type { Assignment, Schemas } from "@/lib/api/types";
import type { DeviceOperationContext } from "@/lib/store/pending/types";

/**
 * The latest `version` made by another user or device, or 0 if there is none. A cached
 * record without `updated_by_device_id` counts as another device's.
 */
export function getLastForeignVersion(
  assignment: Assignment,
  { user, deviceId }: DeviceOperationContext,
): number {
  const isLatestAuthor =
    assignment.updated_by === user.id &&
    assignment.updated_by_device_id === deviceId;
  return isLatestAuthor
    ? assignment.previous_author_version
    : assignment.version;
}

/** Returns all of `payload` unless `version` is stale. Then only a hold or a close applies. */
export function filterApplicableChanges(
  assignment: Assignment,
  { version, payload }: Schemas["UpdateAssignmentOperation"],
  context: DeviceOperationContext,
): Schemas["AssignmentChanges"] {
  if (version >= getLastForeignVersion(assignment, context)) return payload;

  const { status, status_note, close_reason } = payload;
  // The app sends `close_reason` exactly when its user sees no recovery.
  const isRecoveryUnseen =
    assignment.recovery !== null && close_reason !== undefined;
  return status === "OnHold" || (status === "Closed" && !isRecoveryUnseen)
    ? { status, status_note, close_reason }
    : {};
}

/** Whether another device has made a version that the deleting user did not see. */
export function isDeletionStale(
  assignment: Assignment,
  { version }: Schemas["DeleteAssignmentOperation"],
  context: DeviceOperationContext,
): boolean {
  return (version ?? 1) < getLastForeignVersion(assignment, context);
}
