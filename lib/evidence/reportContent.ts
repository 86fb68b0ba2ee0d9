/** Conversions between a report's form values, content and operations. */
import isEqual from "fast-deep-equal";

import { MAX_NOTE_LENGTH } from "@/constants/limits";
import type {
  Assignment,
  ConditionReport,
  OperationInput,
} from "@/lib/api/types";
import {
  parseOdometer,
  STEP_INDEXES,
  type ReportContent,
  type ReportFormValues,
} from "@/lib/evidence/reportForm";
import { formatNumber } from "@/lib/format/text";
import { hasRecord } from "@/lib/store/pending/childRecords";

const EMPTY_CONTENT: ReportContent = {
  odometer: null,
  fuel_pct: null,
  keys_present: null,
  damage_items: [],
  personal_property: null,
  property_list: "",
  notes: "",
  signature_ids: [],
};

export function findReport(
  assignment: Assignment,
  reportId: string,
): ConditionReport | undefined {
  return assignment.condition_reports.find(({ id }) => id === reportId);
}

/** Applies only to a synced draft: the local draft keeps the full text, and Submit rejects it. */
function truncateNote(text: string): string {
  return [...text.trim()].slice(0, MAX_NOTE_LENGTH).join("").trim();
}

/**
 * Returns only the content fields, with values that the server accepts.
 * It omits the ids of deleted photos and of signatures that were never saved.
 */
export function normalizeContent(
  assignment: Assignment,
  content: ReportContent,
): ReportContent {
  return {
    odometer: content.odometer,
    fuel_pct: content.fuel_pct,
    keys_present: content.keys_present,
    damage_items: content.damage_items.map(
      ({ id, area, severity, note, photo_id }) => ({
        id,
        area,
        severity,
        note,
        photo_id:
          photo_id && hasRecord(assignment.photos, photo_id) ? photo_id : null,
      }),
    ),
    personal_property: content.personal_property,
    property_list: content.personal_property
      ? truncateNote(content.property_list)
      : "",
    notes: truncateNote(content.notes),
    signature_ids: content.signature_ids.filter((id) =>
      hasRecord(assignment.signatures, id),
    ),
  };
}

/** The report's content with pending operations applied; empty when it has no record. */
export function getStoredContent(
  assignment: Assignment,
  reportId: string,
): ReportContent {
  return normalizeContent(
    assignment,
    findReport(assignment, reportId) ?? EMPTY_CONTENT,
  );
}

export function getFormContent(
  assignment: Assignment,
  values: ReportFormValues,
): ReportContent {
  return normalizeContent(assignment, {
    ...values,
    odometer: values.odometer === null ? null : parseOdometer(values.odometer),
    fuel_pct: values.fuel_pct === "" ? null : values.fuel_pct,
  });
}

/** A stored null means either unset or "Can’t read", so the field is reset to unset. */
export function createReportFormValues(
  assignment: Assignment,
  reportId: string,
): ReportFormValues {
  const content = getStoredContent(assignment, reportId);
  return {
    ...content,
    id: reportId,
    stepIndex: STEP_INDEXES.basics,
    odometer: content.odometer === null ? "" : formatNumber(content.odometer),
    fuel_pct: content.fuel_pct ?? "",
    baseContent: content,
  };
}

export function hasUnqueuedChanges(
  assignment: Assignment,
  values: ReportFormValues,
): boolean {
  return !isEqual(
    getFormContent(assignment, values),
    normalizeContent(assignment, values.baseContent),
  );
}

export function buildReportSave(
  assignment: Assignment,
  values: ReportFormValues,
  state: ConditionReport["state"],
): OperationInput {
  return {
    table: "condition_reports",
    op: findReport(assignment, values.id) ? "update" : "create",
    record_id: values.id,
    payload: {
      ...getFormContent(assignment, values),
      assignment_id: assignment.id,
      state,
      submitted_at: state === "submitted" ? new Date().toISOString() : null,
    },
  };
}

export function buildReportDeletion(report: ConditionReport): OperationInput {
  return {
    table: "condition_reports",
    op: "delete",
    record_id: report.id,
    payload: { assignment_id: report.assignment_id },
  };
}
