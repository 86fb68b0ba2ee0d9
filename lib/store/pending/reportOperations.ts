import type { Assignment, ConditionReport, Schemas } from "@/lib/api/types";
import { canDeleteReport } from "@/lib/rules/statusRules";
import {
  excludeRecord,
  findRecord,
  getEvidenceFields,
} from "@/lib/store/pending/childRecords";
import type { OperationContext } from "@/lib/store/pending/types";

function getReportPhotoIds(
  { signatures }: Assignment,
  report: ConditionReport,
): (string | null)[] {
  return [
    ...report.damage_items.map(({ photo_id }) => photo_id),
    ...signatures
      .filter(({ id }) => report.signature_ids.includes(id))
      .map(({ image_photo_id }) => image_photo_id),
  ];
}

/** A photo belongs to the first report that uses it, and submitted reports go first. */
function replaceReports(
  assignment: Assignment,
  reports: ConditionReport[],
): Assignment {
  const owners = [
    ...reports.filter(({ state }) => state === "submitted"),
    ...reports.filter(({ state }) => state === "draft"),
  ].map((report) => ({
    reportId: report.id,
    photoIds: getReportPhotoIds(assignment, report),
  }));
  return {
    ...assignment,
    condition_reports: reports,
    signatures: assignment.signatures.map((signature) =>
      reports.some(({ signature_ids }) => signature_ids.includes(signature.id))
        ? { ...signature, is_for_report: true }
        : signature,
    ),
    photos: assignment.photos.map((photo) => {
      const reportId =
        owners.find(({ photoIds }) => photoIds.includes(photo.id))?.reportId ??
        null;
      return reportId === photo.report_id
        ? photo
        : { ...photo, report_id: reportId };
    }),
  };
}

/** Keeps `signature_ids` as sent: the form omits those that the server would detach. */
export function saveReport(
  assignment: Assignment,
  { record_id, payload }: Schemas["SaveConditionReportOperation"],
  context: OperationContext,
): Assignment {
  const reports = assignment.condition_reports;
  const storedReport = findRecord(reports, record_id);
  if (storedReport?.state === "submitted") return assignment;

  const isSubmitted = payload.state === "submitted";
  const report: ConditionReport = {
    odometer: null,
    odometer_unit: "miles",
    is_odometer_unreadable: false,
    fuel_pct: null,
    is_fuel_unreadable: false,
    keys_present: null,
    personal_property: null,
    property_list: "",
    notes: "",
    state: "draft",
    signature_ids: [],
    ...payload,
    ...getEvidenceFields(record_id, context),
    submitted_at: isSubmitted
      ? (payload.submitted_at ?? context.timestamp)
      : null,
    damage_items: (payload.damage_items ?? []).map((item) => ({
      note: "",
      photo_id: null,
      ...item,
      report_id: record_id,
    })),
  };
  // A draft keeps its position and time. Submitting counts as receiving it anew.
  return replaceReports(
    assignment,
    storedReport && !isSubmitted
      ? reports.map((other) =>
          other === storedReport
            ? { ...report, received_at: other.received_at }
            : other,
        )
      : [...excludeRecord(reports, record_id), report],
  );
}

export function deleteReport(
  assignment: Assignment,
  reportId: string,
  { user }: OperationContext,
): Assignment {
  const reports = assignment.condition_reports;
  const report = findRecord(reports, reportId);
  if (!report || !canDeleteReport(user, report)) return assignment;
  return replaceReports(assignment, excludeRecord(reports, reportId));
}
