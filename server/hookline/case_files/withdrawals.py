"""The holds and the close of an assignment, each with the alerts that it caused."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import Literal

from hookline.assignments.status_transitions import StatusEventRecord
from hookline.case_files.source import CaseFileSource
from hookline.changes.alert_events import HoldAlertRecord

WithdrawalReason = Literal["on_hold", "closed", "deleted"]


@dataclass
class Withdrawal:
    reason: WithdrawalReason
    event: StatusEventRecord
    started_at: datetime
    end_event: StatusEventRecord | None
    alerts: list[HoldAlertRecord] = field(default_factory=list)

    @property
    def ended_at(self) -> datetime | None:
        return self.end_event.at if self.end_event else None


def list_withdrawals(source: CaseFileSource) -> list[Withdrawal]:
    events = source.assignment.status_events
    withdrawals = []
    for index, event in enumerate(events):
        if event.to_status == "Closed":
            withdrawals.append(Withdrawal("closed", event, event.at, end_event=None))
        elif event.to_status == "OnHold":
            end_events = (row for row in events[index:] if row.to_status != "OnHold")
            end_event = next(end_events, None)
            withdrawals.append(Withdrawal("on_hold", event, event.at, end_event))
    for alert in source.hold_alerts:
        attach_alert(withdrawals, alert)
    return withdrawals


def attach_alert(withdrawals: list[Withdrawal], alert: HoldAlertRecord) -> None:
    """A deletion has no status event: its restoration's hold stands for it."""
    reason = "on_hold" if alert.reason == "deleted" else alert.reason
    for withdrawal in withdrawals:
        has_ended = withdrawal.ended_at and withdrawal.ended_at <= alert.created_at
        expected_reason = "closed" if withdrawal.reason == "closed" else "on_hold"
        if has_ended or reason != expected_reason:
            continue
        withdrawal.alerts.append(alert)
        if alert.reason == "deleted":
            withdrawal.reason, withdrawal.started_at = "deleted", alert.created_at
        return
