"""Generate an update's text from the columns that a client may read."""

from bisect import insort
from collections import defaultdict
from datetime import datetime
from typing import NamedTuple, TypeVar

from sqlalchemy import select

from hookline import limits
from hookline.database import db
from hookline.documents.formatting import format_enum, format_time
from hookline.models.addresses import AddressType, BadAddressReason, VerificationStatus
from hookline.models.assignments import Assignment
from hookline.models.children import AssignmentChild
from hookline.models.evidence import AttemptResult

MAX_LISTED_ATTEMPT_COUNT = 10


class AttemptFacts(NamedTuple):
    at: datetime
    received_at: datetime
    id: str
    result: AttemptResult
    address_id: str | None
    location_text: str


class AddressFacts(NamedTuple):
    position: int
    id: str
    address_type: AddressType
    address_text: str
    verification_status: VerificationStatus
    bad_reason: BadAddressReason | None
    replaced_at: datetime | None


Facts = TypeVar("Facts", AttemptFacts, AddressFacts)


def load_facts(
    model: type[AssignmentChild],
    facts_type: type[Facts],
    company_id: str,
    assignment_ids: list[str],
) -> dict[str, list[Facts]]:
    """Read the columns that `facts_type` names, by assignment id, in field order."""
    columns = [getattr(model, name) for name in facts_type._fields]
    rows = db.session.execute(
        select(model.assignment_id, *columns).where(
            model.company_id == company_id, model.assignment_id.in_(assignment_ids)
        )
    )
    facts_by_id: dict[str, list[Facts]] = defaultdict(list)
    for assignment_id, *values in rows:
        insort(facts_by_id[assignment_id], facts_type._make(values))
    return facts_by_id


def generate_text(
    assignment: Assignment,
    attempts: list[AttemptFacts],
    addresses: list[AddressFacts],
    period_start: datetime | None,
    time_zone: str,
) -> str:
    is_located = assignment.status == "Located"
    lines = [
        "Located, not yet recovered." if is_located else "Open, not yet recovered."
    ]
    if assignment.appointment_at:
        lines.append(
            f"Appointment: {format_time(assignment.appointment_at, time_zone)}."
        )
    lines += ["", *describe_attempts(attempts, addresses, period_start, time_zone)]
    lines += ["", "Addresses:", *map(describe_address, addresses)]
    text = "\n".join(lines)
    if len(text) > limits.MAX_NOTE_LENGTH:
        return f"{text[: limits.MAX_NOTE_LENGTH - 1]}…"
    return text


def describe_attempts(
    attempts: list[AttemptFacts],
    addresses: list[AddressFacts],
    period_start: datetime | None,
    time_zone: str,
) -> list[str]:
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
            describe_attempt(attempt, addresses, time_zone)
            for attempt in reported[-MAX_LISTED_ATTEMPT_COUNT:]
        ),
    ]


def describe_attempt(
    attempt: AttemptFacts, addresses: list[AddressFacts], time_zone: str
) -> str:
    result = "Visit" if attempt.result == "other" else format_enum(attempt.result)
    location = find_address_text(attempt, addresses) or attempt.location_text
    suffix = f" at {location}" if location else ""
    return f"• {format_time(attempt.at, time_zone)}: {result}{suffix}"


def find_address_text(
    attempt: AttemptFacts, addresses: list[AddressFacts]
) -> str | None:
    for address in addresses:
        if address.id == attempt.address_id:
            is_replaced = address.replaced_at and attempt.at < address.replaced_at
            return None if is_replaced else address.address_text
    return None


def describe_address(address: AddressFacts) -> str:
    finding = {
        "unverified": "not verified yet",
        "verified": "verified",
        "bad": "bad address",
    }[address.verification_status]
    if address.bad_reason and address.bad_reason != "other":
        finding += f", {format_enum(address.bad_reason).lower()}"
    return f"• {format_enum(address.address_type)}: {address.address_text} ({finding})"
