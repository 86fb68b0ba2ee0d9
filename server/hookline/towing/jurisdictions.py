"""Apply a state's rule to a tow: when the tow arrives, and when a manager asks."""

from datetime import datetime
from typing import Literal, get_args
from uuid import UUID, uuid5
from zoneinfo import ZoneInfo

import zipcodes
from pydantic import Field

from hookline.access.visibility import require_manager
from hookline.api.errors import NotFoundError
from hookline.api.schema_types import RecordId
from hookline.assignments.address_parsing import parse_locality
from hookline.assignments.children import add_child, find_child, require_child_capacity
from hookline.assignments.custody import estimate_server_time
from hookline.assignments.evidence import find_stored_evidence, get_evidence_assignment
from hookline.assignments.locality_types import StateCode, TimeZoneName
from hookline.assignments.lot_state import update_lot_stay
from hookline.assignments.notice_state import list_tow_records
from hookline.assignments.schemas import (
    EvidenceOperation,
    EvidencePayload,
    EvidenceRecord,
)
from hookline.changes.transaction import ChangeContext
from hookline.database import db
from hookline.models.accounts import Company
from hookline.models.assignments import Assignment
from hookline.models.jurisdictions import (
    DEFAULT_PROPERTY_RETENTION_DAYS,
    JurisdictionRule,
)
from hookline.models.notices import Notice, NoticeType, TowJurisdiction
from hookline.models.towing import Recovery, TowEvent
from hookline.towing.notice_deadlines import compute_due_time

LOCALITY_FIELDS = {"state_code", "time_zone"}


class TowLocalityPayload(EvidencePayload):
    state_code: StateCode | None = Field(
        default=None,
        description="Where the vehicle was taken. Defaults to the primary address's.",
    )
    time_zone: TimeZoneName | None = None


class TowJurisdictionPayload(EvidencePayload):
    tow_id: RecordId
    state_code: StateCode
    time_zone: TimeZoneName


class TowJurisdictionRecord(EvidenceRecord):
    """A copy of the state's rule. A tow's last one is current."""

    created_by: str
    tow_id: str
    state_code: str
    time_zone: str
    police_deadline_minutes: int | None = Field(description="Null if no call is due")
    property_retention_days: int


class CreateTowJurisdictionOperation(EvidenceOperation):
    table: Literal["tow_jurisdictions"]
    op: Literal["create"]
    payload: TowJurisdictionPayload


def apply_initial_rule(
    context: ChangeContext, record: TowEvent | Recovery, locality: TowLocalityPayload
) -> None:
    """Do nothing unless `record` is its tow's first, and the state has a rule."""
    assignment, tow_id = record.assignment, record.tow_id or record.id
    if list_tow_records(assignment, tow_id) != [record]:
        return
    state_code = locality.state_code or get_default_state(assignment)
    if db.session.get(JurisdictionRule, (assignment.company_id, state_code)) is None:
        return
    jurisdiction = TowJurisdiction(
        id=record.id,
        tow_id=tow_id,
        state_code=state_code,
        time_zone=locality.time_zone or get_address_time_zone(assignment),
    )
    add_jurisdiction(context, assignment, jurisdiction)


def get_default_state(assignment: Assignment) -> str:
    """The company's own state keeps an unreadable address from hiding the notices."""
    company = db.session.get_one(Company, assignment.company_id)
    return assignment.primary_address.state or parse_locality(company.address).state


def get_address_time_zone(assignment: Assignment) -> str:
    address = assignment.primary_address
    entries = zipcodes.filter_by(state=address.state, city=address.city)
    names: list[str] = [entry["timezone"] for entry in entries if entry["timezone"]]
    company = db.session.get_one(Company, assignment.company_id)
    return names[0] if names else company.time_zone


def correct_jurisdiction(
    context: ChangeContext, operation: CreateTowJurisdictionOperation
) -> None:
    """Give the tow the current rule of the payload's state, which may be its own."""
    require_manager(context.user)
    if find_stored_evidence(context, TowJurisdiction, operation):
        return
    payload = operation.payload
    assignment = get_evidence_assignment(context, operation)
    if not list_tow_records(assignment, payload.tow_id):
        raise NotFoundError("tow_events", payload.tow_id)
    require_child_capacity(assignment)
    jurisdiction = TowJurisdiction(id=operation.record_id, **dict(payload))
    add_jurisdiction(context, assignment, jurisdiction)


def add_jurisdiction(
    context: ChangeContext, assignment: Assignment, jurisdiction: TowJurisdiction
) -> None:
    rule = get_effective_rule(assignment.company_id, jurisdiction.state_code)
    jurisdiction.police_deadline_minutes = rule.police_deadline_minutes
    jurisdiction.property_retention_days = rule.property_retention_days
    jurisdiction.created_by = context.user.id
    jurisdiction.position = len(assignment.tow_jurisdictions) + 1
    add_child(context, assignment, jurisdiction)
    towed_at = get_tow_time(jurisdiction)
    for notice_type in get_args(NoticeType):
        due_at = compute_due_time(rule, notice_type, towed_at)
        schedule_notice(context, jurisdiction, notice_type, due_at)
    update_lot_stay(assignment)


def get_effective_rule(company_id: str, state_code: str) -> JurisdictionRule:
    """Return the state's rule, or a transient one with the company's defaults."""
    if rule := db.session.get(JurisdictionRule, (company_id, state_code)):
        return rule
    company = db.session.get_one(Company, company_id)
    return JurisdictionRule(
        police_deadline_minutes=company.police_deadline_minutes,
        property_retention_days=DEFAULT_PROPERTY_RETENTION_DAYS,
    )


def get_tow_time(jurisdiction: TowJurisdiction) -> datetime:
    """Return the local time of the tow."""
    record = list_tow_records(jurisdiction.assignment, jurisdiction.tow_id)[0]
    return estimate_server_time(record).astimezone(ZoneInfo(jurisdiction.time_zone))


def schedule_notice(
    context: ChangeContext,
    jurisdiction: TowJurisdiction,
    notice_type: NoticeType,
    due_at: datetime | None,
) -> None:
    assignment, tow_id = jurisdiction.assignment, jurisdiction.tow_id
    # Deterministic, so that events that are resent after a restore find their notice.
    notice_id = str(uuid5(UUID(assignment.id), f"{tow_id}:{notice_type}"))
    if notice := find_child(assignment.notices, notice_id):
        notice.is_required = due_at is not None
        notice.due_at = due_at or notice.due_at
    elif due_at:
        notice = Notice(
            id=notice_id,
            tow_id=tow_id,
            notice_type=notice_type,
            due_at=due_at,
            is_required=True,
            created_by=context.user.id,
        )
        add_child(context, assignment, notice)
