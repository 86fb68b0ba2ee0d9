"""Encode a `FormattedMail` so that users' text cannot become a header or an address."""

import re
from email import policy
from email.headerregistry import Address
from email.message import EmailMessage

from werkzeug.utils import secure_filename

from hookline.clock import get_current_time
from hookline.messaging.senders import FormattedMail

SEVEN_BIT_POLICY = policy.SMTP.clone(cte_type="7bit")
SEPARATOR_PATTERN = re.compile(r"[\s\x00-\x1f\x7f-\x9f]+")
# The email package drops the quotes around these when it folds a long display name.
ADDRESS_SYNTAX_PATTERN = re.compile(r'[()<>\[\]:;@\\,"]')


def encode_mail(mail: FormattedMail, sender_address: str) -> bytes:
    sender_name = sanitize_header(ADDRESS_SYNTAX_PATTERN.sub(" ", mail.sender_name))
    sender = Address(sender_name, addr_spec=sender_address)
    message = EmailMessage(SEVEN_BIT_POLICY)
    message["From"] = sender
    message["To"] = mail.recipient
    message["Reply-To"] = ", ".join(mail.reply_addresses)
    message["Subject"] = sanitize_header(mail.subject)
    message["Date"] = get_current_time()
    message["Message-ID"] = f"<{mail.id}@{sender.domain}>"
    message.set_content(mail.text)
    message.add_alternative(mail.html, subtype="html")
    if mail.attachment:
        message.add_attachment(
            mail.attachment.content,
            maintype="application",
            subtype="pdf",
            filename=secure_filename(mail.attachment.name),
        )
    return message.as_bytes()


def sanitize_header(text: str) -> str:
    """Return one line without an RFC 2047 encoded word, which can hide a line break."""
    return SEPARATOR_PATTERN.sub(" ", text).replace("=?", "= ?").strip()
