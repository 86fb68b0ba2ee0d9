"""Keep run lists consistent with the assignments that they contain."""

from sqlalchemy import bindparam, update
from sqlalchemy.orm import aliased

from hookline.assignments.child_cache import load_children
from hookline.assignments.models import Assignment
from hookline.database.base import db
from hookline.run_lists.models import RunStop
from hookline.sync.change_context import ChangeContext

REMOVED_STOP = aliased(RunStop)
SHIFT_LATER_STOPS_STATEMENT = (
    update(RunStop)
    .where(
        REMOVED_STOP.run_list_id == bindparam("list_id"),
        REMOVED_STOP.assignment_id == bindparam("removed_id"),
        RunStop.run_list_id == REMOVED_STOP.run_list_id,
        RunStop.position > REMOVED_STOP.position,
    )
    .values(position=RunStop.position - 1)
)


def mark_stops_done(context: ChangeContext, assignment: Assignment) -> None:
    for stop in load_children(assignment, RunStop):
        if not stop.done:
            stop.done = True
            context.transaction.mark_changed(stop.run_list)


def remove_stops(context: ChangeContext, assignment: Assignment) -> None:
    """Renumber in SQL. Only managers get here, and they never load a list's stops."""
    cached_stops = load_children(assignment, RunStop)
    for stop in cached_stops:
        parameters = {"list_id": stop.run_list_id, "removed_id": assignment.id}
        db.session.connection().execute(SHIFT_LATER_STOPS_STATEMENT, parameters)
        db.session.delete(stop)
        context.transaction.mark_changed(stop.run_list)
    cached_stops.clear()


def renumber_stops(stops: list[RunStop]) -> None:
    for position, stop in enumerate(stops, start=1):
        stop.position = position
