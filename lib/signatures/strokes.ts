/** Pen strokes in pad units, which do not depend on the size of the screen. */

export const PAD_WIDTH = 600;
export const PAD_HEIGHT = 400;
/** A stray touch is shorter than this, and initials are longer. */
const MIN_SIGNATURE_LENGTH = 80;

export interface Point {
  x: number;
  y: number;
}

export interface Stroke {
  /** SVG path data. */
  path: string;
  length: number;
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Joins the midpoints of `points` with quadratic curves, which removes the corners. */
export function createStroke(points: Point[]): Stroke {
  let [previous] = points;
  if (!previous) return { path: "", length: 0 };
  let path = `M${formatPoint(previous)}`;
  let length = 0;
  for (const point of points.slice(1)) {
    const midpoint = {
      x: (previous.x + point.x) / 2,
      y: (previous.y + point.y) / 2,
    };
    path += `Q${formatPoint(previous)} ${formatPoint(midpoint)}`;
    length += Math.hypot(point.x - previous.x, point.y - previous.y);
    previous = point;
  }
  return { path: `${path}L${formatPoint(previous)}`, length };
}

export function isSignatureDrawn(strokes: Stroke[]): boolean {
  return (
    strokes.reduce((total, { length }) => total + length, 0) >=
    MIN_SIGNATURE_LENGTH
  );
}
