"""Decide which hooks, recoveries and corrections are e-mailed to their client.

A scheduled scan drives it, so recording a tow runs no extra statement.
"""

from datetime import datetime, timedelta
from typing import TypeVar

from sqlalchemy import ColumnElement, Select, exists, or_, select

from hookline.assignments.client_lookup import resolve_merge
from hookline.assignments.custody import estimate_server_time, is_released
from hookline.clock import get_current_time
from hookline.database import begin_transaction, db
from hookline.models.accounts import Company
from hookline.models.assignments import WITHDRAWN_STATUSES, Assignment
from hookline.models.client_updates import (
    ClientEmail,
    ClientEmailKind,
    ClientEmailReason,
)
from hookline.models.clients import Client
from hookline.models.towing import Recovery, TowEvent, VoidedRecovery

TOW_EMAIL_SCAN_INTERVAL = timedelta(seconds=10)
MAX_TOW_RECORD_AGE = timedelta(days=7)
IS_POSSIBLY_SENT = ClientEmail.status.in_(["accepted", "unknown"])

EmailSource = TowEvent | Recovery | VoidedRecovery
Source = TypeVar("Source", TowEvent, Recovery)


def scan_tow_emails() -> None:
    subscribed_company_ids = select(Client.company_id).where(
        or_(
            Client.hook_emails_enabled_at.is_not(None),
            Client.report_emails_enabled_at.is_not(None),
        )
    )
    for company_id in db.session.scalars(subscribed_company_ids.distinct()).all():
        create_tow_emails(company_id)
    sender_company_ids = select(ClientEmail.company_id).where(IS_POSSIBLY_SENT)
    for company_id in db.session.scalars(sender_company_ids.distinct()).all():
        create_correction_emails(company_id)
    update_waiting_emails()


def create_tow_emails(company_id: str) -> None:
    hooks = select_unmailed_records(TowEvent, company_id).where(
        build_recent_condition(),
        TowEvent.received_at >= Client.hook_emails_enabled_at,
        TowEvent.event_type == "hooked",
        ~TowEvent.is_implied,
    )
    recoveries = select_unmailed_records(Recovery, company_id).where(
        build_recent_condition(),
        Recovery.received_at >= Client.report_emails_enabled_at,
    )
    for hook in db.session.scalars(hooks).all():
        create_email("hook", hook, estimate_server_time(hook))
    for recovery in db.session.scalars(recoveries).all():
        create_email("recovery_report", recovery, estimate_server_time(recovery))


def create_correction_emails(company_id: str) -> None:
    """Correct a hook or report for the client that got it, even after an opt-out."""
    sent_emails = exists().where(
        ClientEmail.company_id == Assignment.company_id,
        ClientEmail.assignment_id == Assignment.id,
        ClientEmail.client_id == Assignment.client_id,
        IS_POSSIBLY_SENT,
    )
    releases = select_unmailed_records(TowEvent, company_id).where(
        TowEvent.event_type == "released",
        sent_emails.where(
            ClientEmail.kind == "hook",
            or_(TowEvent.tow_id.is_(None), TowEvent.tow_id == ClientEmail.source_id),
        ),
    )
    voids = (
        select(VoidedRecovery)
        .join(VoidedRecovery.assignment)
        .where(
            VoidedRecovery.company_id == company_id,
            sent_emails.where(ClientEmail.source_id == VoidedRecovery.id),
            ~exists().where(
                ClientEmail.source_id == VoidedRecovery.id,
                ClientEmail.kind == "release",
            ),
        )
    )
    # A void adds a release to an assignment that may have been closed long ago.
    is_voided = Assignment.id.in_(
        select(VoidedRecovery.assignment_id).filter_by(company_id=company_id)
    )
    for condition in (build_recent_condition(), is_voided):
        for release in db.session.scalars(releases.where(condition)).all():
            create_email("release", release, estimate_server_time(release))
    for void in db.session.scalars(voids).all():
        create_email("release", void, void.voided_at)


def build_recent_condition() -> ColumnElement[bool]:
    """With it, the archive's index bounds a scan."""
    cutoff = get_current_time() - MAX_TOW_RECORD_AGE
    return or_(Assignment.closed_at.is_(None), Assignment.closed_at > cutoff)


def select_unmailed_records(model: type[Source], company_id: str) -> Select[Source]:
    cutoff = get_current_time() - MAX_TOW_RECORD_AGE
    return (
        select(model)
        .join(model.assignment)
        .join(Client, Client.id == Assignment.client_id)
        .where(
            Assignment.company_id == company_id,
            model.received_at > cutoff,
            ~exists().where(ClientEmail.source_id == model.id),
        )
    )


def create_email(
    kind: ClientEmailKind, source: EmailSource, occurred_at: datetime
) -> None:
    restored_at = db.session.get_one(Company, source.company_id).restored_at
    # The restore may have lost the row of an e-mail that was sent.
    may_be_sent = restored_at and occurred_at < restored_at
    with begin_transaction():
        db.session.add(
            ClientEmail(
                company_id=source.company_id,
                client_id=source.assignment.client_id,
                kind=kind,
                assignment_id=source.assignment_id,
                source_id=source.id,
                status="unknown" if may_be_sent else "queued",
                reason="restored" if may_be_sent else None,
            )
        )


def update_waiting_emails() -> None:
    waiting_emails = select(ClientEmail).filter_by(status="waiting")
    for email in db.session.scalars(waiting_emails).all():
        if is_outdated(email) or find_wait_reason(email) != email.reason:
            with begin_transaction():
                db.session.refresh(email, with_for_update=True)
                if email.status == "waiting":
                    email.set_status("queued")
                    email.enqueue_at = get_current_time()


def get_source(email: ClientEmail) -> EmailSource:
    if email.kind == "recovery_report":
        return db.session.get_one(Recovery, email.source_id)
    void = db.session.get(VoidedRecovery, email.source_id)
    return void or db.session.get_one(TowEvent, email.source_id)


def get_current_client(client_id: str) -> Client:
    return resolve_merge(db.session.get_one(Client, client_id))


def is_outdated(email: ClientEmail) -> bool:
    """Return whether an automatic e-mail has become untrue, or is not this client's."""
    if email.kind == "recovery_report" and not db.session.get(
        Recovery, email.source_id
    ):
        # Voiding a recovery deletes its row.
        return True
    source, client = get_source(email), get_current_client(email.client_id)
    assignment = source.assignment
    if get_current_client(assignment.client_id) is not client:
        return True
    if email.kind == "release":
        return False
    if is_released(source, assignment.tow_events):
        return True
    if email.kind == "hook":
        return not client.gets_hook_emails
    return not client.gets_report_emails


def find_wait_reason(email: ClientEmail) -> ClientEmailReason | None:
    """A manager who approves the e-mail overrides the wait."""
    if email.approved_by or email.kind == "release":
        return None
    assignment = get_source(email).assignment
    is_stopped = assignment.status in WITHDRAWN_STATUSES and not assignment.recovery
    if is_stopped or any(
        note.is_flagged and note.resolved_at is None
        for note in assignment.timeline_notes
    ):
        return "flagged"
    if email.kind == "recovery_report" and any(
        photo.remote_id is None and photo.withdrawn_at is None
        for photo in assignment.photos
        if photo.photo_type in ("asset", "signature")
        and photo.id not in assignment.voided_evidence_ids
    ):
        return "photos_missing"
    return None
