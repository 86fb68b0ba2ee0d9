"""Each worker is a real HTTP server on loopback, reached through a real websocket."""

import json
import logging
from unittest.mock import Mock

import pytest
from redis import Redis
from sqlalchemy import update

from hookline.access.authentication import decode_session_id
from hookline.access.sessions import create_session_token
from hookline.changes import notifications
from hookline.changes.notifications import disconnect_sessions
from hookline.clock import get_current_time
from hookline.database import begin_transaction, db
from hookline.models.accounts import SESSION_IDLE_TIMEOUT, UserSession
from tests.support.factories import (
    create_company_fixture,
    create_signed_in_client,
    create_user_fixture,
)
from tests.support.hold_alerts import send_alert_receipt
from tests.support.operations import build_assignment_update, build_attempt, build_hold
from tests.support.processes import (
    reserve_closed_port,
    wait_until,
)
from tests.support.redis_server import run_redis_server
from tests.support.sockets import (
    CHANGES_AVAILABLE_PACKET,
    CONNECT_ERROR_PREFIX,
    CONNECT_PREFIX,
    DISCONNECT_PACKET,
    SENTINEL_PACKET,
    assert_no_packet,
)
from tests.support.sync import (
    create_assignment,
    pull_changes,
    push_accepted,
    push_operations,
    push_rejected,
)


@pytest.fixture(scope="module", autouse=True)
def disable_listener_log():
    """A Redis listener outlives its test, and would log each retry to a closed file."""
    yield
    logging.getLogger("socketio.server").disabled = True


@pytest.fixture(scope="session")
def unreachable_redis_url():
    """The port rejects connections, and stays reserved while the listener retries."""
    with reserve_closed_port() as port:
        yield f"redis://127.0.0.1:{port}"


@pytest.fixture(scope="session")
def redis_url(tmp_path_factory):
    """Session-scoped, because the listener thread of an application never stops."""
    with run_redis_server(tmp_path_factory.mktemp("redis")) as server:
        yield server.url


@pytest.fixture
def connect_user(open_socket):
    def open_authenticated_socket(worker_app, user, token=None):
        connection = open_socket(
            worker_app, {"token": token or create_token(worker_app, user)}
        )
        assert connection.recv().startswith(CONNECT_PREFIX)
        return connection

    return open_authenticated_socket


@pytest.fixture
def connect_to_subscribed_worker(create_app_variant, connect_user, redis_url):
    """A worker subscribes to Redis in the background, at its first connection."""

    def open_subscribed_socket(user, token=None):
        with Redis.from_url(redis_url) as redis:
            initial_count = len(redis.client_list("pubsub"))
            worker_app = create_app_variant(redis_url=redis_url)
            connection = connect_user(worker_app, user, token)
            wait_until(lambda: len(redis.client_list("pubsub")) > initial_count)
        return connection

    return open_subscribed_socket


def create_token(app, user):
    with app.app_context():
        return create_session_token(user)


def receive_alerts(connection):
    event_name, alerts = json.loads(connection.recv().removeprefix("42"))
    assert event_name == "hold_alerts"
    return alerts


def disconnect_token(app, token):
    with app.app_context():
        disconnect_sessions([decode_session_id(token)])


@pytest.mark.parametrize(
    "auth", [{}, {"token": "abc"}, {"token": 1}, {"token": "\ud83d"}, ["token"]]
)
def test_socket_without_a_valid_token_is_rejected(app, open_socket, auth):
    assert open_socket(app, auth).recv().startswith(CONNECT_ERROR_PREFIX)


def test_socket_of_a_deactivated_user_is_rejected(app, company, open_socket):
    token = create_token(app, create_user_fixture(app, company, active=False))

    assert open_socket(app, {"token": token}).recv().startswith(CONNECT_ERROR_PREFIX)


def test_reassignment_notifies_managers_and_both_agents(
    app, connect_user, manager, agent, other_agent, manager_client, assignment_id
):
    connections = [connect_user(app, user) for user in (manager, agent, other_agent)]

    push_accepted(
        manager_client, build_assignment_update(assignment_id, agent_id=other_agent.id)
    )

    assert len(receive_alerts(connections[1])) == 1
    assert [connection.recv() for connection in connections] == [
        CHANGES_AVAILABLE_PACKET
    ] * 3


def test_hold_delivers_the_alert_that_a_pull_returns(
    app, connect_user, agent, agent_client, manager_client, assignment_id
):
    connection = connect_user(app, agent)

    push_accepted(manager_client, build_hold(assignment_id, status_note="Paid"))

    assert receive_alerts(connection) == pull_changes(agent_client)["hold_alerts"]
    assert connection.recv() == CHANGES_AVAILABLE_PACKET


def test_each_agent_receives_only_their_own_alerts(
    app, connect_user, other_agent, manager_client, assignment_id
):
    other_id = create_assignment(manager_client, other_agent)
    connection = connect_user(app, other_agent)

    push_accepted(manager_client, build_hold(assignment_id), build_hold(other_id))

    assert [row["assignment_id"] for row in receive_alerts(connection)] == [other_id]


