"""Handler of the operation that records a tow event."""

from hookline.api.errors import InvalidFieldsError
from hookline.assignments.children import get_referenced_child
from hookline.assignments.evidence import (
    add_evidence,
    find_stored_evidence,
    get_evidence_assignment,
)
from hookline.assignments.models import WITHDRAWN_STATUSES, Assignment
from hookline.confirmations.models import AssignmentConfirmation
from hookline.sync.operation_context import OperationContext
from hookline.sync.operation_schemas import CreateTowEventOperation
from hookline.timeline.notes import flag_operation
from hookline.tow_events.models import TowEvent


def create_tow_event(
    context: OperationContext, operation: CreateTowEventOperation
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
        assignment, AssignmentConfirmation, confirmation_id, field="confirmation_id"
    )
    return confirmation.id if confirmation.result == "active" else None
