/** What an agent does on one assignment. */
import type { Assignment } from "@/lib/api/types";
import { buildPhotoWithdrawal } from "@/lib/evidence/photoWithdrawals";
import { canDeletePhoto, canWithdrawPhoto } from "@/lib/rules/statusRules";
import type { SimulatedUser } from "@/test/simulation/SimulatedUser";
import {
  buildAttemptCreation,
  buildCreation,
  buildEvidenceDeletion,
  buildPhotoCreation,
  buildReportCreation,
} from "@/test/support/operationInputs";

type FieldAction = (
  user: SimulatedUser,
  assignment: Assignment,
) => Promise<unknown>;

export const logAttempt: FieldAction = (user, { id }) =>
  user.saveChanges(
    buildAttemptCreation(id, {
      result: user.random.drawBoolean(0.4) ? "asset_located" : "no_contact",
      note: user.createMarker(),
    }),
  );

export const addPhoto: FieldAction = (user, { id }) =>
  user.savePhoto(buildPhotoCreation(id, { caption: user.createMarker() }));

export const editCaption: FieldAction = async (user, { id, photos }) => {
  const photo = photos.findLast(({ created_by }) => created_by === user.id);
  if (!photo) return;
  await user.saveChanges({
    table: "photos",
    op: "update",
    record_id: photo.id,
    payload: { assignment_id: id, caption: user.createMarker() },
  });
};

export const withdrawPhoto: FieldAction = async (user, { photos }) => {
  const photo = photos.find(
    (candidate) =>
      candidate.remote_id && canWithdrawPhoto(user.phone.account, candidate),
  );
  if (photo)
    await user.saveChanges(buildPhotoWithdrawal(photo, user.createMarker()));
};

function findDraftReport(
  user: SimulatedUser,
  { condition_reports }: Assignment,
) {
  return condition_reports.find(
    ({ created_by, state }) => created_by === user.id && state === "draft",
  );
}

export const saveReport: FieldAction = (user, assignment) => {
  const draft = findDraftReport(user, assignment);
  const creation = buildReportCreation(assignment.id, {
    notes: user.createMarker(),
    state: user.random.drawBoolean(0.2) ? "submitted" : "draft",
  });
  return user.saveChanges(
    draft ? { ...creation, op: "update", record_id: draft.id } : creation,
  );
};

export const deleteEvidence: FieldAction = async (user, assignment) => {
  const table = user.random.pickItem([
    "attempts",
    "photos",
    "condition_reports",
  ] as const)!;
  const record = {
    attempts: assignment.attempts.findLast(
      ({ agent_id }) => agent_id === user.id,
    ),
    photos: assignment.photos.find((photo) =>
      canDeletePhoto(user.phone.account, assignment, photo),
    ),
    condition_reports: findDraftReport(user, assignment),
  }[table];
  if (record)
    await user.saveChanges(
      buildEvidenceDeletion({ table, record_id: record.id, payload: record }),
    );
};

export const verifyVin: FieldAction = (user, { id, vin }) =>
  user.saveChanges(
    buildCreation("vin_verifications", {
      assignment_id: id,
      at: new Date().toISOString(),
      method: "scanned" as const,
      expected_vin: vin!,
      observed_vin: vin!,
    }),
  );

export const FIELD_ACTION_WEIGHTS: [FieldAction, number][] = [
  [logAttempt, 14],
  [addPhoto, 2],
  [editCaption, 4],
  [withdrawPhoto, 3],
  [saveReport, 10],
  [deleteEvidence, 8],
  [verifyVin, 3],
  [(user, { id }) => user.requestConfirmation(id), 1],
];
