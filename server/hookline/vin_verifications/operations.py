"""Handler of the operation that records a VIN comparison."""

from hookline.assignments.evidence import (
    add_evidence,
    find_stored_evidence,
    get_evidence_assignment,
)
from hookline.sync.operation_context import OperationContext
from hookline.sync.operation_schemas import CreateVinVerificationOperation
from hookline.vin_verifications.models import VinVerification


def create_vin_verification(
    context: OperationContext, operation: CreateVinVerificationOperation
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
