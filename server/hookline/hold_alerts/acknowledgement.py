"""A hold alert's record, and the operation that acknowledges it."""

from datetime import datetime
from typing import Literal

from hookline.access.visibility import get_visible_hold_alert
from hookline.api.errors import ForbiddenError
from hookline.api.schema_types import DeviceTime, RequestSchema, ResponseSchema
from hookline.changes.operations import Operation
from hookline.changes.transaction import ChangeContext
from hookline.clock import get_current_time
from hookline.models.hold_alerts import HoldAlertReason


class HoldAlertAcknowledgementPayload(RequestSchema):
    acknowledged_at: DeviceTime


class HoldAlertRecord(ResponseSchema):
    id: str
    agent_id: str
    assignment_id: str
    reason: HoldAlertReason
    case_number: str
    asset_summary: str
    plate: str | None
    note: str
    created_at: datetime
    stored_at: datetime | None
    acknowledged_at: datetime | None
    acknowledgement_received_at: datetime | None
    superseded_at: datetime | None
    sms_sent_at: datetime | None
    sms_failed_at: datetime | None
    manager_sms_sent_at: datetime | None
    change_sequence: int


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
