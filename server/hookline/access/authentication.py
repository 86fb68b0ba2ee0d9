"""Authenticate a request by its bearer token."""

from functools import lru_cache

from flask import g, request
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from pydantic import SecretStr

from hookline.access.sessions import LiveSession, load_live_session
from hookline.api.errors import UnauthenticatedError
from hookline.models.accounts import User
from hookline.settings import get_settings

MAX_CACHED_TOKEN_COUNT = 8192


def decode_session_id(token: str) -> str | None:
    """Return the session that `token` names, or None if this server did not sign it."""
    try:
        return _verify_token(token, get_settings().secret_key)
    except (JWTExtendedException, PyJWTError):
        return None


@lru_cache(MAX_CACHED_TOKEN_COUNT)
def _verify_token(token: str, _secret_key: SecretStr) -> str:
    """A token has no expiry of its own, so under one key its result never changes.

    An invalid token raises, and so is not cached.
    """
    session_id: str = decode_token(token)["sub"]
    return session_id


def find_request_session_id() -> str | None:
    if "session_id" not in g:
        header = request.authorization
        token = header.token if header and header.type == "bearer" else None
        g.session_id = decode_session_id(token) if token else None
    session_id: str | None = g.session_id
    return session_id


def get_current_session_id() -> str:
    session_id = find_request_session_id()
    if session_id is None:
        raise UnauthenticatedError("the bearer token is missing or invalid")
    return session_id


def authenticate_request() -> None:
    # Flask handles OPTIONS itself, without calling the route.
    if request.method != "OPTIONS":
        g.live_session = load_live_session(get_current_session_id())


def get_current_session() -> LiveSession:
    live_session: LiveSession = g.live_session
    return live_session


def get_current_user() -> User:
    return get_current_session().user
