"""Run lists, and their consistency with the assignments that they contain."""

import datetime as dt
from typing import Annotated, Literal
from zoneinfo import ZoneInfo

from pydantic import BeforeValidator, Field, with_config
from sqlalchemy import exists, select, tuple_
from typing_extensions import TypedDict

from hookline import limits
from hookline.access.visibility import select_visible_assignments
from hookline.api.errors import (
    ApiError,
    ForbiddenError,
    InvalidFieldsError,
    NotFoundError,
)
from hookline.api.schema_types import (
    DeviceTime,
    Latitude,
    Longitude,
    RecordId,
    RequestSchema,
    RequiredAddress,
    RequiredName,
    ResponseSchema,
)
from hookline.changes.operations import Operation
from hookline.changes.transaction import ChangeContext
from hookline.clock import get_current_time
from hookline.database import db
from hookline.models.accounts import Company, User
from hookline.models.addresses import AssignmentAddress
from hookline.models.assignments import ACTIVE_STATUSES, Assignment
from hookline.models.change_log import Tombstone
from hookline.models.run_lists import RunList, RunStop

STOP_COUNT_LIMIT = Field(max_length=limits.MAX_STOPS_PER_RUN_LIST)
# From the start of a list's date until noon of the next day.
ACTIVE_PERIOD = dt.timedelta(hours=36)


class RunStopPayload(RequestSchema):
    id: RecordId
    assignment_id: RecordId
    position: int = Field(description="Sort key; the server renumbers to 1..n")


class RunStopAddress(RequestSchema):
    assignment_id: RecordId
    address_id: RecordId


class RunListPayload(RequestSchema):
    name: RequiredName
    date: dt.date
    selected_at: DeviceTime | None = None
    stops: Annotated[list[RunStopPayload], STOP_COUNT_LIMIT] = Field(default=[])
    stop_addresses: Annotated[list[RunStopAddress], STOP_COUNT_LIMIT] = Field(
        default=[]
    )


class RunStopMove(RequestSchema):
    assignment_id: RecordId
    position: int = Field(ge=1, le=limits.MAX_STOPS_PER_RUN_LIST)


class EndPoint(RequestSchema):
    name: RequiredAddress
    lat: Latitude
    lng: Longitude


@with_config(RequestSchema.model_config)
class RunListChanges(TypedDict, total=False):
    """Only what the user changed. Stops are removed, then appended, then moved."""

    name: RequiredName
    date: dt.date
    selected_at: DeviceTime | None
    end_point: EndPoint | None
    removed_assignment_ids: Annotated[list[RecordId], STOP_COUNT_LIMIT]
    added_assignment_ids: Annotated[list[RecordId], STOP_COUNT_LIMIT]
    moves: Annotated[list[RunStopMove], STOP_COUNT_LIMIT]
    stop_addresses: Annotated[list[RunStopAddress], STOP_COUNT_LIMIT]


def reject_whole_list(payload: object) -> object:
    """Ignoring `stops`, like any unknown field, would report a lost edit as `ok`."""
    if isinstance(payload, dict) and "stops" in payload:
        raise ApiError("upgrade_required", "an update must not contain stops")
    return payload


class RunStopRecord(ResponseSchema):
    id: str
    run_list_id: str
    assignment_id: str
    address_id: str | None
    position: int
    done: bool


class RunListAggregate(ResponseSchema):
    id: str
    agent_id: str
    name: str
    date: dt.date
    selected_at: dt.datetime | None
    end_point: EndPoint | None
    created_at: dt.datetime
    change_sequence: int
    stops: list[RunStopRecord]


class CreateRunListOperation(Operation):
    table: Literal["run_lists"]
    op: Literal["create"]
    payload: RunListPayload


class UpdateRunListOperation(Operation):
    table: Literal["run_lists"]
    op: Literal["update"]
    payload: Annotated[RunListChanges, BeforeValidator(reject_whole_list)]


class DeleteRunListOperation(Operation):
    table: Literal["run_lists"]
    op: Literal["delete"]


def create_run_list(context: ChangeContext, operation: CreateRunListOperation) -> None:
    user, payload = context.user, operation.payload
    if user.role != "agent":
        raise ForbiddenError(f"role must be agent, got {user.role}")
    run_list_id = operation.record_id
    if find_own_run_list(user, run_list_id) or is_run_list_deleted(user, run_list_id):
        return
    if len({stop.id for stop in payload.stops}) < len(payload.stops):
        raise InvalidFieldsError({"stops": "each stop must have a unique id"})

    run_list = RunList(
        id=run_list_id,
        company_id=user.company_id,
        agent_id=user.id,
        **payload.model_dump(exclude={"stops", "stop_addresses"}),
    )
    stops = sorted(payload.stops, key=lambda stop: stop.position)
    append_stops(user, run_list, {stop.assignment_id: stop.id for stop in stops})
    renumber_stops(run_list.stops)
    set_stop_addresses(run_list, payload.stop_addresses)
    db.session.add(run_list)
    context.transaction.mark_changed(run_list)


def update_run_list(context: ChangeContext, operation: UpdateRunListOperation) -> None:
    user, changes = context.user, operation.payload
    run_list = find_own_run_list(user, operation.record_id)
    if run_list is None:
        if is_run_list_deleted(user, operation.record_id):
            return
        raise NotFoundError("run_lists", operation.record_id)

    run_list.name = changes.get("name", run_list.name)
    run_list.date = changes.get("date", run_list.date)
    run_list.selected_at = changes.get("selected_at", run_list.selected_at)
    if "end_point" in changes:
        end_point = changes["end_point"]
        run_list.end_point = end_point.model_dump() if end_point else None
    removed_ids = set(changes.get("removed_assignment_ids", []))
    run_list.stops = [
        stop for stop in run_list.stops if stop.assignment_id not in removed_ids
    ]
    added_ids = changes.get("added_assignment_ids", [])
    append_stops(user, run_list, {added_id: added_id for added_id in added_ids})
    run_list.stops = move_stops(run_list.stops, changes.get("moves", []))
    renumber_stops(run_list.stops)
    set_stop_addresses(run_list, changes.get("stop_addresses", []))
    context.transaction.mark_changed(run_list)


