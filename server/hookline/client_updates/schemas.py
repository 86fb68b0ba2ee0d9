"""The requests and responses of client updates and e-mails."""

from datetime import datetime
from typing import Annotated, Literal

from pydantic import AwareDatetime, Field

from hookline.api.schema_types import Note, RecordId, RequestSchema, ResponseSchema
from hookline.client_updates.drafts import MAX_DRAFT_COUNT
from hookline.models.client_updates import (
    DIGEST_LENGTH,
    ClientEmailKind,
    ClientEmailReason,
    ClientEmailStatus,
)

Digest = Annotated[str, Field(min_length=DIGEST_LENGTH, max_length=DIGEST_LENGTH)]


class ClientUpdateDraft(ResponseSchema):
    id: str
    assignment_id: str
    client_id: str
    case_number: str
    debtor_name: str
    asset_description: str
    due_at: datetime
    due_in_days: int = Field(description="In the company's time zone; negative if late")
    text: str = Field(description="What the client will read")
    text_digest: str
    generated_text: str
    source_digest: str = Field(description="The digest of `generated_text`")
    is_edit_outdated: bool = Field(
        description="`generated_text` changed after the edit, which blocks approval"
    )


class ClientUpdateDraftsResponse(ResponseSchema):
    drafts: list[ClientUpdateDraft]


class ClientUpdateSummary(ResponseSchema):
    draft_count: int
    overdue_count: int
    action_required_email_count: int


class ClientUpdatePath(RequestSchema):
    update_id: RecordId


class ClientUpdateEditRequest(RequestSchema):
    text: Annotated[Note, Field(min_length=1)]
    source_digest: Digest = Field(description="That of the draft which was edited")


class ApprovedDraft(RequestSchema):
    id: RecordId
    text_digest: Digest


class ClientUpdateApprovalRequest(RequestSchema):
    drafts: list[ApprovedDraft] = Field(min_length=1, max_length=MAX_DRAFT_COUNT)


class ClientUpdateApprovalResponse(ResponseSchema):
    approved_count: int
    email_count: int


class ClientEmailRecord(ResponseSchema):
    id: str
    client_id: str
    kind: ClientEmailKind
    assignment_id: str | None
    case_number: str | None
    update_count: int
    recipient: str | None
    status: ClientEmailStatus
    reason: ClientEmailReason | None
    smtp_reply: str
    status_changed_at: datetime
    is_action_required: bool


class ClientEmailsResponse(ResponseSchema):
    emails: list[ClientEmailRecord]


class ApprovedUpdate(ResponseSchema):
    id: str
    case_number: str
    text: str


class ApprovedUpdatesResponse(ResponseSchema):
    updates: list[ApprovedUpdate]


class ClientEmailPath(RequestSchema):
    email_id: RecordId


class ClientEmailActionRequest(RequestSchema):
    action: Literal["send", "cancel", "mark_received"]
    status_changed_at: AwareDatetime = Field(
        description="As last read. If it has changed since, the action is ignored."
    )


class ClientEmailActionResponse(ResponseSchema):
    is_applied: bool
