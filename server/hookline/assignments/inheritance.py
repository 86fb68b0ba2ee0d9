"""What a successor copies from the assignment that it reopens."""

from collections.abc import Sequence

from hookline import limits
from hookline.assignments.addresses import NewAddress, is_same_location
from hookline.assignments.children import add_child
from hookline.assignments.inherited_warnings import inherit_warnings
from hookline.assignments.initial_holds import Hold
from hookline.assignments.restrictions import place_restriction
from hookline.assignments.schemas import AssignmentPayload
from hookline.changes.transaction import ChangeContext
from hookline.models.addresses import AssignmentAddress
from hookline.models.assignments import Assignment
from hookline.models.contacts import AssignmentContact


def inherit_records(
    context: ChangeContext, predecessor: Assignment, successor: Assignment
) -> None:
    """`successor` was inserted with its addresses and its first inherited hold."""
    for note, kind in list_inherited_holds(predecessor):
        if kind and all(row.kind != kind for row in successor.active_restrictions):
            place_restriction(context, successor, kind, note)
    copy_address_statuses(predecessor.assignment_addresses, successor)
    copy_contacts(context, predecessor, successor)
    inherit_warnings(context, predecessor, successor)


def list_inherited_holds(predecessor: Assignment) -> list[Hold]:
    """`create_assignments` adds the restrictions that only came with the VIN."""
    notes_by_kind = {
        row.kind: row.note
        for row in predecessor.active_restrictions
        if not row.is_inherited
    }
    return [Hold(note, kind) for kind, note in notes_by_kind.items()]


def find_same_address(
    addresses: Sequence[AssignmentAddress], text: str
) -> AssignmentAddress | None:
    matches = [row for row in addresses if is_same_location(row.address_text, text)]
    return max(matches, key=lambda row: row.address_text == text, default=None)


def copy_address(row: AssignmentAddress) -> NewAddress:
    return NewAddress._make(getattr(row, field) for field in NewAddress._fields)


def list_inherited_addresses(
    predecessor: Assignment, payload: AssignmentPayload
) -> list[NewAddress]:
    """Return the payload's address, with any pin that it had, and then the others."""
    rows = predecessor.assignment_addresses
    match = find_same_address(rows, payload.address)
    primary = NewAddress(payload.address, "home")
    if match:
        primary = copy_address(match)._replace(address_text=payload.address)
    if payload.lat is not None and primary.coordinate_precision != "pin":
        primary = primary._replace(
            lat=payload.lat, lng=payload.lng, coordinate_precision="given"
        )
    addresses = [primary, *(copy_address(row) for row in rows if row is not match)]
    return addresses[: limits.MAX_ADDRESSES_PER_ASSIGNMENT]


def copy_address_statuses(
    sources: Sequence[AssignmentAddress], successor: Assignment
) -> None:
    for address in successor.assignment_addresses:
        if source := find_same_address(sources, address.address_text):
            address.verification_status = source.verification_status
            address.bad_reason = source.bad_reason


def copy_contacts(
    context: ChangeContext, predecessor: Assignment, successor: Assignment
) -> None:
    for source in predecessor.current_contacts:
        contact = AssignmentContact(
            contact_type=source.contact_type,
            name=source.name,
            phone=source.phone,
            note=source.note,
            created_by=source.created_by,
            received_at=successor.created_at,
        )
        add_child(context, successor, contact)
