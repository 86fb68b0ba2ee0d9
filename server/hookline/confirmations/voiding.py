"""Void an assignment's confirmations on a hold, close, deletion or reassignment."""

from hookline.assignments.children import list_children
from hookline.assignments.models import Assignment
from hookline.clock import get_current_time
from hookline.confirmations.models import AssignmentConfirmation


def void_confirmations(assignment: Assignment) -> None:
    for confirmation in list_children(assignment, AssignmentConfirmation):
        if confirmation.result == "active" and confirmation.voided_at is None:
            confirmation.voided_at = get_current_time()
