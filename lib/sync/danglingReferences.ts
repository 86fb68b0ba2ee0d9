/** The server rejects an operation that references a discarded or deleted record. */
import type { Assignment, SyncOperation } from "@/lib/api/types";
import { hasRecord } from "@/lib/store/pending/childRecords";
import type { QueuedOperation } from "@/lib/store/types";

/** Removes the optional references to records in neither `assignment` nor `retried`. */
export function removeDanglingReferences(
  operation: SyncOperation,
  assignment: Assignment,
  retried: readonly QueuedOperation[],
): SyncOperation {
  const isKnownRecord = (recordId: string): boolean =>
    hasRecord(assignment.photos, recordId) ||
    hasRecord(assignment.signatures, recordId) ||
    retried.some((queued) => queued.operation.record_id === recordId);
  const unlinkUnknownPhoto = <Row extends { photo_id?: string | null }>(
    row: Row,
  ): Row =>
    row.photo_id && !isKnownRecord(row.photo_id)
      ? { ...row, photo_id: null }
      : row;

  if (operation.table === "attempts" && operation.op === "create")
    return { ...operation, payload: unlinkUnknownPhoto(operation.payload) };
  if (operation.table === "property_items" && operation.op === "create")
    return { ...operation, payload: unlinkUnknownPhoto(operation.payload) };
  if (operation.table === "property_items")
    return { ...operation, payload: unlinkUnknownPhoto(operation.payload) };
  if (operation.table === "property_dispositions")
    return { ...operation, payload: unlinkUnknownPhoto(operation.payload) };
  if (operation.table === "handovers") {
    const photo_ids = operation.payload.photo_ids.filter(isKnownRecord);
    return { ...operation, payload: { ...operation.payload, photo_ids } };
  }
  if (operation.table === "condition_reports" && operation.op !== "delete") {
    const { payload } = operation;
    return {
      ...operation,
      payload: {
        ...payload,
        damage_items: payload.damage_items?.map(unlinkUnknownPhoto) ?? [],
        signature_ids: payload.signature_ids?.filter(isKnownRecord) ?? [],
      },
    };
  }
  return operation;
}
