from contextlib import suppress
from datetime import timedelta
from unittest.mock import Mock, patch

import pytest
from sqlalchemy import Engine
from sqlalchemy.exc import OperationalError

from hookline.health.texts import (
    MonitoredSmsSender,
    record_default_queue_heartbeat,
    record_hold_queue_heartbeat,
)
from hookline.messaging.senders import DeliveryError, MessageRejectedError

pytestmark = pytest.mark.usefixtures("frozen_time")


def record_heartbeats(app):
    with app.app_context():
        record_hold_queue_heartbeat()
        record_default_queue_heartbeat()


def list_problems(app):
    response = app.test_client().get("/health/texts")
    problems = response.json.get("problems", [])
    assert response.status_code == (503 if problems else 200)
    return problems


@pytest.mark.parametrize(
    ("seconds", "expected_problems"),
    [
        (30, []),
        (31, ["hold_queue_stalled"]),
        (121, ["hold_queue_stalled", "default_queue_stalled"]),
    ],
)
def test_queue_without_a_recent_heartbeat_is_stalled(
    app, time_machine, seconds, expected_problems
):
    record_heartbeats(app)

    time_machine.shift(seconds)

    assert list_problems(app) == expected_problems


def test_api_is_healthy_while_texts_are_not(app):
    assert list_problems(app) == ["hold_queue_stalled", "default_queue_stalled"]
    assert app.test_client().get("/health").json == {"status": "ok"}


@pytest.mark.parametrize(
    ("errors", "minutes_since", "is_failing"),
    [
        ([None, DeliveryError], 14, True),
        ([None, DeliveryError], 15, False),
        ([DeliveryError, None], 0, False),
        ([MessageRejectedError], 0, True),
        ([None, MessageRejectedError], 0, False),
    ],
)
def test_gateway_state_follows_the_latest_messages(
    app, time_machine, errors, minutes_since, is_failing
):
    sender = MonitoredSmsSender(Mock(**{"send_sms.side_effect": errors}))
    for _ in errors:
        time_machine.shift(1)
        with app.app_context(), suppress(DeliveryError):
            sender.send_sms("+16025550142", "Hello")

    time_machine.shift(timedelta(minutes=minutes_since))
    record_heartbeats(app)

    assert list_problems(app) == (["gateway_failing"] if is_failing else [])


def test_database_outage_does_not_fail_a_sent_message(app):
    gateway = Mock()
    outage = OperationalError(None, None, ConnectionError())

    with app.app_context(), patch.object(Engine, "begin", side_effect=outage):
        MonitoredSmsSender(gateway).send_sms("+16025550142", "Hello")

    gateway.send_sms.assert_called_once()
