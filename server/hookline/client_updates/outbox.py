"""List a company's e-mails, and apply a manager's decision about one."""

from datetime import timedelta

from sqlalchemy import ColumnElement, and_, func, or_, select

from hookline.access.visibility import get_record
from hookline.changes.transaction import begin_company_transaction
from hookline.client_updates.approval import clear_unedited_text
from hookline.client_updates.schemas import (
    ApprovedUpdate,
    ClientEmailActionRequest,
    ClientEmailRecord,
)
from hookline.client_updates.sending import mark_updates_sent
from hookline.clock import get_current_time
from hookline.database import begin_transaction, db
from hookline.models.accounts import User
from hookline.models.assignments import Assignment
from hookline.models.client_updates import (
    UNSENT_EMAIL_STATUSES,
    ClientEmail,
    ClientUpdate,
)

MAX_LISTED_EMAIL_COUNT = 100
MAX_LISTED_UPDATE_COUNT = 50
# An e-mail that has waited this long, as for photos, needs a manager's decision.
WAIT_TIMEOUT = timedelta(hours=12)


def build_action_required_condition() -> ColumnElement[bool]:
    return or_(
        ClientEmail.status.in_(["failed", "unknown"]),
        and_(
            ClientEmail.status == "waiting",
            ClientEmail.created_at < get_current_time() - WAIT_TIMEOUT,
        ),
    )


def count_action_required_emails(manager: User) -> int:
    return db.session.execute(
        select(func.count()).where(
            ClientEmail.company_id == manager.company_id,
            build_action_required_condition(),
        )
    ).scalar_one()


def list_emails(manager: User) -> list[ClientEmailRecord]:
    is_action_required = build_action_required_condition()
    statement = (
        select(
            ClientEmail.__table__,
            Assignment.case_number,
            is_action_required.label("is_action_required"),
        )
        .outerjoin(Assignment, Assignment.id == ClientEmail.assignment_id)
        .where(ClientEmail.company_id == manager.company_id)
        .order_by(ClientEmail.created_at.desc())
        .limit(MAX_LISTED_EMAIL_COUNT)
    )
    rows_by_id = {
        row.id: row
        for query in (statement.where(is_action_required), statement)
        for row in db.session.execute(query)
    }
    return [ClientEmailRecord.model_validate(row) for row in rows_by_id.values()]


def get_visible_email(manager: User, email_id: str) -> ClientEmail:
    emails = select(ClientEmail).filter_by(company_id=manager.company_id)
    return get_record(emails, email_id)


def list_approved_updates(email: ClientEmail) -> list[ApprovedUpdate]:
    rows = db.session.execute(
        select(ClientUpdate.id, ClientUpdate.text, Assignment.case_number)
        .join(Assignment, Assignment.id == ClientUpdate.assignment_id)
        .where(
            ClientUpdate.company_id == email.company_id,
            ClientUpdate.email_id == email.id,
        )
        .order_by(Assignment.client_reference)
        .limit(MAX_LISTED_UPDATE_COUNT)
    )
    return [ApprovedUpdate.model_validate(row) for row in rows]


def apply_email_action(
    manager: User, email: ClientEmail, request: ClientEmailActionRequest
) -> bool:
    """Return False for a repeated request, or one about an earlier status."""
    if request.action == "mark_received":
        with begin_company_transaction(email.company_id):
            if not lock_if_unchanged(email, request) or email.status != "unknown":
                return False
            mark_updates_sent(email, email.status_changed_at)
            email.set_status("accepted", email.reason)
        return True
    with begin_transaction():
        if not lock_if_unchanged(email, request):
            return False
        if email.status not in (*UNSENT_EMAIL_STATUSES, "unknown"):
            return False
        if request.action == "send":
            requeue_email(manager, email)
        else:
            cancel_email(email)
    return True


def lock_if_unchanged(email: ClientEmail, request: ClientEmailActionRequest) -> bool:
    db.session.refresh(email, with_for_update=True)
    return email.status_changed_at == request.status_changed_at


def requeue_email(manager: User, email: ClientEmail) -> None:
    email.set_status("queued")
    email.approved_by = manager.id
    email.attempt_count = 0
    email.enqueue_at = get_current_time()


def cancel_email(email: ClientEmail) -> None:
    """Its updates become drafts again, with their edits."""
    email.set_status("canceled", "dismissed")
    updates = select(ClientUpdate).filter_by(
        company_id=email.company_id, email_id=email.id
    )
    for update in db.session.scalars(updates):
        update.email_id = update.approved_at = None
        clear_unedited_text(update)
