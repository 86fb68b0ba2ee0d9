/** The positions of the damage diagram's markers, labels and touch targets, in diagram units. */
import type { DiagramArea } from "@/lib/evidence/damage";

const DIAGRAM_LONG_EDGE = 350;
const DIAGRAM_SHORT_EDGE = 210;
/** Seven touch targets of this size lie between the bumpers, inclusive. */
export const MIN_TARGET_SIZE = 50;

type Point = [x: number, y: number];
type Rectangle = [left: number, top: number, right: number, bottom: number];

/** Horizontal: the front is at the left and the left side below. The targets cover the diagram. */
export const AREA_GEOMETRY: Record<
  DiagramArea,
  { marker: Point; target: Rectangle }
> = {
  "Front bumper": { marker: [26, 105], target: [0, 0, 50, 210] },
  Hood: { marker: [72, 105], target: [50, 73, 100, 137] },
  Windshield: { marker: [122, 105], target: [100, 73, 150, 137] },
  Roof: { marker: [175, 105], target: [150, 73, 200, 137] },
  "Rear window": { marker: [224, 105], target: [200, 73, 250, 137] },
  "Trunk or bed": { marker: [277, 105], target: [250, 73, 300, 137] },
  "Rear bumper": { marker: [324, 105], target: [300, 0, 350, 210] },
  "Left front fender": { marker: [78, 156], target: [50, 137, 110, 210] },
  "Left front door": { marker: [144, 156], target: [110, 137, 174, 210] },
  "Left rear door": { marker: [204, 156], target: [174, 137, 234, 210] },
  "Left rear quarter": { marker: [270, 156], target: [234, 137, 300, 210] },
  "Right front fender": { marker: [78, 54], target: [50, 0, 110, 73] },
  "Right front door": { marker: [144, 54], target: [110, 0, 174, 73] },
  "Right rear door": { marker: [204, 54], target: [174, 0, 234, 73] },
  "Right rear quarter": { marker: [270, 54], target: [234, 0, 300, 73] },
};

export const LABEL_POSITIONS: Record<string, Point> = {
  FRONT: [32, 23],
  RIGHT: [175, 23],
  LEFT: [175, 187],
};

/** Maps the horizontal geometry into a view box of `width` by `height`. */
export interface DiagramOrientation {
  width: number;
  height: number;
  svgTransform?: string;
  transformPoint(point: Point): Point;
  transformRectangle(rectangle: Rectangle): Rectangle;
}

export const HORIZONTAL: DiagramOrientation = {
  width: DIAGRAM_LONG_EDGE,
  height: DIAGRAM_SHORT_EDGE,
  transformPoint: (point) => point,
  transformRectangle: (rectangle) => rectangle,
};

/** Rotated clockwise, so that the front is at the top. */
export const VERTICAL: DiagramOrientation = {
  width: DIAGRAM_SHORT_EDGE,
  height: DIAGRAM_LONG_EDGE,
  svgTransform: `translate(${DIAGRAM_SHORT_EDGE} 0) rotate(90)`,
  transformPoint: ([x, y]) => [DIAGRAM_SHORT_EDGE - y, x],
  transformRectangle: ([left, top, right, bottom]) => [
    DIAGRAM_SHORT_EDGE - bottom,
    left,
    DIAGRAM_SHORT_EDGE - top,
    right,
  ],
};
