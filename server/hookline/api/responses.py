"""Serialize response schemas."""

from http import HTTPStatus

from flask import Response
from pydantic import BaseModel


def create_json_response(
    body: BaseModel, status: HTTPStatus = HTTPStatus.OK
) -> Response:
    return Response(body.model_dump_json(), status, mimetype="application/json")
