"""Build and change the rows of `assignment_addresses`."""

import re
from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import NamedTuple

from hookline import limits
from hookline.api.errors import ApiError, NotFoundError
from hookline.assignments.address_parsing import Locality, parse_locality
from hookline.assignments.children import add_child, require_child_capacity
from hookline.assignments.schemas import AssignmentChanges
from hookline.changes.transaction import ChangeContext
from hookline.clock import get_current_time
from hookline.database import db
from hookline.models.addresses import (
    AddressType,
    AssignmentAddress,
    CoordinatePrecision,
)
from hookline.models.assignments import Assignment
from hookline.models.bulk_inserts import encode_rows, insert_rows
from hookline.models.columns import generate_id

ABBREVIATIONS = {
    "north": "n",
    "south": "s",
    "east": "e",
    "west": "w",
    "street": "st",
    "avenue": "ave",
    "road": "rd",
    "drive": "dr",
    "boulevard": "blvd",
    "lane": "ln",
    "court": "ct",
    "place": "pl",
    "circle": "cir",
    "parkway": "pkwy",
    "highway": "hwy",
    "trail": "trl",
    "terrace": "ter",
    "apartment": "apt",
    "suite": "ste",
}


class NewAddress(NamedTuple):
    address_text: str
    address_type: AddressType
    lat: float | None = None
    lng: float | None = None
    notes: str = ""
    # Applies only if `lat` is set.
    coordinate_precision: CoordinatePrecision = "given"


def build_address_values(
    address: NewAddress, default_state: str = ""
) -> Mapping[str, object]:
    """Return the column values that follow from `address`."""
    locality = parse_locality(address.address_text, default_state)
    values = address._asdict() | locality._asdict()
    if address.lat is None:
        values["coordinate_precision"] = get_centroid_precision(locality)
    return values


def get_centroid_precision(
    locality: Locality | AssignmentAddress,
) -> CoordinatePrecision | None:
    if locality.centroid_lat is None:
        return None
    return "zip_code" if locality.zip_code else "city"


def insert_addresses(
    context: ChangeContext,
    addresses_by_assignment_id: Mapping[str, Sequence[NewAddress]],
    created_at: datetime,
) -> None:
    """Insert the addresses of new assignments, the first of each as its primary one."""
    rows = []
    for assignment_id, addresses in addresses_by_assignment_id.items():
        default_state = ""
        for position, address in enumerate(addresses):
            values = build_address_values(address, default_state)
            default_state = default_state or str(values["state"])
            rows.append(
                {
                    **values,
                    "id": generate_id() if position else assignment_id,
                    "assignment_id": assignment_id,
                    "position": position,
                }
            )
    insert_rows(
        encode_rows(AssignmentAddress, rows),
        company_id=context.user.company_id,
        created_by=context.user.id,
        created_at=created_at,
    )


def find_address(assignment: Assignment, address_id: str) -> AssignmentAddress | None:
    """Return None if no address has that id, and reject another assignment's."""
    address = db.session.get(AssignmentAddress, address_id)
    if address is not None and address.assignment_id != assignment.id:
        raise NotFoundError(address.__tablename__, address_id)
    return address


def has_address_capacity(assignment: Assignment) -> bool:
    return len(assignment.assignment_addresses) < limits.MAX_ADDRESSES_PER_ASSIGNMENT


def add_address(
    context: ChangeContext, assignment: Assignment, address_id: str, address: NewAddress
) -> None:
    require_child_capacity(assignment)
    if not has_address_capacity(assignment):
        raise ApiError(
            "limit_exceeded",
            f"assignment {assignment.id} has reached the limit of "
            f"{limits.MAX_ADDRESSES_PER_ASSIGNMENT} addresses",
        )
    row = AssignmentAddress(
        id=address_id,
        position=assignment.assignment_addresses[-1].position + 1,
        created_by=context.user.id,
        **build_address_values(address, assignment.primary_address.state),
    )
    add_child(context, assignment, row)


def split_words(text: str) -> list[str]:
    words = re.findall(r"[^\s,.#-]+", text.lower())
    return [ABBREVIATIONS.get(word, word) for word in words]


def contains_address(text: str, other_text: str) -> bool:
    """Return whether `text` has the house number and every word of `other_text`."""
    words, other_words = split_words(text), split_words(other_text)
    has_same_number = find_first_number(other_words) in (None, find_first_number(words))
    return has_same_number and set(other_words) <= set(words)


def find_first_number(words: list[str]) -> str | None:
    return next((word for word in words if re.match("[0-9]", word)), None)


def is_same_location(first_text: str, second_text: str) -> bool:
    """Return whether one text only adds words, such as a ZIP code, to the other."""
    return (
        first_text == second_text
        or contains_address(first_text, second_text)
        or contains_address(second_text, first_text)
    )


def set_address_text(
    address: AssignmentAddress, text: str, default_state: str = ""
) -> None:
    """Another location inherits no coordinates, verification status or attempts."""
    if not is_same_location(address.address_text, text):
        address.lat = address.lng = address.bad_reason = None
        address.verification_status = "unverified"
        address.replaced_at = get_current_time()
    address.address_text = text
    for field, value in parse_locality(text, default_state)._asdict().items():
        setattr(address, field, value)
    if address.lat is None:
        address.coordinate_precision = get_centroid_precision(address)


def set_coordinates(
    address: AssignmentAddress,
    lat: float | None,
    lng: float | None,
    precision: CoordinatePrecision,
) -> None:
    address.lat, address.lng = lat, lng
    address.coordinate_precision = (
        get_centroid_precision(address) if lat is None else precision
    )


def edit_primary_address(assignment: Assignment, changes: AssignmentChanges) -> None:
    """Apply `address`, `lat` and `lng`. Given coordinates change only if named."""
    address = assignment.primary_address
    coordinates = changes.get("lat", address.lat), changes.get("lng", address.lng)
    has_unchanged_pin = address.coordinate_precision == "pin" and coordinates == (
        address.lat,
        address.lng,
    )
    set_address_text(address, changes.get("address", address.address_text))
    if not has_unchanged_pin:
        set_coordinates(address, *coordinates, "given")
