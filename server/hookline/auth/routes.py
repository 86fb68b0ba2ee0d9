from http import HTTPStatus

from flask import Response

from hookline.api.blueprints import (
    create_authenticated_blueprint,
    create_public_blueprint,
)
from hookline.api.errors import ErrorResponse
from hookline.api.responses import create_json_response
from hookline.auth.authentication import get_current_session_id, get_current_user
from hookline.auth.credentials import change_password, sign_in_with_password
from hookline.auth.revocation import revoke_session
from hookline.auth.schemas import (
    AccountLockedResponse,
    LoginRequest,
    LoginResponse,
    PasswordChangeRequest,
)

public_blueprint = create_public_blueprint("sign_in")
blueprint = create_authenticated_blueprint("account")


@public_blueprint.post(
    "/auth/login",
    responses={200: LoginResponse, 401: ErrorResponse, 423: AccountLockedResponse},
)
def sign_in_user(body: LoginRequest) -> Response:
    """Exchange a username and password for a bearer token."""
    return create_json_response(sign_in_with_password(body.username, body.password))


@blueprint.post("/auth/logout", responses={204: None})
def sign_out_user() -> Response:
    """End the caller's session."""
    revoke_session(get_current_session_id())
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
