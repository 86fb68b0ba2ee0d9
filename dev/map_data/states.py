"""Rewrites assets/states.json: each state's outline and time zones."""

import json
from pathlib import Path
from typing import Any

import polyline
import shapefile
import shapely
import tzfpy
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry

from dev.map_data.sources import CENSUS_DIRECTORY

OUTPUT_PATH = Path(__file__).parents[2] / "assets" / "states.json"
OMITTED_TERRITORY_CODES = ("AS", "GU", "MP", "VI")
BOUND_NAMES = ("west", "south", "east", "north")
POLYLINE_PRECISION = 4
BORDER_TOLERANCE_DEGREES = 0.0001
COAST_MARGIN_DEGREES = 0.05
# Narrower overlaps are differences between the two sources' versions of a state line.
SLIVER_RADIUS_DEGREES = 0.01


def read_states() -> dict[tuple[str, str], BaseGeometry]:
    with shapefile.Reader(CENSUS_DIRECTORY / "cb_2016_us_state_500k.shp") as reader:
        return {
            (item.record["NAME"], item.record["STUSPS"]): shape(item.shape)
            for item in reader.iterShapeRecords()
            if item.record["STUSPS"] not in OMITTED_TERRITORY_CODES
        }


def read_time_zones() -> dict[str, BaseGeometry]:
    return {
        name: shapely.union_all(
            [
                shapely.make_valid(shape(feature["geometry"]), method="structure")
                for feature in json.loads(tzfpy.get_tz_polygon_geojson(name))[
                    "features"
                ]
            ]
        )
        for name in tzfpy.timezonenames()
        if name.startswith("America/") or name == "Pacific/Honolulu"
    }


def encode_rings(area: BaseGeometry) -> list[str]:
    polygons = shapely.get_parts(area.simplify(BORDER_TOLERANCE_DEGREES))
    return [
        polyline.encode(list(ring.coords), POLYLINE_PRECISION, geojson=True)
        for ring in shapely.get_rings(polygons)
    ]


def add_margin(area: BaseGeometry) -> BaseGeometry:
    tolerance = COAST_MARGIN_DEGREES / 3
    return area.simplify(tolerance).buffer(COAST_MARGIN_DEGREES).simplify(tolerance)


def build_state(
    land: BaseGeometry, other_lands: list[BaseGeometry], zones: dict[str, BaseGeometry]
) -> dict[str, Any]:
    """The outline is exact along state lines, and coarse beyond the coast."""
    surroundings = add_margin(land)
    neighbours = [other for other in other_lands if other.intersects(surroundings)]
    outline = surroundings - shapely.union_all(neighbours)
    interiors = {
        name: (zone & land).buffer(-SLIVER_RADIUS_DEGREES)
        for name, zone in zones.items()
        if zone.intersects(land)
    }
    main_zone = max(interiors, key=lambda name: interiors[name].area)
    return {
        "bounds": {
            side: round(value, POLYLINE_PRECISION)
            for side, value in zip(BOUND_NAMES, outline.bounds, strict=True)
        },
        "rings": encode_rings(outline),
        "timeZone": main_zone,
        "otherZones": [
            {"timeZone": name, "rings": encode_rings(zones[name] & add_margin(area))}
            for name, area in sorted(interiors.items())
            if name != main_zone and not area.is_empty
        ],
    }


def main() -> None:
    lands, zones = read_states(), read_time_zones()
    states = [
        {"code": code, "name": name}
        | build_state(land, [row for row in lands.values() if row is not land], zones)
        for (name, code), land in sorted(lands.items())
    ]
    OUTPUT_PATH.write_text(json.dumps(states, indent=2) + "\n")


if __name__ == "__main__":
    main()
