"""Send the managers a text message when a working agent has not acknowledged an alert.

The alerts of a batch share one `escalated_at`. Each manager has a `ManagerText` for it,
so that a failed message is retried without repeating another manager's.
"""

from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta
from itertools import chain

from sqlalchemy import Select, or_, select

from hookline.changes.transaction import begin_company_transaction
from hookline.clock import get_current_time
from hookline.database import begin_transaction, db
from hookline.hold_alerts.messages import compose_manager_message, send_message
from hookline.hold_alerts.sms_escalation import (
    CLAIM_DURATION,
    build_unclaimed_condition,
    select_pending_alerts,
)
from hookline.job_queue import enqueue_job
from hookline.models.accounts import Company, User
from hookline.models.hold_alerts import HoldAlert, ManagerText
from hookline.models.run_lists import RunList, RunStop
from hookline.run_lists import is_run_list_active
from hookline.shifts import list_on_shift_user_ids

MANAGER_ESCALATION_DELAY = timedelta(minutes=2)
# An alert that is due within this time joins the batch, so a bulk hold is one message.
BATCH_WINDOW = timedelta(seconds=30)
MANAGER_SCAN_INTERVAL = timedelta(seconds=5)


def scan_overdue_alerts() -> None:
    """Create the batches that are due, and queue each unsent message."""
    overdue_alerts = _select_unescalated_alerts(MANAGER_ESCALATION_DELAY)
    for company_id in {
        alert.company_id for alert in _list_urgent_alerts(overdue_alerts)
    }:
        _create_batch(company_id)
    expires_at = get_current_time() + CLAIM_DURATION
    for manager_text in db.session.scalars(_select_unclaimed_texts()).all():
        enqueue_job(send_manager_sms, manager_text.id, expires_at=expires_at)


def send_manager_sms(manager_text_id: str) -> None:
    """The message is composed now, so a retry names no alert that has ended since."""
    with begin_transaction():
        manager_text = db.session.scalar(
            _select_unclaimed_texts().filter_by(id=manager_text_id).with_for_update()
        )
        if manager_text is None:
            return
        manager = db.session.get_one(User, manager_text.manager_id)
        alerts_by_agent = _group_pending_alerts(manager_text)
        if not (alerts_by_agent and manager.active and manager.role == "manager"):
            db.session.delete(manager_text)
            return
        manager_text.attempted_at = get_current_time()

    if not send_message(manager, compose_manager_message(alerts_by_agent)):
        return
    with begin_company_transaction(manager.company_id) as transaction:
        db.session.delete(manager_text)
        for alert in chain(*alerts_by_agent.values()):
            if alert.manager_sms_sent_at is None:
                alert.manager_sms_sent_at = get_current_time()
                transaction.mark_changed(alert)


def _select_unescalated_alerts(min_age: timedelta) -> Select[HoldAlert]:
    return select_pending_alerts().where(
        HoldAlert.created_at <= get_current_time() - min_age,
        HoldAlert.escalated_at.is_(None),
    )


def _select_unclaimed_texts() -> Select[ManagerText]:
    is_unclaimed = build_unclaimed_condition(ManagerText.attempted_at)
    return select(ManagerText).where(is_unclaimed)


def _list_urgent_alerts(statement: Select[HoldAlert]) -> Sequence[HoldAlert]:
    """Return the alerts whose agent is on shift, or has the stop on an active list."""
    agent_ids = db.session.scalars(
        statement.with_only_columns(HoldAlert.agent_id).distinct()
    ).all()
    stops = db.session.execute(
        statement.with_only_columns(HoldAlert.id, RunList, Company.time_zone)
        .join_from(HoldAlert, Company, Company.id == HoldAlert.company_id)
        .join(
            RunStop,
            (RunStop.company_id == HoldAlert.company_id)
            & (RunStop.assignment_id == HoldAlert.assignment_id),
        )
        .join(RunList, RunList.id == RunStop.run_list_id)
        .where(RunList.agent_id == HoldAlert.agent_id)
    )
    listed_alert_ids = [
        alert_id
        for alert_id, run_list, time_zone in stops
        if is_run_list_active(run_list, time_zone)
    ]
    is_urgent = or_(
        HoldAlert.agent_id.in_(list_on_shift_user_ids(agent_ids)),
        HoldAlert.id.in_(listed_alert_ids),
        HoldAlert.was_on_active_run_list,
    )
    return db.session.scalars(statement.where(is_urgent)).all()


def _create_batch(company_id: str) -> None:
    candidates = _select_unescalated_alerts(MANAGER_ESCALATION_DELAY - BATCH_WINDOW)
    with begin_company_transaction(company_id):
        alerts = _list_urgent_alerts(candidates.filter_by(company_id=company_id))
        if not alerts:
            return
        now = get_current_time()
        for alert in alerts:
            alert.escalated_at = now
        manager_ids = db.session.scalars(
            select(User.id).filter_by(
                company_id=company_id, role="manager", active=True
            )
        )
        db.session.add_all(
            ManagerText(company_id=company_id, manager_id=manager_id, escalated_at=now)
            for manager_id in manager_ids.all()
        )


def _group_pending_alerts(manager_text: ManagerText) -> dict[User, list[HoldAlert]]:
    rows = db.session.execute(
        select_pending_alerts()
        .filter_by(
            company_id=manager_text.company_id, escalated_at=manager_text.escalated_at
        )
        .add_columns(User)
        .join(User, User.id == HoldAlert.agent_id)
        .order_by(HoldAlert.created_at)
    )
    alerts_by_agent = defaultdict(list)
    for alert, agent in rows:
        alerts_by_agent[agent].append(alert)
    return alerts_by_agent
