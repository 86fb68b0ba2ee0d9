"""Handle an operation that was queued before a deletion, reassignment or hold."""

from hookline.access.visibility import find_former_assignment, find_visible_assignment
from hookline.api.errors import ApiError, NotFoundError
from hookline.assignments.deletion import restore_assignment
from hookline.assignments.schemas import EvidenceOperation, UpdateAssignmentOperation
from hookline.assignments.timeline import flag_operation
from hookline.changes.transaction import ChangeContext
from hookline.models.accounts import User
from hookline.models.assignments import Assignment, TimelineNoteKind


class FlaggedRejectionError(Exception):
    """Rejects an operation with `error`, and shows managers what it reported."""

    def __init__(
        self,
        error: ApiError,
        assignment: Assignment,
        note_kind: TimelineNoteKind,
        operation: EvidenceOperation | UpdateAssignmentOperation,
    ) -> None:
        super().__init__(str(error))
        self.error = error
        self._assignment = assignment
        self._note_kind = note_kind
        self._operation = operation

    def write_flag(self, context: ChangeContext) -> None:
        """Call after the operation's savepoint has been rolled back."""
        if self._assignment.deleted_at is not None:
            restore_assignment(context, self._assignment)
        flag_operation(context, self._assignment, self._note_kind, self._operation)


def resolve_current_or_former_assignment(
    context: ChangeContext, assignment_id: str
) -> Assignment:
    """Return an assignment that the user sees or once held, restored if deleted."""
    if assignment := find_visible_assignment(context.user, assignment_id):
        return assignment
    assignment = find_former_assignment(context.user, assignment_id)
    if assignment is None:
        raise NotFoundError("assignments", assignment_id)
    if assignment.deleted_at is not None:
        restore_assignment(context, assignment)
    return assignment


def is_former_agent(user: User, assignment: Assignment) -> bool:
    return user.role == "agent" and assignment.agent_id != user.id


def resolve_operation_assignment(
    context: ChangeContext,
    assignment_id: str,
    operation: EvidenceOperation | UpdateAssignmentOperation,
) -> Assignment:
    """Return the assignment with `assignment_id`, for `operation` to change.

    If the user once held it, a deleted assignment is restored, and one that is now
    another agent's rejects the operation with a flag.
    """
    assignment = resolve_current_or_former_assignment(context, assignment_id)
    if is_former_agent(context.user, assignment):
        error = NotFoundError("assignments", assignment_id)
        raise FlaggedRejectionError(
            error, assignment, "former_agent_operation", operation
        )
    return assignment
