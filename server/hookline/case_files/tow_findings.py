"""The contradictions and gaps in the record of one tow, as sentences."""

from collections.abc import Iterator
from datetime import datetime, timedelta

from hookline.case_files.source import CaseFileSource
from hookline.case_files.tows import Tow, is_vin_match
from hookline.case_files.withdrawals import (
    Withdrawal,
    WithdrawalReason,
    list_withdrawals,
)
from hookline.documents.formatting import format_enum
from hookline.towing.recoveries import RecoveryRecord

# The app's CONFIRMATION_VALIDITY_MS.
CONFIRMATION_VALIDITY_MINUTES = 15
STATES_BY_REASON: dict[WithdrawalReason, str] = {
    "on_hold": "put on hold",
    "closed": "closed",
    "deleted": "deleted by our office",
}


def find_tow_contradictions(source: CaseFileSource, tow: Tow) -> Iterator[str]:
    if withdrawals := list_overlapping_withdrawals(source, tow):
        yield describe_overlap(source, tow, withdrawals)
        yield from find_restriction_contradictions(tow)
    yield from find_client_file_contradictions(source, tow)
    yield from find_confirmation_contradictions(source, tow)
    assignment, verifications = source.assignment, tow.vin_verifications
    if verifications and not is_vin_match(assignment, verifications[-1]):
        yield "The VIN read from the vehicle does not match the VIN on the order."
    if is_by_former_agent(tow):
        yield "The order was reassigned before this agent's tow reached our server."
    if tow.release is None and any(
        incident.incident_type in ("objection", "threat")
        for incident in assignment.incidents
    ):
        yield "An objection or threat is recorded on this order. See the history."


def find_tow_gaps(source: CaseFileSource, tow: Tow) -> Iterator[str]:
    yield from find_confirmation_gaps(tow)
    yield from find_vin_gaps(tow)
    yield from find_time_gaps(source, tow)
    assignment, record = source.assignment, tow.record
    if not record.location_text and record.lat is None:
        yield "The place of the hook was not recorded."
    if tow.release:
        return
    if assignment.recovery is None:
        yield "Neither a completed recovery nor a release of the vehicle is recorded."
    if is_police_call_due(tow) and not is_police_notified(tow):
        yield "No police notification is recorded."


def list_overlapping_withdrawals(source: CaseFileSource, tow: Tow) -> list[Withdrawal]:
    """A recovery stores no clock offset, but is flagged unless that cleared it."""
    notes = source.assignment.timeline_notes
    is_flagged = any(note.source_record_id == tow.record.id for note in notes)
    if isinstance(tow.record, RecoveryRecord) and not is_flagged:
        return []
    withdrawals = list_withdrawals(source)
    return [row for row in withdrawals if tow.may_overlap(row.started_at, row.ended_at)]


def describe_overlap(
    source: CaseFileSource, tow: Tow, withdrawals: list[Withdrawal]
) -> str:
    proven = [row for row in withdrawals if tow.is_within(row.started_at, row.ended_at)]
    withdrawal = proven[0] if proven else withdrawals[-1]
    verb = "was" if proven else "may have been"
    return (
        f"The vehicle {verb} taken after the order was "
        f"{STATES_BY_REASON[withdrawal.reason]} on "
        f"{source.format_time(withdrawal.started_at)}. "
        f"{describe_delivery_before_hook(tow, withdrawals)} "
        + ("The vehicle was released." if tow.release else "No release is recorded.")
    )


def describe_delivery_before_hook(tow: Tow, withdrawals: list[Withdrawal]) -> str:
    def is_before_hook(time: datetime | None) -> bool:
        return time is not None and time <= tow.earliest_time

    alerts = [
        alert
        for withdrawal in withdrawals
        for alert in withdrawal.alerts
        if alert.agent_id == tow.record.created_by
    ]
    if any(is_before_hook(alert.acknowledgement_received_at) for alert in alerts):
        return "The agent had acknowledged the alert."
    if any(is_before_hook(alert.stored_at) for alert in alerts):
        return "The alert had reached the agent's phone."
    if any(is_before_hook(alert.sms_sent_at) for alert in alerts):
        return "A text had been sent to the agent, with no proof that it arrived."
    return "Nothing shows that the alert reached the agent first."


