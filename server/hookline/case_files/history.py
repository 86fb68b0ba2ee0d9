"""The history that a client may read.

It is an allowlist: a table, note kind or field is printed only if it is named here.
"""

from collections.abc import Iterator
from dataclasses import replace
from datetime import datetime, timedelta

from hookline.assignments.status_transitions import StatusEventRecord
from hookline.case_files.checks import describe_hold_author, describe_time
from hookline.case_files.source import CaseFileSource
from hookline.case_files.tows import correct_device_time, list_reported_events
from hookline.documents.events import (
    Event,
    Tone,
    describe_attempt,
    describe_confirmation,
    describe_police_notification,
    describe_tow_event,
    describe_vin_verification,
)
from hookline.documents.formatting import format_enum
from hookline.documents.locations import list_location_lines
from hookline.documents.redaction import find_client_correction_time
from hookline.exports.workbook import CLOSE_REASON_LABELS
from hookline.lots.handovers import HandoverRecord
from hookline.lots.release_authorizations import ReleaseAuthorizationRecord
from hookline.models.assignments import TimelineNoteKind
from hookline.models.client_updates import ClientEmailKind
from hookline.models.lots import CustodyEventType
from hookline.towing.tow_events import TowEventRecord

MIN_PRINTED_RECEIPT_DELAY = timedelta(minutes=5)
TITLES_BY_NOTE_KIND: dict[TimelineNoteKind, str] = {
    "reassignment": "Agent changed",
    "deleted_attempt": "An attempt was deleted by its author",
    "rejected_recovery": "Recovery reported and not accepted",
    "restored_assignment": "Deleted order restored",
    "hold_after_close": "Hold received after the close",
    "hold_after_handover": "Hold received after the handover",
}
# An edit is listed without its values, since the old ones may be another order's.
LABELS_BY_EDITED_FIELD = {
    "debtor_name": "Debtor",
    "address": "Address",
    "assignment_type": "Assignment type",
    "appointment_at": "Appointment",
    "year": "Year",
    "make": "Make",
    "model": "Model",
    "colour": "Color",
    "vin": "VIN",
    "serial_number": "Serial number",
    "plate": "Plate",
}
TITLES_BY_CUSTODY_EVENT: dict[CustodyEventType, str] = {
    "check_in": "Checked in to storage",
    "move": "Moved within the lot",
    "transfer": "Transferred to another lot",
    "release": "Handed over",
    "reversal": "Check-in undone",
}
TITLES_BY_EMAIL_KIND: dict[ClientEmailKind, str] = {
    "updates": "Update sent to the client",
    "hook": "Client told of the hook",
    "release": "Correction sent to the client",
    "recovery_report": "Recovery report sent to the client",
}


def list_history_events(source: CaseFileSource) -> list[Event]:
    return [
        *list_order_events(source),
        *list_note_events(source),
        *list_field_events(source),
        *list_incident_events(source),
        *list_tow_events(source),
        *list_void_events(source),
        *list_notice_events(source),
        *list_lot_events(source),
        *list_authorization_events(source),
        *list_email_events(source),
    ]


def add_receipt_time(
    source: CaseFileSource, event: Event, received_at: datetime
) -> Event:
    """Show when the server received a record, if its device time differs."""
    if abs(received_at - event.at) < MIN_PRINTED_RECEIPT_DELAY:
        return event
    receipt = describe_time(source, "Reached our server", received_at)
    return replace(event, details=[*event.details, receipt])


