"""Remove from a client's document what belongs to the debtor or to another client."""

import re
from datetime import datetime

from hookline.aggregates.schemas import AssignmentAggregate
from hookline.documents.events import MASK_CHARACTER
from hookline.documents.property import omit_property
from hookline.documents.source import DocumentSource

# The server appends it to a case number that another assignment has.
CASE_NUMBER_SUFFIX_PATTERN = re.compile(r"-[A-Z]\d+$")
# Any other entry of a timeline note can quote internal text, or a former client.
PRINTABLE_NOTE_FIELDS = {"withdrawal_reason"}


def redact_for_client(source: DocumentSource) -> DocumentSource:
    source = omit_property(source).model_copy(deep=True)
    assignment = source.assignment
    if corrected_at := find_client_correction_time(assignment):
        remove_former_client(assignment, corrected_at)
    if CASE_NUMBER_SUFFIX_PATTERN.search(assignment.case_number):
        assignment.case_number = assignment.client_reference
    for verification in assignment.vin_verifications:
        vin = assignment.vin or verification.expected_vin
        verification.observed_vin = mask_vin(verification.observed_vin, vin)
    for note in assignment.timeline_notes:
        for entry in note.entries:
            if entry.field not in PRINTABLE_NOTE_FIELDS:
                entry.value = entry.previous_value = None
    return source


def find_client_correction_time(assignment: AssignmentAggregate) -> datetime | None:
    """Return when the assignment last moved to another client, other than by merge."""
    correction_times = [
        note.at
        for note in assignment.timeline_notes
        if note.kind == "field_edit"
        and any(entry.field == "client_name" for entry in note.entries)
    ]
    return max(correction_times, default=None)


def remove_former_client(
    assignment: AssignmentAggregate, corrected_at: datetime
) -> None:
    # An import derives the case number from the former client's account number.
    assignment.case_number = assignment.client_reference
    for event in assignment.status_events:
        if event.at < corrected_at:
            event.clerk_name = None
    for confirmation in assignment.assignment_confirmations:
        if min(confirmation.confirmed_at, confirmation.received_at) < corrected_at:
            confirmation.contact_name = ""
    for verification in assignment.vin_verifications:
        verification.expected_vin = ""
    for authorization in assignment.release_authorizations:
        if authorization.received_at < corrected_at:
            authorization.reference = ""


def mask_vin(observed_vin: str, vin: str) -> str:
    """Mask what differs from `vin`: it may be the VIN of another client's vehicle."""
    expected_suffix = vin.rjust(len(observed_vin))[-len(observed_vin) :]
    return "".join(
        observed if observed == expected else MASK_CHARACTER
        for observed, expected in zip(observed_vin, expected_suffix, strict=True)
    )
