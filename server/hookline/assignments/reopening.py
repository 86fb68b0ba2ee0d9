"""Reopen a closed assignment's account, as a successor."""

from http import HTTPStatus

from hookline.access.visibility import get_visible_assignment, require_manager
from hookline.api.errors import ApiError
from hookline.assignments.case_numbers import (
    find_available_case_number,
    generate_case_numbers,
)
from hookline.assignments.client_lookup import find_unclosed_assignments, resolve_merge
from hookline.assignments.creation import create_assignment, is_repeated_creation
from hookline.assignments.lot_state import find_lot_placement
from hookline.assignments.schemas import AssignmentChanges, AssignmentPayload
from hookline.assignments.successors import list_descendants, list_unclosed_descendants
from hookline.changes.transaction import ChangeContext, begin_company_transaction
from hookline.database import db
from hookline.models.accounts import User
from hookline.models.assignments import Assignment
from hookline.models.clients import Client


def reopen_assignment(
    user: User, assignment_id: str, successor_id: str, agent_id: str | None
) -> str:
    """Return `successor_id`, or that of the account's unclosed assignment."""
    require_manager(user)
    with begin_company_transaction(user.company_id) as transaction:
        context = ChangeContext(transaction, user)
        assignment = get_visible_assignment(user, assignment_id)
        require_closed(assignment)
        if is_repeated_creation(context, successor_id):
            return successor_id
        if unclosed_match := find_unclosed_match(assignment):
            return unclosed_match.id
        predecessor = get_last_of_chain(assignment)
        require_not_in_lot(predecessor)
        create_successor(context, predecessor, successor_id, {"agent_id": agent_id})
    return successor_id


def require_closed(assignment: Assignment) -> None:
    if assignment.status != "Closed":
        message = f"status must be Closed, got {assignment.status}"
        raise ApiError("invalid_status_transition", message, status=HTTPStatus.CONFLICT)


def require_not_in_lot(assignment: Assignment) -> None:
    if find_lot_placement(assignment):
        message = f"a storage lot has the vehicle of assignment {assignment.id}"
        raise ApiError("vehicle_in_lot", message, status=HTTPStatus.CONFLICT)


def get_last_of_chain(assignment: Assignment) -> Assignment:
    chain = [assignment, *list_descendants(assignment)]
    return next(row for row in reversed(chain) if row.deleted_at is None)


def find_unclosed_match(assignment: Assignment) -> Assignment | None:
    """A successor matches even if its client or reference has been edited."""
    last_assignment = get_last_of_chain(assignment)
    client = resolve_merge(db.session.get_one(Client, last_assignment.client_id))
    matches = [
        *list_unclosed_descendants(assignment),
        *find_unclosed_assignments(client, last_assignment.client_reference),
    ]
    return matches[0] if matches else None


def create_successor(
    context: ChangeContext,
    predecessor: Assignment,
    successor_id: str,
    changes: AssignmentChanges,
) -> None:
    """`changes` replace the predecessor's values."""
    values = {
        name: getattr(predecessor, name) for name in AssignmentPayload.model_fields
    }
    case_numbers = generate_case_numbers(predecessor.client_reference)
    payload = AssignmentPayload.model_validate(
        {
            **values,
            "previous_assignment_id": predecessor.id,
            "case_number": find_available_case_number(
                predecessor.company_id, case_numbers
            ),
            "appointment_at": None,
            **changes,
        }
    )
    create_assignment(context, successor_id, payload)
