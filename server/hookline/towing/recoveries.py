"""Recoveries, and what an assignment needs before it becomes Recovered."""

from datetime import datetime
from typing import Literal

from hookline import limits
from hookline.api.errors import ApiError, InvalidFieldsError, NotFoundError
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
from hookline.assignments.custody import get_custodian_ids, is_released
from hookline.assignments.custody_flags import flag_vin_mismatch
from hookline.assignments.evidence import find_stored_evidence
from hookline.assignments.late_operations import (
    FlaggedRejectionError,
    is_former_agent,
    resolve_event_assignment,
)
from hookline.assignments.revisions import increment_version
from hookline.assignments.schemas import (
    EvidenceOperation,
    VisitPayload,
    VisitRecord,
)
from hookline.assignments.status_transitions import transition_status
from hookline.assignments.timeline import flag_operation
from hookline.assignments.validation import require_not_closed
from hookline.assignments.withdrawal import alert_new_custodian
from hookline.changes.transaction import ChangeContext
from hookline.clock import get_current_time
from hookline.database import db
from hookline.models.accounts import User
from hookline.models.assignments import WITHDRAWN_STATUSES, Assignment
from hookline.models.towing import Recovery, TowEvent, VoidedRecovery
from hookline.towing.jurisdictions import (
    LOCALITY_FIELDS,
    TowLocalityPayload,
    apply_initial_rule,
)
from hookline.towing.late_hooks import (
    ClockOffset,
    flag_late_hook,
    precedes_resent_close,
)
from hookline.towing.tow_events import add_hook
from hookline.towing.tow_records import (
    TowEvidencePayload,
    TowEvidenceRecord,
    add_tow_record,
    find_own_tow_id,
)
from hookline.towing.tow_requests import complete_open_request


class RecoveryPayload(VisitPayload, TowEvidencePayload, TowLocalityPayload):
    recovered_at: DeviceTime
    clock_offset_ms: ClockOffset = None
    location_text: Address = ""
    lat: Latitude | None = None
    lng: Longitude | None = None
    storage_destination: RequiredAddress
    tow_reference: Name = ""
    # Optional here, so that the recovery gate can name everything that is missing.
    report_id: RecordId | None = None
    agent_signature_id: RecordId | None = None


class RecoveryRecord(VisitRecord, TowEvidenceRecord):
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


class RejectedRecoveryError(FlaggedRejectionError):
    """Also records that the recovery's author has the vehicle, if no hook says so."""

    _operation: CreateRecoveryOperation

    def write_flag(self, context: ChangeContext) -> None:
        super().write_flag(context)
        assignment, operation = self._assignment, self._operation
        alert_new_custodian(context, assignment)
        if (
            context.user.id in get_custodian_ids(assignment)
            or is_tow_released(assignment, operation)
            or db.session.get(TowEvent, operation.record_id) is not None
        ):
            return
        hook = build_implied_hook(context.user, operation)
        add_hook(context, assignment, hook)
        apply_initial_rule(context, hook, operation.payload)


def build_implied_hook(user: User, operation: CreateRecoveryOperation) -> TowEvent:
    payload = operation.payload
    return TowEvent(
        id=operation.record_id,
        created_by=user.id,
        event_type="hooked",
        is_implied=True,
        at=payload.recovered_at,
        received_at=get_current_time(),
        **payload.model_dump(
            include={"tow_id", "lat", "lng", "location_text", "clock_offset_ms"}
        ),
    )


def create_recovery(context: ChangeContext, operation: CreateRecoveryOperation) -> None:
    if find_stored_evidence(context, Recovery, operation):
        return
    if find_stored_evidence(context, VoidedRecovery, operation):
        return
    payload = operation.payload
    assignment = get_recoverable_assignment(context, operation)
    recovery = Recovery(
        id=operation.record_id,
        created_by=context.user.id,
        **payload.model_dump(exclude={"clock_offset_ms", *LOCALITY_FIELDS}),
    )
    recovery.tow_id = payload.tow_id or find_own_tow_id(context, assignment)
    add_tow_record(context, assignment, recovery)
    apply_initial_rule(context, recovery, payload)
    # A hook has made these checks already.
    if find_child(assignment.tow_events, recovery.tow_id) is None:
        flag_vin_mismatch(context, assignment)
        hook = build_implied_hook(context.user, operation)
        flag_late_hook(context, assignment, operation, hook)
    if assignment.status not in WITHDRAWN_STATUSES:
        transition_status(context, assignment, "Recovered")
    elif not precedes_resent_close(context, assignment):
        flag_operation(context, assignment, "unseen_recovery", operation)
        alert_new_custodian(context, assignment)
    increment_version(context, assignment)


