"""Signatures, whose images are photos."""

from datetime import datetime
from typing import Literal

from hookline.api.errors import InvalidFieldsError
from hookline.api.schema_types import DeviceTime, Note, RecordId, RequiredName
from hookline.assignments.children import get_referenced_child
from hookline.assignments.evidence import (
    add_evidence,
    find_stored_evidence,
    get_evidence_assignment,
)
from hookline.assignments.schemas import (
    EvidenceOperation,
    EvidencePayload,
    EvidenceRecord,
)
from hookline.changes.transaction import ChangeContext
from hookline.models.evidence import Signature, SignerRole


class SignaturePayload(EvidencePayload):
    signer_name: RequiredName
    signer_role: SignerRole
    image_photo_id: RecordId
    signed_at: DeviceTime
    is_for_report: bool = False
    surrender_statement: Note = ""


class SignatureRecord(EvidenceRecord):
    created_by: str
    signer_name: str
    signer_role: SignerRole
    image_photo_id: str
    signed_at: datetime
    is_for_report: bool
    surrender_statement: str


class CreateSignatureOperation(EvidenceOperation):
    table: Literal["signatures"]
    op: Literal["create"]
    payload: SignaturePayload


def create_signature(
    context: ChangeContext, operation: CreateSignatureOperation
) -> None:
    if find_stored_evidence(context, Signature, operation):
        return
    payload = operation.payload
    assignment = get_evidence_assignment(context, operation)
    image = get_referenced_child(
        assignment.photos, payload.image_photo_id, field="image_photo_id"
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
