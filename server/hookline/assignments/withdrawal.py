"""Void confirmations and alert the agent who may no longer recover the asset."""

from hookline.assignments.models import ACTIVE_STATUSES, Assignment
from hookline.confirmations.voiding import void_confirmations
from hookline.hold_alerts.creation import create_hold_alert
from hookline.hold_alerts.models import HoldAlertReason
from hookline.sync.change_context import ChangeContext


def withdraw_from_agent(
    context: ChangeContext,
    assignment: Assignment,
    reason: HoldAlertReason,
    note: str = "",
) -> None:
    """Call before the assignment's `status` or `agent_id` changes."""
    void_confirmations(assignment)
    if assignment.agent_id is not None and assignment.status in ACTIVE_STATUSES:
        create_hold_alert(context, assignment, reason, note)
