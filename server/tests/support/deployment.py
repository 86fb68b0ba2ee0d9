"""The production processes, with their own Redis and message servers on loopback."""

import os
import re
import sys
from contextlib import ExitStack, contextmanager, suppress

import psutil
import requests

from tests.support.message_servers import (
    build_messaging_environment,
    run_sms_gateway,
    run_smtp_server,
)
from tests.support.openapi import SERVER_DIRECTORY
from tests.support.processes import (
    WAIT_TIMEOUT_SECONDS,
    find_free_port,
    is_port_open,
    run_process,
    wait_until,
)
from tests.support.redis_server import run_redis_server

GUNICORN_COMMAND = [
    sys.executable,
    "-m",
    "gunicorn",
    "--config=python:hookline.gunicorn_config",
]
CELERY_COMMAND = [sys.executable, "-m", "celery", "--app=hookline.worker"]
FLASK_COMMAND = [sys.executable, "-m", "flask", "--app=hookline.wsgi"]


class Deployment:
    def __init__(self, settings, directory, exit_stack):
        self._exit_stack = exit_stack
        self._api_port = find_free_port()
        self.api_url = f"http://127.0.0.1:{self._api_port}"
        self.redis = exit_stack.enter_context(run_redis_server(directory))
        self.log_path = directory / "processes.log"
        self.mailbox = exit_stack.enter_context(run_smtp_server())
        self.sms_gateway = exit_stack.enter_context(run_sms_gateway())
        self._environment = os.environ | {
            "DATABASE_URL": settings.database_url.get_secret_value(),
            "SECRET_KEY": settings.secret_key.get_secret_value(),
            "MEDIA_DIRECTORY": str(settings.media_directory),
            "REDIS_URL": self.redis.url,
            **build_messaging_environment(self.mailbox, self.sms_gateway),
        }
        self.unit_processes = {}

    def start_application(self, worker_count):
        self.gunicorn_process = self.start_process(
            *GUNICORN_COMMAND,
            f"--bind=127.0.0.1:{self._api_port}",
            f"--workers={worker_count}",
        )
        self.start_unit("worker", "--loglevel=DEBUG")
        self.start_unit("hold-worker", "--loglevel=DEBUG")
        self.start_unit("scheduler")
        wait_until(lambda: is_port_open(self._api_port))

    def start_unit(self, name, *options):
        """Run the Celery command of deploy/hookline-`name`.service."""
        unit = (SERVER_DIRECTORY / "deploy" / f"hookline-{name}.service").read_text()
        arguments = re.search(r"/celery --app hookline.worker (.+)", unit)[1]
        self.unit_processes[name] = self.start_process(
            *CELERY_COMMAND, *arguments.replace("%H", "localhost").split(), *options
        )

    def kill_unit(self, name):
        """Send SIGKILL to the unit's main process, then to its pool."""
        process = self.unit_processes[name]
        pool_processes = psutil.Process(process.pid).children()
        process.kill()
        process.wait()
        for pool_process in pool_processes:
            with suppress(psutil.NoSuchProcess):
                pool_process.kill()

    def post_json(self, path, **body):
        url = f"{self.api_url}{path}"
        return requests.post(url, json=body, timeout=WAIT_TIMEOUT_SECONDS)

    def start_process(self, *command):
        return self._exit_stack.enter_context(
            run_process(
                command, self.log_path, cwd=self.log_path.parent, env=self._environment
            )
        )


@contextmanager
def run_deployment(settings, directory, worker_count=1):
    """Yield a running `Deployment` on the database and secret key of `settings`."""
    with ExitStack() as exit_stack:
        deployment = Deployment(settings, directory, exit_stack)
        deployment.start_application(worker_count)
        yield deployment
