/** Which draft report a user continues, and how its local and synced copies merge. */
import isEqual from "fast-deep-equal";

import type { Assignment } from "@/lib/api/types";
import {
  createReportFormValues,
  EMPTY_CONTENT,
  findReport,
  formatFields,
  getFormContent,
  normalizeContent,
} from "@/lib/evidence/reportContent";
import type { ReportFormValues } from "@/lib/evidence/reportForm";
import type { UserSession } from "@/lib/session/types";
import type { QueuedOperation } from "@/lib/store/types";

export interface ReportDraftReference {
  reportId: string;
  draftKey: string;
}

/** A new report may have no record yet, so its draft is keyed by the assignment. */
export function getNewReportDraftKey(assignmentId: string): string {
  return `new_report:${assignmentId}`;
}

/** Finds the user's draft with `reportId`, or their latest when `reportId` is undefined. */
export function findReportDraft(
  { drafts, store }: Pick<UserSession, "drafts" | "store">,
  assignment: Assignment,
  reportId?: string,
): ReportDraftReference | null {
  const isRequested = (id: string): boolean =>
    reportId === undefined || id === reportId;

  const draftKey = getNewReportDraftKey(assignment.id);
  const localId = drafts.getDraft<ReportFormValues>(draftKey)?.id;
  if (
    localId &&
    isRequested(localId) &&
    !isReportSubmitted(assignment, localId)
  ) {
    return { reportId: localId, draftKey };
  }

  const { user } = store.getState();
  const storedDraft = assignment.condition_reports
    .filter(
      ({ id, state, created_by }) =>
        state === "draft" && created_by === user.id && isRequested(id),
    )
    .at(-1);
  return storedDraft
    ? { reportId: storedDraft.id, draftKey: `report:${storedDraft.id}` }
    : null;
}

export function isReportSubmitted(
  assignment: Assignment,
  reportId: string,
): boolean {
  return findReport(assignment, reportId)?.state === "submitted";
}

/** If another device has changed the report, only the fields entered since are restored. */
export function restoreReportDraft(
  assignment: Assignment,
  storedDraft: ReportFormValues,
  queuedOperations: readonly QueuedOperation[],
): ReportFormValues {
  // A draft that an earlier release stored lacks the fields added since.
  const baseContent = normalizeContent(assignment, {
    ...EMPTY_CONTENT,
    ...storedDraft.baseContent,
  });
  const baseFields = formatFields(baseContent);
  const draft = { ...baseFields, ...storedDraft, baseContent };

  const syncedValues = createReportFormValues(assignment, draft.id);
  if (
    isEqual(syncedValues.baseContent, baseContent) ||
    queuedOperations.some(({ operation }) => operation.record_id === draft.id)
  ) {
    return draft;
  }
  const { signature_ids, ...fields } = formatFields(
    getFormContent(assignment, draft),
  );
  const enteredEntries = Object.entries(fields).filter(
    ([name, value]) => !isEqual(value, Reflect.get(baseFields, name)),
  );
  const input = Object.fromEntries(enteredEntries);
  // A reading keeps the unit in which it was entered.
  if ("odometer" in input) input.odometer_unit = fields.odometer_unit;
  return { ...syncedValues, ...input };
}
