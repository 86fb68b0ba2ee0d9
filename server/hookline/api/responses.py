"""Build and describe HTTP responses."""

from collections.abc import Iterable, Mapping
from http import HTTPStatus

from flask import Response
from pydantic import BaseModel


def create_json_response(
    body: BaseModel | str, status: HTTPStatus = HTTPStatus.OK
) -> Response:
    """A `str` body is already JSON."""
    text = body if isinstance(body, str) else body.model_dump_json()
    return Response(text, status, mimetype="application/json")


def join_json_array(json_values: Iterable[str]) -> str:
    return f"[{','.join(json_values)}]"


def add_json_members(json_object: str, json_values_by_name: Mapping[str, str]) -> str:
    """`json_object` must have a member, and the names must need no escaping."""
    members = [f',"{name}":{value}' for name, value in json_values_by_name.items()]
    return "".join([json_object[:-1], *members, "}"])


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
