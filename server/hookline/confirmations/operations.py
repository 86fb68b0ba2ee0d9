"""Handler of the operation that records a confirmation given by phone."""

from hookline.assignments.evidence import (
    add_evidence,
    find_stored_evidence,
    get_evidence_assignment,
)
from hookline.assignments.models import WITHDRAWN_STATUSES
from hookline.clock import get_current_time
from hookline.confirmations.models import AssignmentConfirmation
from hookline.sync.operation_context import OperationContext
from hookline.sync.operation_schemas import CreatePhoneConfirmationOperation


def create_phone_confirmation(
    context: OperationContext, operation: CreatePhoneConfirmationOperation
) -> None:
    if find_stored_evidence(context, AssignmentConfirmation, operation):
        return
    assignment = get_evidence_assignment(context, operation)
    is_void = assignment.status in WITHDRAWN_STATUSES
    confirmation = AssignmentConfirmation(
        id=operation.record_id,
        created_by=context.user.id,
        method="phone",
        result="active",
        voided_at=get_current_time() if is_void else None,
        **dict(operation.payload),
    )
    add_evidence(context, assignment, confirmation)
