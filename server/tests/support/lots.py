"""Create storage lots, and build the operations on custody events and property."""

from tests.support.operations import (
    DEVICE_TIME,
    build_evidence,
    build_operation,
    build_photo,
    build_recovery_operations,
)
from tests.support.sync import push_accepted


def create_lot(manager_client, name="Main lot", **fields):
    response = manager_client.post("/storage-lots", json={"name": name} | fields)
    assert response.status_code == 200, response.text
    return response.json["id"]


def recover_vehicle(client, assignment_id):
    """Return the id of the tow."""
    operations = build_recovery_operations(assignment_id)
    push_accepted(client, *operations)
    return operations[-1]["record_id"]


def build_custody_event(assignment_id, tow_id, storage_lot_id, **fields):
    defaults = {
        "event_type": "check_in",
        "at": DEVICE_TIME,
        "tow_id": tow_id,
        "storage_lot_id": storage_lot_id,
        "key_count": 1,
    }
    return build_evidence("custody_events", assignment_id, defaults | fields)


def build_inventory(assignment_id, tow_id):
    fields = {"taken_at": DEVICE_TIME, "tow_id": tow_id}
    return build_evidence("property_inventories", assignment_id, fields)


def build_property_item(assignment_id, **fields):
    defaults = {"description": "Blue gym bag"}
    return build_evidence("property_items", assignment_id, defaults | fields)


def build_item_update(assignment_id, item_id, **changes):
    payload = {"assignment_id": assignment_id} | changes
    return build_operation("property_items", "update", item_id, payload)


def build_disposition(assignment_id, item_ids, outcome, **fields):
    defaults = {"item_ids": item_ids, "outcome": outcome, "at": DEVICE_TIME}
    return build_evidence("property_dispositions", assignment_id, defaults | fields)


def build_return_operations(assignment_id, item_ids, **fields):
    """Return the operations for the recipient's signature image and for the return."""
    image = build_photo(assignment_id, photo_type="signature")
    defaults = {"recipient_name": "Robin Collector", "photo_id": image["record_id"]}
    return [
        image,
        build_disposition(assignment_id, item_ids, "returned", **defaults | fields),
    ]
