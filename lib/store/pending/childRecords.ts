import type { OperationContext } from "@/lib/store/pending/types";

interface ChildRecord {
  id: string;
}

interface EvidenceFields extends ChildRecord {
  created_by: string;
  received_at: string;
}

/** The fields that the server adds to an evidence payload. */
export function getEvidenceFields(
  recordId: string,
  { user, timestamp }: OperationContext,
): EvidenceFields {
  return { id: recordId, created_by: user.id, received_at: timestamp };
}

export function findRecord<Row extends ChildRecord>(
  records: readonly Row[],
  recordId: string | null | undefined,
): Row | undefined {
  return records.find(({ id }) => id === recordId);
}

export function hasRecord(
  records: readonly ChildRecord[],
  recordId: string,
): boolean {
  return records.some(({ id }) => id === recordId);
}

/** After a lost response, a pull brings the record while its operation is pending. */
export function appendIfAbsent<Row extends ChildRecord>(
  records: Row[],
  record: NoInfer<Row>,
): Row[] {
  return hasRecord(records, record.id) ? records : [...records, record];
}

export function excludeRecord<Row extends ChildRecord>(
  records: Row[],
  recordId: string,
): Row[] {
  return records.filter(({ id }) => id !== recordId);
}

/** Omits the removed records, which stay for the history. */
export function listCurrentRecords<Row extends { removed_at: string | null }>(
  records: readonly Row[],
): Row[] {
  return records.filter(({ removed_at }) => removed_at === null);
}
