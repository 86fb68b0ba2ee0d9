"""Issue reset codes and redeem them. Both run under the lock of the user's row."""

import hmac
import secrets
from collections.abc import Sequence
from datetime import timedelta
from http import HTTPStatus

from flask import Response
from pydantic import Field, ValidationInfo, field_validator, validate_email
from sqlalchemy import delete, select

from hookline import limits
from hookline.access.blueprints import create_public_blueprint
from hookline.accounts.field_types import NewPassword, normalize_phone_number
from hookline.accounts.lockout import clear_lockout
from hookline.accounts.passwords import hash_password
from hookline.accounts.revocation import revoke_user_sessions
from hookline.accounts.users import lock_user_row
from hookline.api.errors import ErrorResponse, InvalidCodeError
from hookline.api.responses import create_json_response
from hookline.api.schema_types import RequestSchema, ResponseSchema
from hookline.changes.notifications import disconnect_sessions
from hookline.clock import get_current_time
from hookline.database import begin_transaction, db
from hookline.job_queue import enqueue_job
from hookline.keyed_hashes import compute_keyed_hash
from hookline.messaging.delivery import MessageChannel, OutgoingMessage, enqueue_message
from hookline.models.accounts import PasswordResetCode, User

RESET_CODE_LENGTH = 6

blueprint = create_public_blueprint("password_reset")

CODE_LIFETIME_MINUTES = 10
CODE_LIFETIME = timedelta(minutes=CODE_LIFETIME_MINUTES)
MAX_ATTEMPTS_PER_CODE = 5
MAX_REQUESTS_PER_WINDOW = 3
REQUEST_WINDOW = timedelta(hours=1)


class ResetCodeRequest(RequestSchema):
    channel: MessageChannel
    address: str = Field(max_length=limits.MAX_EMAIL_LENGTH)

    @field_validator("address")
    @classmethod
    def normalize_address(cls, address: str, info: ValidationInfo) -> str:
        if info.data.get("channel") == "mobile":
            return normalize_phone_number(address)
        _, email = validate_email(address)
        return email.lower()


class ResetCodeResponse(ResponseSchema):
    message: str


class PasswordResetRequest(ResetCodeRequest):
    code: str = Field(pattern=rf"^[0-9]{{{RESET_CODE_LENGTH}}}$")
    new_password: NewPassword


class PasswordResetResponse(ResponseSchema):
    username: str


@blueprint.post(
    "/auth/reset/request", responses={202: ResetCodeResponse, 503: ErrorResponse}
)
def request_reset_code(body: ResetCodeRequest) -> Response:
    """Send a code to each account at the address. The response is always the same."""
    enqueue_reset_request(body.channel, body.address)
    return create_json_response(
        ResetCodeResponse(message="If an account matches, a code was sent"),
        HTTPStatus.ACCEPTED,
    )


@blueprint.post("/auth/reset/confirm", responses={200: PasswordResetResponse})
def confirm_password_reset(body: PasswordResetRequest) -> Response:
    """Set the password of the code's account, unlock it and end its sessions."""
    user = reset_password(body)
    return create_json_response(PasswordResetResponse(username=user.username))


def enqueue_reset_request(channel: MessageChannel, address: str) -> None:
    """A worker looks the address up, so the response time cannot reveal a match."""
    expires_at = get_current_time() + CODE_LIFETIME
    enqueue_job(issue_reset_codes, channel, address, expires_at=expires_at)


def issue_reset_codes(channel: MessageChannel, address: str) -> None:
    """Send a code for each account at `address` that is within its hourly limit."""
    with begin_transaction():
        for user in _lock_matching_users(channel, address):
            if len(_list_recent_codes(user, REQUEST_WINDOW)) < MAX_REQUESTS_PER_WINDOW:
                _issue_reset_code(user, channel)


def reset_password(request: PasswordResetRequest) -> User:
    # Hashing first keeps it outside the row locks, and equalizes the response time.
    password_hash = hash_password(request.new_password)
    with begin_transaction():
        user = _redeem_code(request)
        if user:
            user.password_hash = password_hash
            clear_lockout(user)
            revoked_session_ids = revoke_user_sessions(user)
    # Raised after the commit, which stores the failed attempt.
    if user is None:
        raise InvalidCodeError
    disconnect_sessions(revoked_session_ids)
    return user


def purge_reset_codes() -> None:
    cutoff = get_current_time() - REQUEST_WINDOW
    with begin_transaction():
        db.session.execute(
            delete(PasswordResetCode).where(PasswordResetCode.created_at < cutoff)
        )


def _issue_reset_code(user: User, channel: MessageChannel) -> None:
    code = str(secrets.randbelow(10**RESET_CODE_LENGTH)).zfill(RESET_CODE_LENGTH)
    db.session.add(
        PasswordResetCode(
            company_id=user.company_id,
            user_id=user.id,
            code_hash=_hash_code(user, channel, code),
        )
    )
    message = OutgoingMessage(
        channel=channel,
        recipient=_get_address(user, channel),
        email_subject="Your Hookline password reset code",
        body=(
            f"{code} is your Hookline code to reset the password for {user.username}. "
            f"It expires in {CODE_LIFETIME_MINUTES} minutes. "
            "If you didn't ask for it, ignore this message."
        ),
    )
    enqueue_message(message, get_current_time() + CODE_LIFETIME)


def _redeem_code(request: PasswordResetRequest) -> User | None:
    """Return the user whose latest code matches, or count a failure on every code."""
    mismatched_codes = []
    for user in _lock_matching_users(request.channel, request.address):
        latest_code = next(iter(_list_recent_codes(user, CODE_LIFETIME)), None)
        if not latest_code or latest_code.failed_attempt_count >= MAX_ATTEMPTS_PER_CODE:
            continue
        code_hash = _hash_code(user, request.channel, request.code)
        if hmac.compare_digest(code_hash, latest_code.code_hash):
            return user
        mismatched_codes.append(latest_code)

    for reset_code in mismatched_codes:
        reset_code.failed_attempt_count += 1
    return None


def _lock_matching_users(channel: MessageChannel, address: str) -> list[User]:
    column = User.email if channel == "email" else User.phone
    user_ids = db.session.scalars(
        select(User.id).where(column == address, User.active).order_by(User.id)
    ).all()
    return [lock_user_row(user_id) for user_id in user_ids]


def _list_recent_codes(user: User, max_age: timedelta) -> Sequence[PasswordResetCode]:
    return db.session.scalars(
        select(PasswordResetCode)
        .where(
            PasswordResetCode.company_id == user.company_id,
            PasswordResetCode.user_id == user.id,
            PasswordResetCode.created_at > get_current_time() - max_age,
        )
        .order_by(PasswordResetCode.created_at.desc())
    ).all()


def _get_address(user: User, channel: MessageChannel) -> str:
    return user.email if channel == "email" else user.phone


def _hash_code(user: User, channel: MessageChannel, code: str) -> str:
    """A new password or address changes the hash, so a code works at most once."""
    address = _get_address(user, channel)
    return compute_keyed_hash("reset_code", user.id, user.password_hash, address, code)
