"""Tow events: `hooked` starts a tow, and `released` aborts it."""

from datetime import datetime
from typing import Literal

from hookline.api.errors import InvalidFieldsError
from hookline.api.schema_types import (
    Address,
    DeviceTime,
    Latitude,
    Longitude,
    Note,
    RecordId,
)
from hookline.assignments.children import get_referenced_child
from hookline.assignments.evidence import (
    add_evidence,
    find_stored_evidence,
    get_evidence_assignment,
)
from hookline.assignments.schemas import (
    EvidenceOperation,
    VisitPayload,
    VisitRecord,
)
from hookline.assignments.timeline import flag_operation
from hookline.changes.transaction import ChangeContext
from hookline.models.assignments import WITHDRAWN_STATUSES, Assignment
from hookline.models.towing import TowEvent, TowEventType


class TowEventPayload(VisitPayload):
    event_type: TowEventType
    at: DeviceTime
    lat: Latitude | None = None
    lng: Longitude | None = None
    location_text: Address = ""
    confirmation_id: RecordId | None = None
    release_reason: Note = ""


class TowEventRecord(VisitRecord):
    created_by: str
    event_type: TowEventType
    at: datetime
    lat: float | None
    lng: float | None
    location_text: str
    confirmation_id: str | None
    release_reason: str


class CreateTowEventOperation(EvidenceOperation):
    table: Literal["tow_events"]
    op: Literal["create"]
    payload: TowEventPayload


def create_tow_event(
    context: ChangeContext, operation: CreateTowEventOperation
) -> None:
    if find_stored_evidence(context, TowEvent, operation):
        return
    payload = operation.payload
    assignment = get_evidence_assignment(context, operation)
    if payload.event_type == "released" and not payload.release_reason:
        raise InvalidFieldsError(
            {"release_reason": "is required when event_type is released"}
        )

    tow_event = TowEvent(
        id=operation.record_id,
        created_by=context.user.id,
        confirmation_id=resolve_confirmation_id(assignment, payload.confirmation_id),
        **payload.model_dump(exclude={"confirmation_id"}),
    )
    add_evidence(context, assignment, tow_event)
    if payload.event_type == "hooked" and assignment.status in WITHDRAWN_STATUSES:
        flag_operation(context, assignment, "late_tow_event", operation)


def resolve_confirmation_id(
    assignment: Assignment, confirmation_id: str | None
) -> str | None:
    """Return `confirmation_id` only if that confirmation's `result` is `active`.

    One voided since is kept, because it is the result that the agent received.
    """
    if confirmation_id is None:
        return None
    confirmation = get_referenced_child(
        assignment.assignment_confirmations, confirmation_id, field="confirmation_id"
    )
    return confirmation.id if confirmation.result == "active" else None
