"""Deactivate and reactivate users, change their roles and revoke their devices.

Access changes before any reassignment. Repeating an interrupted call finishes that.
"""

from http import HTTPStatus

from sqlalchemy import select

from hookline.access.visibility import get_visible_user, select_visible_users
from hookline.accounts.device_revocation import revoke_user_devices
from hookline.accounts.invitations import cancel_invitations_sent_by
from hookline.accounts.users import UserRecord
from hookline.api.errors import ApiError
from hookline.api.schema_types import RequestSchema, ResponseSchema
from hookline.changes.notifications import disconnect_sessions
from hookline.database import db
from hookline.models.accounts import User, UserRole, UserSession
from hookline.shifts import erase_off_shift_positions
from hookline.team.members import begin_team_transaction
from hookline.team.reassignment import (
    ReassignmentTarget,
    reassign_unfinished_assignments,
    validate_target,
)


class DeactivationRequest(RequestSchema):
    """Without `reassignment`, the assignments stay with the deactivated agent."""

    reassignment: ReassignmentTarget | None = None


class RoleChangeRequest(RequestSchema):
    """Without `reassignment`, a promoted agent keeps their assignments."""

    role: UserRole
    reassignment: ReassignmentTarget | None = None


class AccessChangeResponse(ResponseSchema):
    user: UserRecord
    reassigned_count: int


def deactivate_user(
    manager: User, user_id: str, target: ReassignmentTarget | None
) -> AccessChangeResponse:
    with begin_team_transaction(manager) as transaction:
        user = get_visible_user(manager, user_id)
        _end_manager_access(user)
        validate_target(user, target)
        user.active = False
        transaction.mark_changed(user)
        revoked_session_ids = revoke_user_devices(user)
    disconnect_sessions(revoked_session_ids)

    reassigned_count = reassign_unfinished_assignments(manager, user, target)
    return AccessChangeResponse(user=user, reassigned_count=reassigned_count)


def revoke_devices(manager: User, user_id: str) -> None:
    with begin_team_transaction(manager):
        session_ids = revoke_user_devices(get_visible_user(manager, user_id))
    disconnect_sessions(session_ids)


def reactivate_user(manager: User, user_id: str) -> User:
    with begin_team_transaction(manager) as transaction:
        user = get_visible_user(manager, user_id)
        user.active = True
        transaction.mark_changed(user)
    return user


def change_role(
    manager: User, user_id: str, role: UserRole, target: ReassignmentTarget | None
) -> AccessChangeResponse:
    """The user's sessions continue, each with a full sync."""
    with begin_team_transaction(manager) as transaction:
        user = get_visible_user(manager, user_id)
        if role != "manager":
            _end_manager_access(user)
        validate_target(user, target)
        if role != user.role:
            user.role = role
            user.role_version += 1
            transaction.mark_changed(user)
            erase_off_shift_positions()
        session_ids = db.session.scalars(
            select(UserSession.id).filter_by(
                company_id=user.company_id, user_id=user.id, revoked_at=None
            )
        ).all()
    # A socket joins the rooms of its user's role when it connects.
    disconnect_sessions(session_ids)

    reassigned_count = reassign_unfinished_assignments(manager, user, target)
    return AccessChangeResponse(user=user, reassigned_count=reassigned_count)


def _end_manager_access(user: User) -> None:
    """Require another active manager, and cancel the invitations that `user` sent."""
    other_managers = select_visible_users(user).where(
        User.role == "manager", User.active, User.id != user.id
    )
    if not db.session.scalar(other_managers.limit(1)):
        raise ApiError(
            "last_active_manager",
            f"user {user.id} is the company's last active manager",
            status=HTTPStatus.CONFLICT,
        )
    cancel_invitations_sent_by(user)
