from datetime import datetime
from typing import Annotated

from pydantic import BaseModel, Field, PlainValidator

from hookline import limits
from hookline.api.errors import ErrorResponse
from hookline.api.schema_types import (
    QuerySchema,
    RecordId,
    RequestSchema,
    RequiredIdentifier,
    ResponseSchema,
)
from hookline.assignments.aggregate_schema import AssignmentAggregate
from hookline.companies.schemas import CompanyRecord
from hookline.hold_alerts.schemas import HoldAlertRecord
from hookline.run_lists.schemas import RunListAggregate
from hookline.sync.models import OperationOutcome, SyncedTable
from hookline.sync.operation_schemas import SyncOperation
from hookline.users.schemas import UserRecord


class TombstoneRecord(ResponseSchema):
    table: SyncedTable
    record_id: str


class ChangeSet(ResponseSchema):
    """Phones apply the tombstones first, then store the records."""

    assignments: list[AssignmentAggregate]
    run_lists: list[RunListAggregate]
    hold_alerts: list[HoldAlertRecord]
    tombstones: list[TombstoneRecord]


class PullQuery(QuerySchema):
    since: int = Field(default=0, ge=0, description="The last pull's cursor")


class PullResponse(ChangeSet):
    """`company` and `users` are sent only when they changed."""

    cursor: int
    has_more: bool
    requires_full_sync: bool
    server_time: datetime
    company: CompanyRecord | None
    users: list[UserRecord]


class OperationEnvelope(BaseModel):
    """An operation of which only the id has been validated.

    The rest is validated per operation, so an invalid one does not fail its batch.
    """

    id: RecordId
    table: object = None
    op: object = None
    record_id: object = None
    version: object = None
    payload: object = None


class PushRequest(RequestSchema):
    device_id: RequiredIdentifier
    operations: list[
        Annotated[
            OperationEnvelope,
            PlainValidator(
                lambda value: OperationEnvelope.model_validate(value),
                json_schema_input_type=SyncOperation,
            ),
        ]
    ] = Field(max_length=limits.MAX_OPERATIONS_PER_BATCH)


class OperationResult(ResponseSchema):
    id: str
    result: OperationOutcome
    error: ErrorResponse | None


class PushResponse(ChangeSet):
    results: list[OperationResult]
