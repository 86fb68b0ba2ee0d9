"""Deliver messages through the job queue.

Messages contain codes, so they are queued encrypted: neither Redis nor Celery's logs
hold their text.
"""

from base64 import urlsafe_b64encode
from datetime import datetime
from typing import Literal

from cryptography.fernet import Fernet
from pydantic import BaseModel

from hookline.job_queue import enqueue_job
from hookline.keyed_hashes import compute_keyed_hash
from hookline.messaging.senders import get_message_senders

MessageChannel = Literal["email", "mobile"]


class OutgoingMessage(BaseModel):
    channel: MessageChannel
    recipient: str
    email_subject: str
    body: str


def enqueue_message(message: OutgoingMessage, expires_at: datetime) -> None:
    enqueue_job(deliver_message, encrypt_message(message), expires_at=expires_at)


def encrypt_message(message: OutgoingMessage) -> str:
    return _create_cipher().encrypt(message.model_dump_json().encode()).decode()


def deliver_message(encrypted_message: str) -> None:
    message_json = _create_cipher().decrypt(encrypted_message)
    message = OutgoingMessage.model_validate_json(message_json)
    senders = get_message_senders()
    if message.channel == "email":
        senders.mail.send_mail(message.recipient, message.email_subject, message.body)
    else:
        senders.sms.send_sms(message.recipient, message.body)


def _create_cipher() -> Fernet:
    key = bytes.fromhex(compute_keyed_hash("message_encryption_key"))
    return Fernet(urlsafe_b64encode(key))
