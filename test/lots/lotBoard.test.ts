import { millisecondsInDay } from "date-fns/constants";

import type { Assignment } from "@/lib/api/types";
import { setDisplayTimeZone } from "@/lib/format/displayTimeZone";
import {
  buildLotBoard,
  findSpaceOccupant,
  searchLotEntries,
} from "@/lib/lots/lotBoard";
import {
  countStoredDays,
  findEntryLot,
  getLotEntry,
  getLotStatus,
  type LotEntry,
} from "@/lib/lots/lotEntries";
import {
  createRecoveryFixture,
  createUserFixture,
} from "@/test/support/fixtures";
import {
  createLotFixture,
  createPropertyItemFixture,
  createTowedAssignmentFixture,
} from "@/test/support/lotFixtures";

const NOW_MS = Date.parse("2027-01-09T07:10:00Z");
const manager = createUserFixture({ role: "manager" });

function getPastTimestamp(dayCount: number) {
  return new Date(NOW_MS - dayCount * millisecondsInDay).toISOString();
}

function listAssignments(entries: LotEntry[]) {
  return entries.map(({ assignment }) => assignment);
}

afterEach(() => setDisplayTimeZone(undefined));

test.each<[Assignment["status"], number, string]>([
  ["Recovered", 20, "arriving"],
  ["Closed", 6, "arriving"],
  ["Closed", 8, "untracked"],
])(
  "a %s assignment recovered %i days ago is %s",
  (status, dayCount, expected) => {
    const recovery = createRecoveryFixture({
      received_at: getPastTimestamp(dayCount),
    });
    const assignment = createTowedAssignmentFixture([], { status, recovery });

    expect(getLotStatus(getLotEntry(assignment), NOW_MS)).toBe(expected);
  },
);

test("an agent's board has only their own recoveries", () => {
  const agent = createUserFixture();
  const recovery = createRecoveryFixture({ created_by: agent.id });
  const own = createTowedAssignmentFixture([], { recovery });

  const board = buildLotBoard(
    [own, createTowedAssignmentFixture()],
    agent,
    NOW_MS,
  );

  expect(listAssignments(board.all)).toEqual([own]);
});

test("an inventory that found nothing is not due", () => {
  const uninventoried = createTowedAssignmentFixture([{}]);
  const empty = createTowedAssignmentFixture([{}]);
  const checkIn = empty.custody_events[0]!;
  empty.property_inventories = [{ ...checkIn, taken_at: checkIn.at }];

  const board = buildLotBoard([uninventoried, empty], manager, NOW_MS);

  expect(listAssignments(board.inventory_due)).toEqual([uninventoried]);
});

test("property is due for disposal after 60 days", () => {
  const assignments = [59, 60].map((dayCount) =>
    createTowedAssignmentFixture([], {
      property_items: [
        createPropertyItemFixture({ received_at: getPastTimestamp(dayCount) }),
      ],
    }),
  );

  const board = buildLotBoard(assignments, manager, NOW_MS);

  expect(listAssignments(board.disposal_due)).toEqual([assignments[1]]);
});

test("a search lists the vehicle in a space before a VIN that contains its label", () => {
  const assignments = [
    createTowedAssignmentFixture([{ space: "B41" }]),
    createTowedAssignmentFixture([{}], { vin: "1HGCM82633B404352" }),
    createTowedAssignmentFixture([{ space: "B4" }]),
  ];

  const matches = searchLotEntries(assignments.map(getLotEntry), "b-4");

  expect(listAssignments(matches)).toEqual([assignments[2], assignments[1]]);
});

test("a space is occupied only within its lot", () => {
  const occupant = createTowedAssignmentFixture([{ space: "B4" }]);
  const findOccupant = (lotId: string) =>
    findSpaceOccupant([occupant], {
      assignmentId: "other",
      lotId,
      space: "b4",
    });

  expect([findOccupant("main"), findOccupant("north")]).toEqual([
    occupant,
    undefined,
  ]);
});

test("a recovery finds its lot after the lot's address has changed", () => {
  const lot = createLotFixture({ label: "Main lot, 2 New Rd" });
  const recovery = createRecoveryFixture({
    storage_destination: "Main lot, 1 Old Rd",
  });
  const entry = getLotEntry(createTowedAssignmentFixture([], { recovery }));

  expect(findEntryLot(entry, [lot])).toBe(lot);
});

test.each([
  ["America/Phoenix", 2],
  ["America/Los_Angeles", 1],
])("the days stored count by the midnight of %s", (timeZone, expectedCount) => {
  setDisplayTimeZone(timeZone);
  const assignment = createTowedAssignmentFixture([
    { at: "2027-01-09T06:50:00Z" },
  ]);

  expect(countStoredDays(getLotEntry(assignment).placement!, NOW_MS)).toBe(
    expectedCount,
  );
});
