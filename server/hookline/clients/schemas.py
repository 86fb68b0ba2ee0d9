"""A client's record, and the requests that change it."""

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


class ClientRecord(ResponseSchema):
    id: str
    name: str
    address: str
    phone: str | None
    email: str | None
    active: bool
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


class ClientPatchRequest(RootModel[ClientChanges]):
    """Only the fields that the user changed."""


class ClientMergeRequest(RequestSchema):
    target_id: RecordId = Field(description="The client that remains")
