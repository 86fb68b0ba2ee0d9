"""The routes under /health."""

from http import HTTPStatus
from typing import Literal

from flask import Response
from sqlalchemy import select

from hookline.access.blueprints import create_public_blueprint
from hookline.api.errors import ApiError, ErrorResponse
from hookline.api.responses import create_json_response
from hookline.api.schema_types import ResponseSchema
from hookline.database import db
from hookline.health.texts import TextProblem, list_text_problems

blueprint = create_public_blueprint("health")


class HealthResponse(ResponseSchema):
    status: Literal["ok"]


class TextOutageResponse(ErrorResponse):
    problems: list[TextProblem]


class TextOutageError(ApiError):
    def __init__(self, problems: list[TextProblem]) -> None:
        super().__init__(
            "service_unavailable",
            f"text messages cannot be sent: {', '.join(problems)}",
            status=HTTPStatus.SERVICE_UNAVAILABLE,
        )
        self.body = TextOutageResponse(**self.body.model_dump(), problems=problems)


@blueprint.get("/health", responses={200: HealthResponse, 503: ErrorResponse})
def check_health() -> Response:
    """Check the database. Redis is not checked, since sync works without it."""
    db.session.execute(select(1))
    return create_json_response(HealthResponse(status="ok"))


@blueprint.get(
    "/health/texts", responses={200: HealthResponse, 503: TextOutageResponse}
)
def check_text_health() -> Response:
    """Check the scheduler, Redis, both workers and the gateway, for monitors only."""
    if problems := list_text_problems():
        raise TextOutageError(problems)
    return create_json_response(HealthResponse(status="ok"))
