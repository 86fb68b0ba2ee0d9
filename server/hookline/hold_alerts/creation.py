"""Create the alert that tells an agent not to recover an asset."""

from hookline.assignments.asset_description import describe_asset
from hookline.assignments.models import Assignment
from hookline.clock import get_current_time
from hookline.database.base import db
from hookline.database.column_types import generate_id
from hookline.hold_alerts.models import HoldAlert, HoldAlertReason
from hookline.sync.change_context import ChangeContext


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
        created_at=get_current_time(),
    )
    db.session.add(alert)
    context.transaction.mark_changed(alert)
