"""Operations on an assignment's addresses."""

from hookline.models.columns import generate_id
from tests.support.operations import build_operation
from tests.support.sync import fetch_assignment

WORK_ADDRESS = "300 Kiln Rd, Tempe, AZ 85281"


def build_address(assignment_id, **fields):
    payload = {
        "assignment_id": assignment_id,
        "address_type": "work",
        "address_text": WORK_ADDRESS,
    }
    return build_operation(
        "assignment_addresses", "create", generate_id(), payload | fields
    )


def build_address_update(address, **changes):
    payload = {
        "assignment_id": address["assignment_id"],
        "base_text": address["address_text"],
    }
    return build_operation(
        "assignment_addresses", "update", address["id"], payload | changes
    )


def fetch_addresses(client, assignment_id):
    return fetch_assignment(client, assignment_id)["assignment_addresses"]
