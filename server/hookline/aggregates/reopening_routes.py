"""Reopen a closed assignment, and read the predecessors of its successor."""

from flask import Response
from pydantic import Field
from sqlalchemy import select

from hookline.access.authentication import get_current_user
from hookline.access.blueprints import create_authenticated_blueprint
from hookline.access.visibility import get_visible_assignment
from hookline.aggregates.reads import get_assignment_aggregate, load_documents
from hookline.aggregates.schemas import AssignmentAggregate
from hookline.api.errors import ErrorResponse, NotFoundError
from hookline.api.responses import create_json_response
from hookline.api.schema_types import QuerySchema, RecordId, RequestSchema
from hookline.assignments.reopening import reopen_assignment
from hookline.assignments.schemas import AssignmentPath
from hookline.assignments.successors import find_predecessor
from hookline.models.assignments import Assignment

MAX_PREDECESSOR_DEPTH = 100

blueprint = create_authenticated_blueprint("reopening")


class ReopeningRequest(RequestSchema):
    id: RecordId = Field(description="The successor's id. A repeat creates nothing.")
    agent_id: RecordId | None = None


class PredecessorQuery(QuerySchema):
    depth: int = Field(
        default=1,
        ge=1,
        le=MAX_PREDECESSOR_DEPTH,
        description="2 selects the predecessor's predecessor",
    )


@blueprint.post(
    "/assignments/<assignment_id>/successor",
    responses={200: AssignmentAggregate, 409: ErrorResponse},
)
def create_successor(path: AssignmentPath, body: ReopeningRequest) -> Response:
    """Reopen the account. If it has an unclosed assignment, return that instead."""
    user = get_current_user()
    successor_id = reopen_assignment(user, path.assignment_id, body.id, body.agent_id)
    return create_json_response(get_assignment_aggregate(user, successor_id))


@blueprint.get(
    "/assignments/<assignment_id>/predecessor", responses={200: AssignmentAggregate}
)
def get_predecessor(path: AssignmentPath, query: PredecessorQuery) -> Response:
    """Return the assignment that this one reopens, whoever its agent was."""
    user = get_current_user()
    assignment = get_visible_assignment(user, path.assignment_id)
    predecessor = find_predecessor(assignment, query.depth)
    if predecessor is None:
        raise NotFoundError("predecessors", assignment.id)
    documents = load_documents(
        user, AssignmentAggregate, select(Assignment), [predecessor.id]
    )
    return create_json_response(documents[predecessor.id])
