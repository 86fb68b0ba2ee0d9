from datetime import datetime

from hookline.api.schema_types import DeviceTime, RequiredName
from hookline.assignments.child_schemas import EvidencePayload, EvidenceRecord
from hookline.confirmations.models import ConfirmationMethod, ConfirmationResult


class PhoneConfirmationPayload(EvidencePayload):
    contact_name: RequiredName
    confirmed_at: DeviceTime


class AssignmentConfirmationRecord(EvidenceRecord):
    created_by: str
    method: ConfirmationMethod
    result: ConfirmationResult
    confirmed_at: datetime
    contact_name: str
    voided_at: datetime | None
