"""Handler of the operation that adds a signature."""

from hookline.api.errors import InvalidFieldsError
from hookline.assignments.children import get_referenced_child
from hookline.assignments.evidence import (
    add_evidence,
    find_stored_evidence,
    get_evidence_assignment,
)
from hookline.photos.models import Photo
from hookline.signatures.models import Signature
from hookline.sync.operation_context import OperationContext
from hookline.sync.operation_schemas import CreateSignatureOperation


def create_signature(
    context: OperationContext, operation: CreateSignatureOperation
) -> None:
    if find_stored_evidence(context, Signature, operation):
        return
    payload = operation.payload
    assignment = get_evidence_assignment(context, operation)
    image = get_referenced_child(
        assignment, Photo, payload.image_photo_id, field="image_photo_id"
    )
    if image.photo_type != "signature":
        raise InvalidFieldsError(
            {"image_photo_id": f"photo_type must be signature, got {image.photo_type}"}
        )

    if image.created_by != context.user.id:
        raise InvalidFieldsError(
            {"image_photo_id": f"photo {image.id} has another author"}
        )
    signature = Signature(
        id=operation.record_id, created_by=context.user.id, **dict(payload)
    )
    add_evidence(context, assignment, signature)
