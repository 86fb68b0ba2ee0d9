"""Address a notice, record that it was sent or is not needed, and revert either."""

from datetime import datetime
from itertools import takewhile
from typing import Literal

from pydantic import Field

from hookline.access.visibility import require_manager
from hookline.api.errors import InvalidFieldsError, NotFoundError
from hookline.api.schema_types import (
    Address,
    DeviceTime,
    Identifier,
    Name,
    Note,
    RecordId,
)
from hookline.assignments.children import find_child
from hookline.assignments.evidence import (
    add_evidence,
    find_stored_evidence,
    get_evidence_assignment,
)
from hookline.assignments.lot_state import update_lot_stay
from hookline.assignments.notice_state import list_notice_events
from hookline.assignments.schemas import (
    ChildRecord,
    EvidenceOperation,
    EvidencePayload,
    EvidenceRecord,
)
from hookline.changes.transaction import ChangeContext
from hookline.models.notices import (
    DeliveryMethod,
    Notice,
    NoticeEvent,
    NoticeEventType,
    NoticeType,
)
from hookline.towing.police_agencies import save_police_agency

REQUIRED_FIELDS_BY_EVENT_TYPE = {
    "addressed": ["recipient_name", "recipient_address"],
    "sent": ["delivery_method"],
    "waived": ["note"],
    "reverted": ["reverted_event_id"],
}


class NoticeRecord(ChildRecord):
    tow_id: str
    notice_type: NoticeType
    due_at: datetime
    canceled_at: datetime | None = Field(description="Set while it is not owed")


class NoticeEventPayload(EvidencePayload):
    notice_id: RecordId
    event_type: Literal["addressed", "sent", "waived", "reverted"]
    at: DeviceTime
    recipient_name: Name = ""
    recipient_address: Address = ""
    delivery_method: DeliveryMethod | None = None
    tracking_number: Identifier = ""
    note: Note = ""
    reverted_event_id: RecordId | None = None


class NoticeEventRecord(EvidenceRecord):
    created_by: str
    notice_id: str
    event_type: NoticeEventType
    at: datetime
    recipient_name: str
    recipient_address: str
    delivery_method: DeliveryMethod | None
    tracking_number: str
    note: str
    reverted_event_id: str | None
    file_sha256: str | None = Field(description="Of the PDF that was printed or sent")


class CreateNoticeEventOperation(EvidenceOperation):
    table: Literal["notice_events"]
    op: Literal["create"]
    payload: NoticeEventPayload


def create_notice_event(
    context: ChangeContext, operation: CreateNoticeEventOperation
) -> None:
    """A second `sent` is stored too, and so is one for a canceled notice."""
    require_manager(context.user)
    if find_stored_evidence(context, NoticeEvent, operation):
        return
    payload = operation.payload
    assignment = get_evidence_assignment(context, operation)
    notice = find_child(assignment.notices, payload.notice_id)
    if notice is None:
        raise NotFoundError("notices", payload.notice_id)
    validate_event(notice, payload)
    event = NoticeEvent(id=operation.record_id, **dict(payload))
    if payload.event_type == "sent":
        attach_printed_file(notice, event)
    add_notice_event(context, notice, event)
    update_lot_stay(assignment)
    if payload.event_type == "addressed" and notice.notice_type == "police":
        name, address = payload.recipient_name, payload.recipient_address
        save_police_agency(context, assignment, name, address=address)


def validate_event(notice: Notice, payload: NoticeEventPayload) -> None:
    event_type, reverted_id = payload.event_type, payload.reverted_event_id
    errors = {
        field: f"is required when event_type is {event_type}"
        for field in REQUIRED_FIELDS_BY_EVENT_TYPE[event_type]
        if not getattr(payload, field)
    }
    if reverted_id and event_type != "reverted":
        errors["reverted_event_id"] = f"must be null when event_type is {event_type}"
    if errors:
        raise InvalidFieldsError(errors)
    if reverted_id and not find_child(list_notice_events(notice), reverted_id):
        raise NotFoundError("notice_events", reverted_id)


def list_prints(notice: Notice) -> list[NoticeEvent]:
    """Return the prints since the notice was last addressed, newest first."""
    events = takewhile(
        lambda row: row.event_type != "addressed", reversed(list_notice_events(notice))
    )
    return [row for row in events if row.event_type == "printed"]


def attach_printed_file(notice: Notice, sending: NoticeEvent) -> None:
    """Select the last file printed by `sending.at`, or else the first."""
    if prints := list_prints(notice):
        source = next((row for row in prints if row.at <= sending.at), prints[-1])
        sending.file_sha256 = source.file_sha256
        sending.recipient_name = source.recipient_name
        sending.recipient_address = source.recipient_address


def add_notice_event(
    context: ChangeContext, notice: Notice, event: NoticeEvent
) -> None:
    event.notice_id = notice.id
    event.created_by = context.user.id
    event.position = len(notice.assignment.notice_events) + 1
    add_evidence(context, notice.assignment, event)
