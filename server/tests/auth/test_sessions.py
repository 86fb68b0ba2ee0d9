import secrets
from datetime import timedelta

import pytest
from sqlalchemy import select

from hookline.accounts.revocation import purge_expired_sessions
from hookline.database import db
from hookline.models.accounts import UserSession
from tests.support.accounts import get_sync_status
from tests.support.factories import create_signed_in_client


def test_session_expires_after_12_idle_hours(agent_client, advance_time):
    advance_time(timedelta(hours=12))

    assert get_sync_status(agent_client) == 401


def test_request_restarts_the_idle_period(agent_client, advance_time):
    advance_time(timedelta(hours=11))
    get_sync_status(agent_client)
    advance_time(timedelta(hours=11))

    assert get_sync_status(agent_client) == 200


def test_sign_out_ends_only_that_session(app, agent, agent_client):
    second_client = create_signed_in_client(app, agent)

    assert agent_client.post("/auth/logout").status_code == 204
    assert get_sync_status(agent_client) == 401
    assert get_sync_status(second_client) == 200


@pytest.mark.parametrize(
    "header", ["", "Bearer", "Bearer a.b.c", "Bearer a=b", "Bearer é", "Basic YTpi"]
)
def test_malformed_authorization_header_gets_401(anonymous_client, header):
    response = anonymous_client.get("/sync?since=0", headers={"Authorization": header})

    assert (response.status_code, response.json["code"]) == (401, "unauthenticated")


def test_token_signed_with_another_key_gets_401(agent_client, create_app_variant):
    client = create_app_variant(secret_key=secrets.token_urlsafe()).test_client()
    client.environ_base = agent_client.environ_base

    assert get_sync_status(client) == 401


def test_purge_keeps_live_sessions_and_each_users_latest(
    app, agent, manager, advance_time
):
    for user in (agent, agent, manager):
        create_signed_in_client(app, user)
    advance_time(timedelta(hours=13))
    for user in (manager, manager):
        create_signed_in_client(app, user)

    with app.app_context():
        purge_expired_sessions()
        user_ids = db.session.scalars(select(UserSession.user_id)).all()

    assert sorted(user_ids) == sorted([agent.id, manager.id, manager.id])
