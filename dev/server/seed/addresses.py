"""Give some assignments the further addresses of addresses.toml."""

import tomllib

from dev.server.seed.data_files import DATA_DIRECTORY, SeedAssignment
from dev.server.seed.device import SeedDevice

ADDRESSES_BY_CASE_NUMBER = tomllib.loads(
    (DATA_DIRECTORY / "addresses.toml").read_text(encoding="utf-8")
)


def enqueue_addresses(assignment: SeedAssignment, device: SeedDevice) -> None:
    parent = {"assignment_id": assignment.id}
    for fields in ADDRESSES_BY_CASE_NUMBER.get(assignment.fields.case_number, []):
        address_id = device.enqueue_create("assignment_addresses", parent | fields)
        if "bad_reason" in fields:
            changes = {
                "base_text": fields["address_text"],
                "verification_status": "bad",
                "bad_reason": fields["bad_reason"],
            }
            device.enqueue_update("assignment_addresses", address_id, parent | changes)
