/** The action-required items. Each uses the list filter that it opens. */
import { differenceInMinutes } from "date-fns/differenceInMinutes";

import { getUserName } from "@/lib/accounts/users";
import type { Assignment, HoldAlert } from "@/lib/api/types";
import {
  ACTION_REQUIRED_KINDS,
  ACTION_REQUIRED_LABELS,
  listPendingAlerts,
  type ActionRequiredContext,
  type ActionRequiredKind,
} from "@/lib/assignments/actionRequired";
import { EMPTY_FILTERS, filterAssignments } from "@/lib/assignments/filters";
import {
  getCreatedAtMs,
  getLastAttemptAtMs,
} from "@/lib/assignments/timestamps";
import {
  describePoliceCountdown,
  getPoliceDeadlineMs,
} from "@/lib/assignments/towState";
import { INCIDENT_TYPE_LABELS } from "@/lib/evidence/incidents";
import { formatDuration, formatTimeAgo } from "@/lib/format/dates";
import {
  formatCount,
  formatNumber,
  joinDetails,
  summarizeNames,
} from "@/lib/format/text";
import { listUnresolvedIncidents } from "@/lib/rules/incidents";
import type { OfflineState } from "@/lib/store/types";
import { hasSmsFailed } from "@/lib/towing/holdAlerts";

type ItemContext = ActionRequiredContext & Pick<OfflineState, "company">;

interface ItemText {
  title: string;
  subtitle: string;
}

export interface ActionRequiredItem extends ItemText {
  kind: ActionRequiredKind;
}

export function describeAlertedAgents(
  alerts: HoldAlert[],
  users: OfflineState["users"],
): string {
  const agentIds = [...new Set(alerts.map(({ agent_id }) => agent_id))];
  return joinDetails(
    alerts.some(hasSmsFailed) && "Text failed",
    `Waiting for ${summarizeNames(agentIds.map((id) => getUserName(users, id)))}`,
  );
}

function getMinimum(
  assignments: Assignment[],
  getValue: (assignment: Assignment) => number,
): number {
  return assignments.reduce(
    (minimum, assignment) => Math.min(minimum, getValue(assignment)),
    Infinity,
  );
}

function describePoliceDue(
  matches: Assignment[],
  { company, serverNowMs }: ItemContext,
): ItemText {
  const { assignment, deadlineMs } = matches
    .map((match) => ({
      assignment: match,
      deadlineMs: getPoliceDeadlineMs(match, company) ?? Infinity,
    }))
    .reduce((earliest, candidate) =>
      candidate.deadlineMs < earliest.deadlineMs ? candidate : earliest,
    );
  const label = ACTION_REQUIRED_LABELS.police_due;
  return {
    title:
      matches.length === 1
        ? label
        : `${label} on ${formatCount(matches.length, "assignment")}`,
    subtitle: joinDetails(
      assignment.case_number,
      company && describePoliceCountdown(deadlineMs - serverNowMs),
    ),
  };
}

function describeUnacknowledgedHolds(
  matches: Assignment[],
  context: ItemContext,
): ItemText {
  const assignmentIds = new Set(matches.map(({ id }) => id));
  const alerts = listPendingAlerts(context).filter(({ assignment_id }) =>
    assignmentIds.has(assignment_id),
  );
  const noun = alerts.every(({ reason }) => reason === "on_hold")
    ? "hold"
    : "alert";
  return {
    title: `${formatCount(matches.length, noun)} not acknowledged`,
    subtitle: describeAlertedAgents(alerts, context.users),
  };
}

function describeUnresolvedIncidents(matches: Assignment[]): ItemText {
  const names = matches.flatMap((assignment) =>
    listUnresolvedIncidents(assignment).map(
      ({ incident_type }) =>
        `${INCIDENT_TYPE_LABELS[incident_type]} on ${assignment.case_number}`,
    ),
  );
  return {
    title: `${formatCount(names.length, "incident")} to resolve`,
    subtitle: summarizeNames(names),
  };
}

/** `matches` is not empty. */
function describeMatches(
  kind: ActionRequiredKind,
  matches: Assignment[],
  context: ItemContext,
): ItemText {
  const countText = formatNumber(matches.length);
  switch (kind) {
    case "flagged":
      return {
        title: `${countText} flagged for review`,
        subtitle: summarizeNames(matches.map(({ case_number }) => case_number)),
      };
    case "unacknowledged_hold":
      return describeUnacknowledgedHolds(matches, context);
    case "police_due":
      return describePoliceDue(matches, context);
    case "unresolved_incident":
      return describeUnresolvedIncidents(matches);
    case "unassigned":
      return {
        title: `${countText} unassigned`,
        subtitle: `${matches.length === 1 ? "Came" : "Oldest came"} in ${formatTimeAgo(getMinimum(matches, getCreatedAtMs), context.serverNowMs)}`,
      };
    case "no_recent_attempt": {
      const oldestMs = getMinimum(
        matches,
        (match) => getLastAttemptAtMs(match) ?? getCreatedAtMs(match),
      );
      return {
        title: `${countText} with ${ACTION_REQUIRED_LABELS[kind].toLowerCase()}`,
        subtitle: `Longest wait is ${formatDuration(differenceInMinutes(context.serverNowMs, oldestMs))}`,
      };
    }
  }
}

export function listActionRequiredItems(
  assignments: Assignment[],
  context: ItemContext,
): ActionRequiredItem[] {
  const { agentId = null } = context;
  return ACTION_REQUIRED_KINDS.flatMap((kind) => {
    const matches = filterAssignments(
      assignments,
      { ...EMPTY_FILTERS, agentId, actionRequired: kind },
      context,
    );
    return matches.length === 0
      ? []
      : { kind, ...describeMatches(kind, matches, context) };
  });
}

/** The pending alerts that no list can show, one per agent and deleted assignment. */
export function listOrphanedAlerts(
  state: ActionRequiredContext & Pick<OfflineState, "assignments">,
): HoldAlert[] {
  const alertsByKey = new Map(
    listPendingAlerts(state)
      .filter(({ assignment_id }) => !state.assignments.has(assignment_id))
      .map((alert) => [`${alert.agent_id}:${alert.assignment_id}`, alert]),
  );
  return [...alertsByKey.values()];
}
