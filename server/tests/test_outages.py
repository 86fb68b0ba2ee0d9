"""The API's behaviour while MySQL or Redis is unavailable."""

import pytest
from sqlalchemy import text

from hookline.api.errors import ServiceUnavailableError
from hookline.database import ENGINE_OPTIONS, db
from tests.support.accounts import fail_sign_in, request_reset, send_invitation, sign_in
from tests.support.factories import create_signed_in_client
from tests.support.hold_links import (
    ACCOUNT_NUMBER,
    HOLD_FIELDS,
    HoldLinkDriver,
    run_email_scan,
)
from tests.support.processes import reserve_closed_port
from tests.support.sync import create_assignment, pull_changes
from tests.support.tcp_proxy import run_tcp_proxy

APP_REQUEST_TIMEOUT_SECONDS = 15


@pytest.fixture
def app_without_redis(create_app_variant):
    with reserve_closed_port() as port:
        yield create_app_variant(
            redis_url=f"redis://127.0.0.1:{port}", rate_limits_enabled=True
        )


def test_health_check_gets_503_without_the_database(create_app_variant):
    with reserve_closed_port() as port:
        database_url = f"mysql+pymysql://root@127.0.0.1:{port}/hookline"
        client = create_app_variant(database_url=database_url).test_client()

        response = client.get("/health")

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")


@pytest.fixture
def database_proxy(app):
    with app.app_context():
        url = db.engine.url
    with run_tcp_proxy(url.host, url.port or 3306) as proxy:
        yield proxy


@pytest.fixture
def proxied_app(app, create_app_variant, database_proxy, monkeypatch):
    connect_args = ENGINE_OPTIONS["connect_args"]
    monkeypatch.setitem(connect_args, "read_timeout", connect_args["read_timeout"] / 3)
    with app.app_context():
        url = db.engine.url.set(host="127.0.0.1", port=database_proxy.port)
    return create_app_variant(database_url=url.render_as_string(hide_password=False))


def test_unresponsive_database_gets_503_until_it_resumes(proxied_app, database_proxy):
    client = proxied_app.test_client()
    client.get("/health")

    with database_proxy.suspend_forwarding():
        response = client.get("/health")

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")
    assert client.get("/health").status_code == 200


def test_consecutive_database_timeouts_end_before_the_timeout_of_the_app():
    read_timeout = ENGINE_OPTIONS["connect_args"]["read_timeout"]
    first_timeout = max(ENGINE_OPTIONS["pool_timeout"], read_timeout)

    assert first_timeout + read_timeout < APP_REQUEST_TIMEOUT_SECONDS


def test_idle_connection_closed_by_mysql_is_replaced(app, create_app_variant):
    variant = create_app_variant()
    with variant.app_context(), db.engine.connect() as connection:
        connection_id = connection.exec_driver_sql("SELECT CONNECTION_ID()").scalar()
    with app.app_context(), db.engine.connect() as connection:
        connection.exec_driver_sql(f"KILL {connection_id}")

    assert variant.test_client().get("/health").json == {"status": "ok"}


def test_connection_lost_after_the_last_query_keeps_the_response(
    app, create_app_variant
):
    variant = create_app_variant()

    @variant.after_request
    def kill_connection(response):
        connection_id = db.session.scalar(text("SELECT CONNECTION_ID()"))
        with app.app_context(), db.engine.connect() as connection:
            connection.exec_driver_sql(f"KILL {connection_id}")
        return response

    assert variant.test_client().get("/health").status_code == 200


def test_exhausted_pool_gets_503(create_app_variant, monkeypatch):
    monkeypatch.setitem(ENGINE_OPTIONS, "pool_size", 1)
    monkeypatch.setitem(ENGINE_OPTIONS, "pool_timeout", 0)
    variant = create_app_variant()
    with variant.app_context():
        engine = db.engine

    with engine.connect():
        assert variant.test_client().get("/health").status_code == 503


def test_sign_in_works_without_redis(app_without_redis, agent):
    assert sign_in(app_without_redis, agent.username).status_code == 200


def test_lockout_works_without_redis(app_without_redis, agent):
    assert fail_sign_in(app_without_redis, agent.username, 5) == [401] * 4 + [423]


def test_sync_works_without_redis(app_without_redis, manager):
    client = create_signed_in_client(app_without_redis, manager)

    assignment_id = create_assignment(client)

    assert pull_changes(client)["assignments"][0]["id"] == assignment_id


def test_reset_request_gets_503_for_any_address_without_redis(app_without_redis, agent):
    known_response = request_reset(app_without_redis, agent.email)
    unknown_response = request_reset(app_without_redis, "unknown@example.com")

    assert known_response.status_code == unknown_response.status_code == 503
    assert known_response.json == unknown_response.json


def test_invitation_is_not_stored_without_redis(app_without_redis, manager):
    client = create_signed_in_client(app_without_redis, manager)

    assert send_invitation(client).status_code == 503
    assert client.get("/invitations").json == {"invitations": []}


def test_hold_link_works_without_redis(app_without_redis, manager):
    client = create_signed_in_client(app_without_redis, manager)
    create_assignment(client, client_reference=ACCOUNT_NUMBER)

    assert HoldLinkDriver(client).place_hold()["state"] == "held"


def test_hold_is_emailed_when_redis_returns(
    app, app_without_redis, manager_client, sent_messages
):
    HoldLinkDriver(manager_client).place_hold()
    with pytest.raises(ServiceUnavailableError):
        run_email_scan(app_without_redis)

    run_email_scan(app)

    assert len(sent_messages) == 1


def test_hold_page_says_to_call_without_the_database(create_app_variant):
    with reserve_closed_port() as port:
        database_url = f"mysql+pymysql://root@127.0.0.1:{port}/hookline"
        client = create_app_variant(database_url=database_url).test_client()

        response = client.post("/hold?token=1f2e", data=HOLD_FIELDS)

    assert response.status_code == 503
    assert "may not have been placed" in response.text
    assert "call the recovery agency" in response.text
