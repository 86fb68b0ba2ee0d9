"""A client's record, and the requests that change it."""

from typing import Annotated

from pydantic import ConfigDict, Field, RootModel, with_config
from typing_extensions import TypedDict

from hookline.accounts.field_types import EmailAddress, PhoneNumber
from hookline.api.schema_types import (
    Address,
    RecordId,
    RequestSchema,
    RequiredName,
    ResponseSchema,
)

MAX_UPDATE_INTERVAL_DAYS = 30


class ClientRecord(ResponseSchema):
    id: str
    name: str
    address: str
    phone: str | None
    email: str | None
    active: bool
    update_interval_days: int | None
    gets_hook_emails: bool
    gets_report_emails: bool
    merged_into_id: str | None = Field(
        description="If set, this record is only a former name of that client"
    )
    change_sequence: int


class ClientPath(RequestSchema):
    client_id: RecordId


class ClientCreationRequest(RequestSchema):
    name: RequiredName
    address: Address = ""
    phone: PhoneNumber | None = None
    email: EmailAddress | None = None


@with_config(RequestSchema.model_config | ConfigDict(extra="forbid"))
class ClientChanges(TypedDict, total=False):
    name: RequiredName
    address: Address
    phone: PhoneNumber | None
    email: EmailAddress | None
    active: bool
    update_interval_days: (
        Annotated[int, Field(ge=1, le=MAX_UPDATE_INTERVAL_DAYS)] | None
    )
    gets_hook_emails: bool
    gets_report_emails: bool


class ClientPatchRequest(RootModel[ClientChanges]):
    """Only the fields that the user changed."""


class ClientMergeRequest(RequestSchema):
    target_id: RecordId = Field(description="The client that remains")
