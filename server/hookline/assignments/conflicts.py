"""Decide which part of an update conflicts with another device's changes."""

from hookline.assignments.models import Assignment
from hookline.assignments.revisions import list_revisions
from hookline.assignments.schemas import AssignmentChanges
from hookline.sync.change_context import ChangeContext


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
    if base_version >= assignment.version:
        return changes
    revisions = list_revisions(assignment)
    author = (context.user.id, context.device_id)
    unseen_revisions = [
        revision
        for revision in revisions
        if revision.version > base_version
        and (revision.created_by, revision.device_id) != author
    ]
    if not unseen_revisions:
        return changes

    recovery_revision = next(
        (revision for revision in revisions if revision.status == "Recovered"), None
    )
    is_recovery_unseen = recovery_revision in unseen_revisions
    status = changes.get("status")
    if status == "OnHold" or (status == "Closed" and not is_recovery_unseen):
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
