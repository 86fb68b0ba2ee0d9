"""The Celery commands of the systemd units, on a real Redis, while they hang or die."""

from datetime import timedelta

import psutil
import pytest
from redis import Redis
from sqlalchemy import delete

from hookline.database import begin_transaction, db
from hookline.hold_links.emails import scan_client_holds
from hookline.models.service_events import ServiceEvent
from tests.support.accounts import request_reset, send_invitation
from tests.support.factories import create_signed_in_client
from tests.support.hold_links import HoldLinkDriver
from tests.support.operations import build_hold
from tests.support.processes import wait_until
from tests.support.sync import push_accepted

INVITATION_COUNT = 12


@pytest.fixture(autouse=True)
def restart_killed_units(deployment):
    """Undo an earlier test's kills, and drop the jobs that it left."""
    for name, process in deployment.unit_processes.items():
        if process.poll() is not None:
            with Redis.from_url(deployment.redis.url) as redis:
                for queue_key in redis.scan_iter(_type="list"):
                    redis.delete(queue_key)
            deployment.start_unit(name)


@pytest.fixture
def queueing_app(deployment, create_app_variant):
    """An application whose jobs go to the deployment's workers."""
    return create_app_variant(redis_url=deployment.redis.url)


def expire_visibility_timeouts(app):
    """Backdate each job that a worker has received and not acknowledged."""
    settings = app.extensions["settings"]
    key = f"{settings.get_redis_namespace()}:unacked_index"
    with Redis.from_url(settings.get_redis_url()) as redis:
        redis.zadd(key, dict.fromkeys(redis.zrange(key, 0, -1), 1), xx=True)


def list_subjects(messages):
    return sorted(message["Subject"] for message in messages)


def list_problems(app):
    return app.test_client().get("/health/texts").json.get("problems", [])


def test_reset_code_survives_a_killed_pool_process(deployment, queueing_app, agent):
    mailbox = deployment.mailbox
    mailbox.is_hanging = True
    request_reset(queueing_app, agent.email)
    [interrupted_message] = wait_until(lambda: mailbox.unanswered_messages)
    mailbox.is_hanging = False

    for process in psutil.Process(deployment.unit_processes["worker"].pid).children():
        process.kill()

    [message] = wait_until(lambda: mailbox.messages)
    assert message.get_content() == interrupted_message.get_content()


def test_emails_survive_a_killed_worker(deployment, queueing_app, manager, agent):
    mailbox = deployment.mailbox
    manager_client = create_signed_in_client(queueing_app, manager)
    mailbox.is_hanging = True
    request_reset(queueing_app, agent.email)
    HoldLinkDriver(manager_client).place_hold()
    with queueing_app.app_context():
        scan_client_holds()
    wait_until(lambda: len(mailbox.unanswered_messages) >= 2)
    send_invitation(manager_client)

    deployment.kill_unit("worker")
    mailbox.is_hanging = False
    expire_visibility_timeouts(queueing_app)
    deployment.start_unit("worker")

    wait_until(lambda: len(mailbox.messages) >= 3 and deployment.sms_gateway.messages)
    assert list_subjects(mailbox.messages) == [
        "Hookline: a hold placed by hold link",
        "Your Hookline password reset code",
        "Your invitation to Hookline",
    ]


def test_hold_text_survives_a_killed_worker(
    deployment, manager_client, agent, assignment_id, advance_time
):
    gateway = deployment.sms_gateway
    gateway.is_hanging = True
    push_accepted(manager_client, build_hold(assignment_id))
    wait_until(lambda: gateway.unanswered_messages)

    deployment.kill_unit("hold-worker")
    gateway.is_hanging = False
    advance_time(timedelta(minutes=1))
    deployment.start_unit("hold-worker")

    [message] = wait_until(lambda: gateway.messages)
    assert message["to"] == agent.phone


def test_health_route_names_the_dead_worker(deployment, app):
    deployment.kill_unit("hold-worker")

    with app.app_context(), begin_transaction():
        db.session.execute(delete(ServiceEvent))

    wait_until(lambda: "default_queue_stalled" not in list_problems(app))
    assert list_problems(app) == ["hold_queue_stalled"]


def test_hold_text_overtakes_emails_to_a_hanging_mail_server(
    deployment, queueing_app, manager, agent, assignment_id
):
    manager_client = create_signed_in_client(queueing_app, manager)
    deployment.mailbox.is_hanging = True
    for index in range(INVITATION_COUNT):
        send_invitation(
            manager_client, email=f"{index}@example.com", phone=f"+160255501{index:02}"
        )
    wait_until(lambda: len(deployment.mailbox.unanswered_messages) >= 2)

    push_accepted(manager_client, build_hold(assignment_id))

    texts = deployment.sms_gateway.messages
    wait_until(lambda: agent.phone in [message["to"] for message in texts])
    assert len(deployment.mailbox.unanswered_messages) < INVITATION_COUNT
    # A normal stop would wait for the SMTP timeouts.
    deployment.kill_unit("worker")
