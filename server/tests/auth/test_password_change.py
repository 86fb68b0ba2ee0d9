import pytest

from tests.support.accounts import (
    NEW_PASSWORD,
    WRONG_PASSWORD,
    get_sync_status,
    sign_in,
)
from tests.support.factories import USER_PASSWORD, create_signed_in_client


def change_password(client, current_password=USER_PASSWORD, new_password=NEW_PASSWORD):
    body = {"current_password": current_password, "new_password": new_password}
    return client.post("/auth/password", json=body)


@pytest.mark.parametrize("password", ["abcdefghi1", " spaced out 1 ", "contraseña🔑7"])
def test_new_password_replaces_the_old_one(app, agent, agent_client, password):
    assert change_password(agent_client, new_password=password).status_code == 204
    assert sign_in(app, agent.username, password).status_code == 200
    assert sign_in(app, agent.username, USER_PASSWORD).status_code == 401


def test_change_ends_only_the_users_other_sessions(
    app, agent, agent_client, manager_client
):
    second_client = create_signed_in_client(app, agent)

    change_password(agent_client)

    assert get_sync_status(second_client) == 401
    assert get_sync_status(agent_client) == get_sync_status(manager_client) == 200


def test_wrong_current_password_is_a_field_error(agent_client):
    response = change_password(agent_client, WRONG_PASSWORD)

    assert response.status_code == 422
    assert list(response.json["fields"]) == ["current_password"]


def test_fifth_wrong_current_password_locks_the_account(agent_client):
    passwords = [WRONG_PASSWORD] * 5 + [USER_PASSWORD]

    statuses = [change_password(agent_client, value).status_code for value in passwords]

    assert statuses == [422, 422, 422, 422, 423, 423]


@pytest.mark.parametrize(
    "password", ["abcdefgh1", "abcdefghij", "1234567890", "a1" * 65]
)
def test_password_outside_the_rules_is_rejected(agent_client, password):
    response = change_password(agent_client, new_password=password)

    assert list(response.json["fields"]) == ["new_password"]
    assert password not in response.text
