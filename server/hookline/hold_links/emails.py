"""E-mail managers about each use of a hold link.

A scheduled scan of the table drives it, so placing a hold never waits for Redis, and
the holds placed while it was down are sent when it returns.
"""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import select

from hookline.clock import get_current_time
from hookline.database import begin_transaction, db
from hookline.documents.formatting import format_time
from hookline.messaging.delivery import OutgoingMessage, enqueue_message
from hookline.models.accounts import Company, User
from hookline.models.assignments import Assignment
from hookline.models.clients import Client
from hookline.models.hold_links import ClientHold

EMAIL_SCAN_INTERVAL = timedelta(seconds=10)
EMAIL_EXPIRY = timedelta(hours=24)
MAX_HOLDS_PER_EMAIL = 100


def scan_client_holds() -> None:
    unsent_holds = select(ClientHold).filter_by(email_queued_at=None)
    company_ids = unsent_holds.with_only_columns(ClientHold.company_id).distinct()
    for company_id in db.session.scalars(company_ids).all():
        # Row locks, not the company's, so that an unresponsive Redis delays no hold.
        with begin_transaction():
            holds = db.session.scalars(
                unsent_holds.filter_by(company_id=company_id)
                .order_by(ClientHold.created_at)
                .limit(MAX_HOLDS_PER_EMAIL)
                .with_for_update(skip_locked=True)
            ).all()
            if holds:
                enqueue_emails(db.session.get_one(Company, company_id), holds)
            for hold in holds:
                hold.email_queued_at = get_current_time()


def enqueue_emails(company: Company, holds: Sequence[ClientHold]) -> None:
    summary = "a hold" if len(holds) == 1 else f"{len(holds)} holds"
    paragraphs = [
        *(describe_hold(hold, company.time_zone) for hold in holds),
        "Open Dispatch in Hookline to read the reason and check on the agent.",
    ]
    addresses = db.session.scalars(
        select(User.email).filter_by(company_id=company.id, role="manager", active=True)
    )
    for address in addresses.all():
        message = OutgoingMessage(
            channel="email",
            recipient=address,
            email_subject=f"Hookline: {summary} placed by hold link",
            body="\n\n".join(paragraphs),
        )
        enqueue_message(message, get_current_time() + EMAIL_EXPIRY)


def describe_hold(hold: ClientHold, time_zone: str) -> str:
    """The reason is left out, because it can name the debtor."""
    client = db.session.get_one(Client, hold.client_id)
    return (
        f"{hold.clerk_name} at {client.name} placed a hold on {hold.account_or_vin} "
        f"({format_time(hold.created_at, time_zone)}).\n{describe_outcome(hold)}"
    )


def describe_outcome(hold: ClientHold) -> str:
    if hold.assignment_ids:
        case_numbers = db.session.scalars(
            select(Assignment.case_number).where(Assignment.id.in_(hold.assignment_ids))
        )
        return f"Put on hold: {', '.join(sorted(case_numbers))}."
    if not hold.is_pending:
        return "A manager has dismissed it."
    if hold.closed_assignment_id:
        return "That order was already closed. If it comes back, it starts on hold."
    return (
        "No order matches, so nothing is stopped: check the number with the client. "
        "If that order arrives, it starts on hold."
    )
