"""Convert exceptions to responses of the shared error format."""

from http import HTTPStatus

from flask import Flask, Response, current_app
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from hookline.api.errors import (
    ApiError,
    ErrorCode,
    ServiceUnavailableError,
    convert_validation_error,
)
from hookline.api.responses import create_json_response
from hookline.log_redaction import describe_error

ERROR_CODES_BY_STATUS: dict[HTTPStatus, ErrorCode] = {
    HTTPStatus.NOT_FOUND: "not_found",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "request_too_large",
    HTTPStatus.TOO_MANY_REQUESTS: "rate_limited",
    HTTPStatus.INTERNAL_SERVER_ERROR: "internal_error",
}


def handle_api_error(error: ApiError) -> Response:
    return create_json_response(error.body, error.status)


def handle_request_validation_error(error: ValidationError) -> Response:
    return handle_api_error(convert_validation_error(error))


def handle_http_exception(error: HTTPException) -> Response:
    status = HTTPStatus(error.code or HTTPStatus.INTERNAL_SERVER_ERROR)
    code = ERROR_CODES_BY_STATUS.get(status, "invalid_request")
    return handle_api_error(ApiError(code, str(error.description), status=status))


def handle_database_error(error: OperationalError | PoolTimeoutError) -> Response:
    """Return 503 for a deadlock, timeout or lost connection, so phones retry."""
    cause = describe_error(error.__cause__ or error)
    current_app.logger.warning("database unavailable: %s", cause)
    return handle_api_error(ServiceUnavailableError("the database"))


def handle_memory_error(_error: MemoryError) -> Response:
    current_app.logger.warning("memory allocation failed")
    return handle_api_error(ServiceUnavailableError("memory"))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(OperationalError, handle_database_error)
    app.register_error_handler(PoolTimeoutError, handle_database_error)
    app.register_error_handler(MemoryError, handle_memory_error)
