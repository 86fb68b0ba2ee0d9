"""Photo records. Their files arrive separately."""

from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field
from sqlalchemy import update

from hookline import limits
from hookline.api.errors import ForbiddenError, InvalidFieldsError, NotFoundError
from hookline.api.schema_types import (
    DeviceTime,
    Latitude,
    Longitude,
)
from hookline.assignments.children import (
    find_child,
    remove_child,
)
from hookline.assignments.evidence import (
    add_evidence,
    find_own_evidence,
    find_stored_evidence,
    get_evidence_assignment,
)
from hookline.assignments.late_operations import (
    get_correctable_assignment,
    resolve_event_assignment,
)
from hookline.assignments.schemas import (
    EvidenceOperation,
    EvidencePayload,
    EvidenceRecord,
)
from hookline.changes.operations import DeletionNotAllowedError
from hookline.changes.transaction import ChangeContext
from hookline.clock import get_current_time
from hookline.database import db
from hookline.models.assignments import Assignment
from hookline.models.evidence import (
    Attempt,
    CaptureSource,
    DamageItem,
    Photo,
    PhotoType,
    UploadState,
)

Caption = Annotated[str, Field(max_length=limits.MAX_CAPTION_LENGTH)]


class PhotoPayload(EvidencePayload):
    caption: Caption = ""
    photo_type: PhotoType = "asset"
    capture_source: CaptureSource = "camera"
    taken_at: DeviceTime
    lat: Latitude | None = None
    lng: Longitude | None = None


class PhotoCaptionPayload(EvidencePayload):
    caption: Caption


class PhotoWithdrawalPayload(EvidencePayload):
    reason: Annotated[Caption, Field(min_length=1)]


class PhotoRecord(EvidenceRecord):
    created_by: str
    report_id: str | None
    caption: str
    photo_type: PhotoType
    capture_source: CaptureSource
    taken_at: datetime
    lat: float | None
    lng: float | None
    upload_state: UploadState
    remote_id: str | None
    withdrawn_at: datetime | None
    withdrawn_by: str | None
    withdrawal_reason: str


class CreatePhotoOperation(EvidenceOperation):
    table: Literal["photos"]
    op: Literal["create"]
    payload: PhotoPayload


class UpdatePhotoOperation(EvidenceOperation):
    table: Literal["photos"]
    op: Literal["update"]
    payload: PhotoCaptionPayload


class DeletePhotoOperation(EvidenceOperation):
    table: Literal["photos"]
    op: Literal["delete"]


class WithdrawPhotoOperation(EvidenceOperation):
    """`record_id` is the photo's id."""

    table: Literal["photo_withdrawals"]
    op: Literal["create"]
    payload: PhotoWithdrawalPayload


def create_photo(context: ChangeContext, operation: CreatePhotoOperation) -> None:
    if find_stored_evidence(context, Photo, operation):
        return
    payload = operation.payload
    if payload.photo_type == "incident":
        assignment = resolve_event_assignment(context, payload.assignment_id)
    else:
        assignment = get_evidence_assignment(context, operation)
    photo = Photo(id=operation.record_id, created_by=context.user.id, **dict(payload))
    add_evidence(context, assignment, photo)


def update_caption(context: ChangeContext, operation: UpdatePhotoOperation) -> None:
    assignment = get_correctable_assignment(
        context.user, operation.payload.assignment_id
    )
    photo = find_own_evidence(context, assignment, Photo, operation.record_id)
    if photo is None:
        raise NotFoundError(operation.table, operation.record_id)
    photo.caption = operation.payload.caption
    context.transaction.mark_changed(assignment)


def withdraw_photo(context: ChangeContext, operation: WithdrawPhotoOperation) -> None:
    user = context.user
    assignment = get_evidence_assignment(context, operation)
    photo = find_child(assignment.photos, operation.record_id)
    if photo is None:
        raise NotFoundError("photos", operation.record_id)
    if user.role != "manager" and photo.created_by != user.id:
        raise ForbiddenError(f"photo {photo.id} has another author")
    if photo.photo_type not in ("asset", "incident"):
        reason = f"photo_type must be asset or incident, got {photo.photo_type}"
        raise InvalidFieldsError({"record_id": reason})

    if photo.withdrawn_at is None:
        photo.withdrawn_at = get_current_time()
        photo.withdrawn_by = user.id
        photo.withdrawal_reason = operation.payload.reason
        context.transaction.mark_changed(assignment)


def delete_photo(context: ChangeContext, operation: DeletePhotoOperation) -> None:
    assignment = get_correctable_assignment(
        context.user, operation.payload.assignment_id
    )
    photo = find_own_evidence(context, assignment, Photo, operation.record_id)
    if photo is None:
        return
    require_deletable(assignment, photo)

    for model in (Attempt, DamageItem):
        db.session.execute(
            update(model)
            .where(model.company_id == photo.company_id, model.photo_id == photo.id)
            .values(photo_id=None)
        )
    remove_child(context, assignment, photo)


def require_deletable(assignment: Assignment, photo: Photo) -> None:
    if photo.remote_id is not None:
        raise DeletionNotAllowedError(f"photo {photo.id} has been uploaded")
    if assignment.recovery is not None:
        raise DeletionNotAllowedError(f"assignment {assignment.id} has a recovery")
    if photo.id in assignment.voided_evidence_ids:
        raise DeletionNotAllowedError(f"a voided recovery uses photo {photo.id}")
    signatures = assignment.signatures
    if any(signature.image_photo_id == photo.id for signature in signatures):
        raise DeletionNotAllowedError(f"a signature uses photo {photo.id}")
    if any(row.signature_photo_id == photo.id for row in assignment.handovers):
        raise DeletionNotAllowedError(f"a handover uses photo {photo.id}")
    property_photo_ids = [row.photo_id for row in assignment.property_items]
    property_photo_ids += [row.photo_id for row in assignment.property_dispositions]
    if photo.id in property_photo_ids:
        raise DeletionNotAllowedError(f"a property record uses photo {photo.id}")
    report = find_child(assignment.condition_reports, photo.report_id)
    if report is not None and report.state == "submitted":
        raise DeletionNotAllowedError(f"a submitted report uses photo {photo.id}")
