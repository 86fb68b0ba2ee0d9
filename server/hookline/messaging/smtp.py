"""Send e-mail over SMTP."""

import smtplib
import ssl
from contextlib import closing, suppress

from flask import Flask
from flask_mail import Connection, Mail, Message

from hookline.messaging.mime import encode_mail
from hookline.messaging.senders import (
    SEND_TIMEOUT_SECONDS,
    DeliveryError,
    FormattedMail,
    MessageRejectedError,
    UnknownDeliveryError,
)
from hookline.messaging.settings import MessagingSettings

# Allows for a large attachment, and for the server's scan of it.
DATA_TIMEOUT_SECONDS = 30
SUCCESS_CODES = range(200, 300)
FAILURE_CODES = range(400, 600)
PERMANENT_FAILURE_CODES = range(500, 600)


class SmtpMailSender:
    def __init__(self, app: Flask, settings: MessagingSettings) -> None:
        self._mail = Mail(app)
        self._settings = settings

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        sender = self._settings.mail_from
        message = Message(
            subject, [recipient], body, sender=(sender.name, sender.email)
        )
        try:
            with VerifiedConnection(self._mail, self._settings) as connection:
                connection.send(message)
        except OSError as error:
            raise DeliveryError(describe_error(error), reply=str(error)) from None

    def send_formatted_mail(self, mail: FormattedMail) -> None:
        """Issues each command itself: `sendmail` hides whether DATA had begun."""
        sender_address = self._settings.mail_from.email
        if not mail.recipient.isascii():
            raise MessageRejectedError("recipient must be ASCII")
        content = encode_mail(mail, sender_address)
        connection = VerifiedConnection(self._mail, self._settings)
        try:
            with closing(connection.configure_host()) as host:
                host.ehlo_or_helo_if_needed()
                require_success(*host.mail(sender_address))
                require_success(*host.rcpt(mail.recipient))
                require_success(*transmit_data(host, content))
                # The message is accepted, whatever happens to QUIT.
                with suppress(OSError):
                    host.quit()
        except OSError as error:
            raise DeliveryError(describe_error(error)) from None


def describe_error(error: OSError) -> str:
    reply_code = getattr(error, "smtp_code", None)
    return f"SMTP failed with {type(error).__name__}, reply code {reply_code}"


def transmit_data(host: smtplib.SMTP, content: bytes) -> tuple[int, bytes]:
    if host.sock:
        host.sock.settimeout(DATA_TIMEOUT_SECONDS)
    try:
        code, text = host.data(content)
    except smtplib.SMTPDataError as error:
        # The server declined the command, before any content.
        return error.smtp_code, b""
    except OSError as error:
        raise UnknownDeliveryError(describe_error(error)) from None
    if code not in SUCCESS_CODES and code not in FAILURE_CODES:
        raise UnknownDeliveryError(f"SMTP reply to DATA has invalid code {code}")
    return code, text


def require_success(code: int, text: bytes) -> None:
    if code not in SUCCESS_CODES:
        is_permanent = code in PERMANENT_FAILURE_CODES
        error_type = MessageRejectedError if is_permanent else DeliveryError
        reply = f"{code} {text.decode(errors='replace')}"
        raise error_type(f"SMTP failed with reply code {code}", reply=reply)


class VerifiedConnection(Connection):
    """Adds the timeout and the certificate check that Flask-Mail omits."""

    def __init__(self, mail: Mail, settings: MessagingSettings) -> None:
        super().__init__(mail)
        self._settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings = self._settings
        address = (settings.smtp_host, settings.smtp_port)
        tls_context = ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(
                *address, timeout=SEND_TIMEOUT_SECONDS, context=tls_context
            )
            if settings.smtp_security == "tls"
            else smtplib.SMTP(*address, timeout=SEND_TIMEOUT_SECONDS)
        )
        if settings.smtp_security == "starttls":
            host.starttls(context=tls_context)
        if settings.smtp_username:
            host.login(
                settings.smtp_username, settings.smtp_password.get_secret_value()
            )
        return host
