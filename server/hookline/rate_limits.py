"""Request rate limits.

They bound load and bulk guessing. The limits on one account's password and codes are
in MySQL, and hold without Redis.
"""

from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Blueprint, Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from werkzeug.middleware.proxy_fix import ProxyFix

from hookline.access.authentication import find_request_session_id
from hookline.accounts import credentials, invitations, password_reset
from hookline.hold_links import json_routes as hold_routes
from hookline.hold_links import page as hold_page
from hookline.hold_links.tokens import find_request_link
from hookline.settings import REDIS_TIMEOUT_SECONDS, Settings
from hookline.sync.admission import is_routine_request

# Per session or hold link, or IP address for a request without a valid token.
REQUEST_RATE = "3000 per minute"
INVITATION_SENDING_RATE = "200 per hour"
# Per IP address and route; a whole office shares one address.
SIGN_IN_RATE = "120 per minute"
CODE_RATE = "100 per 10 minutes"
# One address cannot exhaust a link's rate, and an unknown token counts against no link.
HOLD_RATE_PER_ADDRESS = "300 per hour"
HOLD_RATE_PER_LINK = "1000 per hour"
UNKNOWN_LINK_RATE = "100 per 10 minutes"

LOOPBACK_ADDRESSES = {"127.0.0.1", "::1", "::ffff:127.0.0.1"}


def trust_proxies(
    wsgi_app: WSGIApplication, proxy_count: int | None
) -> WSGIApplication:
    """Read the caller's address from X-Forwarded-For, so that each has its own rate."""
    if proxy_count is not None:
        return ProxyFix(wsgi_app, x_for=proxy_count, x_proto=proxy_count)
    proxied_app = trust_proxies(wsgi_app, proxy_count=1)

    def handle_request(
        environ: WSGIEnvironment, start_response: StartResponse
    ) -> Iterable[bytes]:
        if environ.get("REMOTE_ADDR") in LOOPBACK_ADDRESSES:
            return proxied_app(environ, start_response)
        return wsgi_app(environ, start_response)

    return handle_request


def get_caller_key() -> str:
    if link := find_request_link():
        return link.id
    return find_request_session_id() or get_remote_address()


def register_rate_limits(app: Flask, settings: Settings) -> None:
    limiter = Limiter(
        get_caller_key,
        app=app,
        application_limits=[REQUEST_RATE],
        enabled=settings.rate_limits_enabled,
        key_prefix=settings.get_redis_namespace(),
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
    # Admission limits these without Redis, which would add a sixth to their cost.
    limiter.request_filter(is_routine_request)
    for blueprint, rate in [
        (credentials.public_blueprint, SIGN_IN_RATE),
        (password_reset.blueprint, CODE_RATE),
        (invitations.public_blueprint, CODE_RATE),
    ]:
        limiter.limit(rate, key_func=get_remote_address, methods=["POST"])(blueprint)
    limiter.limit(INVITATION_SENDING_RATE, methods=["POST"])(invitations.blueprint)
    for hold_blueprint in (hold_page.blueprint, hold_routes.blueprint):
        limit_hold_requests(limiter, hold_blueprint)


def limit_hold_requests(limiter: Limiter, blueprint: Blueprint) -> None:
    """The page and the JSON routes share each count."""
    limiter.shared_limit(
        HOLD_RATE_PER_ADDRESS,
        scope="holds_by_address",
        key_func=lambda: f"{get_caller_key()}/{get_remote_address()}",
        methods=["POST"],
    )(blueprint)
    limiter.shared_limit(HOLD_RATE_PER_LINK, scope="holds_by_link", methods=["POST"])(
        blueprint
    )
    limiter.shared_limit(
        UNKNOWN_LINK_RATE,
        scope="unknown_links",
        key_func=get_remote_address,
        exempt_when=lambda: find_request_link() is not None,
    )(blueprint)
