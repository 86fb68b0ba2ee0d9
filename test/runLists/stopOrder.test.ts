import { MAX_STOPS_PER_RUN_LIST } from "@/constants/limits";
import {
  applyStopOrder,
  insertStops,
  moveStop,
} from "@/lib/runLists/stopOrder";

test("an assignment is not inserted twice", () => {
  expect(insertStops(["a", "b"], ["b", "c"])).toEqual(["a", "b", "c"]);
});

test("insertion stops at the limit", () => {
  const assignmentIds = Array.from(
    { length: MAX_STOPS_PER_RUN_LIST - 1 },
    (_, index) => String(index),
  );

  expect(insertStops(assignmentIds, ["a", "b"])).toEqual([
    ...assignmentIds,
    "a",
  ]);
});

test("moving a stop that has left the list does not add it again", () => {
  expect(moveStop(["a", "b"], "removed", 0)).toEqual(["a", "b"]);
});

test("an order that predates a pull keeps the pull's additions and removals", () => {
  expect(applyStopOrder(["a", "added", "b"], ["b", "removed", "a"])).toEqual([
    "b",
    "a",
    "added",
  ]);
});
