/** The operations and texts of restrictions, and the assignments that share a VIN. */
import uniqWith from "lodash/uniqWith";
import { z } from "zod";

import { MAX_NOTE_LENGTH } from "@/constants/limits";
import type {
  Assignment,
  OperationInput,
  Restriction,
  Schemas,
} from "@/lib/api/types";
import {
  getVinSuffix,
  RESTRICTION_KIND_LABELS,
} from "@/lib/assignments/labels";
import { createRequiredTextSchema } from "@/lib/forms/fieldSchemas";
import {
  getActiveRestrictions,
  getClearanceScope,
  isRestricted,
  isSameRestriction,
} from "@/lib/rules/restrictions";
import { memoizeByRecord } from "@/lib/store/memoizeByRecord";
import type { OfflineState } from "@/lib/store/types";

type Assignments = OfflineState["assignments"];

export const clearanceSchema = z.object({
  authority: createRequiredTextSchema(
    MAX_NOTE_LENGTH,
    "Say who or what allows this",
  ),
});

export function buildRestrictionCreation(
  id: string,
  payload: Schemas["RestrictionPayload"],
): OperationInput {
  return {
    table: "assignment_restrictions",
    op: "create",
    record_id: id,
    payload,
  };
}

/** `assignment` is the record that the user saw when the form opened. */
export function buildClearance(
  restriction: Restriction,
  assignment: Assignment,
  authority: string,
): OperationInput {
  return {
    table: "assignment_restrictions",
    op: "update",
    record_id: restriction.id,
    version: assignment.version,
    payload: {
      assignment_id: assignment.id,
      authority,
      scope: getClearanceScope(restriction, assignment),
    },
  };
}

/** One restriction for each clearance that the assignment needs. */
export function listDistinctRestrictions(
  assignment: Assignment,
): Restriction[] {
  return uniqWith(getActiveRestrictions(assignment), isSameRestriction);
}

export function getRestrictionTitle({ kind }: Restriction): string {
  return `${RESTRICTION_KIND_LABELS[kind]} restriction`;
}

export function describeRestrictionScope(
  { vin }: Restriction,
  assignment: Assignment,
): string {
  if (!vin) return "Applies to this order.";
  return vin === assignment.vin
    ? "Applies to this vehicle, whoever the client is."
    : `Applies to this order’s earlier VIN, ending ${getVinSuffix(vin)}.`;
}

const getRestrictedVins = memoizeByRecord((assignments: Assignments) => {
  const restrictions = [...assignments.values()].flatMap(getActiveRestrictions);
  return new Set(restrictions.map(({ vin }) => vin));
});

/** An archived assignment can also restrict a VIN, which only the server knows. */
export function isVinRestricted(
  assignments: Assignments,
  vin: string | null,
): boolean {
  return vin !== null && getRestrictedVins(assignments).has(vin);
}

/** Includes a pending restriction of another assignment, which the server will extend. */
export function isReleaseBlocked(
  assignments: Assignments,
  assignment: Assignment,
): boolean {
  return (
    isRestricted(assignment) || isVinRestricted(assignments, assignment.vin)
  );
}

/** The unclosed assignments outside `selection` that have the VIN of one inside it. */
export function listSharedVinAssignments(
  assignments: Assignments,
  selection: Assignment[],
): Assignment[] {
  const selectedIds = new Set(selection.map(({ id }) => id));
  const vins = new Set(selection.map(({ vin }) => vin));
  return [...assignments.values()].filter(
    ({ id, vin, status }) =>
      vin !== null &&
      vins.has(vin) &&
      status !== "Closed" &&
      !selectedIds.has(id),
  );
}
