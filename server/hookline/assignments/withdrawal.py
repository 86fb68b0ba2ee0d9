"""Void confirmations and alert the agent who may no longer recover the asset."""

from hookline.assignments.asset_description import describe_asset
from hookline.changes.transaction import ChangeContext
from hookline.clock import get_current_time
from hookline.database import db
from hookline.models.assignments import ACTIVE_STATUSES, Assignment
from hookline.models.columns import generate_id
from hookline.models.hold_alerts import HoldAlert, HoldAlertReason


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


def void_confirmations(assignment: Assignment) -> None:
    for confirmation in assignment.assignment_confirmations:
        if confirmation.result == "active" and confirmation.voided_at is None:
            confirmation.voided_at = get_current_time()


def create_hold_alert(
    context: ChangeContext, assignment: Assignment, reason: HoldAlertReason, note: str
) -> None:
    alert = HoldAlert(
        id=generate_id(),
        company_id=assignment.company_id,
        agent_id=assignment.agent_id,
        assignment_id=assignment.id,
        reason=reason,
        case_number=assignment.case_number,
        asset_summary=describe_asset(assignment),
        plate=assignment.plate,
        note=note,
    )
    db.session.add(alert)
    context.transaction.mark_changed(alert)
