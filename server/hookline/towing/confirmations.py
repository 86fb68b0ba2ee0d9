"""Confirmations that an assignment is still active, by the server or by phone."""

from datetime import datetime
from http import HTTPStatus
from typing import Literal

from hookline.access.visibility import find_former_assignment, find_visible_assignment
from hookline.api.errors import ApiError, NotFoundError
from hookline.api.schema_types import DeviceTime, RequiredName
from hookline.assignments.evidence import (
    add_evidence,
    find_stored_evidence,
    get_evidence_assignment,
)
from hookline.assignments.late_operations import is_former_agent
from hookline.assignments.schemas import (
    EvidenceOperation,
    EvidencePayload,
    EvidenceRecord,
)
from hookline.changes.operations import DuplicateIdError
from hookline.changes.transaction import ChangeContext, begin_company_transaction
from hookline.clock import get_current_time
from hookline.database import db
from hookline.models.accounts import Company, User
from hookline.models.assignments import WITHDRAWN_STATUSES, Assignment, AssignmentStatus
from hookline.models.towing import (
    AssignmentConfirmation,
    ConfirmationMethod,
    ConfirmationResult,
)

RESULTS_BY_STATUS: dict[AssignmentStatus, ConfirmationResult] = {
    "Open": "active",
    "Located": "active",
    "OnHold": "on_hold",
    "Recovered": "recovered",
    "Closed": "closed",
}


class PhoneConfirmationPayload(EvidencePayload):
    contact_name: RequiredName
    confirmed_at: DeviceTime


class AssignmentConfirmationRecord(EvidenceRecord):
    created_by: str
    method: ConfirmationMethod
    result: ConfirmationResult
    confirmed_at: datetime
    contact_name: str
    voided_at: datetime | None


class CreatePhoneConfirmationOperation(EvidenceOperation):
    table: Literal["assignment_confirmations"]
    op: Literal["create"]
    payload: PhoneConfirmationPayload


def create_phone_confirmation(
    context: ChangeContext, operation: CreatePhoneConfirmationOperation
) -> None:
    if find_stored_evidence(context, AssignmentConfirmation, operation):
        return
    assignment = get_evidence_assignment(context, operation)
    is_void = assignment.status in WITHDRAWN_STATUSES or is_former_agent(
        context.user, assignment
    )
    confirmation = AssignmentConfirmation(
        id=operation.record_id,
        created_by=context.user.id,
        method="phone",
        result="active",
        voided_at=get_current_time() if is_void else None,
        **dict(operation.payload),
    )
    add_evidence(context, assignment, confirmation)


def confirm_assignment(user: User, assignment_id: str, confirmation_id: str) -> None:
    """Record the result under the company lock, so a hold precedes it or voids it."""
    with begin_company_transaction(user.company_id) as transaction:
        context = ChangeContext(transaction, user)
        assignment = find_visible_assignment(user, assignment_id)
        if assignment is not None:
            result = RESULTS_BY_STATUS[assignment.status]
            if result == "active":
                require_reviewed_restore(user.company_id)
            record_confirmation(context, assignment, confirmation_id, result)
        else:
            record_former_agent_confirmation(context, assignment_id, confirmation_id)
    # Raised after the commit, which keeps the former agent's record.
    if assignment is None:
        raise NotFoundError("assignments", assignment_id)


def require_reviewed_restore(company_id: str) -> None:
    """Until the review, an active assignment may be one whose hold was lost."""
    if db.session.get_one(Company, company_id).has_unreviewed_restore:
        message = "no manager has reviewed the last restore"
        raise ApiError("restore_unreviewed", message, status=HTTPStatus.CONFLICT)


def record_former_agent_confirmation(
    context: ChangeContext, assignment_id: str, confirmation_id: str
) -> None:
    assignment = find_former_assignment(context.user, assignment_id)
    if assignment and assignment.deleted_at is None:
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
