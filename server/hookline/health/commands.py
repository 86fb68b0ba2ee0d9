"""The operator's check of the SMS and SMTP settings."""

from collections.abc import Callable

import click
from flask import current_app
from flask.cli import with_appcontext
from pydantic import ValidationError

from hookline.accounts.field_types import EmailAddress, PhoneNumber
from hookline.api.errors import convert_validation_error
from hookline.api.schema_types import RequestSchema
from hookline.health.texts import MonitoredSmsSender
from hookline.messaging.senders import DeliveryError
from hookline.messaging.settings import MessagingSettings
from hookline.messaging.sms_gateway import GatewaySmsSender
from hookline.messaging.smtp import SmtpMailSender
from hookline.settings import load_settings

SUBJECT = "Hookline test message"
BODY = "This is a test message from Hookline. You don't need to do anything."


class Recipients(RequestSchema):
    phone: PhoneNumber | None
    email: EmailAddress | None


@click.command("send-test-messages")
@click.option("--phone", help="The mobile number that gets a text message.")
@click.option("--email", help="The address that gets an e-mail.")
@with_appcontext
def run_send_test_messages(**arguments: str | None) -> None:
    """Send a test text message and e-mail, without the job queue."""
    try:
        recipients = Recipients(**arguments)
    except ValidationError as error:
        raise click.ClickException(str(convert_validation_error(error))) from error
    phone, email = recipients.phone, recipients.email
    if not phone and not email:
        raise click.UsageError("give --phone, --email or both")

    settings = load_settings(MessagingSettings)
    results = []
    if phone:
        sms_sender = MonitoredSmsSender(GatewaySmsSender(settings))
        results.append(report_result(phone, lambda: sms_sender.send_sms(phone, BODY)))
    if email:
        mail_sender = SmtpMailSender(current_app, settings)
        results.append(
            report_result(email, lambda: mail_sender.send_mail(email, SUBJECT, BODY))
        )
    if not all(results):
        raise SystemExit(1)


def report_result(recipient: str, send_message: Callable[[], None]) -> bool:
    """Print the result of `send_message`, and return whether it was accepted."""
    try:
        send_message()
    except DeliveryError as error:
        click.echo(f"{recipient}: {error}. {error.reply}", err=True)
        return False
    click.echo(f"{recipient}: accepted")
    return True
