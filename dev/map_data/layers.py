"""Derives the map's layers from the sources. The names match lib/map/tiles.ts."""

from collections import defaultdict

import shapely
from shapely.geometry.base import BaseGeometry

from dev.map_data.sources import Feature, Sources

# About 3 km, which closes the gaps between two sources' versions of a national border.
BORDER_OVERLAP = 1e-4
# The length of the county lines in an estuary, as a fraction of its perimeter.
MIN_ESTUARY_LINE_RATIO = 0.1


def get_geometries(features: list[Feature]) -> list[BaseGeometry]:
    return [feature.geometry for feature in features]


def merge_lines(lines: list[BaseGeometry]) -> BaseGeometry:
    parts = shapely.get_parts(lines)
    return shapely.line_merge(
        shapely.multilinestrings(parts[shapely.length(parts) > 0])
    )


def find_shared_borders(areas: list[Feature]) -> BaseGeometry:
    """Return each border between two areas once, without coastlines."""
    outlines = shapely.boundary(get_geometries(areas))
    first, second = shapely.STRtree(outlines).query(outlines, predicate="intersects")
    is_unique = first < second
    return merge_lines(
        shapely.intersection(outlines[first[is_unique]], outlines[second[is_unique]])
    )


def select_intersecting(
    features: list[Feature], region: BaseGeometry
) -> list[BaseGeometry]:
    return [item for item in get_geometries(features) if region.intersects(item)]


def get_road_layer_name(road: Feature) -> str:
    road_type = road.properties["type"]
    if road_type in ("Freeway", "Tollway") or road.properties["class"] == "Interstate":
        return "freeways"
    if road_type not in ("Primary", "Secondary"):
        return "roads"
    # Alaska would otherwise have no roads at the zoom that shows the whole state.
    return "freeways" if road.properties["state"] == "Alaska" else "highways"


def find_estuaries(
    land: BaseGeometry, countries: list[Feature], county_lines: BaseGeometry
) -> list[BaseGeometry]:
    """Return the waters that Census counties cover, such as the lower Hudson.

    Natural Earth has them as sea, along with slivers where its coast is less precise.
    A county line runs along an estuary, and at most across a sliver.
    """
    line_index = shapely.STRtree(shapely.get_parts(county_lines))
    estuaries = []
    for area in shapely.get_parts(land - shapely.union_all(get_geometries(countries))):
        lines = line_index.geometries[line_index.query(area, predicate="intersects")]
        line_length = shapely.length(shapely.intersection(lines, area)).sum()
        if line_length > MIN_ESTUARY_LINE_RATIO * area.length:
            estuaries.append(area)
    return estuaries


def build_layers(sources: Sources) -> dict[str, BaseGeometry]:
    land = shapely.union_all(get_geometries(sources.states))
    shapely.prepare(land)
    other_countries = shapely.union_all(
        [
            country.geometry
            for country in sources.countries
            if country.properties["SOV_A3"] != "US1"
        ]
    )
    border_zone = shapely.intersection(
        other_countries, land.simplify(BORDER_OVERLAP).buffer(3 * BORDER_OVERLAP)
    ).buffer(BORDER_OVERLAP)
    lakes = select_intersecting(sources.lakes, land)
    # The Census shoreline is more precise, and already excludes the Great Lakes.
    inland_lakes = [lake for lake in lakes if land.contains(lake.point_on_surface())]

    county_lines = find_shared_borders(sources.counties)
    estuaries = find_estuaries(land, sources.countries, county_lines)

    roads_by_layer = defaultdict(list)
    for road in sources.roads:
        roads_by_layer[get_road_layer_name(road)].append(road.geometry)

    return {
        "foreignLand": (other_countries | border_zone)
        - shapely.union_all(get_geometries(sources.lakes)),
        "land": land,
        "urbanAreas": land
        & shapely.union_all(select_intersecting(sources.urban_areas, land)),
        "lakes": shapely.union_all(inland_lakes + estuaries),
        "rivers": land & merge_lines(select_intersecting(sources.rivers, land)),
        "countyLines": county_lines,
        "stateLines": find_shared_borders(sources.states),
        **{name: merge_lines(lines) for name, lines in roads_by_layer.items()},
    }
