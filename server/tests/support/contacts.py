from tests.support.operations import build_evidence, build_operation


def build_contact(assignment_id, **fields):
    defaults = {
        "contact_type": "employer",
        "name": "Kiln Road Tires",
        "phone": "+14805550142",
    }
    return build_evidence("assignment_contacts", assignment_id, defaults | fields)


def build_contact_update(creation, **changes):
    payload = {"assignment_id": creation["payload"]["assignment_id"]} | changes
    return build_operation(creation["table"], "update", creation["record_id"], payload)
