"""Name a recorded location, so that its coordinates are only a detail."""

from collections.abc import Iterable
from typing import Protocol

from hookline.assignments.address_parsing import find_nearby_localities
from hookline.documents.formatting import format_position
from hookline.zones.matching import Coordinates, get_distance_miles

SAME_SITE_MILES = 0.15
CITY_SEARCH_MILES = 20


class OptionalPosition(Protocol):
    @property
    def lat(self) -> float | None: ...
    @property
    def lng(self) -> float | None: ...


class RecordedLocation(OptionalPosition, Protocol):
    @property
    def location_text(self) -> str: ...


class KnownAddress(OptionalPosition, Protocol):
    @property
    def address_text(self) -> str: ...


def list_location_lines(
    record: RecordedLocation, addresses: Iterable[KnownAddress]
) -> list[str]:
    """Return the typed text or else the position's name, and then the coordinates."""
    name = record.location_text or describe_position(record, addresses)
    return list(filter(None, [name, format_position(record.lat, record.lng)]))


def describe_position(
    record: OptionalPosition, addresses: Iterable[KnownAddress]
) -> str:
    """Return "" without a position, or far from `addresses` and every US ZIP code."""
    if record.lat is None or record.lng is None:
        return ""
    position = Coordinates(record.lat, record.lng)
    name = find_address_on_site(position, addresses) or find_nearest_city(position)
    return name and f"Near {name}"


def find_address_on_site(
    position: Coordinates, addresses: Iterable[KnownAddress]
) -> str:
    candidates = (
        (get_distance_miles(position, Coordinates(row.lat, row.lng)), row.address_text)
        for row in addresses
        if row.lat is not None and row.lng is not None
    )
    miles, address_text = min(candidates, default=(0, ""))
    return address_text if miles <= SAME_SITE_MILES else ""


def find_nearest_city(position: Coordinates) -> str:
    localities = find_nearby_localities(position.lat, position.lng, CITY_SEARCH_MILES)
    candidates = (
        (get_distance_miles(position, Coordinates(lat, lng)), f"{city}, {state}")
        for city, state, _, lat, lng in localities
        if lat is not None and lng is not None
    )
    _, name = min(candidates, default=(0, ""))
    return name