def get_recoverable_assignment(
    context: ChangeContext, operation: CreateRecoveryOperation
) -> Assignment:
    """The asset may already be towed, so a rejection is flagged for managers."""
    assignment_id = operation.payload.assignment_id
    assignment = resolve_event_assignment(context, assignment_id)
    complete_open_request(context, assignment)
    if is_former_agent(context.user, assignment):
        raise RejectedRecoveryError(
            NotFoundError("assignments", assignment_id),
            assignment,
            "former_agent_operation",
            operation,
        )
    try:
        validate_recovery(context, assignment, operation)
    except ApiError as error:
        if is_repeated_recovery(context.user, assignment):
            raise
        raise RejectedRecoveryError(
            error, assignment, "rejected_recovery", operation
        ) from error
    return assignment


def is_repeated_recovery(user: User, assignment: Assignment) -> bool:
    recovery = assignment.recovery
    return (
        recovery is not None
        and recovery.created_by == user.id
        and not is_released(recovery, assignment.tow_events)
    )


def is_tow_released(assignment: Assignment, operation: CreateRecoveryOperation) -> bool:
    """After a release, only the recovery of a new hook is valid."""
    released_tow_ids = {
        event.tow_id
        for event in assignment.tow_events
        if event.event_type == "released"
    }
    if released_tow_ids and assignment.custodian_id is None:
        return True
    return (operation.payload.tow_id or operation.record_id) in released_tow_ids


def validate_recovery(
    context: ChangeContext, assignment: Assignment, operation: CreateRecoveryOperation
) -> None:
    """After a restore, a later hold or close may be resent before the recovery."""
    user, payload = context.user, operation.payload
    if not context.was_accepted:
        require_not_closed(assignment)
    if is_tow_released(assignment, operation):
        raise ApiError(
            "vehicle_released", f"the vehicle of {assignment.id} has been released"
        )
    if assignment.status == "OnHold" and not context.was_accepted:
        raise ApiError("assignment_on_hold", f"assignment {assignment.id} is OnHold")
    if assignment.recovery is not None and context.was_accepted:
        message = f"the void of recovery {assignment.recovery.id} has not been resent"
        raise ApiError("missing_after_restore", message)
    if assignment.recovery is not None:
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
    """The evidence of a voided recovery does not count."""
    missing_requirements = {}
    voided_ids = assignment.voided_evidence_ids
    photos = [
        photo
        for photo in assignment.photos
        if photo.withdrawn_at is None and photo.id not in voided_ids
    ]
    photo_count = sum(photo.photo_type == "asset" for photo in photos)
    if photo_count < limits.MIN_RECOVERY_PHOTO_COUNT:
        missing_requirements["photos"] = (
            f"expected at least {limits.MIN_RECOVERY_PHOTO_COUNT} asset photos, "
            f"got {photo_count}"
        )
    report = find_child(assignment.condition_reports, payload.report_id)
    if report is None or report.state != "submitted" or report.id in voided_ids:
        missing_requirements["report_id"] = (
            "must name a submitted condition report of the assignment"
        )
    signature = find_child(assignment.signatures, payload.agent_signature_id)
    if (
        signature is None
        or signature.id in voided_ids
        or signature.signer_role != "agent"
        or signature.created_by not in (user.id, assignment.agent_id)
    ):
        missing_requirements["agent_signature_id"] = (
            "must name a signature of the assignment with signer_role agent, "
            "created by the caller or the assigned agent"
        )
    return missing_requirements
