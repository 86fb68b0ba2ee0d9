import type { Assignment } from "@/lib/api/types";
import { describeLotRecords } from "@/lib/timeline/describeLotRecords";
import {
  createLotFixture,
  createPropertyItemFixture,
  createReturnFixture,
  createTowedAssignmentFixture,
} from "@/test/support/lotFixtures";
import { manager, users } from "@/test/timeline/timelineFixtures";

function listEntryTexts(assignment: Assignment) {
  const lots = [createLotFixture({ id: "main" })];
  return describeLotRecords(assignment, {
    users,
    viewerId: manager.id,
    lots,
  }).map(({ title, details }) => [title, ...details.filter(Boolean)]);
}

test("a second check-in says that it was not applied", () => {
  const assignment = createTowedAssignmentFixture([
    { space: "C2" },
    { space: "B4", key_count: 0 },
  ]);

  expect(listEntryTexts(assignment)).toEqual([
    ["Checked in at Main lot", "Space C2 · 1 key"],
    [
      "Checked in at Main lot",
      "Space B4 · No keys",
      expect.stringMatching(/^Not applied/),
    ],
  ]);
});

test("a return names its recipient and items", () => {
  const items = [createPropertyItemFixture({ quantity: 2 })];
  const assignment = createTowedAssignmentFixture([], {
    property_items: items,
    property_dispositions: [createReturnFixture(items)],
  });

  expect(listEntryTexts(assignment).at(-1)).toEqual([
    "Property returned",
    "To Dana Whitfield",
    "2 × Blue gym bag",
  ]);
});
