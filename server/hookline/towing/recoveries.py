"""Recoveries, and what an assignment needs before it becomes Recovered."""

from datetime import datetime
from typing import Literal

from hookline import limits
from hookline.api.errors import ApiError, InvalidFieldsError
from hookline.api.schema_types import (
    Address,
    DeviceTime,
    Latitude,
    Longitude,
    Name,
    RecordId,
    RequiredAddress,
)
from hookline.assignments.children import find_child
from hookline.assignments.evidence import (
    add_evidence,
    find_stored_evidence,
    get_evidence_assignment,
)
from hookline.assignments.late_operations import FlaggedRejectionError
from hookline.assignments.revisions import increment_version
from hookline.assignments.schemas import (
    EvidenceOperation,
    VisitPayload,
    VisitRecord,
)
from hookline.assignments.status_transitions import transition_status
from hookline.assignments.validation import require_not_closed
from hookline.changes.transaction import ChangeContext
from hookline.models.accounts import User
from hookline.models.assignments import Assignment
from hookline.models.towing import Recovery


class RecoveryPayload(VisitPayload):
    recovered_at: DeviceTime
    location_text: Address = ""
    lat: Latitude | None = None
    lng: Longitude | None = None
    storage_destination: RequiredAddress
    tow_reference: Name = ""
    # Optional here, so that the recovery gate can name everything that is missing.
    report_id: RecordId | None = None
    agent_signature_id: RecordId | None = None


class RecoveryRecord(VisitRecord):
    created_by: str
    recovered_at: datetime
    location_text: str
    lat: float | None
    lng: float | None
    storage_destination: str
    tow_reference: str
    report_id: str
    agent_signature_id: str


class CreateRecoveryOperation(EvidenceOperation):
    table: Literal["recoveries"]
    op: Literal["create"]
    payload: RecoveryPayload


def create_recovery(context: ChangeContext, operation: CreateRecoveryOperation) -> None:
    if find_stored_evidence(context, Recovery, operation):
        return
    assignment = get_evidence_assignment(context, operation)
    try:
        validate_recovery(context.user, assignment, operation.payload)
    except ApiError as error:
        # The asset may already be towed, so the rejection is flagged for managers,
        # unless this user's earlier recovery is stored.
        if assignment.recovery and assignment.recovery.created_by == context.user.id:
            raise
        raise FlaggedRejectionError(
            error, assignment, "rejected_recovery", operation
        ) from error

    recovery = Recovery(
        id=operation.record_id, created_by=context.user.id, **dict(operation.payload)
    )
    add_evidence(context, assignment, recovery)
    transition_status(context, assignment, "Recovered")
    increment_version(context, assignment)


def validate_recovery(
    user: User, assignment: Assignment, payload: RecoveryPayload
) -> None:
    require_not_closed(assignment)
    if assignment.status == "OnHold":
        raise ApiError("assignment_on_hold", f"assignment {assignment.id} is OnHold")
    if assignment.status == "Recovered":
        raise ApiError("already_recovered", f"assignment {assignment.id} is Recovered")

    missing_requirements = find_missing_requirements(user, assignment, payload)
    if missing_requirements:
        raise ApiError(
            "recovery_requirements_missing",
            f"the recovery lacks {', '.join(missing_requirements)}",
            fields=missing_requirements,
        )
    if not payload.location_text and (payload.lat is None or payload.lng is None):
        raise InvalidFieldsError({"location_text": "is required without lat and lng"})


def find_missing_requirements(
    user: User, assignment: Assignment, payload: RecoveryPayload
) -> dict[str, str]:
    missing_requirements = {}
    photos = assignment.photos
    photo_count = sum(photo.photo_type == "asset" for photo in photos)
    if photo_count < limits.MIN_RECOVERY_PHOTO_COUNT:
        missing_requirements["photos"] = (
            f"expected at least {limits.MIN_RECOVERY_PHOTO_COUNT} asset photos, "
            f"got {photo_count}"
        )
    report = find_child(assignment.condition_reports, payload.report_id)
    if report is None or report.state != "submitted":
        missing_requirements["report_id"] = (
            "must name a submitted condition report of the assignment"
        )
    signature = find_child(assignment.signatures, payload.agent_signature_id)
    if (
        signature is None
        or signature.signer_role != "agent"
        or signature.created_by not in (user.id, assignment.agent_id)
    ):
        missing_requirements["agent_signature_id"] = (
            "must name a signature of the assignment with signer_role agent, "
            "created by the caller or the assigned agent"
        )
    return missing_requirements
