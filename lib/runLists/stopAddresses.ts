/** The address that a stop names. */
import { getDestination } from "@/lib/addresses/destination";
import type { Assignment, Schemas } from "@/lib/api/types";
import type { Coordinates } from "@/lib/device/adapters";
import { findCurrentRunList } from "@/lib/runLists/currentRunList";
import type { ResolvedStop } from "@/lib/runLists/progress";
import type { OfflineState } from "@/lib/store/types";

export type StopAddress = Schemas["RunStopAddress"];

/** The address of the assignment's stop on the user's current list. */
export function findStopAddressId(
  state: Pick<OfflineState, "user" | "runLists" | "assignments">,
  { id, assignment_addresses }: Assignment,
): string | null {
  if (assignment_addresses.length === 1) return null;
  const progress = findCurrentRunList(state.user.id, state, Date.now());
  const stop = progress?.stops.find(({ assignmentId }) => assignmentId === id);
  return stop?.addressId ?? null;
}

export function listStopAddresses(
  stops: Pick<ResolvedStop, "assignmentId" | "addressId">[],
): StopAddress[] {
  return stops.flatMap(({ assignmentId, addressId }) =>
    addressId ? { assignment_id: assignmentId, address_id: addressId } : [],
  );
}

export function listNearestAddresses(
  assignments: Assignment[],
  origin: Coordinates,
): StopAddress[] {
  return listStopAddresses(
    assignments.map((assignment) => ({
      assignmentId: assignment.id,
      addressId: getDestination(assignment, origin)?.address?.id ?? null,
    })),
  );
}
