import { countDailyRecoveries } from "@/lib/dispatch/statistics";
import {
  createAssignmentFixture,
  createRecoveryFixture,
} from "@/test/support/fixtures";

const NOW = new Date("2027-01-08T15:00");

test.each([
  [
    "at local midnight counts for the new day",
    "2027-01-08T00:00",
    [0, 0, 0, 0, 0, 0, 1],
  ],
  [
    "sent the next day counts for the day it was made",
    "2027-01-07T23:59",
    [0, 0, 0, 0, 0, 1, 0],
  ],
  [
    "six days ago is the first to count",
    "2027-01-02T00:00",
    [1, 0, 0, 0, 0, 0, 0],
  ],
  ["seven days ago does not count", "2027-01-01T23:59", [0, 0, 0, 0, 0, 0, 0]],
  [
    "from a fast clock counts for the day it was received",
    "2027-01-09T10:00",
    [0, 0, 0, 0, 0, 0, 1],
  ],
  [
    "from a clock years behind counts for the day it was received",
    "2001-01-01T10:00",
    [0, 0, 0, 0, 0, 0, 1],
  ],
])("a recovery %s", (_description, localTime, expectedCounts) => {
  const recovery = createRecoveryFixture({
    recovered_at: new Date(localTime).toISOString(),
    received_at: NOW.toISOString(),
  });

  const days = countDailyRecoveries(
    [createAssignmentFixture({ recovery })],
    NOW.getTime(),
  );

  expect(days.map(({ recoveryCount }) => recoveryCount)).toEqual(
    expectedCounts,
  );
});
