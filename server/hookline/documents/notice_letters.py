"""Everything that a notice prints, detached from the database."""

from datetime import date
from hashlib import sha256

from pydantic import BaseModel

from hookline.assignments.address_parsing import parse_locality
from hookline.assignments.asset_description import describe_asset
from hookline.assignments.client_lookup import find_client
from hookline.assignments.lot_state import find_lot_placement
from hookline.assignments.notice_state import get_jurisdiction, list_tow_records
from hookline.clock import get_current_time
from hookline.database import db
from hookline.documents.formatting import format_phone, format_position, format_time
from hookline.documents.locations import describe_position
from hookline.documents.property import find_inventory_lot_id
from hookline.documents.service import NothingToReportError
from hookline.lots.property_dispositions import get_property_retention_end
from hookline.models.accounts import Company, User
from hookline.models.assignments import Assignment
from hookline.models.lots import PropertyDisposition, PropertyItem
from hookline.models.notices import Notice, NoticeType
from hookline.models.storage_lots import StorageLot
from hookline.towing.jurisdictions import get_effective_rule, get_tow_time
from hookline.zones.matching import Coordinates

OUTCOME_LABELS = {
    "returned": "Returned to",
    "handed_to_police": "Handed to",
    "disposed": "Disposed of",
}


class Party(BaseModel):
    name: str
    address: str = ""
    phone: str | None = None
    detail: str = ""

    def list_address_lines(self) -> list[str]:
        """Start the last line at the city."""
        city = parse_locality(self.address).city
        index = self.address.lower().rfind(city.lower()) if city else 0
        if index <= 0:
            return self.address.splitlines()
        street = self.address[:index].rstrip(", \n")
        return [*street.splitlines(), self.address[index:]]

    def list_contact_lines(self) -> list[str]:
        phone = format_phone(self.phone) if self.phone else ""
        return [self.address, phone, self.detail]


class Inventory(BaseModel):
    author_name: str
    time_text: str
    # Each item's description, then its outcome if it has one.
    items: list[list[str]]
    # None once no item is held.
    retention_end_text: str | None
    lot: Party | None


class NoticeLetter(BaseModel):
    notice_type: NoticeType
    issue_date: date
    recipient_lines: list[str]
    return_address_lines: list[str]
    company: Party
    legal_owner: Party
    debtor_name: str
    case_number: str
    asset_description: str
    identifiers_by_label: dict[str, str | None]
    tow_time_text: str
    tow_location_lines: list[str]
    storage: Party | None
    police_call_lines: list[str]
    inventory: Inventory | None
    statutory_text: str

    def compute_sha256(self) -> str:
        return sha256(self.model_dump_json().encode()).hexdigest()


def build_letter(notice: Notice, recipient: Party) -> NoticeLetter:
    assignment, jurisdiction = notice.assignment, get_jurisdiction(notice)
    company = db.session.get_one(Company, assignment.company_id)
    rule = get_effective_rule(company.id, jurisdiction.state_code)
    time_zone, towed_at = jurisdiction.time_zone, get_tow_time(jurisdiction)
    licence_number = rule.licence_number or company.licence_number
    sender = Party(
        name=company.name,
        address=company.address,
        phone=company.office_phone,
        detail=licence_number and f"License {licence_number}",
    )
    texts_by_type = {
        "police": rule.police_notice_text,
        "seizure": rule.seizure_notice_text,
        "inventory": rule.inventory_notice_text,
    }
    is_for_police = notice.notice_type == "police"
    is_inventory = notice.notice_type == "inventory"
    return NoticeLetter(
        notice_type=notice.notice_type,
        issue_date=get_current_time().astimezone(towed_at.tzinfo).date(),
        recipient_lines=[recipient.name, *recipient.list_address_lines()],
        return_address_lines=sender.list_address_lines(),
        company=sender,
        legal_owner=get_legal_owner(assignment),
        debtor_name=assignment.debtor_name,
        case_number=assignment.case_number,
        asset_description=", ".join(
            filter(None, [describe_asset(assignment), assignment.colour])
        ),
        identifiers_by_label={
            "VIN": assignment.vin,
            "Serial number": assignment.serial_number,
            "Plate": assignment.plate,
        },
        tow_time_text=format_time(towed_at, time_zone),
        tow_location_lines=list_tow_location_lines(notice),
        storage=find_vehicle_storage(assignment) if is_for_police else None,
        police_call_lines=list_call_lines(notice, time_zone) if is_for_police else [],
        inventory=build_inventory(notice, time_zone) if is_inventory else None,
        statutory_text=texts_by_type[notice.notice_type] or "",
    )


