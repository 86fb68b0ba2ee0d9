"""Send a text message for hold alerts left unacknowledged, and for their release.

A scheduled scan of the table drives it, so a hold never waits for Redis, and an alert
is still sent after an outage of Redis or the gateway, or the kill of a worker.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, Select, or_, select, true
from sqlalchemy.orm import InstrumentedAttribute, aliased

from hookline.access.sessions import LAST_SEEN_WRITE_INTERVAL
from hookline.changes.transaction import begin_company_transaction
from hookline.clock import get_current_time
from hookline.database import db
from hookline.hold_alerts.messages import (
    compose_alert_message,
    compose_release_message,
    send_message,
)
from hookline.job_queue import enqueue_job
from hookline.models.accounts import User, UserSession
from hookline.models.assignments import Assignment
from hookline.models.hold_alerts import HoldAlert

ESCALATION_DELAY = timedelta(seconds=30)
# A socket can be half-open, so only a receipt proves that the phone is connected.
RECEIPT_TIMEOUT = timedelta(seconds=5)
# A connected phone pulls at least every 20 seconds.
DISCONNECTED_SESSION_AGE = LAST_SEEN_WRITE_INTERVAL + timedelta(seconds=30)
# Joins the alerts of a bulk hold, which commits in several transactions.
MIN_MESSAGE_INTERVAL = timedelta(seconds=5)
SCAN_INTERVAL = timedelta(seconds=1)
# Longer than a job may run, so that two workers never hold the same alert.
CLAIM_DURATION = timedelta(minutes=1)
MAX_ALERT_AGE = timedelta(hours=24)


def scan_hold_alerts() -> None:
    """Queue one message of each kind for each agent to whom one is due."""
    expires_at = get_current_time() + CLAIM_DURATION
    for job, alerts in [
        (send_hold_alert_sms, _select_unsent_alerts().where(_build_due_condition())),
        (send_hold_release_sms, _select_unsent_releases()),
    ]:
        agent_ids = alerts.with_only_columns(HoldAlert.agent_id).distinct()
        for agent_id in db.session.scalars(agent_ids):
            enqueue_job(job, agent_id, expires_at=expires_at)


def send_hold_alert_sms(agent_id: str) -> None:
    agent = db.session.get_one(User, agent_id)
    custody_ids = set(
        db.session.scalars(
            select(Assignment.id).filter_by(
                company_id=agent.company_id, custodian_id=agent_id
            )
        )
    )
    alerts = _claim_alerts(agent, _select_unsent_alerts(), _build_due_condition())
    if not alerts:
        return
    is_sent = send_message(agent, compose_alert_message(alerts, custody_ids))
    with begin_company_transaction(agent.company_id) as transaction:
        for alert in alerts:
            if is_sent:
                alert.sms_sent_at = get_current_time()
                alert.sms_attempted_at = None
                transaction.mark_changed(alert)
            elif alert.sms_failed_at is None:
                alert.sms_failed_at = get_current_time()
                transaction.mark_changed(alert)


def send_hold_release_sms(agent_id: str) -> None:
    agent = db.session.get_one(User, agent_id)
    alerts = _claim_alerts(agent, _select_unsent_releases(), is_due=true())
    if alerts and send_message(agent, compose_release_message(alerts)):
        with begin_company_transaction(agent.company_id):
            for alert in alerts:
                alert.release_sms_sent_at = get_current_time()
                alert.sms_attempted_at = None


def select_pending_alerts() -> Select[HoldAlert]:
    return select(HoldAlert).where(
        HoldAlert.created_at > get_current_time() - MAX_ALERT_AGE,
        HoldAlert.acknowledged_at.is_(None),
        HoldAlert.superseded_at.is_(None),
    )


def build_unclaimed_condition(
    attempted_at: InstrumentedAttribute[datetime | None],
) -> ColumnElement[bool]:
    return or_(
        attempted_at.is_(None), attempted_at < get_current_time() - CLAIM_DURATION
    )


def _build_due_condition() -> ColumnElement[bool]:
    now = get_current_time()
    recent_sessions = select(UserSession).where(
        UserSession.company_id == HoldAlert.company_id,
        UserSession.user_id == HoldAlert.agent_id,
        UserSession.revoked_at.is_(None),
        UserSession.last_seen_at > now - DISCONNECTED_SESSION_AGE,
    )
    is_disconnected = HoldAlert.stored_at.is_(None) & or_(
        HoldAlert.created_at <= now - RECEIPT_TIMEOUT, ~recent_sessions.exists()
    )
    other_alert = aliased(HoldAlert)
    recent_messages = select(other_alert).where(
        other_alert.company_id == HoldAlert.company_id,
        other_alert.agent_id == HoldAlert.agent_id,
        or_(
            other_alert.sms_sent_at > now - MIN_MESSAGE_INTERVAL,
            # A release that is being sent must not arrive after a newer hold.
            other_alert.sms_attempted_at > now - ESCALATION_DELAY,
        ),
    )
    return or_(
        HoldAlert.created_at <= now - ESCALATION_DELAY,
        is_disconnected & ~recent_messages.exists(),
    )


def _select_unsent_alerts() -> Select[HoldAlert]:
    return select_pending_alerts().where(
        HoldAlert.sms_sent_at.is_(None),
        build_unclaimed_condition(HoldAlert.sms_attempted_at),
    )


def _select_unsent_releases() -> Select[HoldAlert]:
    other_alert = aliased(HoldAlert)
    newer_withdrawals = select(other_alert).where(
        other_alert.company_id == HoldAlert.company_id,
        other_alert.assignment_id == HoldAlert.assignment_id,
        other_alert.agent_id == HoldAlert.agent_id,
        other_alert.reason != "vin_changed",
        other_alert.superseded_at.is_(None),
    )
    return select(HoldAlert).where(
        HoldAlert.superseded_at > get_current_time() - MAX_ALERT_AGE,
        # A message whose request timed out may have been delivered.
        or_(
            HoldAlert.sms_sent_at.is_not(None), HoldAlert.sms_attempted_at.is_not(None)
        ),
        HoldAlert.release_sms_sent_at.is_(None),
        ~newer_withdrawals.exists(),
        build_unclaimed_condition(HoldAlert.sms_attempted_at),
    )


def _claim_alerts(
    agent: User, statement: Select[HoldAlert], is_due: ColumnElement[bool]
) -> Sequence[HoldAlert]:
    """Claim all of them once one is due, so that a batch is not split."""
    statement = statement.filter_by(company_id=agent.company_id, agent_id=agent.id)
    with begin_company_transaction(agent.company_id):
        if db.session.scalar(statement.where(is_due).limit(1)) is None:
            return []
        alerts = db.session.scalars(statement.order_by(HoldAlert.created_at)).all()
        for alert in alerts:
            alert.sms_attempted_at = get_current_time()
    return alerts
