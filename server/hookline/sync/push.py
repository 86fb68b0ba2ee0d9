"""Apply a batch of operations, each exactly once."""

from functools import reduce
from http import HTTPStatus
from itertools import takewhile
from operator import or_
from typing import Annotated, NamedTuple, get_args

from pydantic import Field, PlainValidator, TypeAdapter, ValidationError
from pydantic_core import to_json
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from typing_extensions import TypeAliasType

from hookline import limits
from hookline.api.errors import ApiError, ErrorResponse
from hookline.api.responses import add_json_members
from hookline.api.schema_types import (
    RecordId,
    RequestSchema,
    RequiredIdentifier,
    ResponseSchema,
)
from hookline.assignments.late_operations import FlaggedRejectionError
from hookline.changes.transaction import (
    AggregateKey,
    ChangeContext,
    begin_company_transaction,
)
from hookline.database import db
from hookline.models.accounts import User
from hookline.models.change_log import AppliedOperation, OperationOutcome, SyncedTable
from hookline.sync.bulk_updates import apply_bulk_update
from hookline.sync.change_sets import ChangeSet, ChangeSetMembers, load_change_set
from hookline.sync.handlers import HANDLERS, OperationEnvelope, get_handler
from hookline.sync.other_epoch import apply_from_other_epoch

RECORD_ID_ADAPTER: TypeAdapter[str] = TypeAdapter(
    RecordId, config=RequestSchema.model_config
)

# Only the OpenAPI document uses this type, so it is built at run time.
OPERATION_UNION = reduce(or_, [handler.schema for handler in HANDLERS])
SyncOperation = TypeAliasType("SyncOperation", OPERATION_UNION)  # type: ignore[valid-type]


class PushRequest(RequestSchema):
    device_id: RequiredIdentifier
    epoch: RequiredIdentifier | None = Field(
        default=None, description="The last pull's epoch. An outdated one gets 409."
    )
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


class PushOutcome(NamedTuple):
    results: list[OperationResult]
    change_set: ChangeSetMembers

    def serialize_response(self) -> str:
        """Return the JSON of a `PushResponse`."""
        envelope = to_json({"results": self.results}).decode()
        return add_json_members(envelope, self.change_set)


def push_operations(user: User, request: PushRequest) -> PushOutcome:
    try:
        return apply_batch(user, request)
    except IntegrityError:
        # Record ids are unique across companies, so the company lock cannot guard them.
        # The second attempt finds the other company's row, and rejects one operation.
        return apply_batch(user, request)


def apply_batch(user: User, request: PushRequest) -> PushOutcome:
    with begin_company_transaction(user.company_id) as transaction:
        # The phone must first queue its acknowledged operations ahead of these.
        if request.epoch not in (None, transaction.epoch):
            message = f"epoch must be {transaction.epoch}, got {request.epoch}"
            raise ApiError("epoch_changed", message, status=HTTPStatus.CONFLICT)
        context = ChangeContext(transaction, user, request.device_id)
        results = apply_operations(context, request.operations)

    named_keys = [find_aggregate_key(envelope) for envelope in request.operations]
    changed_keys = [change.key for change in transaction.changes]
    change_set, omitted_keys = load_change_set(
        user, [*filter(None, named_keys), *changed_keys]
    )
    # A phone removes an operation once it has the result, and would show the old state
    # without the aggregate. An operation without a result is sent again.
    answered_keys = list(takewhile(lambda key: key not in omitted_keys, named_keys))
    return PushOutcome(results[: len(answered_keys)], change_set)


def apply_operations(
    context: ChangeContext, envelopes: list[OperationEnvelope]
) -> list[OperationResult]:
    """Apply each operation whose id is new, and store its result with its effects."""
    stored_rows = db.session.scalars(
        select(AppliedOperation).where(
            AppliedOperation.user_id == context.user.id,
            AppliedOperation.id.in_([envelope.id for envelope in envelopes]),
        )
    )
    rows_by_id = {row.id: row for row in stored_rows}
    new_envelopes = [item for item in envelopes if item.id not in rows_by_id]
    bulk_outcomes_by_id = apply_bulk_update(context, new_envelopes)
    for envelope in new_envelopes:
        if envelope.id in rows_by_id:
            continue
        if outcome := bulk_outcomes_by_id.get(envelope.id):
            result = OperationResult(id=envelope.id, result=outcome, error=None)
        else:
            result = apply_operation(context, envelope)
        rows_by_id[envelope.id] = AppliedOperation(
            user_id=context.user.id,
            company_id=context.user.company_id,
            **result.model_dump(),
        )
    db.session.add_all(row for row in rows_by_id.values() if is_result_final(row))
    return [OperationResult.model_validate(rows_by_id[item.id]) for item in envelopes]


def is_result_final(row: AppliedOperation) -> bool:
    """Another phone may yet resend a record that a restore has lost."""
    return row.error is None or row.error["code"] != "missing_after_restore"


def apply_operation(
    context: ChangeContext, envelope: OperationEnvelope
) -> OperationResult:
    """Run the handler in a savepoint, so that a rejection leaves only its flag."""
    try:
        with context.transaction.begin_savepoint():
            if envelope.epoch == context.transaction.epoch:
                conflict = get_handler(envelope).apply_envelope(context, envelope)
            else:
                conflict = apply_from_other_epoch(context, envelope)
    except FlaggedRejectionError as rejection:
        rejection.write_flag(context)
        return OperationResult(
            id=envelope.id, result="rejected", error=rejection.error.body
        )
    except ApiError as error:
        return OperationResult(id=envelope.id, result="rejected", error=error.body)
    return OperationResult(id=envelope.id, result=conflict or "ok", error=None)


def find_aggregate_key(envelope: OperationEnvelope) -> AggregateKey | None:
    """Return the aggregate that an operation names, even if it is otherwise invalid."""
    if envelope.table in get_args(SyncedTable):
        table, record_id = str(envelope.table), parse_id(envelope.record_id)
    elif isinstance(envelope.payload, dict):
        table = "assignments"
        record_id = parse_id(envelope.payload.get("assignment_id"))
    else:
        return None
    return AggregateKey(table, record_id) if record_id else None


def parse_id(value: object) -> str | None:
    """Return the id that validation as `RecordId` gives, or None where that fails."""
    try:
        return RECORD_ID_ADAPTER.validate_python(value)
    except ValidationError:
        return None
