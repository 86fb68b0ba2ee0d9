"""nginx, two gunicorn workers, Celery, Redis and MySQL, all started for this run."""

import os
import signal
from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest
import requests
import socketio

from hookline.access.sessions import create_session_token
from hookline.changes.notifications import CHANGES_AVAILABLE_EVENT
from tests.resilience.mysql_server import MysqlServer
from tests.resilience.traffic import AgentTraffic, Traffic
from tests.support import deployment as deployment_module
from tests.support.factories import create_user_fixture
from tests.support.nginx import run_nginx

AGENT_COUNT = 4
# Enough that each of the two workers almost certainly holds one.
SOCKET_COUNT = 8
# Without this capability, root obeys write permissions like the service's user.
PERMISSION_PREFIX = [
    "setpriv",
    "--bounding-set=-dac_override",
    "--inh-caps=-dac_override",
]


@pytest.fixture(scope="session", autouse=True)
def mysql_server(tmp_path_factory):
    """Starts before `migrated_app`, whose database is then created on this server."""
    server = MysqlServer(tmp_path_factory.mktemp("mysql"))
    server.start_process()
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setenv("DATABASE_URL", server.url)
        yield server
    server.stop_process(signal.SIGTERM)


@pytest.fixture(scope="module")
def deployment(mysql_server, migrated_app, system_clock, tmp_path_factory):
    settings = migrated_app.extensions["settings"]
    assert settings.database_url.get_secret_value().startswith(mysql_server.url)
    directory = tmp_path_factory.mktemp("deployment")
    with pytest.MonkeyPatch.context() as monkeypatch:
        if os.geteuid() == 0:
            command = PERMISSION_PREFIX + deployment_module.GUNICORN_COMMAND
            monkeypatch.setattr(deployment_module, "GUNICORN_COMMAND", command)
        with deployment_module.run_deployment(
            settings, directory, worker_count=2
        ) as deployment:
            yield deployment


@pytest.fixture(scope="module")
def proxy(deployment, tmp_path_factory):
    # gunicorn listens before its workers have loaded the application.
    requests.get(f"{deployment.api_url}/health").raise_for_status()
    with run_nginx(
        tmp_path_factory.mktemp("nginx"), deployment.api_url
    ) as running_proxy:
        yield running_proxy


@pytest.fixture
def socket_events(app, proxy, agent):
    """For each websocket of the `agent` fixture, an Event that a notification sets."""
    with app.app_context():
        auth = {"token": create_session_token(agent)}

    def connect_socket(event):
        client = socketio.Client(
            handle_sigint=False, http_session=proxy.create_session(), request_timeout=60
        )
        client.on(CHANGES_AVAILABLE_EVENT, event.set)
        client.connect(proxy.url, auth=auth, transports=["websocket"], wait_timeout=60)
        return client

    events = [Event() for _ in range(SOCKET_COUNT)]
    clients = list(map(connect_socket, events))
    yield events
    for client in clients:
        client.shutdown()


@pytest.fixture
def traffic(app, proxy, company, manager):
    agents = [
        AgentTraffic(app, proxy, manager, create_user_fixture(app, company))
        for _ in range(AGENT_COUNT)
    ]
    with ThreadPoolExecutor(AGENT_COUNT) as executor:
        running_traffic = Traffic(agents, executor)
        try:
            running_traffic.wait_for_progress()
            yield running_traffic
        finally:
            running_traffic.stop_agents()
