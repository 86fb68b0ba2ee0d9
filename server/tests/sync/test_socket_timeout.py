"""A websocket stays open only while it has a session."""

import pytest
from websocket import ABNF

from hookline.sync import live_updates
from tests.support.sockets import CONNECT_PREFIX, assert_no_packet

PING_PACKET = b"2"


@pytest.fixture(autouse=True)
def reduce_timeout(monkeypatch):
    monkeypatch.setattr(live_updates, "AUTHENTICATION_TIMEOUT_SECONDS", 1)


@pytest.fixture
def agent_socket(app, agent_client, open_socket):
    token = agent_client.environ_base["HTTP_AUTHORIZATION"].removeprefix("Bearer ")
    connection = open_socket(app, {"token": token})
    assert connection.recv().startswith(CONNECT_PREFIX)
    return connection


def assert_closed_before_first_ping(connection):
    while (frame := connection.recv_frame()).opcode != ABNF.OPCODE_CLOSE:
        assert frame.data != PING_PACKET


@pytest.mark.parametrize("auth", [{"token": "abc"}, {}, None])
def test_socket_without_a_valid_token_is_closed(app, open_socket, auth):
    assert_closed_before_first_ping(open_socket(app, auth))


def test_socket_of_an_ended_session_is_closed(agent_client, agent_socket):
    agent_client.post("/auth/logout")

    assert_closed_before_first_ping(agent_socket)


def test_socket_with_a_session_stays_open(app, agent_socket, open_socket):
    assert_closed_before_first_ping(open_socket(app, None))

    assert_no_packet(app, agent_socket)
