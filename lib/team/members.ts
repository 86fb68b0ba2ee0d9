import type { Assignment, User } from "@/lib/api/types";
import { normalizeSearchText } from "@/lib/assignmentList/search";
import { isRunStopDone } from "@/lib/assignments/statusRules";
import { compareUserNames } from "@/lib/users/labels";

interface MemberSection {
  title: string;
  members: User[];
}

export function matchesMemberSearch(
  { display_name, email }: Pick<User, "display_name" | "email">,
  searchText: string,
): boolean {
  const query = normalizeSearchText(searchText);
  return [display_name, email].some((text) =>
    normalizeSearchText(text).includes(query),
  );
}

/** The non-empty sections of the Team screen, each sorted by name. */
export function groupMembers(users: User[]): MemberSection[] {
  const sortedUsers = [...users].sort(compareUserNames);
  const activeUsers = sortedUsers.filter(({ active }) => active);
  return [
    {
      title: "Agents",
      members: activeUsers.filter(({ role }) => role === "agent"),
    },
    {
      title: "Managers",
      members: activeUsers.filter(({ role }) => role === "manager"),
    },
    {
      title: "Deactivated",
      members: sortedUsers.filter(({ active }) => !active),
    },
  ].filter(({ members }) => members.length > 0);
}

/** What a deactivation can reassign: Open, Located, and OnHold without a recovery. */
export function groupUnfinishedAssignmentsByAgent(
  assignments: Iterable<Assignment>,
): Map<string, Assignment[]> {
  const assignmentsByAgentId = new Map<string, Assignment[]>();
  for (const assignment of assignments) {
    if (!assignment.agent_id || isRunStopDone(assignment)) continue;
    const agentAssignments = assignmentsByAgentId.get(assignment.agent_id);
    if (agentAssignments) agentAssignments.push(assignment);
    else assignmentsByAgentId.set(assignment.agent_id, [assignment]);
  }
  return assignmentsByAgentId;
}

export function isLastActiveManager(
  member: User,
  users: Iterable<User>,
): boolean {
  return (
    member.role === "manager" &&
    ![...users].some(
      ({ id, role, active }) =>
        role === "manager" && active && id !== member.id,
    )
  );
}
