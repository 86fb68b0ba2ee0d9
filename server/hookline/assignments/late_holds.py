"""Flag a hold that arrives after its assignment's close or its vehicle's handover."""

from sqlalchemy import Select, select

from hookline.assignments.children import has_child_capacity
from hookline.assignments.lot_state import find_lot_placement
from hookline.assignments.release_state import has_unheld_authorization, is_handed_over
from hookline.assignments.timeline import add_note, create_entry
from hookline.changes.transaction import ChangeContext
from hookline.models.assignments import Assignment, TimelineNoteKind
from hookline.models.lots import LotStay


def select_open_stay_ids(company_id: str) -> Select[str]:
    return select(LotStay.assignment_id).filter_by(company_id=company_id, ended_at=None)


def flag_hold_after_close(
    context: ChangeContext, assignment: Assignment, note: str
) -> bool:
    """Return whether a flag was added.

    Closed is final, so the flag stands for the hold: `count_holds` includes it.
    """
    if find_lot_placement(assignment) is None:
        return flag_hold_after_handover(context, assignment, note)
    if not (has_child_capacity(assignment) or has_unheld_authorization(assignment)):
        return False
    add_hold_flag(context, assignment, "hold_after_close", note)
    return True


def flag_hold_after_handover(
    context: ChangeContext, assignment: Assignment, note: str
) -> bool:
    """Return whether a flag was added."""
    if not is_handed_over(assignment) or any(
        row.kind == "hold_after_handover" and row.resolved_at is None
        for row in assignment.timeline_notes
    ):
        return False
    add_hold_flag(context, assignment, "hold_after_handover", note)
    return True


def add_hold_flag(
    context: ChangeContext, assignment: Assignment, kind: TimelineNoteKind, note: str
) -> None:
    values = {"clerk_name": context.clerk_name, "status_note": note}
    entries = [create_entry(field, value) for field, value in values.items() if value]
    add_note(context, assignment, kind, entries)
