/** The rules of the updates that a manager applies to one assignment or to many. */
import { z } from "zod";

import { MAX_NOTE_LENGTH } from "@/constants/limits";
import type {
  Assignment,
  CloseReason,
  RestrictionKind,
  Schemas,
} from "@/lib/api/types";
import { describeAsset } from "@/lib/assignments/labels";
import { formatCount, formatNumber, joinDetails } from "@/lib/format/text";
import { createTextSchema } from "@/lib/forms/fieldSchemas";
import { isVinRestrictionKind } from "@/lib/rules/restrictions";
import { isCloseReasonRequired } from "@/lib/rules/statusRules";

export interface BulkPartition {
  eligibleAssignments: Assignment[];
  /** "2 already closed · 1 already on hold" */
  skipSummary: string;
}

export const holdSchema = z.object({
  status_note: createTextSchema(MAX_NOTE_LENGTH),
});

const restrictableHoldSchema = holdSchema.extend({
  restriction_kind: z.custom<RestrictionKind | null>(),
});

export function createHoldSchema(
  isKindRequired: boolean,
): typeof restrictableHoldSchema {
  return restrictableHoldSchema.refine(
    ({ restriction_kind }) => !isKindRequired || restriction_kind !== null,
    { path: ["restriction_kind"], error: "Choose a restriction" },
  );
}

export function describeRestrictionEffect(kind: RestrictionKind): string {
  return isVinRestrictionKind(kind)
    ? "Holds every order with the same VIN, later ones too, until a manager clears it."
    : "The hold can’t be released until a manager clears this.";
}

const closeSchema = holdSchema.extend({
  close_reason: z.custom<CloseReason | null>(),
});

export function createCloseSchema(
  isReasonRequired: boolean,
): typeof closeSchema {
  return closeSchema.refine(
    ({ close_reason }) => !isReasonRequired || close_reason !== null,
    {
      path: ["close_reason"],
      error: "Choose a reason",
    },
  );
}

/** In a bulk close, a recovered assignment gets only the reason that restricts its VIN. */
export function getCloseChanges(
  assignment: Assignment,
  { close_reason, status_note }: z.output<typeof closeSchema>,
): Schemas["AssignmentChanges"] {
  return close_reason &&
    (close_reason === "bankruptcy" || isCloseReasonRequired(assignment))
    ? { status: "Closed", status_note, close_reason }
    : { status: "Closed", status_note };
}

/** Skips closed assignments, and those for which `getSkipReason` returns a text. */
export function partitionAssignments(
  assignments: Assignment[],
  getSkipReason?: (assignment: Assignment) => string | null,
): BulkPartition {
  const eligibleAssignments: Assignment[] = [];
  const countsByReason = new Map<string, number>();
  for (const assignment of assignments) {
    const reason =
      assignment.status === "Closed"
        ? "already closed"
        : getSkipReason?.(assignment);
    if (reason)
      countsByReason.set(reason, (countsByReason.get(reason) ?? 0) + 1);
    else eligibleAssignments.push(assignment);
  }
  return {
    eligibleAssignments,
    skipSummary: joinDetails(
      ...[...countsByReason].map(
        ([reason, count]) => `${formatNumber(count)} ${reason}`,
      ),
    ),
  };
}

/** "27-01142" or "12 assignments" */
function getSelectionName(assignments: Assignment[]): string {
  const [assignment] = assignments;
  return assignment && assignments.length === 1
    ? assignment.case_number
    : formatCount(assignments.length, "assignment");
}

/** "27-01142 · 2019 Ford F-150" or "12 assignments" */
export function describeSelection(assignments: Assignment[]): string {
  const [assignment] = assignments;
  return joinDetails(
    getSelectionName(assignments),
    assignment && assignments.length === 1 && describeAsset(assignment),
  );
}

/** "27-01142 closed", "12 assignments closed" or "11 of 12 assignments closed" */
export function describeBulkResult(
  assignments: Assignment[],
  acceptedCount: number,
  resultPhrase: string,
): string {
  const prefix =
    acceptedCount < assignments.length
      ? `${formatNumber(acceptedCount)} of `
      : "";
  return `${prefix}${getSelectionName(assignments)} ${resultPhrase}`;
}
