import pytest

from tests.support.deployment import run_deployment


@pytest.fixture(scope="module")
def running_deployment(migrated_app, system_clock, tmp_path_factory):
    settings = migrated_app.extensions["settings"]
    with run_deployment(settings, tmp_path_factory.mktemp("deployment")) as deployment:
        yield deployment


@pytest.fixture
def deployment(running_deployment):
    for server in (running_deployment.mailbox, running_deployment.sms_gateway):
        server.messages.clear()
        server.unanswered_messages.clear()
        server.is_hanging = False
    return running_deployment
