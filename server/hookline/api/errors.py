"""The error format of every response and rejected operation."""

from http import HTTPStatus
from itertools import islice
from typing import Literal

from pydantic import ValidationError, field_validator

from hookline.api.schema_types import ResponseSchema

MAX_ERROR_MESSAGE_LENGTH = 1000
MAX_ERROR_FIELD_COUNT = 30
MAX_ERROR_FIELD_LENGTH = 200

ErrorCode = Literal[
    "account_deactivated",
    "account_locked",
    "already_recovered",
    "assignment_closed",
    "assignment_on_hold",
    "assignment_restricted",
    "deletion_not_allowed",
    "device_revoked",
    "duplicate_case_number",
    "duplicate_id",
    "duplicate_value",
    "epoch_changed",
    "export_too_large",
    "forbidden",
    "internal_error",
    "invalid_code",
    "invalid_credentials",
    "invalid_image",
    "invalid_request",
    "invalid_spreadsheet",
    "invalid_status_transition",
    "last_active_manager",
    "limit_exceeded",
    "missing_after_restore",
    "not_found",
    "nothing_to_report",
    "property_not_held",
    "property_retention_active",
    "rate_limited",
    "recovery_requirements_missing",
    "report_submitted",
    "request_too_large",
    "restore_unreviewed",
    "server_busy",
    "service_unavailable",
    "unauthenticated",
    "upgrade_required",
    "validation_failed",
    "vehicle_in_lot",
    "vehicle_not_towed",
    "vehicle_released",
]


class ErrorResponse(ResponseSchema):
    """`message` and the values of `fields` are technical; the UI maps `code`."""

    code: ErrorCode
    message: str
    fields: dict[str, str]

    @field_validator("message")
    @classmethod
    def truncate_message(cls, message: str) -> str:
        return message[:MAX_ERROR_MESSAGE_LENGTH]

    @field_validator("fields")
    @classmethod
    def truncate_fields(cls, fields: dict[str, str]) -> dict[str, str]:
        """Both a name and a reason can quote the request."""
        return {
            name[:MAX_ERROR_FIELD_LENGTH]: reason[:MAX_ERROR_FIELD_LENGTH]
            for name, reason in islice(fields.items(), MAX_ERROR_FIELD_COUNT)
        }


class ApiError(Exception):
    """Ends a request with `status`, or rejects the operation that raised it."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        fields: dict[str, str] | None = None,
        status: HTTPStatus = HTTPStatus.UNPROCESSABLE_ENTITY,
    ) -> None:
        super().__init__(message)
        self.body = ErrorResponse(code=code, message=message, fields=fields or {})
        self.status = status


class NotFoundError(ApiError):
    def __init__(self, table: str, record_id: str) -> None:
        message = f"{table} has no visible record with id {record_id}"
        super().__init__("not_found", message, status=HTTPStatus.NOT_FOUND)
        self.table = table
        self.record_id = record_id


class ForbiddenError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__("forbidden", message, status=HTTPStatus.FORBIDDEN)


class DuplicateNameError(ApiError):
    def __init__(self, name: str, reason: str) -> None:
        detail = f"{reason}, got {name}"
        super().__init__(
            "duplicate_value",
            f"name {detail}",
            fields={"name": detail},
            status=HTTPStatus.CONFLICT,
        )


class UnauthenticatedError(ApiError):
    def __init__(self, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(
            "unauthenticated", message, fields=fields, status=HTTPStatus.UNAUTHORIZED
        )


class ServiceUnavailableError(ApiError):
    def __init__(self, service_name: str) -> None:
        super().__init__(
            "service_unavailable",
            f"{service_name} is unavailable; retry the request",
            status=HTTPStatus.SERVICE_UNAVAILABLE,
        )


class InvalidCodeError(ApiError):
    def __init__(self) -> None:
        reason = "is wrong, expired or already used"
        super().__init__("invalid_code", f"code {reason}", fields={"code": reason})


class InvalidFieldsError(ApiError):
    def __init__(self, fields: dict[str, str]) -> None:
        message = "; ".join(f"{name}: {reason}" for name, reason in fields.items())
        super().__init__("validation_failed", message, fields=fields)


def convert_validation_error(error: ValidationError) -> InvalidFieldsError:
    """Name each invalid field by its dotted path, such as `damage_items.0.area`."""
    return InvalidFieldsError(
        {
            ".".join(map(str, detail["loc"])) or "body": detail["msg"]
            for detail in error.errors(include_input=False)
        }
    )
