"""Create sessions, resolve them to users, and store what their pulls report."""

from datetime import timedelta
from typing import NamedTuple

from flask_jwt_extended import create_access_token
from sqlalchemy import bindparam, case, func, select, update
from sqlalchemy.orm import load_only

from hookline.api.errors import UnauthenticatedError
from hookline.clock import get_current_time
from hookline.database import begin_transaction, db
from hookline.models.accounts import SESSION_IDLE_TIMEOUT, User, UserSession
from hookline.models.change_log import AgentChangeSequence, ChangeCounter

LAST_SEEN_WRITE_INTERVAL = timedelta(minutes=1)

OWN_CHANGE_COLUMN = (
    select(AgentChangeSequence.value)
    .where(AgentChangeSequence.agent_id == User.id)
    .scalar_subquery()
)
# For a statement that joins a user to their company's counter.
VISIBLE_CHANGE_COLUMN = case(
    (User.role == "manager", ChangeCounter.value),
    else_=func.greatest(
        ChangeCounter.company_wide_value, func.coalesce(OWN_CHANGE_COLUMN, 0)
    ),
)

# Built once, because every request runs it. Most requests are idle pulls, which the
# change sequences answer without a second statement.
LIVE_SESSION_STATEMENT = (
    select(
        User,
        UserSession.last_seen_at,
        UserSession.synced_role_version,
        UserSession.unsent_count,
        ChangeCounter.epoch,
        ChangeCounter.value,
        ChangeCounter.company_wide_value,
        VISIBLE_CHANGE_COLUMN,
    )
    .options(load_only(User.company_id, User.role, User.role_version))
    .join_from(UserSession, User)
    .join(ChangeCounter, ChangeCounter.company_id == User.company_id)
    .where(
        UserSession.id == bindparam("session_id"),
        UserSession.revoked_at.is_(None),
        UserSession.last_seen_at > bindparam("idle_cutoff"),
        User.active,
    )
)


class LastSequences(NamedTuple):
    epoch: str
    any_change: int
    company_wide_change: int
    visible_change: int


class LiveSession(NamedTuple):
    id: str
    user: User
    last_sequences: LastSequences
    # Whether the phone's records were pulled before the user's last role change.
    has_role_changed: bool
    unsent_count: int | None


def create_session_token(user: User) -> str:
    user_session = UserSession(
        company_id=user.company_id,
        user_id=user.id,
        synced_role_version=user.role_version,
    )
    with begin_transaction():
        db.session.add(user_session)
    token: str = create_access_token(identity=user_session.id, expires_delta=False)
    return token


def load_live_session(session_id: str) -> LiveSession:
    """Raise unless the session is live, and record it as seen.

    The transaction ends here: a request holds no connection while its body arrives,
    and a session's row lock would deadlock with a company lock.
    """
    now = get_current_time()
    parameters = {"session_id": session_id, "idle_cutoff": now - SESSION_IDLE_TIMEOUT}
    with begin_transaction():
        row = db.session.execute(LIVE_SESSION_STATEMENT, parameters).one_or_none()
        if row is None:
            raise _create_session_error(session_id)
        user, last_seen_at, synced_role_version, unsent_count, epoch, *sequences = row
        if now - last_seen_at >= LAST_SEEN_WRITE_INTERVAL:
            db.session.execute(
                update(UserSession).filter_by(id=session_id).values(last_seen_at=now)
            )
    return LiveSession(
        id=session_id,
        user=user,
        last_sequences=LastSequences(epoch, *sequences),
        has_role_changed=synced_role_version != user.role_version,
        unsent_count=unsent_count,
    )


def store_synced_role_version(session: LiveSession) -> None:
    with begin_transaction():
        db.session.execute(
            update(UserSession)
            .filter_by(id=session.id)
            .values(synced_role_version=session.user.role_version)
        )


def store_unsent_count(session: LiveSession, device_id: str, unsent_count: int) -> None:
    """Write a changed count. It replaces those of the device's earlier sessions."""
    if unsent_count == session.unsent_count:
        return
    with begin_transaction():
        session_ids = db.session.scalars(
            select(UserSession.id).filter_by(
                company_id=session.user.company_id,
                user_id=session.user.id,
                device_id=device_id,
            )
        )
        # One statement locks the rows in key order, as a revocation does.
        db.session.execute(
            update(UserSession)
            .where(UserSession.id.in_([session.id, *session_ids]))
            .values(
                device_id=device_id,
                unsent_count=case((UserSession.id == session.id, unsent_count)),
            )
        )


def _create_session_error(session_id: str) -> UnauthenticatedError:
    is_deactivated = db.session.scalar(
        select(~User.active)
        .join_from(UserSession, User)
        .where(UserSession.id == session_id)
    )
    if is_deactivated:
        return UnauthenticatedError("the user is deactivated", {"active": "is false"})
    return UnauthenticatedError("the session has expired or been revoked")
