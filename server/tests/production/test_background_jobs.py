"""gunicorn, the Celery worker and the scheduler, on a real Redis."""

import re
from datetime import timedelta

from tests.support.accounts import NEW_PASSWORD, extract_reset_code
from tests.support.client_updates import (
    CLIENT_ADDRESS,
    list_email_states,
    update_client,
)
from tests.support.documents import recover_assignment
from tests.support.images import create_jpeg, upload_photo
from tests.support.operations import build_hold, build_tow_event
from tests.support.processes import wait_until
from tests.support.sync import pull_changes, push_accepted

# The scheduler logs the second message if it had not yet published its first job.
SCHEDULER_OUTAGE_PATTERN = re.compile("Couldn't apply scheduled|beat: Connection error")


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


def test_worker_mails_the_hook_and_renders_the_report(
    deployment, manager_client, agent_client, assignment_id
):
    update_client(
        manager_client,
        email=CLIENT_ADDRESS,
        gets_hook_emails=True,
        gets_report_emails=True,
    )

    push_accepted(agent_client, build_tow_event(assignment_id))
    for photo_id in recover_assignment(agent_client, assignment_id):
        upload_photo(agent_client, photo_id, create_jpeg())

    wait_until(lambda: list_email_states(manager_client) == [("accepted", None)] * 2)
    assert sorted(
        [part.get_content_type() for part in message.iter_attachments()]
        for message in deployment.mailbox.messages
    ) == [[], ["application/pdf"]]


def test_hold_alert_from_a_redis_outage_is_sent_afterwards(
    deployment, manager_client, agent, agent_client, assignment_id, advance_time
):
    deployment.redis.stop()
    push_accepted(manager_client, build_hold(assignment_id))
    advance_time(timedelta(seconds=30))
    wait_until(lambda: SCHEDULER_OUTAGE_PATTERN.search(deployment.log_path.read_text()))

    deployment.redis.start()

    wait_until(lambda: pull_changes(agent_client)["hold_alerts"][0]["sms_sent_at"])
    assert [sms["to"] for sms in deployment.sms_gateway.messages] == [agent.phone]
