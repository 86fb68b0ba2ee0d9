import type { Assignment, Schemas } from "@/lib/api/types";
import { canDeletePhoto, canWithdrawPhoto } from "@/lib/rules/statusRules";
import {
  appendIfAbsent,
  excludeRecord,
  findRecord,
  getEvidenceFields,
} from "@/lib/store/pending/childRecords";
import type { OperationContext } from "@/lib/store/pending/types";

export function createPhoto(
  assignment: Assignment,
  { record_id, payload }: Schemas["CreatePhotoOperation"],
  context: OperationContext,
): Assignment {
  return {
    ...assignment,
    photos: appendIfAbsent(assignment.photos, {
      caption: "",
      photo_type: "asset",
      capture_source: "camera",
      lat: null,
      lng: null,
      ...payload,
      ...getEvidenceFields(record_id, context),
      report_id: null,
      upload_state: "queued",
      remote_id: null,
      withdrawn_at: null,
      withdrawn_by: null,
      withdrawal_reason: "",
    }),
  };
}

export function updatePhoto(
  assignment: Assignment,
  { record_id, payload }: Schemas["UpdatePhotoOperation"],
  { user }: OperationContext,
): Assignment {
  return {
    ...assignment,
    photos: assignment.photos.map((photo) =>
      photo.id === record_id && photo.created_by === user.id
        ? { ...photo, caption: payload.caption }
        : photo,
    ),
  };
}

export function withdrawPhoto(
  assignment: Assignment,
  { record_id, payload }: Schemas["WithdrawPhotoOperation"],
  { user, timestamp }: OperationContext,
): Assignment {
  return {
    ...assignment,
    photos: assignment.photos.map((photo) =>
      photo.id === record_id && canWithdrawPhoto(user, photo)
        ? {
            ...photo,
            withdrawn_at: timestamp,
            withdrawn_by: user.id,
            withdrawal_reason: payload.reason,
          }
        : photo,
    ),
  };
}

export function deletePhoto(
  assignment: Assignment,
  photoId: string,
  { user }: OperationContext,
): Assignment {
  const photo = findRecord(assignment.photos, photoId);
  if (!photo || !canDeletePhoto(user, assignment, photo)) return assignment;
  const unlinkPhoto = <Row extends { photo_id: string | null }>(
    record: Row,
  ): Row =>
    record.photo_id === photoId ? { ...record, photo_id: null } : record;
  return {
    ...assignment,
    photos: excludeRecord(assignment.photos, photoId),
    attempts: assignment.attempts.map(unlinkPhoto),
    condition_reports: assignment.condition_reports.map((report) => ({
      ...report,
      damage_items: report.damage_items.map(unlinkPhoto),
    })),
  };
}
