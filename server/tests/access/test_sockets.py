"""`tests/sync/test_live_updates.py` covers who is notified of which change."""

import json

import pytest
from websocket import ABNF

from hookline.changes.notifications import list_rooms
from hookline.sync.live_updates import MAX_MESSAGE_BYTES
from tests.access.route_cases import UNRELATED_CALLERS
from tests.access.scenario import INVALID_TOKEN_STATES
from tests.support.operations import build_attempt
from tests.support.processes import (
    reserve_closed_port,
    wait_until,
)
from tests.support.sockets import (
    CHANGES_AVAILABLE_PACKET,
    CONNECT_ERROR_PREFIX,
    CONNECT_PREFIX,
    assert_no_packet,
)
from tests.support.sync import push_accepted


@pytest.fixture
def connect_socket(app, open_socket):
    def open_authenticated_socket(**auth):
        connection = open_socket(app, auth)
        assert connection.recv().startswith(CONNECT_PREFIX)
        return connection

    return open_authenticated_socket


@pytest.mark.parametrize("state", INVALID_TOKEN_STATES)
def test_invalid_token_is_rejected(scenario, open_socket, state):
    auth = {"token": scenario.create_invalid_tokens("agent")[state]}

    assert open_socket(scenario.app, auth).recv().startswith(CONNECT_ERROR_PREFIX)


@pytest.mark.parametrize("caller", UNRELATED_CALLERS)
def test_socket_cannot_choose_its_rooms(scenario, connect_socket, caller):
    agent = scenario.users["agent"]
    agent_connection = connect_socket(token=scenario.create_token("agent"))
    connection = connect_socket(
        token=scenario.create_token(caller),
        user_id=agent.id,
        company_id=agent.company_id,
        rooms=list_rooms(agent, session_id=""),
    )

    operation = build_attempt(scenario.records["agent"].assignment_id)
    push_accepted(scenario.clients["agent"], operation)

    assert agent_connection.recv() == CHANGES_AVAILABLE_PACKET
    assert_no_packet(scenario.app, connection)


def test_oversized_message_closes_the_socket(scenario, connect_socket):
    connection = connect_socket(token=scenario.create_token("agent"))

    connection.send(f'42["message","{"a" * MAX_MESSAGE_BYTES}"]')

    assert wait_until(lambda: connection.recv_frame().opcode == ABNF.OPCODE_CLOSE)


def test_socket_gets_a_rejection_without_the_database(
    scenario, create_app_variant, open_socket
):
    """The app retries after a rejection. It would block on a missing reply."""
    auth = {"token": scenario.create_token("agent")}

    with reserve_closed_port() as port:
        database_url = f"mysql+pymysql://root@127.0.0.1:{port}/hookline"
        packet = open_socket(create_app_variant(database_url=database_url), auth).recv()

    error = json.loads(packet.removeprefix(CONNECT_ERROR_PREFIX))
    assert error == {"message": "Connection rejected by server"}
