"""Handlers of the operations on run lists."""

from hookline.api.errors import ForbiddenError, InvalidFieldsError, NotFoundError
from hookline.assignments.access import select_visible_assignments
from hookline.assignments.child_cache import get_child_cache
from hookline.assignments.models import ACTIVE_STATUSES, Assignment
from hookline.clock import get_current_time
from hookline.database.base import db
from hookline.run_lists.models import RunList, RunStop
from hookline.run_lists.schemas import RunStopPayload
from hookline.run_lists.stops import renumber_stops
from hookline.sync.operation_context import OperationContext
from hookline.sync.operation_schemas import DeleteRunListOperation, SaveRunListOperation
from hookline.users.models import User


def save_run_list(context: OperationContext, operation: SaveRunListOperation) -> None:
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
            created_at=get_current_time(),
        )
        db.session.add(run_list)
    run_list.name = payload.name
    run_list.date = payload.date
    run_list.stops = stops
    context.transaction.mark_changed(run_list)
    get_child_cache(RunStop).clear()


def delete_run_list(
    context: OperationContext, operation: DeleteRunListOperation
) -> None:
    run_list = find_own_run_list(context, operation.record_id)
    if run_list is not None:
        db.session.delete(run_list)
        context.transaction.add_tombstone(run_list, is_deletion=True)
        get_child_cache(RunStop).clear()


def find_own_run_list(context: OperationContext, run_list_id: str) -> RunList | None:
    """Return a run list for its agent to change, or None if no list has that id."""
    if context.user.role != "agent":
        raise ForbiddenError(f"role must be agent, got {context.user.role}")
    run_list = context.find_record(RunList, run_list_id)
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
