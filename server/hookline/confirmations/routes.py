from flask import Response

from hookline.api.blueprints import create_authenticated_blueprint
from hookline.api.responses import create_json_response
from hookline.assignments.aggregates import get_assignment_aggregate
from hookline.assignments.schemas import AssignmentPath
from hookline.auth.authentication import get_current_user
from hookline.confirmations.route_schemas import (
    ConfirmationRequest,
    ConfirmationResponse,
)
from hookline.confirmations.server_confirmation import confirm_assignment

blueprint = create_authenticated_blueprint("confirmations")


@blueprint.post(
    "/assignments/<assignment_id>/confirmations", responses={200: ConfirmationResponse}
)
def create_confirmation(path: AssignmentPath, body: ConfirmationRequest) -> Response:
    """Record, with server time, whether the assignment is active and the user's."""
    user = get_current_user()
    confirm_assignment(user, path.assignment_id, body.id)
    assignment = get_assignment_aggregate(user, path.assignment_id)
    confirmation = next(
        record for record in assignment.assignment_confirmations if record.id == body.id
    )
    return create_json_response(
        ConfirmationResponse(confirmation=confirmation, assignment=assignment)
    )
