import { getDistanceMiles } from "@/lib/location/distance";
import {
  containsPoint,
  fitCamera,
  getCoordinatesAt,
  getPointsPerMile,
  getRegion,
  getScreenPoint,
  MAX_ZOOM,
  panCamera,
  zoomCamera,
} from "@/lib/map/camera";
import { getScaleBar } from "@/lib/map/scale";
import { createViewport, MAP_SIZE, PHOENIX } from "@/test/map/viewports";
import { fc } from "@/test/support/seededFastCheck";

const coordinatesArbitrary = fc.record({
  lat: fc.double({ min: 25, max: 49, noNaN: true }),
  lng: fc.double({ min: -124, max: -67, noNaN: true }),
});

test("a fitted camera shows every point", () => {
  fc.assert(
    fc.property(fc.array(coordinatesArbitrary, { minLength: 1 }), (points) => {
      const viewport = { ...fitCamera(points, MAP_SIZE), ...MAP_SIZE };

      return points.every((point) =>
        containsPoint(MAP_SIZE, getScreenPoint(point, viewport), 24),
      );
    }),
  );
});

test("a camera fitted to no points shows the contiguous states", () => {
  const region = getRegion({ ...fitCamera([], MAP_SIZE), ...MAP_SIZE });

  expect(region.northWest.lng).toBeLessThan(-124.7);
  expect(region.southEast.lng).toBeGreaterThan(-67);
});

test("a screen point converts back to its coordinates", () => {
  const viewport = createViewport(PHOENIX, 10);
  const point = getScreenPoint({ lat: 33.4, lng: -111.9 }, viewport);

  expect(getCoordinatesAt(point, viewport)).toEqual({
    lat: expect.closeTo(33.4, 6),
    lng: expect.closeTo(-111.9, 6),
  });
});

test("a pan moves the content by its offset", () => {
  const camera = panCamera(createViewport(PHOENIX, 10), { x: 30, y: -50 });

  expect(getScreenPoint(PHOENIX, { ...camera, ...MAP_SIZE })).toEqual({
    x: expect.closeTo(MAP_SIZE.width / 2 + 30),
    y: expect.closeTo(MAP_SIZE.height / 2 - 50),
  });
});

test.each([1.5, -2, 30])("a zoom by %d keeps its focus in place", (change) => {
  const viewport = createViewport(PHOENIX, 10);
  const corner = { x: -MAP_SIZE.width / 2, y: -MAP_SIZE.height / 2 };

  const camera = zoomCamera(viewport, change, corner);

  expect(
    getScreenPoint(getRegion(viewport).northWest, { ...camera, ...MAP_SIZE }),
  ).toEqual({ x: expect.closeTo(0), y: expect.closeTo(0) });
});

test("a mile on the map is a mile of great-circle distance", () => {
  const viewport = createViewport(PHOENIX, 10);
  const point = {
    x: MAP_SIZE.width / 2 + 10 * getPointsPerMile(PHOENIX.lat, 10),
    y: MAP_SIZE.height / 2,
  };

  const miles = getDistanceMiles(PHOENIX, getCoordinatesAt(point, viewport));

  expect(miles).toBeCloseTo(10, 2);
});

test.each([
  [4, "200 mi"],
  [10, "5 mi"],
  [MAX_ZOOM, "200 ft"],
])("the scale bar at zoom %d reads %s", (zoom, expectedText) => {
  expect(getScaleBar(createViewport(PHOENIX, zoom)).text).toBe(expectedText);
});
