from datetime import datetime

from hookline.api.schema_types import DeviceTime, Name, RequiredName
from hookline.assignments.child_schemas import EvidencePayload, EvidenceRecord


class PoliceNotificationPayload(EvidencePayload):
    agency: RequiredName
    officer: Name = ""
    reference: Name = ""
    notified_at: DeviceTime


class PoliceNotificationRecord(EvidenceRecord):
    created_by: str
    agency: str
    officer: str
    reference: str
    notified_at: datetime
