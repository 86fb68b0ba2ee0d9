"""Create sessions and resolve them to users."""

from datetime import timedelta

from flask_jwt_extended import create_access_token
from sqlalchemy import select

from hookline.api.errors import UnauthenticatedError
from hookline.auth.models import UserSession
from hookline.clock import get_current_time
from hookline.database.base import db
from hookline.database.transaction import begin_transaction
from hookline.users.models import User

SESSION_IDLE_TIMEOUT = timedelta(hours=12)
LAST_SEEN_WRITE_INTERVAL = timedelta(minutes=1)


def create_session_token(user: User) -> str:
    user_session = UserSession(company_id=user.company_id, user_id=user.id)
    with begin_transaction():
        db.session.add(user_session)
    token: str = create_access_token(identity=user_session.id, expires_delta=False)
    return token


def load_session_user(session_id: str) -> User:
    """Return the user of a live session, and record the session as seen."""
    now = get_current_time()
    row = db.session.execute(
        select(UserSession, User)
        .join(User)
        .where(
            UserSession.id == session_id,
            UserSession.revoked_at.is_(None),
            UserSession.last_seen_at > now - SESSION_IDLE_TIMEOUT,
            User.active,
        )
    ).one_or_none()
    if row is None:
        raise UnauthenticatedError("the session has expired or been revoked")

    user_session, user = row
    if now - user_session.last_seen_at >= LAST_SEEN_WRITE_INTERVAL:
        # Committed before any company lock is taken; together they would deadlock.
        with begin_transaction():
            user_session.last_seen_at = now
    return user
