"""Sign in with a password, change it and sign out."""

import re
from datetime import datetime
from http import HTTPStatus
from typing import Annotated

from flask import Response
from pydantic import Field, StringConstraints
from sqlalchemy import select

from hookline.access.authentication import get_current_session_id, get_current_user
from hookline.access.blueprints import (
    create_authenticated_blueprint,
    create_public_blueprint,
)
from hookline.access.sessions import create_session_token
from hookline.accounts.device_revocation import require_unrevoked_device
from hookline.accounts.field_types import USERNAME_PATTERN, NewPassword, Password
from hookline.accounts.lockout import (
    AccountLockedResponse,
    clear_lockout,
    run_password_check,
)
from hookline.accounts.passwords import hash_password, verify_password
from hookline.accounts.revocation import revoke_user_sessions, sign_out_session
from hookline.accounts.users import UserRecord, lock_user_row
from hookline.api.errors import (
    ApiError,
    ErrorResponse,
    ForbiddenError,
    InvalidFieldsError,
)
from hookline.api.responses import create_json_response
from hookline.api.schema_types import (
    DeviceTime,
    RecordId,
    RequestSchema,
    RequiredIdentifier,
    ResponseSchema,
)
from hookline.changes.notifications import disconnect_sessions
from hookline.database import begin_transaction, db
from hookline.models.accounts import Company, User

public_blueprint = create_public_blueprint("sign_in")
blueprint = create_authenticated_blueprint("account")


class LoginRequest(RequestSchema):
    username: Annotated[RequiredIdentifier, StringConstraints(to_lower=True)]
    password: Password


class LoginResponse(ResponseSchema):
    token: str
    user: UserRecord
    devices_revoked_at: datetime | None = None


class DeviceCheckRequest(RequestSchema):
    user_id: RecordId
    devices_revoked_at: DeviceTime | None = Field(
        description="As returned by the user's last sign-in on this device."
    )


class PasswordChangeRequest(RequestSchema):
    current_password: Password
    new_password: NewPassword


class AccountDeactivatedResponse(ErrorResponse):
    office_phone: str | None


class AccountDeactivatedError(ApiError):
    """Raise it only after the password has matched, since it reveals the account."""

    def __init__(self, office_phone: str | None) -> None:
        message = "a manager has deactivated the account"
        super().__init__("account_deactivated", message, status=HTTPStatus.FORBIDDEN)
        self.body = AccountDeactivatedResponse(
            **self.body.model_dump(), office_phone=office_phone
        )


@public_blueprint.post(
    "/auth/login",
    responses={
        200: LoginResponse,
        401: ErrorResponse,
        403: AccountDeactivatedResponse,
        423: AccountLockedResponse,
    },
)
def sign_in_user(body: LoginRequest) -> Response:
    """Exchange a username and password for a bearer token."""
    return create_json_response(sign_in_with_password(body.username, body.password))


@public_blueprint.post("/auth/device-check", responses={204: None, 401: ErrorResponse})
def check_device(body: DeviceCheckRequest) -> Response:
    """Answer 401 `device_revoked` if the device must erase the user's records."""
    require_unrevoked_device(body.user_id, body.devices_revoked_at)
    return Response(status=HTTPStatus.NO_CONTENT)


@blueprint.post("/auth/logout", responses={204: None})
def sign_out_user() -> Response:
    """End the caller's session."""
    sign_out_session(get_current_session_id())
    return Response(status=HTTPStatus.NO_CONTENT)


@blueprint.post("/auth/password", responses={204: None, 423: AccountLockedResponse})
def change_own_password(body: PasswordChangeRequest) -> Response:
    """Replace the caller's password and end their other sessions."""
    change_password(
        get_current_user(),
        get_current_session_id(),
        body.current_password,
        body.new_password,
    )
    return Response(status=HTTPStatus.NO_CONTENT)


def sign_in_with_password(username: str, password: str) -> LoginResponse:
    mismatch_error = ApiError(
        "invalid_credentials",
        "username or password does not match an account",
        status=HTTPStatus.UNAUTHORIZED,
    )
    user = _find_user(username)
    verified_hash = _check_password_attempt(username, user, password)
    if user is None or verified_hash is None:
        raise mismatch_error

    with begin_transaction():
        # A reset or deactivation that committed during hashing takes precedence.
        if not _lock_unchanged_account(user, verified_hash):
            raise mismatch_error
        clear_lockout(user)
        if user.active:
            return LoginResponse(
                token=create_session_token(user),
                user=user,
                devices_revoked_at=user.devices_revoked_at,
            )
    # Raised after the commit, which clears the failure count.
    company = db.session.get_one(Company, user.company_id)
    raise AccountDeactivatedError(company.office_phone)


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
        if not user.active:
            raise ForbiddenError(f"user {user.id} was deactivated during the request")
        clear_lockout(user)
        user.password_hash = new_password_hash
        revoked_session_ids = revoke_user_sessions(user, excluded_session_id=session_id)
    disconnect_sessions(revoked_session_ids)


def _find_user(username: str) -> User | None:
    # The collation equates accented and plain letters. A variant spelling that shared
    # an account's failure count would reveal that the account exists.
    if not re.fullmatch(USERNAME_PATTERN, username):
        return None
    return db.session.scalar(select(User).where(User.username == username))


def _check_password_attempt(
    username: str, user: User | None, password: str
) -> str | None:
    """Count the attempt toward the lockout; return the hash that `password` matched."""
    password_hash = user.password_hash if user else None
    is_correct = run_password_check(
        username, user, lambda: verify_password(password, password_hash)
    )
    return password_hash if is_correct else None


def _lock_unchanged_account(user: User, verified_hash: str) -> bool:
    """Reload `user` under a row lock; return whether it still has `verified_hash`."""
    return lock_user_row(user.id).password_hash == verified_hash
