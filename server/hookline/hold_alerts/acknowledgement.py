"""The operation that acknowledges a hold alert."""

from typing import Literal

from hookline.access.visibility import get_visible_hold_alert
from hookline.api.errors import ForbiddenError
from hookline.api.schema_types import DeviceTime, RequestSchema
from hookline.changes.operations import Operation
from hookline.changes.transaction import ChangeContext
from hookline.clock import get_current_time


class HoldAlertAcknowledgementPayload(RequestSchema):
    acknowledged_at: DeviceTime


class AcknowledgeHoldAlertOperation(Operation):
    table: Literal["hold_alerts"]
    op: Literal["update"]
    payload: HoldAlertAcknowledgementPayload


def acknowledge_alert(
    context: ChangeContext, operation: AcknowledgeHoldAlertOperation
) -> None:
    alert = get_visible_hold_alert(context.user, operation.record_id)
    if alert.agent_id != context.user.id:
        raise ForbiddenError(f"only its agent may acknowledge hold alert {alert.id}")
    if alert.acknowledged_at is None:
        alert.acknowledged_at = operation.payload.acknowledged_at
        alert.acknowledgement_received_at = get_current_time()
        context.transaction.mark_changed(alert)
