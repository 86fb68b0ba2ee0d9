"""Check some seeded recoveries in, take their inventories and authorize releases."""

from datetime import timedelta

from sqlalchemy import select

from dev.server.seed.device import SeedDevice
from hookline.assignments.release_state import count_holds
from hookline.clock import get_current_time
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


def store_recovered_vehicles(devices: dict[str, SeedDevice]) -> None:
    devices_by_user_id = {device.user.id: device for device in devices.values()}
    statement = (
        select(Recovery)
        .join(Recovery.assignment)
        .where(Assignment.case_number.in_(SPACES_BY_CASE_NUMBER))
        .order_by(Assignment.case_number)
    )
    for bin_number, recovery in enumerate(db.session.scalars(statement).all(), 1):
        store_vehicle(devices_by_user_id[recovery.created_by], recovery, bin_number)
        if recovery.assignment.case_number in RECIPIENT_TYPES_BY_CASE_NUMBER:
            authorize_release(devices, recovery)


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
        "space": SPACES_BY_CASE_NUMBER[assignment.case_number],
        "key_count": 2 if report.keys_present else 0,
    }
    device.enqueue_create("custody_events", references | check_in)
    for description in report.property_list.splitlines():
        item = {"description": description, "bin": str(bin_number)}
        device.enqueue_create("property_items", {"assignment_id": assignment.id} | item)
    taken_at = device.clock.advance_minutes(10)
    device.enqueue_create("property_inventories", references | {"taken_at": taken_at})
    device.flush_queue()


def authorize_release(devices: dict[str, SeedDevice], recovery: Recovery) -> None:
    assignment = recovery.assignment
    device = next(
        device
        for device in devices.values()
        if (device.user.company_id, device.user.role)
        == (recovery.company_id, "manager")
    )
    device.clock.time = recovery.received_at + timedelta(hours=2)
    recipient_type = RECIPIENT_TYPES_BY_CASE_NUMBER[assignment.case_number]
    is_debtor = recipient_type == "debtor"
    authorization = {
        "assignment_id": assignment.id,
        "tow_id": recovery.tow_id,
        "recipient_type": recipient_type,
        "recipient_name": assignment.debtor_name if is_debtor else "Example Transport",
        "reference": f"R-{assignment.case_number[-5:]}",
        "expires_on": get_current_time().date() + timedelta(weeks=1),
        "known_hold_count": count_holds(assignment),
    }
    device.enqueue_create(
        "release_authorizations", authorization, version=assignment.version
    )
    device.flush_queue()
