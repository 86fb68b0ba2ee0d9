"""Apply a batch of operations, each exactly once."""

from typing import get_args

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import bindparam, select
from sqlalchemy.exc import IntegrityError

from hookline.api.errors import ApiError
from hookline.api.schema_types import RecordId, RequestSchema
from hookline.database.base import db
from hookline.sync.change_sets import AggregateKey, load_change_set
from hookline.sync.company_transaction import begin_company_transaction
from hookline.sync.errors import VersionConflictError
from hookline.sync.models import AppliedOperation, SyncedTable
from hookline.sync.operation_context import OperationContext
from hookline.sync.operation_handlers import dispatch_operation
from hookline.sync.schemas import (
    OperationEnvelope,
    OperationResult,
    PushRequest,
    PushResponse,
)
from hookline.users.models import User

RECORD_ID_ADAPTER: TypeAdapter[str] = TypeAdapter(
    RecordId, config=RequestSchema.model_config
)
STORED_RESULTS_STATEMENT = select(
    AppliedOperation.id, AppliedOperation.result, AppliedOperation.error
).where(
    AppliedOperation.user_id == bindparam("user_id"),
    AppliedOperation.id.in_(bindparam("ids")),
)


def push_operations(user: User, request: PushRequest) -> PushResponse:
    try:
        return apply_batch(user, request)
    except IntegrityError:
        # Record ids are unique across companies, so the company lock cannot guard them.
        # The second attempt finds the other company's row, and rejects one operation.
        return apply_batch(user, request)


def apply_batch(user: User, request: PushRequest) -> PushResponse:
    envelopes = request.operations
    named_keys = set(filter(None, map(find_aggregate_key, envelopes)))
    assignment_ids = [key.record_id for key in named_keys if key.table == "assignments"]
    record_ids = set(filter(None, (parse_id(item.record_id) for item in envelopes)))

    with begin_company_transaction(user.company_id) as transaction:
        context = OperationContext(
            transaction,
            user,
            request.device_id,
            assignment_ids=assignment_ids,
            record_ids=record_ids,
        )
        results = apply_operations(context, envelopes)

    changed_keys = {
        AggregateKey(record.__tablename__, record.id)
        for record in transaction.changed_aggregates
    }
    change_set = load_change_set(user, named_keys | changed_keys)
    return PushResponse(**dict(change_set), results=results)


def apply_operations(
    context: OperationContext, envelopes: list[OperationEnvelope]
) -> list[OperationResult]:
    """Apply each operation whose id is new, and store its result with its effects."""
    stored_rows = db.session.connection().execute(
        STORED_RESULTS_STATEMENT,
        {"user_id": context.user.id, "ids": [envelope.id for envelope in envelopes]},
    )
    results_by_id = {row.id: OperationResult.model_validate(row) for row in stored_rows}
    new_rows = []
    for envelope in envelopes:
        if envelope.id not in results_by_id:
            result = results_by_id[envelope.id] = apply_operation(context, envelope)
            new_rows.append(
                AppliedOperation(
                    user_id=context.user.id,
                    company_id=context.user.company_id,
                    **result.model_dump(),
                )
            )
    db.session.add_all(new_rows)
    return [results_by_id[envelope.id] for envelope in envelopes]


def apply_operation(
    context: OperationContext, envelope: OperationEnvelope
) -> OperationResult:
    try:
        dispatch_operation(context, envelope)
    except VersionConflictError:
        return OperationResult(id=envelope.id, result="conflict", error=None)
    except ApiError as error:
        return OperationResult(id=envelope.id, result="rejected", error=error.body)
    return OperationResult(id=envelope.id, result="ok", error=None)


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
