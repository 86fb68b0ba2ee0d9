"""Name a recorded location, so that its coordinates are only a detail."""

from collections.abc import Iterable
from typing import Protocol

from hookline.assignments.address_parsing import load_zip_codes
from hookline.documents.formatting import format_position
from hookline.zones.matching import Coordinates, get_distance_miles

SAME_SITE_MILES = 0.15
# About 17 miles of latitude.
CITY_SEARCH_DEGREES = 0.25


class RecordedLocation(Protocol):
    @property
    def lat(self) -> float | None: ...
    @property
    def lng(self) -> float | None: ...
    @property
    def location_text(self) -> str: ...


class KnownAddress(Protocol):
    @property
    def lat(self) -> float | None: ...
    @property
    def lng(self) -> float | None: ...
    @property
    def address_text(self) -> str: ...


def list_location_lines(
    record: RecordedLocation, addresses: Iterable[KnownAddress]
) -> list[str]:
    """Return the typed text or else the position's name, and then the coordinates."""
    if record.lat is None or record.lng is None:
        return [record.location_text] if record.location_text else []
    position = Coordinates(record.lat, record.lng)
    name = record.location_text or describe_position(position, addresses)
    return list(filter(None, [name, format_position(record.lat, record.lng)]))


def describe_position(position: Coordinates, addresses: Iterable[KnownAddress]) -> str:
    """Return an empty string far from `addresses` and from every US ZIP code."""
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
    candidates = (
        (get_distance_miles(position, Coordinates(lat, lng)), f"{city}, {state}")
        for city, state, _, lat, lng in load_zip_codes().values()
        if lat is not None and abs(lat - position.lat) <= CITY_SEARCH_DEGREES
        if lng is not None and abs(lng - position.lng) <= CITY_SEARCH_DEGREES
    )
    _, name = min(candidates, default=(0, ""))
    return name
