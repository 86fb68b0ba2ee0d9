"""Send a text message for hold alerts that an agent has not acknowledged.

A scheduled scan of the table drives it, so alerts created while Redis or the gateway
was down are sent when it returns.
"""

from collections.abc import Sequence
from datetime import timedelta

from flask import current_app
from sqlalchemy import Select, or_, select

from hookline.changes.transaction import begin_company_transaction
from hookline.clock import get_current_time
from hookline.database import db
from hookline.job_queue import enqueue_job
from hookline.messaging.senders import DeliveryError, get_message_senders
from hookline.models.accounts import User
from hookline.models.hold_alerts import HoldAlert, HoldAlertReason

ESCALATION_DELAY = timedelta(seconds=30)
SCAN_INTERVAL = timedelta(seconds=3)
# Longer than a send can take, so that two workers never hold the same alert.
CLAIM_DURATION = timedelta(minutes=1)
MAX_ALERT_AGE = timedelta(hours=24)
# Keeps the message within five SMS segments of 153 characters.
MAX_LISTING_LENGTH = 650

REASON_LABELS: dict[HoldAlertReason, str] = {
    "on_hold": "on hold",
    "closed": "closed",
    "deleted": "cancelled",
    "reassigned": "reassigned",
}


def scan_hold_alerts() -> None:
    """Queue one message for each agent who has an overdue alert."""
    now = get_current_time()
    agent_ids = db.session.scalars(
        _select_unsent_alerts()
        .with_only_columns(HoldAlert.agent_id)
        .where(HoldAlert.created_at <= now - ESCALATION_DELAY)
        .distinct()
    )
    for agent_id in agent_ids:
        enqueue_job(send_hold_alert_sms, agent_id, expires_at=now + CLAIM_DURATION)


def send_hold_alert_sms(agent_id: str) -> None:
    """After a failure, the scan queues this again once the claim has expired."""
    agent = db.session.get_one(User, agent_id)
    alerts = _claim_alerts(agent)
    if not alerts:
        return
    try:
        get_message_senders().sms.send_sms(agent.phone, _compose_message(alerts))
    except DeliveryError as error:
        current_app.logger.warning("hold alert SMS to %s failed: %s", agent_id, error)
        return
    with begin_company_transaction(agent.company_id) as transaction:
        for alert in alerts:
            alert.sms_sent_at = get_current_time()
            transaction.mark_changed(alert)


def _select_unsent_alerts() -> Select[HoldAlert]:
    now = get_current_time()
    return select(HoldAlert).where(
        HoldAlert.created_at > now - MAX_ALERT_AGE,
        HoldAlert.acknowledged_at.is_(None),
        HoldAlert.sms_sent_at.is_(None),
        or_(
            HoldAlert.sms_attempted_at.is_(None),
            HoldAlert.sms_attempted_at < now - CLAIM_DURATION,
        ),
    )


def _claim_alerts(agent: User) -> Sequence[HoldAlert]:
    """Claim all unsent alerts once the oldest is overdue, so a batch is not split."""
    with begin_company_transaction(agent.company_id):
        alerts = db.session.scalars(
            _select_unsent_alerts()
            .where(
                HoldAlert.company_id == agent.company_id, HoldAlert.agent_id == agent.id
            )
            .order_by(HoldAlert.created_at)
        ).all()
        now = get_current_time()
        if not alerts or now - alerts[0].created_at < ESCALATION_DELAY:
            return []
        for alert in alerts:
            alert.sms_attempted_at = now
    return alerts


def _compose_message(alerts: Sequence[HoldAlert]) -> str:
    latest_alerts = {alert.assignment_id: alert for alert in alerts}.values()
    lines: list[str] = []
    for line in map(_describe_alert, latest_alerts):
        if len("\n".join([*lines, line])) > MAX_LISTING_LENGTH:
            lines.append(f"and {len(latest_alerts) - len(lines)} more")
            break
        lines.append(line)
    return "\n".join(
        ["Hookline: DO NOT RECOVER", *lines, "Open the app before your next hook."]
    )


def _describe_alert(alert: HoldAlert) -> str:
    """The alert's note is left out, because it can name the debtor."""
    plate = f", plate {alert.plate}" if alert.plate else ""
    reason = REASON_LABELS[alert.reason]
    return f"{alert.case_number}, {alert.asset_summary}{plate} ({reason})"
