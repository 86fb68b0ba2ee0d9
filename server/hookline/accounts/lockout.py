"""Lock an account after too many wrong passwords."""

import time
from collections.abc import Callable
from datetime import datetime, timedelta
from http import HTTPStatus

from sqlalchemy import delete, or_
from sqlalchemy.dialects.mysql import insert

from hookline.accounts.users import lock_user_row
from hookline.api.errors import ApiError, ErrorResponse, ServiceUnavailableError
from hookline.clock import get_current_time
from hookline.database import begin_transaction, db
from hookline.keyed_hashes import compute_keyed_hash
from hookline.models.accounts import LockoutState, UnknownUsername, User

MAX_FAILED_LOGINS = 5
LOCKOUT_DURATION = timedelta(minutes=15)
FAILED_LOGIN_RETENTION = timedelta(hours=24)
# Frees the reservations of a worker that was killed during a check.
RESERVATION_LIFETIME = timedelta(minutes=1)
# Together 10 seconds, which is below the app's request timeout.
RESERVATION_POLL_INTERVAL_SECONDS = 0.1
MAX_RESERVATION_POLL_COUNT = 100


class AccountLockedResponse(ErrorResponse):
    locked_until: datetime


class AccountLockedError(ApiError):
    def __init__(self, locked_until: datetime) -> None:
        message = f"the account is locked after {MAX_FAILED_LOGINS} wrong passwords"
        super().__init__("account_locked", message, status=HTTPStatus.LOCKED)
        self.body = AccountLockedResponse(
            **self.body.model_dump(), locked_until=locked_until
        )


def run_password_check(
    username: str, user: User | None, check_password: Callable[[], bool]
) -> bool:
    """Return the result of `check_password`, and count a failure toward the lockout.

    A running check reserves one of the remaining attempts, and further checks wait for
    it. Concurrent guesses thus share the limit, concurrent correct passwords lock
    nothing, and no lock or connection is held during hashing. The caller follows a
    correct password with `clear_lockout`.
    """
    _wait_for_reservation(username, user)
    is_correct = check_password()
    with begin_transaction():
        lockout = _select_lockout_for_update(username, user)
        lockout.running_check_count = max(lockout.running_check_count - 1, 0)
        if not is_correct:
            _count_failure(lockout)
    if lockout.locked_until:
        raise AccountLockedError(lockout.locked_until)
    return is_correct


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


def _wait_for_reservation(username: str, user: User | None) -> None:
    for _ in range(MAX_RESERVATION_POLL_COUNT):
        if _reserve_attempt(username, user):
            return
        time.sleep(RESERVATION_POLL_INTERVAL_SECONDS)
    raise ServiceUnavailableError("the password check")


def _reserve_attempt(username: str, user: User | None) -> bool:
    """Return False if running checks have reserved all the remaining attempts."""
    with begin_transaction():
        lockout = _select_lockout_for_update(username, user)
        now = get_current_time()
        if lockout.locked_until and lockout.locked_until > now:
            raise AccountLockedError(lockout.locked_until)
        failure_age = now - (lockout.last_failed_login_at or now)
        if lockout.locked_until or failure_age >= FAILED_LOGIN_RETENTION:
            clear_lockout(lockout)
        if now - (lockout.last_check_started_at or now) >= RESERVATION_LIFETIME:
            lockout.running_check_count = 0

        if lockout.failed_logins + lockout.running_check_count >= MAX_FAILED_LOGINS:
            return False
        lockout.running_check_count += 1
        lockout.last_check_started_at = now
    return True


def _count_failure(lockout: LockoutState) -> None:
    now = get_current_time()
    lockout.failed_logins += 1
    lockout.last_failed_login_at = now
    if lockout.failed_logins >= MAX_FAILED_LOGINS:
        lockout.locked_until = now + LOCKOUT_DURATION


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
