/** The Web Mercator projection, and the part of it that a map shows. */
import clamp from "lodash/clamp";

import type { Coordinates } from "@/lib/device/adapters";
import { RADIANS_PER_DEGREE } from "@/lib/location/distance";

/** The width of the world at zoom 0, in points. Each zoom level doubles it. */
const BASE_WORLD_SIZE = 256;
export const MIN_ZOOM = 2;
export const MAX_ZOOM = 16;
/** The data has no streets, so a closer view of one point would often be blank. */
const MAX_FITTED_ZOOM = 12.5;
/** Keeps a fitted pin clear of the zoom buttons. */
const FIT_PADDING = 76;
const MAX_LATITUDE = 85;
const EQUATOR_MILES = 24_873.6;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the centre, as fractions of the world's width. */
export interface Camera extends Point {
  zoom: number;
}

export type Viewport = Camera & Size;

export interface MapRegion {
  centre: Coordinates;
  northWest: Coordinates;
  southEast: Coordinates;
}

/** The coasts fall within the padding. */
const CONTIGUOUS_STATES: Coordinates[] = [
  { lat: 49, lng: -116 },
  { lat: 25, lng: -76 },
];

export function projectCoordinates({ lat, lng }: Coordinates): Point {
  const latitude = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI),
  };
}

export function unprojectPoint({ x, y }: Point): Coordinates {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (clamp(x, 0, 1) - 0.5) * 360,
  };
}

export function getWorldSize(zoom: number): number {
  "worklet";
  return BASE_WORLD_SIZE * 2 ** zoom;
}

export function getScreenPoint(
  coordinates: Coordinates,
  viewport: Viewport,
): Point {
  const { x, y } = projectCoordinates(coordinates);
  const worldSize = getWorldSize(viewport.zoom);
  return {
    x: (x - viewport.x) * worldSize + viewport.width / 2,
    y: (y - viewport.y) * worldSize + viewport.height / 2,
  };
}

export function getCoordinatesAt(
  point: Point,
  viewport: Viewport,
): Coordinates {
  const worldSize = getWorldSize(viewport.zoom);
  return unprojectPoint({
    x: viewport.x + (point.x - viewport.width / 2) / worldSize,
    y: viewport.y + (point.y - viewport.height / 2) / worldSize,
  });
}

export function getRegion(viewport: Viewport): MapRegion {
  const { width, height } = viewport;
  return {
    centre: unprojectPoint(viewport),
    northWest: getCoordinatesAt({ x: 0, y: 0 }, viewport),
    southEast: getCoordinatesAt({ x: width, y: height }, viewport),
  };
}

/** A negative `inset` extends the area. */
export function containsPoint(
  { width, height }: Size,
  { x, y }: Point,
  inset = 0,
): boolean {
  return Math.min(x, y, width - x, height - y) >= inset;
}

export function getPointsPerMile(lat: number, zoom: number): number {
  return (
    getWorldSize(zoom) / (EQUATOR_MILES * Math.cos(lat * RADIANS_PER_DEGREE))
  );
}

/** Two opposite corners of the square around a circle, for `fitCamera`. */
export function getCircleCorners(
  centre: Coordinates,
  radiusMiles: number,
): Coordinates[] {
  const { x, y } = projectCoordinates(centre);
  const radius =
    (radiusMiles * getPointsPerMile(centre.lat, 0)) / BASE_WORLD_SIZE;
  return [-radius, radius].map((offset) =>
    unprojectPoint({ x: x + offset, y: y + offset }),
  );
}

/** Shows all of `points`, or the contiguous states if there are none. */
export function fitCamera(
  points: readonly Coordinates[],
  size: Size,
  { maxZoom = MAX_FITTED_ZOOM, padding = FIT_PADDING } = {},
): Camera {
  let [north, south, east, west] = [-90, 90, -180, 180];
  for (const { lat, lng } of points.length > 0 ? points : CONTIGUOUS_STATES) {
    north = Math.max(north, lat);
    south = Math.min(south, lat);
    east = Math.max(east, lng);
    west = Math.min(west, lng);
  }
  const topLeft = projectCoordinates({ lat: north, lng: west });
  const bottomRight = projectCoordinates({ lat: south, lng: east });
  const worldSize = Math.min(
    Math.max(size.width - 2 * padding, size.width / 2) /
      (bottomRight.x - topLeft.x),
    Math.max(size.height - 2 * padding, size.height / 2) /
      (bottomRight.y - topLeft.y),
  );
  return {
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2,
    zoom: clamp(Math.log2(worldSize / BASE_WORLD_SIZE), MIN_ZOOM, maxZoom),
  };
}

/** Moves the map's content by `offset` points. */
export function panCamera(camera: Camera, offset: Point): Camera {
  "worklet";
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: Math.min(Math.max(camera.x - offset.x / worldSize, 0), 1),
    y: Math.min(Math.max(camera.y - offset.y / worldSize, 0), 1),
    zoom: camera.zoom,
  };
}

/** Keeps the content at `focus`, an offset from the centre, where it is. */
export function zoomCamera(
  camera: Camera,
  zoomChange: number,
  focus: Point,
): Camera {
  "worklet";
  const zoom = Math.min(Math.max(camera.zoom + zoomChange, MIN_ZOOM), MAX_ZOOM);
  const shift = 1 - 2 ** (zoom - camera.zoom);
  return panCamera(
    { ...camera, zoom },
    { x: focus.x * shift, y: focus.y * shift },
  );
}
