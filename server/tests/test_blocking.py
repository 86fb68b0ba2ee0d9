import os
import signal
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor, as_completed
from contextlib import ExitStack, contextmanager, suppress
from itertools import islice
from textwrap import dedent

import psutil
import pytest
from sqlalchemy import select

from hookline import blocking
from hookline.api.errors import ServiceUnavailableError
from hookline.blocking import (
    DOCUMENT_POOL,
    LARGE_FILE_POOL,
    PHOTO_POOL,
    ProcessPool,
    ResourceLimitError,
    run_in_child_process,
)
from hookline.database import db
from tests.support.child_functions import (
    block_forever,
    kill_own_process,
    list_socket_addresses,
)
from tests.support.concurrency import list_sorted_statuses
from tests.support.factories import create_signed_in_client
from tests.support.images import create_jpeg, upload_photo
from tests.support.operations import build_hold, build_photo
from tests.support.processes import wait_until
from tests.support.spreadsheets import build_csv, create_rows, upload_file
from tests.support.sync import create_assignment, push_accepted

GEVENT_WORKER_PRELUDE = """
from gevent import monkey
monkey.patch_all()
import multiprocessing, os, sys, flask, gevent
from hookline.blocking import run_in_child_process
from hookline.database import db
from tests.support import child_functions
multiprocessing.set_forkserver_preload(["hookline.blocking"])
app = flask.Flask("worker")
app.config["SQLALCHEMY_DATABASE_URI"] = sys.argv[1]
db.init_app(app)
def run_request(*arguments):
    with app.app_context():
        return run_in_child_process(*arguments)
"""


@pytest.fixture
def app_context(migrated_app):
    with migrated_app.app_context():
        yield


@pytest.fixture
def pool():
    return ProcessPool("fixture", process_count=1, queue_length=1, timeout_seconds=90)


@pytest.fixture
def photo_id(agent_client, assignment_id):
    operation = build_photo(assignment_id)
    push_accepted(agent_client, operation)
    return operation["record_id"]


@contextmanager
def run_gevent_worker(app, script):
    database_url = app.config["SQLALCHEMY_DATABASE_URI"]
    with subprocess.Popen(
        [sys.executable, "-c", GEVENT_WORKER_PRELUDE + dedent(script), database_url],
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
        env=os.environ | {"PYTHONPATH": os.pathsep.join(sys.path)},
    ) as worker:
        try:
            yield worker
        finally:
            worker.kill()


def reserve_large_file_process(app):
    exit_stack = ExitStack()
    with app.app_context():
        exit_stack.enter_context(LARGE_FILE_POOL.reserve_process())
    return exit_stack


def count_used_connections(app):
    with app.app_context():
        return db.engine.pool.checkedout()


def has_exited(process):
    with suppress(psutil.NoSuchProcess):
        return process.status() == psutil.STATUS_ZOMBIE
    return True


def test_child_inherits_no_socket(app_context):
    with db.engine.connect():
        assert run_in_child_process(list_socket_addresses) == []


def test_child_starts_with_the_application_imported(app_context):
    expression = "'hookline.app' in __import__('sys').modules"

    assert run_in_child_process(eval, expression, {})


def test_call_inside_a_transaction_raises(app_context):
    db.session.execute(select(1))

    with pytest.raises(RuntimeError, match="must not be in a transaction"):
        run_in_child_process(os.getpid)


def test_child_exception_keeps_its_type_and_frames(app_context):
    with pytest.raises(FileNotFoundError) as raised:
        run_in_child_process(os.path.getsize, "/missing/photo.jpg")

    assert "in getsize" in raised.value.__notes__[0]


def test_pool_accepts_a_call_after_its_child_is_killed(app_context, pool):
    with pytest.raises(ServiceUnavailableError):
        run_in_child_process(kill_own_process, pool=pool)

    assert run_in_child_process(abs, -1, pool=pool) == 1


def test_child_is_terminated_at_its_timeout(app_context, pool):
    fork_server = psutil.Process(run_in_child_process(os.getppid))
    pool.timeout_seconds = 0

    with pytest.raises(ResourceLimitError):
        run_in_child_process(block_forever, pool=pool)

    assert fork_server.children() == []


