import { countDailyRecoveries } from "@/lib/dispatch/statistics";
import {
  formatDateTime,
  formatTime,
  formatTimePhrase,
} from "@/lib/format/dates";
import { FakeServer } from "@/test/fake-server/FakeServer";
import {
  createAssignmentFixture,
  createRecoveryFixture,
} from "@/test/support/fixtures";
import { TestPhone } from "@/test/support/TestPhone";

/** UTC-9:30, which is unlikely to be the zone of the machine that runs the tests. */
const TIME_ZONE = "Pacific/Marquesas";
const NOW = "2027-01-08T09:00-09:30";
const LAST_NIGHT = "2027-01-07T23:59-09:30";
const DEVICE_NOON = new Date(2027, 0, 8, 12);

async function signInWithTimeZone(time_zone: string) {
  const server = new FakeServer();
  const { manager } = server.createCompany({ time_zone });
  const phone = new TestPhone(server);
  await phone.signIn(server.createLogin(manager));
  return phone;
}

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));

test("recoveries are counted by the company's days", async () => {
  await signInWithTimeZone(TIME_ZONE);
  const assignments = [LAST_NIGHT, "2027-01-08T00:00-09:30"].map(
    (recovered_at) =>
      createAssignmentFixture({
        recovery: createRecoveryFixture({ recovered_at, received_at: NOW }),
      }),
  );

  const days = countDailyRecoveries(assignments, Date.now());

  expect(days.map(({ recoveryCount }) => recoveryCount)).toEqual([
    0, 0, 0, 0, 0, 1, 1,
  ]);
});

test.each([
  ["Yesterday, 11:59\u00A0PM GMT-9:30", formatDateTime],
  ["yesterday at 11:59\u00A0PM GMT-9:30", formatTimePhrase],
])(
  "a time is shown in the company's zone as %j",
  async (expectedText, formatInstant) => {
    await signInWithTimeZone(TIME_ZONE);

    expect(formatInstant(LAST_NIGHT)).toBe(expectedText);
  },
);

test.each([
  ["is the device's", Intl.DateTimeFormat().resolvedOptions().timeZone],
  ["is unknown to the device", "America/Unknown"],
])(
  "a time names no zone if the company's %s",
  async (_description, timeZone) => {
    await signInWithTimeZone(timeZone);

    expect(formatTime(DEVICE_NOON)).toBe("12:00\u00A0PM");
  },
);

test("the company's zone ends with the session", async () => {
  const phone = await signInWithTimeZone(TIME_ZONE);

  phone.sessionManager.dispose();

  expect(formatTime(DEVICE_NOON)).toBe("12:00\u00A0PM");
});
