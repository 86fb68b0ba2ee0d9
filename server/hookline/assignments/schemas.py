"""An assignment's own record and operations, and the base schemas of its children."""

from datetime import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, BeforeValidator, ConfigDict, Field, with_config
from typing_extensions import TypedDict

from hookline import limits
from hookline.api.schema_types import (
    DeviceTime,
    Identifier,
    Latitude,
    Longitude,
    Name,
    Note,
    RecordId,
    RequestSchema,
    RequiredAddress,
    RequiredIdentifier,
    RequiredName,
    ResponseSchema,
)
from hookline.changes.operations import Operation
from hookline.clock import get_current_time
from hookline.models.assignments import (
    AssetType,
    AssignmentStatus,
    AssignmentType,
    CloseReason,
)


def normalize_vin(value: object) -> object:
    return value.strip().upper() if isinstance(value, str) else value


def validate_year(year: int) -> int:
    max_year = get_current_time().year + 1
    if year > max_year:
        raise ValueError(f"year must be at most {max_year}, got {year}")
    return year


Vin = Annotated[
    str, Field(pattern=r"^[A-HJ-NPR-Z0-9]{17}$"), BeforeValidator(normalize_vin)
]
Year = Annotated[int, Field(ge=limits.MIN_YEAR), AfterValidator(validate_year)]
Plate = Annotated[str, Field(max_length=limits.MAX_PLATE_LENGTH)]
ClientReference = Annotated[
    Identifier, Field(description="If empty, the case number is stored")
]


class AssignmentPayload(RequestSchema):
    case_number: RequiredIdentifier
    client_name: RequiredName
    client_reference: ClientReference = ""
    lienholder_name: Name | None = None
    debtor_name: RequiredName
    address: RequiredAddress
    lat: Latitude | None = None
    lng: Longitude | None = None
    assignment_type: AssignmentType = "involuntary"
    appointment_at: DeviceTime | None = None
    asset_type: AssetType
    make: Identifier = ""
    model: Identifier = ""
    year: Year | None = None
    vin: Vin | None = None
    serial_number: Identifier | None = None
    plate: Plate | None = None
    colour: Identifier | None = None
    notes: Note = ""
    agent_id: RecordId | None = None
    previous_assignment_id: RecordId | None = Field(
        default=None, description="Only for a successor that a restore has lost"
    )


@with_config(RequestSchema.model_config | ConfigDict(extra="forbid"))
class AssignmentChanges(TypedDict, total=False):
    """Only the fields that the user changed. `status_note` goes on the status event."""

    case_number: RequiredIdentifier
    client_name: RequiredName
    client_reference: ClientReference
    lienholder_name: Name | None
    debtor_name: RequiredName
    address: RequiredAddress
    lat: Latitude | None
    lng: Longitude | None
    assignment_type: AssignmentType
    appointment_at: DeviceTime | None
    asset_type: AssetType
    make: Identifier
    model: Identifier
    year: Year | None
    vin: Vin | None
    serial_number: Identifier | None
    plate: Plate | None
    colour: Identifier | None
    notes: Note
    agent_id: RecordId | None
    status: AssignmentStatus
    status_note: Note
    close_reason: CloseReason


class AssignmentPath(RequestSchema):
    assignment_id: str


class AssignmentRecord(ResponseSchema):
    id: str
    company_id: str
    case_number: str
    client_id: str
    client_name: str
    client_reference: str
    lienholder_name: str | None
    debtor_name: str
    address: str
    lat: float | None
    lng: float | None
    zip_lat: float | None
    zip_lng: float | None
    assignment_type: AssignmentType
    appointment_at: datetime | None
    asset_type: AssetType
    make: str
    model: str
    year: int | None
    vin: str | None
    serial_number: str | None
    plate: str | None
    colour: str | None
    notes: str
    agent_id: str | None
    previous_assignment_id: str | None = Field(
        description="The closed assignment that this one reopens"
    )
    status: AssignmentStatus
    close_reason: CloseReason | None
    version: int
    created_at: datetime
    updated_at: datetime
    updated_by: str
    updated_by_device_id: str | None
    previous_author_version: int = Field(
        description="The last version by another user or device than the current one's"
    )
    client_confirmed_active_at: datetime | None = Field(
        description="When a file last listed it as active. Causes no pull by itself."
    )
    closed_at: datetime | None
    change_sequence: int


class CreateAssignmentOperation(Operation):
    table: Literal["assignments"]
    op: Literal["create"]
    payload: AssignmentPayload


class UpdateAssignmentOperation(Operation):
    table: Literal["assignments"]
    op: Literal["update"]
    version: int = Field(ge=0, description="The version shown when the form opened")
    payload: AssignmentChanges


class DeleteAssignmentOperation(Operation):
    table: Literal["assignments"]
    op: Literal["delete"]
    version: int | None = Field(
        default=None,
        ge=1,
        description="The version shown to the user. If absent, it is the first.",
    )


class EvidencePayload(RequestSchema):
    assignment_id: RecordId


class VisitPayload(EvidencePayload):
    run_list_id: RecordId | None = None


class ChildRecord(ResponseSchema):
    id: str
    assignment_id: str


class EvidenceRecord(ChildRecord):
    received_at: datetime


class VisitRecord(EvidenceRecord):
    run_list_id: str | None


class EvidenceOperation(Operation):
    payload: EvidencePayload
