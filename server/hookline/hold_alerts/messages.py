"""Compose and send the text messages about hold alerts and tow requests."""

from collections.abc import Mapping, Sequence

from flask import current_app

from hookline.assignments.asset_description import describe_asset
from hookline.messaging.senders import DeliveryError, get_message_senders
from hookline.models.accounts import User
from hookline.models.assignments import Assignment
from hookline.models.hold_alerts import HoldAlert, HoldAlertReason

# Keeps the message within five SMS segments of 153 characters.
MAX_LISTING_LENGTH = 650
AGENT_INSTRUCTION = "Open the app before your next hook."

REASON_LABELS: dict[HoldAlertReason, str] = {
    "on_hold": "on hold",
    "closed": "closed",
    "deleted": "canceled",
    "reassigned": "reassigned",
    "vin_changed": "VIN changed",
}


def send_message(recipient: User, body: str) -> bool:
    """After a failure, a scan queues the job again once its claim has expired."""
    try:
        get_message_senders().sms.send_sms(recipient.phone, body)
    except DeliveryError as error:
        current_app.logger.warning(
            "hold alert SMS to %s failed: %s", recipient.id, error
        )
        return False
    return True


def compose_alert_message(alerts: Sequence[HoldAlert], custody_ids: set[str]) -> str:
    """`custody_ids` names the assignments whose vehicles the recipient has."""
    latest_alerts = {alert.assignment_id: alert for alert in alerts}.values()
    lines: list[str] = []
    for alert in latest_alerts:
        line = _describe_alert(alert)
        if alert.assignment_id in custody_ids:
            lines.insert(0, f"{line}. You have it: call the office now.")
        else:
            lines.append(line)
    return _compose_message("DO NOT RECOVER", lines, AGENT_INSTRUCTION)


def compose_release_message(alerts: Sequence[HoldAlert]) -> str:
    lines = {alert.assignment_id: _describe_vehicle(alert) for alert in alerts}
    return _compose_message("no longer stopped", [*lines.values()], AGENT_INSTRUCTION)


def compose_manager_message(alerts_by_agent: Mapping[User, list[HoldAlert]]) -> str:
    """Each agent has one line, so that a long batch hides as few of them as it can."""
    lines = []
    for agent, alerts in alerts_by_agent.items():
        line = f"{agent.display_name} {agent.phone}: {_describe_alert(alerts[0])}"
        other_count = len({alert.assignment_id for alert in alerts}) - 1
        lines.append(f"{line} and {other_count} more" if other_count else line)
    return _compose_message("NOT ACKNOWLEDGED", lines, "Call them before they hook.")


def compose_driver_message(assignment: Assignment, spotter: User) -> str:
    contact = f"{spotter.display_name} {spotter.phone} found it."
    lines = [_describe_vehicle(assignment), contact]
    return _compose_message("truck needed", lines, "Open the app to accept or decline.")


def compose_spotter_message(assignment: Assignment, driver: User) -> str:
    contact = f"The order is now with {driver.display_name} {driver.phone}."
    lines = [_describe_vehicle(assignment), contact]
    return _compose_message("driver chosen", lines, "Open the app for their answer.")


def _compose_message(heading: str, lines: list[str], instruction: str) -> str:
    listing: list[str] = []
    for line in lines:
        if len("\n".join([*listing, line])) > MAX_LISTING_LENGTH:
            listing.append(f"and {len(lines) - len(listing)} more")
            break
        listing.append(line)
    return "\n".join([f"Hookline: {heading}", *listing, instruction])


def _describe_alert(alert: HoldAlert) -> str:
    return f"{_describe_vehicle(alert)} ({REASON_LABELS[alert.reason]})"


def _describe_vehicle(record: HoldAlert | Assignment) -> str:
    """Notes are left out, because they can name the debtor."""
    summary = (
        record.asset_summary
        if isinstance(record, HoldAlert)
        else describe_asset(record)
    )
    plate = f", plate {record.plate}" if record.plate else ""
    return f"{record.case_number}, {summary}{plate}"
