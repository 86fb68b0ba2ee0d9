"""Write a client's e-mail as text and as HTML."""

from dataclasses import dataclass

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape
from sqlalchemy import select

from hookline.assignments.asset_description import describe_asset
from hookline.assignments.custody import estimate_server_time
from hookline.assignments.voided_tows import NOT_TAKEN_REASON
from hookline.client_updates.automatic import EmailSource, get_source
from hookline.client_updates.drafts import LOAD_CLIENT_VISIBLE_COLUMNS
from hookline.database import db
from hookline.documents.formatting import (
    format_phone,
    format_time,
    normalize_text,
)
from hookline.documents.locations import list_location_lines
from hookline.messaging.senders import FormattedMail, PdfAttachment
from hookline.models.accounts import Company, User
from hookline.models.assignments import Assignment
from hookline.models.client_updates import ClientEmail, ClientUpdate
from hookline.models.clients import Client
from hookline.models.towing import Recovery, VoidedRecovery

MAX_REPLY_ADDRESS_COUNT = 5

TEMPLATES = Environment(
    loader=PackageLoader("hookline.client_updates"),
    autoescape=select_autoescape(["html.jinja"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
TEMPLATES.globals.update(describe_asset=describe_asset, format_phone=format_phone)


@dataclass(frozen=True)
class EmailContent:
    subject: str
    heading: str
    introduction: str
    # Each assignment, with the text about it.
    sections: list[tuple[Assignment, str]]


def compose_mail(
    email: ClientEmail, client: Client, recipient: str, attachment: PdfAttachment | None
) -> FormattedMail:
    company = db.session.get_one(Company, email.company_id)
    content = (
        describe_updates(email, company.time_zone)
        if email.kind == "updates"
        else describe_tow_record(get_source(email), company.time_zone)
    )
    text, html = (
        normalize_text(
            TEMPLATES.get_template(name).render(
                company=company, client=client, content=content
            )
        )
        for name in ("email.txt.jinja", "email.html.jinja")
    )
    return FormattedMail(
        id=email.id,
        sender_name=company.name,
        recipient=recipient,
        reply_addresses=list_reply_addresses(email),
        subject=content.subject,
        text=text,
        html=html,
        attachment=attachment,
    )


def list_reply_addresses(email: ClientEmail) -> list[str]:
    """Return the address of the manager who approved `email`, or else the managers'."""
    managers = db.session.scalars(
        select(User)
        .filter_by(company_id=email.company_id, role="manager", active=True)
        .order_by(User.email)
    ).all()
    approvers = [manager for manager in managers if manager.id == email.approved_by]
    return [user.email for user in approvers or managers[:MAX_REPLY_ADDRESS_COUNT]]


def describe_updates(email: ClientEmail, time_zone: str) -> EmailContent:
    rows = db.session.execute(
        select(Assignment, ClientUpdate.text)
        .join(ClientUpdate, ClientUpdate.assignment_id == Assignment.id)
        .where(
            ClientUpdate.company_id == email.company_id,
            ClientUpdate.email_id == email.id,
        )
        .order_by(Assignment.client_reference)
        .options(LOAD_CLIENT_VISIBLE_COLUMNS)
    )
    sections = [(assignment, text or "") for assignment, text in rows]
    heading = f"Updates on {len(sections):,} orders"
    if len(sections) == 1:
        heading = f"Update on account {sections[0][0].client_reference}"
    approval_time = format_time(email.created_at, time_zone)
    return EmailContent(
        subject=f"{heading}, {approval_time}",
        heading=heading,
        introduction=f"Here is where our work stands as of {approval_time}.",
        sections=sections,
    )


def describe_tow_record(record: EmailSource, time_zone: str) -> EmailContent:
    """The reason for a release or void is an internal note, and is left out."""
    names = list_location_lines(record, addresses=[])
    location_lines = [f"Location: {names[0]}"] if names else []
    if isinstance(record, Recovery):
        heading = "Recovery report"
        introduction = "We have recovered this asset. The report is attached as a PDF."
        lines = [
            f"Recovered: {format_time(record.recovered_at, time_zone)}",
            *location_lines,
            f"Stored at: {record.storage_destination}",
        ]
    elif isinstance(record, VoidedRecovery):
        heading = "Report withdrawn"
        introduction = "Please disregard the recovery report that we sent you."
        lines = [f"Recovery voided: {format_time(record.voided_at, time_zone)}"]
    elif record.event_type == "hooked":
        heading = "On hook"
        introduction = "Our agent has this asset on hook."
        lines = [
            f"Hooked: {format_time(estimate_server_time(record), time_zone)}",
            *location_lines,
        ]
    elif record.is_implied and record.release_reason == NOT_TAKEN_REASON:
        heading = "Correction"
        introduction = "We told you that this asset was on hook. That was a mistake."
        lines = ["We do not have this asset."]
    else:
        heading = "Released"
        introduction = (
            "We told you that this asset was on hook. "
            "It has since been released, and that tow has ended."
        )
        lines = [f"Released: {format_time(estimate_server_time(record), time_zone)}"]
    assignment = record.assignment
    asset = describe_asset(assignment)
    return EmailContent(
        subject=f"{heading}: account {assignment.client_reference}, {asset}",
        heading=heading,
        introduction=introduction,
        sections=[(assignment, "\n".join(lines))],
    )
