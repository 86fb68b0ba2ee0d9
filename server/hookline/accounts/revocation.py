"""Revoke sessions, and purge expired ones."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement, delete, exists, func, or_, select, update
from sqlalchemy.orm import aliased

from hookline.changes.notifications import disconnect_sessions
from hookline.clock import get_current_time
from hookline.database import begin_transaction, db
from hookline.models.accounts import SESSION_IDLE_TIMEOUT, User, UserSession
from hookline.shifts import erase_off_shift_positions

# How long a device's unsent count is shown after its user has moved to another.
UNSENT_COUNT_RETENTION = timedelta(days=7)


def sign_out_session(session_id: str) -> None:
    """The app erases its unsent items on sign-out, so their count is cleared."""
    with begin_transaction():
        session_ids = _revoke_sessions(UserSession.id == session_id)
        db.session.execute(
            update(UserSession).filter_by(id=session_id).values(unsent_count=0)
        )
    disconnect_sessions(session_ids)


def revoke_all_sessions() -> int:
    """For use while the server is stopped, so no socket needs disconnecting."""
    with begin_transaction():
        return len(_revoke_sessions())


def revoke_user_sessions(
    user: User, *, excluded_session_id: str | None = None
) -> Sequence[str]:
    """Revoke in the caller's transaction; return the ids to disconnect after it."""
    return _revoke_sessions(
        UserSession.company_id == user.company_id,
        UserSession.user_id == user.id,
        UserSession.id != excluded_session_id,
    )


def purge_expired_sessions() -> None:
    """Each user's latest session stays, because it holds their last sync time."""
    later_session = aliased(UserSession)
    now = get_current_time()
    with begin_transaction():
        session_ids = db.session.scalars(
            select(UserSession.id).where(
                UserSession.last_seen_at < now - SESSION_IDLE_TIMEOUT,
                or_(
                    func.coalesce(UserSession.unsent_count, 0) == 0,
                    UserSession.last_seen_at < now - UNSENT_COUNT_RETENTION,
                ),
                exists().where(
                    later_session.company_id == UserSession.company_id,
                    later_session.user_id == UserSession.user_id,
                    later_session.last_seen_at > UserSession.last_seen_at,
                ),
            )
        ).all()
        db.session.execute(delete(UserSession).where(UserSession.id.in_(session_ids)))


def _revoke_sessions(*conditions: ColumnElement[bool]) -> Sequence[str]:
    session_ids = db.session.scalars(
        select(UserSession.id).where(UserSession.revoked_at.is_(None), *conditions)
    ).all()
    db.session.execute(
        update(UserSession)
        .where(UserSession.id.in_(session_ids))
        .values(revoked_at=get_current_time())
    )
    erase_off_shift_positions()
    return session_ids
