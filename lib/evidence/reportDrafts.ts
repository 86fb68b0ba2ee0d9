/** Which draft report a user continues, and whether its local or synced copy is newer. */
import isEqual from "fast-deep-equal";

import type { Assignment } from "@/lib/api/types";
import {
  findReport,
  getStoredContent,
  hasUnqueuedChanges,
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

/** True when the server has all of `values`, and another device has changed the report since. */
export function isLocalDraftOutdated(
  assignment: Assignment,
  values: ReportFormValues,
  queuedOperations: readonly QueuedOperation[],
): boolean {
  if (hasUnqueuedChanges(assignment, values)) return false;
  if (
    queuedOperations.some(({ operation }) => operation.record_id === values.id)
  )
    return false;
  return !isEqual(
    getStoredContent(assignment, values.id),
    normalizeContent(assignment, values.baseContent),
  );
}
