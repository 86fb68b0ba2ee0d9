from datetime import datetime

from hookline.api.schema_types import (
    RecordId,
    RequestSchema,
    RequiredIdentifier,
    ResponseSchema,
)
from hookline.users.field_types import NewPassword, Username
from hookline.users.models import UserRole
from hookline.users.schemas import ContactDetails


class InvitationPath(RequestSchema):
    invitation_id: RecordId


class InvitationRequest(ContactDetails):
    role: UserRole


class InvitationAcceptanceRequest(RequestSchema):
    code: RequiredIdentifier
    username: Username
    password: NewPassword


class InvitationRecord(ResponseSchema):
    id: str
    display_name: str
    email: str
    phone: str
    role: UserRole
    sent_at: datetime
    expires_at: datetime


class InvitationListResponse(ResponseSchema):
    invitations: list[InvitationRecord]
