"""Authenticate a request by its bearer token."""

from flask import g
from flask_jwt_extended import get_jwt_identity, verify_jwt_in_request
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from hookline.api.errors import UnauthenticatedError
from hookline.auth.sessions import load_session_user
from hookline.users.models import User


def authenticate_request() -> None:
    try:
        is_preflight_request = verify_jwt_in_request() is None
    except (JWTExtendedException, PyJWTError) as error:
        raise UnauthenticatedError("the bearer token is missing or invalid") from error
    if not is_preflight_request:
        g.current_user = load_session_user(get_jwt_identity())


def get_current_user() -> User:
    user: User = g.current_user
    return user
