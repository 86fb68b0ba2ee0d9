"""Apply a manager's hold, release, close or reassignment of many assignments.

The handler is the usual one. Its rows are loaded beforehand and written in one flush,
so a batch takes a few statements instead of ten or more for each operation.
"""

from sqlalchemy.orm import selectinload

from hookline.access.visibility import select_visible_assignments, select_visible_users
from hookline.api.errors import ApiError
from hookline.assignments.schemas import UpdateAssignmentOperation
from hookline.assignments.updates import apply_resolved_update
from hookline.changes.transaction import ChangeContext
from hookline.database import db
from hookline.models.accounts import Company, User
from hookline.models.assignments import Assignment
from hookline.models.change_log import OperationOutcome
from hookline.models.run_lists import RunList
from hookline.sync.handlers import OperationEnvelope, parse_operation

# Below this, loading every relationship takes more statements than it saves.
MIN_BULK_OPERATION_COUNT = 3
BULK_FIELDS = {"status", "status_note", "close_reason", "agent_id"}
LOADER_OPTIONS = [
    selectinload(Assignment.assignment_confirmations),
    selectinload(Assignment.assignment_restrictions),
    selectinload(Assignment.hold_alerts),
    selectinload(Assignment.recovery),
    selectinload(Assignment.timeline_notes),
]
# A hold or release needs neither.
CLOSE_AND_REASSIGNMENT_LOADER_OPTIONS = [
    selectinload(Assignment.assignment_addresses),
    selectinload(Assignment.assignment_contacts),
    selectinload(Assignment.run_lists).selectinload(RunList.stops),
]


def apply_bulk_update(
    context: ChangeContext, envelopes: list[OperationEnvelope]
) -> dict[str, OperationOutcome]:
    """Apply all of `envelopes` and return their outcomes by id, or apply none.

    A batch of any other kind, or with a rejection, needs a savepoint per operation.
    """
    if context.user.role != "manager" or len(envelopes) < MIN_BULK_OPERATION_COUNT:
        return {}
    try:
        operations = [
            parse_operation(UpdateAssignmentOperation, item) for item in envelopes
        ]
        if not is_bulk_update(operations, context.transaction.epoch):
            return {}
        with context.transaction.begin_savepoint():
            return apply_updates(context, operations)
    except ApiError:
        return {}


def is_bulk_update(operations: list[UpdateAssignmentOperation], epoch: str) -> bool:
    """A second update of an assignment would read the first one's unflushed rows."""
    operation_ids = {operation.id for operation in operations}
    record_ids = {operation.record_id for operation in operations}
    return len(operation_ids) == len(record_ids) == len(operations) and all(
        operation.epoch == epoch and operation.payload.keys() <= BULK_FIELDS
        for operation in operations
    )


def apply_updates(
    context: ChangeContext, operations: list[UpdateAssignmentOperation]
) -> dict[str, OperationOutcome]:
    assignments_by_id = load_assignments(context.user, operations)
    if len(assignments_by_id) < len(operations):
        return {}
    # The identity map is weak, so `session.get` finds these only while referenced.
    _shared_rows = load_shared_rows(context.user, operations)
    outcomes_by_id: dict[str, OperationOutcome] = {}
    for operation in operations:
        assignment = assignments_by_id[operation.record_id]
        conflict = apply_resolved_update(context, assignment, operation)
        outcomes_by_id[operation.id] = conflict or "ok"
    return outcomes_by_id


def load_assignments(
    user: User, operations: list[UpdateAssignmentOperation]
) -> dict[str, Assignment]:
    statement = (
        select_visible_assignments(user)
        .where(Assignment.id.in_([operation.record_id for operation in operations]))
        .options(*LOADER_OPTIONS)
    )
    if operations[0].payload.get("status") in (None, "Closed"):
        statement = statement.options(*CLOSE_AND_REASSIGNMENT_LOADER_OPTIONS)
    return {row.id: row for row in db.session.scalars(statement)}


def load_shared_rows(
    user: User, operations: list[UpdateAssignmentOperation]
) -> list[Company | User]:
    agent_ids = {operation.payload.get("agent_id") for operation in operations}
    agents = db.session.scalars(
        select_visible_users(user).where(User.id.in_(agent_ids))
    )
    return [*agents, db.session.get_one(Company, user.company_id)]
