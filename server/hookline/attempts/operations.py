"""Handlers of the operations on attempts."""

from datetime import timedelta

from hookline.assignments.children import get_referenced_child, remove_child
from hookline.assignments.evidence import (
    add_evidence,
    find_own_evidence,
    find_stored_evidence,
    get_evidence_assignment,
)
from hookline.assignments.revisions import increment_version
from hookline.assignments.status_transitions import transition_status
from hookline.attempts.models import Attempt
from hookline.attempts.schemas import AttemptPayload
from hookline.clock import get_current_time
from hookline.photos.models import Photo
from hookline.sync.errors import DeletionNotAllowedError
from hookline.sync.operation_context import OperationContext
from hookline.sync.operation_schemas import (
    CreateAttemptOperation,
    DeleteAttemptOperation,
)
from hookline.timeline.entries import list_payload_entries
from hookline.timeline.notes import add_note

DELETION_WINDOW_HOURS = 24


def create_attempt(
    context: OperationContext, operation: CreateAttemptOperation
) -> None:
    if find_stored_evidence(context, Attempt, operation):
        return
    payload = operation.payload
    assignment = get_evidence_assignment(context, operation)
    if payload.photo_id is not None:
        get_referenced_child(assignment, Photo, payload.photo_id, field="photo_id")

    attempt = Attempt(id=operation.record_id, agent_id=context.user.id, **dict(payload))
    add_evidence(context, assignment, attempt)
    if payload.result == "asset_located" and assignment.status == "Open":
        transition_status(context, assignment, "Located")
        increment_version(context, assignment)


def delete_attempt(
    context: OperationContext, operation: DeleteAttemptOperation
) -> None:
    assignment = context.get_assignment(operation.payload.assignment_id)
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
