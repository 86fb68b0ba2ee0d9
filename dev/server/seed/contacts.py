"""Give some assignments fictional contacts, or an appointment with the debtor."""

from datetime import timedelta

from dev.server.seed.data_files import SeedAssignment
from dev.server.seed.device import SeedDevice

APPOINTMENT_DELAYS_BY_CASE_NUMBER = {"27-01066": timedelta(hours=20)}
CONTACTS_BY_CASE_NUMBER = {
    "27-01066": [
        {"contact_type": "co_borrower", "name": "Renee Voss", "phone": "+14805550142"}
    ],
    "27-01134": [
        {"contact_type": "employer", "name": "Kiln Tires", "phone": "+14805550163"}
    ],
}


def set_appointment(assignment: SeedAssignment, device: SeedDevice) -> None:
    if delay := APPOINTMENT_DELAYS_BY_CASE_NUMBER.get(assignment.fields.case_number):
        hour = device.clock.seeded_at.replace(minute=0, second=0, microsecond=0)
        assignment.fields.assignment_type = "voluntary"
        assignment.fields.appointment_at = hour + delay


def enqueue_contacts(assignment: SeedAssignment, device: SeedDevice) -> None:
    parent = {"assignment_id": assignment.id}
    for fields in CONTACTS_BY_CASE_NUMBER.get(assignment.fields.case_number, []):
        device.enqueue_create("assignment_contacts", parent | fields)
