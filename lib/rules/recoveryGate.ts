/** The evidence that Mark Recovered requires. The server enforces the same gate. */
import { MIN_RECOVERY_PHOTO_COUNT } from "@/constants/limits";
import type {
  Assignment,
  ConditionReport,
  Photo,
  RecoveryRequirement,
  Schemas,
  Signature,
  User,
} from "@/lib/api/types";
import { isRecoverable } from "@/lib/rules/statusRules";
import { isVoidedEvidence } from "@/lib/rules/voidedRecoveries";

/** Every photo but the signature images, the withdrawn ones and a voided recovery's. */
export function getAssetPhotos(assignment: Assignment): Photo[] {
  return assignment.photos.filter(
    ({ id, photo_type, withdrawn_at }) =>
      photo_type === "asset" &&
      !withdrawn_at &&
      !isVoidedEvidence(assignment, id),
  );
}

/** How many more photos Mark Recovered needs; 0 when it does not apply. */
export function countMissingPhotos(
  assignment: Assignment,
  photoCount: number,
): number {
  return isRecoverable(assignment)
    ? Math.max(0, MIN_RECOVERY_PHOTO_COUNT - photoCount)
    : 0;
}

export type RecoveryLinks = Pick<
  Schemas["RecoveryPayload"],
  "report_id" | "agent_signature_id"
>;

export function getSubmittedReports(assignment: Assignment): ConditionReport[] {
  return assignment.condition_reports.filter(
    ({ id, state }) =>
      state === "submitted" && !isVoidedEvidence(assignment, id),
  );
}

/** Each submitted report replaces the earlier ones. */
export function getCurrentReport(
  assignment: Assignment,
): ConditionReport | undefined {
  return getSubmittedReports(assignment).at(-1);
}

/** The last report on the vehicle, which the company may still have after a void. */
export function getLastSubmittedReport({
  condition_reports,
}: Assignment): ConditionReport | undefined {
  return condition_reports.findLast(({ state }) => state === "submitted");
}

export function getAgentSignatures(assignment: Assignment): Signature[] {
  return assignment.signatures.filter(
    ({ id, signer_role }) =>
      signer_role === "agent" && !isVoidedEvidence(assignment, id),
  );
}

/** A former agent's signature is not valid for the present agent's recovery. */
export function isValidRecoverySigner(
  user: User,
  assignment: Assignment,
  { created_by }: Signature,
): boolean {
  return created_by === user.id || created_by === assignment.agent_id;
}

export function getMissingRecoveryRequirements(
  assignment: Assignment,
  links: RecoveryLinks,
): RecoveryRequirement[] {
  const missingRequirements: RecoveryRequirement[] = [];
  // Photos count whether or not their files are uploaded.
  if (getAssetPhotos(assignment).length < MIN_RECOVERY_PHOTO_COUNT) {
    missingRequirements.push("photos");
  }
  if (
    !getSubmittedReports(assignment).some(({ id }) => id === links.report_id)
  ) {
    missingRequirements.push("report_id");
  }
  if (
    !getAgentSignatures(assignment).some(
      ({ id }) => id === links.agent_signature_id,
    )
  ) {
    missingRequirements.push("agent_signature_id");
  }
  return missingRequirements;
}