def test_photo_is_stored_while_every_document_process_is_busy(agent_client, photo_id):
    with DOCUMENT_POOL.reserve_process(), DOCUMENT_POOL.reserve_process():
        response = upload_photo(agent_client, photo_id, create_jpeg())

    assert response.status_code == 200


def test_one_photo_is_decoded_at_a_time(agent_client, photo_id, monkeypatch):
    monkeypatch.setattr(blocking, "QUEUE_TIMEOUT_SECONDS", 0)

    with PHOTO_POOL.reserve_process():
        response = upload_photo(agent_client, photo_id, create_jpeg())

    assert response.status_code == 503


def test_one_spreadsheet_is_read_at_a_time(app, manager_client, monkeypatch):
    monkeypatch.setattr(blocking, "QUEUE_TIMEOUT_SECONDS", 0)

    with reserve_large_file_process(app):
        response = upload_file(manager_client, build_csv(create_rows(1)))

    assert response.status_code == 503


def test_full_export_queue_holds_no_connection_and_rejects_the_excess(
    app, manager, foreign_manager_client, monkeypatch
):
    monkeypatch.setattr(blocking, "QUEUE_TIMEOUT_SECONDS", 600)
    hold = build_hold(create_assignment(foreign_manager_client))
    clients = [create_signed_in_client(app, manager) for _ in range(24)]

    def request_export(client):
        return client.post("/exports/assignments", json={"assignment_ids": []})

    with ThreadPoolExecutor(24) as executor, reserve_large_file_process(app):
        futures = [executor.submit(request_export, client) for client in clients]
        list(islice(as_completed(futures), 12))
        connection_count = count_used_connections(app)
        push_accepted(foreign_manager_client, hold)

    assert connection_count == 0
    responses = [future.result() for future in futures]
    assert list_sorted_statuses(responses) == [200] * 12 + [503] * 12


def test_killed_worker_leaves_no_lock_or_process(app, manager_client, assignment_id):
    script = """
        with app.app_context():
            db.session.execute(db.text("SELECT * FROM change_counters FOR UPDATE"))
            gevent.spawn(run_request, child_functions.print_pid_and_block).get()
    """
    with run_gevent_worker(app, script) as worker:
        child = psutil.Process(int(worker.stdout.readline()))
        descendants = psutil.Process(worker.pid).children(recursive=True)
        # A suspended child would keep an inherited connection open.
        child.suspend()

    try:
        push_accepted(manager_client, build_hold(assignment_id))
    finally:
        child.resume()
    wait_until(lambda: all(map(has_exited, descendants)))


def test_overlapping_calls_of_a_gevent_worker_get_their_own_results(migrated_app):
    script = """
        contents = [bytes([index]) * 1_000_000 for index in range(6)]
        calls = [gevent.spawn(run_request, bytes, content) for content in contents]
        print([call.get() for call in calls] == contents)
    """
    with run_gevent_worker(migrated_app, script) as worker:
        assert worker.stdout.read() == "True\n"


def test_child_output_has_no_request_data(migrated_app):
    script = "run_request(child_functions.report_invalid_number, 'Quillfeather')"
    with run_gevent_worker(migrated_app, script) as worker:
        output = worker.stdout.read()

    assert "parsing failed\nValueError at:" in output
    assert "Quillfeather" not in output


def test_worker_shuts_down_after_gevent_reaps_its_fork_server(migrated_app):
    script = """
        fork_server_pid = run_request(os.getppid)
        os.kill(fork_server_pid, 9)
        os.waitpid(fork_server_pid, 0)
        run_request(os.getpid)
    """
    with run_gevent_worker(migrated_app, script) as worker:
        assert worker.wait() == -signal.SIGTERM


@pytest.mark.parametrize(
    ("size", "expected_status"), [((2048, 8), 200), ((2049, 8), 503)]
)
def test_only_an_oversized_photo_waits_for_another_workers_large_file(
    app, agent_client, photo_id, monkeypatch, size, expected_status
):
    monkeypatch.setattr(blocking, "QUEUE_TIMEOUT_SECONDS", 0)
    with app.app_context():
        host_lock = blocking.create_host_lock()

    with host_lock:
        response = upload_photo(agent_client, photo_id, create_jpeg(size))

    assert response.status_code == expected_status
