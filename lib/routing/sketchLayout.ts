/** Positions a run list's stops in a frame, north up, so that no marker covers another. */
import type { Coordinates } from "@/lib/device/adapters";
import { RADIANS_PER_DEGREE } from "@/lib/location/distance";
import type { Waypoint } from "@/lib/routing/waypoints";
import { isRemaining } from "@/lib/runLists/progress";

const NUMBERED_RADIUS = 11;
const ORIGIN_RADIUS = 9;
const DOT_RADIUS = 3;
const MARKER_GAP = 2;
const FRAME_PADDING = 22;
/** Above this count, only the first few remaining stops are numbered. */
const MAX_FULLY_NUMBERED_COUNT = 20;
const UPCOMING_NUMBERED_COUNT = 3;
/** Lets a north-south route use more of a wide frame. */
const MAX_AXIS_SCALE_RATIO = 2.5;
const MIN_SPAN_DEGREES = 0.002;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const SPIRAL_SPACING = 3;
const MAX_SPIRAL_STEP = 10_000;
const SPIRAL_CELL_SIZE = 8;

interface FrameSize {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Circle extends Point {
  radius: number;
}

export interface StopMarker extends Circle {
  waypoint: Waypoint;
  isNumbered: boolean;
}

export interface SketchLayout {
  /** In list order. */
  stopMarkers: StopMarker[];
  originMarker: Circle | null;
}

function getRange(values: number[]): { centre: number; span: number } {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return {
    centre: (min + max) / 2,
    span: Math.max(max - min, MIN_SPAN_DEGREES),
  };
}

function clampToFrame(value: number, frameLength: number): number {
  return Math.min(Math.max(value, FRAME_PADDING), frameLength - FRAME_PADDING);
}

/** Fits `waypoints` to the frame. A position outside their bounds maps to its edge. */
function createProjection(
  waypoints: Coordinates[],
  { width, height }: FrameSize,
): (coordinates: Coordinates) => Point {
  const latRange = getRange(waypoints.map(({ lat }) => lat));
  const lngRange = getRange(waypoints.map(({ lng }) => lng));
  const lngFactor = Math.cos(latRange.centre * RADIANS_PER_DEGREE);
  const fittedXScale =
    (width - 2 * FRAME_PADDING) / (lngRange.span * lngFactor);
  const fittedYScale = (height - 2 * FRAME_PADDING) / latRange.span;
  const xScale =
    Math.min(fittedXScale, fittedYScale * MAX_AXIS_SCALE_RATIO) * lngFactor;
  const yScale = Math.min(fittedYScale, fittedXScale * MAX_AXIS_SCALE_RATIO);
  return ({ lat, lng }) => ({
    x: clampToFrame(width / 2 + (lng - lngRange.centre) * xScale, width),
    y: clampToFrame(height / 2 - (lat - latRange.centre) * yScale, height),
  });
}

/** Returns `allocateCircle`, which takes the first free position on a spiral around `target`. */
function createCircleAllocator({
  width,
  height,
}: FrameSize): (target: Point, radius: number) => Circle {
  const allocatedCircles: Circle[] = [];
  // Circles with the same target resume the search, which would otherwise be cubic.
  const lastStepByCell = new Map<string, number>();

  function isPositionAvailable({ x, y, radius }: Circle): boolean {
    const clearance = radius + MARKER_GAP;
    return (
      Math.min(x, y, width - x, height - y) >= clearance &&
      allocatedCircles.every(
        (other) =>
          (other.x - x) ** 2 + (other.y - y) ** 2 >=
          (other.radius + clearance) ** 2,
      )
    );
  }

  return function allocateCircle(target, radius) {
    const cell = [target.x, target.y]
      .map((value) => Math.round(value / SPIRAL_CELL_SIZE))
      .join();
    let step = lastStepByCell.get(cell) ?? 0;
    let circle = { ...target, radius };
    while (!isPositionAvailable(circle) && step < MAX_SPIRAL_STEP) {
      step += 1;
      const distance = SPIRAL_SPACING * Math.sqrt(step);
      circle = {
        x: target.x + distance * Math.cos(step * GOLDEN_ANGLE),
        y: target.y + distance * Math.sin(step * GOLDEN_ANGLE),
        radius,
      };
    }
    lastStepByCell.set(cell, step);
    allocatedCircles.push(circle);
    return circle;
  };
}

export function getSketchHeight(waypointCount: number): number {
  if (waypointCount > MAX_FULLY_NUMBERED_COUNT) return 220;
  return waypointCount > MAX_FULLY_NUMBERED_COUNT / 2 ? 180 : 132;
}

export function layOutSketch(
  waypoints: Waypoint[],
  origin: Coordinates | null,
  frameSize: FrameSize,
): SketchLayout {
  const projectCoordinates = createProjection(waypoints, frameSize);
  const allocateCircle = createCircleAllocator(frameSize);
  const numberedWaypoints = new Set(
    waypoints.length <= MAX_FULLY_NUMBERED_COUNT
      ? waypoints
      : waypoints
          .filter(({ stop }) => isRemaining(stop))
          .slice(0, UPCOMING_NUMBERED_COUNT),
  );
  const originMarker =
    origin && allocateCircle(projectCoordinates(origin), ORIGIN_RADIUS);
  // Numbered markers are allocated first, since dots would fragment the free area.
  const stopMarkers = [...new Set([...numberedWaypoints, ...waypoints])]
    .map((waypoint) => {
      const isNumbered = numberedWaypoints.has(waypoint);
      const circle = allocateCircle(
        projectCoordinates(waypoint),
        isNumbered ? NUMBERED_RADIUS : DOT_RADIUS,
      );
      return { ...circle, waypoint, isNumbered };
    })
    .sort(
      (first, second) =>
        first.waypoint.stop.position - second.waypoint.stop.position,
    );
  return { stopMarkers, originMarker };
}
