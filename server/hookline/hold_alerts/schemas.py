from datetime import datetime

from hookline.api.schema_types import DeviceTime, RequestSchema, ResponseSchema
from hookline.hold_alerts.models import HoldAlertReason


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
    acknowledged_at: datetime | None
    sms_sent_at: datetime | None
    change_sequence: int
