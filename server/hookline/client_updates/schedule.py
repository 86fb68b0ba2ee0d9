"""When an assignment's update is due, and when it stops being owed."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, exists, func, insert, select, true, update

from hookline.changes.transaction import begin_company_transaction
from hookline.clock import get_current_time
from hookline.database import begin_transaction, db
from hookline.models.accounts import Company
from hookline.models.assignments import ACTIVE_STATUSES, Assignment
from hookline.models.client_updates import ClientUpdate
from hookline.models.clients import Client

DUE_UPDATE_SCAN_INTERVAL = timedelta(minutes=5)
# Other writes of the company proceed between batches.
CREATION_BATCH_SIZE = 250


def compute_due_at(start_day: date, interval_days: int, now: datetime) -> datetime:
    """Return the end of the day `interval_days` after `start_day`, in `now`'s zone.

    It is never before today, so opting in or releasing a hold makes nothing late.
    """
    due_day = max(start_day + timedelta(days=interval_days), now.date())
    return datetime.combine(due_day, time.max, now.tzinfo)


def get_company_time(company_id: str) -> datetime:
    time_zone = ZoneInfo(db.session.get_one(Company, company_id).time_zone)
    return get_current_time().astimezone(time_zone)


def scan_due_updates() -> None:
    subscribed = select(Client.company_id).where(Client.update_interval_days > 0)
    with_open_updates = select(Company.id).where(
        exists().where(
            ClientUpdate.company_id == Company.id, ClientUpdate.is_open == true()
        )
    )
    for company_id in db.session.scalars(subscribed.union(with_open_updates)).all():
        refresh_updates(company_id)


def refresh_updates(company_id: str) -> None:
    with begin_transaction():
        cancel_obsolete_updates(company_id)
    now = get_company_time(company_id)
    clients = select(Client).filter_by(company_id=company_id, merged_into_id=None)
    for client in db.session.scalars(clients).all():
        if client.update_interval_days:
            create_due_updates(client, client.update_interval_days, now)


def build_active_condition() -> ColumnElement[bool]:
    return and_(
        # Implied by the status, but indexed.
        Assignment.closed_at.is_(None),
        Assignment.deleted_at.is_(None),
        Assignment.status.in_(ACTIVE_STATUSES),
    )


def cancel_obsolete_updates(company_id: str) -> None:
    is_owed = and_(
        build_active_condition(),
        Assignment.client_id == ClientUpdate.client_id,
        Client.update_interval_days.is_not(None),
    )
    # A joined UPDATE would lock the assignments, and a hold would wait for it.
    update_ids = db.session.scalars(
        select(ClientUpdate.id)
        .join(Assignment, Assignment.id == ClientUpdate.assignment_id)
        .join(Client, Client.id == ClientUpdate.client_id)
        .where(
            ClientUpdate.company_id == company_id,
            ClientUpdate.is_open == true(),
            ~is_owed,
        )
    ).all()
    if update_ids:
        db.session.connection().execute(
            update(ClientUpdate)
            .where(ClientUpdate.id.in_(update_ids))
            .values(canceled_at=get_current_time())
        )


def create_due_updates(client: Client, interval_days: int, now: datetime) -> None:
    """An assignment's first update is drafted at once, and later ones on their day."""
    first_current_day = now.date() - timedelta(days=interval_days - 1)
    cutoff = datetime.combine(first_current_day, time.min, now.tzinfo)
    updates = select(ClientUpdate.id).where(
        ClientUpdate.company_id == Assignment.company_id,
        ClientUpdate.assignment_id == Assignment.id,
    )
    period_start = (
        updates.where(ClientUpdate.sent_at.is_not(None))
        .with_only_columns(func.max(ClientUpdate.approved_at))
        .scalar_subquery()
    )
    due_assignments = select(Assignment.id).where(
        Assignment.company_id == client.company_id,
        Assignment.client_id == client.id,
        build_active_condition(),
        ~updates.where(ClientUpdate.is_open == true()).exists(),
        ~updates.where(ClientUpdate.sent_at >= cutoff).exists(),
    )
    ids = db.session.scalars(due_assignments).all()
    for start in range(0, len(ids), CREATION_BATCH_SIZE):
        batch = due_assignments.add_columns(Assignment.created_at, period_start).where(
            Assignment.id.in_(ids[start : start + CREATION_BATCH_SIZE])
        )
        with begin_company_transaction(client.company_id):
            rows = [
                {
                    "company_id": client.company_id,
                    "client_id": client.id,
                    "assignment_id": assignment_id,
                    "period_start": last_approved_at,
                    "due_at": compute_due_at(
                        created_at.astimezone(now.tzinfo).date(), interval_days, now
                    ),
                }
                for assignment_id, created_at, last_approved_at in db.session.execute(
                    batch
                )
            ]
            if rows:
                db.session.connection().execute(insert(ClientUpdate), rows)
