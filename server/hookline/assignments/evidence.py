"""The steps that all operations on evidence share."""

from collections.abc import Sequence
from typing import TypeVar

from hookline import limits
from hookline.api.errors import ForbiddenError, NotFoundError
from hookline.assignments.children import (
    add_child,
    has_child_capacity,
    require_child_capacity,
)
from hookline.assignments.late_operations import resolve_operation_assignment
from hookline.assignments.schemas import EvidenceOperation
from hookline.changes.operations import DuplicateIdError
from hookline.changes.transaction import ChangeContext
from hookline.clock import get_current_time
from hookline.database import db
from hookline.models.assignments import Assignment
from hookline.models.children import Evidence, Visit
from hookline.models.evidence import ConditionReport, Photo, Signature
from hookline.models.incidents import Incident
from hookline.models.lots import LotRecord
from hookline.models.notices import NoticeEvent
from hookline.models.tow_requests import TowRequest
from hookline.models.towing import AssignmentConfirmation, TowRecord, VinVerification
from hookline.run_lists import validate_visited_run_list

EvidenceModel = TypeVar("EvidenceModel", bound=Evidence)


def find_stored_evidence(
    context: ChangeContext, model: type[EvidenceModel], operation: EvidenceOperation
) -> EvidenceModel | None:
    """Return the record that an earlier operation of the same author created.

    Raises `DuplicateIdError` if the id belongs to another author or assignment.
    """
    evidence = db.session.get(model, operation.record_id)
    if evidence is not None and (
        evidence.created_by != context.user.id
        or evidence.assignment_id != operation.payload.assignment_id
    ):
        raise DuplicateIdError(operation.table, operation.record_id)
    return evidence


def get_evidence_assignment(
    context: ChangeContext, operation: EvidenceOperation
) -> Assignment:
    return resolve_operation_assignment(
        context, operation.payload.assignment_id, operation
    )


def add_evidence(
    context: ChangeContext, assignment: Assignment, evidence: Evidence
) -> None:
    if not (has_child_capacity(assignment) or is_limit_exempt(assignment, evidence)):
        require_child_capacity(assignment)
    if isinstance(evidence, Visit):
        validate_visited_run_list(context.user, evidence.run_list_id)
    evidence.received_at = get_current_time()
    add_child(context, assignment, evidence)


def is_limit_exempt(assignment: Assignment, evidence: Evidence) -> bool:
    """The child limit blocks no tow record or incident, nor what a recovery needs."""
    peers: Sequence[Evidence]
    match evidence:
        case AssignmentConfirmation() | VinVerification() | TowRecord():
            return True
        case Photo(photo_type=photo_type):
            peers = [row for row in assignment.photos if row.photo_type == photo_type]
        case Signature(signer_role=role):
            peers = [row for row in assignment.signatures if row.signer_role == role]
        case ConditionReport():
            peers = assignment.condition_reports
        case LotRecord() | Incident() | NoticeEvent() | TowRequest():
            peers = getattr(assignment, evidence.__tablename__)
        case _:
            return False
    own_count = sum(peer.created_by == evidence.created_by for peer in peers)
    return own_count < limits.RESERVED_EVIDENCE_PER_KIND


def find_own_evidence(
    context: ChangeContext,
    assignment: Assignment,
    model: type[EvidenceModel],
    record_id: str,
) -> EvidenceModel | None:
    """Return evidence for its author to change, or None if no record has that id."""
    evidence = db.session.get(model, record_id)
    if evidence is None:
        return None
    table = evidence.__tablename__
    if evidence.assignment_id != assignment.id:
        raise NotFoundError(table, record_id)
    if evidence.created_by != context.user.id:
        raise ForbiddenError(f"{table} record {record_id} has another author")
    return evidence
