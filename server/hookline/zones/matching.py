"""Find the zone of a new assignment. lib/zones/matching.ts has the same rule."""

from collections.abc import Iterable, Sequence
from math import asin, cos, radians, sin, sqrt
from typing import NamedTuple

from hookline.access.visibility import select_visible_zones
from hookline.assignments.address_parsing import is_po_box, parse_locality
from hookline.assignments.addresses import NewAddress
from hookline.database import db
from hookline.models.accounts import User
from hookline.models.zones import Zone

EARTH_DIAMETER_MILES = 7917.5


class Coordinates(NamedTuple):
    lat: float
    lng: float


def list_zones(manager: User) -> Sequence[Zone]:
    return db.session.scalars(select_visible_zones(manager).order_by(Zone.name)).all()


def find_coordinates(addresses: Iterable[NewAddress]) -> Coordinates | None:
    """Locate the first address that can be placed and is no PO box, as the map does."""
    default_state = ""
    for address in addresses:
        locality = parse_locality(address.address_text, default_state)
        default_state = default_state or locality.state
        if is_po_box(address.address_text):
            continue
        if address.lat is not None and address.lng is not None:
            return Coordinates(address.lat, address.lng)
        if locality.centroid_lat is not None and locality.centroid_lng is not None:
            return Coordinates(locality.centroid_lat, locality.centroid_lng)
    return None


def get_distance_miles(origin: Coordinates, target: Coordinates) -> float:
    """Return the great-circle distance, by the haversine formula."""
    haversine = (
        sin(radians(target.lat - origin.lat) / 2) ** 2
        + cos(radians(origin.lat))
        * cos(radians(target.lat))
        * sin(radians(target.lng - origin.lng) / 2) ** 2
    )
    return EARTH_DIAMETER_MILES * asin(sqrt(min(haversine, 1)))


def find_zone(zones: Iterable[Zone], coordinates: Coordinates) -> Zone | None:
    """Of overlapping zones, return the smallest, then that with the nearest centre."""
    distances = {
        zone: get_distance_miles(Coordinates(zone.lat, zone.lng), coordinates)
        for zone in zones
    }
    return min(
        (zone for zone, miles in distances.items() if miles <= zone.radius_miles),
        key=lambda zone: (zone.radius_miles, distances[zone]),
        default=None,
    )
