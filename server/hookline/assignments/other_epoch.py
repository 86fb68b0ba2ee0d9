"""Apply an assignment's operations that were made before a restore.

A restored database reuses version numbers, so their `version` proves nothing.
"""

from contextlib import suppress

from hookline.access.visibility import (
    find_deleted_assignment,
    find_visible_assignment,
    get_visible_assignment,
    require_manager,
)
from hookline.assignments import creation
from hookline.assignments.children import require_child_capacity
from hookline.assignments.deletion import delete_assignment, require_deletable
from hookline.assignments.late_operations import resolve_operation_assignment
from hookline.assignments.reinstated_holds import reinstate_hold
from hookline.assignments.restrictions import place_restriction
from hookline.assignments.revisions import extract_status_change, increment_version
from hookline.assignments.schemas import (
    CreateAssignmentOperation,
    DeleteAssignmentOperation,
    UpdateAssignmentOperation,
)
from hookline.assignments.successors import list_unclosed_descendants
from hookline.assignments.timeline import add_note, create_entry, flag_operation
from hookline.assignments.updates import (
    apply_resolved_update,
    change_status,
    is_bankruptcy_close,
    is_hold_of_closed_lot_vehicle,
    note_unapplied_changes,
    require_editable_fields,
)
from hookline.changes.operations import Conflict, DeletionNotAllowedError
from hookline.changes.transaction import ChangeContext
from hookline.models.assignments import WITHDRAWN_STATUSES


def apply_create(context: ChangeContext, operation: CreateAssignmentOperation) -> None:
    """Another manager may have added the assignment back from their phone's copy."""
    require_manager(context.user)
    if find_visible_assignment(context.user, operation.record_id) is None:
        creation.apply_create(context, operation)


def apply_update(
    context: ChangeContext, operation: UpdateAssignmentOperation
) -> Conflict | None:
    """Apply a hold, and a close unless its user saw no recovery where there is one."""
    changes = operation.payload
    assignment = resolve_operation_assignment(context, operation.record_id, operation)
    require_editable_fields(context.user, changes)
    if is_hold_of_closed_lot_vehicle(assignment, changes) or (
        changes.get("status") == "OnHold" and list_unclosed_descendants(assignment)
    ):
        # It stops the vehicle's release or the successor, whatever its version.
        return apply_resolved_update(context, assignment, operation)
    status = changes.get("status") if assignment.status != "Closed" else None
    # The app sends `close_reason` exactly when its user sees no recovery.
    is_recovery_unseen = assignment.recovery is not None and (
        status == "OnHold" or (status == "Closed" and "close_reason" in changes)
    )
    # The recovery with which a close has conflicted may not have been resent yet.
    is_applicable = status == "OnHold" or (
        status == "Closed"
        and not is_recovery_unseen
        and operation.previous_result != "conflict"
    )
    if is_recovery_unseen:
        flag_operation(context, assignment, "unseen_recovery", operation)
    if status and is_applicable:
        change_status(context, assignment, status, changes)
        increment_version(context, assignment)
    elif is_bankruptcy_close(changes):
        place_restriction(context, assignment, "bankruptcy")
        increment_version(context, assignment)
    else:
        require_child_capacity(assignment)
    applied_changes = extract_status_change(changes) if is_applicable else {}
    return note_unapplied_changes(context, assignment, changes, applied_changes)


def apply_delete(
    context: ChangeContext, operation: DeleteAssignmentOperation
) -> Conflict | None:
    """Repeat an accepted deletion if possible. Otherwise hold the assignment."""
    require_manager(context.user)
    if find_deleted_assignment(context.user, operation.record_id):
        return None
    assignment = get_visible_assignment(context.user, operation.record_id)
    if operation.previous_result == "ok":
        with suppress(DeletionNotAllowedError):
            require_deletable(assignment)
            delete_assignment(context, assignment)
            return None
    entries = [create_entry("is_deleted", True)]
    if (
        operation.previous_result == "conflict"
        or assignment.status in WITHDRAWN_STATUSES
    ):
        require_child_capacity(assignment)
    else:
        reinstate_hold(context, assignment)
        if assignment.recovery is not None:
            add_note(context, assignment, "unseen_recovery", entries)
    add_note(context, assignment, "conflict", entries)
    return "conflict"
