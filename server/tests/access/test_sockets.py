"""`tests/sync/test_live_updates.py` covers who is notified of which change."""

from contextlib import ExitStack

import pytest
import socketio
from socketio.exceptions import ConnectionError as SocketConnectionError

from hookline.changes.notifications import list_rooms
from hookline.sync.live_updates import MAX_MESSAGE_BYTES
from tests.access.route_cases import UNRELATED_CALLERS
from tests.access.scenario import INVALID_TOKEN_STATES
from tests.support.operations import build_attempt
from tests.support.processes import (
    WAIT_TIMEOUT_SECONDS,
    reserve_closed_port,
    serve_wsgi_app,
    wait_until,
)
from tests.support.sync import push_accepted


@pytest.fixture
def connect_socket(app):
    """Connect with `auth`, and return the client and its list of received events."""
    with serve_wsgi_app(app) as url, ExitStack() as exit_stack:

        def connect_client(**auth):
            client, events = (
                socketio.Client(reconnection=False, handle_sigint=False),
                [],
            )
            client.on("*", lambda *event: events.append(event))
            client.connect(
                url,
                auth=auth,
                transports=["websocket"],
                wait_timeout=WAIT_TIMEOUT_SECONDS,
            )
            exit_stack.callback(client.disconnect)
            return client, events

        yield connect_client


@pytest.mark.parametrize("state", INVALID_TOKEN_STATES)
def test_invalid_token_is_rejected(scenario, connect_socket, state):
    with pytest.raises(SocketConnectionError):
        connect_socket(token=scenario.create_invalid_tokens("agent")[state])


@pytest.mark.parametrize("caller", UNRELATED_CALLERS)
def test_socket_cannot_choose_its_rooms(scenario, connect_socket, caller):
    agent = scenario.users["agent"]
    _, agent_events = connect_socket(token=scenario.create_token("agent"))
    _, events = connect_socket(
        token=scenario.create_token(caller),
        user_id=agent.id,
        company_id=agent.company_id,
        rooms=list_rooms(agent, session_id=""),
    )

    operation = build_attempt(scenario.records["agent"].assignment_id)
    push_accepted(scenario.clients["agent"], operation)

    assert wait_until(lambda: agent_events) == [("changes_available",)]
    scenario.app.extensions["socketio"].emit("sentinel")
    wait_until(lambda: ("sentinel",) in events)
    assert events == [("sentinel",)]


def test_oversized_message_closes_the_socket(scenario, connect_socket):
    client, _ = connect_socket(token=scenario.create_token("agent"))

    client.send("a" * MAX_MESSAGE_BYTES)

    assert wait_until(lambda: not client.connected)


def test_socket_gets_a_rejection_without_the_database(scenario, create_app_variant):
    """The app retries after a rejection. It would block on a missing reply."""
    client, rejections = socketio.Client(reconnection=False, handle_sigint=False), []
    client.on("connect_error", rejections.append)
    auth = {"token": scenario.create_token("agent")}

    with reserve_closed_port() as port:
        database_url = f"mysql+pymysql://root@127.0.0.1:{port}/hookline"
        with (
            serve_wsgi_app(create_app_variant(database_url=database_url)) as url,
            pytest.raises(SocketConnectionError),
        ):
            client.connect(
                url,
                auth=auth,
                transports=["websocket"],
                wait_timeout=WAIT_TIMEOUT_SECONDS,
            )

    assert rejections == [{"message": "Connection rejected by server"}]
