"""Run lists, and their consistency with the assignments that they contain."""

import datetime as dt
from typing import Literal

from pydantic import Field
from sqlalchemy import select

from hookline import limits
from hookline.access.visibility import select_visible_assignments
from hookline.api.errors import ForbiddenError, InvalidFieldsError, NotFoundError
from hookline.api.schema_types import (
    RecordId,
    RequestSchema,
    RequiredName,
    ResponseSchema,
)
from hookline.changes.operations import Operation
from hookline.changes.transaction import ChangeContext
from hookline.database import db
from hookline.models.accounts import User
from hookline.models.assignments import ACTIVE_STATUSES, Assignment
from hookline.models.run_lists import RunList, RunStop


class RunStopPayload(RequestSchema):
    id: RecordId
    assignment_id: RecordId
    position: int = Field(description="Sort key; the server renumbers to 1..n")


class RunListPayload(RequestSchema):
    """The whole run list; it replaces the stored one."""

    name: RequiredName
    date: dt.date
    stops: list[RunStopPayload] = Field(
        default=[], max_length=limits.MAX_STOPS_PER_RUN_LIST
    )


class RunStopRecord(ResponseSchema):
    id: str
    run_list_id: str
    assignment_id: str
    position: int
    done: bool


class RunListAggregate(ResponseSchema):
    id: str
    agent_id: str
    name: str
    date: dt.date
    created_at: dt.datetime
    change_sequence: int
    stops: list[RunStopRecord]


class SaveRunListOperation(Operation):
    table: Literal["run_lists"]
    op: Literal["create", "update"]
    payload: RunListPayload


class DeleteRunListOperation(Operation):
    table: Literal["run_lists"]
    op: Literal["delete"]


def save_run_list(context: ChangeContext, operation: SaveRunListOperation) -> None:
    """Create the run list, or replace it."""
    user, payload = context.user, operation.payload
    run_list = find_own_run_list(context, operation.record_id)
    if len({stop.id for stop in payload.stops}) < len(payload.stops):
        raise InvalidFieldsError({"stops": "each stop must have a unique id"})

    stops = merge_stops(user, run_list.stops if run_list else [], payload.stops)
    if run_list is None:
        run_list = RunList(
            id=operation.record_id,
            company_id=user.company_id,
            agent_id=user.id,
        )
        db.session.add(run_list)
    run_list.name = payload.name
    run_list.date = payload.date
    run_list.stops = stops
    context.transaction.mark_changed(run_list)


def delete_run_list(context: ChangeContext, operation: DeleteRunListOperation) -> None:
    run_list = find_own_run_list(context, operation.record_id)
    if run_list is not None:
        db.session.delete(run_list)
        context.transaction.add_tombstone(run_list, is_deletion=True)


def find_own_run_list(context: ChangeContext, run_list_id: str) -> RunList | None:
    """Return a run list for its agent to change, or None if no list has that id."""
    if context.user.role != "agent":
        raise ForbiddenError(f"role must be agent, got {context.user.role}")
    run_list = db.session.get(RunList, run_list_id)
    if run_list is not None and run_list.agent_id != context.user.id:
        raise NotFoundError("run_lists", run_list_id)
    return run_list


def merge_stops(
    user: User, stored_stops: list[RunStop], requested_stops: list[RunStopPayload]
) -> list[RunStop]:
    """Return the requested stops at positions 1..n, each assignment once.

    A stored stop stays whatever its assignment's status. A new one is dropped unless
    its assignment is the user's, and Open or Located.
    """
    stored_stops_by_assignment_id = {stop.assignment_id: stop for stop in stored_stops}
    addable_ids = filter_addable_ids(
        user, [stop.assignment_id for stop in requested_stops]
    )
    stops_by_assignment_id: dict[str, RunStop] = {}
    for requested_stop in sorted(requested_stops, key=lambda stop: stop.position):
        assignment_id = requested_stop.assignment_id
        stop = stored_stops_by_assignment_id.get(assignment_id)
        if stop is None and assignment_id in addable_ids:
            stop = RunStop(company_id=user.company_id, assignment_id=assignment_id)
        if stop is not None and assignment_id not in stops_by_assignment_id:
            stop.id = requested_stop.id
            stops_by_assignment_id[assignment_id] = stop
    stops = list(stops_by_assignment_id.values())
    renumber_stops(stops)
    return stops


def filter_addable_ids(user: User, assignment_ids: list[str]) -> set[str]:
    statement = (
        select_visible_assignments(user)
        .with_only_columns(Assignment.id)
        .where(
            Assignment.id.in_(assignment_ids), Assignment.status.in_(ACTIVE_STATUSES)
        )
    )
    return set(db.session.scalars(statement))


def renumber_stops(stops: list[RunStop]) -> None:
    for position, stop in enumerate(stops, start=1):
        stop.position = position


def list_assignment_stops(assignment: Assignment) -> list[tuple[RunList, RunStop]]:
    statement = (
        select(RunList, RunStop)
        .join(RunList.stops)
        .where(
            RunStop.company_id == assignment.company_id,
            RunStop.assignment_id == assignment.id,
        )
    )
    return list(db.session.execute(statement))


def mark_stops_done(context: ChangeContext, assignment: Assignment) -> None:
    for run_list, stop in list_assignment_stops(assignment):
        if not stop.done:
            stop.done = True
            context.transaction.mark_changed(run_list)


def remove_stops(context: ChangeContext, assignment: Assignment) -> None:
    for run_list, stop in list_assignment_stops(assignment):
        run_list.stops.remove(stop)
        renumber_stops(run_list.stops)
        context.transaction.mark_changed(run_list)
