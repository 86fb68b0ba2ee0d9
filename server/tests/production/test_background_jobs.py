"""gunicorn, the Celery worker and the scheduler, on a real Redis."""

import re
from datetime import timedelta

import pytest

from tests.support.accounts import NEW_PASSWORD, extract_reset_code
from tests.support.deployment import run_deployment
from tests.support.message_servers import GATEWAY_TOKEN
from tests.support.operations import build_hold, pull_changes, push_accepted
from tests.support.processes import wait_until


@pytest.fixture(scope="module")
def running_deployment(migrated_app, tmp_path_factory):
    settings = migrated_app.extensions["settings"]
    with run_deployment(settings, tmp_path_factory.mktemp("deployment")) as deployment:
        yield deployment


@pytest.fixture
def deployment(running_deployment):
    running_deployment.mailbox.messages.clear()
    running_deployment.sms_gateway.messages.clear()
    return running_deployment


def test_emailed_code_arrives_after_a_temporary_smtp_failure(deployment, agent):
    deployment.mailbox.failure_replies.append("451 Try again later")
    address = {"channel": "email", "address": agent.email}

    deployment.post_json("/auth/reset/request", **address)

    [message] = wait_until(lambda: deployment.mailbox.messages)
    code = extract_reset_code(message.get_content())
    response = deployment.post_json(
        "/auth/reset/confirm", **address, code=code, new_password=NEW_PASSWORD
    )
    assert response.json() == {"username": agent.username}


def test_debug_logs_of_a_retried_reset_hold_no_secret(deployment, agent):
    deployment.sms_gateway.failure_statuses.append(503)
    address = {"channel": "mobile", "address": agent.phone}

    deployment.post_json("/auth/reset/request", **address)
    [message] = wait_until(lambda: deployment.sms_gateway.messages)
    code = extract_reset_code(message["body"])
    deployment.post_json(
        "/auth/reset/confirm", **address, code=code, new_password=NEW_PASSWORD
    )
    token = deployment.post_json(
        "/auth/login", username=agent.username, password=NEW_PASSWORD
    ).json()["token"]

    log = deployment.log_path.read_text()
    assert "SMS gateway answered 503" in log
    for secret in (code, NEW_PASSWORD, token, GATEWAY_TOKEN):
        assert not re.search(rf"(?<!\w){re.escape(secret)}(?!\w)", log)


def test_hold_alert_from_a_redis_outage_is_sent_afterwards(
    deployment, manager_client, agent, agent_client, assignment_id, advance_time
):
    deployment.stop_redis()
    push_accepted(manager_client, build_hold(assignment_id))
    advance_time(timedelta(seconds=30))
    wait_until(lambda: "Couldn't apply scheduled" in deployment.log_path.read_text())

    deployment.start_redis()

    wait_until(lambda: pull_changes(agent_client)["hold_alerts"][0]["sms_sent_at"])
    assert [sms["to"] for sms in deployment.sms_gateway.messages] == [agent.phone]
