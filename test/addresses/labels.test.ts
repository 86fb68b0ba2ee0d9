import { getDestination } from "@/lib/addresses/destination";
import { describeAddress, describeDestination } from "@/lib/addresses/labels";
import {
  BAD,
  createAddressAttempt,
  createTwoAddressAssignment,
  UNLOCATED,
} from "@/test/addresses/addressFixtures";

const NOW_MS = Date.parse("2027-01-08T23:40");

function getHomeDestination(times: string[], home = {}) {
  const attempts = times.map((time) =>
    createAddressAttempt(`2027-01-06T${time}`),
  );
  return getDestination(
    createTwoAddressAssignment({ attempts, home, work: BAD }),
  )!;
}

test.each([
  [[], {}, "Home · not tried yet"],
  [["06:00", "17:59"], {}, "Home · 2 tries, both by day"],
  [["05:59", "12:00", "18:00"], {}, "Home · 3 tries, 1 by day, 2 at night"],
  [[], UNLOCATED, "Home · not tried yet · not on the map"],
  [
    ["12:00", "23:00"],
    { replaced_at: new Date("2027-01-06T13:00").toISOString() },
    "Home · 1 try, at night",
  ],
])("an address tried at %j with %j reads %s", (times, home, expectedText) => {
  const { address, attempts } = getHomeDestination(times, home);

  expect(describeAddress(address!, attempts)).toBe(expectedText);
});

test.each([
  [["12:00"], "Home · never tried at night"],
  [["12:00", "23:00"], "Home · tried 2\u00A0days ago"],
])("a destination tried at %j reads %s", (times, expectedText) => {
  expect(describeDestination(getHomeDestination(times), NOW_MS)).toBe(
    expectedText,
  );
});
