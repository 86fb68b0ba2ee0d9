"""Where a towed vehicle is kept, and which of its property the company still has.

This is the company's custody in its lots. custody.py covers who has it on the hook.
"""

from dataclasses import dataclass
from functools import reduce
from typing import Literal

from hookline.assignments.custody import is_released
from hookline.assignments.notice_state import (
    list_open_notices,
    update_notice_cancellations,
)
from hookline.clock import get_current_time
from hookline.database import db
from hookline.models.assignments import Assignment
from hookline.models.lots import CustodyEvent, LotStay, PropertyItem
from hookline.models.towing import TowRecord


@dataclass(frozen=True)
class LotPlacement:
    """`event` names the lot, space and keys. In transit, its lot is the destination."""

    status: Literal["stored", "in_transit"]
    event: CustodyEvent


def list_hooks_and_recovery(assignment: Assignment) -> list[TowRecord]:
    hooks = [row for row in assignment.tow_events if row.event_type == "hooked"]
    return [*hooks, *filter(None, [assignment.recovery])]


def list_effective_events(assignment: Assignment) -> list[CustodyEvent]:
    """Omit the events of a tow released from the hook, or earlier from a lot."""
    ended_tow_ids = {
        record.tow_id or record.id
        for record in list_hooks_and_recovery(assignment)
        if is_released(record, assignment.tow_events)
    }
    events = []
    for event in assignment.custody_events:
        if event.tow_id not in ended_tow_ids:
            events.append(event)
        if event.event_type == "release":
            ended_tow_ids.add(event.tow_id)
    return events


def find_lot_placement(assignment: Assignment) -> LotPlacement | None:
    """Return None before the first check-in and after a release."""
    return reduce(apply_custody_event, list_effective_events(assignment), None)


def is_tow_checked_in(assignment: Assignment, tow_id: str | None) -> bool:
    """Ignore other tows, whose earlier check-in would make this one's stale."""
    events = [row for row in list_effective_events(assignment) if row.tow_id == tow_id]
    return reduce(apply_custody_event, events, None) is not None


def apply_custody_event(
    placement: LotPlacement | None, event: CustodyEvent
) -> LotPlacement | None:
    """A check-in or move from a phone that had missed a later event changes nothing."""
    match event.event_type:
        case "release":
            return None
        case "transfer":
            return LotPlacement("in_transit", event)
        case "check_in":
            is_stale = placement is not None and placement.status == "stored"
        case "move" | "reversal":
            is_stale = (
                placement is not None
                and placement.event.storage_lot_id != event.storage_lot_id
            )
    if is_stale:
        return placement
    return None if event.event_type == "reversal" else LotPlacement("stored", event)


def list_held_items(assignment: Assignment) -> list[PropertyItem]:
    ended_ids = {
        item_id
        for disposition in assignment.property_dispositions
        for item_id in disposition.item_ids
    }
    return [item for item in assignment.property_items if item.id not in ended_ids]


def update_lot_stay(assignment: Assignment) -> None:
    """Call after any change to the tows, placement, held items or notices."""
    update_notice_cancellations(assignment)
    stay = db.session.get(LotStay, assignment.id)
    if (
        find_lot_placement(assignment)
        or list_held_items(assignment)
        or list_open_notices(assignment)
    ):
        stay = stay or LotStay(
            assignment_id=assignment.id, company_id=assignment.company_id
        )
        stay.ended_at = None
        db.session.add(stay)
    elif stay is not None:
        stay.ended_at = get_current_time()
