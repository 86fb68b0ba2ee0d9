"""Request a driver, and accept, decline, cancel, complete or expire that request.

A manager chooses the driver with an ordinary reassignment.
"""

from datetime import datetime, timedelta
from typing import Annotated, Literal

from pydantic import Field
from sqlalchemy import select

from hookline import limits
from hookline.api.errors import ForbiddenError, NotFoundError
from hookline.api.schema_types import DeviceTime
from hookline.assignments.children import find_child
from hookline.assignments.evidence import add_evidence, find_stored_evidence
from hookline.assignments.late_operations import resolve_current_or_former_assignment
from hookline.assignments.revisions import increment_version
from hookline.assignments.schemas import (
    EvidenceOperation,
    EvidencePayload,
    EvidenceRecord,
)
from hookline.assignments.timeline import add_note, list_payload_entries
from hookline.assignments.tow_request_state import end_open_request, set_request_state
from hookline.assignments.updates import reassign_agent
from hookline.assignments.withdrawal import supersede_alerts
from hookline.changes.transaction import ChangeContext, begin_company_transaction
from hookline.clock import get_current_time
from hookline.database import db
from hookline.models.accounts import User
from hookline.models.assignments import ACTIVE_STATUSES, Assignment
from hookline.models.tow_requests import OPEN_STATES, TowRequest, TowRequestState

REQUEST_IDLE_TIMEOUT = timedelta(hours=12)
EXPIRY_SCAN_INTERVAL = timedelta(minutes=5)

TowRequestAction = Literal["accept", "decline", "cancel"]


class TowRequestPayload(EvidencePayload):
    at: DeviceTime
    note: Annotated[str, Field(max_length=limits.MAX_CAPTION_LENGTH)] = ""


class TowRequestActionPayload(EvidencePayload):
    action: TowRequestAction


class TowRequestRecord(EvidenceRecord):
    created_by: str
    state: TowRequestState
    at: datetime
    note: str
    driver_id: str | None
    declined_driver_ids: list[str]
    updated_at: datetime
    driver_sms_sent_at: datetime | None


class CreateTowRequestOperation(EvidenceOperation):
    table: Literal["tow_requests"]
    op: Literal["create"]
    payload: TowRequestPayload


class UpdateTowRequestOperation(EvidenceOperation):
    table: Literal["tow_requests"]
    op: Literal["update"]
    payload: TowRequestActionPayload


def create_request(
    context: ChangeContext, operation: CreateTowRequestOperation
) -> None:
    """A late, second or resent request is stored as superseded."""
    if find_stored_evidence(context, TowRequest, operation):
        return
    user, payload = context.user, operation.payload
    assignment = resolve_current_or_former_assignment(context, payload.assignment_id)
    if user.role != "agent":
        raise ForbiddenError(f"role must be agent, got {user.role}")
    is_open = (
        assignment.agent_id == user.id
        and assignment.status in ACTIVE_STATUSES
        and assignment.custodian_id is None
        and assignment.spotter_id is None
        and operation.previous_result is None
    )
    request = TowRequest(
        id=operation.record_id,
        created_by=user.id,
        state="requested" if is_open else "superseded",
        **dict(payload),
    )
    add_evidence(context, assignment, request)
    if is_open:
        assignment.spotter_id = user.id


def update_request(
    context: ChangeContext, operation: UpdateTowRequestOperation
) -> None:
    """A late action changes nothing: the response shows its user the current state."""
    user, payload = context.user, operation.payload
    assignment = resolve_current_or_former_assignment(context, payload.assignment_id)
    request = find_child(assignment.tow_requests, operation.record_id)
    if request is None:
        raise NotFoundError(operation.table, operation.record_id)
    if payload.action == "cancel":
        require_spotter_or_manager(user, request)
    if not is_action_applicable(user, request, payload.action):
        return

    entries, source = list_payload_entries(payload), (operation.table, request.id)
    add_note(context, assignment, "tow_request", entries, source=source)
    match payload.action:
        case "accept":
            set_request_state(context, request, "accepted")
        case "decline":
            request.declined_driver_ids = sorted(
                {*request.declined_driver_ids, user.id}
            )
            return_to_spotter(context, assignment)
        case "cancel":
            alert_note = f"{user.display_name} canceled the truck."
            return_to_spotter(context, assignment, alert_note)
            end_open_request(context, assignment, "canceled")
    # A driver whom a manager chose without knowing of this then conflicts.
    increment_version(context, assignment)


def ignore_update(
    _context: ChangeContext, _operation: UpdateTowRequestOperation
) -> None:
    """After a restore, an old action must reassign nothing. Its user is asked again."""


def require_spotter_or_manager(user: User, request: TowRequest) -> None:
    if user.role != "manager" and user.id != request.created_by:
        raise ForbiddenError(f"tow request {request.id} has another author")


def is_action_applicable(
    user: User, request: TowRequest, action: TowRequestAction
) -> bool:
    if action == "accept":
        return request.state == "dispatched" and request.driver_id == user.id
    return request.state in OPEN_STATES and (
        action == "cancel" or request.driver_id == user.id
    )


def return_to_spotter(
    context: ChangeContext, assignment: Assignment, alert_note: str = ""
) -> None:
    """It becomes unassigned if the spotter is no longer an active agent."""
    spotter = db.session.get_one(User, assignment.spotter_id)
    agent_id = spotter.id if spotter.active and spotter.role == "agent" else None
    if assignment.agent_id not in (agent_id, spotter.id):
        reassign_agent(context, assignment, agent_id, alert_note)
        supersede_alerts(context, assignment)


def complete_open_request(context: ChangeContext, assignment: Assignment) -> None:
    """Call for a hook or recovery. A spotter's own also stops the driver."""
    if assignment.spotter_id is None:
        return
    if assignment.spotter_id == context.user.id:
        alert_note = f"{context.user.display_name} already has the vehicle."
        return_to_spotter(context, assignment, alert_note)
    end_open_request(context, assignment, "completed")
    increment_version(context, assignment)


def expire_tow_requests() -> None:
    idle_requests = select(TowRequest).where(
        TowRequest.state.in_(OPEN_STATES),
        TowRequest.updated_at <= get_current_time() - REQUEST_IDLE_TIMEOUT,
    )
    company_ids = idle_requests.with_only_columns(TowRequest.company_id).distinct()
    for company_id in db.session.scalars(company_ids).all():
        with begin_company_transaction(company_id) as transaction:
            statement = idle_requests.filter_by(company_id=company_id)
            for request in db.session.scalars(statement).all():
                spotter = db.session.get_one(User, request.created_by)
                context = ChangeContext(transaction, spotter, is_automatic=True)
                end_open_request(context, request.assignment, "expired")
