"""The mail and SMS sender interfaces. An entry point registers one of each."""

from dataclasses import dataclass
from typing import Protocol

from flask import Flask, current_app

SEND_TIMEOUT_SECONDS = 10


class DeliveryError(Exception):
    """A message was not accepted. The text is logged, so it quotes none of it."""

    def __init__(self, *args: object, reply: str = "") -> None:
        super().__init__(*args)
        # The server's own words, which can quote the message. Never log them.
        self.reply = reply


class MessageRejectedError(DeliveryError):
    """The gateway rejected this message, and may accept others."""


class UnknownDeliveryError(DeliveryError):
    """The message was transmitted and got no reply, so it may have been accepted."""


@dataclass(frozen=True)
class PdfAttachment:
    name: str
    content: bytes


@dataclass(frozen=True)
class FormattedMail:
    # Becomes the Message-ID, by which a mailbox can drop a second copy.
    id: str
    sender_name: str
    recipient: str
    reply_addresses: list[str]
    subject: str
    text: str
    html: str
    attachment: PdfAttachment | None


class MailSender(Protocol):
    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        """Send a plain-text e-mail, or raise DeliveryError."""

    def send_formatted_mail(self, mail: FormattedMail) -> None:
        """Send `mail`, or raise DeliveryError or the subclass that applies."""


class SmsSender(Protocol):
    def send_sms(self, recipient: str, body: str) -> None:
        """Send `body` to the E.164 number `recipient`, or raise DeliveryError."""


@dataclass(frozen=True)
class MessageSenders:
    mail: MailSender
    sms: SmsSender


def register_message_senders(app: Flask, senders: MessageSenders) -> None:
    app.extensions["message_senders"] = senders


def get_message_senders() -> MessageSenders:
    senders: MessageSenders = current_app.extensions["message_senders"]
    return senders
