"""Alert those who may no longer take or keep a vehicle, and end those alerts."""

from hookline.assignments.asset_description import describe_asset
from hookline.assignments.custody import (
    get_possible_custodian_ids,
    get_recovered_tow_author_ids,
)
from hookline.changes.transaction import ChangeContext
from hookline.clock import get_current_time
from hookline.database import db
from hookline.models.accounts import User
from hookline.models.assignments import ACTIVE_STATUSES, Assignment, AssignmentStatus
from hookline.models.columns import generate_id
from hookline.models.hold_alerts import HoldAlert, HoldAlertReason

WITHDRAWAL_REASONS_BY_STATUS: dict[AssignmentStatus, HoldAlertReason] = {
    "OnHold": "on_hold",
    "Closed": "closed",
}


def withdraw_from_agent(
    context: ChangeContext,
    assignment: Assignment,
    reason: HoldAlertReason,
    note: str = "",
) -> None:
    """Call before the assignment's `status` or `agent_id` changes."""
    void_confirmations(assignment)
    recipient_ids = set()
    if assignment.agent_id is not None and assignment.status in ACTIVE_STATUSES:
        recipient_ids.add(assignment.agent_id)
    if assignment.spotter_id is not None and reason != "reassigned":
        recipient_ids.add(assignment.spotter_id)
    elif assignment.spotter_id is not None:
        # They have asked for this reassignment.
        recipient_ids.discard(assignment.spotter_id)
    if reason == "on_hold" and assignment.status != "OnHold":
        recipient_ids |= get_possible_custodian_ids(assignment)
    if reason == "closed":
        recipient_ids |= get_possible_custodian_ids(assignment)
        # A close is the normal end of their recovery.
        recipient_ids -= get_recovered_tow_author_ids(assignment)
    if not context.is_automatic:
        recipient_ids.discard(context.user.id)
    for recipient_id in recipient_ids:
        create_hold_alert(context, assignment, recipient_id, reason, note)


def void_confirmations(assignment: Assignment) -> None:
    for confirmation in assignment.assignment_confirmations:
        if confirmation.result == "active" and confirmation.voided_at is None:
            confirmation.voided_at = get_current_time()


def alert_new_custodian(context: ChangeContext, assignment: Assignment) -> None:
    """Alert the user, who has reported a tow, of a hold or close that missed them."""
    reason = WITHDRAWAL_REASONS_BY_STATUS.get(assignment.status)
    if reason and all(
        alert.agent_id != context.user.id for alert in list_current_alerts(assignment)
    ):
        note = assignment.status_events[-1].note
        create_hold_alert(context, assignment, context.user.id, reason, note)


def create_hold_alert(
    context: ChangeContext,
    assignment: Assignment,
    recipient_id: str,
    reason: HoldAlertReason,
    note: str = "",
) -> None:
    alert = HoldAlert(
        id=generate_id(),
        company_id=assignment.company_id,
        agent_id=recipient_id,
        assignment=assignment,
        reason=reason,
        case_number=assignment.case_number,
        asset_summary=describe_asset(assignment),
        plate=assignment.plate,
        note=note,
    )
    context.transaction.add_alert(alert)


def list_current_alerts(assignment: Assignment) -> list[HoldAlert]:
    """Return the alerts of the withdrawals that have not been undone."""
    return [
        alert
        for alert in assignment.hold_alerts
        if alert.reason != "vin_changed" and alert.superseded_at is None
    ]


def supersede_alerts(context: ChangeContext, assignment: Assignment) -> None:
    """Call after the assignment's `status` or `agent_id` has changed."""
    if assignment.status in WITHDRAWAL_REASONS_BY_STATUS:
        return
    for alert in list_current_alerts(assignment):
        if is_withdrawal_undone(alert, assignment):
            alert.superseded_at = get_current_time()
            context.transaction.mark_changed(alert)


def is_withdrawal_undone(alert: HoldAlert, assignment: Assignment) -> bool:
    """A former agent's alert remains for as long as they could take the vehicle."""
    if alert.agent_id == assignment.agent_id:
        return True
    return alert.reason == "on_hold" and (
        assignment.recovery is not None
        or db.session.get_one(User, alert.agent_id).role == "manager"
    )
