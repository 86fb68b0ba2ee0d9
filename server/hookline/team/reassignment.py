"""Reassign the unfinished assignments of a user who stops being an agent."""

from hookline.api.errors import InvalidFieldsError
from hookline.api.schema_types import RecordId, RequestSchema
from hookline.assignments.updates import update_assignment
from hookline.assignments.validation import validate_agent_id
from hookline.changes.transaction import ChangeContext, begin_company_transaction
from hookline.database import db
from hookline.models.accounts import User
from hookline.models.assignments import Assignment
from hookline.team.members import select_unfinished_assignments

# Other writes of the company proceed between batches.
REASSIGNMENT_BATCH_SIZE = 50


class ReassignmentTarget(RequestSchema):
    """An `agent_id` of null leaves the assignments unassigned."""

    agent_id: RecordId | None


def validate_target(user: User, target: ReassignmentTarget | None) -> None:
    if target is None:
        return
    if target.agent_id == user.id:
        raise InvalidFieldsError({"agent_id": f"must not be user_id, got {user.id}"})
    validate_agent_id(user, target.agent_id)


def reassign_unfinished_assignments(
    manager: User, user: User, target: ReassignmentTarget | None
) -> int:
    """Return how many were reassigned. Without `target`, they stay with `user`."""
    reassigned_count = 0
    while target and (batch_count := _reassign_batch(manager, user, target)):
        reassigned_count += batch_count
    return reassigned_count


def _reassign_batch(manager: User, user: User, target: ReassignmentTarget) -> int:
    with begin_company_transaction(manager.company_id) as transaction:
        assignments = db.session.scalars(
            select_unfinished_assignments(manager)
            .where(Assignment.agent_id == user.id)
            .limit(REASSIGNMENT_BATCH_SIZE)
        ).all()
        context = ChangeContext(transaction, manager)
        for assignment in assignments:
            update_assignment(context, assignment, {"agent_id": target.agent_id})
    return len(assignments)
