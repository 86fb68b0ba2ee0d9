"""Start processes and servers on loopback, and wait for them."""

import socket
import subprocess
import time
from contextlib import contextmanager
from threading import Thread

import ephemeral_port_reserve
from werkzeug.serving import make_server

WAIT_TIMEOUT_SECONDS = 90


def find_free_port():
    """The port stays in TIME_WAIT, so the kernel assigns it to no parallel test."""
    return ephemeral_port_reserve.reserve()


def is_port_open(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


@contextmanager
def reserve_closed_port():
    """Yield a port that rejects connections, and that no other process can take."""
    with socket.socket() as reservation:
        reservation.bind(("127.0.0.1", 0))
        yield reservation.getsockname()[1]


def wait_until(get_value):
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"timed out after {WAIT_TIMEOUT_SECONDS} s"
        time.sleep(0.05)
    return value


@contextmanager
def run_process(command, log_path, **options):
    with log_path.open("a") as log_file:
        process = subprocess.Popen(command, stdout=log_file, stderr=log_file, **options)
    try:
        yield process
    finally:
        process.terminate()
        process.wait(WAIT_TIMEOUT_SECONDS)


@contextmanager
def serve_wsgi_app(wsgi_app):
    """Yield the URL at which a thread serves `wsgi_app`."""
    server = make_server("127.0.0.1", 0, wsgi_app, threaded=True)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    try:
        yield f"http://127.0.0.1:{server.port}"
    finally:
        server.shutdown()
