import { millisecondsInDay } from "date-fns/constants";

import type { Assignment } from "@/lib/api/types";
import {
  buildTimeline,
  describeAttribution,
} from "@/lib/timeline/buildTimeline";
import {
  createAssignmentFixture,
  createAttemptFixture,
  createConditionReportFixture,
  createConfirmationFixture,
  createPoliceNotificationFixture,
  createRecoveryFixture,
  createTowEventFixture,
  createVinVerificationFixture,
} from "@/test/support/fixtures";
import {
  agent,
  createNoteFixture,
  createStatusEventFixture,
  manager,
  otherAgent,
  users,
} from "@/test/timeline/timelineFixtures";

function buildEntries(
  overrides: Partial<Assignment>,
  unsentIds: string[] = [],
) {
  return buildTimeline(createAssignmentFixture(overrides), {
    users,
    viewerId: agent.id,
    unsentIds,
  });
}

function listTitles(overrides: Partial<Assignment>, unsentIds?: string[]) {
  return buildEntries(overrides, unsentIds).map(({ title }) => title);
}

function createTimestamp(day: number, hour: number) {
  return new Date(2020, 0, day, hour).toISOString();
}

const reassignment = createNoteFixture({
  kind: "reassignment",
  entries: [
    { field: "agent_id", value: otherAgent.id, previous_value: agent.id },
  ],
});

test.each<[string, Partial<Assignment>]>([
  ["No contact", { attempts: [createAttemptFixture()] }],
  [
    "Order confirmed active",
    { assignment_confirmations: [createConfirmationFixture()] },
  ],
  [
    "Order checked: on hold",
    {
      assignment_confirmations: [
        createConfirmationFixture({ result: "on_hold" }),
      ],
    },
  ],
  ["On hook", { tow_events: [createTowEventFixture()] }],
  [
    "Vehicle released",
    { tow_events: [createTowEventFixture({ event_type: "released" })] },
  ],
  [
    "VIN did not match",
    { vin_verifications: [createVinVerificationFixture({ is_match: false })] },
  ],
  [
    "Condition report submitted",
    { condition_reports: [createConditionReportFixture()] },
  ],
  [
    "Reported to police",
    { police_notifications: [createPoliceNotificationFixture()] },
  ],
  ["Put on hold", { status_events: [createStatusEventFixture()] }],
  [
    "Hold updated",
    { status_events: [createStatusEventFixture({ from_status: "OnHold" })] },
  ],
  [
    "Closed: Paid",
    {
      close_reason: "paid",
      status_events: [createStatusEventFixture({ to_status: "Closed" })],
    },
  ],
  [
    "Updated by someone else; your change was saved as a note",
    { timeline_notes: [createNoteFixture({ kind: "conflict" })] },
  ],
  [
    "Updated by someone else; Morgan Manager’s change was saved as a note",
    {
      timeline_notes: [createNoteFixture({ kind: "conflict", by: manager.id })],
    },
  ],
  [
    "The previous agent sent a recovery",
    {
      timeline_notes: [
        createNoteFixture({
          kind: "former_agent_operation",
          source_table: "recoveries",
        }),
      ],
    },
  ],
])("lists “%s” above the creation", (expectedTitle, overrides) => {
  expect(listTitles(overrides)).toEqual([expectedTitle, "Created"]);
});

test("omits a draft report", () => {
  expect(
    listTitles({
      condition_reports: [createConditionReportFixture({ state: "draft" })],
    }),
  ).toEqual(["Created"]);
});

test("names the first agent in the creation after a reassignment", () => {
  expect(
    listTitles({ agent_id: otherAgent.id, timeline_notes: [reassignment] }),
  ).toEqual(["Assigned to Blair Agent", "Created and assigned to Alex Agent"]);
});

test("lists a located attempt and its status event once", () => {
  const attempt = createAttemptFixture({ result: "asset_located" });

  const titles = listTitles({
    attempts: [attempt],
    status_events: [
      createStatusEventFixture({
        to_status: "Located",
        attempt_id: attempt.id,
      }),
    ],
  });

  expect(titles).toEqual(["Asset located", "Created"]);
});

test("lists the status event of a deleted attempt beside another of the same time", () => {
  const attempt = createAttemptFixture({ result: "asset_located" });
  const event = createStatusEventFixture({
    to_status: "Located",
    attempt_id: "deleted-attempt",
    at: attempt.received_at,
  });

  expect(listTitles({ attempts: [attempt], status_events: [event] })).toContain(
    "Status changed to Located",
  );
});

test("distinguishes a released hold from the recovery before it", () => {
  const titles = listTitles({
    recovery: createRecoveryFixture(),
    status_events: [
      createStatusEventFixture({ to_status: "Recovered" }),
      createStatusEventFixture({ from_status: "Recovered" }),
      createStatusEventFixture({
        from_status: "OnHold",
        to_status: "Recovered",
      }),
    ],
  });

  expect(titles).toEqual([
    "Hold released, back to Recovered",
    "Put on hold",
    "Asset recovered",
    "Created",
  ]);
});

