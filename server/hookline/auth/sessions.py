"""Create sessions and resolve them to users."""

from datetime import timedelta
from typing import NamedTuple

from flask_jwt_extended import create_access_token
from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import make_transient_to_detached

from hookline.api.errors import UnauthenticatedError
from hookline.auth.models import UserSession
from hookline.clock import get_current_time
from hookline.database.autocommit import find_committed_row
from hookline.database.base import db
from hookline.database.transaction import begin_transaction
from hookline.sync.last_sequences import VISIBLE_CHANGE_COLUMN, LastSequences
from hookline.sync.models import ChangeCounter
from hookline.users.models import User

SESSION_IDLE_TIMEOUT = timedelta(hours=12)
LAST_SEEN_WRITE_INTERVAL = timedelta(minutes=1)

# Built once, because every request runs it. Most requests are idle pulls, which the
# change sequences answer without a second statement.
LIVE_SESSION_STATEMENT = (
    select(
        User.id,
        User.company_id,
        User.role,
        UserSession.last_seen_at,
        ChangeCounter.value,
        ChangeCounter.company_wide_value,
        VISIBLE_CHANGE_COLUMN,
    )
    .join_from(UserSession, User)
    .join(ChangeCounter, ChangeCounter.company_id == User.company_id)
    .where(
        UserSession.id == bindparam("session_id"),
        UserSession.revoked_at.is_(None),
        UserSession.last_seen_at > bindparam("idle_cutoff"),
        User.active,
    )
)


class LiveSession(NamedTuple):
    user: User
    last_sequences: LastSequences


def create_session_token(user: User) -> str:
    user_session = UserSession(company_id=user.company_id, user_id=user.id)
    with begin_transaction():
        db.session.add(user_session)
    token: str = create_access_token(identity=user_session.id, expires_delta=False)
    return token


def load_live_session(session_id: str) -> LiveSession:
    """Raise unless the session is live, and record it as seen."""
    now = get_current_time()
    parameters = {"session_id": session_id, "idle_cutoff": now - SESSION_IDLE_TIMEOUT}
    row = find_committed_row(LIVE_SESSION_STATEMENT, parameters)
    if row is None:
        raise UnauthenticatedError("the session has expired or been revoked")

    user_id, company_id, role, last_seen_at, *sequences = row
    if now - last_seen_at >= LAST_SEEN_WRITE_INTERVAL:
        # Committed before any company lock is taken; together they would deadlock.
        with begin_transaction():
            db.session.connection().execute(
                update(UserSession).filter_by(id=session_id).values(last_seen_at=now)
            )
    # Most requests read only these columns. The others load on their first use.
    user = User(id=user_id, company_id=company_id, role=role)
    make_transient_to_detached(user)
    db.session.add(user)
    return LiveSession(user, LastSequences(*sequences))
