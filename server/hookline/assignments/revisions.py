"""Count an assignment's versions, and decide which part of an update conflicts."""

from hookline.assignments.schemas import AssignmentChanges
from hookline.changes.transaction import ChangeContext
from hookline.clock import get_current_time
from hookline.database import db
from hookline.models.assignments import Assignment, AssignmentRevision


def increment_version(context: ChangeContext, assignment: Assignment) -> None:
    """Call once after changing the assignment's own fields or status."""
    assignment.previous_author_version = get_last_foreign_version(context, assignment)
    assignment.version += 1
    assignment.updated_at = get_current_time()
    assignment.updated_by = context.user.id
    assignment.updated_by_device_id = context.device_id
    context.transaction.mark_changed(assignment)
    db.session.add(
        AssignmentRevision(
            assignment=assignment,
            version=assignment.version,
            device_id=context.device_id,
            created_by=context.user.id,
            created_at=assignment.updated_at,
            agent_id=assignment.agent_id,
            status=assignment.status,
        )
    )


def get_last_foreign_version(context: ChangeContext, assignment: Assignment) -> int:
    """Return the last version by another user or device than that of `context`."""
    author = (assignment.updated_by, assignment.updated_by_device_id)
    if author == (context.user.id, context.device_id):
        return assignment.previous_author_version
    return assignment.version


def is_recovery_unseen(
    context: ChangeContext, assignment: Assignment, base_version: int
) -> bool:
    """Return whether another device recovered the asset after `base_version`."""
    if base_version >= get_last_foreign_version(context, assignment):
        return False
    if assignment.recovery is None:
        return False
    voids = assignment.voided_recoveries
    void_version = voids[-1].assignment_version if voids else 0
    revision = next(
        (
            row
            for row in assignment.revisions
            if row.status == "Recovered" and row.version > void_version
        ),
        None,
    )
    return (
        revision is not None
        and revision.version > base_version
        and (revision.created_by, revision.device_id)
        != (context.user.id, context.device_id)
    )


def filter_applicable_changes(
    context: ChangeContext,
    assignment: Assignment,
    changes: AssignmentChanges,
    base_version: int,
) -> AssignmentChanges:
    """Return the part of `changes` that applies to a user who saw `base_version`.

    That is all of it unless another device has made a revision since. Then only a
    hold or a close applies, because delaying either could tow the wrong vehicle.
    """
    if base_version >= get_last_foreign_version(context, assignment):
        return changes
    status = changes.get("status")
    # A close without a reason presumes a recovery, which may have been voided since.
    if (
        status == "Closed"
        and "close_reason" not in changes
        and any(
            row.assignment_version > base_version
            for row in assignment.voided_recoveries
        )
    ):
        return {}
    if status == "OnHold" or (
        status == "Closed" and not is_recovery_unseen(context, assignment, base_version)
    ):
        return extract_status_change(changes)
    return {}


def extract_status_change(changes: AssignmentChanges) -> AssignmentChanges:
    status_change: AssignmentChanges = {
        "status": changes["status"],
        "status_note": changes.get("status_note", ""),
    }
    if "close_reason" in changes:
        status_change["close_reason"] = changes["close_reason"]
    return status_change
