"""The tow events that represent the tow of a voided recovery.

With them, the custody and lot rules, and older apps, need not know of the void.
"""

from hookline.assignments.children import add_child
from hookline.assignments.custody import (
    get_next_tow_position,
    is_released,
    update_custodian,
)
from hookline.changes.transaction import ChangeContext
from hookline.clock import get_current_time
from hookline.database import db
from hookline.models.assignments import Assignment
from hookline.models.towing import TowEvent, VoidedRecovery

NOT_TAKEN_REASON = "Recovery voided; the vehicle was not taken"
HANDED_OVER_REASON = "Handed over from the lot"


def add_implied_hook(context: ChangeContext, recovery: VoidedRecovery) -> None:
    """Give a tow that began with `recovery` a hook of the same id and position."""
    assignment = recovery.assignment
    has_hook = any(row.id == recovery.tow_id for row in assignment.tow_events)
    if has_hook or db.session.get(TowEvent, recovery.id) is not None:
        return
    hook = TowEvent(
        id=recovery.id,
        event_type="hooked",
        is_implied=True,
        created_by=recovery.created_by,
        received_at=recovery.received_at,
        position=recovery.position,
        tow_id=recovery.tow_id,
        at=recovery.recovered_at,
        lat=recovery.lat,
        lng=recovery.lng,
        location_text=recovery.location_text,
    )
    add_child(context, assignment, hook)


def end_voided_tows(context: ChangeContext, assignment: Assignment) -> None:
    """Release those whose vehicle was not taken, or has left a lot."""
    handed_over_tow_ids = {
        row.tow_id for row in assignment.custody_events if row.event_type == "release"
    }
    for recovery in assignment.voided_recoveries:
        tow_id = recovery.tow_id or recovery.id
        if is_released(recovery, assignment.tow_events):
            continue
        if not recovery.was_vehicle_taken:
            add_implied_release(context, assignment, tow_id, NOT_TAKEN_REASON)
        elif tow_id in handed_over_tow_ids:
            add_implied_release(context, assignment, tow_id, HANDED_OVER_REASON)


def add_implied_release(
    context: ChangeContext, assignment: Assignment, tow_id: str, reason: str
) -> None:
    now = get_current_time()
    release = TowEvent(
        event_type="released",
        is_implied=True,
        created_by=context.user.id,
        received_at=now,
        position=get_next_tow_position(assignment),
        tow_id=tow_id,
        at=now,
        release_reason=reason,
    )
    add_child(context, assignment, release)
    update_custodian(context, assignment)
