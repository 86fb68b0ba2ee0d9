from tests.support.operations import DEVICE_TIME, build_evidence, build_operation


def build_incident(assignment_id, **fields):
    defaults = {"incident_type": "threat", "at": DEVICE_TIME, "was_on_hook": False}
    return build_evidence("incidents", assignment_id, defaults | fields)


def build_incident_resolution(creation, resolution_note=""):
    assignment_id = creation["payload"]["assignment_id"]
    payload = {"assignment_id": assignment_id, "resolution_note": resolution_note}
    return build_operation("incidents", "update", creation["record_id"], payload)
