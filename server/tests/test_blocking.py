"""`run_in_child_process` forks only under gevent, so each test starts a process."""

import subprocess
import sys

SCRIPT_PREAMBLE = """
from gevent import monkey
monkey.patch_all()
import os, time, gevent
from hookline import blocking
from hookline.blocking import run_in_child_process
"""


def run_under_gevent(script):
    command = [sys.executable, "-c", SCRIPT_PREAMBLE + script]
    return subprocess.run(command, capture_output=True, text=True, timeout=60)


def test_function_runs_in_another_process():
    process = run_under_gevent("print(run_in_child_process(os.getppid) == os.getpid())")

    assert process.stdout == "True\n"


def test_concurrent_calls_each_get_their_own_large_result():
    process = run_under_gevent(
        "sizes = range(0, 5 * 10**6, 10**6)\n"
        "calls = [gevent.spawn(run_in_child_process, bytes, size) for size in sizes]\n"
        "print([len(call.get()) // 10**6 for call in calls])"
    )

    assert process.stdout == "[0, 1, 2, 3, 4]\n"


def test_other_greenlets_run_in_the_parent_only():
    process = run_under_gevent(
        "gevent.spawn_later(0.1, os.write, 1, b'request ')\n"
        "run_in_child_process(time.sleep, 1)\n"
        "print('result')"
    )

    assert process.stdout == "request result\n"


def test_exception_reaches_the_caller():
    process = run_under_gevent("run_in_child_process(os.stat, '/missing/photo.jpg')")

    assert process.returncode == 1
    assert "FileNotFoundError" in process.stderr


def test_exit_without_a_result_raises():
    process = run_under_gevent("run_in_child_process(os._exit, 3)")

    assert "EOFError" in process.stderr


def test_child_is_stopped_after_the_timeout():
    process = run_under_gevent(
        "blocking.CHILD_PROCESS_TIMEOUT_SECONDS = 0.1\n"
        "run_in_child_process(time.sleep, 600)"
    )

    assert "TimeoutError: sleep took over 0.1 seconds" in process.stderr
