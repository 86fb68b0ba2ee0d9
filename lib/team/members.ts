import { z } from "zod";

import { compareUserNames } from "@/lib/accounts/users";
import type { Assignment, Schemas, User } from "@/lib/api/types";
import { normalizeSearchText } from "@/lib/assignments/search";
import { formatCount } from "@/lib/format/text";
import type { Option } from "@/lib/forms/options";
import { isRunStopDone } from "@/lib/rules/statusRules";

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

/**
 * `agentId` receives the unfinished assignments: null unassigns them, and the member's id
 * keeps them.
 */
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
