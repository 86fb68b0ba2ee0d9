import { INITIAL_EPOCH } from "@/constants/sync";
import type { SyncOperation } from "@/lib/api/types";
import { isWithdrawal } from "@/lib/store/operationRules";

/** A restore of the server starts an epoch. The two differ until the full sync after it ends. */
export interface Epochs {
  cursor_epoch: string;
  /** That of the oldest records on screen, under which a new operation is made. */
  records_epoch: string;
}

export function parseEpochs(metadata: ReadonlyMap<string, unknown>): Epochs {
  function parseEpoch(name: keyof Epochs): string {
    const value = metadata.get(name);
    return typeof value === "string" ? value : INITIAL_EPOCH;
  }
  return {
    cursor_epoch: parseEpoch("cursor_epoch"),
    records_epoch: parseEpoch("records_epoch"),
  };
}

export function isFromOtherEpoch(
  { epoch = INITIAL_EPOCH }: SyncOperation,
  { cursor_epoch }: Epochs,
): boolean {
  return epoch !== cursor_epoch;
}

/** Whether the operation will conflict, whatever its `version`. It must not hide a hold. */
export function hasEpochConflict(
  operation: SyncOperation,
  epochs: Epochs,
): boolean {
  return (
    isFromOtherEpoch(operation, epochs) &&
    "version" in operation &&
    !isWithdrawal(operation)
  );
}
