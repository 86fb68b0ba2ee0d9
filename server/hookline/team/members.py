"""List a company's users and edit their contact details."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from datetime import datetime

from pydantic import ConfigDict, Field, RootModel, with_config
from sqlalchemy import Select, and_, func, select
from typing_extensions import TypedDict

from hookline.access.visibility import (
    get_visible_user,
    select_visible_assignments,
    select_visible_users,
)
from hookline.accounts.field_types import EmailAddress, PhoneNumber
from hookline.accounts.users import UserRecord, require_unused_contact_details
from hookline.api.errors import ForbiddenError
from hookline.api.schema_types import RequestSchema, RequiredName
from hookline.changes.transaction import CompanyTransaction, begin_company_transaction
from hookline.database import db
from hookline.models.accounts import User, UserSession
from hookline.models.assignments import ACTIVE_STATUSES, Assignment


class TeamMemberRecord(UserRecord):
    last_sync_at: datetime | None
    active_assignment_count: int
    unsent_count: int | None = Field(
        description="The sum that the user's phones last reported. Null if none has."
    )


@with_config(RequestSchema.model_config | ConfigDict(extra="forbid"))
class ContactChanges(TypedDict, total=False):
    display_name: RequiredName
    email: EmailAddress
    phone: PhoneNumber


class ContactPatchRequest(RootModel[ContactChanges]):
    """Only the contact details that the user changed."""


def select_unfinished_assignments(manager: User) -> Select[Assignment]:
    """Select the assignments that need an agent now, or after a hold is released."""
    return select_visible_assignments(manager).where(
        # Follows from the status, and lets an index skip the archive.
        Assignment.closed_at.is_(None),
        Assignment.status.in_([*ACTIVE_STATUSES, "OnHold"]),
        ~Assignment.recovery.has(),
    )


def list_team_members(manager: User) -> list[TeamMemberRecord]:
    is_own_session = and_(
        UserSession.company_id == User.company_id, UserSession.user_id == User.id
    )
    last_sync_time = select(func.max(UserSession.last_seen_at)).where(is_own_session)
    unsent_total = select(func.sum(UserSession.unsent_count)).where(is_own_session)
    assignment_count = (
        select_unfinished_assignments(manager)
        .with_only_columns(func.count(Assignment.id))
        .where(Assignment.agent_id == User.id)
    )
    rows = db.session.execute(
        select_visible_users(manager)
        .add_columns(
            last_sync_time.scalar_subquery(),
            assignment_count.scalar_subquery(),
            unsent_total.scalar_subquery(),
        )
        .order_by(User.active.desc(), User.display_name)
    )
    return [
        TeamMemberRecord(
            **dict(UserRecord.model_validate(user)),
            last_sync_at=last_sync_at,
            active_assignment_count=active_assignment_count,
            unsent_count=unsent_count,
        )
        for user, last_sync_at, active_assignment_count, unsent_count in rows
    ]


def update_contact_details(
    manager: User, user_id: str, details: Mapping[str, object]
) -> User:
    with begin_team_transaction(manager) as transaction:
        user = get_visible_user(manager, user_id)
        changes = {
            name: value
            for name, value in details.items()
            if value != getattr(user, name)
        }
        require_unused_contact_details(user.company_id, changes, owner_id=user.id)
        for name, value in changes.items():
            setattr(user, name, value)
        transaction.mark_changed(user)
    return user


@contextmanager
def begin_team_transaction(manager: User) -> Iterator[CompanyTransaction]:
    """Reject a caller who was demoted or deactivated while waiting for the lock."""
    with begin_company_transaction(manager.company_id) as transaction:
        db.session.refresh(manager)
        if manager.role != "manager" or not manager.active:
            raise ForbiddenError(f"user {manager.id} is no longer an active manager")
        yield transaction
