"""Who has an assignment's vehicle.

A tow begins with a hook, or with a recovery that has none, and has that record's id.
Its other records name it in `tow_id`, because records from different phones can arrive
in any order.
"""

from collections.abc import Iterable
from datetime import datetime, timedelta
from typing import Protocol

from hookline import limits
from hookline.assignments.children import find_child
from hookline.changes.transaction import ChangeContext
from hookline.models.assignments import Assignment
from hookline.models.towing import Recovery, TowEvent, TowRecord


class TowReference(Protocol):
    """A tow record, as a model or as a response schema."""

    @property
    def id(self) -> str: ...
    @property
    def tow_id(self) -> str | None: ...
    @property
    def position(self) -> int: ...


class TowEventReference(TowReference, Protocol):
    @property
    def event_type(self) -> str: ...


def is_released(record: TowReference, tow_events: Iterable[TowEventReference]) -> bool:
    """A release ends the tow that it names, or without `tow_id` every earlier one."""
    return any(
        event.tow_id in (record.id, record.tow_id)
        if event.tow_id
        else event.position > record.position
        for event in tow_events
        if event.event_type == "released"
    )


def estimate_server_time(record: TowEvent | Recovery) -> datetime:
    """Correct the device time by its offset. An implausible one gives `received_at`."""
    # Durations, since the sum of `at` and the offset can overflow a datetime.
    if isinstance(record, Recovery):
        age = record.received_at - record.recovered_at
    else:
        clock_offset = timedelta(milliseconds=record.clock_offset_ms or 0)
        age = record.received_at - record.at - clock_offset
    is_plausible = timedelta() <= age <= timedelta(days=limits.MAX_DEVICE_TIME_AGE_DAYS)
    return record.received_at - age if is_plausible else record.received_at


def get_next_tow_position(assignment: Assignment) -> int:
    records: list[TowRecord] = [
        *assignment.tow_events,
        *assignment.police_notifications,
        *assignment.voided_recoveries,
        *filter(None, [assignment.recovery]),
    ]
    return max((record.position for record in records), default=0) + 1


def list_custody_records(assignment: Assignment) -> list[TowRecord]:
    """Return the hooks and the recovery whose authors have the vehicle, oldest first.

    Custody ends with a release, or with a close after the recovery.
    """
    events, recovery = assignment.tow_events, assignment.recovery
    records: list[TowRecord] = [row for row in events if row.event_type == "hooked"]
    if recovery and assignment.status == "Closed":
        records = [row for row in records if row.position > recovery.position]
    elif recovery:
        records = sorted([*records, recovery], key=lambda row: row.position)
    return [row for row in records if not is_released(row, events)]


def get_custodian_ids(assignment: Assignment) -> set[str]:
    """Return the authors of the custody records. `custodian_id` is the latest one."""
    if assignment.custodian_id is None:
        return set()
    return {record.created_by for record in list_custody_records(assignment)}


def get_possible_custodian_ids(assignment: Assignment) -> set[str]:
    """Also return who reported a recovery, and has recorded no release since.

    Another user's release rejects or ends that recovery, but may have preceded it.
    """
    reports = [
        (note.by, note.at)
        for note in assignment.timeline_notes
        if note.source_table == "recoveries"
        and not find_child(assignment.voided_recoveries, note.source_record_id)
    ]
    if recovery := assignment.recovery:
        reports.append((recovery.created_by, recovery.received_at))
    return get_custodian_ids(assignment) | {
        user_id
        for user_id, reported_at in reports
        if not has_released_since(assignment, user_id, reported_at)
    }


def has_released_since(assignment: Assignment, user_id: str, since: datetime) -> bool:
    return any(
        event.event_type == "released"
        and event.created_by == user_id
        and event.received_at >= since
        for event in assignment.tow_events
    )


def get_recovered_tow_author_ids(assignment: Assignment) -> set[str]:
    """Return the authors of the unreleased recovery and of its hook."""
    recovery = assignment.recovery
    if recovery is None:
        return set()
    return {
        record.created_by
        for record in list_custody_records(assignment)
        if record.id in (recovery.id, recovery.tow_id)
    }


def update_custodian(context: ChangeContext, assignment: Assignment) -> None:
    records = list_custody_records(assignment)
    previous_id = assignment.custodian_id
    assignment.custodian_id = records[-1].created_by if records else None
    if previous_id not in (None, assignment.custodian_id, assignment.agent_id):
        context.transaction.add_tombstone(
            assignment, is_deletion=False, agent_id=previous_id
        )
    context.transaction.mark_changed(assignment)
