"""Reject the requests of an app whose protocol version is no longer served."""

from http import HTTPStatus

from flask import request

from hookline.api.errors import ApiError

PROTOCOL_VERSION_HEADER = "Hookline-Protocol-Version"
# The version of a request without the header.
INITIAL_PROTOCOL_VERSION = 1
# An added route, table, field or enum value does not raise it.
MIN_PROTOCOL_VERSION = 1


def require_served_protocol() -> None:
    version = request.headers.get(
        PROTOCOL_VERSION_HEADER, INITIAL_PROTOCOL_VERSION, type=int
    )
    # A CORS preflight carries no custom header.
    if version < MIN_PROTOCOL_VERSION and request.method != "OPTIONS":
        raise ApiError(
            "upgrade_required",
            f"protocol version must be at least {MIN_PROTOCOL_VERSION}, got {version}",
            status=HTTPStatus.UPGRADE_REQUIRED,
        )
