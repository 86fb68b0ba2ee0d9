"""Fixtures for all server tests.

No application context stays open, so each request has its own database session, as
in production. Use `with app.app_context()` to read or change rows directly.
"""

import gc
import multiprocessing
import operator
from contextlib import ExitStack
from datetime import UTC, datetime
from unittest.mock import patch

import flask_migrate
import pytest
import time_machine
from werkzeug.security import generate_password_hash

from dev.server.message_senders import InMemoryMessageSender
from dev.server.time_shift import shift_company_timestamps
from hookline.accounts import passwords
from hookline.app import create_app
from hookline.blocking import PRELOADED_MODULES
from hookline.database import db
from hookline.jobs import get_celery_app
from hookline.messaging.senders import MessageSenders, register_message_senders
from tests.support.database import create_test_database, delete_all_rows
from tests.support.factories import (
    create_company_fixture,
    create_signed_in_client,
    create_user_fixture,
)
from tests.support.settings import create_test_settings
from tests.support.sockets import connect_websocket
from tests.support.sync import create_assignment

START_TIME = datetime(2027, 1, 8, 12, tzinfo=UTC)

# Every child process runs the imports of the main script.
multiprocessing.set_forkserver_preload([*PRELOADED_MODULES, "pytest"])
# At the default of 700 allocations, garbage collection takes a twentieth of the run.
gc.set_threshold(50_000)


def pytest_collection_finish():
    """Exclude the imported modules from every later garbage collection."""
    gc.freeze()


@pytest.fixture(scope="session", autouse=True)
def start_clock_at_fixed_time():
    """Every run has the same date, and none crosses midnight in a US time zone."""
    with time_machine.travel(START_TIME):
        yield


@pytest.fixture(scope="module")
def system_clock():
    """For tests that compare with a timestamp of another process or of a file."""
    with time_machine.travel(time_machine.escape_hatch.time.time()):
        yield


@pytest.fixture(scope="session", autouse=True)
def reduce_scrypt_cost():
    """A hash states its own cost parameters, so verification needs no patch."""

    def generate_low_cost_hash(password, method):
        return generate_password_hash(password, f"{method}:256:1:1")

    with patch.object(passwords, "generate_password_hash", generate_low_cost_hash):
        yield


@pytest.fixture(scope="session")
def migrated_app(tmp_path_factory):
    with create_test_database() as database_url:
        app = create_app(
            create_test_settings(
                database_url=database_url,
                media_directory=tmp_path_factory.mktemp("media"),
            )
        )
        get_celery_app(app).conf.task_always_eager = True
        # Socket events are also sent inside the request, so their order is fixed.
        app.extensions["socketio"].start_background_task = operator.call
        with app.app_context():
            flask_migrate.upgrade()
        yield app
        with app.app_context():
            db.engine.dispose()


@pytest.fixture
def app(migrated_app):
    yield migrated_app
    with migrated_app.app_context():
        delete_all_rows(db.engine)


@pytest.fixture
def create_app_variant(app):
    """Build another application on the same database, with some settings replaced."""
    variants = []

    def create_variant(app_factory=create_app, **fields):
        settings = create_test_settings(**dict(app.extensions["settings"]) | fields)
        variants.append(app_factory(settings))
        return variants[-1]

    yield create_variant
    for variant in variants:
        with variant.app_context():
            db.engine.dispose()


@pytest.fixture
def message_sender(app):
    sender = InMemoryMessageSender()
    register_message_senders(app, MessageSenders(mail=sender, sms=sender))
    return sender


@pytest.fixture
def sent_messages(message_sender):
    """The e-mail and text messages sent so far. Queued jobs run inside the request."""
    return message_sender.messages


@pytest.fixture
def open_socket():
    """Call `connect_websocket`, and close the websocket after the test."""
    with ExitStack() as stack:
        yield lambda app, auth: stack.enter_context(connect_websocket(app, auth))


@pytest.fixture
def frozen_time(time_machine):
    """Stop the clock, so that the duration of the test cannot cross a threshold."""
    time_machine.move_to(START_TIME, tick=False)
    return datetime.now(UTC)


@pytest.fixture
def advance_time(app, company):
    """Shift every timestamp of the `company` fixture back by a timedelta."""

    def shift_timestamps(duration):
        with app.app_context():
            shift_company_timestamps(company.id, int(duration.total_seconds()))

    return shift_timestamps


@pytest.fixture
def company(app):
    return create_company_fixture(app)


@pytest.fixture
def manager(app, company):
    return create_user_fixture(app, company, "manager")


@pytest.fixture
def other_manager(app, company):
    return create_user_fixture(app, company, "manager")


@pytest.fixture
def agent(app, company):
    return create_user_fixture(app, company, "agent")


@pytest.fixture
def other_agent(app, company):
    return create_user_fixture(app, company, "agent")


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def manager_client(app, manager):
    return create_signed_in_client(app, manager)


@pytest.fixture
def other_manager_client(app, other_manager):
    return create_signed_in_client(app, other_manager)


@pytest.fixture
def agent_client(app, agent):
    return create_signed_in_client(app, agent)


@pytest.fixture
def other_agent_client(app, other_agent):
    return create_signed_in_client(app, other_agent)


@pytest.fixture
def assignment_id(manager_client, agent):
    """An Open assignment of the `agent` fixture, at version 1."""
    return create_assignment(manager_client, agent)


@pytest.fixture
def foreign_manager_client(app):
    """The manager of another company."""
    foreign_manager = create_user_fixture(app, create_company_fixture(app), "manager")
    return create_signed_in_client(app, foreign_manager)
