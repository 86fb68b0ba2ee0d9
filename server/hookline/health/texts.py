"""Find out whether text messages can be sent.

A heartbeat is a scheduled job, so it needs the scheduler, Redis and its queue's worker.
"""

from datetime import datetime, timedelta
from typing import Literal

from flask import current_app
from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.exc import OperationalError

from hookline.clock import get_current_time
from hookline.database import db
from hookline.messaging.senders import DeliveryError, MessageRejectedError, SmsSender
from hookline.models.service_events import ServiceEvent, ServiceEventName

HEARTBEAT_INTERVAL = timedelta(seconds=5)
HOLD_QUEUE_TIMEOUT = timedelta(seconds=30)
# Longer, because a batch of e-mails can be ahead of its heartbeat.
DEFAULT_QUEUE_TIMEOUT = timedelta(minutes=2)
# A gateway cannot be probed without a message, so an old error says nothing.
GATEWAY_ERROR_RETENTION = timedelta(minutes=15)
GATEWAY_ACCEPTANCE_RETENTION = timedelta(hours=24)

TextProblem = Literal["hold_queue_stalled", "gateway_failing", "default_queue_stalled"]
EventTimes = dict[ServiceEventName, datetime]


class MonitoredSmsSender:
    """Records the result of each message that `sender` sends."""

    def __init__(self, sender: SmsSender) -> None:
        self._sender = sender

    def send_sms(self, recipient: str, body: str) -> None:
        try:
            self._sender.send_sms(recipient, body)
        except DeliveryError as error:
            is_rejected = isinstance(error, MessageRejectedError)
            _record_event("sms_rejected" if is_rejected else "sms_failed")
            raise
        _record_event("sms_accepted")


def record_hold_queue_heartbeat() -> None:
    _record_event("hold_queue_heartbeat")


def record_default_queue_heartbeat() -> None:
    _record_event("default_queue_heartbeat")


def list_text_problems() -> list[TextProblem]:
    """Return the current problems, the most harmful first."""
    events = db.session.scalars(select(ServiceEvent))
    event_times = {event.name: event.occurred_at for event in events}
    problems: list[TextProblem] = []
    if _get_age(event_times, "hold_queue_heartbeat") > HOLD_QUEUE_TIMEOUT:
        problems.append("hold_queue_stalled")
    if _is_gateway_failing(event_times):
        problems.append("gateway_failing")
    if _get_age(event_times, "default_queue_heartbeat") > DEFAULT_QUEUE_TIMEOUT:
        problems.append("default_queue_stalled")
    return problems


def _is_gateway_failing(event_times: EventTimes) -> bool:
    acceptance_age = _get_age(event_times, "sms_accepted")
    failure_age = _get_age(event_times, "sms_failed")
    # One invalid number is no outage of a gateway that accepts others.
    if acceptance_age > GATEWAY_ACCEPTANCE_RETENTION:
        failure_age = min(failure_age, _get_age(event_times, "sms_rejected"))
    return failure_age < min(acceptance_age, GATEWAY_ERROR_RETENTION)


def _get_age(event_times: EventTimes, name: ServiceEventName) -> timedelta:
    if name not in event_times:
        return timedelta.max
    return get_current_time() - event_times[name]


def _record_event(name: ServiceEventName) -> None:
    """A database error is only logged, since a job's retry would repeat its message."""
    now = get_current_time()
    statement = insert(ServiceEvent).values(name=name, occurred_at=now)
    try:
        with db.engine.begin() as connection:
            connection.execute(statement.on_duplicate_key_update(occurred_at=now))
    except OperationalError:
        current_app.logger.exception("service event %s was not recorded", name)
