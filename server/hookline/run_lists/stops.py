"""Keep run lists consistent with the assignments that they contain."""

from hookline.assignments.child_cache import load_children
from hookline.assignments.models import Assignment
from hookline.database.base import db
from hookline.run_lists.models import RunStop
from hookline.sync.change_context import ChangeContext


def mark_stops_done(context: ChangeContext, assignment: Assignment) -> None:
    for stop in load_children(assignment, RunStop):
        if not stop.done:
            stop.done = True
            context.transaction.mark_changed(stop.run_list)


def remove_stops(context: ChangeContext, assignment: Assignment) -> None:
    cached_stops = load_children(assignment, RunStop)
    # A list that loses several stops in one batch is then renumbered in SQL once.
    with db.session.no_autoflush:
        for stop in cached_stops:
            stop.run_list.stops.remove(stop)
            renumber_stops(stop.run_list.stops)
            context.transaction.mark_changed(stop.run_list)
    cached_stops.clear()


def renumber_stops(stops: list[RunStop]) -> None:
    for position, stop in enumerate(stops, start=1):
        stop.position = position
