import sys
from unittest.mock import patch

import pytest

from hookline.audit_exports import steps
from hookline.audit_exports.maintenance import (
    MAX_RESTART_COUNT,
    purge_audit_exports,
    restart_stalled_audit_exports,
)
from tests.support.audit_exports import (
    download_zip,
    list_exports,
    request_zip,
    start_export,
)
from tests.support.factories import create_signed_in_client
from tests.support.sync import create_assignment, find_client_id


@pytest.fixture
def export_id(manager_client, job_queue):
    for _ in range(3):
        create_assignment(manager_client)
    return start_export(manager_client)


def get_progress(manager_client):
    [export] = list_exports(manager_client)
    return export["state"], export["completed_count"], export["total_count"]


def run_during_next_rendering(job_queue, callback):
    def render_case_file(source):
        callback()
        return b"%PDF"

    with patch.object(steps, "render_case_file", render_case_file):
        job_queue.run_next_job()


@pytest.mark.usefixtures("export_id")
def test_each_job_advances_the_progress(other_manager_client, job_queue):
    job_queue.run_next_job()

    assert get_progress(other_manager_client) == ("rendering", 1, 3)


def test_repeated_request_returns_the_running_export(manager_client, export_id):
    assert start_export(manager_client) == export_id


def test_unfinished_export_has_no_file(manager_client, export_id):
    assert request_zip(manager_client, export_id).status_code == 404


def test_finished_export_keeps_only_its_zip(export_id, job_queue, list_export_files):
    job_queue.run_all_jobs()

    assert list_export_files(export_id) == ["audit.zip"]


def test_cancellation_during_a_job_leaves_no_file(
    manager_client, export_id, job_queue, list_export_files
):
    job_queue.run_next_job()

    run_during_next_rendering(
        job_queue, lambda: manager_client.delete(f"/audit-exports/{export_id}")
    )
    job_queue.run_all_jobs()

    assert list_exports(manager_client) == []
    assert list_export_files(export_id) == []


def test_export_resumes_after_its_jobs_are_lost(
    manager_client, export_id, job_queue, time_machine
):
    job_queue.run_next_job()
    with pytest.raises(SystemExit):
        run_during_next_rendering(job_queue, sys.exit)
    job_queue.jobs.clear()

    time_machine.shift(steps.STALL_TIMEOUT)
    job_queue.run_job(restart_stalled_audit_exports)
    job_queue.run_all_jobs()

    assert len(download_zip(manager_client, export_id).namelist()) == 4


@pytest.mark.usefixtures("export_id")
def test_export_with_a_recent_job_is_not_restarted(job_queue):
    job_queue.jobs.clear()

    job_queue.run_job(restart_stalled_audit_exports)

    assert job_queue.jobs == []


def test_export_fails_when_restarts_make_no_progress(
    manager_client, export_id, job_queue, time_machine, list_export_files
):
    job_queue.run_next_job()

    for _ in range(MAX_RESTART_COUNT + 1):
        time_machine.shift(steps.STALL_TIMEOUT)
        job_queue.run_job(restart_stalled_audit_exports)

    assert get_progress(manager_client) == ("failed", 1, 3)
    assert list_export_files(export_id) == []


@pytest.mark.usefixtures("export_id")
def test_export_survives_a_merge_of_its_client(manager_client, job_queue):
    source_id = find_client_id(manager_client, "Mesa Credit Union")
    target_id = manager_client.post("/clients", json={"name": "MCU"}).json["id"]

    manager_client.post(f"/clients/{source_id}/merge", json={"target_id": target_id})
    job_queue.run_all_jobs()

    assert get_progress(manager_client) == ("ready", 3, 3)


def test_expired_export_is_not_served(app, manager, export_id, job_queue, time_machine):
    job_queue.run_all_jobs()

    time_machine.shift(steps.RETENTION_PERIOD)

    manager_client = create_signed_in_client(app, manager)
    assert request_zip(manager_client, export_id).status_code == 404


@pytest.mark.parametrize(
    ("age", "expected_files"),
    [(steps.RETENTION_PERIOD / 2, ["audit.zip"]), (steps.RETENTION_PERIOD, [])],
)
def test_purge_deletes_only_expired_files(
    export_id, job_queue, time_machine, list_export_files, age, expected_files
):
    job_queue.run_all_jobs()
    time_machine.shift(age)

    job_queue.run_job(purge_audit_exports)

    assert list_export_files(export_id) == expected_files
