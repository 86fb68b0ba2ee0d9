/** Positions place names and route numbers clear of the markers and of each other. */
import sortBy from "lodash/sortBy";

import {
  containsPoint,
  type Point,
  type Size,
  type Viewport,
} from "@/lib/map/camera";
import { LABEL_KINDS, loadTiles, type LabelKind } from "@/lib/map/tiles";

export const LABEL_HEIGHT = 16;
const LABEL_PADDING = 8;
/** Upper estimates for the text styles of components/map/MapLabel.tsx. */
const CHARACTER_WIDTHS: Record<LabelKind, number> = {
  state: 8.5,
  city: 9,
  town: 6.5,
  route: 6,
};
/** A name that is covered moves below or above. A route number must stay on its road. */
const NAME_OFFSETS = [0, 14, -14, 28, -28];

/** `x` and `y` are the centre. */
export type Box = Point & Size;

export interface Label extends Box {
  text: string;
  kind: LabelKind;
}

function isOverlapping(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

/** The most important first. */
export function findLabels(viewport: Viewport): Label[] {
  const labels = loadTiles(viewport)
    .flatMap(({ content, left, top, pointsPerUnit }) =>
      LABEL_KINDS.flatMap((kind) =>
        (content[kind] ?? []).map(([text, x, y, minZoom]) => ({
          text,
          kind,
          minZoom,
          x: left + x * pointsPerUnit,
          y: top + y * pointsPerUnit,
          width: text.length * CHARACTER_WIDTHS[kind] + LABEL_PADDING,
          height: LABEL_HEIGHT,
        })),
      ),
    )
    .filter(
      (label) =>
        label.minZoom <= viewport.zoom && containsPoint(viewport, label),
    );
  return sortBy(labels, ({ kind }) => kind === "route", "minZoom");
}

/** The four lines at `inset` from the edges, as obstacles. */
export function getFrameLines({ width, height }: Size, inset: number): Box[] {
  return [
    ...[inset, width - inset].map((x) => ({
      x,
      y: height / 2,
      width: 0,
      height,
    })),
    ...[inset, height - inset].map((y) => ({
      x: width / 2,
      y,
      width,
      height: 0,
    })),
  ];
}

/** Omits each label that has no free position. */
export function positionLabels(labels: Label[], obstacles: Box[]): Label[] {
  const occupiedBoxes = [...obstacles];
  return labels.flatMap((label) => {
    const positioned = (label.kind === "route" ? [0] : NAME_OFFSETS)
      .map((offset) => ({ ...label, y: label.y + offset }))
      .find((box) => !occupiedBoxes.some((other) => isOverlapping(box, other)));
    if (!positioned) return [];
    occupiedBoxes.push(positioned);
    return positioned;
  });
}
