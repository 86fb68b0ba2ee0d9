import { z } from "zod";

import type { Schemas, User } from "@/lib/api/types";
import { formatCount } from "@/lib/format/text";
import type { Option } from "@/lib/forms/options";

/** `agentId` is who gets the unfinished assignments: null for nobody, or the member's own id. */
export const deactivationSchema = z.object({
  agentId: z.string("Choose who gets them").nullable(),
});

export function createReassignmentOptions(
  member: User,
  agentOptions: Option<string>[],
): Option<string | null>[] {
  return [
    ...agentOptions.filter(({ value }) => value !== member.id),
    { value: null, label: "Unassigned", description: "Decide later" },
    {
      value: member.id,
      label: `Leave with ${member.display_name}`,
      description: "Nobody works them meanwhile",
    },
  ];
}

export function buildDeactivationRequest(
  member: User,
  agentId: string | null,
): Schemas["DeactivationRequest"] {
  return agentId === member.id ? {} : { reassignment: { agent_id: agentId } };
}

export function describeDeactivation(
  member: User,
  reassignedCount: number,
): string {
  const summary = `${member.display_name} deactivated`;
  return reassignedCount > 0
    ? `${summary}, ${formatCount(reassignedCount, "assignment")} moved`
    : summary;
}
