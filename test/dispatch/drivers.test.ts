import { listDriverCandidates } from "@/lib/dispatch/drivers";
import type { AgentShift } from "@/lib/shifts/agentShifts";
import { needsDriver } from "@/lib/towing/towRequests";
import {
  createAssignmentFixture,
  createAttemptFixture,
  createUserFixture,
} from "@/test/support/fixtures";
import { createTowRequestFixture } from "@/test/support/towRequestFixture";

function createShiftEntry(
  agent_id: string,
  lat: number,
  is_reachable = true,
): [string, AgentShift] {
  const time = "2027-01-08T06:00:00.000Z";
  return [
    agent_id,
    {
      agent_id,
      is_reachable,
      can_alert: true,
      position: { lat, lng: -112, located_at: time },
      started_at: time,
      reported_at: time,
      reportAgeMs: 0,
      positionAgeMs: 0,
    },
  ];
}

test("candidates are ordered by availability, then by distance to the sighting", () => {
  const expectedIds = ["near", "far", "unreachable", "offShift", "declined"];
  const users = [
    ...[...expectedIds].reverse().map((id) => createUserFixture({ id })),
    createUserFixture({ id: "spotter" }),
    createUserFixture({ active: false }),
    createUserFixture({ role: "manager" }),
  ];
  const sighting = { result: "asset_located", lat: 33, lng: -112 } as const;

  const candidates = listDriverCandidates(
    createAssignmentFixture({ attempts: [createAttemptFixture(sighting)] }),
    createTowRequestFixture({
      created_by: "spotter",
      declined_driver_ids: ["declined"],
    }),
    {
      users: new Map(users.map((user) => [user.id, user])),
      assignments: new Map(),
    },
    new Map([
      createShiftEntry("declined", 33),
      createShiftEntry("unreachable", 33, false),
      createShiftEntry("far", 33.5),
      createShiftEntry("near", 33.1),
    ]),
  );

  expect(candidates.map(({ agent }) => agent.id)).toEqual(expectedIds);
});

test.each([
  ["requested", 0, true],
  ["dispatched", 119, false],
  ["dispatched", 120, true],
  ["accepted", 3600, false],
] as const)(
  "needsDriver of a request %s for %i seconds is %s",
  (state, ageSeconds, expected) => {
    const request = createTowRequestFixture({ state });
    const nowMs = Date.parse(request.updated_at) + ageSeconds * 1000;

    expect(needsDriver(request, nowMs)).toBe(expected);
  },
);
