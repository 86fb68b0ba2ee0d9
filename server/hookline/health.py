"""The health check for load balancers and monitors."""

from typing import Literal

from flask import Response
from sqlalchemy import select

from hookline.access.blueprints import create_public_blueprint
from hookline.api.errors import ErrorResponse
from hookline.api.responses import create_json_response
from hookline.api.schema_types import ResponseSchema
from hookline.database import db

blueprint = create_public_blueprint("health")


class HealthResponse(ResponseSchema):
    status: Literal["ok"]


@blueprint.get("/health", responses={200: HealthResponse, 503: ErrorResponse})
def check_health() -> Response:
    """Check the database. Redis is not checked, since sync works without it."""
    db.session.execute(select(1))
    return create_json_response(HealthResponse(status="ok"))
