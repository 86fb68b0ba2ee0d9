"""Chooses the zoom at which each state, town and route number is first labelled."""

import math
from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, replace

import numpy
import shapely

from dev.map_data.layers import get_road_layer_name, merge_lines
from dev.map_data.sources import Feature, Sources

STATE_ZOOM = 4
MIN_CITY_POPULATION = 225_000
# Longer names belong to military bases and census districts.
MAX_NAME_LENGTH = 22
# Pairs of a minimum population and the lowest zoom at which such a town is labelled.
TOWN_ZOOMS = [(200_000, 2), (25_000, 4), (5_000, 5), (2_000, 6.5), (0, 8.5)]
# A layer's lowest zoom, and the distance between two labels. 1e-3 is about 30 km.
ROUTE_SETTINGS = {"freeways": (6.5, 1e-3), "highways": (8.5, 2.5e-3)}
ROUTE_PREFIXES = {"I": "I-", "US": "US ", "": ""}
MAX_LABEL_ZOOM = 13
ZOOM_STEP = 0.5
BASE_WORLD_SIZE = 256
# The horizontal or else vertical distance between two labels' centres, in points.
TOWN_SPACING = (64, 30)
ROUTE_SPACING = (70, 70)


@dataclass(frozen=True)
class Label:
    text: str
    kind: str
    x: float
    y: float
    min_zoom: float


def create_state_labels(states: list[Feature]) -> Iterator[Label]:
    for state in states:
        largest_part = max(shapely.get_parts(state.geometry), key=shapely.area)
        centre = largest_part.centroid
        yield Label(state.properties["NAME"], "state", centre.x, centre.y, STATE_ZOOM)


def create_town_labels(towns: list[Feature]) -> Iterator[Label]:
    for town in sorted(towns, key=lambda town: -town.properties["population"]):
        name, population = town.properties["name"], town.properties["population"]
        if len(name) <= MAX_NAME_LENGTH:
            yield Label(
                name,
                "city" if population >= MIN_CITY_POPULATION else "town",
                town.geometry.x,
                town.geometry.y,
                next(zoom for minimum, zoom in TOWN_ZOOMS if population >= minimum),
            )


def create_route_labels(roads: list[Feature]) -> Iterator[Label]:
    lines_by_route = defaultdict(list)
    for road in roads:
        settings = ROUTE_SETTINGS.get(get_road_layer_name(road))
        if settings and (number := road.properties["number"]):
            text = ROUTE_PREFIXES[road.properties["prefix"]] + number
            lines_by_route[*settings, text].append(road.geometry)
    for (min_zoom, interval, text), lines in sorted(lines_by_route.items()):
        for line in shapely.get_parts(merge_lines(lines)):
            label_count = round(line.length / interval)
            for index in range(label_count):
                point = line.interpolate((index + 0.5) / label_count, normalized=True)
                yield Label(text, "route", point.x, point.y, min_zoom)


def separate_labels(
    candidates: Iterable[Label], spacing: tuple[int, int]
) -> Iterator[Label]:
    """Raise each `min_zoom` until the label is `spacing` from all that precede it."""
    labels = list(candidates)
    x = numpy.array([label.x for label in labels]) * BASE_WORLD_SIZE / spacing[0]
    y = numpy.array([label.y for label in labels]) * BASE_WORLD_SIZE / spacing[1]
    for index, label in enumerate(labels):
        distances = numpy.maximum(abs(x[:index] - x[index]), abs(y[:index] - y[index]))
        distance = distances.min(initial=1)
        if distance >= 2**-MAX_LABEL_ZOOM:
            zoom = round(-math.log2(distance) / ZOOM_STEP) * ZOOM_STEP
            yield replace(label, min_zoom=max(label.min_zoom, zoom))


def build_labels(sources: Sources) -> list[Label]:
    return [
        *create_state_labels(sources.states),
        *separate_labels(create_town_labels(sources.towns), TOWN_SPACING),
        *separate_labels(create_route_labels(sources.roads), ROUTE_SPACING),
    ]
