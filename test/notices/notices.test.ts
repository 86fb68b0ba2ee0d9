import { millisecondsInDay } from "date-fns/constants";

import { locateTow } from "@/lib/addresses/towLocality";
import type { AssignmentAddress, Notice } from "@/lib/api/types";
import { getPoliceDeadlineMs } from "@/lib/assignments/towState";
import { describeClosingWarning } from "@/lib/imports/changeMessages";
import { EMPTY_LOCATION } from "@/lib/location/position";
import { getPropertyRetentionEndMs } from "@/lib/rules/property";
import { buildNoticeEntry } from "@/lib/towing/noticeEntries";
import { describeOpenNotices } from "@/lib/towing/noticeLabels";
import {
  createAssignmentFixture,
  createCompanyFixture,
  createTowEventFixture,
} from "@/test/support/fixtures";
import { createPropertyItemFixture } from "@/test/support/lotFixtures";
import { createSyncedPhone } from "@/test/support/TestPhone";

const at = "2027-01-08T10:00:00Z";
const hook = createTowEventFixture({ at, received_at: at });
const notice: Notice = {
  id: "notice",
  assignment_id: hook.assignment_id,
  tow_id: hook.id,
  notice_type: "seizure",
  due_at: "2027-01-11T10:00:00Z",
  canceled_at: null,
};
const jurisdiction = {
  ...hook,
  tow_id: hook.id,
  state_code: "CA",
  time_zone: "America/Los_Angeles",
  police_deadline_minutes: 60,
  property_retention_days: 60,
};

function createAssignmentWithAddresses(
  addresses: Partial<AssignmentAddress>[],
) {
  const assignment = createAssignmentFixture();
  return {
    ...assignment,
    assignment_addresses: addresses.map((address, index) => ({
      ...assignment.assignment_addresses[0]!,
      id: index === 0 ? assignment.id : `address-${index}`,
      address_text: `Address ${index}`,
      address_type: "home" as const,
      ...address,
    })),
  };
}

test.each<[string, Partial<AssignmentAddress>[], string]>([
  ["the home behind a workplace", [{ address_type: "work" }, {}], "Address 1"],
  [
    "the home behind a bad one",
    [{ verification_status: "bad" }, {}],
    "Address 1",
  ],
  [
    "a verified home first",
    [{}, { verification_status: "verified" }],
    "Address 1",
  ],
  ["the client's address of no type", [{ address_type: "other" }], "Address 0"],
  [
    "no workplace, relative or sighting",
    [
      { address_type: "work" },
      { address_type: "relative" },
      { address_type: "other" },
    ],
    "",
  ],
])("a debtor's notice goes to %s", (_, addresses, expected) => {
  const { recipient } = buildNoticeEntry(
    createAssignmentWithAddresses(addresses),
    notice,
    null,
  );

  expect(recipient.recipient_address).toBe(expected);
});

test("a tow without coordinates has the state and zone of its address", () => {
  const assignment = createAssignmentWithAddresses([
    {
      state: "TX",
      lat: null,
      lng: null,
      centroid_lat: 31.76,
      centroid_lng: -106.48,
      coordinate_precision: "zip_code",
    },
  ]);

  expect(locateTow(assignment, EMPTY_LOCATION)).toEqual({
    state_code: "TX",
    time_zone: "America/Denver",
  });
});

test.each([
  [120, Date.parse("2027-01-08T12:00:00Z")],
  [null, null],
])(
  "a state's police deadline of %s replaces the company's",
  (police_deadline_minutes, expected) => {
    const assignment = createAssignmentFixture({
      tow_events: [hook],
      tow_jurisdictions: [{ ...jurisdiction, police_deadline_minutes }],
    });

    expect(getPoliceDeadlineMs(assignment, createCompanyFixture())).toBe(
      expected,
    );
  },
);

test("a correction of the state does not shorten the retention of property", () => {
  const assignment = createAssignmentFixture({
    tow_jurisdictions: [20, 10].map((property_retention_days) => ({
      ...jurisdiction,
      property_retention_days,
    })),
  });

  expect(
    getPropertyRetentionEndMs(
      assignment,
      createPropertyItemFixture({ received_at: at }),
    ),
  ).toBe(Date.parse("2027-01-28T10:00:00Z"));
});

test.each([
  ["2027-01-08T15:40", "1 notice to mail today"],
  ["2027-01-11T02:00", "1 notice to mail today"],
  ["2027-01-11T14:00", "1 notice to mail"],
])("on a Friday, a notice due at %s reads %s", (due_at, expected) => {
  expect(
    describeOpenNotices([{ ...notice, due_at }], Date.parse("2027-01-08T10:00"))
      .title,
  ).toBe(expected);
});

test.each([
  ["missing", "Police not notified · 1 notice not sent"],
  ["details", ""],
] as const)("a file's %s change warns with %j", (kind, expected) => {
  const assignment = createAssignmentFixture({
    tow_events: [hook],
    notices: [notice],
  });

  expect(
    describeClosingWarning({ kind, statuses: [] }, assignment).replace(
      /\s/g,
      " ",
    ),
  ).toBe(expected);
});

test("a Closed order with an open notice is on the phone after 40 days", async () => {
  const { server, phone, agent, assignment } = await createSyncedPhone();
  server.addAssignment(agent, {
    id: assignment.id,
    status: "Closed",
    closed_at: new Date().toISOString(),
    notices: [notice],
  });
  await phone.session.syncNow();

  server.clockOffsetMs = 40 * millisecondsInDay;
  await phone.session.syncNow();

  expect(phone.state.assignments.has(assignment.id)).toBe(true);
});
