"""Handler of the operation that acknowledges a hold alert."""

from hookline.api.errors import ForbiddenError
from hookline.hold_alerts.access import get_visible_hold_alert
from hookline.sync.operation_context import OperationContext
from hookline.sync.operation_schemas import AcknowledgeHoldAlertOperation


def acknowledge_alert(
    context: OperationContext, operation: AcknowledgeHoldAlertOperation
) -> None:
    alert = get_visible_hold_alert(context.user, operation.record_id)
    if alert.agent_id != context.user.id:
        raise ForbiddenError(f"only its agent may acknowledge hold alert {alert.id}")
    if alert.acknowledged_at is None:
        alert.acknowledged_at = operation.payload.acknowledged_at
        context.transaction.mark_changed(alert)
