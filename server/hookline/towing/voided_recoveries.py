"""Void a recovery that was marked by mistake.

Its row moves to `voided_recoveries`, so that no reader of `recoveries` counts it.
"""

from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from hookline import limits
from hookline.access.visibility import get_visible_assignment, require_manager
from hookline.api.errors import NotFoundError
from hookline.assignments.children import add_child, find_child, require_child_capacity
from hookline.assignments.custody import update_custodian
from hookline.assignments.lot_state import update_lot_stay
from hookline.assignments.revisions import increment_version
from hookline.assignments.schemas import EvidenceOperation, EvidencePayload
from hookline.assignments.status_transitions import transition_status
from hookline.assignments.timeline import add_note, list_payload_entries
from hookline.assignments.voided_tows import add_implied_hook, end_voided_tows
from hookline.changes.operations import Conflict
from hookline.changes.transaction import ChangeContext
from hookline.clock import get_current_time
from hookline.database import db
from hookline.models.assignments import Assignment
from hookline.models.children import Evidence
from hookline.models.towing import Recovery, VoidedRecovery
from hookline.run_lists import mark_stops_done
from hookline.towing.recoveries import RecoveryRecord

HOLD_NOTE = "Recovery voided"


class RecoveryVoidPayload(EvidencePayload):
    void_reason: Annotated[
        str, Field(min_length=1, max_length=limits.MAX_CAPTION_LENGTH)
    ]
    was_vehicle_taken: bool = Field(
        description="If false, the tow, its lot placement and its notices end"
    )


class VoidedRecoveryRecord(RecoveryRecord):
    voided_at: datetime
    voided_by: str
    void_reason: str
    was_vehicle_taken: bool
    evidence_ids: list[str] = Field(
        description="The photos, reports and signatures that no other recovery can use"
    )


class VoidRecoveryOperation(EvidenceOperation):
    """`record_id` is the recovery's id."""

    table: Literal["voided_recoveries"]
    op: Literal["create"]
    payload: RecoveryVoidPayload


def void_recovery(
    context: ChangeContext, operation: VoidRecoveryOperation
) -> Conflict | None:
    require_manager(context.user)
    assignment = get_visible_assignment(context.user, operation.payload.assignment_id)
    if stored_void := find_child(assignment.voided_recoveries, operation.record_id):
        return note_repeated_void(context, stored_void, operation)
    recovery = assignment.recovery
    if recovery is None or recovery.id != operation.record_id:
        raise NotFoundError("recoveries", operation.record_id)

    # The hold comes first, so that it alerts the recovery's author.
    if assignment.status != "Closed":
        transition_status(context, assignment, "OnHold", HOLD_NOTE)
        mark_stops_done(context, assignment, is_done=False)
    increment_version(context, assignment)
    add_implied_hook(context, move_recovery(context, recovery, operation.payload))
    update_custodian(context, assignment)
    end_voided_tows(context, assignment)
    update_lot_stay(assignment)
    resolve_release_flags(context, assignment)
    return None


def note_repeated_void(
    context: ChangeContext,
    stored_void: VoidedRecovery,
    operation: VoidRecoveryOperation,
) -> Conflict | None:
    """The first void stays. A later one that differs is kept in the history."""
    payload, assignment = operation.payload, stored_void.assignment
    if all(getattr(stored_void, field) == value for field, value in payload):
        return None
    require_child_capacity(assignment)
    entries, source = list_payload_entries(payload), (operation.table, stored_void.id)
    add_note(context, assignment, "conflict", entries, source=source)
    return "conflict"


def move_recovery(
    context: ChangeContext, recovery: Recovery, payload: RecoveryVoidPayload
) -> VoidedRecovery:
    assignment = recovery.assignment
    voided_recovery = VoidedRecovery(
        **{
            column.key: getattr(recovery, column.key) for column in Recovery.__table__.c
        },
        voided_at=get_current_time(),
        voided_by=context.user.id,
        void_reason=payload.void_reason,
        was_vehicle_taken=payload.was_vehicle_taken,
        evidence_ids=list_evidence_ids(context, recovery),
        assignment_version=assignment.version,
    )
    add_child(context, assignment, voided_recovery)
    assignment.child_count -= 1
    db.session.delete(recovery)
    db.session.flush()
    db.session.expire(assignment, ["recovery"])
    return voided_recovery


def list_evidence_ids(context: ChangeContext, recovery: Recovery) -> list[str]:
    """After a restore, the next recovery's evidence may be resent before the void."""
    assignment = recovery.assignment
    earlier_ids = assignment.voided_evidence_ids
    records: list[Evidence] = [
        *(row for row in assignment.photos if row.photo_type == "asset"),
        *(row for row in assignment.condition_reports if row.state == "submitted"),
        *assignment.signatures,
    ]
    if context.was_accepted:
        records = [row for row in records if row.received_at <= recovery.received_at]
    return [row.id for row in records if row.id not in earlier_ids]


def resolve_release_flags(context: ChangeContext, assignment: Assignment) -> None:
    for note in assignment.timeline_notes:
        if note.kind == "released_recovery" and note.resolved_at is None:
            note.resolved_at = get_current_time()
            note.resolved_by = context.user.id