@pytest.mark.parametrize("column", ["revoked_at", "last_seen_at"])
def test_open_socket_of_an_ended_session_receives_no_alert(
    app, connect_user, agent, manager_client, assignment_id, column
):
    connection = connect_user(app, agent)
    with app.app_context(), begin_transaction():
        values = {column: get_current_time() - SESSION_IDLE_TIMEOUT}
        db.session.execute(
            update(UserSession).filter_by(user_id=agent.id).values(values)
        )

    push_accepted(manager_client, build_hold(assignment_id))

    assert connection.recv() == CHANGES_AVAILABLE_PACKET


def test_unaffected_users_are_not_notified(
    app, connect_user, other_agent, agent_client, assignment_id
):
    foreign_manager = create_user_fixture(app, create_company_fixture(app), "manager")
    connections = [connect_user(app, user) for user in (other_agent, foreign_manager)]

    push_accepted(agent_client, build_attempt(assignment_id))

    for connection in connections:
        assert_no_packet(app, connection)


def test_rejected_operation_emits_no_event(
    app, connect_user, manager, agent_client, assignment_id
):
    connection = connect_user(app, manager)

    push_rejected(agent_client, build_attempt(assignment_id, result="unknown"))

    assert_no_packet(app, connection)


def test_alert_receipt_emits_no_event(
    app, connect_user, agent, agent_client, manager_client, assignment_id
):
    connection = connect_user(app, agent)
    push_accepted(manager_client, build_hold(assignment_id))
    [alert] = receive_alerts(connection)
    assert connection.recv() == CHANGES_AVAILABLE_PACKET

    send_alert_receipt(agent_client, [alert["id"]])

    assert_no_packet(app, connection)


def test_rolled_back_alerts_are_not_delivered(
    app, connect_user, agent, agent_client, manager_client, assignment_id
):
    holds = [build_hold(create_assignment(manager_client, agent)) for _ in range(2)]
    invalid_release = build_assignment_update(assignment_id, status="Open")
    connection = connect_user(app, agent)

    push_operations(manager_client, *holds, invalid_release)

    assert receive_alerts(connection) == pull_changes(agent_client)["hold_alerts"]


def test_bulk_hold_delays_the_pull_but_not_the_alerts(
    app, connect_user, agent, manager_client, assignment_id, monkeypatch
):
    def emit_sentinel(_seconds):
        app.extensions["socketio"].emit("sentinel")

    monkeypatch.setattr(notifications, "MIN_BULK_ALERT_COUNT", 1)
    monkeypatch.setattr(notifications, "time", Mock(sleep=emit_sentinel))
    connection = connect_user(app, agent)

    push_accepted(manager_client, build_hold(assignment_id))

    assert len(receive_alerts(connection)) == 1
    assert connection.recv() == SENTINEL_PACKET
    assert connection.recv() == CHANGES_AVAILABLE_PACKET


def test_new_user_notifies_every_agent(app, connect_user, company, agent):
    connection = connect_user(app, agent)

    create_user_fixture(app, company)

    assert connection.recv() == CHANGES_AVAILABLE_PACKET


def test_only_the_named_session_is_disconnected(app, connect_user, agent):
    token = create_token(app, agent)
    named_connection = connect_user(app, agent, token)
    other_connection = connect_user(app, agent)

    disconnect_token(app, token)

    assert named_connection.recv() == DISCONNECT_PACKET
    assert_no_packet(app, other_connection)


def test_event_reaches_another_worker(
    create_app_variant, connect_to_subscribed_worker, redis_url, manager, agent
):
    connection = connect_to_subscribed_worker(agent)
    writing_app = create_app_variant(redis_url=redis_url)

    create_assignment(create_signed_in_client(writing_app, manager), agent)

    assert connection.recv() == CHANGES_AVAILABLE_PACKET


def test_session_is_disconnected_on_another_worker(
    create_app_variant, connect_to_subscribed_worker, redis_url, app, agent
):
    token = create_token(app, agent)
    connection = connect_to_subscribed_worker(agent, token)

    disconnect_token(create_app_variant(redis_url=redis_url), token)

    assert connection.recv() == DISCONNECT_PACKET


def test_write_succeeds_and_notifies_locally_without_redis(
    create_app_variant, connect_user, unreachable_redis_url, manager, agent
):
    worker_app = create_app_variant(redis_url=unreachable_redis_url)
    connection = connect_user(worker_app, agent)
    client = create_signed_in_client(worker_app, manager)

    create_assignment(client, agent)

    assert len(pull_changes(client)["assignments"]) == 1
    assert connection.recv() == CHANGES_AVAILABLE_PACKET


def test_offer_of_compression_is_declined(app, agent, connect_user):
    connection = connect_user(app, agent)

    assert "sec-websocket-extensions" not in connection.getheaders()
