"""Lock an account after too many wrong passwords."""

from datetime import datetime, timedelta
from http import HTTPStatus

from sqlalchemy import delete, or_
from sqlalchemy.dialects.mysql import insert

from hookline.accounts.users import lock_user_row
from hookline.api.errors import ApiError, ErrorResponse
from hookline.clock import get_current_time
from hookline.database import begin_transaction, db
from hookline.keyed_hashes import compute_keyed_hash
from hookline.models.accounts import LockoutState, UnknownUsername, User

MAX_FAILED_LOGINS = 5
LOCKOUT_DURATION = timedelta(minutes=15)
FAILED_LOGIN_RETENTION = timedelta(hours=24)


class AccountLockedResponse(ErrorResponse):
    locked_until: datetime


class AccountLockedError(ApiError):
    def __init__(self, locked_until: datetime) -> None:
        message = f"the account is locked after {MAX_FAILED_LOGINS} wrong passwords"
        super().__init__("account_locked", message, status=HTTPStatus.LOCKED)
        self.body = AccountLockedResponse(
            **self.body.model_dump(), locked_until=locked_until
        )


def count_password_attempt(username: str, user: User | None) -> datetime | None:
    """Count an attempt as failed, and return `locked_until` if it was the last one.

    The count commits before the password is checked, so concurrent guesses share the
    limit and no lock or connection is held during hashing. The caller follows a
    correct password with `clear_lockout`.
    """
    with begin_transaction():
        lockout = _select_lockout_for_update(username, user)
        now = get_current_time()
        if lockout.locked_until and lockout.locked_until > now:
            raise AccountLockedError(lockout.locked_until)
        failure_age = now - (lockout.last_failed_login_at or now)
        if lockout.locked_until or failure_age >= FAILED_LOGIN_RETENTION:
            clear_lockout(lockout)

        lockout.failed_logins += 1
        lockout.last_failed_login_at = now
        if lockout.failed_logins >= MAX_FAILED_LOGINS:
            lockout.locked_until = now + LOCKOUT_DURATION
    return lockout.locked_until


def clear_lockout(lockout: LockoutState) -> None:
    lockout.failed_logins = 0
    lockout.last_failed_login_at = None
    lockout.locked_until = None


def purge_unknown_usernames() -> None:
    cutoff = get_current_time() - FAILED_LOGIN_RETENTION
    failed_at = UnknownUsername.last_failed_login_at
    with begin_transaction():
        db.session.execute(
            delete(UnknownUsername).where(or_(failed_at.is_(None), failed_at < cutoff))
        )


def _select_lockout_for_update(username: str, user: User | None) -> LockoutState:
    # Inserted for a known username too, so that both kinds take the same time.
    username_hash = compute_keyed_hash("unknown_username", username)
    db.session.execute(
        insert(UnknownUsername)
        .values(username_hash=username_hash)
        .on_duplicate_key_update(username_hash=username_hash)
    )
    if user:
        return lock_user_row(user.id)
    return db.session.get_one(
        UnknownUsername, username_hash, with_for_update=True, populate_existing=True
    )
