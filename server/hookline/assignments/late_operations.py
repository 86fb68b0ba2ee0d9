"""Resolve the assignment of an operation queued before a deletion or reassignment."""

from hookline.api.errors import NotFoundError
from hookline.assignments.access import find_former_assignment
from hookline.assignments.deletion import restore_assignment
from hookline.assignments.models import Assignment
from hookline.sync.operation_context import OperationContext
from hookline.sync.operation_schemas import EvidenceOperation, UpdateAssignmentOperation
from hookline.timeline.notes import flag_operation


def resolve_operation_assignment(
    context: OperationContext,
    assignment_id: str,
    operation: EvidenceOperation | UpdateAssignmentOperation,
) -> Assignment:
    """Return the assignment with `assignment_id`, for `operation` to change.

    If the user once held it, a deleted assignment is restored, and one that is now
    another agent's gets a flagged note before the operation is rejected.
    """
    assignment = context.find_assignment(assignment_id)
    if assignment is not None:
        return assignment

    former_assignment = find_former_assignment(context.user, assignment_id)
    if former_assignment is not None:
        if former_assignment.deleted_at is not None:
            restore_assignment(context, former_assignment)
        if former_assignment.agent_id == context.user.id:
            return former_assignment
        flag_operation(context, former_assignment, "former_agent_operation", operation)
    raise NotFoundError("assignments", assignment_id)
