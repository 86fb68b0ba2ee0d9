/** No vehicle leaves a lot without a valid authorization, unless a flag says so. */
import type { Assignment } from "@/lib/api/types";
import {
  hasFlag,
  listReleasesOf,
} from "@/test/simulation/oracle/recordExpectations";
import type { Expectation } from "@/test/simulation/oracle/types";
import type { Tow, Vehicle } from "@/test/simulation/Vehicle";

const HANDOVER_FLAG_KINDS = [
  "unauthorized_handover",
  "duplicate_handover",
  "rejected_handover",
] as const;

/** Whatever ends an earlier authorization. A queued one has its marker, but no id yet. */
function listReleaseStops(assignment: Assignment) {
  return [
    ...assignment.status_events
      .filter(({ to_status }) => to_status === "OnHold")
      .map(({ note, at }) => ({ key: `hold ${note}`, at })),
    ...assignment.assignment_restrictions.map(({ id, received_at }) => ({
      key: `restriction ${id}`,
      at: received_at,
    })),
    ...assignment.timeline_notes
      .filter(({ kind }) => kind === "hold_after_close")
      .map(({ id, at }) => ({ key: `hold after close ${id}`, at })),
    ...assignment.release_authorizations.flatMap(({ id, revoked_at }) =>
      revoked_at ? { key: `revocation ${id}`, at: revoked_at } : [],
    ),
  ];
}

/** Each stop that the authorizing manager had not seen needs a flag, whenever it arrived. */
export function listHandoverExpectations(
  { handover, viewsByAuthorizationId }: Vehicle,
  assignment: Assignment,
): Expectation[] {
  const record = assignment.handovers.find(({ id }) => id === handover?.id);
  if (!handover || !record) return [];
  const { id, authorizationId, atMs } = handover;
  const isFlagged = hasFlag(assignment, HANDOVER_FLAG_KINDS, [id], atMs);
  const seenKeys = listReleaseStops(
    viewsByAuthorizationId.get(authorizationId)!,
  ).map(({ key }) => key);
  const kind = "unflagged_departure";
  return [
    {
      kind,
      message: `handover ${id} was not confirmed`,
      isMet:
        isFlagged ||
        record.confirmed_at !== null ||
        hasFlag(assignment, ["unconfirmed_handover"], [id], atMs),
    },
    ...listReleaseStops(assignment)
      .filter(({ key }) => !seenKeys.includes(key))
      .map(({ key, at }): Expectation => ({
        kind,
        message: `the authorization of handover ${id} misses ${key}`,
        isMet:
          isFlagged ||
          hasFlag(
            assignment,
            ["hold_after_handover"],
            [assignment.id],
            Date.parse(at),
          ),
      })),
  ];
}

function expectStoredHandover(
  { handover }: Vehicle,
  assignment: Assignment,
): Expectation[] {
  if (!handover) return [];
  const { id, authorizationId, atMs } = handover;
  const isMet =
    hasFlag(assignment, HANDOVER_FLAG_KINDS, [id], atMs) ||
    (assignment.handovers.some((row) => row.id === id) &&
      assignment.release_authorizations.some(
        (row) => row.id === authorizationId,
      ));
  const message = `handover ${id} or its authorization is not stored`;
  return [{ kind: "unflagged_departure", isMet, message }];
}

/** A release from the hook is never authorized. A void says that no vehicle was taken. */
function expectLotReleaseFlag(
  { id, checkInId, release, recoveryIds }: Tow,
  assignment: Assignment,
): Expectation[] {
  if (!checkInId || !release || recoveryIds.includes(release.id)) return [];
  // An outdated phone names an earlier tow, and that tow's release gets the flag.
  const checkIn = assignment.custody_events.find((row) => row.id === checkInId);
  const storedReleases = checkIn ? listReleasesOf(checkIn, assignment) : [];
  const isMet =
    hasFlag(
      assignment,
      ["unauthorized_handover", "released_recovery", "disputed_release"],
      [release.id, ...storedReleases.map((row) => row.id)],
      release.atMs,
    ) ||
    // If such a release arrives before the tow's hook, the hook gets the flag.
    hasFlag(assignment, ["disputed_release"], [id], release.atMs);
  const message = `release ${release.id} followed check-in ${checkInId}`;
  return [{ kind: "unflagged_departure", isMet, message }];
}

export function listLotExpectations(vehicle: Vehicle, assignment: Assignment) {
  return [
    ...expectStoredHandover(vehicle, assignment),
    ...listHandoverExpectations(vehicle, assignment),
    ...vehicle.tows.flatMap((tow) => expectLotReleaseFlag(tow, assignment)),
  ];
}

/** The assignment's last authorization, if a stop has arrived after it. */
export function listEndedAuthorizations(assignment: Assignment) {
  return assignment.release_authorizations
    .slice(-1)
    .filter(({ received_at }) =>
      listReleaseStops(assignment).some(
        ({ at }) => Date.parse(at) > Date.parse(received_at),
      ),
    );
}
