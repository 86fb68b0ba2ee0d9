"""Handler of the operation that marks an assignment Recovered."""

from hookline.api.errors import ApiError
from hookline.assignments.children import list_children
from hookline.assignments.evidence import (
    add_evidence,
    find_stored_evidence,
    get_evidence_assignment,
)
from hookline.assignments.revisions import increment_version
from hookline.assignments.status_transitions import transition_status
from hookline.recoveries.models import Recovery
from hookline.recoveries.validation import validate_recovery
from hookline.sync.operation_context import OperationContext
from hookline.sync.operation_schemas import CreateRecoveryOperation
from hookline.timeline.notes import flag_operation


def create_recovery(
    context: OperationContext, operation: CreateRecoveryOperation
) -> None:
    if find_stored_evidence(context, Recovery, operation):
        return
    assignment = get_evidence_assignment(context, operation)
    try:
        validate_recovery(context.user, assignment, operation.payload)
    except ApiError:
        # The asset may already be towed, so the rejection is flagged for managers,
        # unless this user's earlier recovery is stored.
        author_ids = [row.created_by for row in list_children(assignment, Recovery)]
        if context.user.id not in author_ids:
            flag_operation(context, assignment, "rejected_recovery", operation)
        raise

    recovery = Recovery(
        id=operation.record_id, created_by=context.user.id, **dict(operation.payload)
    )
    add_evidence(context, assignment, recovery)
    transition_status(context, assignment, "Recovered")
    increment_version(context, assignment)
