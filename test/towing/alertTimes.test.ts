import type { HoldAlert } from "@/lib/api/types";
import { describeAlertTimes } from "@/lib/towing/alertTimes";
import { createHoldAlertFixture } from "@/test/support/fixtures";

function getTimestamp(localTime: string, day = "08") {
  return new Date(`2027-01-${day}T${localTime}`).toISOString();
}

function getValuesByLabel(fields: Partial<HoldAlert>) {
  const alert = createHoldAlertFixture({
    created_at: getTimestamp("23:42:05"),
    ...fields,
  });
  return Object.fromEntries(
    describeAlertTimes(alert).map(({ label, value }) => [
      label,
      value.replace("\u00A0", " "),
    ]),
  );
}

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-09T08:00") }));

test("a pending alert shows the steps that are still to come", () => {
  expect(getValuesByLabel({ stored_at: getTimestamp("23:42:06") })).toEqual({
    Created: "11:42:05 PM",
    "On their phone": "11:42:06 PM",
    Texted: "Not yet",
    Acknowledged: "Not yet",
  });
});

test("a step after midnight names its day", () => {
  expect(
    getValuesByLabel({ manager_sms_sent_at: getTimestamp("00:01:00", "09") }),
  ).toMatchObject({ "Managers texted": "Today, 12:01 AM" });
});

test.each([
  [null, "Failed"],
  [getTimestamp("23:43:07"), "11:43:07 PM"],
])("a failed text with sms_sent_at %s reads %s", (sms_sent_at, expected) => {
  const sms_failed_at = getTimestamp("23:42:06");

  expect(getValuesByLabel({ sms_failed_at, sms_sent_at }).Texted).toBe(
    expected,
  );
});

test.each([
  ["is right", "08", "11:42:20 PM"],
  ["is a day slow", "07", "11:42:06 PM"],
  ["is a day fast", "09", "11:50:00 PM"],
])(
  "an acknowledgement by a clock that %s lies within the server's times",
  (_, day, expected) => {
    const values = getValuesByLabel({
      stored_at: getTimestamp("23:42:06"),
      acknowledged_at: getTimestamp("23:42:20", day),
      acknowledgement_received_at: getTimestamp("23:50:00"),
    });

    expect(values.Acknowledged).toBe(expected);
  },
);
