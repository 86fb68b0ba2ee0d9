import { readdirSync, statSync } from "node:fs";

import sumBy from "lodash/sumBy";

import { FILE_LOADERS } from "@/assets/map";
import { findLabels } from "@/lib/map/labels";
import { buildLayerPath } from "@/lib/map/paths";
import { loadTiles } from "@/lib/map/tiles";
import { createViewport, PHOENIX } from "@/test/map/viewports";

const TOWNS = Object.entries({
  Phoenix: PHOENIX,
  "New York City": { lat: 40.71, lng: -74.01 },
  Hays: { lat: 38.88, lng: -99.33 },
  Anchorage: { lat: 61.22, lng: -149.9 },
  Honolulu: { lat: 21.31, lng: -157.86 },
});

test("the data is at most 5 MB", () => {
  const byteCount = sumBy(
    readdirSync("assets/map"),
    (name) => statSync(`assets/map/${name}`).size,
  );

  expect(byteCount).toBeLessThanOrEqual(5_000_000);
});

test("a map of one city loads one file", () => {
  const loaders = Object.keys(FILE_LOADERS).map((name) =>
    jest.spyOn(FILE_LOADERS, name),
  );

  loadTiles(createViewport(PHOENIX, 10));

  expect(loaders.filter(({ mock }) => mock.calls.length > 0)).toHaveLength(1);
});

describe.each(TOWNS)("the map of %s", (name, coordinates) => {
  const viewport = createViewport(coordinates, 10);

  test("names it", () => {
    expect(findLabels(viewport).map(({ text }) => text)).toContain(name);
  });

  test.each(["land", "freeways"] as const)("has %s", (layerName) => {
    expect(buildLayerPath(loadTiles(viewport), layerName, viewport)).toMatch(
      /^M/,
    );
  });
});

test.each([2, 5, 7, 9, 16])("Phoenix is on land at zoom %d", (zoom) => {
  const viewport = createViewport(PHOENIX, zoom);

  expect(buildLayerPath(loadTiles(viewport), "land", viewport)).toMatch(/^M/);
});
