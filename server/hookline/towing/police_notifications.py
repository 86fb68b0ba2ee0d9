"""Police notifications of a recovery."""

from datetime import datetime
from typing import Literal

from hookline.api.schema_types import DeviceTime, Name, RequiredName
from hookline.assignments.evidence import (
    add_evidence,
    find_stored_evidence,
    get_evidence_assignment,
)
from hookline.assignments.schemas import (
    EvidenceOperation,
    EvidencePayload,
    EvidenceRecord,
)
from hookline.changes.transaction import ChangeContext
from hookline.models.towing import PoliceNotification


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


class CreatePoliceNotificationOperation(EvidenceOperation):
    table: Literal["police_notifications"]
    op: Literal["create"]
    payload: PoliceNotificationPayload


def create_police_notification(
    context: ChangeContext, operation: CreatePoliceNotificationOperation
) -> None:
    if find_stored_evidence(context, PoliceNotification, operation):
        return
    assignment = get_evidence_assignment(context, operation)
    notification = PoliceNotification(
        id=operation.record_id, created_by=context.user.id, **dict(operation.payload)
    )
    add_evidence(context, assignment, notification)
