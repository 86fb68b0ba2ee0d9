"""Who has an assignment's vehicle.

A tow begins with a hook, or with a recovery that has none, and has that record's id.
Its other records name it in `tow_id`, because records from different phones can arrive
in any order.
"""

from collections.abc import Iterable
from typing import Protocol

from hookline.changes.transaction import ChangeContext
from hookline.models.assignments import Assignment
from hookline.models.towing import TowRecord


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
    """Return everyone who may have the vehicle. `custodian_id` is the latest one."""
    if assignment.custodian_id is None:
        return set()
    return {record.created_by for record in list_custody_records(assignment)}


def update_custodian(context: ChangeContext, assignment: Assignment) -> None:
    records = list_custody_records(assignment)
    previous_id = assignment.custodian_id
    assignment.custodian_id = records[-1].created_by if records else None
    if previous_id not in (None, assignment.custodian_id, assignment.agent_id):
        context.transaction.add_tombstone(
            assignment, is_deletion=False, agent_id=previous_id
        )
    context.transaction.mark_changed(assignment)
