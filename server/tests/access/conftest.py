"""The scenario is built through the API once, and restored before each test."""

from datetime import timedelta
from unittest.mock import patch

import pytest
import time_machine

from dev.server.message_senders import InMemoryMessageSender
from hookline.clock import get_current_time
from hookline.database import db
from hookline.health.texts import (
    record_default_queue_heartbeat,
    record_hold_queue_heartbeat,
)
from hookline.messaging.senders import MessageSenders, register_message_senders
from tests.access.scenario import Scenario
from tests.access.stored_state import Snapshot
from tests.support.database import delete_all_rows


def use_media_directory(app, directory):
    return patch.object(app.extensions["settings"], "media_directory", directory)


@pytest.fixture(scope="session")
def scenario_media_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("scenario_media")


@pytest.fixture(scope="module")
def app(migrated_app, scenario_media_directory):
    """Keeps its rows between tests, so that a restore writes only changed tables."""
    with use_media_directory(migrated_app, scenario_media_directory):
        yield migrated_app
    with migrated_app.app_context():
        delete_all_rows(db.engine)


@pytest.fixture(scope="session")
def saved_scenario(migrated_app, scenario_media_directory):
    sender = InMemoryMessageSender()
    register_message_senders(migrated_app, MessageSenders(mail=sender, sms=sender))
    # Keeps /health/texts at 200, however long a test takes.
    with migrated_app.app_context(), time_machine.travel(timedelta(days=30)):
        record_hold_queue_heartbeat()
        record_default_queue_heartbeat()
    with use_media_directory(migrated_app, scenario_media_directory):
        scenario = Scenario(migrated_app, sender.messages)
        return scenario, Snapshot(migrated_app), get_current_time()


@pytest.fixture
def reset_scenario(saved_scenario, app):
    _, snapshot, _ = saved_scenario
    return snapshot.restore_state


@pytest.fixture
def scenario(saved_scenario, reset_scenario, time_machine):
    """The clock also restarts, so no code or session expires between two tests."""
    scenario, _, snapshot_time = saved_scenario
    reset_scenario()
    time_machine.move_to(snapshot_time)
    return scenario
