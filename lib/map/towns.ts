/** Names a position after the map's nearest town, without a network. */
import minBy from "lodash/minBy";

import type { Coordinates } from "@/lib/device/adapters";
import { formatMiles, getDistanceMiles } from "@/lib/location/distance";
import {
  getWorldSize,
  projectCoordinates,
  unprojectPoint,
} from "@/lib/map/camera";
import { loadTiles } from "@/lib/map/tiles";

/** A zoom of the most detailed tiles, which have every town. */
const SEARCH_ZOOM = 9;
/** About 20 miles at `SEARCH_ZOOM`. */
const SEARCH_RADIUS_POINTS = 128;
const MAX_TOWN_CENTER_MILES = 1;
const COMPASS_DIRECTIONS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"];

/** "Near Gilbert" or "2.4 mi NE of Gilbert". Null if the map has no town in the area. */
export function describeNearestTown(position: Coordinates): string | null {
  const center = projectCoordinates(position);
  const size = 2 * SEARCH_RADIUS_POINTS;
  const tiles = loadTiles({
    ...center,
    zoom: SEARCH_ZOOM,
    width: size,
    height: size,
  });
  const towns = tiles.flatMap(
    ({ content: { city = [], town = [] }, left, top, pointsPerUnit }) =>
      [...city, ...town].map(([name, x, y]) => ({
        name,
        offsetX: left + x * pointsPerUnit - SEARCH_RADIUS_POINTS,
        offsetY: top + y * pointsPerUnit - SEARCH_RADIUS_POINTS,
      })),
  );
  const nearestTown = minBy(towns, ({ offsetX, offsetY }) =>
    Math.hypot(offsetX, offsetY),
  );
  if (!nearestTown) return null;

  const { name, offsetX, offsetY } = nearestTown;
  const worldSize = getWorldSize(SEARCH_ZOOM);
  const miles = getDistanceMiles(
    position,
    unprojectPoint({
      x: center.x + offsetX / worldSize,
      y: center.y + offsetY / worldSize,
    }),
  );
  if (miles <= MAX_TOWN_CENTER_MILES) return `Near ${name}`;
  const bearingTurns = Math.atan2(-offsetX, offsetY) / (2 * Math.PI);
  const direction = COMPASS_DIRECTIONS.at(
    Math.round(bearingTurns * COMPASS_DIRECTIONS.length),
  );
  return `${formatMiles(miles)} ${direction} of ${name}`;
}
