import type { OperationInput } from "@/lib/api/types";

export interface Change {
  input: OperationInput;
  userId: string;
  /**
   * What the app reported of the save or the Discard. `interrupted` means that a kill
   * came first.
   */
  state: "interrupted" | "saved" | "discarded" | "possibly_applied";
  /** The user pressed Retry or Discard while the queue showed it as rejected. */
  wasShownRejected: boolean;
}

/** Retry adds empty lists to a report's payload. */
function omitEmptyList(_key: string, value: unknown) {
  return Array.isArray(value) && value.length === 0 ? undefined : value;
}

/** Identifies a change without its operation id, which the code under test assigns. */
export function getChangeKey(input: OperationInput) {
  const payload = "payload" in input ? input.payload : null;
  return JSON.stringify(
    [input.table, input.op, input.record_id, payload],
    omitEmptyList,
  );
}

/** What the users did, recorded outside the app. */
export class ChangeLog {
  /** A reopening is a request, not an operation. */
  readonly agentIdsBySuccessorId = new Map<string, string>();
  private readonly changesByKey = new Map<string, Change>();
  private readonly changesByRecordId = new Map<string, Change[]>();
  private markerCount = 0;

  get changeCount() {
    return this.changesByKey.size;
  }

  /** Unique text, by which the oracle finds a change's effects on the server. */
  createMarker() {
    return `marker-${++this.markerCount}`;
  }

  addChange(userId: string, input: OperationInput) {
    const change: Change = {
      input,
      userId,
      state: "interrupted",
      wasShownRejected: false,
    };
    this.changesByKey.set(getChangeKey(input), change);
    this.changesByRecordId.set(input.record_id, [
      ...this.listRecordChanges(input.record_id),
      change,
    ]);
    return change;
  }

  findChange(input: OperationInput) {
    return this.changesByKey.get(getChangeKey(input));
  }

  listChanges() {
    return [...this.changesByKey.values()];
  }

  /** In the order in which they were made. */
  listRecordChanges(recordId: string) {
    return this.changesByRecordId.get(recordId) ?? [];
  }

  listLaterChanges(change: Change) {
    const changes = this.listRecordChanges(change.input.record_id);
    return changes.slice(changes.indexOf(change) + 1);
  }

  hasDeletion(recordId: string) {
    return this.listRecordChanges(recordId).some(
      ({ input }) => input.op === "delete",
    );
  }
}
