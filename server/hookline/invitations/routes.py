from http import HTTPStatus

from flask import Response

from hookline.api.blueprints import create_manager_blueprint, create_public_blueprint
from hookline.api.errors import ErrorResponse
from hookline.api.responses import create_json_response
from hookline.auth.authentication import get_current_user
from hookline.auth.schemas import LoginResponse
from hookline.auth.sessions import create_session_token
from hookline.invitations import service
from hookline.invitations.schemas import (
    InvitationAcceptanceRequest,
    InvitationListResponse,
    InvitationPath,
    InvitationRecord,
    InvitationRequest,
)

public_blueprint = create_public_blueprint("invitation_acceptance")
blueprint = create_manager_blueprint("invitations")


@blueprint.get("/invitations", responses={200: InvitationListResponse})
def list_invitations() -> Response:
    """List the company's unaccepted invitations, expired ones included."""
    invitations = service.list_invitations(get_current_user())
    return create_json_response(InvitationListResponse(invitations=invitations))


@blueprint.post(
    "/invitations",
    responses={201: InvitationRecord, 409: ErrorResponse, 503: ErrorResponse},
)
def create_invitation(body: InvitationRequest) -> Response:
    """Send an invitation code by e-mail and text message."""
    invitation = service.create_invitation(get_current_user(), body)
    return create_json_response(
        InvitationRecord.model_validate(invitation), HTTPStatus.CREATED
    )


@blueprint.post(
    "/invitations/<invitation_id>/resend",
    responses={200: InvitationRecord, 503: ErrorResponse},
)
def resend_invitation(path: InvitationPath) -> Response:
    """Send a new code, which replaces the previous one."""
    invitation = service.resend_invitation(get_current_user(), path.invitation_id)
    return create_json_response(InvitationRecord.model_validate(invitation))


@blueprint.delete("/invitations/<invitation_id>", responses={204: None})
def revoke_invitation(path: InvitationPath) -> Response:
    """Delete an invitation, so that its code no longer works."""
    service.revoke_invitation(get_current_user(), path.invitation_id)
    return Response(status=HTTPStatus.NO_CONTENT)


@public_blueprint.post(
    "/auth/invitation/accept", responses={200: LoginResponse, 409: ErrorResponse}
)
def accept_invitation(body: InvitationAcceptanceRequest) -> Response:
    """Create the invited user's account and sign it in."""
    user = service.accept_invitation(body)
    token = create_session_token(user)
    return create_json_response(LoginResponse(token=token, user=user))
