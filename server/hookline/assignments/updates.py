"""Apply field edits, a reassignment and a manager's status change."""

from hookline.api.errors import ApiError, ForbiddenError, InvalidFieldsError
from hookline.assignments.addresses import edit_primary_address
from hookline.assignments.children import require_child_capacity
from hookline.assignments.client_holds import apply_earlier_holds
from hookline.assignments.client_lookup import find_or_create_client
from hookline.assignments.custody_flags import (
    flag_vin_change,
    renew_released_recovery_flag,
)
from hookline.assignments.late_holds import flag_hold_after_close
from hookline.assignments.late_operations import resolve_operation_assignment
from hookline.assignments.restrictions import apply_vin_restrictions, place_restriction
from hookline.assignments.revisions import (
    extract_status_change,
    filter_applicable_changes,
    increment_version,
    is_recovery_unseen,
)
from hookline.assignments.schemas import (
    AssignmentChanges,
    AssignmentPayload,
    UpdateAssignmentOperation,
)
from hookline.assignments.status_transitions import transition_status
from hookline.assignments.successors import list_unclosed_descendants
from hookline.assignments.timeline import add_note, create_entry, flag_operation
from hookline.assignments.tow_request_state import (
    end_open_request,
    update_request_driver,
)
from hookline.assignments.validation import (
    require_not_closed,
    require_unrestricted,
    validate_agent_id,
    validate_case_number,
    validate_coordinates,
)
from hookline.assignments.withdrawal import supersede_alerts, withdraw_from_agent
from hookline.changes.operations import Conflict
from hookline.changes.transaction import ChangeContext
from hookline.models.accounts import User
from hookline.models.assignments import (
    PRIMARY_ADDRESS_COLUMNS,
    WITHDRAWN_STATUSES,
    Assignment,
    AssignmentStatus,
)
from hookline.run_lists import remove_stops

AGENT_EDITABLE_FIELDS = {"notes"}
HOLD_MATCHING_FIELDS = {"client_name", "client_reference", "vin"}

EDITABLE_FIELDS = [
    name
    for name in AssignmentPayload.model_fields
    if name not in ("agent_id", "previous_assignment_id")
]


def apply_update(
    context: ChangeContext, operation: UpdateAssignmentOperation
) -> Conflict | None:
    assignment = resolve_operation_assignment(context, operation.record_id, operation)
    return apply_resolved_update(context, assignment, operation)


def apply_resolved_update(
    context: ChangeContext, assignment: Assignment, operation: UpdateAssignmentOperation
) -> Conflict | None:
    changes = operation.payload
    if changes.get("status") == "OnHold" and (
        successors := list_unclosed_descendants(assignment)
    ):
        # The account was closed and reopened while this hold was queued.
        require_editable_fields(context.user, changes)
        hold = extract_status_change(changes)
        for successor in successors:
            update_assignment(context, successor, hold)
        return note_unapplied_changes(context, successors[0], changes, hold)
    if is_hold_of_closed_lot_vehicle(assignment, changes):
        require_editable_fields(context.user, changes)
        if flag_hold_after_close(context, assignment, changes.get("status_note", "")):
            return "conflict"
    require_not_closed(assignment)
    require_editable_fields(context.user, changes)

    applicable_changes = filter_applicable_changes(
        context, assignment, changes, operation.version
    )
    if applicable_changes:
        update_assignment(context, assignment, applicable_changes)
    elif is_bankruptcy_close(changes):
        # The close conflicts with a recovery, to which the bankruptcy also applies.
        place_restriction(context, assignment, "bankruptcy")
        increment_version(context, assignment)
    else:
        require_child_capacity(assignment)
    if changes.get("status") in WITHDRAWN_STATUSES and is_recovery_unseen(
        context, assignment, operation.version
    ):
        flag_operation(context, assignment, "unseen_recovery", operation)
    return note_unapplied_changes(context, assignment, changes, applicable_changes)


def note_unapplied_changes(
    context: ChangeContext,
    assignment: Assignment,
    changes: AssignmentChanges,
    applied_changes: AssignmentChanges,
) -> Conflict | None:
    conflict_entries = [
        create_entry(field, value)
        for field, value in changes.items()
        if field not in applied_changes
    ]
    if conflict_entries:
        add_note(context, assignment, "conflict", conflict_entries)
        return "conflict"
    return None


def is_hold_of_closed_lot_vehicle(
    assignment: Assignment, changes: AssignmentChanges
) -> bool:
    return (
        assignment.status == "Closed"
        and changes.get("status") == "OnHold"
        and bool(assignment.custody_events)
    )


def is_bankruptcy_close(changes: AssignmentChanges) -> bool:
    return (
        changes.get("status") == "Closed"
        and changes.get("close_reason") == "bankruptcy"
    )


def require_editable_fields(user: User, changes: AssignmentChanges) -> None:
    restricted_fields = sorted(changes.keys() - AGENT_EDITABLE_FIELDS)
    if restricted_fields and user.role != "manager":
        raise ForbiddenError(
            f"role must be manager to change {', '.join(restricted_fields)}"
        )


