"""What every operation and handler shares."""

from typing import Literal

from pydantic import Field

from hookline.api.errors import ApiError
from hookline.api.schema_types import RecordId, RequestSchema
from hookline.models.change_log import INITIAL_EPOCH

# A handler returns None for the result `ok`, and raises ApiError for `rejected`.
Conflict = Literal["conflict"]


class Operation(RequestSchema):
    id: RecordId
    record_id: RecordId
    table: str
    op: str
    epoch: str = Field(
        default=INITIAL_EPOCH,
        pattern=r"^[0-9a-f-]{36}$",
        description="That of the records shown to the user",
    )
    previous_result: Literal["ok", "conflict"] | None = Field(
        default=None, description="Set when it is resent after a restore"
    )


class DuplicateIdError(ApiError):
    def __init__(self, table: str, record_id: str) -> None:
        message = f"{table} already has another record with id {record_id}"
        super().__init__("duplicate_id", message)


class DeletionNotAllowedError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__("deletion_not_allowed", message)
