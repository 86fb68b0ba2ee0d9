"""Police notifications of a recovery."""

from datetime import datetime
from typing import Literal

from pydantic import Field

from hookline.api.schema_types import DeviceTime, Name, RequiredName
from hookline.assignments.contacts import E164Number
from hookline.assignments.evidence import find_stored_evidence
from hookline.assignments.late_operations import resolve_event_assignment
from hookline.assignments.schemas import EvidenceOperation
from hookline.changes.transaction import ChangeContext
from hookline.models.towing import PoliceNotification
from hookline.towing.police_agencies import save_police_agency
from hookline.towing.tow_records import (
    TowEvidencePayload,
    TowEvidenceRecord,
    add_tow_record,
)


class PoliceNotificationPayload(TowEvidencePayload):
    agency: RequiredName
    agency_phone: E164Number | None = Field(
        default=None, description="Stored in the company's `police_agencies`"
    )
    officer: Name = ""
    reference: Name = ""
    notified_at: DeviceTime


class PoliceNotificationRecord(TowEvidenceRecord):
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
    payload = operation.payload
    assignment = resolve_event_assignment(context, payload.assignment_id)
    notification = PoliceNotification(
        id=operation.record_id,
        created_by=context.user.id,
        **payload.model_dump(exclude={"agency_phone"}),
    )
    add_tow_record(context, assignment, notification)
    if phone := payload.agency_phone:
        save_police_agency(context, assignment, payload.agency, phone=phone)
