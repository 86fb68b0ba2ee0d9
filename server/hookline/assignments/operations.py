"""Handlers of the operations on an assignment's own record."""

from hookline.api.errors import ForbiddenError
from hookline.assignments.children import require_child_capacity
from hookline.assignments.conflicts import filter_applicable_changes
from hookline.assignments.creation import create_assignments
from hookline.assignments.deletion import delete_assignment
from hookline.assignments.late_operations import resolve_operation_assignment
from hookline.assignments.models import Assignment
from hookline.assignments.revisions import list_revisions
from hookline.assignments.schemas import AssignmentChanges
from hookline.assignments.updates import update_assignment
from hookline.assignments.validation import (
    require_not_closed,
    validate_agent_id,
    validate_case_number,
    validate_coordinates,
)
from hookline.sync.errors import DuplicateIdError, VersionConflictError
from hookline.sync.operation_context import OperationContext
from hookline.sync.operation_schemas import (
    CreateAssignmentOperation,
    DeleteAssignmentOperation,
    UpdateAssignmentOperation,
)
from hookline.timeline.entries import create_entry
from hookline.timeline.notes import add_note
from hookline.users.access import require_manager
from hookline.users.models import User

AGENT_EDITABLE_FIELDS = {"notes"}


def apply_create(
    context: OperationContext, operation: CreateAssignmentOperation
) -> None:
    require_manager(context.user)
    stored_assignment = context.find_record(Assignment, operation.record_id)
    if stored_assignment is not None:
        if list_revisions(stored_assignment)[0].created_by != context.user.id:
            raise DuplicateIdError(operation.table, operation.record_id)
        return

    payload = operation.payload
    validate_coordinates(payload.lat, payload.lng)
    validate_case_number(context.user, payload.case_number, operation.record_id)
    validate_agent_id(context.user, payload.agent_id)
    create_assignments(context, {operation.record_id: payload})


def apply_update(
    context: OperationContext, operation: UpdateAssignmentOperation
) -> None:
    changes = operation.payload
    assignment = resolve_operation_assignment(context, operation.record_id, operation)
    require_not_closed(assignment)
    require_editable_fields(context.user, changes)

    applicable_changes = filter_applicable_changes(
        context, assignment, changes, operation.version
    )
    conflict_entries = [
        create_entry(field, value)
        for field, value in changes.items()
        if field not in applicable_changes
    ]
    if applicable_changes:
        update_assignment(context, assignment, applicable_changes)
    else:
        require_child_capacity(assignment)
    if conflict_entries:
        add_note(context, assignment, "conflict", conflict_entries)
        raise VersionConflictError


def apply_delete(
    context: OperationContext, operation: DeleteAssignmentOperation
) -> None:
    require_manager(context.user)
    stored_assignment = context.find_record(Assignment, operation.record_id)
    is_already_deleted = (
        stored_assignment is not None
        and stored_assignment.company_id == context.user.company_id
        and stored_assignment.deleted_at is not None
    )
    if not is_already_deleted:
        delete_assignment(context, context.get_assignment(operation.record_id))


def require_editable_fields(user: User, changes: AssignmentChanges) -> None:
    restricted_fields = sorted(changes.keys() - AGENT_EDITABLE_FIELDS)
    if restricted_fields and user.role != "manager":
        raise ForbiddenError(
            f"role must be manager to change {', '.join(restricted_fields)}"
        )
