from datetime import timedelta

import pytest

from hookline.accounts.revocation import purge_expired_sessions, revoke_all_sessions
from hookline.models.columns import generate_id
from tests.support.accounts import get_sync_status, sign_in

pytestmark = pytest.mark.usefixtures("frozen_time")

ERASE = (401, "device_revoked")
KEEP = (204, None)


def revoke_devices(client, user):
    assert client.post(f"/team/{user.id}/revoke-devices").status_code == 204


def check_device(app, login):
    body = {
        "user_id": login["user"]["id"],
        "devices_revoked_at": login["devices_revoked_at"],
    }
    response = app.test_client().post("/auth/device-check", json=body)
    return response.status_code, response.json and response.json["code"]


@pytest.fixture
def login(app, agent):
    return sign_in(app, agent.username).json


def test_revocation_ends_sessions_and_keeps_the_account(
    app, manager_client, agent, agent_client
):
    revoke_devices(manager_client, agent)

    assert get_sync_status(agent_client) == 401
    assert sign_in(app, agent.username).status_code == 200


def test_revocation_erases(app, login, manager_client, agent):
    revoke_devices(manager_client, agent)

    assert check_device(app, login) == ERASE


def test_revocation_of_another_user_erases_nothing(
    app, login, manager_client, other_agent
):
    revoke_devices(manager_client, other_agent)

    assert check_device(app, login) == KEEP


def test_later_sign_in_is_not_erased(app, manager_client, agent):
    revoke_devices(manager_client, agent)

    assert check_device(app, sign_in(app, agent.username).json) == KEEP


def test_second_revocation_erases_the_replacement_phone(
    app, time_machine, manager_client, agent
):
    revoke_devices(manager_client, agent)
    login = sign_in(app, agent.username).json
    time_machine.shift(timedelta(seconds=1))

    revoke_devices(manager_client, agent)

    assert check_device(app, login) == ERASE


def test_deactivation_erases_after_a_reactivation_too(
    app, login, manager_client, agent
):
    manager_client.post(f"/team/{agent.id}/deactivate", json={})

    manager_client.post(f"/team/{agent.id}/reactivate")

    assert check_device(app, login) == ERASE


def test_revocation_outlives_the_session_row(
    app, login, time_machine, manager_client, agent
):
    revoke_devices(manager_client, agent)
    time_machine.shift(timedelta(days=90))
    sign_in(app, agent.username)

    with app.app_context():
        purge_expired_sessions()

    assert check_device(app, login) == ERASE


def test_expiry_erases_nothing(app, login, time_machine):
    time_machine.shift(timedelta(days=90))

    assert check_device(app, login) == KEEP


def test_revoking_every_session_erases_nothing(app, login):
    with app.app_context():
        revoke_all_sessions()

    assert check_device(app, login) == KEEP


def test_restore_to_an_earlier_revocation_erases_nothing(
    app, login, manager_client, agent
):
    revoke_devices(manager_client, agent)

    later_login = login | {"devices_revoked_at": "2027-02-01T00:00:00Z"}

    assert check_device(app, later_login) == KEEP


def test_user_that_a_restore_lost_is_not_erased(app, login):
    assert check_device(app, login | {"user": {"id": generate_id()}}) == KEEP
