from flask import Response

from hookline.api.blueprints import create_authenticated_blueprint
from hookline.api.responses import create_json_response
from hookline.assignments.aggregate_schema import AssignmentAggregate
from hookline.assignments.aggregates import get_assignment_aggregate
from hookline.assignments.schemas import AssignmentPath
from hookline.auth.authentication import get_current_user

blueprint = create_authenticated_blueprint("assignments")


@blueprint.get("/assignments/<assignment_id>", responses={200: AssignmentAggregate})
def get_assignment(path: AssignmentPath) -> Response:
    """Return one assignment with all its records, however long ago it was closed."""
    aggregate = get_assignment_aggregate(get_current_user(), path.assignment_id)
    return create_json_response(aggregate)
