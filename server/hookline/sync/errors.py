"""Exceptions that only operations raise."""

from hookline.api.errors import ApiError


class VersionConflictError(Exception):
    """Gives the operation the result `conflict`."""


class DuplicateIdError(ApiError):
    def __init__(self, table: str, record_id: str) -> None:
        message = f"{table} already has another record with id {record_id}"
        super().__init__("duplicate_id", message)


class DeletionNotAllowedError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__("deletion_not_allowed", message)
