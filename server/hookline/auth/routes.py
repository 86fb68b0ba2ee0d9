from flask import Response

from hookline.api.blueprints import create_public_blueprint
from hookline.api.errors import ErrorResponse
from hookline.auth.schemas import AccountLockedResponse, LoginRequest, LoginResponse

public_blueprint = create_public_blueprint("sign_in")


@public_blueprint.post(
    "/auth/login",
    responses={200: LoginResponse, 401: ErrorResponse, 423: AccountLockedResponse},
)
def sign_in_user(body: LoginRequest) -> Response:
    """Exchange a username and password for a bearer token."""
    raise NotImplementedError
