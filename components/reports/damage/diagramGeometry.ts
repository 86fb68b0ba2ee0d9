/** A vehicle from above, in diagram units: its front is at the left, its left side below. */
import type { DiagramArea } from "@/lib/reports/damageAreas";

export const DIAGRAM_WIDTH = 350;
export const DIAGRAM_HEIGHT = 190;

interface AreaGeometry {
  path: string;
  marker: [x: number, y: number];
  /** Larger than `path`: together the touch targets cover the whole diagram. */
  target: [left: number, top: number, right: number, bottom: number];
  isGlass?: boolean;
}

export const AREA_GEOMETRY: Record<DiagramArea, AreaGeometry> = {
  "Front bumper": {
    path: "M50 38C26 41 16 60 16 95C16 130 26 149 50 152Q42 141 40 126Q35 95 40 64Q42 49 50 38Z",
    marker: [26, 95],
    target: [0, 0, 48, 190],
  },
  Hood: {
    path: "M40 64L112 56Q96 95 112 134L40 126Q35 95 40 64Z",
    marker: [72, 95],
    target: [48, 66, 100, 124],
  },
  Windshield: {
    path: "M112 56L146 66Q139 95 146 124L112 134Q96 95 112 56Z",
    marker: [124, 95],
    target: [100, 66, 152, 124],
    isGlass: true,
  },
  Roof: {
    path: "M146 66H220Q224 95 220 124H146Q139 95 146 66Z",
    marker: [182, 95],
    target: [152, 66, 210, 124],
  },
  "Rear window": {
    path: "M220 66L252 58Q264 95 252 132L220 124Q224 95 220 66Z",
    marker: [240, 95],
    target: [210, 66, 260, 124],
    isGlass: true,
  },
  "Trunk or bed": {
    path: "M252 58L310 64Q315 95 310 126L252 132Q264 95 252 58Z",
    marker: [285, 95],
    target: [260, 66, 306, 124],
  },
  "Rear bumper": {
    path: "M302 38C326 40 334 58 334 95C334 132 326 150 302 152Q308 141 310 126Q315 95 310 64Q308 49 302 38Z",
    marker: [324, 95],
    target: [306, 0, 350, 190],
  },
  "Left front fender": {
    path: "M50 152H112V134L40 126Q42 141 50 152Z",
    marker: [80, 146],
    target: [48, 124, 112, 190],
  },
  "Left front door": {
    path: "M112 152H180V124H146L112 134Z",
    marker: [148, 146],
    target: [112, 124, 180, 190],
  },
  "Left rear door": {
    path: "M180 152H240V129L220 124H180Z",
    marker: [210, 146],
    target: [180, 124, 240, 190],
  },
  "Left rear quarter": {
    path: "M240 152H302Q308 141 310 126L252 132L240 129Z",
    marker: [272, 146],
    target: [240, 124, 306, 190],
  },
  "Right front fender": {
    path: "M50 38H112V56L40 64Q42 49 50 38Z",
    marker: [80, 44],
    target: [48, 0, 112, 66],
  },
  "Right front door": {
    path: "M112 38H180V66H146L112 56Z",
    marker: [148, 44],
    target: [112, 0, 180, 66],
  },
  "Right rear door": {
    path: "M180 38H240V61L220 66H180Z",
    marker: [210, 44],
    target: [180, 0, 240, 66],
  },
  "Right rear quarter": {
    path: "M240 38H302Q308 49 310 64L252 58L240 61Z",
    marker: [272, 44],
    target: [240, 0, 306, 66],
  },
};

/** Line segments, drawn with a thick round stroke. */
export const WHEELS_PATH = "M64 36H96M256 36H288M64 154H96M256 154H288";
export const MIRRORS_PATH =
  "M120 38L126 27H133L130 38ZM120 152L126 163H133L130 152Z";
export const SIDE_WINDOWS_PATH =
  "M122 52H176V62H147ZM184 52H236V57L219 62H184ZM122 138H176V128H147ZM184 138H236V133L219 128H184Z";
