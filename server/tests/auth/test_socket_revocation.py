"""The end of a session, or a change of role, closes its real websocket."""

import pytest

from tests.support.accounts import (
    NEW_PASSWORD,
    confirm_reset,
    extract_reset_code,
    request_reset,
)
from tests.support.factories import USER_PASSWORD, create_signed_in_client
from tests.support.processes import wait_until
from tests.support.sockets import CONNECT_PREFIX, DISCONNECT_PACKET


@pytest.fixture
def agent_socket(app, agent_client, open_socket):
    token = agent_client.environ_base["HTTP_AUTHORIZATION"].removeprefix("Bearer ")
    connection = open_socket(app, {"token": token})
    assert connection.recv().startswith(CONNECT_PREFIX)
    return connection


def test_sign_out_closes_the_socket(agent_client, agent_socket):
    agent_client.post("/auth/logout")

    assert wait_until(lambda: agent_socket.recv() == DISCONNECT_PACKET)


def test_deactivation_closes_the_socket(manager_client, agent, agent_socket):
    manager_client.post(f"/team/{agent.id}/deactivate", json={})

    assert wait_until(lambda: agent_socket.recv() == DISCONNECT_PACKET)


def test_role_change_closes_the_socket(manager_client, agent, agent_socket):
    response = manager_client.put(f"/team/{agent.id}/role", json={"role": "manager"})

    assert response.status_code == 200
    assert wait_until(lambda: agent_socket.recv() == DISCONNECT_PACKET)


def test_password_change_on_another_phone_closes_the_socket(app, agent, agent_socket):
    body = {"current_password": USER_PASSWORD, "new_password": NEW_PASSWORD}

    create_signed_in_client(app, agent).post("/auth/password", json=body)

    assert wait_until(lambda: agent_socket.recv() == DISCONNECT_PACKET)


def test_password_reset_closes_the_socket(app, agent, agent_socket, sent_messages):
    request_reset(app, agent.email)

    confirm_reset(app, agent.email, extract_reset_code(sent_messages[0].body))

    assert wait_until(lambda: agent_socket.recv() == DISCONNECT_PACKET)
