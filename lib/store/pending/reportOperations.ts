import type {
  Assignment,
  ConditionReport,
  DamageItem,
  Photo,
  Schemas,
} from "@/lib/api/types";
import {
  excludeRecord,
  getEvidenceFields,
} from "@/lib/store/pending/childRecords";
import type { OperationContext } from "@/lib/store/pending/types";

/** A photo belongs to the first report that shows damage with it. */
function linkPhotos(
  photos: Photo[],
  reportId: string,
  damageItems: DamageItem[],
): Photo[] {
  return photos.map((photo) => {
    if (photo.report_id !== null && photo.report_id !== reportId) return photo;
    const isLinked = damageItems.some(({ photo_id }) => photo_id === photo.id);
    const linkedReportId = isLinked ? reportId : null;
    return linkedReportId === photo.report_id
      ? photo
      : { ...photo, report_id: linkedReportId };
  });
}

export function saveReport(
  assignment: Assignment,
  { record_id, payload }: Schemas["SaveConditionReportOperation"],
  context: OperationContext,
): Assignment {
  const reports = assignment.condition_reports;
  const storedReport = reports.find(({ id }) => id === record_id);
  if (storedReport?.state === "submitted") return assignment;

  const isSubmitted = payload.state === "submitted";
  const report: ConditionReport = {
    ...(storedReport ?? getEvidenceFields(record_id, context)),
    odometer: null,
    fuel_pct: null,
    keys_present: null,
    personal_property: null,
    property_list: "",
    notes: "",
    state: "draft",
    signature_ids: [],
    ...payload,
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
  return {
    ...assignment,
    condition_reports: storedReport
      ? reports.map((other) => (other === storedReport ? report : other))
      : [...reports, report],
    photos: linkPhotos(assignment.photos, record_id, report.damage_items),
  };
}

export function deleteReport(
  assignment: Assignment,
  reportId: string,
): Assignment {
  const report = assignment.condition_reports.find(({ id }) => id === reportId);
  if (report?.state !== "draft") return assignment;
  return {
    ...assignment,
    condition_reports: excludeRecord(assignment.condition_reports, reportId),
    photos: linkPhotos(assignment.photos, reportId, []),
  };
}
