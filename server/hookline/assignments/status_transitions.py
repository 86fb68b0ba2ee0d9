"""Change an assignment's status, and apply the transition's side effects."""

from datetime import datetime

from hookline.assignments.children import add_child
from hookline.assignments.custody import update_custodian
from hookline.assignments.late_holds import flag_hold_after_handover
from hookline.assignments.release_state import has_unheld_authorization
from hookline.assignments.schemas import ChildRecord
from hookline.assignments.search_text import build_search_text
from hookline.assignments.tow_request_state import end_open_request
from hookline.assignments.withdrawal import withdraw_from_agent
from hookline.changes.transaction import ChangeContext
from hookline.clock import get_current_time
from hookline.models.assignments import (
    ACTIVE_STATUSES,
    WITHDRAWN_STATUSES,
    Assignment,
    AssignmentStatus,
    StatusEvent,
)
from hookline.run_lists import mark_stops_done


class StatusEventRecord(ChildRecord):
    from_status: AssignmentStatus
    to_status: AssignmentStatus
    at: datetime
    by: str
    note: str
    attempt_id: str | None
    is_automatic: bool
    clerk_name: str | None


def transition_status(
    context: ChangeContext,
    assignment: Assignment,
    to_status: AssignmentStatus,
    note: str = "",
    *,
    attempt_id: str | None = None,
) -> None:
    """The caller has validated the transition, and increments the version."""
    if to_status == "OnHold":
        withdraw_from_agent(context, assignment, "on_hold", note)
        # The hold of an untowed vehicle is on its way to an agent, and loads no more.
        if assignment.status not in ACTIVE_STATUSES or assignment.custodian_id:
            flag_hold_after_handover(context, assignment, note)
    if to_status == "Closed":
        withdraw_from_agent(context, assignment, "closed", note)
        assignment.closed_at = get_current_time()
        assignment.search_text = build_search_text(assignment)
    if to_status in WITHDRAWN_STATUSES:
        end_open_request(context, assignment, "superseded")
    add_status_event(context, assignment, to_status, note, attempt_id)
    assignment.status = to_status
    if to_status == "Closed" and assignment.custodian_id is not None:
        update_custodian(context, assignment)
    if to_status in ("Recovered", "Closed"):
        mark_stops_done(context, assignment)


def add_status_event(
    context: ChangeContext,
    assignment: Assignment,
    to_status: AssignmentStatus,
    note: str,
    attempt_id: str | None = None,
) -> None:
    """Record the transition from the assignment's current status to `to_status`.

    A second hold changes no status, so a manager's is recorded only for a new note, or
    to invalidate a release authorization that followed the first.
    """
    is_second_hold = to_status == assignment.status and context.clerk_name is None
    if (
        is_second_hold
        and note in ("", assignment.status_events[-1].note)
        and not has_unheld_authorization(assignment)
    ):
        return
    event = StatusEvent(
        from_status=assignment.status,
        to_status=to_status,
        at=get_current_time(),
        by=context.user.id,
        note=note,
        attempt_id=attempt_id,
        is_automatic=context.is_automatic,
        clerk_name=context.clerk_name,
    )
    add_child(context, assignment, event)
