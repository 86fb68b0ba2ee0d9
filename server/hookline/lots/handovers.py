"""Check that a vehicle may leave its lot, and record that it has."""

import re
from datetime import date, datetime
from typing import Literal
from zoneinfo import ZoneInfo

from pydantic import Field, field_validator

from hookline import limits
from hookline.access.visibility import (
    get_visible_assignment,
    get_visible_storage_lot,
    require_manager,
)
from hookline.api.errors import InvalidFieldsError
from hookline.api.schema_types import DeviceTime, Identifier, RecordId, RequiredName
from hookline.assignments.children import get_referenced_child
from hookline.assignments.evidence import find_stored_evidence
from hookline.assignments.late_operations import FlaggedRejectionError
from hookline.assignments.release_state import ReleaseState, get_release_state
from hookline.assignments.schemas import (
    EvidenceOperation,
    EvidencePayload,
    EvidenceRecord,
)
from hookline.assignments.timeline import add_note, create_entry
from hookline.assignments.voided_tows import end_voided_tows
from hookline.changes.operations import DuplicateIdError
from hookline.changes.transaction import ChangeContext, begin_company_transaction
from hookline.database import db
from hookline.lots.records import (
    add_lot_record,
    get_towed_assignment,
    validate_photo_id,
)
from hookline.models.accounts import Company, User
from hookline.models.assignments import Assignment, TimelineNoteKind
from hookline.models.lots import CustodyEvent
from hookline.models.releases import (
    AssetCheckMethod,
    Handover,
    IdDocumentType,
    RecipientType,
)

CUSTODY_EVENT_FIELDS = {"at", "tow_id", "storage_lot_id", "key_count"}
ID_NUMBER_PATTERN = re.compile(r"[0-9]{3}")
# What an accepted handover finds when a restore has lost the records before it.
STATES_AFTER_RESTORE: set[ReleaseState] = {"other_epoch", "missing", "not_stored"}


class HandoverPayload(EvidencePayload):
    at: DeviceTime
    tow_id: RecordId
    storage_lot_id: RecordId
    key_count: int = Field(ge=0, le=limits.MAX_KEY_COUNT)
    authorization_id: RecordId
    recipient_type: RecipientType
    recipient_name: RequiredName = Field(description="Never the number of their ID")
    id_document_type: IdDocumentType
    asset_check_method: AssetCheckMethod
    observed_identifier: Identifier = Field(description="Empty only for `description`")
    signature_photo_id: RecordId
    photo_ids: list[RecordId] = Field(max_length=limits.MAX_HANDOVER_PHOTOS)
    confirmed_at: DeviceTime | None = Field(
        description="`checked_at` of a valid release check, or null without an answer"
    )

    @field_validator("recipient_name")
    @classmethod
    def reject_id_number(cls, name: str) -> str:
        if ID_NUMBER_PATTERN.search(name):
            raise ValueError("must not contain 3 consecutive digits")
        return name


class HandoverRecord(EvidenceRecord):
    """The custody event with the same id has its time, lot and keys."""

    created_by: str
    authorization_id: str
    recipient_type: RecipientType
    recipient_name: str
    id_document_type: IdDocumentType
    asset_check_method: AssetCheckMethod
    observed_identifier: str
    signature_photo_id: str
    photo_ids: list[str]
    confirmed_at: datetime | None


class CreateHandoverOperation(EvidenceOperation):
    table: Literal["handovers"]
    op: Literal["create"]
    payload: HandoverPayload


def get_company_date(company_id: str, time: datetime) -> date:
    time_zone = db.session.get_one(Company, company_id).time_zone
    return time.astimezone(ZoneInfo(time_zone)).date()


def check_release(
    user: User, assignment_id: str, authorization_id: str, checked_at: datetime
) -> ReleaseState:
    """Read under the company lock, so that a hold in progress precedes the answer."""
    require_manager(user)
    with begin_company_transaction(user.company_id):
        assignment = get_visible_assignment(user, assignment_id)
        local_date = get_company_date(user.company_id, checked_at)
        return get_release_state(assignment, authorization_id, local_date)


def create_handover(context: ChangeContext, operation: CreateHandoverOperation) -> None:
    """The vehicle has left, so an unauthorized handover is stored and flagged."""
    require_manager(context.user)
    if find_stored_evidence(context, Handover, operation):
        return
    payload, record_id = operation.payload, operation.record_id
    assignment = get_towed_assignment(context, payload.assignment_id)
    try:
        validate_handover(context.user, assignment, operation)
    except InvalidFieldsError as error:
        raise FlaggedRejectionError(
            error, assignment, "rejected_handover", operation
        ) from error
    flag_release_state(context, assignment, operation)
    flag_identifier_mismatch(context, assignment, operation)
    event_fields = payload.model_dump(include=CUSTODY_EVENT_FIELDS)
    event = CustodyEvent(id=record_id, event_type="release", **event_fields)
    add_lot_record(context, assignment, event)
    handover_fields = payload.model_dump(exclude=CUSTODY_EVENT_FIELDS)
    add_lot_record(context, assignment, Handover(id=record_id, **handover_fields))
    end_voided_tows(context, assignment)


def validate_handover(
    user: User, assignment: Assignment, operation: CreateHandoverOperation
) -> None:
    payload = operation.payload
    if db.session.get(CustodyEvent, operation.record_id):
        raise DuplicateIdError("custody_events", operation.record_id)
    get_visible_storage_lot(user, payload.storage_lot_id)
    validate_photo_id(assignment, payload.signature_photo_id, "signature")
    for photo_id in payload.photo_ids:
        get_referenced_child(assignment.photos, photo_id, field="photo_ids")
    method = payload.asset_check_method
    if method != "description" and not payload.observed_identifier:
        reason = f"is required when asset_check_method is {method}"
        raise InvalidFieldsError({"observed_identifier": reason})


def flag_release_state(
    context: ChangeContext, assignment: Assignment, operation: CreateHandoverOperation
) -> None:
    """Call before the handover is stored. A hold may also follow a valid check."""
    payload = operation.payload
    local_date = get_company_date(
        assignment.company_id, payload.confirmed_at or payload.at
    )
    state = get_release_state(assignment, payload.authorization_id, local_date)
    if context.was_accepted and state in STATES_AFTER_RESTORE:
        state = "valid"
    entries = [
        create_entry("recipient_name", payload.recipient_name),
        create_entry("at", payload.at),
    ]
    kind: TimelineNoteKind
    if state == "handed_over":
        kind = "duplicate_handover"
    elif state != "valid":
        kind = "unauthorized_handover"
        entries.append(create_entry("release_state", state))
    elif payload.confirmed_at is None:
        kind = "unconfirmed_handover"
    else:
        return
    source = (operation.table, operation.record_id)
    add_note(context, assignment, kind, entries, source=source)


def flag_identifier_mismatch(
    context: ChangeContext, assignment: Assignment, operation: CreateHandoverOperation
) -> None:
    """The phone may have compared the reading with a VIN that has since been edited."""
    observed_identifier = operation.payload.observed_identifier
    vin = assignment.vin
    if vin and not (observed_identifier and vin.endswith(observed_identifier)):
        entries = [
            create_entry("observed_vin", observed_identifier),
            create_entry("expected_vin", vin),
        ]
        source = (operation.table, operation.record_id)
        add_note(context, assignment, "vin_mismatch", entries, source=source)
