"""Send a text message for hold alerts left unacknowledged, and for their release.

A scheduled scan of the table drives it, so alerts created while Redis or the gateway
was down are sent when it returns.
"""

from collections.abc import Sequence
from datetime import timedelta

from flask import current_app
from sqlalchemy import ColumnElement, Select, or_, select
from sqlalchemy.orm import aliased

from hookline.changes.transaction import begin_company_transaction
from hookline.clock import get_current_time
from hookline.database import db
from hookline.job_queue import enqueue_job
from hookline.messaging.senders import DeliveryError, get_message_senders
from hookline.models.accounts import User
from hookline.models.assignments import Assignment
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
    "vin_changed": "VIN changed",
}


def scan_hold_alerts() -> None:
    """Queue one message of each kind for each agent to whom one is due."""
    now = get_current_time()
    overdue_alerts = _select_unsent_alerts().where(
        HoldAlert.created_at <= now - ESCALATION_DELAY
    )
    for job, alerts in [
        (send_hold_alert_sms, overdue_alerts),
        (send_hold_release_sms, _select_unsent_releases()),
    ]:
        agent_ids = alerts.with_only_columns(HoldAlert.agent_id).distinct()
        for agent_id in db.session.scalars(agent_ids):
            enqueue_job(job, agent_id, expires_at=now + CLAIM_DURATION)


def send_hold_alert_sms(agent_id: str) -> None:
    agent = db.session.get_one(User, agent_id)
    custody_ids = set(
        db.session.scalars(
            select(Assignment.id).filter_by(
                company_id=agent.company_id, custodian_id=agent_id
            )
        )
    )
    alerts = _claim_alerts(agent, _select_unsent_alerts())
    if not alerts:
        return
    is_sent = _send_message(agent, _compose_alert_message(alerts, custody_ids))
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
    alerts = _claim_alerts(agent, _select_unsent_releases())
    if alerts and _send_message(agent, _compose_release_message(alerts)):
        with begin_company_transaction(agent.company_id):
            for alert in alerts:
                alert.release_sms_sent_at = get_current_time()
                alert.sms_attempted_at = None


def _send_message(agent: User, body: str) -> bool:
    """After a failure, the scan queues the job again once the claim has expired."""
    try:
        get_message_senders().sms.send_sms(agent.phone, body)
    except DeliveryError as error:
        current_app.logger.warning("hold alert SMS to %s failed: %s", agent.id, error)
        return False
    return True


def _build_unclaimed_condition() -> ColumnElement[bool]:
    return or_(
        HoldAlert.sms_attempted_at.is_(None),
        HoldAlert.sms_attempted_at < get_current_time() - CLAIM_DURATION,
    )


def _select_unsent_alerts() -> Select[HoldAlert]:
    return select(HoldAlert).where(
        HoldAlert.created_at > get_current_time() - MAX_ALERT_AGE,
        HoldAlert.acknowledged_at.is_(None),
        HoldAlert.superseded_at.is_(None),
        HoldAlert.sms_sent_at.is_(None),
        _build_unclaimed_condition(),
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
        _build_unclaimed_condition(),
    )


def _claim_alerts(agent: User, statement: Select[HoldAlert]) -> Sequence[HoldAlert]:
    """Claim all of them once the oldest is overdue, so that a batch is not split."""
    with begin_company_transaction(agent.company_id):
        alerts = db.session.scalars(
            statement.where(
                HoldAlert.company_id == agent.company_id, HoldAlert.agent_id == agent.id
            ).order_by(HoldAlert.created_at)
        ).all()
        now = get_current_time()
        if not alerts or now - alerts[0].created_at < ESCALATION_DELAY:
            return []
        for alert in alerts:
            alert.sms_attempted_at = now
    return alerts


def _compose_alert_message(alerts: Sequence[HoldAlert], custody_ids: set[str]) -> str:
    """`custody_ids` names the assignments whose vehicles the recipient has."""
    latest_alerts = {alert.assignment_id: alert for alert in alerts}.values()
    lines: list[str] = []
    for alert in latest_alerts:
        line = f"{_describe_vehicle(alert)} ({REASON_LABELS[alert.reason]})"
        if alert.assignment_id in custody_ids:
            lines.insert(0, f"{line}. You have it: call the office now.")
        else:
            lines.append(line)
    return _compose_message("DO NOT RECOVER", lines)


def _compose_release_message(alerts: Sequence[HoldAlert]) -> str:
    lines = {alert.assignment_id: _describe_vehicle(alert) for alert in alerts}
    return _compose_message("no longer stopped", list(lines.values()))


def _compose_message(heading: str, lines: list[str]) -> str:
    listing: list[str] = []
    for line in lines:
        if len("\n".join([*listing, line])) > MAX_LISTING_LENGTH:
            listing.append(f"and {len(lines) - len(listing)} more")
            break
        listing.append(line)
    return "\n".join(
        [f"Hookline: {heading}", *listing, "Open the app before your next hook."]
    )


def _describe_vehicle(alert: HoldAlert) -> str:
    """The alert's note is left out, because it can name the debtor."""
    plate = f", plate {alert.plate}" if alert.plate else ""
    return f"{alert.case_number}, {alert.asset_summary}{plate}"
