"""Keep run lists in step with the assignments that they contain."""

from collections.abc import Sequence

from sqlalchemy import Row, bindparam, select

from hookline.assignments.models import Assignment
from hookline.database.base import db
from hookline.run_lists.models import RunList, RunStop
from hookline.sync.change_context import ChangeContext

# Without autoflush, a batch's rows are written together at its end. The handlers of
# run lists therefore flush their own changes.
STOPS_STATEMENT = (
    select(RunList, RunStop)
    .join(RunList.stops)
    .where(
        RunStop.company_id == bindparam("company_id"),
        RunStop.assignment_id == bindparam("assignment_id"),
    )
    .execution_options(autoflush=False)
)


def mark_stops_done(context: ChangeContext, assignment: Assignment) -> None:
    for run_list, stop in list_stops(assignment):
        if not stop.done:
            stop.done = True
            context.transaction.mark_changed(run_list)


def remove_stops(context: ChangeContext, assignment: Assignment) -> None:
    with db.session.no_autoflush:
        for run_list, stop in list_stops(assignment):
            # An earlier operation's removal has not been flushed yet.
            if stop in run_list.stops:
                run_list.stops.remove(stop)
                renumber_stops(run_list.stops)
                context.transaction.mark_changed(run_list)


def renumber_stops(stops: list[RunStop]) -> None:
    for position, stop in enumerate(stops, start=1):
        stop.position = position


def list_stops(assignment: Assignment) -> Sequence[Row[RunList, RunStop]]:
    parameters = {"company_id": assignment.company_id, "assignment_id": assignment.id}
    return db.session.execute(STOPS_STATEMENT, parameters).all()
