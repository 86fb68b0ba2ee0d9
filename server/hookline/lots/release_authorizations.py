"""Record and revoke the client's authorization to release a vehicle."""

from datetime import date, datetime
from typing import Annotated, Literal

from pydantic import Field

from hookline.access.visibility import get_visible_assignment, require_manager
from hookline.api.errors import NotFoundError
from hookline.api.schema_types import Note, RecordId, RequiredIdentifier, RequiredName
from hookline.assignments.children import find_child
from hookline.assignments.evidence import find_stored_evidence
from hookline.assignments.late_holds import flag_hold_after_handover
from hookline.assignments.release_state import count_holds
from hookline.assignments.revisions import get_last_foreign_version
from hookline.assignments.schemas import (
    EvidenceOperation,
    EvidencePayload,
    EvidenceRecord,
)
from hookline.changes.transaction import ChangeContext
from hookline.clock import get_current_time
from hookline.lots.records import add_lot_record, get_towed_assignment
from hookline.models.assignments import Assignment
from hookline.models.releases import RecipientType, ReleaseAuthorization


class ReleaseAuthorizationPayload(EvidencePayload):
    tow_id: RecordId
    recipient_type: RecipientType
    recipient_name: RequiredName
    reference: RequiredIdentifier
    expires_on: date = Field(
        ge=date(2000, 1, 1), description="The last valid day in the company's time zone"
    )
    known_hold_count: int = Field(
        ge=0,
        description="How many OnHold status events, restrictions, `hold_after_close` "
        "notes, revoked authorizations and `reversal` custody events the phone had",
    )


class ReleaseAuthorizationRecord(EvidenceRecord):
    created_by: str
    tow_id: str
    recipient_type: RecipientType
    recipient_name: str
    reference: str
    expires_on: date
    known_hold_count: int
    is_from_other_epoch: bool
    revoked_at: datetime | None
    revoked_by: str | None
    revocation_reason: str


class CreateReleaseAuthorizationOperation(EvidenceOperation):
    table: Literal["release_authorizations"]
    op: Literal["create"]
    version: int = Field(ge=0, description="The assignment's version shown to the user")
    payload: ReleaseAuthorizationPayload


class AuthorizationRevocationPayload(EvidencePayload):
    reason: Annotated[Note, Field(min_length=1)]


class RevokeReleaseAuthorizationOperation(EvidenceOperation):
    table: Literal["release_authorizations"]
    op: Literal["update"]
    payload: AuthorizationRevocationPayload


def create_authorization(
    context: ChangeContext, operation: CreateReleaseAuthorizationOperation
) -> None:
    """One that is invalid on arrival is stored too, since a handover may name it."""
    require_manager(context.user)
    if find_stored_evidence(context, ReleaseAuthorization, operation):
        return
    assignment = get_towed_assignment(context, operation.payload.assignment_id)
    authorization = ReleaseAuthorization(
        id=operation.record_id,
        is_from_other_epoch=operation.epoch != context.transaction.epoch,
        known_hold_count=count_known_holds(context, assignment, operation),
        **operation.payload.model_dump(exclude={"known_hold_count"}),
    )
    add_lot_record(context, assignment, authorization)


def count_known_holds(
    context: ChangeContext,
    assignment: Assignment,
    operation: CreateReleaseAuthorizationOperation,
) -> int:
    """The phone's count includes its queued holds, which may not have been stored.

    Such a hold must cover neither a future one nor one that the phone has not seen.
    """
    is_stale = operation.version < get_last_foreign_version(context, assignment)
    is_closed_on_hold = (
        assignment.status == "Closed"
        and assignment.status_events[-1].from_status == "OnHold"
    )
    if is_stale and (assignment.status == "OnHold" or is_closed_on_hold):
        return 0
    return min(operation.payload.known_hold_count, count_holds(assignment))


def revoke_authorization(
    context: ChangeContext, operation: RevokeReleaseAuthorizationOperation
) -> None:
    require_manager(context.user)
    payload = operation.payload
    assignment = get_visible_assignment(context.user, payload.assignment_id)
    authorization = find_child(assignment.release_authorizations, operation.record_id)
    if authorization is None:
        raise NotFoundError(operation.table, operation.record_id)
    if authorization.revoked_at is None:
        authorization.revoked_at = get_current_time()
        authorization.revoked_by = context.user.id
        authorization.revocation_reason = payload.reason
        context.transaction.mark_changed(assignment)
        flag_hold_after_handover(context, assignment, payload.reason)