def find_restriction_contradictions(tow: Tow) -> Iterator[str]:
    for row in tow.assignment.assignment_restrictions:
        if tow.may_overlap(row.received_at, row.cleared_at):
            is_proven = tow.is_within(row.received_at, row.cleared_at)
            verb = "was" if is_proven else "may have been"
            kind = format_enum(row.kind).lower()
            yield f"A restriction ({kind}) {verb} in force at the hook."


def find_client_file_contradictions(source: CaseFileSource, tow: Tow) -> Iterator[str]:
    stopped_at, active_at = source.listed_stopped_at, source.listed_active_at
    if stopped_at is None or stopped_at > tow.latest_time:
        return
    if active_at is None or active_at < stopped_at:
        yield (
            f"The client's file of {source.format_time(stopped_at)} listed the order "
            "as stopped, and no later file lists it as active."
        )


def find_confirmation_contradictions(source: CaseFileSource, tow: Tow) -> Iterator[str]:
    voided_at = tow.confirmation.voided_at if tow.confirmation else None
    if voided_at and voided_at <= tow.latest_time:
        verb = "was" if voided_at <= tow.earliest_time else "may have been"
        yield (
            f"The confirmation became void on {source.format_time(voided_at)}, "
            f"which {verb} before the hook."
        )
    results = [
        row.result
        for row in source.assignment.assignment_confirmations
        if row.method == "server"
        and row.created_by == tow.record.created_by
        and row.confirmed_at <= (tow.corrected_time or tow.latest_time)
    ]
    if tow.confirmation is None and results and results[-1] != "active":
        result = format_enum(results[-1]).lower()
        yield f"Our server's last answer to the agent was that the order was {result}."


def find_confirmation_gaps(tow: Tow) -> Iterator[str]:
    confirmation = tow.confirmation
    validity = timedelta(minutes=CONFIRMATION_VALIDITY_MINUTES)
    if not tow.has_hook:
        yield "No hook was recorded, so no confirmation is tied to the tow."
    elif confirmation is None:
        yield "No confirmation that the order was active is recorded for the hook."
    elif confirmation.method == "phone":
        yield "The agent reported a confirmation by phone. Our server gave none."
    elif tow.earliest_time - confirmation.confirmed_at > validity:
        yield (
            f"The confirmation was over {CONFIRMATION_VALIDITY_MINUTES} minutes old "
            "at the hook."
        )


def find_vin_gaps(tow: Tow) -> Iterator[str]:
    assignment, verifications = tow.assignment, tow.vin_verifications
    matches = [row for row in verifications if is_vin_match(assignment, row)]
    if assignment.vin is None:
        yield "The order has no VIN, so none could be matched."
    elif not verifications:
        yield "The VIN on the vehicle was not checked."
    elif matches and all(row.at > tow.device_time for row in matches):
        yield "The VIN was matched only after the hook."


def find_time_gaps(source: CaseFileSource, tow: Tow) -> Iterator[str]:
    received_at, restored_at = tow.record.received_at, source.company.restored_at
    if tow.has_hook and tow.corrected_time is None:
        yield "The hook's time is from the phone's clock, which could not be verified."
    if restored_at and tow.time < restored_at < received_at:
        yield (
            "Our server was restored from a backup on "
            f"{source.format_time(restored_at)}. Records from before then may be "
            "missing, and a hold may be older than the time shown."
        )
        return
    for withdrawal in list_withdrawals(source):
        if tow.latest_time < withdrawal.started_at < received_at:
            yield (
                "The hook reached our server after the order was "
                f"{STATES_BY_REASON[withdrawal.reason]}. Only the phone's clock shows "
                "that the hook came first."
            )
            return


def is_by_former_agent(tow: Tow) -> bool:
    return any(
        note.kind == "former_agent_operation"
        or any(entry.value == "reassigned" for entry in note.entries)
        for note in tow.assignment.timeline_notes
        if note.source_record_id == tow.record.id
    )


def is_police_call_due(tow: Tow) -> bool:
    tow_id = tow.record.tow_id or tow.record.id
    rules = [row for row in tow.assignment.tow_jurisdictions if row.tow_id == tow_id]
    return not rules or rules[-1].police_deadline_minutes is not None


def is_police_notified(tow: Tow) -> bool:
    record = tow.record
    return any(
        row.tow_id in (record.id, record.tow_id)
        if row.tow_id
        else row.position > record.position
        for row in tow.assignment.police_notifications
    )
