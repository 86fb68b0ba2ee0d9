"""Deactivate and reactivate users."""

from http import HTTPStatus

from hookline.access.visibility import get_visible_user, select_visible_users
from hookline.accounts.invitations import revoke_invitations_sent_by
from hookline.accounts.revocation import revoke_user_sessions
from hookline.accounts.users import UserRecord
from hookline.api.errors import ApiError, InvalidFieldsError
from hookline.api.schema_types import RecordId, RequestSchema, ResponseSchema
from hookline.assignments.updates import update_assignment
from hookline.assignments.validation import validate_agent_id
from hookline.changes.notifications import disconnect_sessions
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


class DeactivationRequest(RequestSchema):
    """Without `reassignment`, the assignments stay with the deactivated agent."""

    reassignment: ReassignmentTarget | None = None


class DeactivationResponse(ResponseSchema):
    user: UserRecord
    reassigned_count: int


def deactivate_user(
    manager: User, user_id: str, target: ReassignmentTarget | None
) -> DeactivationResponse:
    """Access ends first. Repeating an interrupted call finishes the reassignment."""
    with begin_company_transaction(manager.company_id) as transaction:
        user = get_visible_user(manager, user_id)
        _require_other_active_manager(user)
        if target:
            _validate_target(user, target)
        user.active = False
        transaction.mark_changed(user)
        revoked_session_ids = revoke_user_sessions(user)
        # A manager could otherwise regain access by accepting their own invitation.
        revoke_invitations_sent_by(user)
    disconnect_sessions(revoked_session_ids)

    reassigned_count = 0
    while target and (batch_count := _reassign_batch(manager, user, target)):
        reassigned_count += batch_count
    return DeactivationResponse(user=user, reassigned_count=reassigned_count)


def reactivate_user(manager: User, user_id: str) -> User:
    with begin_company_transaction(manager.company_id) as transaction:
        user = get_visible_user(manager, user_id)
        user.active = True
        transaction.mark_changed(user)
    return user


def _require_other_active_manager(user: User) -> None:
    other_managers = select_visible_users(user).where(
        User.role == "manager", User.active, User.id != user.id
    )
    if not db.session.scalar(other_managers.limit(1)):
        raise ApiError(
            "last_active_manager",
            f"user {user.id} is the company's last active manager",
            status=HTTPStatus.CONFLICT,
        )


def _validate_target(user: User, target: ReassignmentTarget) -> None:
    if target.agent_id == user.id:
        raise InvalidFieldsError({"agent_id": "must not name the deactivated user"})
    validate_agent_id(user, target.agent_id)


def _reassign_batch(manager: User, agent: User, target: ReassignmentTarget) -> int:
    with begin_company_transaction(manager.company_id) as transaction:
        assignments = db.session.scalars(
            select_unfinished_assignments(manager)
            .where(Assignment.agent_id == agent.id)
            .limit(REASSIGNMENT_BATCH_SIZE)
        ).all()
        context = ChangeContext(transaction, manager)
        for assignment in assignments:
            update_assignment(context, assignment, {"agent_id": target.agent_id})
    return len(assignments)