def list_order_events(source: CaseFileSource) -> Iterator[Event]:
    assignment, restored_at = source.assignment, source.company.restored_at
    # After a correction, the predecessor is another client's.
    is_reopened = assignment.previous_assignment_id and not find_client_correction_time(
        assignment
    )
    title = "Account reopened" if is_reopened else "Order received"
    yield Event(assignment.created_at, title, [], "neutral")
    for event in assignment.status_events:
        # An attempt or a recovery stands for each other transition.
        if "OnHold" in (event.from_status, event.to_status) or (
            event.to_status == "Closed"
        ):
            yield describe_status_event(source, event)
    for row in assignment.assignment_restrictions:
        details = [format_enum(row.kind)]
        yield Event(row.received_at, "Restriction recorded", details, "danger")
        if row.cleared_at:
            yield Event(row.cleared_at, "Restriction cleared", details, "neutral")
    for address in assignment.assignment_addresses[1:]:
        status = format_enum(address.bad_reason or address.verification_status)
        details = [address.address_text, status]
        yield Event(address.created_at, "Address added", details, "neutral")
    ended_at = assignment.closed_at or source.generated_at
    if restored_at and assignment.created_at < restored_at < ended_at:
        yield Event(restored_at, "Our server was restored from a backup", [], "warning")


def describe_status_event(source: CaseFileSource, event: StatusEventRecord) -> Event:
    if event.to_status == "OnHold":
        author = describe_hold_author(event.clerk_name)
        return Event(event.at, "Put on hold", [author], "danger")
    if event.to_status == "Closed":
        reason = CLOSE_REASON_LABELS.get(source.assignment.close_reason or "", "")
        return Event(event.at, "Closed", [reason], "neutral")
    return Event(event.at, "Hold lifted", [source.user_names_by_id[event.by]])


def list_note_events(source: CaseFileSource) -> Iterator[Event]:
    for note in source.assignment.timeline_notes:
        labels = [LABELS_BY_EDITED_FIELD.get(entry.field, "") for entry in note.entries]
        if note.kind == "field_edit" and any(labels):
            yield Event(note.at, "Order details changed", labels, "neutral")
        elif note.kind in TITLES_BY_NOTE_KIND:
            tone: Tone = "warning" if note.is_flagged else "neutral"
            yield Event(note.at, TITLES_BY_NOTE_KIND[note.kind], [], tone)


def list_field_events(source: CaseFileSource) -> Iterator[Event]:
    assignment, names_by_id = source.assignment, source.user_names_by_id
    for attempt in assignment.attempts:
        event = describe_attempt(source, attempt)
        event = replace(event, title=f"Attempt: {event.title.lower()}")
        yield add_receipt_time(source, event, attempt.received_at)
    for request in assignment.tow_requests:
        details = [names_by_id[request.created_by]]
        event = Event(request.at, "Tow truck requested", details, "neutral")
        yield add_receipt_time(source, event, request.received_at)
    for report in source.get_submitted_reports():
        submitted_at = report.submitted_at or report.received_at
        details = [names_by_id[report.created_by]]
        yield Event(submitted_at, "Condition report submitted", details, "neutral")
    for signature in assignment.signatures:
        title = "Surrender form signed" if signature.surrender_statement else "Signed"
        details = [signature.signer_name, format_enum(signature.signer_role)]
        event = Event(signature.signed_at, title, details, "neutral")
        yield add_receipt_time(source, event, signature.received_at)


def list_incident_events(source: CaseFileSource) -> Iterator[Event]:
    for incident in source.assignment.incidents:
        kind = format_enum(incident.incident_type)
        details = [
            incident.description,
            "Vehicle on hook" if incident.was_on_hook else "Vehicle not on hook",
            incident.witnesses and f"Witnesses: {incident.witnesses}",
            source.user_names_by_id[incident.created_by],
            *list_location_lines(incident, source.assignment.assignment_addresses),
        ]
        event = Event(incident.at, f"Incident: {kind.lower()}", details, "danger")
        yield add_receipt_time(source, event, incident.received_at)
        if incident.resolved_at:
            yield Event(incident.resolved_at, "Incident resolved", [kind], "neutral")


