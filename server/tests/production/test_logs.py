"""No log holds a password, token, code or debtor detail. Celery logs at DEBUG."""

import re
import shutil
from contextlib import contextmanager

import pytest
import requests

from hookline.database import db
from tests.support.accounts import (
    NEW_PASSWORD,
    WRONG_PASSWORD,
    extract_invitation_code,
    extract_reset_code,
)
from tests.support.hold_links import HOLD_FIELDS, HoldLinkDriver
from tests.support.message_servers import GATEWAY_TOKEN
from tests.support.nginx import run_nginx
from tests.support.operations import build_assignment, build_photo
from tests.support.processes import reserve_closed_port, wait_until
from tests.support.settings import TEST_SECRET_KEY
from tests.support.sync import push_accepted

DEBTOR_SURNAME = "Quillfeather"
DEBTOR_DETAILS = {
    "debtor_name": DEBTOR_SURNAME,
    "address": "77 Juniper Hollow",
    "vin": "1HGCM82633A004352",
    "plate": "PLT7731",
}


@pytest.fixture
def token(manager_client):
    return manager_client.environ_base["HTTP_AUTHORIZATION"].removeprefix("Bearer ")


@pytest.fixture
def post_as_manager(deployment, token):
    def post_request(path, **options):
        headers = {"Authorization": f"Bearer {token}"}
        return requests.post(deployment.api_url + path, headers=headers, **options)

    return post_request


@contextmanager
def change_column_to_integer(app, table_name, column_name):
    """Make each insert fail with an error in which MySQL quotes the value."""
    column = db.metadata.tables[table_name].c[column_name]

    def modify_column(column_type):
        with app.app_context(), db.engine.begin() as connection:
            connection.exec_driver_sql(
                f"ALTER TABLE {table_name} MODIFY {column_name} {column_type} NOT NULL"
            )

    modify_column("INTEGER")
    try:
        yield
    finally:
        modify_column(column.type)


def assert_absent(log, *values):
    for value in (*values, GATEWAY_TOKEN, TEST_SECRET_KEY):
        assert not re.search(rf"(?<![\w.]){re.escape(value)}(?!\w)", log), value


def test_retried_reset_logs_no_secret(deployment, agent):
    deployment.sms_gateway.failure_statuses.append(503)
    address = {"channel": "mobile", "address": agent.phone}

    deployment.post_json("/auth/reset/request", **address)
    [message] = wait_until(lambda: deployment.sms_gateway.messages)
    code = extract_reset_code(message["body"])
    deployment.post_json(
        "/auth/reset/confirm", **address, code=code, new_password=NEW_PASSWORD
    )
    deployment.post_json(
        "/auth/login", username=agent.username, password=WRONG_PASSWORD
    )
    token = deployment.post_json(
        "/auth/login", username=agent.username, password=NEW_PASSWORD
    ).json()["token"]

    log = deployment.log_path.read_text()
    assert "SMS gateway returned HTTP 503" in log
    assert_absent(log, code, NEW_PASSWORD, WRONG_PASSWORD, token)


def test_retried_invitation_logs_no_secret(deployment, post_as_manager, token):
    deployment.mailbox.failure_replies.append("451 Try again later")
    contact = {"display_name": "Nia", "email": "nia@example.com", "phone": "6025550142"}

    post_as_manager("/invitations", json=contact | {"role": "agent"})
    [message] = wait_until(lambda: deployment.mailbox.messages)
    code = extract_invitation_code(message.get_content())
    new_token = deployment.post_json(
        "/auth/invitation/accept", code=code, username="nia", password=NEW_PASSWORD
    ).json()["token"]

    log = deployment.log_path.read_text()
    assert "reply code 451" in log
    assert_absent(log, code, NEW_PASSWORD, token, new_token)


def test_failed_request_logs_no_debtor_detail(app, deployment, post_as_manager, token):
    body = {"device_id": "phone", "operations": [build_assignment(**DEBTOR_DETAILS)]}

    with change_column_to_integer(app, "assignments", "debtor_name"):
        response = post_as_manager("/sync/ops", json=body)

    log = deployment.log_path.read_text()
    assert response.status_code == 500
    assert "DataError 1366" in log
    assert "in push_operations" in log
    assert_absent(log, token, *DEBTOR_DETAILS.values())


def test_failed_hold_logs_no_token(app, deployment, manager_client):
    link = HoldLinkDriver(manager_client)

    with change_column_to_integer(app, "client_holds", "reason"):
        response = requests.post(deployment.api_url + link.page_url, data=HOLD_FIELDS)

    log = deployment.log_path.read_text()
    assert response.status_code == 500
    assert "may not have been placed" in response.text
    assert "in place_hold" in log
    assert_absent(log, link.token, *HOLD_FIELDS.values())


def test_failed_job_logs_no_exception_message(app, deployment, agent):
    with change_column_to_integer(app, "password_reset_codes", "code_hash"):
        deployment.post_json(
            "/auth/reset/request", channel="email", address=agent.email
        )
        wait_until(lambda: "raised unexpected" in deployment.log_path.read_text())

    log = deployment.log_path.read_text()
    assert "in issue_reset_codes" in log
    assert_absent(log, "for column")


def test_failed_pool_call_logs_no_exception_message(
    deployment, post_as_manager, manager_client, assignment_id
):
    photo = build_photo(assignment_id)
    push_accepted(manager_client, photo)

    response = post_as_manager(
        "/photos",
        data={"photo_id": photo["record_id"]},
        files={"file": (f"{DEBTOR_SURNAME}.jpg", DEBTOR_SURNAME)},
    )

    assert response.json()["code"] == "invalid_image"
    log = deployment.log_path.read_text()
    assert_absent(log, response.json()["message"], DEBTOR_SURNAME)


@pytest.mark.skipif(not shutil.which("nginx"), reason="nginx is not on PATH")
@pytest.mark.parametrize(("is_api_up", "expected_status"), [(True, 200), (False, 502)])
def test_nginx_logs_no_search_text(
    deployment, token, tmp_path, is_api_up, expected_status
):
    with reserve_closed_port() as port:
        upstream_url = deployment.api_url if is_api_up else f"http://127.0.0.1:{port}"
        with run_nginx(tmp_path, upstream_url) as proxy:
            proxy.create_session().get(
                f"{proxy.url}/archive/assignments?search={DEBTOR_SURNAME}",
                headers={"Authorization": f"Bearer {token}"},
            )

    access_log = wait_until((tmp_path / "hookline.access.log").read_text)
    assert f"GET /archive/assignments {expected_status}" in access_log
    for path in [deployment.log_path, *tmp_path.glob("*.log")]:
        assert_absent(path.read_text(), DEBTOR_SURNAME, token)


@pytest.mark.skipif(not shutil.which("nginx"), reason="nginx is not on PATH")
def test_nginx_logs_no_hold_link_token(manager_client, tmp_path):
    link = HoldLinkDriver(manager_client)

    with (
        reserve_closed_port() as port,
        run_nginx(tmp_path, f"http://127.0.0.1:{port}") as proxy,
    ):
        proxy.create_session().get(proxy.url + link.page_url)

    assert "GET /hold 502" in wait_until((tmp_path / "hookline.access.log").read_text)
    for path in tmp_path.glob("*.log"):
        assert_absent(path.read_text(), link.token)
