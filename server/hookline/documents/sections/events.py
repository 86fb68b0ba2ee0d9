"""Two chronological lists: the recovery's events, and the attempts."""

from dataclasses import dataclass
from datetime import datetime

from hookline.documents.formatting import format_enum, format_position, join_details
from hookline.documents.layout import theme
from hookline.documents.layout.blocks import begin_row, draw_heading, draw_notice
from hookline.documents.layout.document import Document, Paragraph
from hookline.documents.source import DocumentSource
from hookline.evidence.attempts import AttemptRecord
from hookline.towing.confirmations import AssignmentConfirmationRecord
from hookline.towing.police_notifications import PoliceNotificationRecord
from hookline.towing.recoveries import RecoveryRecord
from hookline.towing.tow_events import TowEventRecord
from hookline.towing.vin_verifications import VinVerificationRecord

TIME_WIDTH = 140
MARKER_X = theme.MARGIN + 162
TEXT_X = theme.MARGIN + 178
TEXT_WIDTH = theme.CONTENT_RIGHT - TEXT_X


@dataclass(frozen=True)
class Event:
    at: datetime
    title: str
    detail: str
    tone: theme.Tone = theme.SUCCESS
    note: str = ""


def draw_timeline(
    document: Document, source: DocumentSource, recovery: RecoveryRecord
) -> None:
    assignment = source.assignment
    agent_name = source.user_names_by_id[recovery.created_by]
    events = [
        *map(describe_confirmation, assignment.assignment_confirmations),
        *map(describe_vin_verification, assignment.vin_verifications),
        *map(describe_tow_event, assignment.tow_events),
        Event(recovery.recovered_at, "Recovered", f"Recorded by {agent_name}"),
        *map(describe_police_notification, assignment.police_notifications),
    ]
    draw_events(document, source, "Timeline", events)
    missing_steps = [
        step
        for step, records in (
            ("order confirmation", assignment.assignment_confirmations),
            ("hook time", assignment.tow_events),
            ("police notification", assignment.police_notifications),
        )
        if not records
    ]
    if missing_steps:
        draw_notice(
            document, f"Not recorded: {', '.join(missing_steps)}.", theme.NEUTRAL
        )


def draw_attempts(document: Document, source: DocumentSource) -> None:
    events = [
        describe_attempt(attempt, source.user_names_by_id[attempt.agent_id])
        for attempt in source.assignment.attempts
    ]
    if events:
        draw_events(document, source, "Attempts", events)


def draw_events(
    document: Document, source: DocumentSource, title: str, events: list[Event]
) -> None:
    draw_heading(document, title)
    for event in sorted(events, key=lambda event: event.at):
        paragraphs = [
            Paragraph(event.title, theme.VALUE),
            Paragraph(event.note, theme.BODY),
            Paragraph(event.detail, theme.DETAIL),
        ]
        top = begin_row(document, paragraphs, TEXT_WIDTH)
        time = Paragraph(source.format_time(event.at), theme.DETAIL)
        document.draw_text([time], theme.MARGIN, top + 1, TIME_WIDTH)
        document.draw_circle(MARKER_X, top + 7, 6, event.tone.background)
        document.draw_circle(MARKER_X, top + 7, 2.6, event.tone.foreground)
        document.draw_text(paragraphs, TEXT_X, top, TEXT_WIDTH)


def describe_confirmation(confirmation: AssignmentConfirmationRecord) -> Event:
    at = confirmation.confirmed_at
    method = "Checked online against the office's records"
    if confirmation.method == "phone":
        method = f"By phone with {confirmation.contact_name}"
    if confirmation.result == "active":
        return Event(at, "Order confirmed active", method)
    title = f"Order checked: {format_enum(confirmation.result).lower()}"
    return Event(at, title, method, theme.WARNING)


def describe_vin_verification(verification: VinVerificationRecord) -> Event:
    detail = f"{format_enum(verification.method)} {verification.observed_vin}"
    if verification.is_match:
        return Event(verification.at, "VIN matched", detail)
    return Event(verification.at, "VIN did not match", detail, theme.DANGER)


def describe_tow_event(event: TowEventRecord) -> Event:
    location = join_details(event.location_text, format_position(event.lat, event.lng))
    if event.event_type == "released":
        return Event(
            event.at, "Released", location, theme.NEUTRAL, event.release_reason
        )
    if event.confirmation_id is None:
        return Event(event.at, "On hook, order not confirmed", location, theme.WARNING)
    return Event(event.at, "On hook, order confirmed", location)


def describe_police_notification(notification: PoliceNotificationRecord) -> Event:
    detail = join_details(
        notification.agency,
        notification.officer,
        notification.reference and f"Ref. {notification.reference}",
    )
    return Event(notification.notified_at, "Police notified", detail)


def describe_attempt(attempt: AttemptRecord, agent_name: str) -> Event:
    position = format_position(attempt.lat, attempt.lng)
    return Event(
        attempt.at,
        format_enum(attempt.result),
        join_details(agent_name, attempt.location_text, position),
        theme.WARNING if attempt.result == "asset_located" else theme.NEUTRAL,
        attempt.note,
    )
