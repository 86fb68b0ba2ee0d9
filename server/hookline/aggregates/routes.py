"""The routes that answer with one assignment aggregate."""

from datetime import datetime

from flask import Response
from pydantic import Field

from hookline.access.authentication import get_current_user
from hookline.access.blueprints import create_authenticated_blueprint
from hookline.aggregates.reads import get_assignment_aggregate
from hookline.aggregates.schemas import AssignmentAggregate
from hookline.api.errors import ErrorResponse
from hookline.api.responses import create_json_response
from hookline.api.schema_types import RecordId, RequestSchema, ResponseSchema
from hookline.assignments.release_state import ReleaseState
from hookline.assignments.schemas import AssignmentPath
from hookline.clock import get_current_time
from hookline.lots.handovers import check_release
from hookline.towing.confirmations import (
    AssignmentConfirmationRecord,
    confirm_assignment,
    require_reviewed_restore,
)

blueprint = create_authenticated_blueprint("assignments")

confirmation_blueprint = create_authenticated_blueprint("confirmations")


class ConfirmationRequest(RequestSchema):
    id: RecordId = Field(description="A repeat of this id returns the stored answer")


class ConfirmationResponse(ResponseSchema):
    confirmation: AssignmentConfirmationRecord
    assignment: AssignmentAggregate


class ReleaseCheckRequest(RequestSchema):
    authorization_id: RecordId


class ReleaseCheckResponse(ResponseSchema):
    state: ReleaseState
    checked_at: datetime
    assignment: AssignmentAggregate


@blueprint.get("/assignments/<assignment_id>", responses={200: AssignmentAggregate})
def get_assignment(path: AssignmentPath) -> Response:
    """Return one assignment with all its records, however long ago it was closed."""
    aggregate = get_assignment_aggregate(get_current_user(), path.assignment_id)
    return create_json_response(aggregate)


@confirmation_blueprint.post(
    "/assignments/<assignment_id>/confirmations",
    responses={200: ConfirmationResponse, 409: ErrorResponse},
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


@confirmation_blueprint.post(
    "/assignments/<assignment_id>/release-checks",
    responses={200: ReleaseCheckResponse, 409: ErrorResponse},
)
def create_release_check(path: AssignmentPath, body: ReleaseCheckRequest) -> Response:
    """Tell a manager whether the vehicle may be handed over now. Nothing is stored."""
    user, checked_at = get_current_user(), get_current_time()
    state = check_release(user, path.assignment_id, body.authorization_id, checked_at)
    if state == "valid":
        require_reviewed_restore(user.company_id)
    assignment = get_assignment_aggregate(user, path.assignment_id)
    return create_json_response(
        ReleaseCheckResponse(state=state, checked_at=checked_at, assignment=assignment)
    )
