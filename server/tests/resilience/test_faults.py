"""Each test breaks one component under traffic, and restarts no Hookline process."""

import signal
from datetime import timedelta

import psutil
import pytest
import time_machine

from hookline.clock import get_current_time
from hookline.media.pending_uploads import ABANDONED_UPLOAD_AGE, purge_abandoned_uploads
from tests.support.accounts import WRONG_PASSWORD
from tests.support.concurrency import list_sorted_statuses, run_concurrently
from tests.support.factories import USER_PASSWORD, create_signed_in_client
from tests.support.images import list_files
from tests.support.operations import build_attempt, build_hold
from tests.support.processes import wait_until
from tests.support.sync import fetch_assignment, push_accepted

# The app keeps an operation queued and retries it after each of these.
EXPECTED_STATUSES = {200, 502, 503, "no_response"}
OUTAGE_REJECTION_COUNT = 20

pytestmark = pytest.mark.resilience


@pytest.fixture
def media_directory(app):
    return app.extensions["settings"].media_directory


@pytest.fixture
def assert_sockets_and_jobs_resume(
    traffic,
    socket_events,
    deployment,
    create_app_variant,
    manager,
    agent,
    assignment_id,
    advance_time,
):
    # Its events reach gunicorn's sockets only through Redis.
    writing_app = create_app_variant(redis_url=deployment.redis.url)
    client = create_signed_in_client(writing_app, manager)

    def notify_every_socket():
        push_accepted(client, build_attempt(assignment_id))
        return all(event.wait(1) for event in socket_events)

    def check_sockets_and_jobs():
        for event in socket_events:
            event.clear()
        wait_until(notify_every_socket)

        deployment.mailbox.messages.clear()
        deployment.sms_gateway.messages.clear()
        deployment.post_json(
            "/auth/reset/request", channel="email", address=agent.email
        )
        push_accepted(client, build_hold(assignment_id))
        advance_time(timedelta(seconds=30))
        wait_until(lambda: deployment.mailbox.messages)
        wait_until(lambda: deployment.sms_gateway.messages)

    return check_sockets_and_jobs


@pytest.fixture
def assert_nothing_lost(app, traffic, company, manager_client, media_directory):
    def check_work(agent, work):
        stored = fetch_assignment(manager_client, work.assignment_id)
        assert [attempt["id"] for attempt in stored["attempts"]] == [work.attempt_id]
        assert [photo["id"] for photo in stored["photos"]] == [work.photo_id]
        assert agent.pulled_assignments[work.assignment_id] == stored
        assert agent.download_sha256(work.photo_id) == work.sha256

    def check_all_work():
        traffic.wait_for_progress()
        traffic.stop_agents()
        for agent in traffic.agents:
            assert len(agent.pulled_assignments) == len(agent.acknowledged_work)
            for work in agent.acknowledged_work:
                check_work(agent, work)
        assert traffic.count_statuses().keys() <= EXPECTED_STATUSES

        photo_count = sum(len(agent.acknowledged_work) for agent in traffic.agents)
        file_count = len(list_files(media_directory / company.id))
        purge_time = get_current_time() + 2 * ABANDONED_UPLOAD_AGE
        with app.app_context(), time_machine.travel(purge_time):
            purge_abandoned_uploads()
        assert len(list_files(media_directory / company.id)) == 2 * photo_count
        print(f"{photo_count} cycles, statuses {dict(traffic.count_statuses())}")
        print(f"{file_count - 2 * photo_count} abandoned files purged")

    return check_all_work


def test_killed_gunicorn_workers_cause_no_data_loss(
    deployment,
    traffic,
    media_directory,
    assert_sockets_and_jobs_resume,
    assert_nothing_lost,
):
    for worker in psutil.Process(deployment.gunicorn_process.pid).children():
        traffic.wait_for_progress()
        wait_until(lambda: list(media_directory.glob("pending/*")))
        worker.kill()

    assert_nothing_lost()
    assert_sockets_and_jobs_resume()


@pytest.mark.parametrize(
    "signal_number", [signal.SIGTERM, signal.SIGKILL], ids=["shutdown", "crash"]
)
def test_mysql_restart_causes_no_data_loss(
    mysql_server,
    traffic,
    assert_sockets_and_jobs_resume,
    assert_nothing_lost,
    signal_number,
):
    mysql_server.stop_process(signal_number)
    wait_until(lambda: traffic.count_statuses()[503] >= OUTAGE_REJECTION_COUNT)
    mysql_server.start_process()

    assert_nothing_lost()
    assert_sockets_and_jobs_resume()


def test_redis_outage_fails_no_sync_or_sign_in(
    deployment,
    traffic,
    other_agent,
    assert_sockets_and_jobs_resume,
    assert_nothing_lost,
):
    def sign_in(password):
        return deployment.post_json(
            "/auth/login", username=other_agent.username, password=password
        )

    deployment.redis.stop()
    traffic.wait_for_progress()
    response = sign_in(USER_PASSWORD)
    guess_responses = run_concurrently(sign_in, [WRONG_PASSWORD] * 20)
    outage_statuses = set(traffic.count_statuses())
    deployment.redis.start()

    assert (response.status_code, outage_statuses) == (200, {200})
    assert list_sorted_statuses(guess_responses) == [401] * 4 + [423] * 16
    assert_nothing_lost()
    assert_sockets_and_jobs_resume()


def test_unwritable_media_directory_causes_no_data_loss(
    traffic, media_directory, assert_sockets_and_jobs_resume, assert_nothing_lost
):
    directories = list(media_directory.glob("**/"))
    for directory in directories:
        directory.chmod(0o500)
    wait_until(lambda: traffic.count_statuses()[503] >= OUTAGE_REJECTION_COUNT)
    for directory in directories:
        directory.chmod(0o700)

    assert_nothing_lost()
    assert_sockets_and_jobs_resume()