def update_assignment(
    context: ChangeContext, assignment: Assignment, changes: AssignmentChanges
) -> None:
    """Apply `changes` as one revision. The caller has checked role and version."""
    require_not_closed(assignment)
    changes = resolve_client_fields(context, assignment, changes)
    edits = {
        field: value
        for field, value in changes.items()
        if field in EDITABLE_FIELDS and value != getattr(assignment, field)
    }
    agent_id = changes.get("agent_id", assignment.agent_id)
    is_reassignment = agent_id != assignment.agent_id
    to_status = resolve_target_status(assignment, changes)
    if edits:
        validate_edits(context, assignment, changes)
    if is_reassignment:
        validate_agent_id(context.user, agent_id)

    if edits:
        edit_fields(context, assignment, edits)
    if edits.keys() & PRIMARY_ADDRESS_COLUMNS.keys():
        edit_primary_address(assignment, changes)
    # `status` changes before `agent_id`, so that a hold alerts the previous agent.
    if to_status is not None:
        change_status(context, assignment, to_status, changes)
    if is_reassignment:
        reassign_agent(context, assignment, agent_id)
    if to_status is not None or is_reassignment:
        supersede_alerts(context, assignment)
    if edits or to_status is not None or is_reassignment:
        increment_version(context, assignment)
    if edits.keys() & HOLD_MATCHING_FIELDS:
        apply_earlier_holds(context, [assignment])


def resolve_client_fields(
    context: ChangeContext, assignment: Assignment, changes: AssignmentChanges
) -> AssignmentChanges:
    """Return `changes` with the client's current name, and no empty reference."""
    changes = changes.copy()
    if "client_name" in changes:
        client = find_or_create_client(context, changes["client_name"])
        is_unchanged = client.id == assignment.client_id
        changes["client_name"] = assignment.client_name if is_unchanged else client.name
    if changes.get("client_reference") == "":
        changes["client_reference"] = changes.get("case_number", assignment.case_number)
    return changes


def change_status(
    context: ChangeContext,
    assignment: Assignment,
    to_status: AssignmentStatus,
    changes: AssignmentChanges,
) -> None:
    if to_status not in WITHDRAWN_STATUSES:
        require_unrestricted(assignment)
    if to_status == "Closed":
        assignment.close_reason = changes.get("close_reason")
    transition_status(context, assignment, to_status, changes.get("status_note", ""))
    if to_status == "Recovered":
        renew_released_recovery_flag(context, assignment)
    if is_bankruptcy_close(changes):
        place_restriction(context, assignment, "bankruptcy")


def resolve_target_status(
    assignment: Assignment, changes: AssignmentChanges
) -> AssignmentStatus | None:
    """Return the status that a hold, release or close leads to."""
    requested_status = changes.get("status")
    if requested_status is None or requested_status == "OnHold":
        return requested_status
    if requested_status == "Closed":
        if "close_reason" not in changes and assignment.recovery is None:
            raise InvalidFieldsError(
                {"close_reason": "is required when the assignment has no recovery"}
            )
        return "Closed"
    if requested_status == "Open" and assignment.status == "OnHold":
        return "Recovered" if assignment.recovery else "Open"
    message = (
        f"an update cannot change status {assignment.status} to {requested_status}"
    )
    raise ApiError("invalid_status_transition", message, fields={"status": message})


def validate_edits(
    context: ChangeContext, assignment: Assignment, changes: AssignmentChanges
) -> None:
    require_child_capacity(assignment)
    if "case_number" in changes:
        validate_case_number(context.user, changes["case_number"], assignment.id)
    if "lat" in changes or "lng" in changes:
        validate_coordinates(
            changes.get("lat", assignment.lat), changes.get("lng", assignment.lng)
        )


def edit_fields(
    context: ChangeContext, assignment: Assignment, edits: dict[str, object]
) -> None:
    previous_vin = assignment.vin
    entries = []
    for field, value in edits.items():
        entries.append(create_entry(field, value, getattr(assignment, field)))
        if field not in PRIMARY_ADDRESS_COLUMNS:
            setattr(assignment, field, value)
    if "client_name" in edits:
        assignment.client_id = find_or_create_client(context, assignment.client_name).id
    add_note(context, assignment, "field_edit", entries)
    flag_vin_change(context, assignment, previous_vin)
    if "vin" in edits:
        apply_vin_restrictions(context, assignment)


def reassign_agent(
    context: ChangeContext,
    assignment: Assignment,
    agent_id: str | None,
    alert_note: str = "",
) -> None:
    if agent_id is None and assignment.agent_id == assignment.spotter_id:
        end_open_request(context, assignment, "superseded")
    withdraw_from_agent(context, assignment, "reassigned", alert_note)
    if assignment.agent_id is not None:
        remove_stops(context, assignment)
        context.transaction.add_tombstone(assignment, is_deletion=False)
    entry = create_entry("agent_id", agent_id, assignment.agent_id)
    assignment.agent_id = agent_id
    add_note(context, assignment, "reassignment", [entry])
    update_request_driver(context, assignment)
