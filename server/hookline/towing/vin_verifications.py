"""Comparisons of a scanned or typed VIN with the assignment's."""

from datetime import datetime
from typing import Literal

from pydantic import Field

from hookline.api.schema_types import DeviceTime
from hookline.assignments.custody_flags import flag_vin_mismatch
from hookline.assignments.evidence import (
    add_evidence,
    find_stored_evidence,
    get_evidence_assignment,
)
from hookline.assignments.schemas import (
    EvidenceOperation,
    EvidencePayload,
    EvidenceRecord,
    Vin,
)
from hookline.changes.transaction import ChangeContext
from hookline.models.towing import VinEntryMethod, VinVerification


class VinVerificationPayload(EvidencePayload):
    method: VinEntryMethod
    observed_vin: str = Field(
        pattern=r"^[A-HJ-NPR-Z0-9]{6,17}$", description="A whole VIN or its suffix"
    )
    expected_vin: Vin
    at: DeviceTime


class VinVerificationRecord(EvidenceRecord):
    created_by: str
    method: VinEntryMethod
    observed_vin: str
    expected_vin: str
    is_match: bool
    at: datetime


class CreateVinVerificationOperation(EvidenceOperation):
    table: Literal["vin_verifications"]
    op: Literal["create"]
    payload: VinVerificationPayload


def create_vin_verification(
    context: ChangeContext, operation: CreateVinVerificationOperation
) -> None:
    if find_stored_evidence(context, VinVerification, operation):
        return
    payload = operation.payload
    assignment = get_evidence_assignment(context, operation)
    verification = VinVerification(
        id=operation.record_id,
        created_by=context.user.id,
        is_match=payload.expected_vin.endswith(payload.observed_vin),
        **dict(payload),
    )
    add_evidence(context, assignment, verification)
    flag_vin_mismatch(context, assignment)
