import ssl
from base64 import b64encode

import pytest
from aiosmtpd.smtp import AuthResult
from flask import Flask
from pydantic import ValidationError

from hookline.messaging import sms_gateway
from hookline.messaging.senders import DeliveryError, MessageRejectedError
from hookline.messaging.settings import MessagingSettings
from hookline.messaging.sms_gateway import GatewaySmsSender
from hookline.messaging.smtp import SmtpMailSender
from tests.support.certificates import create_certificate
from tests.support.message_servers import (
    DEFAULT_SHAPE,
    GATEWAY_TOKEN,
    RequestShape,
    run_sms_gateway,
    run_smtp_server,
)
from tests.support.processes import reserve_closed_port, serve_wsgi_app

MESSAGE_BODY = "123456 is your code, Zoë"
TLS_MODES = [("starttls", "tls_context"), ("tls", "ssl_context")]
RECIPIENT = "+16025550142"
SENDER = "+16025550100"
JSON_SHAPE = RequestShape(field_names=("to", "from", "text"))
FORM_SHAPE = RequestShape(
    mimetype="application/x-www-form-urlencoded",
    authorization="Basic " + b64encode(f"AC42:{GATEWAY_TOKEN}".encode()).decode(),
    field_names=("To", "From", "Body"),
)
SETTINGS_BY_SHAPE = {
    DEFAULT_SHAPE: {},
    JSON_SHAPE: {"sms_from": SENDER, "sms_body_field": "text"},
    FORM_SHAPE: {
        "sms_gateway_format": "form",
        "sms_gateway_auth": "basic",
        "sms_gateway_username": "AC42",
        "sms_from": SENDER,
        "sms_to_field": "To",
        "sms_from_field": "From",
        "sms_body_field": "Body",
    },
}
parametrize_shapes = pytest.mark.parametrize(
    ("shape", "settings"), SETTINGS_BY_SHAPE.items(), ids=["default", "json", "form"]
)


def create_settings(**fields):
    defaults = {
        "smtp_host": "127.0.0.1",
        "smtp_security": "none",
        "mail_from": "Hookline <dispatch@example.com>",
        "sms_gateway_url": "http://127.0.0.1",
        "sms_gateway_token": GATEWAY_TOKEN,
    }
    return MessagingSettings(**defaults | fields)


def send_mail(port, **fields):
    app = Flask(__name__)
    sender = SmtpMailSender(app, create_settings(smtp_port=port, **fields))
    with app.app_context():
        sender.send_mail("kim@example.com", "Your code", MESSAGE_BODY)


def send_sms(url, **fields):
    sender = GatewaySmsSender(create_settings(sms_gateway_url=url, **fields))
    sender.send_sms(RECIPIENT, MESSAGE_BODY)


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    directory = tmp_path_factory.mktemp("tls")
    create_certificate(directory)
    return directory / "fullchain.pem"


@pytest.fixture
def server_context(certificate_path):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path, certificate_path.with_name("privkey.pem"))
    return context


