/** The server's rules for restrictions, which the app also needs offline. */
import type {
  Assignment,
  Restriction,
  RestrictionKind,
  Schemas,
} from "@/lib/api/types";

const VIN_RESTRICTION_KINDS: readonly RestrictionKind[] = [
  "bankruptcy",
  "military_service",
];

export function isVinRestrictionKind(kind: RestrictionKind): boolean {
  return VIN_RESTRICTION_KINDS.includes(kind);
}

/** Null if a restriction of `kind` applies to the assignment alone. */
export function getRestrictedVin(
  kind: RestrictionKind,
  { vin }: Assignment,
): string | null {
  return isVinRestrictionKind(kind) ? vin : null;
}

export function getActiveRestrictions({
  assignment_restrictions,
}: Assignment): Restriction[] {
  return assignment_restrictions.filter(({ cleared_at }) => !cleared_at);
}

export function isRestricted(assignment: Assignment): boolean {
  return getActiveRestrictions(assignment).length > 0;
}

/** A restriction also holds a Closed assignment, whose status cannot change. */
export function isHeld(assignment: Assignment): boolean {
  return assignment.status === "OnHold" || isRestricted(assignment);
}

/** Restrictions of one kind and VIN are cleared together. */
export function isSameRestriction(
  first: Restriction,
  second: Restriction,
): boolean {
  return first.kind === second.kind && first.vin === second.vin;
}

/** An assignment that no longer has the restricted VIN is cleared alone. */
export function getClearanceScope(
  restriction: Restriction,
  assignment: Assignment,
): Schemas["ClearancePayload"]["scope"] {
  return restriction.vin && restriction.vin === assignment.vin
    ? "vin"
    : "assignment";
}
