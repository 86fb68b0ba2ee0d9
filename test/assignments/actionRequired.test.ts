import { subHours } from "date-fns";

import type { Assignment, HoldAlert } from "@/lib/api/types";
import {
  ACTION_REQUIRED_KINDS,
  createActionRequiredPredicates,
} from "@/lib/assignments/actionRequired";
import {
  createAssignmentFixture,
  createAttemptFixture,
  createHoldAlertFixture,
  createTowEventFixture,
  createUserFixture,
} from "@/test/support/fixtures";
import { createNoteFixture } from "@/test/timeline/timelineFixtures";

jest.useFakeTimers();

const agent = createUserFixture();
const deactivatedAgent = createUserFixture({ active: false });

function getPastTimestamp(hourCount: number) {
  return subHours(Date.now(), hourCount).toISOString();
}

function listKinds(overrides: Partial<Assignment>, alert?: Partial<HoldAlert>) {
  const assignment = createAssignmentFixture({
    agent_id: agent.id,
    ...overrides,
  });
  const alerts = alert
    ? [
        createHoldAlertFixture({
          assignment_id: assignment.id,
          agent_id: agent.id,
          ...alert,
        }),
      ]
    : [];
  const predicates = createActionRequiredPredicates({
    holdAlerts: new Map(alerts.map((record) => [record.id, record])),
    users: new Map([agent, deactivatedAgent].map((user) => [user.id, user])),
    serverNowMs: Date.now(),
  });
  return ACTION_REQUIRED_KINDS.filter((kind) => predicates[kind](assignment));
}

const created_at = getPastTimestamp(49);

test.each<[string, Partial<Assignment>, string[]]>([
  ["a new assignment", {}, []],
  ["no agent", { agent_id: null }, ["unassigned"]],
  ["no agent while on hold", { agent_id: null, status: "OnHold" }, []],
  [
    "an open flag",
    { timeline_notes: [createNoteFixture({ is_flagged: true })] },
    ["flagged"],
  ],
  [
    "a resolved flag",
    {
      timeline_notes: [
        createNoteFixture({ is_flagged: true, resolved_at: created_at }),
      ],
    },
    [],
  ],
  ["49 hours without an attempt", { created_at }, ["no_recent_attempt"]],
  [
    "an attempt 47 hours ago",
    {
      created_at,
      attempts: [createAttemptFixture({ at: getPastTimestamp(47) })],
    },
    [],
  ],
  [
    "an old attempt from a phone whose clock runs ahead",
    {
      created_at,
      attempts: [
        createAttemptFixture({
          at: getPastTimestamp(25),
          received_at: created_at,
        }),
      ],
    },
    ["no_recent_attempt"],
  ],
  [
    "an old assignment on hook",
    { created_at, tow_events: [createTowEventFixture()] },
    ["police_due"],
  ],
])("the action required for %s", (_, overrides, expectedKinds) => {
  expect(listKinds(overrides)).toEqual(expectedKinds);
});

test.each<[string, Partial<HoldAlert>, string[]]>([
  ["is unacknowledged", {}, ["unacknowledged_hold"]],
  ["is acknowledged", { acknowledged_at: created_at }, []],
  ["belongs to a deactivated agent", { agent_id: deactivatedAgent.id }, []],
])(
  "the action required for a hold whose alert %s",
  (_, alert, expectedKinds) => {
    expect(listKinds({ status: "OnHold" }, alert)).toEqual(expectedKinds);
  },
);
