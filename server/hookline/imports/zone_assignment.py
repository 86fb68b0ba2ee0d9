"""Divide an import's new and reopened rows by zone."""

from collections import Counter
from collections.abc import Mapping, Sequence

from hookline.access.visibility import select_visible_users
from hookline.database import db
from hookline.imports.addresses import ADDRESS_ADAPTER
from hookline.imports.new_rows import NewRow, load_new_rows
from hookline.imports.schemas import ImportZoneCounts
from hookline.imports.staging import get_visible_import
from hookline.models.accounts import User
from hookline.zones.matching import (
    Coordinates,
    find_coordinates,
    find_zone,
    list_zones,
)


def find_row_coordinates(row: NewRow) -> Coordinates | None:
    values = row.field_values
    home_address = (values["address"], "home", values.get("lat"), values.get("lng"))
    addresses: Sequence[object] = row.addresses or [home_address]
    return find_coordinates(map(ADDRESS_ADAPTER.validate_python, addresses))


def count_rows_by_zone(user: User, import_id: str) -> ImportZoneCounts:
    get_visible_import(user, import_id)
    zones = list_zones(user)
    rows = load_new_rows(import_id)
    counts_by_coordinates = Counter(map(find_row_coordinates, rows))
    counts_by_zone_id: Counter[str] = Counter()
    for coordinates, row_count in counts_by_coordinates.items():
        if coordinates and (zone := find_zone(zones, coordinates)):
            counts_by_zone_id[zone.id] += row_count
    unlocated_count = counts_by_coordinates.pop(None, 0)
    return ImportZoneCounts(
        counts_by_zone_id=counts_by_zone_id,
        outside_count=counts_by_coordinates.total() - counts_by_zone_id.total(),
        unlocated_count=unlocated_count,
    )


def find_zone_agent_ids(user: User, rows_by_id: Mapping[str, NewRow]) -> dict[str, str]:
    return find_default_agent_ids(
        user, {key: find_row_coordinates(row) for key, row in rows_by_id.items()}
    )


def find_default_agent_ids(
    user: User, coordinates_by_id: Mapping[str, Coordinates | None]
) -> dict[str, str]:
    """Return the agent for each id whose zone has an active one, in two statements."""
    zones = list_zones(user)
    active_agent_ids = set(
        db.session.scalars(
            select_visible_users(user)
            .with_only_columns(User.id)
            .where(User.role == "agent", User.active)
        )
    )
    return {
        key: zone.agent_id
        for key, coordinates in coordinates_by_id.items()
        if coordinates
        and (zone := find_zone(zones, coordinates))
        and zone.agent_id in active_agent_ids
    }
