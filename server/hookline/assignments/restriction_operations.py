"""The operations with which a manager places and clears a restriction."""

from collections.abc import Sequence
from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from hookline.access.visibility import get_visible_assignment, require_manager
from hookline.api.errors import InvalidFieldsError, NotFoundError
from hookline.api.schema_types import Note
from hookline.assignments.children import find_child, require_child_capacity
from hookline.assignments.evidence import find_stored_evidence
from hookline.assignments.restrictions import place_restriction, select_vin_restrictions
from hookline.assignments.revisions import get_last_foreign_version, increment_version
from hookline.assignments.schemas import (
    EvidenceOperation,
    EvidencePayload,
    EvidenceRecord,
)
from hookline.assignments.successors import list_unclosed_descendants
from hookline.assignments.timeline import add_note, create_entry
from hookline.changes.operations import Conflict
from hookline.changes.transaction import ChangeContext
from hookline.clock import get_current_time
from hookline.database import db
from hookline.models.restrictions import AssignmentRestriction, RestrictionKind

ClearanceScope = Literal["assignment", "vin"]


class RestrictionRecord(EvidenceRecord):
    kind: RestrictionKind
    vin: str | None = Field(description="Null if it applies to this assignment alone")
    is_inherited: bool = Field(description="It was placed on another assignment")
    note: str
    created_by: str
    cleared_at: datetime | None
    cleared_by: str | None
    authority: str


class RestrictionPayload(EvidencePayload):
    kind: RestrictionKind
    note: Note = ""


class CreateRestrictionOperation(EvidenceOperation):
    table: Literal["assignment_restrictions"]
    op: Literal["create"]
    payload: RestrictionPayload


class ClearancePayload(EvidencePayload):
    authority: Annotated[Note, Field(min_length=1)]
    scope: ClearanceScope = Field(
        description="`vin` exactly if the assignment still has the restriction's VIN"
    )


class ClearRestrictionOperation(EvidenceOperation):
    table: Literal["assignment_restrictions"]
    op: Literal["update"]
    version: int = Field(ge=0, description="The assignment's version shown to the user")
    payload: ClearancePayload


def create_restriction(
    context: ChangeContext, operation: CreateRestrictionOperation
) -> None:
    """A Closed assignment accepts it too, since its VIN can have other assignments."""
    require_manager(context.user)
    if find_stored_evidence(context, AssignmentRestriction, operation):
        return
    payload = operation.payload
    assignment = get_visible_assignment(context.user, payload.assignment_id)
    place_restriction(
        context,
        assignment,
        payload.kind,
        payload.note,
        restriction_id=operation.record_id,
    )
    increment_version(context, assignment)
    for successor in list_unclosed_descendants(assignment):
        if all(row.kind != payload.kind for row in successor.active_restrictions):
            place_restriction(context, successor, payload.kind, payload.note)
            increment_version(context, successor)


def clear_restriction(
    context: ChangeContext, operation: ClearRestrictionOperation
) -> Conflict | None:
    """Record the authority. Each assignment stays OnHold until it is released."""
    require_manager(context.user)
    payload = operation.payload
    assignment = get_visible_assignment(context.user, payload.assignment_id)
    restriction = find_child(assignment.assignment_restrictions, operation.record_id)
    if restriction is None:
        raise NotFoundError(operation.table, operation.record_id)
    if restriction.cleared_at is not None:
        return None
    if operation.version < get_last_foreign_version(context, assignment):
        require_child_capacity(assignment)
        entry = create_entry("authority", payload.authority)
        add_note(context, assignment, "conflict", [entry])
        return "conflict"

    cleared_at = get_current_time()
    for row in list_rows_in_scope(restriction, payload.scope):
        row.cleared_at = cleared_at
        row.cleared_by = context.user.id
        row.authority = payload.authority
        context.transaction.mark_changed(row.assignment)
    return None


def list_rows_in_scope(
    restriction: AssignmentRestriction, scope: ClearanceScope
) -> Sequence[AssignmentRestriction]:
    """`scope` is checked because the VIN edit queued before it can have failed."""
    assignment, vin, kind = restriction.assignment, restriction.vin, restriction.kind
    expected_scope = "vin" if vin and vin == assignment.vin else "assignment"
    if scope != expected_scope:
        raise InvalidFieldsError({"scope": f"must be {expected_scope}, got {scope}"})
    if vin and scope == "vin":
        statement = select_vin_restrictions(assignment.company_id, [vin])
        return db.session.scalars(statement.filter_by(kind=kind)).all()
    return [
        row
        for row in assignment.active_restrictions
        if (row.kind, row.vin) == (kind, vin)
    ]
