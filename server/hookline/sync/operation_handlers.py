"""The schema and handler of each operation.

Nothing is rolled back when a handler raises. It therefore makes every check before
its first write, except for a timeline note that has to persist after the rejection.
"""

from collections.abc import Callable
from typing import TypeVar

from pydantic import ValidationError

from hookline.api.errors import InvalidFieldsError, convert_validation_error
from hookline.assignments import operations as assignments
from hookline.attempts import operations as attempts
from hookline.condition_reports import operations as condition_reports
from hookline.confirmations import operations as confirmations
from hookline.hold_alerts import operations as hold_alerts
from hookline.photos import operations as photos
from hookline.police_notifications import operations as police_notifications
from hookline.recoveries import operations as recoveries
from hookline.run_lists import operations as run_lists
from hookline.signatures import operations as signatures
from hookline.sync import operation_schemas as schemas
from hookline.sync.operation_context import OperationContext
from hookline.sync.schemas import OperationEnvelope
from hookline.timeline import operations as timeline
from hookline.tow_events import operations as tow_events
from hookline.vin_verifications import operations as vin_verifications

OperationType = TypeVar("OperationType", bound=schemas.Operation)
EnvelopeHandler = Callable[[OperationContext, OperationEnvelope], None]


def parse_operation(
    schema: type[OperationType], envelope: OperationEnvelope
) -> OperationType:
    """Validate `envelope`, naming invalid fields as the app's forms do."""
    try:
        return schema.model_validate(dict(envelope))
    except ValidationError as error:
        fields = convert_validation_error(error).body.fields
        raise InvalidFieldsError(
            {name.removeprefix("payload."): reason for name, reason in fields.items()}
        ) from error


def bind_schema(
    schema: type[OperationType],
    handler: Callable[[OperationContext, OperationType], None],
) -> EnvelopeHandler:
    return lambda context, envelope: handler(context, parse_operation(schema, envelope))


SAVE_REPORT_HANDLER = bind_schema(
    schemas.SaveConditionReportOperation, condition_reports.save_report
)
SAVE_RUN_LIST_HANDLER = bind_schema(
    schemas.SaveRunListOperation, run_lists.save_run_list
)

HANDLERS_BY_TABLE: dict[str, dict[str, EnvelopeHandler]] = {
    "assignments": {
        "create": bind_schema(
            schemas.CreateAssignmentOperation, assignments.apply_create
        ),
        "update": bind_schema(
            schemas.UpdateAssignmentOperation, assignments.apply_update
        ),
        "delete": bind_schema(
            schemas.DeleteAssignmentOperation, assignments.apply_delete
        ),
    },
    "timeline_notes": {
        "update": bind_schema(schemas.ResolveFlagOperation, timeline.resolve_flag),
    },
    "attempts": {
        "create": bind_schema(schemas.CreateAttemptOperation, attempts.create_attempt),
        "delete": bind_schema(schemas.DeleteAttemptOperation, attempts.delete_attempt),
    },
    "photos": {
        "create": bind_schema(schemas.CreatePhotoOperation, photos.create_photo),
        "update": bind_schema(schemas.UpdatePhotoOperation, photos.update_caption),
        "delete": bind_schema(schemas.DeletePhotoOperation, photos.delete_photo),
    },
    "condition_reports": {
        "create": SAVE_REPORT_HANDLER,
        "update": SAVE_REPORT_HANDLER,
        "delete": bind_schema(
            schemas.DeleteConditionReportOperation, condition_reports.delete_report
        ),
    },
    "signatures": {
        "create": bind_schema(
            schemas.CreateSignatureOperation, signatures.create_signature
        ),
    },
    "recoveries": {
        "create": bind_schema(
            schemas.CreateRecoveryOperation, recoveries.create_recovery
        ),
    },
    "assignment_confirmations": {
        "create": bind_schema(
            schemas.CreatePhoneConfirmationOperation,
            confirmations.create_phone_confirmation,
        ),
    },
    "tow_events": {
        "create": bind_schema(
            schemas.CreateTowEventOperation, tow_events.create_tow_event
        ),
    },
    "vin_verifications": {
        "create": bind_schema(
            schemas.CreateVinVerificationOperation,
            vin_verifications.create_vin_verification,
        ),
    },
    "police_notifications": {
        "create": bind_schema(
            schemas.CreatePoliceNotificationOperation,
            police_notifications.create_police_notification,
        ),
    },
    "hold_alerts": {
        "update": bind_schema(
            schemas.AcknowledgeHoldAlertOperation, hold_alerts.acknowledge_alert
        ),
    },
    "run_lists": {
        "create": SAVE_RUN_LIST_HANDLER,
        "update": SAVE_RUN_LIST_HANDLER,
        "delete": bind_schema(
            schemas.DeleteRunListOperation, run_lists.delete_run_list
        ),
    },
}


def dispatch_operation(context: OperationContext, envelope: OperationEnvelope) -> None:
    table, op = envelope.table, envelope.op
    if not isinstance(table, str) or table not in HANDLERS_BY_TABLE:
        expected_tables = ", ".join(HANDLERS_BY_TABLE)
        raise InvalidFieldsError({"table": f"must be one of {expected_tables}"})
    handlers_by_op = HANDLERS_BY_TABLE[table]
    if not isinstance(op, str) or op not in handlers_by_op:
        expected_ops = ", ".join(handlers_by_op)
        raise InvalidFieldsError({"op": f"must be one of {expected_ops} for {table}"})
    handlers_by_op[op](context, envelope)
