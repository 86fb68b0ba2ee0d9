"""Check whether an assignment is still active, and record the result."""

from hookline.api.errors import NotFoundError
from hookline.assignments.access import find_former_assignment, find_visible_assignment
from hookline.assignments.children import has_child_capacity
from hookline.assignments.evidence import add_evidence
from hookline.assignments.models import Assignment, AssignmentStatus
from hookline.clock import get_current_time
from hookline.confirmations.models import AssignmentConfirmation, ConfirmationResult
from hookline.database.base import db
from hookline.sync.change_context import ChangeContext
from hookline.sync.company_transaction import begin_company_transaction
from hookline.sync.errors import DuplicateIdError
from hookline.users.models import User

RESULTS_BY_STATUS: dict[AssignmentStatus, ConfirmationResult] = {
    "Open": "active",
    "Located": "active",
    "OnHold": "on_hold",
    "Recovered": "recovered",
    "Closed": "closed",
}


def confirm_assignment(user: User, assignment_id: str, confirmation_id: str) -> None:
    """Record the result under the company lock, so a hold precedes it or voids it."""
    with begin_company_transaction(user.company_id) as transaction:
        context = ChangeContext(transaction, user)
        assignment = find_visible_assignment(user, assignment_id)
        if assignment is not None:
            result = RESULTS_BY_STATUS[assignment.status]
            record_confirmation(context, assignment, confirmation_id, result)
        else:
            record_former_agent_confirmation(context, assignment_id, confirmation_id)
    # Raised after the commit, which keeps the former agent's record.
    if assignment is None:
        raise NotFoundError("assignments", assignment_id)


def record_former_agent_confirmation(
    context: ChangeContext, assignment_id: str, confirmation_id: str
) -> None:
    assignment = find_former_assignment(context.user, assignment_id)
    if assignment and assignment.deleted_at is None and has_child_capacity(assignment):
        record_confirmation(context, assignment, confirmation_id, "reassigned")


def record_confirmation(
    context: ChangeContext,
    assignment: Assignment,
    confirmation_id: str,
    result: ConfirmationResult,
) -> None:
    confirmation = db.session.get(AssignmentConfirmation, confirmation_id)
    if confirmation is None:
        confirmation = AssignmentConfirmation(
            id=confirmation_id,
            created_by=context.user.id,
            method="server",
            result=result,
            confirmed_at=get_current_time(),
        )
        add_evidence(context, assignment, confirmation)
    elif (
        confirmation.assignment_id != assignment.id
        or confirmation.created_by != context.user.id
        or confirmation.method != "server"
    ):
        raise DuplicateIdError("assignment_confirmations", confirmation_id)
