"""Handler of the operation that records a police notification."""

from hookline.assignments.evidence import (
    add_evidence,
    find_stored_evidence,
    get_evidence_assignment,
)
from hookline.police_notifications.models import PoliceNotification
from hookline.sync.operation_context import OperationContext
from hookline.sync.operation_schemas import CreatePoliceNotificationOperation


def create_police_notification(
    context: OperationContext, operation: CreatePoliceNotificationOperation
) -> None:
    if find_stored_evidence(context, PoliceNotification, operation):
        return
    assignment = get_evidence_assignment(context, operation)
    notification = PoliceNotification(
        id=operation.record_id, created_by=context.user.id, **dict(operation.payload)
    )
    add_evidence(context, assignment, notification)
