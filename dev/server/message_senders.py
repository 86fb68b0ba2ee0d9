"""Stand-ins for the SMTP server and the SMS gateway."""

import logging

from pydantic import BaseModel

from hookline.messaging.delivery import MessageChannel
from hookline.messaging.senders import (
    DeliveryError,
    FormattedMail,
    MessageRejectedError,
)

logger = logging.getLogger(__name__)


class SentMessage(BaseModel):
    channel: MessageChannel
    recipient: str
    body: str


class InMemoryMessageSender:
    """A MailSender and SmsSender that logs each message and keeps it in memory."""

    def __init__(self) -> None:
        self.messages: list[SentMessage] = []
        self.undeliverable_recipients: set[str] = set()

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        self._record_message("email", recipient, body)

    def send_formatted_mail(self, mail: FormattedMail) -> None:
        if mail.recipient in self.undeliverable_recipients:
            raise MessageRejectedError(
                "recipient is in undeliverable_recipients", reply="550 No such user"
            )
        self._record_message("email", mail.recipient, mail.text)

    def send_sms(self, recipient: str, body: str) -> None:
        self._record_message("mobile", recipient, body)

    def _record_message(
        self, channel: MessageChannel, recipient: str, body: str
    ) -> None:
        if recipient in self.undeliverable_recipients:
            raise DeliveryError("recipient is in undeliverable_recipients")
        logger.info("Message to %s: %s", recipient, body)
        self.messages.append(
            SentMessage(channel=channel, recipient=recipient, body=body)
        )
