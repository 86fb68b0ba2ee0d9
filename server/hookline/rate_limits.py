"""Request rate limits.

They bound load and bulk guessing. The limits on one account's password and codes are
in MySQL, and hold without Redis.
"""

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from hookline.access.authentication import find_request_session_id
from hookline.accounts import credentials, invitations, password_reset
from hookline.settings import REDIS_TIMEOUT_SECONDS, Settings

# Per session, or IP address for a request without a valid token.
REQUEST_RATE = "3000 per minute"
INVITATION_SENDING_RATE = "200 per hour"
# Per IP address and route; a whole office shares one address.
SIGN_IN_RATE = "120 per minute"
CODE_RATE = "100 per 10 minutes"


def get_caller_key() -> str:
    return find_request_session_id() or get_remote_address()


def register_rate_limits(app: Flask, settings: Settings) -> None:
    limiter = Limiter(
        get_caller_key,
        app=app,
        application_limits=[REQUEST_RATE],
        enabled=settings.rate_limits_enabled,
        storage_uri=settings.get_redis_url() or "memory://",
        storage_options={
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
        in_memory_fallback_enabled=True,
        # Only the first request that Redis fails falls back. This logs the error of
        # those already in flight, and lets them proceed.
        swallow_errors=True,
    )
    for blueprint, rate in [
        (credentials.public_blueprint, SIGN_IN_RATE),
        (password_reset.blueprint, CODE_RATE),
        (invitations.public_blueprint, CODE_RATE),
    ]:
        limiter.limit(rate, key_func=get_remote_address, methods=["POST"])(blueprint)
    limiter.limit(INVITATION_SENDING_RATE, methods=["POST"])(invitations.blueprint)
