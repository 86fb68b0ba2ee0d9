"""Cuts layers and labels into the tiles that lib/map/tiles.ts reads."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import product
from typing import Any

import polyline
import shapely
from shapely.geometry.base import BaseGeometry

from dev.map_data.labels import Label
from dev.map_data.sources import project_geometry

# The width of a tile in its integer coordinates.
TILE_EXTENT = 4096
# Polygons overlap the next tile by this many units, so that no seam shows.
POLYGON_OVERLAP = 2
NORTH_AMERICA = project_geometry(shapely.box(-180, 14, -57, 72))
# These layers need less detail than roads and the coast. 1e-5 is about 300 m.
MIN_TOLERANCES = {
    "foreignLand": 7e-5,
    "urbanAreas": 6e-6,
    "countyLines": 1e-5,
    "rivers": 5e-6,
}

TileIndex = tuple[int, int]


@dataclass(frozen=True)
class Level:
    tile_zoom: int
    # The map uses this level below this zoom.
    max_zoom: float
    # In tile units.
    tolerance: float
    omitted_layers: tuple[str, ...] = ()
    region: BaseGeometry = NORTH_AMERICA


LEVELS = [
    Level(
        tile_zoom=2,
        max_zoom=4.75,
        tolerance=3,
        omitted_layers=("roads", "highways", "countyLines", "urbanAreas", "rivers"),
        region=shapely.box(0, 0, 1, 1),
    ),
    Level(
        tile_zoom=5,
        max_zoom=6.5,
        tolerance=6,
        omitted_layers=("roads", "highways", "countyLines"),
    ),
    Level(tile_zoom=6, max_zoom=8.5, tolerance=4, omitted_layers=("roads",)),
    Level(tile_zoom=8, max_zoom=20, tolerance=3.2),
]


def simplify_layer(geometry: BaseGeometry, tolerance: float) -> BaseGeometry:
    parts = shapely.get_parts(shapely.simplify(shapely.get_parts(geometry), tolerance))
    if shapely.get_dimensions(geometry) == 1:
        return shapely.multilinestrings(parts[shapely.length(parts) > tolerance])
    min_area = (4 * tolerance) ** 2
    polygons = [
        shapely.Polygon(
            part.exterior,
            [ring for ring in part.interiors if shapely.Polygon(ring).area > min_area],
        )
        for part in parts[shapely.area(parts) > min_area]
    ]
    return shapely.make_valid(shapely.multipolygons(polygons), method="structure")


def split_into_tiles(
    geometry: BaseGeometry, level: Level, zoom: int = 0, index: TileIndex = (0, 0)
) -> Iterator[tuple[TileIndex, BaseGeometry]]:
    """Clip `geometry` to the tile `index` of `zoom`, then to each of its quadrants."""
    column, row = index
    size = 2**-zoom
    bounds = shapely.box(
        column * size, row * size, (column + 1) * size, (row + 1) * size
    )
    if not bounds.intersects(level.region):
        return
    if shapely.get_dimensions(geometry) == 2:
        overlap = POLYGON_OVERLAP * size / TILE_EXTENT
        clipped = geometry & bounds.buffer(overlap, join_style="mitre")
    else:
        clipped = shapely.clip_by_rect(geometry, *bounds.bounds)
    if clipped.is_empty:
        return
    if zoom == level.tile_zoom:
        yield index, clipped
        return
    for quadrant in product((2 * column, 2 * column + 1), (2 * row, 2 * row + 1)):
        yield from split_into_tiles(clipped, level, zoom + 1, quadrant)


def encode_geometry(geometry: BaseGeometry, level: Level, index: TileIndex) -> str:
    """Return one encoded polyline per line or ring, separated by spaces."""
    # Holes wind against their polygon, for the nonzero fill rule.
    parts = shapely.get_parts(shapely.orient_polygons(geometry))
    is_polygonal = shapely.get_dimensions(geometry) == 2
    encoded_lines = []
    for line in shapely.get_rings(parts) if is_polygonal else parts:
        tile_positions = shapely.get_coordinates(line) * 2**level.tile_zoom - index
        points = (tile_positions * TILE_EXTENT).round()
        if (points != points[0]).any():
            encoded_lines.append(polyline.encode(points.tolist(), precision=0))
    return " ".join(encoded_lines)


def build_tiles(
    level: Level, layers: dict[str, BaseGeometry], labels: list[Label]
) -> dict[TileIndex, dict[str, Any]]:
    tile_count = 2**level.tile_zoom
    tiles: dict[TileIndex, dict[str, Any]] = defaultdict(dict)
    for name, geometry in layers.items():
        if name in level.omitted_layers:
            continue
        tolerance = max(
            level.tolerance / TILE_EXTENT / tile_count, MIN_TOLERANCES.get(name, 0)
        )
        simplified = simplify_layer(geometry, tolerance)
        for index, clipped in split_into_tiles(simplified, level):
            if encoded := encode_geometry(clipped, level, index):
                tiles[index][name] = encoded
    for label in labels:
        if label.min_zoom < level.max_zoom:
            column, x = divmod(round(label.x * tile_count * TILE_EXTENT), TILE_EXTENT)
            row, y = divmod(round(label.y * tile_count * TILE_EXTENT), TILE_EXTENT)
            tile_labels = tiles[column, row].setdefault(label.kind, [])
            min_zoom = label.min_zoom if label.min_zoom % 1 else int(label.min_zoom)
            tile_labels.append([label.text, x, y, min_zoom])
    return tiles
