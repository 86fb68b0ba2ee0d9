"""A private Redis on loopback."""

import subprocess
from contextlib import contextmanager

from tests.support.processes import find_free_port, is_port_open, wait_until


class RedisServer:
    def __init__(self, directory):
        self._directory = directory
        self._port = find_free_port()
        self.url = f"redis://127.0.0.1:{self._port}"

    def start(self):
        options = ["--bind", "127.0.0.1", "--port", str(self._port), "--save", ""]
        self.process = subprocess.Popen(
            ["redis-server", *options], cwd=self._directory, stdout=subprocess.DEVNULL
        )
        wait_until(lambda: is_port_open(self._port))

    def stop(self):
        self.process.terminate()
        self.process.wait()


@contextmanager
def run_redis_server(directory):
    server = RedisServer(directory)
    server.start()
    try:
        yield server
    finally:
        server.stop()
