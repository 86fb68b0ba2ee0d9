"""What a client may know of its hold: nothing about the debtor, agent or case."""

from typing import get_args

from sqlalchemy import select

from hookline.api.errors import NotFoundError
from hookline.api.schema_types import is_record_id
from hookline.assignments.custody import get_possible_custodian_ids, is_released
from hookline.assignments.withdrawal import list_current_alerts
from hookline.database import db
from hookline.hold_links.schemas import (
    AgentState,
    HoldState,
    HoldStatus,
    MatchedOrder,
    OrderStatus,
    VehicleState,
)
from hookline.hold_links.tokens import RequestLink
from hookline.models.accounts import User
from hookline.models.assignments import Assignment, AssignmentStatus
from hookline.models.hold_alerts import HoldAlert
from hookline.models.hold_links import ClientHold

ORDER_STATUSES: dict[AssignmentStatus, OrderStatus] = {
    "OnHold": "on_hold",
    "Closed": "closed",
}


def get_link_hold(link: RequestLink, hold_id: str) -> ClientHold:
    hold = db.session.get(ClientHold, hold_id) if is_record_id(hold_id) else None
    if hold is None or hold.hold_link_id != link.id:
        raise NotFoundError("client_holds", hold_id)
    return hold


def build_hold_status(link: RequestLink, hold: ClientHold) -> HoldStatus:
    assignments = db.session.scalars(
        select(Assignment)
        .filter_by(client_id=hold.client_id, deleted_at=None)
        .where(Assignment.id.in_(hold.assignment_ids or [hold.closed_assignment_id]))
        .order_by(Assignment.created_at, Assignment.id)
    )
    orders = [
        MatchedOrder(
            status=ORDER_STATUSES.get(assignment.status, "released"),
            agent=get_agent_state(assignment, hold),
            vehicle=get_vehicle_state(assignment),
        )
        for assignment in assignments.all()
    ]
    default_state: HoldState = "unmatched" if hold.is_pending else "ended"
    return HoldStatus(
        id=hold.id,
        account_or_vin=hold.account_or_vin,
        reason=hold.reason,
        clerk_name=hold.clerk_name,
        created_at=hold.created_at,
        state=min(
            map(get_hold_state, orders),
            key=get_args(HoldState).index,
            default=default_state,
        ),
        is_pending=hold.is_pending,
        orders=orders,
        office_phone=link.office_phone,
    )


def get_hold_state(order: MatchedOrder) -> HoldState:
    if order.status == "released":
        return "released"
    if order.vehicle == "on_hook":
        return "on_hook"
    if order.vehicle == "recovered":
        return "recovered"
    if order.agent == "waiting":
        return "waiting_for_agent"
    if order.status == "closed":
        return "closed"
    return "acknowledged" if order.agent == "acknowledged" else "held"


def get_agent_state(assignment: Assignment, hold: ClientHold) -> AgentState:
    """An assignment that was already withdrawn has the alerts of that withdrawal."""
    alerts = list_current_alerts(assignment)
    if any(map(is_acknowledgement_pending, alerts)):
        return "waiting"
    current_user_ids = (assignment.agent_id, assignment.custodian_id)
    if any(
        alert.agent_id in current_user_ids or alert.created_at >= hold.created_at
        for alert in alerts
        if alert.reason != "reassigned"
    ):
        return "acknowledged"
    return "unassigned" if assignment.agent_id is None else "not_working"


def is_acknowledgement_pending(alert: HoldAlert) -> bool:
    """A former agent who has not seen the reassignment can still take the vehicle."""
    return alert.acknowledged_at is None and (
        alert.reason != "reassigned" or db.session.get_one(User, alert.agent_id).active
    )


def get_vehicle_state(assignment: Assignment) -> VehicleState:
    recovery = assignment.recovery
    if recovery and not is_released(recovery, assignment.tow_events):
        return "recovered"
    has_rejected_recovery = not recovery and get_possible_custodian_ids(assignment)
    if assignment.custodian_id or has_rejected_recovery:
        return "on_hook"
    tow_ids = {row.tow_id or row.id for row in assignment.tow_events} - {
        row.tow_id or row.id
        for row in assignment.voided_recoveries
        if not row.was_vehicle_taken
    }
    return "released" if tow_ids else "not_taken"
