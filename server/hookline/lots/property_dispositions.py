"""Return personal property, hand it to the police, or dispose of it."""

from datetime import datetime, timedelta
from typing import Literal

from pydantic import Field

from hookline import limits
from hookline.access.visibility import require_manager
from hookline.api.errors import ApiError, InvalidFieldsError, NotFoundError
from hookline.api.schema_types import DeviceTime, Name, Note, RecordId
from hookline.assignments.children import find_child
from hookline.assignments.evidence import find_stored_evidence
from hookline.assignments.lot_state import list_held_items
from hookline.assignments.schemas import (
    EvidenceOperation,
    EvidencePayload,
    EvidenceRecord,
)
from hookline.assignments.timeline import flag_operation
from hookline.changes.transaction import ChangeContext
from hookline.clock import get_current_time
from hookline.lots.records import (
    add_lot_record,
    get_towed_assignment,
    validate_photo_id,
)
from hookline.models.assignments import Assignment
from hookline.models.jurisdictions import DEFAULT_PROPERTY_RETENTION_DAYS
from hookline.models.lots import PropertyDisposition, PropertyItem, PropertyOutcome

REQUIRED_FIELDS_BY_OUTCOME: dict[PropertyOutcome, list[str]] = {
    "returned": ["recipient_name", "photo_id"],
    "handed_to_police": ["recipient_name", "receipt_number"],
    "disposed": [],
    "voided": ["note"],
}


class PropertyDispositionPayload(EvidencePayload):
    outcome: PropertyOutcome
    item_ids: list[RecordId] = Field(min_length=1, max_length=limits.MAX_PROPERTY_ITEMS)
    at: DeviceTime
    recipient_name: Name = ""
    receipt_number: Name = ""
    photo_id: RecordId | None = Field(
        default=None,
        description="Of a return, the signature image. Otherwise a property photo.",
    )
    note: Note = ""


class PropertyDispositionRecord(EvidenceRecord):
    created_by: str
    outcome: PropertyOutcome
    item_ids: list[str]
    at: datetime
    recipient_name: str
    receipt_number: str
    photo_id: str | None
    note: str


class CreatePropertyDispositionOperation(EvidenceOperation):
    table: Literal["property_dispositions"]
    op: Literal["create"]
    payload: PropertyDispositionPayload


def get_property_retention_end(item: PropertyItem) -> datetime:
    """Return when `item` may be disposed of. No phone's clock shortens the period.

    Nor does a correction of the tow's state, since a notice may have named the date.
    """
    day_count = max(
        (row.property_retention_days for row in item.assignment.tow_jurisdictions),
        default=DEFAULT_PROPERTY_RETENTION_DAYS,
    )
    return item.received_at + timedelta(days=day_count)


def create_disposition(
    context: ChangeContext, operation: CreatePropertyDispositionOperation
) -> None:
    """An item's second disposition is stored and flagged, so no signature is lost."""
    require_manager(context.user)
    if find_stored_evidence(context, PropertyDisposition, operation):
        return
    payload = operation.payload
    assignment = get_towed_assignment(context, payload.assignment_id)
    validate_disposition(assignment, payload)
    if set(payload.item_ids) - {item.id for item in list_held_items(assignment)}:
        flag_operation(context, assignment, "duplicate_disposition", operation)
    disposition = PropertyDisposition(id=operation.record_id, **dict(payload))
    add_lot_record(context, assignment, disposition)


def validate_disposition(
    assignment: Assignment, payload: PropertyDispositionPayload
) -> None:
    outcome = payload.outcome
    missing_fields = {
        field: f"is required when outcome is {outcome}"
        for field in REQUIRED_FIELDS_BY_OUTCOME[outcome]
        if not getattr(payload, field)
    }
    if missing_fields:
        raise InvalidFieldsError(missing_fields)
    validate_photo_id(
        assignment,
        payload.photo_id,
        "signature" if outcome == "returned" else "property",
    )
    for item_id in payload.item_ids:
        item = find_child(assignment.property_items, item_id)
        if item is None:
            raise NotFoundError("property_items", item_id)
        if outcome == "disposed":
            require_retention_ended(item)


def require_retention_ended(item: PropertyItem) -> None:
    retention_end = get_property_retention_end(item)
    if get_current_time() < retention_end:
        message = f"item {item.id} must be kept until {retention_end.isoformat()}"
        raise ApiError("property_retention_active", message)
