"""Send e-mail with Flask-Mail."""

import smtplib
import ssl

from flask import Flask
from flask_mail import Connection, Mail, Message

from hookline.messaging.senders import SEND_TIMEOUT_SECONDS, DeliveryError
from hookline.messaging.settings import MessagingSettings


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
            reply_code = getattr(error, "smtp_code", None)
            raise DeliveryError(
                f"SMTP failed with {type(error).__name__}, reply code {reply_code}",
                reply=str(error),
            ) from None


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
