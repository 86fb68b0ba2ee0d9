import times from "lodash/times";

import { getEnclosingCircle, removeOutliers } from "@/lib/zones/circles";
import { filterByArea } from "@/lib/zones/matching";
import { createAssignmentFixture } from "@/test/support/fixtures";
import { EL_PASO, GLENDALE, MESA } from "@/test/zones/zoneFixtures";

test("the circle of pins at one position selects only those", () => {
  const assignments = [MESA, MESA, { ...MESA, lat: 33.401 }].map(
    createAssignmentFixture,
  );
  const circle = getEnclosingCircle([MESA, MESA]);

  const matches = filterByArea(assignments, { kind: "circle", circle }, []);

  expect(matches).toEqual(assignments.slice(0, 2));
});

test("the circle of a cluster selects all of its pins", () => {
  const assignments = [MESA, MESA, GLENDALE].map(createAssignmentFixture);
  const circle = getEnclosingCircle([MESA, MESA, GLENDALE]);

  const matches = filterByArea(assignments, { kind: "circle", circle }, []);

  expect(matches).toEqual(assignments);
});

test("a closed assignment is in no area", () => {
  const assignment = createAssignmentFixture({ ...MESA, status: "Closed" });
  const circle = { ...MESA, radius_miles: 5 };

  expect(filterByArea([assignment], { kind: "circle", circle }, [])).toEqual(
    [],
  );
});

test("the map fits the city, and not one assignment in another state", () => {
  const points = [...times(20, () => MESA), GLENDALE];

  expect(removeOutliers([...points, EL_PASO])).toEqual(points);
});
