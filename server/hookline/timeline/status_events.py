"""Write status events."""

from hookline.assignments.children import add_child, select_children
from hookline.assignments.models import Assignment, AssignmentStatus
from hookline.clock import get_current_time
from hookline.database.base import db
from hookline.database.column_types import generate_id
from hookline.sync.change_context import ChangeContext
from hookline.timeline.models import StatusEvent


def add_status_event(
    context: ChangeContext,
    assignment: Assignment,
    to_status: AssignmentStatus,
    note: str,
) -> None:
    """Record the transition from the assignment's current status to `to_status`.

    A second hold changes no status, so it is recorded only to keep a new note.
    """
    if to_status == assignment.status and note in ("", find_last_note(assignment)):
        return
    event = StatusEvent(
        id=generate_id(),
        from_status=assignment.status,
        to_status=to_status,
        at=get_current_time(),
        by=context.user.id,
        note=note,
    )
    add_child(context, assignment, event)


def find_last_note(assignment: Assignment) -> str | None:
    return db.session.scalar(
        select_children(assignment, StatusEvent)
        .with_only_columns(StatusEvent.note)
        .order_by(StatusEvent.at.desc())
        .limit(1)
    )
