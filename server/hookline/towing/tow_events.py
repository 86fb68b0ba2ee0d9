"""Tow events: `hooked` starts a tow, and `released` ends it.

Both report what has already happened to a vehicle, so they are stored for anyone who
ever held the assignment.
"""

from datetime import datetime
from typing import Literal

from pydantic import Field

from hookline.api.errors import InvalidFieldsError
from hookline.api.schema_types import (
    Address,
    DeviceTime,
    Latitude,
    Longitude,
    Note,
    RecordId,
)
from hookline.assignments.children import find_child
from hookline.assignments.custody_flags import flag_vin_change, flag_vin_mismatch
from hookline.assignments.evidence import find_stored_evidence
from hookline.assignments.late_operations import resolve_event_assignment
from hookline.assignments.lot_state import is_tow_checked_in, update_lot_stay
from hookline.assignments.schemas import (
    EvidenceOperation,
    Vin,
    VisitPayload,
    VisitRecord,
)
from hookline.assignments.timeline import (
    flag_operation,
)
from hookline.assignments.withdrawal import alert_new_custodian
from hookline.changes.transaction import ChangeContext
from hookline.models.assignments import Assignment
from hookline.models.towing import TowEvent, TowEventType
from hookline.towing.jurisdictions import (
    LOCALITY_FIELDS,
    TowLocalityPayload,
    apply_initial_rule,
)
from hookline.towing.late_hooks import ClockOffset, flag_late_hook
from hookline.towing.tow_records import (
    TowEvidencePayload,
    TowEvidenceRecord,
    add_tow_record,
    find_own_tow_id,
)
from hookline.towing.tow_requests import complete_open_request


class TowEventPayload(VisitPayload, TowEvidencePayload, TowLocalityPayload):
    event_type: TowEventType
    at: DeviceTime
    lat: Latitude | None = None
    lng: Longitude | None = None
    location_text: Address = ""
    confirmation_id: RecordId | None = None
    release_reason: Note = ""
    clock_offset_ms: ClockOffset = None
    expected_vin: Vin | None = Field(
        default=None, description="The assignment's VIN as the phone had it"
    )


class TowEventRecord(VisitRecord, TowEvidenceRecord):
    event_type: TowEventType
    at: datetime
    lat: float | None
    lng: float | None
    location_text: str
    confirmation_id: str | None
    release_reason: str
    clock_offset_ms: int | None
    is_implied: bool = Field(description="Derived from a rejected or voided recovery")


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
    assignment = resolve_event_assignment(context, payload.assignment_id)
    tow_event = TowEvent(
        id=operation.record_id,
        created_by=context.user.id,
        confirmation_id=resolve_confirmation_id(assignment, payload.confirmation_id),
        **payload.model_dump(
            exclude={"confirmation_id", "expected_vin", *LOCALITY_FIELDS}
        ),
    )
    if payload.event_type == "released":
        tow_event.tow_id = tow_event.tow_id or find_own_tow_id(context, assignment)
        was_checked_in = is_tow_checked_in(assignment, tow_event.tow_id)
        add_release(context, assignment, tow_event)
        if assignment.recovery is not None:
            flag_operation(context, assignment, "released_recovery", operation)
        elif was_checked_in:
            flag_operation(context, assignment, "unauthorized_handover", operation)
        return

    add_hook(context, assignment, tow_event)
    apply_initial_rule(context, tow_event, payload)
    flag_late_hook(context, assignment, operation, tow_event)
    if payload.expected_vin is not None:
        flag_vin_change(context, assignment, payload.expected_vin)


def add_hook(context: ChangeContext, assignment: Assignment, hook: TowEvent) -> None:
    complete_open_request(context, assignment)
    add_tow_record(context, assignment, hook)
    alert_new_custodian(context, assignment)
    flag_vin_mismatch(context, assignment)


def add_release(
    context: ChangeContext, assignment: Assignment, release: TowEvent
) -> None:
    if not release.release_reason:
        raise InvalidFieldsError(
            {"release_reason": "is required when event_type is released"}
        )
    add_tow_record(context, assignment, release)
    update_lot_stay(assignment)


def resolve_confirmation_id(
    assignment: Assignment, confirmation_id: str | None
) -> str | None:
    """Return `confirmation_id` only if the assignment has it, with `result` active.

    One voided since is kept, because it is the result that the agent received.
    """
    confirmation = find_child(assignment.assignment_confirmations, confirmation_id)
    return confirmation_id if confirmation and confirmation.result == "active" else None
