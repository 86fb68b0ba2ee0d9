"""Handlers of the operations on photo records. The files arrive separately."""

from sqlalchemy import update

from hookline.api.errors import NotFoundError
from hookline.assignments.children import (
    find_child,
    has_children,
    list_children,
    remove_child,
)
from hookline.assignments.evidence import (
    add_evidence,
    find_own_evidence,
    find_stored_evidence,
    get_evidence_assignment,
)
from hookline.assignments.models import Assignment
from hookline.attempts.models import Attempt
from hookline.condition_reports.models import ConditionReport, DamageItem
from hookline.database.base import db
from hookline.photos.models import Photo
from hookline.recoveries.models import Recovery
from hookline.signatures.models import Signature
from hookline.sync.errors import DeletionNotAllowedError
from hookline.sync.operation_context import OperationContext
from hookline.sync.operation_schemas import (
    CreatePhotoOperation,
    DeletePhotoOperation,
    UpdatePhotoOperation,
)


def create_photo(context: OperationContext, operation: CreatePhotoOperation) -> None:
    if find_stored_evidence(context, Photo, operation):
        return
    assignment = get_evidence_assignment(context, operation)
    photo = Photo(
        id=operation.record_id, created_by=context.user.id, **dict(operation.payload)
    )
    add_evidence(context, assignment, photo)


def update_caption(context: OperationContext, operation: UpdatePhotoOperation) -> None:
    assignment = context.get_assignment(operation.payload.assignment_id)
    photo = find_own_evidence(context, assignment, Photo, operation.record_id)
    if photo is None:
        raise NotFoundError(operation.table, operation.record_id)
    photo.caption = operation.payload.caption
    context.transaction.mark_changed(assignment)


def delete_photo(context: OperationContext, operation: DeletePhotoOperation) -> None:
    assignment = context.get_assignment(operation.payload.assignment_id)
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
    if has_children(assignment, Recovery):
        raise DeletionNotAllowedError(f"assignment {assignment.id} has a recovery")
    signatures = list_children(assignment, Signature)
    if any(signature.image_photo_id == photo.id for signature in signatures):
        raise DeletionNotAllowedError(f"a signature uses photo {photo.id}")
    report = find_child(assignment, ConditionReport, photo.report_id)
    if report is not None and report.state == "submitted":
        raise DeletionNotAllowedError(f"a submitted report uses photo {photo.id}")
