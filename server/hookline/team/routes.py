"""The routes under /team."""

from http import HTTPStatus

from flask import Response

from hookline.access.authentication import get_current_user
from hookline.access.blueprints import create_manager_blueprint
from hookline.accounts.users import ContactDetails, UserRecord
from hookline.api.errors import ErrorResponse
from hookline.api.responses import create_json_response
from hookline.api.schema_types import RecordId, RequestSchema, ResponseSchema
from hookline.team.access_changes import (
    AccessChangeResponse,
    DeactivationRequest,
    RoleChangeRequest,
    change_role,
    deactivate_user,
    reactivate_user,
    revoke_devices,
)
from hookline.team.members import (
    ContactPatchRequest,
    TeamMemberRecord,
    list_team_members,
    update_contact_details,
)

blueprint = create_manager_blueprint("team")


class TeamMemberPath(RequestSchema):
    user_id: RecordId


class TeamResponse(ResponseSchema):
    members: list[TeamMemberRecord]


@blueprint.get("/team", responses={200: TeamResponse})
def get_team() -> Response:
    """List the company's users by name, active ones first."""
    members = list_team_members(get_current_user())
    return create_json_response(TeamResponse(members=members))


@blueprint.put("/team/<user_id>", responses={200: UserRecord, 409: ErrorResponse})
def update_team_member(path: TeamMemberPath, body: ContactDetails) -> Response:
    """Replace a user's name, e-mail address and phone number."""
    user = update_contact_details(get_current_user(), path.user_id, dict(body))
    return create_json_response(UserRecord.model_validate(user))


@blueprint.patch("/team/<user_id>", responses={200: UserRecord, 409: ErrorResponse})
def change_contact_details(path: TeamMemberPath, body: ContactPatchRequest) -> Response:
    """Change the given contact details of a user, and keep the others."""
    user = update_contact_details(get_current_user(), path.user_id, body.root)
    return create_json_response(UserRecord.model_validate(user))


@blueprint.put(
    "/team/<user_id>/role", responses={200: AccessChangeResponse, 409: ErrorResponse}
)
def change_member_role(path: TeamMemberPath, body: RoleChangeRequest) -> Response:
    """Set a user's role, and optionally reassign their unfinished assignments."""
    return create_json_response(
        change_role(get_current_user(), path.user_id, body.role, body.reassignment)
    )


@blueprint.post(
    "/team/<user_id>/deactivate",
    responses={200: AccessChangeResponse, 409: ErrorResponse},
)
def deactivate_team_member(path: TeamMemberPath, body: DeactivationRequest) -> Response:
    """End a user's access, and optionally reassign their unfinished assignments."""
    return create_json_response(
        deactivate_user(get_current_user(), path.user_id, body.reassignment)
    )


@blueprint.post("/team/<user_id>/reactivate", responses={200: UserRecord})
def reactivate_team_member(path: TeamMemberPath) -> Response:
    """Let a deactivated user sign in again."""
    user = reactivate_user(get_current_user(), path.user_id)
    return create_json_response(UserRecord.model_validate(user))


@blueprint.post("/team/<user_id>/revoke-devices", responses={204: None})
def revoke_member_devices(path: TeamMemberPath) -> Response:
    """End a user's sessions, and have their phones erase their cached records."""
    revoke_devices(get_current_user(), path.user_id)
    return Response(status=HTTPStatus.NO_CONTENT)
