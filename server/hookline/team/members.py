"""List a company's users and edit their contact details."""

from datetime import datetime

from sqlalchemy import Select, func, select

from hookline.access.visibility import (
    get_visible_user,
    select_visible_assignments,
    select_visible_users,
)
from hookline.accounts.users import (
    ContactDetails,
    UserRecord,
    require_unused_contact_details,
)
from hookline.changes.transaction import begin_company_transaction
from hookline.database import db
from hookline.models.accounts import User, UserSession
from hookline.models.assignments import ACTIVE_STATUSES, Assignment


class TeamMemberRecord(UserRecord):
    last_sync_at: datetime | None
    active_assignment_count: int


def select_unfinished_assignments(manager: User) -> Select[Assignment]:
    """Select the assignments that need an agent now, or after a hold is released."""
    return select_visible_assignments(manager).where(
        # Follows from the status, and lets an index skip the archive.
        Assignment.closed_at.is_(None),
        Assignment.status.in_([*ACTIVE_STATUSES, "OnHold"]),
        ~Assignment.recovery.has(),
    )


def list_team_members(manager: User) -> list[TeamMemberRecord]:
    last_sync_time = select(func.max(UserSession.last_seen_at)).where(
        UserSession.company_id == User.company_id, UserSession.user_id == User.id
    )
    assignment_count = (
        select_unfinished_assignments(manager)
        .with_only_columns(func.count(Assignment.id))
        .where(Assignment.agent_id == User.id)
    )
    rows = db.session.execute(
        select_visible_users(manager)
        .add_columns(
            last_sync_time.scalar_subquery(), assignment_count.scalar_subquery()
        )
        .order_by(User.active.desc(), User.display_name)
    )
    return [
        TeamMemberRecord(
            **dict(UserRecord.model_validate(user)),
            last_sync_at=last_sync_at,
            active_assignment_count=active_assignment_count,
        )
        for user, last_sync_at, active_assignment_count in rows
    ]


def update_contact_details(
    manager: User, user_id: str, details: ContactDetails
) -> User:
    with begin_company_transaction(manager.company_id) as transaction:
        user = get_visible_user(manager, user_id)
        require_unused_contact_details(
            user.company_id, details.email, details.phone, excluded_user_id=user.id
        )
        user.display_name = details.display_name
        user.email = details.email
        user.phone = details.phone
        transaction.mark_changed(user)
    return user
