from http import HTTPStatus

from flask import Response

from hookline.api.blueprints import create_public_blueprint
from hookline.api.errors import ErrorResponse
from hookline.api.responses import create_json_response
from hookline.password_reset.schemas import (
    PasswordResetRequest,
    PasswordResetResponse,
    ResetCodeRequest,
    ResetCodeResponse,
)
from hookline.password_reset.service import enqueue_reset_request, reset_password

blueprint = create_public_blueprint("password_reset")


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
