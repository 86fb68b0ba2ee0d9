"""An SMTP server and an SMS gateway on loopback, which record what they accept."""

from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from werkzeug import Request, Response

from tests.support.processes import find_free_port, serve_wsgi_app

GATEWAY_TOKEN = "fake-gateway-token"


class FakeMailbox:
    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        # SMTP error replies, consumed one per message.
        self.failure_replies = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.failure_replies:
            return self.failure_replies.pop(0)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.SMTP))
        return "250 OK"


class FakeSmsGateway:
    def __init__(self):
        self.url = None
        self.messages = []
        # HTTP error statuses, consumed one per request.
        self.failure_statuses = []

    @Request.application
    def __call__(self, request):
        if request.headers.get("Authorization") != f"Bearer {GATEWAY_TOKEN}":
            return Response(status=401)
        if self.failure_statuses:
            status = self.failure_statuses.pop(0)
            return Response(request.data, status, {"Location": self.url})
        self.messages.append(request.json)
        return Response(status=202)


@contextmanager
def run_smtp_server(**options):
    mailbox = FakeMailbox()
    controller = Controller(mailbox, "127.0.0.1", mailbox.port, **options)
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()


@contextmanager
def run_sms_gateway():
    gateway = FakeSmsGateway()
    with serve_wsgi_app(gateway) as gateway.url:
        yield gateway
