"""Change an assignment's status, and apply the transition's side effects."""

from hookline.archive.search_index import index_closed_assignment
from hookline.assignments.models import Assignment, AssignmentStatus
from hookline.assignments.withdrawal import withdraw_from_agent
from hookline.clock import get_current_time
from hookline.run_lists.stops import mark_stops_done
from hookline.sync.change_context import ChangeContext
from hookline.timeline.status_events import add_status_event


def transition_status(
    context: ChangeContext,
    assignment: Assignment,
    to_status: AssignmentStatus,
    note: str = "",
) -> None:
    """The caller has validated the transition, and increments the version."""
    if to_status == "OnHold":
        withdraw_from_agent(context, assignment, "on_hold", note)
    if to_status == "Closed":
        withdraw_from_agent(context, assignment, "closed", note)
        assignment.closed_at = get_current_time()
        index_closed_assignment(assignment)
    add_status_event(context, assignment, to_status, note)
    assignment.status = to_status
    if to_status in ("Recovered", "Closed"):
        mark_stops_done(context, assignment)
