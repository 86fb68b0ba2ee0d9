"""Keep run lists in step with the assignments that they contain."""

from sqlalchemy import Select, select
from sqlalchemy.orm import selectinload

from hookline.assignments.models import Assignment
from hookline.database.base import db
from hookline.run_lists.models import RunList, RunStop
from hookline.sync.change_context import ChangeContext


def mark_stops_done(context: ChangeContext, assignment: Assignment) -> None:
    statement = select_stops(assignment).where(~RunStop.done)
    for run_list, stop in db.session.execute(statement).all():
        stop.done = True
        context.transaction.mark_changed(run_list)


def remove_stops(context: ChangeContext, assignment: Assignment) -> None:
    statement = select_stops(assignment).options(selectinload(RunList.stops))
    for run_list, stop in db.session.execute(statement).all():
        run_list.stops.remove(stop)
        renumber_stops(run_list.stops)
        context.transaction.mark_changed(run_list)


def renumber_stops(stops: list[RunStop]) -> None:
    for position, stop in enumerate(stops, start=1):
        stop.position = position


def select_stops(assignment: Assignment) -> Select[RunList, RunStop]:
    return (
        select(RunList, RunStop)
        .join(RunList.stops)
        .where(
            RunStop.company_id == assignment.company_id,
            RunStop.assignment_id == assignment.id,
        )
    )
