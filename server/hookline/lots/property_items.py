"""The inventory of the personal property that was found in a vehicle."""

from datetime import datetime
from typing import Annotated, Literal, Required

from pydantic import Field, with_config
from typing_extensions import TypedDict

from hookline import limits
from hookline.api.errors import ApiError, NotFoundError
from hookline.api.schema_types import DeviceTime, RecordId, RequestSchema
from hookline.assignments.children import find_child, require_child_capacity
from hookline.assignments.evidence import find_stored_evidence
from hookline.assignments.lot_state import list_held_items
from hookline.assignments.schemas import (
    EvidenceOperation,
    EvidencePayload,
    EvidenceRecord,
)
from hookline.assignments.timeline import add_note, create_entry
from hookline.changes.operations import Operation
from hookline.changes.transaction import ChangeContext
from hookline.lots.custody_events import SlotLabel
from hookline.lots.records import (
    add_lot_record,
    get_towed_assignment,
    validate_photo_id,
)
from hookline.models.lots import PropertyCategory, PropertyInventory, PropertyItem

ItemDescription = Annotated[
    str, Field(min_length=1, max_length=limits.MAX_CAPTION_LENGTH)
]
ItemQuantity = Annotated[int, Field(ge=1, le=limits.MAX_PROPERTY_QUANTITY)]


class PropertyInventoryPayload(EvidencePayload):
    taken_at: DeviceTime
    tow_id: RecordId = Field(description="The tow that brought the vehicle")


class PropertyInventoryRecord(EvidenceRecord):
    created_by: str
    taken_at: datetime
    tow_id: str


class CreatePropertyInventoryOperation(EvidenceOperation):
    table: Literal["property_inventories"]
    op: Literal["create"]
    payload: PropertyInventoryPayload


class PropertyItemPayload(EvidencePayload):
    description: ItemDescription
    category: PropertyCategory = "other"
    quantity: ItemQuantity = 1
    bin: SlotLabel = ""
    photo_id: RecordId | None = None


@with_config(RequestSchema.model_config)
class PropertyItemChanges(TypedDict, total=False):
    assignment_id: Required[RecordId]
    description: ItemDescription
    category: PropertyCategory
    quantity: ItemQuantity
    bin: SlotLabel
    photo_id: RecordId | None


class PropertyItemRecord(EvidenceRecord):
    created_by: str
    description: str
    category: PropertyCategory
    quantity: int
    bin: str
    photo_id: str | None


class CreatePropertyItemOperation(EvidenceOperation):
    table: Literal["property_items"]
    op: Literal["create"]
    payload: PropertyItemPayload


class UpdatePropertyItemOperation(Operation):
    table: Literal["property_items"]
    op: Literal["update"]
    payload: PropertyItemChanges


def create_inventory(
    context: ChangeContext, operation: CreatePropertyInventoryOperation
) -> None:
    if find_stored_evidence(context, PropertyInventory, operation):
        return
    assignment = get_towed_assignment(context, operation.payload.assignment_id)
    inventory = PropertyInventory(id=operation.record_id, **dict(operation.payload))
    add_lot_record(context, assignment, inventory)


def create_item(context: ChangeContext, operation: CreatePropertyItemOperation) -> None:
    if find_stored_evidence(context, PropertyItem, operation):
        return
    payload = operation.payload
    assignment = get_towed_assignment(context, payload.assignment_id)
    if len(assignment.property_items) >= limits.MAX_PROPERTY_ITEMS:
        raise ApiError(
            "limit_exceeded",
            f"assignment {assignment.id} has reached the limit of "
            f"{limits.MAX_PROPERTY_ITEMS} property items",
        )
    validate_photo_id(assignment, payload.photo_id, "property")
    item = PropertyItem(id=operation.record_id, **dict(payload))
    add_lot_record(context, assignment, item)


def update_item(context: ChangeContext, operation: UpdatePropertyItemOperation) -> None:
    """Change the given fields, and keep their previous values in a timeline note."""
    payload = operation.payload
    assignment = get_towed_assignment(context, payload["assignment_id"])
    item = find_child(assignment.property_items, operation.record_id)
    if item is None:
        raise NotFoundError(operation.table, operation.record_id)
    changes = {
        field: value
        for field, value in payload.items()
        if value != getattr(item, field)
    }
    if not changes:
        return
    if item not in list_held_items(assignment):
        raise ApiError("property_not_held", f"item {item.id} has a disposition")
    validate_photo_id(assignment, payload.get("photo_id"), "property")
    require_child_capacity(assignment)

    # The note names its item even if the description has not changed.
    entries_by_field = {"description": create_entry("description", item.description)}
    for field, value in changes.items():
        entries_by_field[field] = create_entry(field, value, getattr(item, field))
        setattr(item, field, value)
    add_note(
        context,
        assignment,
        "property_edit",
        list(entries_by_field.values()),
        source=(operation.table, item.id),
    )
