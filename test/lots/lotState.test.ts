import type { CustodyEvent } from "@/lib/api/types";
import {
  findLotPlacement,
  findLotTowId,
  hasOpenLotStay,
} from "@/lib/rules/lotState";
import { createTowEventFixture } from "@/test/support/fixtures";
import {
  createPropertyItemFixture,
  createReturnFixture,
  createTowedAssignmentFixture,
} from "@/test/support/lotFixtures";

const CHECK_IN = { space: "B4" };
const MOVE = { event_type: "move", space: "C2" } as const;
const TRANSFER = { event_type: "transfer", storage_lot_id: "north" } as const;
const RELEASE = { event_type: "release" } as const;
const REVERSAL = { event_type: "reversal" } as const;

test.each<[string, Partial<CustodyEvent>[], string | null]>([
  ["no event", [], null],
  ["a move", [CHECK_IN, MOVE], "stored main C2"],
  [
    "a late check-in after a move",
    [CHECK_IN, MOVE, CHECK_IN],
    "stored main C2",
  ],
  ["a transfer", [CHECK_IN, TRANSFER], "in_transit north "],
  [
    "a late move after a transfer",
    [CHECK_IN, TRANSFER, MOVE],
    "in_transit north ",
  ],
  [
    "a check-in after a transfer",
    [CHECK_IN, TRANSFER, { storage_lot_id: "north", space: "7" }],
    "stored north 7",
  ],
  ["a reversal", [CHECK_IN, REVERSAL], null],
  ["a check-in after a reversal", [MOVE, REVERSAL, CHECK_IN], "stored main B4"],
  ["a late reversal", [CHECK_IN, TRANSFER, REVERSAL], "in_transit north "],
  [
    "a late release of an earlier tow",
    [CHECK_IN, RELEASE, { tow_id: "next", space: "7" }, RELEASE],
    "stored main 7",
  ],
  ["a release", [CHECK_IN, RELEASE], null],
  ["late events after a release", [CHECK_IN, RELEASE, MOVE, CHECK_IN], null],
])("the placement after %s", (_, events, expected) => {
  const placement = findLotPlacement(createTowedAssignmentFixture(events));

  expect(
    placement &&
      `${placement.status} ${placement.event.storage_lot_id} ${placement.event.space}`,
  ).toBe(expected);
});

test("a transfer keeps the time of the first check-in", () => {
  const at = "2027-01-02T08:00:00Z";
  const assignment = createTowedAssignmentFixture([{ at }, TRANSFER, CHECK_IN]);

  expect(findLotPlacement(assignment)?.storedSince).toBe(at);
});

test("a release from the hook ends the placement", () => {
  const assignment = createTowedAssignmentFixture([CHECK_IN]);
  const tow_events = [createTowEventFixture({ event_type: "released" })];

  expect(findLotPlacement({ ...assignment, tow_events })).toBeNull();
});

test("a new hook after a handover can be checked in", () => {
  const assignment = createTowedAssignmentFixture([CHECK_IN, RELEASE]);
  const hook = createTowEventFixture();

  expect(findLotTowId(assignment)).toBeNull();
  expect(findLotTowId({ ...assignment, tow_events: [hook] })).toBe(hook.id);
});

test("the stay lasts until the last item has a disposition", () => {
  const items = [createPropertyItemFixture(), createPropertyItemFixture()];
  const isOpenAfter = (returnedCount: number) =>
    hasOpenLotStay(
      createTowedAssignmentFixture([CHECK_IN, RELEASE], {
        property_items: items,
        property_dispositions: [
          createReturnFixture(items.slice(0, returnedCount)),
        ],
      }),
    );

  expect([isOpenAfter(1), isOpenAfter(2)]).toEqual([true, false]);
});