def list_tow_events(source: CaseFileSource) -> Iterator[Event]:
    assignment, names_by_id = source.assignment, source.user_names_by_id
    for confirmation in assignment.assignment_confirmations:
        event = describe_confirmation(confirmation)
        yield add_receipt_time(source, event, confirmation.received_at)
    for verification in assignment.vin_verifications:
        event = describe_vin_verification(verification)
        yield add_receipt_time(source, event, verification.received_at)
    for row in list_reported_events(assignment):
        event = describe_hook_or_release(source, row)
        yield add_receipt_time(source, event, row.received_at)
    if recovery := assignment.recovery:
        details = [
            names_by_id[recovery.created_by],
            *list_location_lines(recovery, source.assignment.assignment_addresses),
            f"Taken to {recovery.storage_destination}",
            recovery.tow_reference and f"Ref. {recovery.tow_reference}",
        ]
        event = Event(recovery.recovered_at, "Recovered", details)
        yield add_receipt_time(source, event, recovery.received_at)
    for notification in assignment.police_notifications:
        event = describe_police_notification(notification)
        yield add_receipt_time(source, event, notification.received_at)


def describe_hook_or_release(source: CaseFileSource, row: TowEventRecord) -> Event:
    """It does not call a hook confirmed: the first page judges the confirmation."""
    at = correct_device_time(row, source.assignment.created_at) or row.at
    details = [
        source.user_names_by_id[row.created_by],
        *describe_tow_event(source, row).details,
    ]
    if row.event_type == "released":
        return Event(at, "Vehicle released", details, "neutral")
    if row.is_implied:
        return Event(at, "Reported taken, with no hook recorded", details, "warning")
    return Event(at, "On hook", details, "neutral")


def list_void_events(source: CaseFileSource) -> Iterator[Event]:
    """A voided recovery's location is omitted, since it may be another order's."""
    names_by_id = source.user_names_by_id
    for row in source.assignment.voided_recoveries:
        title = "Recorded as recovered, later voided"
        yield Event(row.recovered_at, title, [names_by_id[row.created_by]], "warning")
        yield Event(
            row.voided_at, "Recovery voided", [names_by_id[row.voided_by]], "warning"
        )


def list_notice_events(source: CaseFileSource) -> Iterator[Event]:
    rows = source.assignment.notice_events
    types_by_id = {row.id: row.notice_type for row in source.assignment.notices}
    reverted_ids = {row.reverted_event_id for row in rows}
    for row in rows:
        if row.event_type in ("sent", "waived") and row.id not in reverted_ids:
            title = f"{format_enum(types_by_id[row.notice_id])} notice {row.event_type}"
            details = [format_enum(row.delivery_method or ""), row.tracking_number]
            event = Event(row.at, title, details, "neutral")
            yield add_receipt_time(source, event, row.received_at)


def list_lot_events(source: CaseFileSource) -> Iterator[Event]:
    lot_names_by_id = {lot.id: lot.name for lot in source.company.lots}
    recipients_by_id = {
        row.id: describe_recipient(row) for row in source.assignment.handovers
    }
    for row in source.assignment.custody_events:
        title = TITLES_BY_CUSTODY_EVENT[row.event_type]
        details = [
            recipients_by_id.get(row.id, ""),
            lot_names_by_id[row.storage_lot_id],
            f"Keys: {row.key_count}",
        ]
        event = Event(row.at, title, details, "neutral")
        yield add_receipt_time(source, event, row.received_at)


def list_authorization_events(source: CaseFileSource) -> Iterator[Event]:
    for row in source.assignment.release_authorizations:
        details = [describe_recipient(row), row.reference and f"Ref. {row.reference}"]
        yield Event(row.received_at, "Release authorized", details)
        if row.revoked_at:
            yield Event(row.revoked_at, "Authorization revoked", details, "warning")


def list_email_events(source: CaseFileSource) -> Iterator[Event]:
    for email in source.sent_emails:
        if title := TITLES_BY_EMAIL_KIND.get(email.kind):
            yield Event(email.status_changed_at, title, ["By e-mail"], "neutral")


def describe_recipient(row: HandoverRecord | ReleaseAuthorizationRecord) -> str:
    return f"To {row.recipient_name} ({row.recipient_type})"
