import type { AssignmentAddress, Attempt } from "@/lib/api/types";
import {
  createAssignmentFixture,
  createAttemptFixture,
} from "@/test/support/fixtures";

export const HOME_POSITION = { lat: 33.1, lng: -112 };
export const WORK_POSITION = { lat: 33.3, lng: -112 };
export const BAD = {
  verification_status: "bad",
  bad_reason: "vacant",
} as const;
export const UNLOCATED = { lat: null, lng: null, coordinate_precision: null };

/** `localTime` has no offset, so that the tests pass in any time zone. */
export function createAddressAttempt(
  localTime: string,
  overrides: Partial<Attempt> = {},
) {
  const at = new Date(localTime).toISOString();
  return createAttemptFixture({
    at,
    received_at: at,
    address_id: "home",
    ...overrides,
  });
}

/** An assignment with the addresses "home" and "work". */
export function createTwoAddressAssignment({
  home,
  work,
  attempts = [],
}: {
  home?: Partial<AssignmentAddress>;
  work?: Partial<AssignmentAddress>;
  attempts?: Attempt[];
} = {}) {
  const assignment = createAssignmentFixture({
    address: "12 Elm St, Mesa, AZ 85204",
    ...HOME_POSITION,
    attempts,
  });
  const primary = assignment.assignment_addresses[0]!;
  const addresses: AssignmentAddress[] = [
    { ...primary, id: "home", ...home },
    {
      ...primary,
      id: "work",
      address_type: "work",
      address_text: "300 Kiln Rd, Tempe, AZ 85281",
      ...WORK_POSITION,
      ...work,
    },
  ];
  return { ...assignment, assignment_addresses: addresses };
}
