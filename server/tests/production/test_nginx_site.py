import re

from hookline.blocking import DOCUMENT_POOL, QUEUE_TIMEOUT_SECONDS
from tests.support.openapi import SERVER_DIRECTORY


def test_read_timeout_exceeds_the_longest_rendering():
    site = (SERVER_DIRECTORY / "deploy" / "nginx-site.conf").read_text()

    [timeout_seconds] = map(int, re.findall(r"proxy_read_timeout (\d+)s;", site))

    assert timeout_seconds > QUEUE_TIMEOUT_SECONDS + DOCUMENT_POOL.timeout_seconds