def delete_run_list(context: ChangeContext, operation: DeleteRunListOperation) -> None:
    run_list = find_own_run_list(context.user, operation.record_id)
    if run_list is not None:
        db.session.delete(run_list)
        context.transaction.add_tombstone(run_list, is_deletion=True)


def find_own_run_list(user: User, run_list_id: str) -> RunList | None:
    """Return a run list for its agent to change, or None if no list has that id."""
    run_list = db.session.get(RunList, run_list_id)
    if run_list is not None and run_list.agent_id != user.id:
        raise NotFoundError("run_lists", run_list_id)
    return run_list


def validate_visited_run_list(user: User, run_list_id: str | None) -> None:
    """Accept a missing list, so that its deletion never rejects evidence."""
    if run_list_id is not None:
        find_own_run_list(user, run_list_id)


def is_run_list_deleted(user: User, run_list_id: str) -> bool:
    has_tombstone = exists().where(
        Tombstone.company_id == user.company_id,
        Tombstone.agent_id == user.id,
        Tombstone.table == "run_lists",
        Tombstone.record_id == run_list_id,
    )
    return bool(db.session.scalar(select(has_tombstone)))


def append_stops(
    user: User, run_list: RunList, stop_ids_by_assignment_id: dict[str, str]
) -> None:
    """Skip an assignment that is listed, not the user's, or not Open or Located."""
    listed_ids = {stop.assignment_id for stop in run_list.stops}
    new_ids = filter_addable_ids(user, list(stop_ids_by_assignment_id)) - listed_ids
    stop_count = len(listed_ids) + len(new_ids)
    if stop_count > limits.MAX_STOPS_PER_RUN_LIST:
        raise ApiError(
            "limit_exceeded",
            f"run list {run_list.id} must have at most "
            f"{limits.MAX_STOPS_PER_RUN_LIST} stops, got {stop_count}",
        )
    run_list.stops.extend(
        RunStop(id=stop_id, company_id=user.company_id, assignment_id=assignment_id)
        for assignment_id, stop_id in stop_ids_by_assignment_id.items()
        if assignment_id in new_ids
    )


def move_stops(stops: list[RunStop], moves: list[RunStopMove]) -> list[RunStop]:
    """Put each named stop at its position, or last. The others keep their order."""
    positions = {move.assignment_id: move.position for move in moves}
    ordered_stops = [stop for stop in stops if stop.assignment_id not in positions]
    moved_stops = [stop for stop in stops if stop.assignment_id in positions]
    for stop in sorted(moved_stops, key=lambda stop: positions[stop.assignment_id]):
        ordered_stops.insert(positions[stop.assignment_id] - 1, stop)
    return ordered_stops


def set_stop_addresses(run_list: RunList, selections: list[RunStopAddress]) -> None:
    """Skip an address that was removed, or is not that of the stop's assignment."""
    if not selections:
        return
    columns = (AssignmentAddress.assignment_id, AssignmentAddress.id)
    pairs = [(item.assignment_id, item.address_id) for item in selections]
    stored_pairs = set(
        map(
            tuple,
            db.session.execute(select(*columns).where(tuple_(*columns).in_(pairs))),
        )
    )
    address_ids = dict(pair for pair in pairs if pair in stored_pairs)
    for stop in run_list.stops:
        stop.address_id = address_ids.get(stop.assignment_id, stop.address_id)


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
    run_lists = assignment.run_lists
    # A view-only relationship would not show a later operation's changes to stops.
    db.session.expire(assignment, ["run_lists"])
    return [
        (run_list, stop)
        for run_list in run_lists
        for stop in run_list.stops
        if stop.assignment_id == assignment.id
    ]


def mark_stops_done(
    context: ChangeContext, assignment: Assignment, *, is_done: bool = True
) -> None:
    for run_list, stop in list_assignment_stops(assignment):
        if stop.done != is_done:
            stop.done = is_done
            context.transaction.mark_changed(run_list)


def remove_stops(context: ChangeContext, assignment: Assignment) -> None:
    for run_list, stop in list_assignment_stops(assignment):
        run_list.stops.remove(stop)
        renumber_stops(run_list.stops)
        context.transaction.mark_changed(run_list)
        mark_alerts_of_removed_stop(run_list, assignment)


def mark_alerts_of_removed_stop(run_list: RunList, assignment: Assignment) -> None:
    company = db.session.get_one(Company, run_list.company_id)
    if is_run_list_active(run_list, company.time_zone):
        for alert in assignment.hold_alerts:
            if alert.agent_id == run_list.agent_id and alert.acknowledged_at is None:
                alert.was_on_active_run_list = True


def is_run_list_active(run_list: RunList, time_zone: str) -> bool:
    """Return whether its agent can be working the list. A selection starts it."""
    local_time = get_current_time().astimezone(ZoneInfo(time_zone))
    start = dt.datetime.combine(run_list.date, dt.time(), local_time.tzinfo)
    has_started = run_list.selected_at is not None or local_time >= start
    return has_started and local_time - start < ACTIVE_PERIOD
