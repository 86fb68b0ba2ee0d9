"""Delete an assignment, and restore it when an agent's offline work arrives."""

from hookline.access.visibility import get_visible_assignment, require_manager
from hookline.assignments.case_numbers import (
    find_available_case_number,
    generate_case_numbers,
)
from hookline.assignments.children import require_child_capacity
from hookline.assignments.client_holds import apply_initial_client_holds
from hookline.assignments.restrictions import apply_vin_restrictions
from hookline.assignments.revisions import get_last_foreign_version, increment_version
from hookline.assignments.schemas import DeleteAssignmentOperation
from hookline.assignments.status_transitions import add_status_event
from hookline.assignments.timeline import add_note, create_entry, has_unresolved_flag
from hookline.assignments.withdrawal import withdraw_from_agent
from hookline.changes.operations import Conflict, DeletionNotAllowedError
from hookline.changes.transaction import ChangeContext
from hookline.clock import get_current_time
from hookline.database import db
from hookline.models.assignments import Assignment
from hookline.models.children import Evidence
from hookline.models.contacts import AssignmentContact
from hookline.models.towing import AssignmentConfirmation
from hookline.run_lists import remove_stops


def apply_delete(
    context: ChangeContext, operation: DeleteAssignmentOperation
) -> Conflict | None:
    require_manager(context.user)
    stored_assignment = db.session.get(Assignment, operation.record_id)
    is_already_deleted = (
        stored_assignment is not None
        and stored_assignment.company_id == context.user.company_id
        and stored_assignment.deleted_at is not None
    )
    if is_already_deleted:
        return None
    assignment = get_visible_assignment(context.user, operation.record_id)
    require_deletable(assignment)
    if (operation.version or 1) < get_last_foreign_version(context, assignment):
        require_child_capacity(assignment)
        add_note(context, assignment, "conflict", [create_entry("is_deleted", True)])
        return "conflict"
    delete_assignment(context, assignment)
    return None


def require_deletable(assignment: Assignment) -> None:
    if assignment.status != "Open":
        raise DeletionNotAllowedError(f"status must be Open, got {assignment.status}")
    if has_evidence(assignment):
        raise DeletionNotAllowedError(f"assignment {assignment.id} has evidence")
    # The flag can have arrived while the deletion was queued, and would go unseen.
    if has_unresolved_flag(assignment):
        raise DeletionNotAllowedError(
            f"assignment {assignment.id} has an unresolved flag"
        )


def delete_assignment(context: ChangeContext, assignment: Assignment) -> None:
    withdraw_from_agent(context, assignment, "deleted")
    remove_stops(context, assignment)
    assignment.deleted_at = get_current_time()
    increment_version(context, assignment)
    context.transaction.add_tombstone(assignment, is_deletion=True)


def has_evidence(assignment: Assignment) -> bool:
    """A confirmation or contact does not count, because it records no field work."""
    return any(
        getattr(assignment, relationship.key)
        for relationship in Assignment.__mapper__.relationships
        if issubclass(relationship.mapper.class_, Evidence)
        and relationship.mapper.class_
        not in (AssignmentConfirmation, AssignmentContact)
    )


def restore_assignment(context: ChangeContext, assignment: Assignment) -> None:
    """Bring a deleted assignment back OnHold and flagged.

    The deletion has already alerted the agent, so this hold does not.
    """
    candidates = generate_case_numbers(assignment.case_number, "-R", first_number=1)
    case_number = find_available_case_number(assignment.company_id, candidates)
    entries = []
    if case_number != assignment.case_number:
        entries.append(create_entry("case_number", case_number, assignment.case_number))
    assignment.case_number = case_number
    assignment.deleted_at = None
    add_note(context, assignment, "restored_assignment", entries)
    # The server makes this revision, so the agent's own device has not seen it.
    server_context = ChangeContext(context.transaction, context.user, is_automatic=True)
    add_status_event(server_context, assignment, "OnHold", note="")
    assignment.status = "OnHold"
    apply_vin_restrictions(server_context, assignment)
    apply_initial_client_holds(server_context, [assignment])
    increment_version(server_context, assignment)
