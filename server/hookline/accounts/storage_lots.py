"""A company's storage lots. Phones read them from the company's record."""

from typing import Annotated

from flask import Response
from pydantic import ConfigDict, Field, RootModel, with_config
from typing_extensions import TypedDict

from hookline import limits
from hookline.access.authentication import get_current_user
from hookline.access.blueprints import create_manager_blueprint
from hookline.access.visibility import get_visible_storage_lot
from hookline.accounts.field_types import PhoneNumber
from hookline.api.errors import ApiError, DuplicateNameError, ErrorResponse
from hookline.api.responses import create_json_response
from hookline.api.schema_types import (
    Address,
    RecordId,
    RequestSchema,
    RequiredAddress,
    ResponseSchema,
)
from hookline.assignments.address_parsing import parse_locality
from hookline.changes.transaction import begin_company_transaction
from hookline.database import db
from hookline.models.accounts import Company, User
from hookline.models.storage_lots import StorageLot

MAX_STORAGE_LOT_COUNT = 50
MAX_REMOVED_LOT_COUNT = 500

blueprint = create_manager_blueprint("storage_lots")

OpeningHours = Annotated[str, Field(max_length=limits.MAX_CAPTION_LENGTH)]


class StorageLotRecord(ResponseSchema):
    id: str
    name: str
    address: str
    label: str = Field(description="Name and address, as in `storage_destination`")
    phone: str | None
    hours: str
    lat: float | None = Field(description="The centroid of its ZIP code or city")
    lng: float | None
    active: bool = Field(description="False once the lot has been removed")


class StorageLotPath(RequestSchema):
    storage_lot_id: RecordId


class StorageLotCreationRequest(RequestSchema):
    name: RequiredAddress
    address: Address = ""
    phone: PhoneNumber | None = None
    hours: OpeningHours = ""


@with_config(RequestSchema.model_config | ConfigDict(extra="forbid"))
class StorageLotChanges(TypedDict, total=False):
    name: RequiredAddress
    address: Address
    phone: PhoneNumber | None
    hours: OpeningHours
    active: bool


class StorageLotPatchRequest(RootModel[StorageLotChanges]):
    """Only the fields that the user changed."""


def add_lot(company: Company, request: StorageLotCreationRequest) -> StorageLot:
    lot = StorageLot(position=len(company.lots), active=True, **dict(request))
    update_coordinates(lot)
    company.lots.append(lot)
    return lot


def update_coordinates(lot: StorageLot) -> None:
    locality = parse_locality(lot.address)
    lot.lat, lot.lng = locality.centroid_lat, locality.centroid_lng


def parse_lot_label(label: str) -> StorageLotCreationRequest:
    """Invert `StorageLot.label`. A label that starts with a digit is an address."""
    name, _, address = label.partition(", ")
    if label[0].isdigit() or not name:
        name = address = label
    return StorageLotCreationRequest(name=name, address=address)


def replace_lots(company: Company, labels: list[str]) -> None:
    """Make the lots with `labels` the active ones, in that order."""
    lots_by_label = {
        lot.label: lot for lot in sorted(company.lots, key=lambda lot: lot.active)
    }
    active_lots = [
        lots_by_label.get(label) or add_lot(company, parse_lot_label(label))
        for label in labels
    ]
    company.lots = active_lots + [lot for lot in company.lots if lot not in active_lots]
    for position, lot in enumerate(company.lots):
        lot.position = position
        lot.active = position < len(active_lots)
    validate_lot_counts(company)


def validate_lot_counts(company: Company) -> None:
    active_count = len(company.storage_lots)
    removed_count = len(company.lots) - active_count
    if active_count > MAX_STORAGE_LOT_COUNT or removed_count > MAX_REMOVED_LOT_COUNT:
        raise ApiError(
            "limit_exceeded",
            f"expected at most {MAX_STORAGE_LOT_COUNT} active and "
            f"{MAX_REMOVED_LOT_COUNT} removed lots, got {active_count} and "
            f"{removed_count}",
        )


def require_unique_name(company: Company, lot: StorageLot) -> None:
    names = [row.name.casefold() for row in company.lots if row.active]
    if names.count(lot.name.casefold()) > 1:
        raise DuplicateNameError(lot.name, "is the name of another lot")


def create_lot(manager: User, request: StorageLotCreationRequest) -> StorageLot:
    with begin_company_transaction(manager.company_id) as transaction:
        company = db.session.get_one(Company, manager.company_id)
        lot = add_lot(company, request)
        require_unique_name(company, lot)
        validate_lot_counts(company)
        transaction.mark_changed(company)
    return lot


def update_lot(manager: User, lot_id: str, changes: StorageLotChanges) -> StorageLot:
    with begin_company_transaction(manager.company_id) as transaction:
        company = db.session.get_one(Company, manager.company_id)
        lot = get_visible_storage_lot(manager, lot_id)
        for field_name, value in changes.items():
            setattr(lot, field_name, value)
        update_coordinates(lot)
        if "name" in changes or changes.get("active"):
            require_unique_name(company, lot)
        validate_lot_counts(company)
        transaction.mark_changed(company)
    return lot


@blueprint.post("/storage-lots", responses={200: StorageLotRecord, 409: ErrorResponse})
def add_storage_lot(body: StorageLotCreationRequest) -> Response:
    """Add a lot to the caller's company."""
    lot = create_lot(get_current_user(), body)
    return create_json_response(StorageLotRecord.model_validate(lot))


@blueprint.patch(
    "/storage-lots/<storage_lot_id>",
    responses={200: StorageLotRecord, 409: ErrorResponse},
)
def change_storage_lot(path: StorageLotPath, body: StorageLotPatchRequest) -> Response:
    """Change the given fields. `active` false removes the lot from the choices."""
    lot = update_lot(get_current_user(), path.storage_lot_id, body.root)
    return create_json_response(StorageLotRecord.model_validate(lot))
