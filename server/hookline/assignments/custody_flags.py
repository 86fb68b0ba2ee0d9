"""Flag a vehicle that may be the wrong one, or not where the record says."""

from hookline.assignments.custody import get_custodian_ids, is_released
from hookline.assignments.timeline import add_note, create_entry
from hookline.assignments.withdrawal import create_hold_alert
from hookline.changes.transaction import ChangeContext
from hookline.models.assignments import Assignment


def flag_vin_mismatch(context: ChangeContext, assignment: Assignment) -> None:
    """Flag a vehicle in custody whose latest reading differs from the current `vin`."""
    if not (
        assignment.custodian_id and assignment.vin and assignment.vin_verifications
    ):
        return
    verification = assignment.vin_verifications[-1]
    if not assignment.vin.endswith(verification.observed_vin):
        entries = [
            create_entry("observed_vin", verification.observed_vin),
            create_entry("expected_vin", assignment.vin),
        ]
        source = (verification.__tablename__, verification.id)
        add_note(context, assignment, "vin_mismatch", entries, source=source)


def flag_vin_change(
    context: ChangeContext, assignment: Assignment, previous_vin: str | None
) -> None:
    """Flag a vehicle that was taken under `previous_vin`, and alert whoever has it."""
    if assignment.custodian_id is None or assignment.vin == previous_vin:
        return
    entry = create_entry("vin", assignment.vin, previous_vin)
    add_note(context, assignment, "vin_change", [entry])
    for custodian_id in get_custodian_ids(assignment):
        create_hold_alert(context, assignment, custodian_id, "vin_changed")


def renew_released_recovery_flag(
    context: ChangeContext, assignment: Assignment
) -> None:
    """Keep an assignment whose vehicle was released from being Recovered unflagged."""
    is_flagged = any(
        note.kind == "released_recovery" and note.resolved_at is None
        for note in assignment.timeline_notes
    )
    recovery = assignment.recovery
    if recovery and is_released(recovery, assignment.tow_events) and not is_flagged:
        add_note(context, assignment, "released_recovery", [])
