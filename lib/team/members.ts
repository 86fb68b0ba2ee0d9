import { z } from "zod";

import { compareUserNames } from "@/lib/accounts/users";
import type { Assignment, Schemas, User } from "@/lib/api/types";
import { UNASSIGNED_OPTION } from "@/lib/assignments/options";
import { normalizeSearchText } from "@/lib/assignments/search";
import { findSimilarNames } from "@/lib/assignments/similarNames";
import { formatCount } from "@/lib/format/text";
import type { Option } from "@/lib/forms/options";
import { isRunStopDone } from "@/lib/rules/statusRules";

interface MemberSection {
  title: string;
  members: User[];
}

type Person = Pick<User, "display_name" | "email">;

/** Matches part of a name or e-mail address, or else a misspelt name. */
export function searchMembers(
  people: Person[],
  searchText: string,
): Set<Person> {
  const query = normalizeSearchText(searchText);
  const matches = people.filter(({ display_name, email }) =>
    [display_name, email].some((text) =>
      normalizeSearchText(text).includes(query),
    ),
  );
  if (matches.length > 0) return new Set(matches);
  const similarNames = findSimilarNames(
    people.map(({ display_name }) => display_name),
    searchText,
  );
  return new Set(
    people.filter(({ display_name }) => similarNames.includes(display_name)),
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

/** What a deactivation or promotion can reassign: Open, Located, and OnHold without a recovery. */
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
export const reassignmentSchema = z.object({
  agentId: z.string("Choose who gets them").nullable(),
});

/** `keepDescription` says what becomes of the assignments that stay with `member`. */
export function createReassignmentOptions(
  member: User,
  agentOptions: Option<string>[],
  keepDescription: string,
): Option<string | null>[] {
  return [
    ...agentOptions.filter(({ value }) => value !== member.id),
    UNASSIGNED_OPTION,
    {
      value: member.id,
      label: `Leave with ${member.display_name}`,
      description: keepDescription,
    },
  ];
}

export function buildReassignmentTarget(
  member: User,
  agentId: string | null,
): Schemas["ReassignmentTarget"] | null {
  return agentId === member.id ? null : { agent_id: agentId };
}

/** "3 assignments moved to Tess Rivera". `agentName` is null if they were unassigned. */
export function describeReassignment(
  reassignedCount: number,
  agentName: string | null,
): string {
  const subject = formatCount(reassignedCount, "assignment");
  return agentName
    ? `${subject} moved to ${agentName}`
    : `${subject} now unassigned`;
}
