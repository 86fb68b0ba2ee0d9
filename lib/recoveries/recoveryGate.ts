/** The evidence that Mark Recovered requires. The server enforces the same gate. */
import { MIN_RECOVERY_PHOTO_COUNT } from "@/constants/limits";
import type {
  Assignment,
  ConditionReport,
  Schemas,
  Signature,
} from "@/lib/api/types";
import { getAssetPhotos } from "@/lib/photos/assetPhotos";

/** Named as in the `fields` of the server's `recovery_requirements_missing`. */
type RecoveryRequirement = "photos" | "report_id" | "agent_signature_id";

export type RecoveryLinks = Pick<
  Schemas["RecoveryPayload"],
  "report_id" | "agent_signature_id"
>;

const RECOVERY_REQUIREMENT_LABELS: Record<RecoveryRequirement, string> = {
  photos: `at least ${MIN_RECOVERY_PHOTO_COUNT} photos`,
  report_id: "a submitted condition report",
  agent_signature_id: "the agent’s signature",
};

export function getSubmittedReports(assignment: Assignment): ConditionReport[] {
  return assignment.condition_reports.filter(
    ({ state }) => state === "submitted",
  );
}

export function getAgentSignatures(assignment: Assignment): Signature[] {
  return assignment.signatures.filter(
    ({ signer_role }) => signer_role === "agent",
  );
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

/** Ignores a name that is not a `RecoveryRequirement`, which a newer server may send. */
export function describeMissingRequirements(
  requirementNames: string[],
): string {
  const labels = Object.entries(RECOVERY_REQUIREMENT_LABELS)
    .filter(([requirement]) => requirementNames.includes(requirement))
    .map(([, label]) => label);
  return labels.length > 0
    ? `This recovery still needs: ${labels.join(", ")}.`
    : "This recovery is missing evidence.";
}
