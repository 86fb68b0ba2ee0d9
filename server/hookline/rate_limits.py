"""Request rate limits.

They bound load and bulk guessing. The limits on one account's password and codes are
in MySQL, and hold without Redis.
"""

from collections import Counter
from time import monotonic

from flask import Flask, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from limits import parse as parse_rate
from werkzeug.exceptions import TooManyRequests

from hookline.auth import routes as auth_routes
from hookline.auth.authentication import find_request_session_id
from hookline.invitations import routes as invitation_routes
from hookline.password_reset import routes as password_reset_routes
from hookline.settings import REDIS_TIMEOUT_SECONDS, Settings

# Per worker and session, or IP address for a request without a valid token.
REQUEST_RATE = "3000 per minute"
INVITATION_SENDING_RATE = "200 per hour"
# Per IP address and route; a whole office shares one address.
SIGN_IN_RATE = "120 per minute"
CODE_RATE = "100 per 10 minutes"


def get_caller_key() -> str:
    return find_request_session_id() or get_remote_address()


class WorkerRateLimit:
    """Counts each caller's requests in fixed windows, in this process.

    Flask-Limiter and its Redis round trip would take a third of an idle pull's time,
    and its memory storage scans every key 100 times a second.
    """

    def __init__(self, rate: str) -> None:
        self._rate = parse_rate(rate)
        self._window_end = 0.0
        self._request_counts: Counter[str] = Counter()

    def count_request(self) -> None:
        if monotonic() >= self._window_end:
            self._window_end = monotonic() + self._rate.get_expiry()
            self._request_counts.clear()
        caller_key = get_caller_key()
        self._request_counts[caller_key] += 1
        if self._request_counts[caller_key] > self._rate.amount:
            raise TooManyRequests(str(self._rate))


def register_rate_limits(app: Flask, settings: Settings) -> None:
    if settings.rate_limits_enabled:
        app.before_request(WorkerRateLimit(REQUEST_RATE).count_request)
    limiter = Limiter(
        get_caller_key,
        app=app,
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
    # Each rate below is on a POST route, so no other request pays for looking them up.
    limiter.request_filter(lambda: request.method != "POST")
    for blueprint, rate in [
        (auth_routes.public_blueprint, SIGN_IN_RATE),
        (password_reset_routes.blueprint, CODE_RATE),
        (invitation_routes.public_blueprint, CODE_RATE),
    ]:
        limiter.limit(rate, key_func=get_remote_address)(blueprint)
    limiter.limit(INVITATION_SENDING_RATE)(invitation_routes.blueprint)
