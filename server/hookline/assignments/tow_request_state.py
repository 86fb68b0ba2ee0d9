"""The transitions of a tow request, and what they mean for its spotter.

While a request is open, the assignment's agent is its driver, unless that is the
spotter. Every way of reassigning therefore dispatches or returns it.
"""

from datetime import timedelta

from hookline.changes.transaction import ChangeContext
from hookline.clock import get_current_time
from hookline.models.accounts import User
from hookline.models.assignments import Assignment
from hookline.models.tow_requests import OPEN_STATES, TowRequest, TowRequestState

# How long after a request has ended its spotter's queued work is accepted.
SPOTTER_EVIDENCE_PERIOD = timedelta(days=7)


def find_open_request(assignment: Assignment) -> TowRequest | None:
    """Runs no statement for an assignment without one, since every hold calls it."""
    if assignment.spotter_id is None:
        return None
    return next(row for row in assignment.tow_requests if row.state in OPEN_STATES)


def is_recent_spotter(user: User, assignment: Assignment) -> bool:
    """Return whether `user` awaits a driver, or has lately left the order to one."""
    cutoff = get_current_time() - SPOTTER_EVIDENCE_PERIOD
    return assignment.spotter_id == user.id or any(
        row.created_by == user.id and row.driver_id and row.updated_at > cutoff
        for row in assignment.tow_requests
    )


def set_request_state(
    context: ChangeContext, request: TowRequest, state: TowRequestState
) -> None:
    request.state = state
    request.updated_at = get_current_time()
    context.transaction.mark_changed(request.assignment)


def update_request_driver(context: ChangeContext, assignment: Assignment) -> None:
    """Call after the assignment's `agent_id` has changed."""
    request = find_open_request(assignment)
    if request is None:
        return
    has_driver = assignment.agent_id not in (None, assignment.spotter_id)
    request.driver_id = assignment.agent_id if has_driver else None
    request.sms_attempted_at = None
    request.driver_sms_sent_at = None
    request.spotter_sms_sent_at = None
    set_request_state(context, request, "dispatched" if has_driver else "requested")


def end_open_request(
    context: ChangeContext, assignment: Assignment, state: TowRequestState
) -> None:
    """A spotter who is no longer the agent stops receiving the assignment."""
    request = find_open_request(assignment)
    if request is None:
        return
    if assignment.spotter_id != assignment.agent_id:
        context.transaction.add_tombstone(
            assignment, is_deletion=False, agent_id=assignment.spotter_id
        )
    assignment.spotter_id = None
    set_request_state(context, request, state)
