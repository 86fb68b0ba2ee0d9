"""Attempts to locate an asset."""

from datetime import datetime, timedelta
from typing import Literal

from pydantic import Field

from hookline.api.schema_types import (
    Address,
    DeviceTime,
    Latitude,
    Longitude,
    Note,
    RecordId,
)
from hookline.assignments.addresses import find_address
from hookline.assignments.children import get_referenced_child, remove_child
from hookline.assignments.evidence import (
    add_evidence,
    find_own_evidence,
    find_stored_evidence,
    get_evidence_assignment,
)
from hookline.assignments.late_operations import get_correctable_assignment
from hookline.assignments.revisions import increment_version
from hookline.assignments.schemas import (
    EvidenceOperation,
    VisitPayload,
    VisitRecord,
)
from hookline.assignments.status_transitions import transition_status
from hookline.assignments.timeline import add_note, list_payload_entries
from hookline.changes.operations import DeletionNotAllowedError
from hookline.changes.transaction import ChangeContext
from hookline.clock import get_current_time
from hookline.models.assignments import Assignment
from hookline.models.evidence import Attempt, AttemptResult

DELETION_WINDOW_HOURS = 24


class AttemptPayload(VisitPayload):
    result: AttemptResult
    note: Note = ""
    at: DeviceTime
    lat: Latitude | None = None
    lng: Longitude | None = None
    location_text: Address = ""
    address_id: RecordId | None = Field(
        default=None, description="If absent, the primary address; if null, none"
    )
    photo_id: RecordId | None = None


class AttemptRecord(VisitRecord):
    agent_id: str
    result: AttemptResult
    note: str
    at: datetime
    lat: float | None
    lng: float | None
    location_text: str
    address_id: str | None
    photo_id: str | None


class CreateAttemptOperation(EvidenceOperation):
    table: Literal["attempts"]
    op: Literal["create"]
    payload: AttemptPayload


class DeleteAttemptOperation(EvidenceOperation):
    table: Literal["attempts"]
    op: Literal["delete"]


def create_attempt(context: ChangeContext, operation: CreateAttemptOperation) -> None:
    if find_stored_evidence(context, Attempt, operation):
        return
    payload = operation.payload
    assignment = get_evidence_assignment(context, operation)
    if payload.photo_id is not None:
        get_referenced_child(assignment.photos, payload.photo_id, field="photo_id")

    attempt = Attempt(id=operation.record_id, agent_id=context.user.id, **dict(payload))
    attempt.address_id = resolve_address_id(assignment, payload)
    add_evidence(context, assignment, attempt)
    if payload.result == "asset_located" and assignment.status == "Open":
        transition_status(context, assignment, "Located", attempt_id=attempt.id)
        increment_version(context, assignment)


def resolve_address_id(assignment: Assignment, payload: AttemptPayload) -> str | None:
    """A missing address gives None, so that its removal never rejects evidence."""
    if "address_id" not in payload.model_fields_set:
        return assignment.id
    if payload.address_id is None or payload.address_id == assignment.id:
        return payload.address_id
    address = find_address(assignment, payload.address_id)
    return address.id if address else None


def delete_attempt(context: ChangeContext, operation: DeleteAttemptOperation) -> None:
    assignment = get_correctable_assignment(
        context.user, operation.payload.assignment_id
    )
    attempt = find_own_evidence(context, assignment, Attempt, operation.record_id)
    if attempt is None:
        return
    age = get_current_time() - attempt.received_at
    if age >= timedelta(hours=DELETION_WINDOW_HOURS):
        raise DeletionNotAllowedError(
            f"attempt {attempt.id} was received over {DELETION_WINDOW_HOURS} hours ago"
        )

    content = AttemptPayload.model_validate(attempt, from_attributes=True)
    add_note(
        context,
        assignment,
        "deleted_attempt",
        list_payload_entries(content),
        source=(operation.table, attempt.id),
    )
    remove_child(context, assignment, attempt)
