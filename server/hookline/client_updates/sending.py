"""Hand each queued e-mail to the SMTP server at most once.

A job can run twice, so it commits the status `sending` before it connects. Only a
reply that proves the message was not accepted queues it again.
"""

import logging
from datetime import datetime, timedelta

from sqlalchemy import func, select, update

from hookline.changes.transaction import begin_company_transaction
from hookline.client_updates.automatic import (
    find_wait_reason,
    get_current_client,
    get_source,
    is_outdated,
)
from hookline.client_updates.composition import compose_mail
from hookline.client_updates.schedule import cancel_obsolete_updates
from hookline.clock import get_current_time
from hookline.database import begin_transaction, db
from hookline.documents.service import create_recovery_report
from hookline.job_queue import enqueue_job
from hookline.messaging.senders import (
    DeliveryError,
    FormattedMail,
    MessageRejectedError,
    PdfAttachment,
    UnknownDeliveryError,
    get_message_senders,
)
from hookline.models.accounts import User
from hookline.models.client_updates import ClientEmail, ClientEmailReason, ClientUpdate

QUEUED_EMAIL_SCAN_INTERVAL = timedelta(seconds=3)
RETRY_DELAY = timedelta(minutes=1)
# Longer than a job's timeout, so the job that set `sending` has ended.
SENDING_TIMEOUT = timedelta(minutes=2)
MAX_ATTEMPT_COUNT = 10
# Base64 adds a third, and many mail servers accept 20 MB.
MAX_REPORT_BYTES = 14_000_000

logger = logging.getLogger(__name__)


def scan_queued_emails() -> None:
    """Approval never waits for Redis, and a job that Redis lost is queued again."""
    now = get_current_time()
    due_ids = []
    with begin_transaction():
        emails = db.session.scalars(
            select(ClientEmail)
            .where(ClientEmail.status.in_(["queued", "sending"]))
            .order_by(ClientEmail.created_at)
            .with_for_update(skip_locked=True)
        )
        for email in emails.all():
            if email.status == "queued" and email.enqueue_at <= now:
                email.enqueue_at = now + RETRY_DELAY
                due_ids.append(email.id)
            if (
                email.status == "sending"
                and email.status_changed_at < now - SENDING_TIMEOUT
            ):
                email.set_status("unknown", "interrupted")
    for email_id in due_ids:
        enqueue_job(send_client_email, email_id, expires_at=now + RETRY_DELAY)


def send_client_email(email_id: str) -> None:
    with begin_transaction():
        email = lock_email(email_id)
        if not (check_sendable(email) and count_attempt(email)):
            return
    attachment = None
    if email.kind == "recovery_report":
        attachment = render_attachment(email)
        if attachment is None:
            return
    with begin_transaction():
        # The assignment can change while its report is rendered.
        email = lock_email(email_id)
        if not check_sendable(email) or email.recipient is None:
            return
        client = get_current_client(email.client_id)
        mail = compose_mail(email, client, email.recipient, attachment)
        email.set_status("sending")
    deliver_mail(email, mail)


def lock_email(email_id: str) -> ClientEmail:
    db.session.expire_all()
    return db.session.get_one(ClientEmail, email_id, with_for_update=True)


def check_sendable(email: ClientEmail) -> bool:
    """Return whether `email` is still queued, after any change that rules it out."""
    if email.status != "queued":
        return False
    email.recipient = get_current_client(email.client_id).email
    if email.kind == "updates":
        detach_obsolete_updates(email)
        is_obsolete = email.update_count == 0
    else:
        is_obsolete = is_outdated(email)
    if is_obsolete:
        email.set_status("canceled", "outdated")
    elif wait_reason := find_wait_reason(email):
        email.set_status("waiting", wait_reason)
    elif email.recipient is None:
        email.set_status("failed", "no_address")
    return email.status == "queued"


def detach_obsolete_updates(email: ClientEmail) -> None:
    cancel_obsolete_updates(email.company_id)
    email_key = {"company_id": email.company_id, "email_id": email.id}
    db.session.connection().execute(
        update(ClientUpdate).filter_by(**email_key, is_open=None).values(email_id=None)
    )
    email.update_count = db.session.execute(
        select(func.count()).select_from(ClientUpdate).filter_by(**email_key)
    ).scalar_one()


def count_attempt(email: ClientEmail) -> bool:
    """Counted before rendering, so that a report that kills its worker stops too."""
    if email.attempt_count >= MAX_ATTEMPT_COUNT:
        email.set_status("failed", email.reason or "render_failed", email.smtp_reply)
        return False
    email.attempt_count += 1
    return True


def render_attachment(email: ClientEmail) -> PdfAttachment | None:
    """Return the recovery report, or mark `email` as failed."""
    try:
        attachment = render_report(email)
    except Exception:
        logger.exception("cannot render the report of client e-mail %s", email.id)
        fail_queued_email(email.id, "render_failed")
        return None
    if len(attachment.content) > MAX_REPORT_BYTES:
        fail_queued_email(email.id, "report_too_large")
        return None
    return attachment


def render_report(email: ClientEmail) -> PdfAttachment:
    managers = select(User).filter_by(company_id=email.company_id, role="manager")
    manager = db.session.scalars(managers.limit(1)).one()
    assignment = get_source(email).assignment
    report = create_recovery_report(
        manager, assignment.id, include_internal_notes=False
    )
    name = f"recovery-report-{assignment.client_reference}.pdf"
    return PdfAttachment(name, report.content)


def fail_queued_email(email_id: str, reason: ClientEmailReason) -> None:
    with begin_transaction():
        email = lock_email(email_id)
        if email.status == "queued":
            email.set_status("failed", reason)


def deliver_mail(email: ClientEmail, mail: FormattedMail) -> None:
    try:
        get_message_senders().mail.send_formatted_mail(mail)
    except DeliveryError as error:
        logger.warning("client e-mail %s: %s", email.id, error)
        with begin_transaction():
            record_failure(lock_email(email.id), error)
    else:
        with begin_company_transaction(email.company_id):
            lock_email(email.id).set_status("accepted")
            mark_updates_sent(email, get_current_time())


def record_failure(email: ClientEmail, error: DeliveryError) -> None:
    if isinstance(error, UnknownDeliveryError):
        email.set_status("unknown", "interrupted")
    elif isinstance(error, MessageRejectedError):
        email.set_status("failed", "rejected", error.reply)
    elif email.status == "sending":
        email.set_status("queued", "unreachable", error.reply)


def mark_updates_sent(email: ClientEmail, sent_at: datetime) -> None:
    """Needs the company's lock: the foreign key check locks each assignment."""
    db.session.connection().execute(
        update(ClientUpdate)
        .filter_by(company_id=email.company_id, email_id=email.id)
        .values(sent_at=sent_at)
    )
