import ssl

import pytest
from aiosmtpd.smtp import AuthResult
from flask import Flask

from hookline.messaging.senders import DeliveryError
from hookline.messaging.settings import MessagingSettings
from hookline.messaging.sms_gateway import GatewaySmsSender
from hookline.messaging.smtp import SmtpMailSender
from tests.support.certificates import create_certificate
from tests.support.message_servers import (
    GATEWAY_TOKEN,
    run_sms_gateway,
    run_smtp_server,
)
from tests.support.processes import reserve_closed_port

MESSAGE_BODY = "123456 is your code, Zoë"
TLS_MODES = [("starttls", "tls_context"), ("tls", "ssl_context")]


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


def send_sms(url):
    sender = GatewaySmsSender(create_settings(sms_gateway_url=url))
    sender.send_sms("+16025550142", MESSAGE_BODY)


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


@pytest.mark.parametrize("status", [302, 400, 503])
def test_gateway_status_outside_2xx_is_an_error(status):
    with run_sms_gateway() as gateway:
        gateway.failure_statuses.append(status)

        with pytest.raises(
            DeliveryError, match=f"^SMS gateway returned HTTP {status}$"
        ):
            send_sms(gateway.url)


def test_error_of_an_unreachable_gateway_omits_its_url():
    with reserve_closed_port() as port, pytest.raises(DeliveryError) as raised:
        send_sms(f"http://127.0.0.1:{port}/?key=secret")

    assert str(raised.value) == "SMS gateway request failed with ConnectionError"
