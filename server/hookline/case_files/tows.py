"""Group an assignment's records by tow, and bound each hook in server time."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from hookline.aggregates.schemas import AssignmentAggregate
from hookline.assignments.custody import is_released
from hookline.towing.confirmations import AssignmentConfirmationRecord
from hookline.towing.late_hooks import CLOCK_TOLERANCE
from hookline.towing.recoveries import RecoveryRecord
from hookline.towing.tow_events import TowEventRecord
from hookline.towing.vin_verifications import VinVerificationRecord


@dataclass(frozen=True)
class Tow:
    assignment: AssignmentAggregate
    # The hook, or the recovery that has none.
    record: TowEventRecord | RecoveryRecord

    @property
    def has_hook(self) -> bool:
        return isinstance(self.record, TowEventRecord) and not self.record.is_implied

    @property
    def device_time(self) -> datetime:
        record = self.record
        return record.at if isinstance(record, TowEventRecord) else record.recovered_at

    @property
    def corrected_time(self) -> datetime | None:
        if isinstance(self.record, RecoveryRecord):
            return None
        return correct_device_time(self.record, not_before=self._lower_bound)

    @property
    def time(self) -> datetime:
        return self.corrected_time or self.device_time

    @property
    def earliest_time(self) -> datetime:
        if self.corrected_time is None:
            return self._lower_bound
        return max(self._lower_bound, self.corrected_time - CLOCK_TOLERANCE)

    @property
    def latest_time(self) -> datetime:
        if self.corrected_time is None:
            return self.record.received_at
        return min(self.record.received_at, self.corrected_time + CLOCK_TOLERANCE)

    @property
    def _lower_bound(self) -> datetime:
        """The server time that the hook follows, whatever the phone's clock says."""
        if self.confirmation and self.confirmation.method == "server":
            return self.confirmation.confirmed_at
        return self.assignment.created_at

    @property
    def confirmation(self) -> AssignmentConfirmationRecord | None:
        if isinstance(self.record, RecoveryRecord):
            return None
        rows = self.assignment.assignment_confirmations
        return next(
            (row for row in rows if row.id == self.record.confirmation_id), None
        )

    @property
    def release(self) -> TowEventRecord | None:
        events = self.assignment.tow_events
        return next((row for row in events if is_released(self.record, [row])), None)

    @property
    def vin_verifications(self) -> list[VinVerificationRecord]:
        """The readings that no release separates from this tow."""
        previous_release_times = [
            event.received_at
            for event in self.assignment.tow_events
            if event.event_type == "released" and event.position < self.record.position
        ]
        started_at = max(previous_release_times, default=self.assignment.created_at)
        release = self.release
        return [
            row
            for row in self.assignment.vin_verifications
            if row.received_at >= started_at
            and (release is None or row.received_at <= release.received_at)
        ]

    def may_overlap(self, started_at: datetime, ended_at: datetime | None) -> bool:
        return started_at <= self.latest_time and (
            ended_at is None or self.earliest_time < ended_at
        )

    def is_within(self, started_at: datetime, ended_at: datetime | None) -> bool:
        return started_at <= self.earliest_time and (
            ended_at is None or self.latest_time < ended_at
        )


def list_tows(assignment: AssignmentAggregate) -> list[Tow]:
    """Return the tows in order of arrival."""
    records: list[TowEventRecord | RecoveryRecord] = [
        row for row in list_reported_events(assignment) if row.event_type == "hooked"
    ]
    recovery = assignment.recovery
    if recovery and all(hook.id != recovery.tow_id for hook in records):
        records.append(recovery)
    records.sort(key=lambda record: record.position)
    return [Tow(assignment, record) for record in records]


def list_reported_events(assignment: AssignmentAggregate) -> list[TowEventRecord]:
    """Omit the releases that a void implies, and its hook if nothing was taken."""
    untaken_ids = {
        row.id for row in assignment.voided_recoveries if not row.was_vehicle_taken
    }
    return [
        row
        for row in assignment.tow_events
        if row.id not in untaken_ids
        and not (row.is_implied and row.event_type == "released")
    ]


def correct_device_time(event: TowEventRecord, not_before: datetime) -> datetime | None:
    """Return `at` in server time, or None if `clock_offset_ms` is absent or wrong."""
    if event.clock_offset_ms is None:
        return None
    # Durations, since the sum of `at` and the offset can overflow a datetime.
    age = event.received_at - event.at - timedelta(milliseconds=event.clock_offset_ms)
    max_age = event.received_at - not_before
    if not -CLOCK_TOLERANCE <= age <= max_age + CLOCK_TOLERANCE:
        return None
    return event.received_at - max(timedelta(0), min(age, max_age))


def is_vin_match(
    assignment: AssignmentAggregate, verification: VinVerificationRecord
) -> bool:
    """Compare with the current VIN. `is_match` is for the one that the phone had."""
    return (assignment.vin or "").endswith(verification.observed_vin)
