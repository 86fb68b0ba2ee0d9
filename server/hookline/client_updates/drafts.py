"""Generate the text of due updates.

Only the columns that a client may read are loaded, and reading another one raises.
"""

from dataclasses import dataclass
from datetime import datetime
from hashlib import sha256

from sqlalchemy import Select, select
from sqlalchemy.orm import load_only, raiseload, selectinload

from hookline import limits
from hookline.database import db
from hookline.documents.formatting import format_enum, format_time
from hookline.models.accounts import Company
from hookline.models.addresses import AssignmentAddress
from hookline.models.assignments import Assignment
from hookline.models.client_updates import DIGEST_LENGTH, ClientUpdate
from hookline.models.evidence import Attempt

MAX_DRAFT_COUNT = 5000
MAX_LISTED_ATTEMPT_COUNT = 10

LOAD_CLIENT_VISIBLE_COLUMNS = load_only(
    Assignment.company_id,
    Assignment.case_number,
    Assignment.client_reference,
    Assignment.debtor_name,
    Assignment.asset_type,
    Assignment.make,
    Assignment.model,
    Assignment.year,
    Assignment.vin,
    Assignment.status,
    Assignment.appointment_at,
    raiseload=True,
)


@dataclass(frozen=True)
class Draft:
    update: ClientUpdate
    assignment: Assignment
    generated_text: str

    @property
    def text(self) -> str:
        return self.update.text or self.generated_text

    @property
    def source_digest(self) -> str:
        return compute_digest(self.generated_text)

    @property
    def text_digest(self) -> str:
        return compute_digest(self.text)

    @property
    def is_edit_outdated(self) -> bool:
        return self.update.source_digest not in (None, self.source_digest)


def compute_digest(text: str) -> str:
    return sha256(text.encode()).hexdigest()[:DIGEST_LENGTH]


def select_draft_updates(company_id: str) -> Select[ClientUpdate]:
    return select(ClientUpdate).filter_by(
        company_id=company_id, is_open=True, email_id=None
    )


def load_drafts(company_id: str, update_ids: list[str] | None = None) -> list[Draft]:
    statement = (
        select_draft_updates(company_id)
        .add_columns(Assignment)
        .join(Assignment, Assignment.id == ClientUpdate.assignment_id)
        .order_by(Assignment.client_name, ClientUpdate.due_at, Assignment.case_number)
        .limit(MAX_DRAFT_COUNT)
        .options(
            LOAD_CLIENT_VISIBLE_COLUMNS,
            selectinload(Assignment.attempts).load_only(
                Attempt.result,
                Attempt.at,
                Attempt.received_at,
                Attempt.address_id,
                Attempt.location_text,
                raiseload=True,
            ),
            selectinload(Assignment.assignment_addresses).load_only(
                AssignmentAddress.address_type,
                AssignmentAddress.address_text,
                AssignmentAddress.verification_status,
                AssignmentAddress.bad_reason,
                AssignmentAddress.replaced_at,
                raiseload=True,
            ),
            raiseload("*"),
        )
    )
    if update_ids is not None:
        statement = statement.where(ClientUpdate.id.in_(update_ids))
    time_zone = db.session.get_one(Company, company_id).time_zone
    return [
        Draft(
            update,
            assignment,
            generate_text(assignment, update.period_start, time_zone),
        )
        for update, assignment in db.session.execute(statement)
    ]


def generate_text(
    assignment: Assignment, period_start: datetime | None, time_zone: str
) -> str:
    is_located = assignment.status == "Located"
    lines = [
        "Located, not yet recovered." if is_located else "Open, not yet recovered."
    ]
    if assignment.appointment_at:
        lines.append(
            f"Appointment: {format_time(assignment.appointment_at, time_zone)}."
        )
    lines += describe_attempts(assignment, period_start, time_zone)
    lines += ["Addresses:", *map(describe_address, assignment.assignment_addresses)]
    text = "\n".join(lines)
    if len(text) > limits.MAX_NOTE_LENGTH:
        return f"{text[: limits.MAX_NOTE_LENGTH - 1]}…"
    return text


def describe_attempts(
    assignment: Assignment, period_start: datetime | None, time_zone: str
) -> list[str]:
    attempts = sorted(assignment.attempts, key=lambda attempt: attempt.at)
    if not attempts:
        return ["No attempts yet."]
    # By time of receipt, so that an attempt that synced late is still reported.
    reported = [
        attempt
        for attempt in attempts
        if period_start is None or attempt.received_at > period_start
    ]
    if not reported:
        heading, reported = (
            "No attempts since our last update. The latest:",
            attempts[-1:],
        )
    elif len(reported) < len(attempts):
        heading = f"Attempts since our last update ({len(attempts)} in all):"
    else:
        heading = "Attempts:"
    omitted_count = len(reported) - MAX_LISTED_ATTEMPT_COUNT
    return [
        heading,
        *([f"• {omitted_count} earlier, not listed"] if omitted_count > 0 else []),
        *(
            describe_attempt(assignment, attempt, time_zone)
            for attempt in reported[-MAX_LISTED_ATTEMPT_COUNT:]
        ),
    ]


def describe_attempt(assignment: Assignment, attempt: Attempt, time_zone: str) -> str:
    result = "Visit" if attempt.result == "other" else format_enum(attempt.result)
    location = find_address_text(assignment, attempt) or attempt.location_text
    suffix = f" at {location}" if location else ""
    return f"• {format_time(attempt.at, time_zone)}: {result}{suffix}"


def find_address_text(assignment: Assignment, attempt: Attempt) -> str | None:
    for address in assignment.assignment_addresses:
        if address.id == attempt.address_id:
            is_replaced = address.replaced_at and attempt.at < address.replaced_at
            return None if is_replaced else address.address_text
    return None


def describe_address(address: AssignmentAddress) -> str:
    finding = {
        "unverified": "not verified yet",
        "verified": "verified",
        "bad": "bad address",
    }[address.verification_status]
    if address.bad_reason and address.bad_reason != "other":
        finding += f", {format_enum(address.bad_reason).lower()}"
    return f"• {format_enum(address.address_type)}: {address.address_text} ({finding})"
