import pytest

from dev.server.message_senders import InMemoryMessageSender
from hookline.jobs import get_celery_app
from hookline.messaging.senders import MessageSenders, register_message_senders
from hookline.messaging.smtp import SmtpMailSender
from tests.messaging.test_senders import create_settings
from tests.support.client_updates import enable_updates
from tests.support.message_servers import run_smtp_server


@pytest.fixture
def mailbox(app, monkeypatch):
    """An SMTP server on loopback, to which the application sends its mail."""
    monkeypatch.setitem(get_celery_app(app).conf, "task_eager_propagates", True)
    with run_smtp_server() as mailbox:
        mail_sender = SmtpMailSender(app, create_settings(smtp_port=mailbox.port))
        register_message_senders(
            app, MessageSenders(mail_sender, InMemoryMessageSender())
        )
        yield mailbox


@pytest.fixture
def client_id(manager_client, assignment_id):
    """The client of `assignment_id`, which gets daily updates."""
    return enable_updates(manager_client)
