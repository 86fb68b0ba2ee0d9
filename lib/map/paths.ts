/** Builds SVG path data with only the points that affect the visible area. */
import { decode } from "@googlemaps/polyline-codec";

import type { Point, Size } from "@/lib/map/camera";
import type { LayerName, Tile } from "@/lib/map/tiles";

/** A point this close to the previous one, in points, adds no visible detail. */
const MIN_SEGMENT_LENGTH = 1.5;

/** One bit for each edge that `point` is beyond, as in Cohen-Sutherland clipping. */
function getOutcode({ x, y }: Point, { width, height }: Size): number {
  return (x < 0 ? 1 : x > width ? 2 : 0) | (y < 0 ? 4 : y > height ? 8 : 0);
}

/** Works for a line or a closed ring. Returns "" if all of it is beyond one edge. */
export function buildPath(points: Point[], size: Size): string {
  const outcodes = points.map((point) => getOutcode(point, size));
  if (outcodes.reduce((shared, outcode) => shared & outcode, ~0) !== 0) {
    return "";
  }
  let path = "M";
  let previous = { x: Infinity, y: Infinity };
  let previousOutcode = 0;
  points.forEach((point, index) => {
    const outcode = outcodes[index] ?? 0;
    const nextOutcode = outcodes[index + 1];
    const isRedundant =
      nextOutcode !== undefined &&
      ((previousOutcode & outcode & nextOutcode) !== 0 ||
        Math.abs(point.x - previous.x) + Math.abs(point.y - previous.y) <
          MIN_SEGMENT_LENGTH);
    if (isRedundant) return;
    path += `${point.x.toFixed(1)} ${point.y.toFixed(1)} `;
    previous = point;
    previousOutcode = outcode;
  });
  return path;
}

export function buildLayerPath(
  tiles: Tile[],
  layerName: LayerName,
  size: Size,
): string {
  let path = "";
  for (const { content, left, top, pointsPerUnit } of tiles) {
    for (const encodedLine of content[layerName]?.split(" ") ?? []) {
      const points = decode(encodedLine, 0).map((position) => ({
        x: left + position[0] * pointsPerUnit,
        y: top + position[1] * pointsPerUnit,
      }));
      path += buildPath(points, size);
    }
  }
  return path;
}
