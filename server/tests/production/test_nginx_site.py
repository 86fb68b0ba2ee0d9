import re
import resource
import shutil
import socket
import ssl
from contextlib import ExitStack
from urllib.parse import urlsplit

import pytest

from hookline.blocking import DOCUMENT_POOL, QUEUE_TIMEOUT_SECONDS
from tests.support.nginx import run_nginx
from tests.support.openapi import SERVER_DIRECTORY
from tests.support.processes import WAIT_TIMEOUT_SECONDS

PHONE_COUNT = 750
# A websocket and a pull.
REQUESTS_PER_PHONE = 2
MIN_OPEN_FILE_LIMIT = 4096


def test_read_timeout_exceeds_the_longest_rendering():
    site = (SERVER_DIRECTORY / "deploy" / "nginx-site.conf").read_text()

    [timeout_seconds] = map(int, re.findall(r"proxy_read_timeout (\d+)s;", site))

    assert timeout_seconds > QUEUE_TIMEOUT_SECONDS + DOCUMENT_POOL.timeout_seconds


@pytest.mark.skipif(not shutil.which("nginx"), reason="nginx is not on PATH")
def test_one_nginx_process_serves_750_phones_at_once(tmp_path):
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(
        resource.RLIMIT_NOFILE, (max(soft_limit, MIN_OPEN_FILE_LIMIT), hard_limit)
    )
    with ExitStack() as stack:
        upstream = stack.enter_context(socket.create_server(("127.0.0.1", 0)))
        upstream.settimeout(WAIT_TIMEOUT_SECONDS)
        upstream_url = f"http://127.0.0.1:{upstream.getsockname()[1]}"
        proxy = stack.enter_context(run_nginx(tmp_path, upstream_url))
        context = ssl.create_default_context(cafile=tmp_path / "fullchain.pem")

        def open_request():
            client = context.wrap_socket(
                socket.create_connection(("127.0.0.1", urlsplit(proxy.url).port)),
                server_hostname="127.0.0.1",
            )
            stack.enter_context(client)
            client.sendall(b"GET /sync HTTP/1.1\r\nHost: hookline\r\n\r\n")
            return client, stack.enter_context(upstream.accept()[0])

        requests = [open_request() for _ in range(PHONE_COUNT * REQUESTS_PER_PHONE)]
        for _, upstream_connection in requests:
            upstream_connection.sendall(b"HTTP/1.1 204 No Content\r\n\r\n")

        assert {client.recv(12) for client, _ in requests} == {b"HTTP/1.1 204"}
