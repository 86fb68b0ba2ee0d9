"""The rows of the first page: the order's authority, each tow and each hold."""

from dataclasses import dataclass
from datetime import datetime

from hookline.case_files.source import CaseFileSource
from hookline.case_files.tow_findings import list_overlapping_withdrawals
from hookline.case_files.tows import Tow, is_vin_match
from hookline.case_files.withdrawals import Withdrawal, WithdrawalReason
from hookline.changes.alert_events import HoldAlertRecord
from hookline.documents.events import (
    Tone,
    describe_confirmation,
    describe_vin_verification,
)
from hookline.documents.formatting import format_enum
from hookline.documents.locations import list_location_lines
from hookline.towing.late_hooks import CLOCK_TOLERANCE

LABELS_BY_REASON: dict[WithdrawalReason, str] = {
    "on_hold": "Hold",
    "closed": "Close",
    "deleted": "Deletion",
}


@dataclass(frozen=True)
class Check:
    label: str
    value: str
    details: list[str]
    tone: Tone


def describe_client_status(source: CaseFileSource) -> Check:
    label = "Client last said active"
    active_at, stopped_at = source.listed_active_at, source.listed_stopped_at
    time = source.format_time(active_at or source.assignment.created_at)
    basis = "In its file" if active_at else "When we received the order"
    if stopped_at and (active_at is None or active_at < stopped_at):
        stop = f"Its file of {source.format_time(stopped_at)} said to stop"
        return Check(label, time, [basis, stop], "warning")
    return Check(label, time, [basis], "success")


def list_restriction_checks(source: CaseFileSource) -> list[Check]:
    checks = [
        Check(
            "Restriction",
            format_enum(row.kind),
            [
                describe_time(source, "Recorded", row.received_at),
                describe_time(source, "Cleared", row.cleared_at) or "Still in force",
            ],
            "neutral" if row.cleared_at else "danger",
        )
        for row in source.assignment.assignment_restrictions
    ]
    return checks or [Check("Restrictions", "None recorded", [], "success")]


def list_tow_checks(source: CaseFileSource, tow: Tow) -> list[Check]:
    lines = list_location_lines(tow.record, source.assignment.assignment_addresses)
    return [
        describe_tow_confirmation(source, tow),
        describe_vin_match(source, tow),
        describe_hook_time(source, tow),
        Check(
            "Hook place",
            lines[0] if lines else "Not recorded",
            lines[1:],
            "neutral" if lines else "warning",
        ),
    ]


def describe_tow_confirmation(source: CaseFileSource, tow: Tow) -> Check:
    label, confirmation = "Server's confirmation", tow.confirmation
    if confirmation is None:
        return Check(label, "None", [], "warning")
    time = source.format_time(confirmation.confirmed_at)
    details = describe_confirmation(confirmation).details
    if confirmation.method == "phone":
        return Check(label, "None", [*details, time], "warning")
    if confirmation.voided_at and confirmation.voided_at <= tow.latest_time:
        voiding = describe_time(source, "Void from", confirmation.voided_at)
        return Check(label, f"Active on {time}", [voiding], "danger")
    return Check(label, f"Active on {time}", details, "success")


def describe_vin_match(source: CaseFileSource, tow: Tow) -> Check:
    if not tow.vin_verifications:
        return Check("VIN", "Not checked", [], "warning")
    verification = tow.vin_verifications[-1]
    details = [
        *describe_vin_verification(verification).details,
        source.format_time(verification.at),
    ]
    if is_vin_match(source.assignment, verification):
        return Check("VIN", "Matched", details, "success")
    return Check("VIN", "Did not match", details, "danger")


def describe_hook_time(source: CaseFileSource, tow: Tow) -> Check:
    label, time = "Hook time", source.format_time(tow.time)
    details = [
        source.user_names_by_id[tow.record.created_by],
        describe_time(source, "Reached our server", tow.record.received_at),
    ]
    if not tow.has_hook:
        return Check(label, "Not recorded", [f"Recovered {time}", *details], "warning")
    if abs(tow.time - tow.device_time) > CLOCK_TOLERANCE:
        prefix = "Corrected from the phone's"
        details.append(describe_time(source, prefix, tow.device_time))
    if list_overlapping_withdrawals(source, tow):
        return Check(label, time, details, "danger")
    return Check(label, time, details, "success" if tow.corrected_time else "warning")


def list_withdrawal_checks(
    source: CaseFileSource, withdrawal: Withdrawal
) -> list[Check]:
    event, end_event = withdrawal.event, withdrawal.end_event
    details = [describe_hold_author(event.clerk_name)]
    if end_event:
        prefix = (
            "Held until the close," if end_event.to_status == "Closed" else "Lifted"
        )
        details.append(describe_time(source, prefix, end_event.at))
    if event.from_status == "OnHold":
        details.append("The order was already on hold")
    elif not withdrawal.alerts:
        details.append("No agent needed an alert")
    creation = Check(
        LABELS_BY_REASON[withdrawal.reason],
        describe_time(source, "Created", withdrawal.started_at),
        details,
        "neutral",
    )
    checks = [creation]
    for alert in withdrawal.alerts:
        checks += list_alert_checks(source, alert)
    return checks


def list_alert_checks(source: CaseFileSource, alert: HoldAlertRecord) -> list[Check]:
    name = source.user_names_by_id[alert.agent_id]
    delivery = Check(
        "Delivery",
        describe_time(source, "On the phone", alert.stored_at)
        or "No receipt from the phone",
        [
            name,
            describe_time(source, "Text sent", alert.sms_sent_at)
            or describe_time(source, "Text failed", alert.sms_failed_at),
        ],
        "success" if alert.stored_at else "warning",
    )
    acknowledgement = Check(
        "Acknowledgment",
        describe_time(source, "Received", alert.acknowledgement_received_at)
        # Version 1.0.0 stored only the device time.
        or describe_time(source, "By the phone's clock,", alert.acknowledged_at)
        or "None",
        [describe_time(source, "Managers texted", alert.manager_sms_sent_at)],
        "success" if alert.acknowledged_at else "warning",
    )
    return [delivery, acknowledgement]


def describe_hold_author(clerk_name: str | None) -> str:
    return f"By {clerk_name}, through the hold link" if clerk_name else "By our office"


def describe_time(source: CaseFileSource, prefix: str, time: datetime | None) -> str:
    return f"{prefix} {source.format_time(time)}" if time else ""
