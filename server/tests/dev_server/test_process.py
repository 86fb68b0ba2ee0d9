import os
import re
import signal
import sys

import pytest
import requests

from dev.server.settings import PROJECT_DIRECTORY
from tests.support.processes import (
    WAIT_TIMEOUT_SECONDS,
    reserve_closed_port,
    run_process,
    wait_until,
)


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "server.log"


def run_temporary_server(log_path, python_options=(), **variables):
    return run_process(
        [sys.executable, *python_options, "-m", "dev.server", "--temporary"],
        log_path,
        cwd=PROJECT_DIRECTORY,
        env=os.environ | {"API_PORT": "0"} | variables,
    )


def wait_for_server_url(log_path):
    match = wait_until(lambda: re.search(r"listening on (\S+)\n", log_path.read_text()))
    return match[1]


def test_embedded_worker_logs_the_reset_code(log_path):
    with run_temporary_server(log_path):
        url = wait_for_server_url(log_path)
        body = {"users": [{"role": "agent"}]}
        [user] = requests.post(f"{url}/dev/companies", json=body).json()["users"]

        body = {"channel": "email", "address": user["email"]}
        requests.post(f"{url}/auth/reset/request", json=body)

        assert wait_until(lambda: "is your Hookline code" in log_path.read_text())


def test_interrupt_removes_the_temporary_storage(log_path):
    with run_temporary_server(log_path, TMPDIR=str(log_path.parent)) as process:
        wait_for_server_url(log_path)

        process.send_signal(signal.SIGINT)

        assert process.wait(WAIT_TIMEOUT_SECONDS) == 0
    assert list(log_path.parent.iterdir()) == [log_path]
    assert "Traceback" not in log_path.read_text()


def test_unreachable_database_names_the_fix(log_path):
    with reserve_closed_port() as port:
        url = f"mysql+pymysql://root:hunter2@127.0.0.1:{port}/hookline"
        with run_temporary_server(log_path, DATABASE_URL=url) as process:
            assert process.wait(WAIT_TIMEOUT_SECONDS) == 1

    cause, fix = log_path.read_text().splitlines()
    assert "hunter2" not in cause
    assert fix.startswith("Start MySQL, or set DATABASE_URL")


def test_missing_packages_name_the_fix(log_path):
    # -S leaves site-packages off the import path.
    with run_temporary_server(log_path, python_options=["-S"]) as process:
        assert process.wait(WAIT_TIMEOUT_SECONDS) == 1

    [line] = log_path.read_text().splitlines()
    assert line.endswith("Run: poetry -C server install")
