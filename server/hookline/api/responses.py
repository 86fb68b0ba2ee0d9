"""Build and describe HTTP responses."""

from http import HTTPStatus

from flask import Response
from pydantic import BaseModel


def create_json_response(
    body: BaseModel, status: HTTPStatus = HTTPStatus.OK
) -> Response:
    return Response(body.model_dump_json(), status, mimetype="application/json")


def describe_file_response(*media_types: str) -> dict[str, object]:
    """Describe a binary response body for a route's `responses`."""
    body = {"schema": {"type": "string", "format": "binary"}}
    return {"content": dict.fromkeys(media_types, body)}


def prevent_caching(response: Response) -> Response:
    """Keep `response` out of a phone's HTTP disk cache, which sign-out cannot clear.

    A route opts out with the `private` directive.
    """
    if not response.cache_control.private:
        response.headers["Cache-Control"] = "no-store"
    return response
