"""Incidents. Like a hook, one is stored for anyone who ever held the assignment."""

from datetime import datetime
from typing import Literal

from pydantic import Field
from sqlalchemy import select

from hookline import limits
from hookline.access.visibility import get_visible_assignment, require_manager
from hookline.api.errors import InvalidFieldsError, NotFoundError
from hookline.api.schema_types import (
    Address,
    DeviceTime,
    Latitude,
    Longitude,
    Note,
    RecordId,
)
from hookline.assignments.addresses import find_address
from hookline.assignments.children import describe_invalid_reference, find_child
from hookline.assignments.evidence import add_evidence, find_stored_evidence
from hookline.assignments.inherited_warnings import propagate_warning
from hookline.assignments.late_operations import resolve_event_assignment
from hookline.assignments.schemas import (
    EvidenceOperation,
    EvidencePayload,
    EvidenceRecord,
)
from hookline.assignments.timeline import add_note, list_payload_entries
from hookline.changes.operations import Conflict
from hookline.changes.transaction import ChangeContext
from hookline.clock import get_current_time
from hookline.database import db
from hookline.models.assignments import Assignment
from hookline.models.evidence import Photo
from hookline.models.incidents import Incident, IncidentType


class IncidentPayload(EvidencePayload):
    incident_type: IncidentType
    description: Note = ""
    at: DeviceTime
    lat: Latitude | None = None
    lng: Longitude | None = None
    location_text: Address = ""
    address_id: RecordId | None = None
    was_on_hook: bool
    witnesses: Note = ""
    photo_ids: list[RecordId] = Field(
        default=[], max_length=limits.MAX_PHOTOS_PER_INCIDENT
    )


class IncidentResolutionPayload(EvidencePayload):
    resolution_note: Note = ""


class IncidentRecord(EvidenceRecord):
    created_by: str
    incident_type: IncidentType
    description: str
    at: datetime
    lat: float | None
    lng: float | None
    location_text: str
    address_id: str | None
    was_on_hook: bool
    witnesses: str
    photo_ids: list[str]
    resolved_at: datetime | None
    resolved_by: str | None
    resolution_note: str


class CreateIncidentOperation(EvidenceOperation):
    table: Literal["incidents"]
    op: Literal["create"]
    payload: IncidentPayload


class ResolveIncidentOperation(EvidenceOperation):
    table: Literal["incidents"]
    op: Literal["update"]
    payload: IncidentResolutionPayload


def create_incident(context: ChangeContext, operation: CreateIncidentOperation) -> None:
    if find_stored_evidence(context, Incident, operation):
        return
    payload = operation.payload
    assignment = resolve_event_assignment(context, payload.assignment_id)
    validate_photo_ids(assignment, payload.photo_ids)
    incident = Incident(
        id=operation.record_id, created_by=context.user.id, **dict(payload)
    )
    if payload.address_id and not find_address(assignment, payload.address_id):
        incident.address_id = None
    add_evidence(context, assignment, incident)
    propagate_warning(context, incident)


def validate_photo_ids(assignment: Assignment, photo_ids: list[str]) -> None:
    """Accept a missing photo, so that its loss never rejects the incident."""
    foreign_id = db.session.scalar(
        select(Photo.id).where(
            Photo.id.in_(photo_ids), Photo.assignment_id != assignment.id
        )
    )
    if foreign_id is not None:
        raise InvalidFieldsError({"photo_ids": describe_invalid_reference(foreign_id)})


def resolve_incident(
    context: ChangeContext, operation: ResolveIncidentOperation
) -> Conflict | None:
    """The first resolution stays. A later one's note is kept in the history."""
    require_manager(context.user)
    payload = operation.payload
    assignment = get_visible_assignment(context.user, payload.assignment_id)
    incident = find_child(assignment.incidents, operation.record_id)
    if incident is None:
        raise NotFoundError(operation.table, operation.record_id)
    if incident.resolved_at is None:
        incident.resolved_at = get_current_time()
        incident.resolved_by = context.user.id
        incident.resolution_note = payload.resolution_note
        context.transaction.mark_changed(assignment)
    if payload.resolution_note in ("", incident.resolution_note):
        return None
    entries, source = list_payload_entries(payload), (operation.table, incident.id)
    add_note(context, assignment, "conflict", entries, source=source)
    return "conflict"
