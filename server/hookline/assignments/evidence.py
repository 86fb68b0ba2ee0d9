"""The steps that all operations on evidence share."""

from typing import TypeVar

from hookline.api.errors import ForbiddenError, NotFoundError
from hookline.assignments.children import add_child, require_child_capacity
from hookline.assignments.late_operations import resolve_operation_assignment
from hookline.assignments.models import Assignment
from hookline.attempts.models import Attempt
from hookline.clock import get_current_time
from hookline.condition_reports.models import ConditionReport
from hookline.confirmations.models import AssignmentConfirmation
from hookline.photos.models import Photo
from hookline.police_notifications.models import PoliceNotification
from hookline.recoveries.models import Recovery
from hookline.signatures.models import Signature
from hookline.sync.change_context import ChangeContext
from hookline.sync.errors import DuplicateIdError
from hookline.sync.operation_context import OperationContext
from hookline.sync.operation_schemas import EvidenceOperation
from hookline.tow_events.models import TowEvent
from hookline.vin_verifications.models import VinVerification

AnyEvidence = (
    Attempt
    | Photo
    | ConditionReport
    | Signature
    | Recovery
    | AssignmentConfirmation
    | TowEvent
    | VinVerification
    | PoliceNotification
)
EvidenceModel = TypeVar("EvidenceModel", bound=AnyEvidence)


def find_stored_evidence(
    context: OperationContext, model: type[EvidenceModel], operation: EvidenceOperation
) -> EvidenceModel | None:
    """Return the record that an earlier operation of the same author created.

    Raises `DuplicateIdError` if the id belongs to another author or assignment.
    """
    evidence = context.find_record(model, operation.record_id)
    if evidence is not None and (
        evidence.created_by != context.user.id
        or evidence.assignment_id != operation.payload.assignment_id
    ):
        raise DuplicateIdError(operation.table, operation.record_id)
    return evidence


def get_evidence_assignment(
    context: OperationContext, operation: EvidenceOperation
) -> Assignment:
    return resolve_operation_assignment(
        context, operation.payload.assignment_id, operation
    )


def add_evidence(
    context: ChangeContext, assignment: Assignment, evidence: AnyEvidence
) -> None:
    # An assignment has one recovery at most, so the limit need not refuse it.
    if not isinstance(evidence, Recovery):
        require_child_capacity(assignment)
    evidence.received_at = get_current_time()
    add_child(context, assignment, evidence)


def find_own_evidence(
    context: OperationContext,
    assignment: Assignment,
    model: type[EvidenceModel],
    record_id: str,
) -> EvidenceModel | None:
    """Return evidence for its author to change, or None if no record has that id."""
    evidence = context.find_record(model, record_id)
    if evidence is None:
        return None
    table = evidence.__tablename__
    if evidence.assignment_id != assignment.id:
        raise NotFoundError(table, record_id)
    if evidence.created_by != context.user.id:
        raise ForbiddenError(f"{table} record {record_id} has another author")
    return evidence