test("names no author for the hold of a restored assignment", () => {
  const [entry] = buildEntries({
    status_events: [
      createStatusEventFixture({ by: agent.id, is_automatic: true }),
    ],
  });

  expect(entry).toMatchObject({
    title: "Put on hold automatically",
    authorName: null,
  });
});

test("lists a restoration after the offline hook that caused it", () => {
  const [title] = listTitles({
    timeline_notes: [
      createNoteFixture({
        kind: "restored_assignment",
        at: createTimestamp(5, 3),
      }),
    ],
    tow_events: [
      createTowEventFixture({
        created_by: agent.id,
        at: createTimestamp(5, 2),
        clock_offset_ms: 0,
        received_at: createTimestamp(5, 4),
      }),
    ],
  });

  expect(title).toMatch(/^Deleted, then restored/);
});

test("orders tow records of the same millisecond by position", () => {
  const time = createTimestamp(5, 2);
  const times = { at: time, received_at: time };

  const titles = listTitles({
    tow_events: [
      createTowEventFixture({ ...times, position: 1 }),
      createTowEventFixture({ ...times, position: 3, event_type: "released" }),
    ],
    police_notifications: [
      createPoliceNotificationFixture({ received_at: time, position: 2 }),
    ],
  });

  expect(titles).toEqual([
    "Vehicle released",
    "Reported to police",
    "On hook",
    "Created",
  ]);
});

describe("with a wrong phone clock", () => {
  test("lists an offline hook, and what led to it, at its server time", () => {
    const offlineFields = {
      created_by: agent.id,
      at: createTimestamp(6, 2),
      received_at: createTimestamp(5, 4),
    };

    const titles = listTitles({
      vin_verifications: [createVinVerificationFixture(offlineFields)],
      tow_events: [
        createTowEventFixture({
          ...offlineFields,
          clock_offset_ms: -millisecondsInDay,
          received_at: createTimestamp(5, 5),
        }),
      ],
      status_events: [
        createStatusEventFixture({ at: createTimestamp(5, 1) }),
        createStatusEventFixture({
          at: createTimestamp(5, 3),
          from_status: "OnHold",
          to_status: "Open",
        }),
      ],
    });

    expect(titles).toEqual([
      "Hold released, back to Open",
      "On hook",
      "VIN matched",
      "Put on hold",
      "Created",
    ]);
  });

  test.each([4, 6])(
    "orders by server time when the phone's day is %i instead of 5",
    (phoneDay) => {
      const titles = listTitles({
        attempts: [
          createAttemptFixture({
            at: createTimestamp(phoneDay, 2),
            received_at: createTimestamp(5, 2),
          }),
        ],
        status_events: [
          createStatusEventFixture({ at: createTimestamp(5, 1) }),
          createStatusEventFixture({
            at: createTimestamp(5, 3),
            to_status: "Closed",
          }),
        ],
      });

      expect(titles).toEqual([
        "Assignment closed",
        "No contact",
        "Put on hold",
        "Created",
      ]);
    },
  );

  test("puts an unsent entry on top", () => {
    const attempt = createAttemptFixture({
      received_at: createTimestamp(4, 2),
    });

    const titles = listTitles(
      { attempts: [attempt], status_events: [createStatusEventFixture()] },
      [attempt.id],
    );

    expect(titles[0]).toBe("No contact");
  });

  test.each([
    [6, "Alex Agent · Jan 5, 2020, 2:00\u00A0AM"],
    [
      4,
      "Alex Agent · Jan 4, 2020, 2:00\u00A0AM · received on Jan 5, 2020 at 2:00\u00A0AM",
    ],
  ])(
    "shows the server's time when the phone's day is %i instead of 5",
    (phoneDay, expectedText) => {
      const attempt = createAttemptFixture({
        agent_id: agent.id,
        at: createTimestamp(phoneDay, 2),
        received_at: createTimestamp(5, 2),
      });

      const [entry] = buildEntries({ attempts: [attempt] });

      expect(describeAttribution(entry!)).toBe(expectedText);
    },
  );
});

test("an attempt's entry has its location", () => {
  const attempts = [createAttemptFixture({ location_text: "Alder and 8th" })];

  expect(buildEntries({ attempts })[0]!.details).toEqual(["Alder and 8th"]);
});

test("a corrected report's entry says that it was replaced", () => {
  const condition_reports = [1, 2].map((hour) =>
    createConditionReportFixture({ received_at: createTimestamp(5, hour) }),
  );

  const [correction, original] = buildEntries({ condition_reports });

  expect(correction!.title).toBe("Condition report corrected");
  expect(original!.details).toContain("Replaced by a correction");
});
