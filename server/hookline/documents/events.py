"""Two chronological lists: the recovery's events, and the attempts."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal

from hookline.documents.formatting import format_enum
from hookline.documents.locations import list_location_lines
from hookline.documents.source import DocumentSource
from hookline.evidence.attempts import AttemptRecord
from hookline.towing.confirmations import AssignmentConfirmationRecord
from hookline.towing.police_notifications import PoliceNotificationRecord
from hookline.towing.recoveries import RecoveryRecord
from hookline.towing.tow_events import TowEventRecord
from hookline.towing.vin_verifications import VinVerificationRecord
from hookline.towing.voided_recoveries import VoidedRecoveryRecord

# Replaces each character of a VIN reading that differs from the assignment's VIN.
MASK_CHARACTER = "*"

# A class in document.css.
Tone = Literal["neutral", "success", "warning", "danger"]


@dataclass(frozen=True)
class Event:
    at: datetime
    title: str
    details: list[str]
    tone: Tone = "success"
    internal_note: str = ""


def list_recovery_events(
    source: DocumentSource, recovery: RecoveryRecord
) -> list[Event]:
    assignment = source.assignment
    agent_name = source.user_names_by_id[recovery.created_by]
    tow_events = [event for event in assignment.tow_events if not event.is_implied]
    return [
        *map(describe_confirmation, assignment.assignment_confirmations),
        *map(describe_vin_verification, assignment.vin_verifications),
        *(describe_tow_event(source, event) for event in tow_events),
        *map(describe_void, assignment.voided_recoveries),
        Event(recovery.recovered_at, "Recovered", [f"Recorded by {agent_name}"]),
        *map(describe_police_notification, assignment.police_notifications),
    ]


def list_attempt_events(source: DocumentSource) -> list[Event]:
    return [describe_attempt(source, attempt) for attempt in source.assignment.attempts]


def describe_confirmation(confirmation: AssignmentConfirmationRecord) -> Event:
    at = confirmation.confirmed_at
    method = "Checked online against the office's records"
    if confirmation.method == "phone":
        name = confirmation.contact_name
        method = f"By phone with {name}" if name else "By phone"
    if confirmation.result == "active":
        return Event(at, "Order confirmed active", [method])
    title = f"Order checked: {format_enum(confirmation.result).lower()}"
    return Event(at, title, [method], "warning")


def describe_vin_verification(verification: VinVerificationRecord) -> Event:
    details = [f"{format_enum(verification.method)} {verification.observed_vin}"]
    if MASK_CHARACTER in verification.observed_vin:
        details.append(f"Each {MASK_CHARACTER} differs from the order's VIN")
    if verification.is_match:
        return Event(verification.at, "VIN matched", details)
    return Event(verification.at, "VIN did not match", details, "danger")


def describe_tow_event(source: DocumentSource, event: TowEventRecord) -> Event:
    details = list_location_lines(event, source.assignment.assignment_addresses)
    if event.event_type == "released":
        return Event(event.at, "Released", details, "neutral", event.release_reason)
    if event.confirmation_id is None:
        return Event(event.at, "On hook, order not confirmed", details, "warning")
    return Event(event.at, "On hook, order confirmed", details)


def describe_void(recovery: VoidedRecoveryRecord) -> Event:
    details = ["Vehicle taken" if recovery.was_vehicle_taken else "Vehicle not taken"]
    title = "Earlier recovery voided"
    return Event(recovery.voided_at, title, details, "neutral", recovery.void_reason)


def describe_police_notification(notification: PoliceNotificationRecord) -> Event:
    reference = notification.reference and f"Ref. {notification.reference}"
    details = [notification.agency, notification.officer, reference]
    return Event(notification.notified_at, "Police notified", details)


def find_additional_address_text(source: DocumentSource, attempt: AttemptRecord) -> str:
    """Return the attempt's address, unless it is the one on the order."""
    for address in source.assignment.assignment_addresses[1:]:
        is_replaced = address.replaced_at and attempt.at < address.replaced_at
        if address.id == attempt.address_id and not is_replaced:
            return address.address_text
    return ""


def describe_attempt(source: DocumentSource, attempt: AttemptRecord) -> Event:
    agent_name = source.user_names_by_id[attempt.agent_id]
    text = attempt.location_text or find_additional_address_text(source, attempt)
    location = attempt.model_copy(update={"location_text": text})
    addresses = source.assignment.assignment_addresses
    return Event(
        attempt.at,
        format_enum(attempt.result),
        [agent_name, *list_location_lines(location, addresses)],
        "warning" if attempt.result == "asset_located" else "neutral",
        attempt.note,
    )
