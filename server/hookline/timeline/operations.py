"""Handler of the operation that resolves a flagged note."""

from hookline.api.errors import InvalidFieldsError
from hookline.assignments.children import get_child
from hookline.clock import get_current_time
from hookline.sync.operation_context import OperationContext
from hookline.sync.operation_schemas import ResolveFlagOperation
from hookline.timeline.models import TimelineNote
from hookline.users.access import require_manager


def resolve_flag(context: OperationContext, operation: ResolveFlagOperation) -> None:
    require_manager(context.user)
    assignment = context.get_assignment(operation.payload.assignment_id)
    note = get_child(assignment, TimelineNote, operation.record_id)
    if not note.is_flagged:
        raise InvalidFieldsError({"is_resolved": f"note {note.id} is not flagged"})
    if note.resolved_at is None:
        note.resolved_at = get_current_time()
        note.resolved_by = context.user.id
        context.transaction.mark_changed(assignment)
