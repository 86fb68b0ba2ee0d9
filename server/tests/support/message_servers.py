"""An SMTP server and an SMS gateway on loopback, which record what they accept."""

import asyncio
from contextlib import contextmanager
from dataclasses import dataclass
from email import message_from_bytes, policy
from threading import Event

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
        # While true, each message goes to `unanswered_messages` and gets no reply.
        self.is_hanging = False
        self.unanswered_messages = []
        self.rejected_recipients = set()
        # While true, the connection closes after each message is stored, unanswered.
        self.is_disconnecting = False

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address in self.rejected_recipients:
            return "550 No such user"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.failure_replies:
            return self.failure_replies.pop(0)
        message = message_from_bytes(envelope.content, policy=policy.SMTP)
        if self.is_hanging:
            self.unanswered_messages.append(message)
            # aiosmtpd cancels the handler when the client disconnects.
            await asyncio.Event().wait()
        self.messages.append(message)
        if self.is_disconnecting:
            server.transport.abort()
        return "250 OK"


@dataclass(frozen=True)
class RequestShape:
    mimetype: str = "application/json"
    authorization: str = f"Bearer {GATEWAY_TOKEN}"
    field_names: tuple = ("to", "body")


DEFAULT_SHAPE = RequestShape()


class FakeSmsGateway:
    """Rejects any request that differs from `shape`."""

    def __init__(self, shape):
        self._shape = shape
        self.url = None
        self.messages = []
        # HTTP error statuses, consumed one per request.
        self.failure_statuses = []
        # While true, each message goes to `unanswered_messages` and gets no response.
        self.is_hanging = False
        self.unanswered_messages = []
        self.shutdown_event = Event()

    @Request.application
    def __call__(self, request):
        if request.method != "POST":
            return Response(status=405)
        if request.headers.get("Authorization") != self._shape.authorization:
            return Response("Invalid credentials", 401)
        if request.mimetype != self._shape.mimetype:
            return Response(status=415)
        fields = request.json if request.is_json else request.form.to_dict()
        if fields.keys() != set(self._shape.field_names):
            return Response(f"Required: {', '.join(self._shape.field_names)}", 400)
        if self.failure_statuses:
            status = self.failure_statuses.pop(0)
            return Response(str(fields), status, {"Location": self.url})
        if self.is_hanging:
            self.unanswered_messages.append(fields)
            self.shutdown_event.wait()
            return Response(status=504)
        self.messages.append(fields)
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
def run_sms_gateway(shape=DEFAULT_SHAPE):
    gateway = FakeSmsGateway(shape)
    with serve_wsgi_app(gateway) as gateway.url:
        try:
            yield gateway
        finally:
            gateway.shutdown_event.set()


def build_messaging_environment(mailbox, gateway):
    return {
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(mailbox.port),
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "dispatch@example.com",
        "SMS_GATEWAY_URL": gateway.url,
        "SMS_GATEWAY_TOKEN": GATEWAY_TOKEN,
    }
