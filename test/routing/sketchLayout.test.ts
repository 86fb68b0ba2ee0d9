import { getSketchHeight, layOutSketch } from "@/lib/routing/sketchLayout";
import { createWaypoints } from "@/lib/routing/waypoints";
import { createProgress } from "@/test/runLists/runListFixtures";

/** The frame on a phone that is 320 points wide. */
const FRAME_WIDTH = 258;
const DISTANT_ORIGIN = { lat: 40, lng: -100 };
const DISTRIBUTIONS = {
  "share one ZIP centre": () => ({ lat: 33, lng: -112 }),
  "lie on a line": (index: number) => ({ lat: 33 + index / 100, lng: -112 }),
  "have one outlier": (index: number) =>
    index === 0 ? { lat: 36, lng: -105 } : { lat: 33 + index / 1e4, lng: -112 },
};

describe.each(Object.entries(DISTRIBUTIONS))(
  "stops that %s",
  (_, getCoordinates) => {
    describe.each([2, 10, 20, 100, 200])("%i of them", (stopCount) => {
      const { stops } = createProgress(
        Object.fromEntries(
          Array.from({ length: stopCount }, (_, index) => [
            `stop-${index}`,
            getCoordinates(index),
          ]),
        ),
      );
      const height = getSketchHeight(stopCount);
      const { stopMarkers, originMarker } = layOutSketch(
        createWaypoints(stops),
        DISTANT_ORIGIN,
        { width: FRAME_WIDTH, height },
      );
      const circles = [originMarker!, ...stopMarkers];

      test("stay inside the frame", () => {
        const margins = circles.map(
          ({ x, y, radius }) =>
            Math.min(x, y, FRAME_WIDTH - x, height - y) - radius,
        );

        expect(Math.min(...margins)).toBeGreaterThan(0);
      });

      test("do not overlap", () => {
        const gaps = circles.flatMap((first, index) =>
          circles
            .slice(index + 1)
            .map(
              (second) =>
                Math.hypot(first.x - second.x, first.y - second.y) -
                first.radius -
                second.radius,
            ),
        );

        expect(Math.min(...gaps)).toBeGreaterThan(0);
      });
    });
  },
);

test("north is up and east is right", () => {
  const { stops } = createProgress({
    southWest: { lat: 33, lng: -112 },
    northEast: { lat: 34, lng: -111 },
  });

  const [southWest, northEast] = layOutSketch(createWaypoints(stops), null, {
    width: FRAME_WIDTH,
    height: 132,
  }).stopMarkers;

  expect(northEast!.x).toBeGreaterThan(southWest!.x);
  expect(northEast!.y).toBeLessThan(southWest!.y);
});
