/** Reads the tiles that dev/map_data generates. A file is loaded when a map first shows it. */
import range from "lodash/range";

import {
  FILE_LOADERS,
  LEVELS,
  TILE_EXTENT,
  TILES_PER_FILE_SIDE,
} from "@/assets/map";
import { getWorldSize, type Viewport } from "@/lib/map/camera";

export type LayerName =
  | "foreignLand"
  | "land"
  | "urbanAreas"
  | "lakes"
  | "rivers"
  | "countyLines"
  | "stateLines"
  | "roads"
  | "highways"
  | "freeways";

export const LABEL_KINDS = ["state", "city", "town", "route"] as const;
export type LabelKind = (typeof LABEL_KINDS)[number];

type TileLabel = [text: string, x: number, y: number, minZoom: number];

/** A layer is a list of encoded polylines in tile units, separated by spaces. */
type TileContent = Partial<
  Record<LayerName, string> & Record<LabelKind, TileLabel[]>
>;

export interface Tile {
  content: TileContent;
  /** The position of its top left corner in the viewport. */
  left: number;
  top: number;
  pointsPerUnit: number;
}

function loadTileContent(
  tileZoom: number,
  column: number,
  row: number,
): TileContent | undefined {
  const fileName = [
    tileZoom,
    Math.floor(column / TILES_PER_FILE_SIDE),
    Math.floor(row / TILES_PER_FILE_SIDE),
  ].join("-");
  const file = FILE_LOADERS[fileName]?.() as
    Record<string, TileContent> | undefined;
  return file?.[`${column}-${row}`];
}

/** Open water has no tiles. */
export function loadTiles({ x, y, zoom, width, height }: Viewport): Tile[] {
  const { tileZoom } =
    LEVELS.find(({ maxZoom }) => zoom < maxZoom) ?? LEVELS[0];
  const worldSize = getWorldSize(zoom);
  const tileSize = worldSize / 2 ** tileZoom;
  const left = x * worldSize - width / 2;
  const top = y * worldSize - height / 2;
  const listIndexes = (start: number, length: number): number[] =>
    range(Math.floor(start / tileSize), Math.ceil((start + length) / tileSize));

  return listIndexes(left, width).flatMap((column) =>
    listIndexes(top, height).flatMap((row) => {
      const content = loadTileContent(tileZoom, column, row);
      if (!content) return [];
      return {
        content,
        left: column * tileSize - left,
        top: row * tileSize - top,
        pointsPerUnit: tileSize / TILE_EXTENT,
      };
    }),
  );
}
