"""Handle an operation that was queued before a deletion, reassignment or hold."""

from hookline.access.visibility import (
    find_deleted_assignment,
    find_former_assignment,
    find_visible_assignment,
)
from hookline.api.errors import ApiError, NotFoundError
from hookline.assignments.deletion import restore_assignment
from hookline.assignments.schemas import EvidenceOperation, UpdateAssignmentOperation
from hookline.assignments.timeline import flag_operation
from hookline.assignments.tow_request_state import is_recent_spotter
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


def resolve_event_assignment(context: ChangeContext, assignment_id: str) -> Assignment:
    """For a tow or incident, which restores a deleted assignment for a manager too."""
    if deleted_assignment := find_deleted_assignment(context.user, assignment_id):
        restore_assignment(context, deleted_assignment)
    return resolve_current_or_former_assignment(context, assignment_id)


def get_correctable_assignment(user: User, assignment_id: str) -> Assignment:
    """Return an assignment on which `user` may edit or delete their own evidence."""
    if assignment := find_visible_assignment(user, assignment_id):
        return assignment
    assignment = find_former_assignment(user, assignment_id)
    if assignment is None or not is_recent_spotter(user, assignment):
        raise NotFoundError("assignments", assignment_id)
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
    another agent's rejects the operation with a flag, unless they asked for a driver.
    """
    assignment = resolve_current_or_former_assignment(context, assignment_id)
    user = context.user
    if is_former_agent(user, assignment) and not is_recent_spotter(user, assignment):
        error = NotFoundError("assignments", assignment_id)
        raise FlaggedRejectionError(
            error, assignment, "former_agent_operation", operation
        )
    return assignment
