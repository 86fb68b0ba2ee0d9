"""Add, change and remove an assignment's addresses."""

from datetime import datetime
from typing import Literal

from pydantic import Field

from hookline.access.visibility import get_visible_assignment
from hookline.api.errors import ForbiddenError, InvalidFieldsError
from hookline.api.schema_types import Latitude, Longitude, Note, RequiredAddress
from hookline.assignments.addresses import (
    NewAddress,
    add_address,
    find_address,
    is_same_location,
    set_address_text,
    set_coordinates,
)
from hookline.assignments.children import remove_child, require_child_capacity
from hookline.assignments.evidence import get_evidence_assignment
from hookline.assignments.schemas import ChildRecord, EvidenceOperation, EvidencePayload
from hookline.assignments.search_text import refresh_search_text
from hookline.assignments.timeline import add_note, create_entry, list_payload_entries
from hookline.assignments.validation import validate_coordinates
from hookline.changes.operations import Conflict, DuplicateIdError
from hookline.changes.transaction import ChangeContext
from hookline.database import db
from hookline.models.accounts import User
from hookline.models.addresses import (
    AddressType,
    AssignmentAddress,
    BadAddressReason,
    CoordinatePrecision,
    VerificationStatus,
)

TIMELINE_FIELDS = [
    "address_text",
    "address_type",
    "verification_status",
    "bad_reason",
    "lat",
    "lng",
    "notes",
]


class AddressPayload(EvidencePayload):
    """`lat` and `lng` are a pin: the phone's position at the address."""

    address_type: AddressType
    address_text: RequiredAddress
    notes: Note = ""
    lat: Latitude | None = None
    lng: Longitude | None = None


class AddressChanges(EvidencePayload):
    """Only what the user changed. A null `lat` and `lng` remove the pin."""

    base_text: RequiredAddress = Field(description="The `address_text` that was shown")
    address_text: RequiredAddress | None = None
    address_type: AddressType | None = None
    notes: Note | None = None
    verification_status: VerificationStatus | None = None
    bad_reason: BadAddressReason | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None


class AddressRecord(ChildRecord):
    address_type: AddressType
    address_text: str
    city: str
    state: str
    zip_code: str
    lat: float | None
    lng: float | None
    centroid_lat: float | None
    centroid_lng: float | None
    coordinate_precision: CoordinatePrecision | None
    notes: str
    verification_status: VerificationStatus
    bad_reason: BadAddressReason | None
    replaced_at: datetime | None
    created_by: str
    created_at: datetime


class CreateAddressOperation(EvidenceOperation):
    table: Literal["assignment_addresses"]
    op: Literal["create"]
    payload: AddressPayload


class UpdateAddressOperation(EvidenceOperation):
    table: Literal["assignment_addresses"]
    op: Literal["update"]
    payload: AddressChanges


class DeleteAddressOperation(EvidenceOperation):
    table: Literal["assignment_addresses"]
    op: Literal["delete"]


def create_address(context: ChangeContext, operation: CreateAddressOperation) -> None:
    payload = operation.payload
    if stored_address := db.session.get(AssignmentAddress, operation.record_id):
        origin = (stored_address.created_by, stored_address.assignment_id)
        if origin != (context.user.id, payload.assignment_id):
            raise DuplicateIdError(operation.table, operation.record_id)
        return
    assignment = get_evidence_assignment(context, operation)
    validate_coordinates(payload.lat, payload.lng)
    address = NewAddress(
        **payload.model_dump(exclude={"assignment_id"}), coordinate_precision="pin"
    )
    add_address(context, assignment, operation.record_id, address)
    refresh_search_text(assignment)


def update_address(
    context: ChangeContext, operation: UpdateAddressOperation
) -> Conflict | None:
    """A change conflicts if its address was removed, or has become another location."""
    changes, source = operation.payload, (operation.table, operation.record_id)
    assignment = get_evidence_assignment(context, operation)
    address = find_address(assignment, operation.record_id)
    require_child_capacity(assignment)
    validate_coordinates(changes.lat, changes.lng)
    if (changes.verification_status == "bad") != (changes.bad_reason is not None):
        raise InvalidFieldsError(
            {"bad_reason": "must be given exactly when verification_status is bad"}
        )
    if address is None or not is_same_location(address.address_text, changes.base_text):
        entries = list_payload_entries(changes)
        add_note(context, assignment, "conflict", entries, source=source)
        return "conflict"

    previous_values = {field: getattr(address, field) for field in TIMELINE_FIELDS}
    apply_changes(context.user, address, changes)
    if entries := [
        create_entry(field, getattr(address, field), previous_value)
        for field, previous_value in previous_values.items()
        if getattr(address, field) != previous_value
    ]:
        entries.append(create_entry("base_text", previous_values["address_text"]))
        add_note(context, assignment, "field_edit", entries, source=source)
        refresh_search_text(assignment)
    return None


def apply_changes(
    user: User, address: AssignmentAddress, changes: AddressChanges
) -> None:
    if changes.address_text is not None:
        require_own_address(user, address)
        default_state = address.assignment.primary_address.state
        set_address_text(address, changes.address_text, default_state)
    if changes.address_type is not None:
        address.address_type = changes.address_type
    if changes.notes is not None:
        address.notes = changes.notes
    if changes.verification_status is not None:
        address.verification_status = changes.verification_status
        address.bad_reason = changes.bad_reason
    if "lat" in changes.model_fields_set:
        set_coordinates(address, changes.lat, changes.lng, "pin")


def delete_address(context: ChangeContext, operation: DeleteAddressOperation) -> None:
    assignment = get_visible_assignment(context.user, operation.payload.assignment_id)
    address = find_address(assignment, operation.record_id)
    if address is None:
        return
    require_own_address(context.user, address)
    entries = [create_entry("address_text", None, address.address_text)]
    add_note(
        context, assignment, "field_edit", entries, source=(operation.table, address.id)
    )
    remove_child(context, assignment, address)
    refresh_search_text(assignment)


def require_own_address(user: User, address: AssignmentAddress) -> None:
    if address.id == address.assignment_id:
        raise ForbiddenError(
            f"address {address.id} is primary; update the assignment's address instead"
        )
    if user.role != "manager" and address.created_by != user.id:
        raise ForbiddenError(f"address {address.id} has another author")
