import type { Assignment } from "@/lib/api/types";
import {
  describePoliceCountdown,
  getPoliceDeadlineMs,
} from "@/lib/assignments/towState";
import {
  createAssignmentFixture,
  createPoliceNotificationFixture,
  createRecoveryFixture,
  createTowEventFixture,
} from "@/test/support/fixtures";

const company = { police_deadline_minutes: 90 };

function createTimestamp(time: string) {
  return `2027-01-08T${time}:00Z`;
}

function createTowEventAt(time: string) {
  const at = createTimestamp(time);
  return createTowEventFixture({ at, received_at: at });
}

const towEvent = createTowEventAt("10:00");
const notification = createPoliceNotificationFixture({
  received_at: createTimestamp("10:10"),
});
const release = createTowEventFixture({
  event_type: "released",
  received_at: createTimestamp("10:20"),
});
const recovery = createRecoveryFixture({
  recovered_at: createTimestamp("10:30"),
  received_at: createTimestamp("10:40"),
});

test.each<[string, Partial<Assignment>, string]>([
  ["a tow event", { tow_events: [towEvent] }, "11:30"],
  [
    "the recovery of a closed assignment",
    { recovery, status: "Closed" },
    "12:00",
  ],
  ["a recovery without a tow event", { recovery }, "12:00"],
  [
    "the tow event before a recovery",
    { tow_events: [towEvent], recovery },
    "11:30",
  ],
  [
    "the tow event of a held assignment",
    { tow_events: [towEvent], status: "OnHold" },
    "11:30",
  ],
  [
    "the tow event, not its late sync",
    { tow_events: [{ ...towEvent, received_at: createTimestamp("14:00") }] },
    "11:30",
  ],
  [
    "receipt when the device clock is fast",
    { tow_events: [{ ...towEvent, at: createTimestamp("23:00") }] },
    "11:30",
  ],
  [
    "a second tow event after a reported one",
    {
      tow_events: [towEvent, release, createTowEventAt("15:00")],
      police_notifications: [notification],
    },
    "16:30",
  ],
  [
    "a second tow event received in the same millisecond",
    {
      tow_events: [
        towEvent,
        { ...release, received_at: notification.received_at },
        createTowEventAt("10:10"),
      ],
      police_notifications: [notification],
    },
    "11:40",
  ],
  [
    "a second tow event when the first one's notification arrives late",
    {
      tow_events: [towEvent, release, createTowEventAt("15:00")],
      police_notifications: [
        createPoliceNotificationFixture({
          tow_id: towEvent.id,
          received_at: createTimestamp("15:10"),
        }),
      ],
    },
    "16:30",
  ],
])("the deadline counts from %s", (_, overrides, expectedTime) => {
  expect(getPoliceDeadlineMs(createAssignmentFixture(overrides), company)).toBe(
    Date.parse(createTimestamp(expectedTime)),
  );
});

test.each<[string, Partial<Assignment>]>([
  ["before a tow event", {}],
  ["after a release", { tow_events: [towEvent, release] }],
  [
    "after a notification",
    { tow_events: [towEvent], recovery, police_notifications: [notification] },
  ],
  [
    "after the release of a recovered vehicle",
    { recovery, tow_events: [{ ...release, tow_id: recovery.id }] },
  ],
])("nothing is due %s", (_, overrides) => {
  expect(
    getPoliceDeadlineMs(createAssignmentFixture(overrides), company),
  ).toBeNull();
});

test.each([
  [1_050_000, "due in 18\u00A0min"],
  [-30_000, "due now"],
  [-720_000, "12\u00A0min overdue"],
])("%i ms remaining reads %s", (remainingMs, expectedText) => {
  expect(describePoliceCountdown(remainingMs)).toBe(expectedText);
});
