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
  type ReportFields,
  type ReportFormValues,
} from "@/lib/evidence/reportForm";
import { formatNumber } from "@/lib/format/text";
import { getCurrentReport } from "@/lib/rules/recoveryGate";
import { hasRecord } from "@/lib/store/pending/childRecords";

export const EMPTY_CONTENT: ReportContent = {
  odometer: null,
  odometer_unit: "miles",
  is_odometer_unreadable: false,
  fuel_pct: null,
  is_fuel_unreadable: false,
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
    odometer_unit: content.odometer_unit,
    is_odometer_unreadable: content.is_odometer_unreadable,
    fuel_pct: content.fuel_pct,
    is_fuel_unreadable: content.is_fuel_unreadable,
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

/** A correction starts as an unsigned copy of the current report. */
function getInitialContent(assignment: Assignment): ReportContent {
  const report = getCurrentReport(assignment);
  if (!report) {
    const hasHourMeter = ["boat", "equipment"].includes(assignment.asset_type);
    return {
      ...EMPTY_CONTENT,
      odometer_unit: hasHourMeter ? "hours" : "miles",
    };
  }
  return {
    ...report,
    is_odometer_unreadable:
      report.odometer === null && report.odometer_unit !== "none",
    is_fuel_unreadable: report.fuel_pct === null,
    signature_ids: [],
  };
}

/** The report's content with pending operations applied, or a new report's. */
function getStoredContent(
  assignment: Assignment,
  reportId: string,
): ReportContent {
  return normalizeContent(
    assignment,
    findReport(assignment, reportId) ?? getInitialContent(assignment),
  );
}

function parseFields(
  assignment: Assignment,
  fields: ReportFields,
): ReportContent {
  const odometerText = fields.odometer_unit === "none" ? "" : fields.odometer;
  return normalizeContent(assignment, {
    ...fields,
    odometer: parseOdometer(odometerText ?? ""),
    is_odometer_unreadable: odometerText === null,
    fuel_pct: fields.fuel_pct === "" ? null : fields.fuel_pct,
    is_fuel_unreadable: fields.fuel_pct === null,
  });
}

export function formatFields({
  odometer,
  is_odometer_unreadable,
  fuel_pct,
  is_fuel_unreadable,
  ...fields
}: ReportContent): ReportFields {
  const odometerText = odometer === null ? "" : formatNumber(odometer);
  return {
    ...fields,
    odometer: is_odometer_unreadable ? null : odometerText,
    fuel_pct: is_fuel_unreadable ? null : (fuel_pct ?? ""),
  };
}

function getSignedContent({
  is_odometer_unreadable,
  is_fuel_unreadable,
  signature_ids,
  ...signedContent
}: ReportContent): Partial<ReportContent> {
  return signedContent;
}

export function isSignedContentChanged(
  assignment: Assignment,
  values: ReportFormValues,
): boolean {
  return !isEqual(
    getSignedContent(parseFields(assignment, values)),
    getSignedContent(normalizeContent(assignment, values.baseContent)),
  );
}

/** The signatures whose content the form has changed. The server detaches the same ones. */
export function getOutdatedSignatureIds(
  assignment: Assignment,
  values: ReportFormValues,
): string[] {
  return isSignedContentChanged(assignment, values)
    ? normalizeContent(assignment, values.baseContent).signature_ids
    : [];
}

export function getFormContent(
  assignment: Assignment,
  values: ReportFormValues,
): ReportContent {
  const outdatedIds = getOutdatedSignatureIds(assignment, values);
  return parseFields(assignment, {
    ...values,
    signature_ids: values.signature_ids.filter(
      (id) => !outdatedIds.includes(id),
    ),
  });
}

export function createReportFormValues(
  assignment: Assignment,
  reportId: string,
): ReportFormValues {
  const content = getStoredContent(assignment, reportId);
  return {
    ...formatFields(content),
    id: reportId,
    stepIndex: STEP_INDEXES.basics,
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
