"""Hold an assignment that a phone knew as stopped before a restore."""

from dataclasses import replace
from typing import Literal, get_args

from pydantic import Field

from hookline.access.visibility import get_visible_assignment, require_manager
from hookline.api.errors import NotFoundError
from hookline.api.schema_types import Note
from hookline.assignments.initial_holds import Hold
from hookline.assignments.schemas import EvidenceOperation, EvidencePayload
from hookline.assignments.withdrawal_requests import withdraw_assignment
from hookline.changes.retention import is_recently_restored
from hookline.changes.transaction import ChangeContext
from hookline.models.assignments import WITHDRAWN_STATUSES, Assignment
from hookline.models.restrictions import RestrictionKind


class ReinstatedHoldPayload(EvidencePayload):
    note: Note = ""
    restriction_kinds: list[RestrictionKind] = Field(
        default=[],
        max_length=len(get_args(RestrictionKind)),
        description="Only a manager may send any",
    )


class ReinstateHoldOperation(EvidenceOperation):
    """`record_id` is the assignment's id."""

    table: Literal["reinstated_holds"]
    op: Literal["create"]
    payload: ReinstatedHoldPayload


def create_reinstated_hold(
    context: ChangeContext, operation: ReinstateHoldOperation
) -> None:
    """Agents may send it too, since only their phone may know of a client's hold."""
    payload = operation.payload
    if payload.restriction_kinds or not is_recently_restored(context.user.company_id):
        require_manager(context.user)
    assignment = get_visible_assignment(context.user, payload.assignment_id)
    if operation.record_id != assignment.id:
        raise NotFoundError("assignments", operation.record_id)
    reinstate_hold(context, assignment, payload.note)
    for kind in payload.restriction_kinds:
        withdraw_assignment(context, assignment, Hold(payload.note, kind))


def reinstate_hold(
    context: ChangeContext, assignment: Assignment, note: str = ""
) -> None:
    """Several phones report the same hold, and only the first changes anything."""
    if assignment.status not in WITHDRAWN_STATUSES:
        # Without a device, a release queued earlier on the same phone conflicts.
        server_context = replace(context, device_id=None, is_automatic=True)
        withdraw_assignment(server_context, assignment, Hold(note))