def get_legal_owner(assignment: Assignment) -> Party:
    """A lienholder has an address and phone only if it is also a client."""
    name = assignment.lienholder_name or assignment.client_name
    client = find_client(assignment.company_id, name)
    if client is None:
        return Party(name=name)
    return Party(name=client.name, address=client.address, phone=client.phone)


def list_tow_location_lines(notice: Notice) -> list[str]:
    """Return only what was recorded: a vehicle is often taken away from its address."""
    records = list_tow_records(notice.assignment, notice.tow_id)
    text = next((row.location_text for row in records if row.location_text), "")
    for row in records:
        if row.lat is not None and row.lng is not None:
            name = text or describe_position(
                Coordinates(row.lat, row.lng), addresses=[]
            )
            return list(
                filter(None, [name, f"GPS {format_position(row.lat, row.lng)}"])
            )
    return [text] if text else []


def describe_lot(lot_id: str) -> Party:
    lot = db.session.get_one(StorageLot, lot_id)
    address = "" if lot.address == lot.name else lot.address
    return Party(name=lot.name, address=address, phone=lot.phone, detail=lot.hours)


def find_vehicle_storage(assignment: Assignment) -> Party | None:
    if placement := find_lot_placement(assignment):
        return describe_lot(placement.event.storage_lot_id)
    recovery = assignment.recovery
    return Party(name=recovery.storage_destination) if recovery else None


def list_call_lines(notice: Notice, time_zone: str) -> list[str]:
    calls = notice.assignment.police_notifications
    call = next(
        (row for row in calls[::-1] if row.tow_id in (None, notice.tow_id)), None
    )
    if call is None:
        return []
    return [
        format_time(call.notified_at, time_zone),
        ", ".join(filter(None, [call.agency, call.officer])),
        call.reference and f"Reference {call.reference}",
    ]


def build_inventory(notice: Notice, time_zone: str) -> Inventory:
    assignment = notice.assignment
    inventories = [
        row for row in assignment.property_inventories if row.tow_id == notice.tow_id
    ]
    if not inventories:
        raise NothingToReportError(assignment.id, "inventory")
    dispositions_by_item_id = {
        item_id: disposition
        for disposition in reversed(assignment.property_dispositions)
        for item_id in disposition.item_ids
    }
    rows = [
        (item, dispositions_by_item_id.get(item.id))
        for item in assignment.property_items
    ]
    retention_end = min(
        (get_property_retention_end(item) for item, outcome in rows if not outcome),
        default=None,
    )
    lot_id = find_inventory_lot_id(assignment)
    return Inventory(
        author_name=db.session.get_one(User, inventories[-1].created_by).display_name,
        time_text=format_time(inventories[-1].taken_at, time_zone),
        items=[
            describe_item(item, disposition, time_zone)
            for item, disposition in rows
            if disposition is None or disposition.outcome != "voided"
        ],
        retention_end_text=format_time(retention_end, time_zone)
        if retention_end
        else None,
        lot=describe_lot(lot_id) if lot_id else None,
    )


def describe_item(
    item: PropertyItem, disposition: PropertyDisposition | None, time_zone: str
) -> list[str]:
    texts = [item.description, f"Quantity {item.quantity}" if item.quantity > 1 else ""]
    if disposition is None:
        return texts
    outcome = f"{OUTCOME_LABELS[disposition.outcome]} {disposition.recipient_name}"
    return [*texts, outcome.strip(), format_time(disposition.at, time_zone)]
