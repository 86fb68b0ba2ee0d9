"""Apply a client's hold, restriction or close that arrives outside the sync queue."""

from typing import NamedTuple

from hookline.assignments.initial_holds import Hold
from hookline.assignments.late_holds import flag_hold_after_close
from hookline.assignments.restrictions import place_restriction
from hookline.assignments.revisions import increment_version
from hookline.assignments.updates import update_assignment
from hookline.changes.transaction import ChangeContext
from hookline.models.assignments import Assignment, CloseReason


class Close(NamedTuple):
    reason: CloseReason
    note: str = ""


def withdraw_assignment(
    context: ChangeContext, assignment: Assignment, request: Hold | Close
) -> None:
    """A Closed assignment takes only a hold, and only if its vehicle reached a lot.

    A restriction that the assignment already has changes nothing.
    """
    is_closed = assignment.status == "Closed"
    if is_closed and (isinstance(request, Close) or not assignment.custody_events):
        return
    note = request.note
    if isinstance(request, Close):
        update_assignment(
            context,
            assignment,
            {"status": "Closed", "close_reason": request.reason, "status_note": note},
        )
    elif is_closed and request.restriction_kind is None:
        flag_hold_after_close(context, assignment, note)
    elif (kind := request.restriction_kind) is None:
        update_assignment(
            context, assignment, {"status": "OnHold", "status_note": note}
        )
    elif all(row.kind != kind for row in assignment.active_restrictions):
        place_restriction(context, assignment, kind, note)
        increment_version(context, assignment)
