"""List a company's users and edit their contact details."""

from sqlalchemy import Select, exists, func, select

from hookline.assignments.access import select_visible_assignments
from hookline.assignments.models import ACTIVE_STATUSES, Assignment
from hookline.auth.models import UserSession
from hookline.database.base import db
from hookline.recoveries.models import Recovery
from hookline.sync.company_transaction import begin_company_transaction
from hookline.team.schemas import TeamMemberRecord
from hookline.users.access import get_visible_user, select_visible_users
from hookline.users.models import User
from hookline.users.schemas import ContactDetails, UserRecord
from hookline.users.service import require_unused_contact_details


def select_unfinished_assignments(manager: User) -> Select[Assignment]:
    """Select the assignments that need an agent now, or after a hold is released."""
    return select_visible_assignments(manager).where(
        # Follows from the status, and lets an index skip the archive.
        Assignment.closed_at.is_(None),
        Assignment.status.in_([*ACTIVE_STATUSES, "OnHold"]),
        ~exists().where(Recovery.assignment_id == Assignment.id),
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
