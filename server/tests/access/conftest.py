from datetime import timedelta
from functools import partial

import pytest
import time_machine

from dev.server.message_senders import InMemoryMessageSender
from hookline.health.texts import (
    record_default_queue_heartbeat,
    record_hold_queue_heartbeat,
)
from hookline.messaging.senders import MessageSenders, register_message_senders
from tests.access.scenario import Scenario
from tests.access.stored_state import load_rows, restore_rows


@pytest.fixture(scope="module")
def saved_scenario(migrated_app):
    """Built through the API once, because restoring its rows is far quicker."""
    sender = InMemoryMessageSender()
    register_message_senders(migrated_app, MessageSenders(mail=sender, sms=sender))
    # Keeps /health/texts at 200, however long the tests take.
    with migrated_app.app_context(), time_machine.travel(timedelta(days=30)):
        record_hold_queue_heartbeat()
        record_default_queue_heartbeat()
    return Scenario(migrated_app, sender.messages), load_rows(migrated_app)


@pytest.fixture
def reset_scenario(saved_scenario, app):
    _, rows_by_table = saved_scenario
    return partial(restore_rows, app, rows_by_table)


@pytest.fixture
def scenario(saved_scenario, reset_scenario):
    reset_scenario()
    return saved_scenario[0]
