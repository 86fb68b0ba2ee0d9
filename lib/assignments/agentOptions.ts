import type { Assignment, User } from "@/lib/api/types";
import { isRecoverable } from "@/lib/assignments/statusRules";
import { formatCount } from "@/lib/format/text";
import type { Option } from "@/lib/forms/options";
import { compareUserNames } from "@/lib/users/labels";

export type AgentOption = Option<string | null>;

export const UNASSIGNED_OPTION: AgentOption = {
  value: null,
  label: "Unassigned",
  description: "Decide later",
};

/** The active agents by name, each with the count of their Open and Located assignments. */
export function createAgentOptions(
  users: ReadonlyMap<string, User>,
  assignments: ReadonlyMap<string, Assignment>,
): Option<string>[] {
  const countsByAgentId = new Map<string | null, number>();
  for (const assignment of assignments.values()) {
    if (!isRecoverable(assignment)) continue;
    countsByAgentId.set(
      assignment.agent_id,
      (countsByAgentId.get(assignment.agent_id) ?? 0) + 1,
    );
  }
  return [...users.values()]
    .filter(({ role, active }) => role === "agent" && active)
    .sort(compareUserNames)
    .map(({ id, display_name }) => ({
      value: id,
      label: display_name,
      description: formatCount(
        countsByAgentId.get(id) ?? 0,
        "active assignment",
      ),
    }));
}
