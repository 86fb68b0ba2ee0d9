"""Sign in with a password, and change it."""

import re
from http import HTTPStatus

from sqlalchemy import select

from hookline.api.errors import ApiError, InvalidFieldsError
from hookline.auth.lockout import (
    AccountLockedError,
    clear_lockout,
    count_password_attempt,
)
from hookline.auth.passwords import hash_password, verify_password
from hookline.auth.revocation import revoke_user_sessions
from hookline.auth.schemas import LoginResponse
from hookline.auth.sessions import create_session_token
from hookline.database.base import db
from hookline.database.transaction import begin_transaction
from hookline.sync.notifications import disconnect_sessions
from hookline.users.field_types import USERNAME_PATTERN
from hookline.users.models import User
from hookline.users.service import lock_user_row


def sign_in_with_password(username: str, password: str) -> LoginResponse:
    mismatch_error = ApiError(
        "invalid_credentials",
        "username or password does not match an active account",
        status=HTTPStatus.UNAUTHORIZED,
    )
    user = _find_active_user(username)
    verified_hash = _check_password_attempt(username, user, password)
    if user is None or verified_hash is None:
        raise mismatch_error

    with begin_transaction():
        # A reset or deactivation that committed during hashing takes precedence.
        if not _lock_unchanged_account(user, verified_hash):
            raise mismatch_error
        clear_lockout(user)
        return LoginResponse(token=create_session_token(user), user=user)


def change_password(
    user: User, session_id: str, current_password: str, new_password: str
) -> None:
    """Replace the password, and end every session of `user` but `session_id`."""
    mismatch_error = InvalidFieldsError(
        {"current_password": "does not match the account's password"}
    )
    verified_hash = _check_password_attempt(user.username, user, current_password)
    if verified_hash is None:
        raise mismatch_error

    new_password_hash = hash_password(new_password)
    with begin_transaction():
        if not _lock_unchanged_account(user, verified_hash):
            raise mismatch_error
        clear_lockout(user)
        user.password_hash = new_password_hash
        revoked_session_ids = revoke_user_sessions(user, excluded_session_id=session_id)
    disconnect_sessions(revoked_session_ids)


def _find_active_user(username: str) -> User | None:
    # The collation equates accented and plain letters. A variant spelling that shared
    # an account's failure count would reveal that the account exists.
    if not re.fullmatch(USERNAME_PATTERN, username):
        return None
    return db.session.scalar(select(User).where(User.username == username, User.active))


def _check_password_attempt(
    username: str, user: User | None, password: str
) -> str | None:
    """Count the attempt toward the lockout; return the hash that `password` matched."""
    locked_until = count_password_attempt(username, user)
    password_hash = user.password_hash if user else None
    if verify_password(password, password_hash):
        return password_hash
    if locked_until:
        raise AccountLockedError(locked_until)
    return None


def _lock_unchanged_account(user: User, verified_hash: str) -> bool:
    """Lock the user's row; return whether it is active and has `verified_hash`."""
    locked_user = lock_user_row(user.id)
    return locked_user.active and locked_user.password_hash == verified_hash