@pytest.fixture
def trusted_context(server_context, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    return server_context


@pytest.mark.parametrize(("security", "server_option"), TLS_MODES)
def test_mail_arrives_over_tls(trusted_context, security, server_option):
    with run_smtp_server(**{server_option: trusted_context}) as mailbox:
        send_mail(mailbox.port, smtp_security=security)

    [message] = mailbox.messages
    assert message["From"] == "Hookline <dispatch@example.com>"
    assert (message["To"], message["Subject"]) == ("kim@example.com", "Your code")
    assert message.get_content().strip() == MESSAGE_BODY


@pytest.mark.parametrize(("security", "server_option"), TLS_MODES)
def test_untrusted_certificate_is_rejected(server_context, security, server_option):
    with (
        run_smtp_server(**{server_option: server_context}) as mailbox,
        pytest.raises(DeliveryError, match="SSLCertVerificationError"),
    ):
        send_mail(mailbox.port, smtp_security=security)


def test_smtp_credentials_are_presented(trusted_context):
    def check_credentials(server, session, envelope, mechanism, credentials):
        return AuthResult(success=credentials == (b"user", b"secret"), handled=False)

    with run_smtp_server(
        tls_context=trusted_context, authenticator=check_credentials, auth_required=True
    ) as mailbox:
        send_mail(
            mailbox.port,
            smtp_security="starttls",
            smtp_username="user",
            smtp_password="secret",
        )

    assert len(mailbox.messages) == 1


def test_smtp_error_omits_the_servers_reply_text():
    with run_smtp_server() as mailbox:
        mailbox.failure_replies.append("554 Spam: 123456")

        with pytest.raises(DeliveryError) as raised:
            send_mail(mailbox.port)

    assert str(raised.value) == "SMTP failed with SMTPDataError, reply code 554"


def test_text_message_is_posted_as_json():
    with run_sms_gateway() as gateway:
        send_sms(gateway.url)

    assert gateway.messages == [{"to": "+16025550142", "body": MESSAGE_BODY}]


@pytest.mark.parametrize(
    ("shape", "expected_fields"),
    [
        (JSON_SHAPE, {"to": RECIPIENT, "from": SENDER, "text": MESSAGE_BODY}),
        (FORM_SHAPE, {"To": RECIPIENT, "From": SENDER, "Body": MESSAGE_BODY}),
    ],
)
def test_text_message_has_the_configured_shape(shape, expected_fields):
    with run_sms_gateway(shape) as gateway:
        send_sms(gateway.url, **SETTINGS_BY_SHAPE[shape])

    assert gateway.messages == [expected_fields]


@parametrize_shapes
def test_wrong_token_is_an_error(shape, settings):
    with (
        run_sms_gateway(shape) as gateway,
        pytest.raises(DeliveryError, match="HTTP 401"),
    ):
        send_sms(gateway.url, **settings, sms_gateway_token="wrong")


@parametrize_shapes
@pytest.mark.parametrize(
    ("status", "expected_type"),
    [(302, DeliveryError), (400, MessageRejectedError), (503, DeliveryError)],
)
def test_gateway_status_outside_2xx_is_an_error(shape, settings, status, expected_type):
    with run_sms_gateway(shape) as gateway:
        gateway.failure_statuses.append(status)

        with pytest.raises(
            DeliveryError, match=f"^SMS gateway returned HTTP {status}$"
        ) as raised:
            send_sms(gateway.url, **settings)

    assert raised.type is expected_type


@parametrize_shapes
def test_hanging_gateway_times_out(shape, settings, monkeypatch):
    monkeypatch.setattr(sms_gateway, "SEND_TIMEOUT_SECONDS", 0.05)
    with run_sms_gateway(shape) as gateway:
        gateway.is_hanging = True

        with pytest.raises(DeliveryError, match="Timeout"):
            send_sms(gateway.url, **settings)


def test_truncated_body_after_a_2xx_is_accepted():
    request_methods = []

    def send_truncated_response(environ, start_response):
        request_methods.append(environ["REQUEST_METHOD"])
        start_response("201 Created", [("Content-Length", "100")])
        return [b"{"]

    with serve_wsgi_app(send_truncated_response) as url:
        send_sms(url)

    assert request_methods == ["POST"]


@pytest.mark.parametrize(
    ("fields", "expected_name"),
    [
        ({"sms_gateway_auth": "basic"}, "sms_gateway_username"),
        ({"sms_body_field": "to"}, "sms_body_field"),
    ],
)
def test_inconsistent_gateway_settings_are_rejected(fields, expected_name):
    with pytest.raises(ValidationError, match=expected_name):
        create_settings(**fields)


def test_error_of_an_unreachable_gateway_omits_its_url():
    with reserve_closed_port() as port, pytest.raises(DeliveryError) as raised:
        send_sms(f"http://127.0.0.1:{port}/?key=secret")

    assert str(raised.value) == "SMS gateway request failed with ConnectionError"
