"""Check a vehicle in, move it within its lot, and transfer it to another."""

from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from hookline import limits
from hookline.access.visibility import get_visible_storage_lot, require_manager
from hookline.api.schema_types import DeviceTime, Note, RecordId
from hookline.assignments.evidence import find_stored_evidence
from hookline.assignments.schemas import (
    EvidenceOperation,
    EvidencePayload,
    EvidenceRecord,
)
from hookline.assignments.timeline import add_note, create_entry
from hookline.changes.transaction import ChangeContext
from hookline.lots.records import add_lot_record, get_towed_assignment
from hookline.models.assignments import Assignment
from hookline.models.lots import CustodyEvent, CustodyEventType

SlotLabel = Annotated[str, Field(max_length=limits.MAX_SLOT_LABEL_LENGTH)]


class CustodyEventPayload(EvidencePayload):
    event_type: Literal["check_in", "move", "transfer", "reversal"]
    at: DeviceTime
    tow_id: RecordId = Field(description="The tow that brought the vehicle")
    storage_lot_id: RecordId = Field(description="Of a transfer, the destination")
    space: SlotLabel = ""
    key_count: int = Field(ge=0, le=limits.MAX_KEY_COUNT)
    note: Note = ""


class CustodyEventRecord(EvidenceRecord):
    created_by: str
    event_type: CustodyEventType
    at: datetime
    tow_id: str
    storage_lot_id: str
    space: str
    key_count: int
    note: str


class CreateCustodyEventOperation(EvidenceOperation):
    table: Literal["custody_events"]
    op: Literal["create"]
    payload: CustodyEventPayload


def create_custody_event(
    context: ChangeContext, operation: CreateCustodyEventOperation
) -> None:
    payload = operation.payload
    if payload.event_type != "check_in":
        require_manager(context.user)
    if find_stored_evidence(context, CustodyEvent, operation):
        return
    assignment = get_towed_assignment(context, payload.assignment_id)
    get_visible_storage_lot(context.user, payload.storage_lot_id)
    event = CustodyEvent(id=operation.record_id, **dict(payload))
    add_lot_record(context, assignment, event)
    if payload.event_type == "check_in":
        flag_earlier_releases(context, assignment, payload.tow_id)


def flag_earlier_releases(
    context: ChangeContext, assignment: Assignment, tow_id: str
) -> None:
    """Another phone's release from the hook can arrive before the tow's check-in."""
    noted_ids = {note.source_record_id for note in assignment.timeline_notes}
    for row in assignment.tow_events:
        is_release = (row.event_type, row.tow_id) == ("released", tow_id)
        if is_release and not row.is_implied and row.id not in noted_ids:
            entries = [create_entry("release_reason", row.release_reason)]
            source = (row.__tablename__, row.id)
            add_note(
                context, assignment, "unauthorized_handover", entries, source=source
            )
