"""Check seeded recoveries in, take their inventories, and release the older ones."""

from datetime import timedelta

from sqlalchemy import select

from dev.server.seed.accounts import MANAGER_USERNAME
from dev.server.seed.device import SeedDevice
from dev.server.seed.pictures.signature import draw_signature
from hookline.assignments.release_state import count_holds
from hookline.database import db
from hookline.models.accounts import Company
from hookline.models.assignments import Assignment
from hookline.models.towing import Recovery

SPACES_BY_CASE_NUMBER = {
    "27-01048": "C2",
    "27-01054": "A3",
    "27-01057": "A12",
    "27-01061": "B1",
    "27-01063": "B7",
    "27-01069": "B4",
    "27-01072": "C9",
    "27-01074": "A5",
    "27-01081": "B2",
}
RECIPIENT_TYPES_BY_CASE_NUMBER = {"27-01069": "debtor", "27-01074": "transporter"}
TRANSPORTER_NAME = "Example Transport"
DRIVER_NAME = "Hollis Crane"
# A vehicle that was recovered longer ago than this has been handed over.
MAX_STORED_AGE = timedelta(days=16)


def store_recovered_vehicles(devices: dict[str, SeedDevice]) -> None:
    devices_by_user_id = {device.user.id: device for device in devices.values()}
    manager_device = devices[MANAGER_USERNAME]
    statement = (
        select(Recovery).join(Recovery.assignment).order_by(Assignment.case_number)
    )
    for bin_number, recovery in enumerate(db.session.scalars(statement).all(), 1):
        case_number = recovery.assignment.case_number
        is_released = (
            manager_device.clock.seeded_at - recovery.received_at > MAX_STORED_AGE
        )
        if is_released or case_number in SPACES_BY_CASE_NUMBER:
            store_vehicle(devices_by_user_id[recovery.created_by], recovery, bin_number)
        if is_released:
            hand_over_vehicle(manager_device, recovery, stay_days=2 + bin_number % 5)
        elif recipient_type := RECIPIENT_TYPES_BY_CASE_NUMBER.get(case_number):
            authorize_release(manager_device, recovery, recipient_type)


def store_vehicle(device: SeedDevice, recovery: Recovery, bin_number: int) -> None:
    assignment = recovery.assignment
    report = assignment.condition_reports[-1]
    lots = db.session.get_one(Company, recovery.company_id).lots
    lot = next(lot for lot in lots if lot.label == recovery.storage_destination)
    references = {"assignment_id": assignment.id, "tow_id": recovery.tow_id}
    device.clock.time = recovery.received_at
    check_in = {
        "event_type": "check_in",
        "at": device.clock.advance_minutes(50),
        "storage_lot_id": lot.id,
        "space": SPACES_BY_CASE_NUMBER.get(assignment.case_number, "D1"),
        "key_count": 2 if report.keys_present else 0,
    }
    device.enqueue_create("custody_events", references | check_in)
    for description in report.property_list.splitlines():
        item = {"description": description, "bin": str(bin_number)}
        device.enqueue_create("property_items", {"assignment_id": assignment.id} | item)
    taken_at = device.clock.advance_minutes(10)
    device.enqueue_create("property_inventories", references | {"taken_at": taken_at})
    device.flush_queue()


def authorize_release(
    device: SeedDevice, recovery: Recovery, recipient_type: str
) -> str:
    assignment = recovery.assignment
    device.clock.time = recovery.received_at + timedelta(hours=2)
    is_debtor = recipient_type == "debtor"
    authorization = {
        "assignment_id": assignment.id,
        "tow_id": recovery.tow_id,
        "recipient_type": recipient_type,
        "recipient_name": assignment.debtor_name if is_debtor else TRANSPORTER_NAME,
        "reference": f"R-{assignment.case_number[-5:]}",
        "expires_on": device.clock.time.date() + timedelta(weeks=2),
        "known_hold_count": count_holds(assignment),
    }
    authorization_id = device.enqueue_create(
        "release_authorizations", authorization, version=assignment.version
    )
    device.flush_queue()
    return authorization_id


def hand_over_vehicle(device: SeedDevice, recovery: Recovery, stay_days: int) -> None:
    authorization_id = authorize_release(device, recovery, "transporter")
    assignment = recovery.assignment
    [check_in] = assignment.custody_events
    device.clock.time += timedelta(days=stay_days, hours=8)
    signature = {
        "assignment_id": assignment.id,
        "photo_type": "signature",
        "taken_at": device.clock.time,
    }
    signature_photo_id = device.enqueue_create("photos", signature)
    device.enqueue_upload(signature_photo_id, draw_signature(DRIVER_NAME))
    handover: dict[str, object] = {
        "assignment_id": assignment.id,
        "tow_id": recovery.tow_id,
        "at": device.clock.time,
        "confirmed_at": device.clock.time,
        "storage_lot_id": check_in.storage_lot_id,
        "key_count": check_in.key_count,
        "authorization_id": authorization_id,
        "recipient_type": "transporter",
        "recipient_name": DRIVER_NAME,
        "id_document_type": "drivers_license",
        "asset_check_method": "vin_scanned",
        "observed_identifier": assignment.vin,
        "signature_photo_id": signature_photo_id,
        "photo_ids": [],
    }
    device.enqueue_create("handovers", handover)
    device.flush_queue()
