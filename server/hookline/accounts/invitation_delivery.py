"""Send an invitation's code on both channels, and store each result."""

from hookline.database import begin_transaction, db
from hookline.job_queue import enqueue_job
from hookline.messaging.delivery import (
    MessageChannel,
    OutgoingMessage,
    deliver_message,
    encrypt_message,
)
from hookline.messaging.senders import DeliveryError
from hookline.models.accounts import Invitation, InvitationDelivery


def enqueue_invitation_messages(invitation: Invitation, body: str) -> None:
    recipients: dict[MessageChannel, str] = {
        "email": invitation.email,
        "mobile": invitation.phone,
    }
    for channel, recipient in recipients.items():
        message = OutgoingMessage(
            channel=channel,
            recipient=recipient,
            email_subject="Your invitation to Hookline",
            body=body,
        )
        enqueue_job(
            deliver_invitation,
            invitation.company_id,
            invitation.code_hash,
            channel,
            encrypt_message(message),
            expires_at=invitation.expires_at,
        )


def deliver_invitation(
    company_id: str, code_hash: str, channel: MessageChannel, encrypted_message: str
) -> None:
    # Written first, so that the retries during a database outage send no duplicates.
    with begin_transaction():
        delivery = db.session.merge(
            InvitationDelivery(
                company_id=company_id, code_hash=code_hash, channel=channel
            )
        )
    try:
        deliver_message(encrypted_message)
    except DeliveryError:
        with begin_transaction():
            delivery.status = "failed"
        raise
    with begin_transaction():
        delivery.status = "sent"
